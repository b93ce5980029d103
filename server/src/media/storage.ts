import type {Readable} from 'node:stream';

/** Objects that are written once, under keys of the form `folder/name`. */
export interface Storage {
  /**
   * Resolves once the object is durable. If `content` throws, so does this, leaving nothing.
   * Each chunk is written before the next is read, so `content` may reuse its buffer.
   */
  write(key: string, content: Iterable<Buffer> | AsyncIterable<Buffer>): Promise<void>;
  /** Rejects when there is no such object. */
  read(key: string): Promise<Readable>;
  /** The keys in one folder, or all of them. */
  list(folder?: string): AsyncIterable<string>;
  /** Removing what is not there is no error. */
  remove(key: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
}
