/** A JPEG or PDF in the app's media folder. Its id names this content for good. */
export interface LocalMedia {
  id: string;
  path: string;
  sizeBytes: number;
  sha256: string;
}

export interface LocalPdf extends LocalMedia {
  /** Zero when unknown. */
  pages: number;
}

export interface LocalPhoto extends LocalMedia {
  thumbnailPath: string;
  width: number;
  height: number;
}

export type RemoteMedia = {
  kind: 'photo' | 'thumbnail' | 'document' | 'report';
  fileId: string;
  mediaRef: string;
};

/** Where a picture or PDF on screen comes from. */
export type MediaSource = {kind: 'local'; path: string} | RemoteMedia;
