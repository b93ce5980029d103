export interface PickedFile {
  /** A temporary URI. */
  uri: string;
  name: string;
  /** What the source claims; the content decides. */
  mimeType: string | null;
  sizeBytes: number;
}

export interface FilePicker {
  /** Resolves to no files when cancelled. */
  pick(options: {accept: 'pdf' | 'pdfOrPictures'; multiple: boolean}): Promise<PickedFile[]>;
  /** Lets the user keep a copy of a local file outside the app. */
  saveCopy(file: {path: string; name: string; mimeType: string}): Promise<'saved' | 'cancelled'>;
}
