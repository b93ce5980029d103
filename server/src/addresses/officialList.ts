import {createInterface} from 'node:readline';
import {PassThrough, pipeline, type Readable} from 'node:stream';
import {createGunzip} from 'node:zlib';
import {createOfficialParser, type OfficialList} from './officialParser';
import {AddressListError} from './officialRow';

/** Streams BD-Adresses, gzipped if `sourceName` ends in `.gz`. Rejects with `AddressListError`. */
export async function readOfficialList(
  sourceName: string,
  bytes: Readable,
  onProgress?: (lineCount: number) => void,
): Promise<OfficialList> {
  const parser = createOfficialParser(sourceName);
  const decompressor = /\.gz$/i.test(sourceName) ? createGunzip() : new PassThrough();
  // `pipeline` also destroys `input` with the error of either stream, so the loop receives it.
  const input = pipeline(bytes, decompressor, () => {});
  try {
    for await (const line of createInterface({input, crlfDelay: Infinity})) {
      parser.addLine(line);
      onProgress?.(parser.getLineCount());
    }
  } catch (error) {
    if (error instanceof AddressListError) {
      throw error;
    }
    const location = `${sourceName}, line ${parser.getLineCount() + 1}`;
    throw new AddressListError(`${location}: read failed: ${(error as Error).message}`);
  } finally {
    input.destroy();
  }
  return parser.getList();
}
