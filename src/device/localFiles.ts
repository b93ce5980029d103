/**
 * The app's private media folder. A `path` is relative to it, because iOS moves the folder on
 * updates; parent folders are made as needed. A temporary URI comes from a camera, picker or
 * resizer, and is either kept or discarded.
 */
export interface LocalFiles {
  /** Moves a temporary file to `path`. */
  keep(temporaryUri: string, path: string): Promise<void>;
  discard(temporaryUri: string): Promise<void>;
  /** Leaves the whole file or none. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  read(path: string): Promise<Uint8Array>;
  /** Null when there is no such file. */
  sizeOf(path: string): Promise<number | null>;
  /** Lower-case hexadecimal. */
  sha256(path: string): Promise<string>;
  /** For an `<Image>`, the PDF view or the resizer. Never store it. */
  uriOf(path: string): Promise<string>;
  /** What `FormData` takes as this file's part. */
  formPart(
    path: string,
    mimeType: string,
  ): Promise<Blob | {uri: string; name: string; type: string}>;
  /** The names directly inside a folder; none when it is missing. */
  list(folder: string): Promise<string[]>;
  /** Removes a file or a whole folder, if it exists. */
  remove(path: string): Promise<void>;
}
