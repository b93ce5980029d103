import type {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import type {Response} from 'express';
import {ZipFile} from 'yazl';

export interface ArchiveEntry {
  path: string;
  /** Called only when the entry's turn comes, so that one stream is open at a time. */
  open(): Readable | Promise<Readable>;
}

export interface Archive {
  name: string;
  entries: ArchiveEntry[];
}

/** An entry that cannot be read breaks the connection, so that a partial archive never looks whole. */
export async function sendArchive(res: Response, {name, entries}: Archive): Promise<void> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error) => output.destroy(error);
  let reading: Readable | undefined;

  zip.on('error', fail);
  output.once('close', () => reading?.destroy());

  async function feed(entry: ArchiveEntry, take: (error: null, content: Readable) => void) {
    reading = (await entry.open()).on('error', fail);
    if (output.destroyed) {
      reading.destroy();
    } else {
      take(null, reading);
    }
  }

  for (const entry of entries) {
    // JPEG and PDF are compressed already.
    zip.addReadStreamLazy(entry.path, {compress: false}, take => feed(entry, take).catch(fail));
  }
  zip.end();

  res.attachment(`${name}.zip`);
  await pipeline(output, res);
}
