import {once} from 'node:events';
import type {IncomingMessage} from 'node:http';
import type {Readable} from 'node:stream';
import {finished} from 'node:stream/promises';
import {LIMITS, Refusal, parseOrRefuse} from '@heemfolio/contract';
import busboy, {type Busboy} from 'busboy';
import type {z} from 'zod';
import {freeBuffer} from './freeBuffer';

/** What fields, part headers and boundaries may add to the file. */
const ENVELOPE_BYTES = 65_536;
const PART_LIMITS = {fields: 20, fieldSize: 2_048, files: 1};

export interface Multipart<Fields> {
  fields: Fields;
  /** The least that the file can weigh, going by Content-Length. */
  leastBytes: number;
  /** Ends once the whole body has been parsed. A chunk is valid only until the next is read. */
  content: AsyncIterable<Buffer>;
}

function refuseMalformed(error: unknown): never {
  throw error instanceof Refusal ? error : new Refusal('malformed_multipart');
}

function createParser({headers}: IncomingMessage): Busboy {
  try {
    return busboy({headers, limits: PART_LIMITS});
  } catch (error) {
    return refuseMalformed(error);
  }
}

/** Not `pipeline`, which would destroy `req` and its socket before the error response is sent. */
function pipeToParser(req: IncomingMessage, parser: Busboy): () => void {
  let remainingBytes = LIMITS.mediaBytes + ENVELOPE_BYTES;
  function countBytes(chunk: Buffer) {
    remainingBytes -= chunk.length;
    if (remainingBytes < 0) {
      // This listener would otherwise keep `req` flowing while the partial object is removed.
      req.pause();
      parser.destroy(new Refusal('media_too_large'));
    }
  }
  const fail = () => parser.destroy(new Refusal('malformed_multipart'));
  parser.on('error', fail).on('fieldsLimit', fail).on('filesLimit', fail);
  parser.on('file', (_name, file) => file.on('error', fail));
  finished(req).catch(fail);
  req.on('data', countBytes).pipe(parser);
  return () => {
    req.off('data', countBytes).unpipe(parser);
    parser.destroy();
  };
}

async function* readContent(file: Readable, parsed: Promise<void>): AsyncGenerator<Buffer> {
  try {
    for await (const chunk of file) {
      yield chunk;
      freeBuffer(chunk);
    }
    await parsed;
  } catch (error) {
    refuseMalformed(error);
  }
}

/** Hands `use` the checked fields and the `file` part that follows them, still unread. */
export async function withMultipart<Schema extends z.ZodType, Result>(
  req: IncomingMessage,
  schema: Schema,
  use: (multipart: Multipart<z.output<Schema>>) => Promise<Result>,
): Promise<Result> {
  const parser = createParser(req);
  const fields = new Map<string, string>();
  parser.on('field', (name, value) => fields.set(name, value));
  const parsed = finished(parser);
  const stopParsing = pipeToParser(req, parser);
  try {
    const [name, file] =
      (await Promise.race([once(parser, 'file'), parsed]).catch(refuseMalformed)) ?? [];
    if (name !== 'file') {
      throw new Refusal('validation_failed', {fields: [{path: 'file', code: 'required'}]});
    }
    // A field after this point would be ignored silently, even `sha256` or `documentId`.
    parser.on('field', () => parser.destroy(new Refusal('malformed_multipart')));
    const nonEmptyFields = [...fields].filter(([, value]) => value !== '');
    return await use({
      fields: parseOrRefuse(schema, Object.fromEntries(nonEmptyFields)),
      leastBytes: Number(req.headers['content-length'] ?? 0) - ENVELOPE_BYTES,
      content: readContent(file, parsed),
    });
  } finally {
    stopParsing();
  }
}
