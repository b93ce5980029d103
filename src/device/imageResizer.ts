export interface ResizedImage {
  /** A temporary URI. */
  uri: string;
  width: number;
  height: number;
}

export interface ImageResizer {
  /** Makes an upright JPEG without metadata, never enlarged. Rejects what it cannot decode. `quality` is 0 to 100. */
  toJpeg(uri: string, options: {longEdge: number; quality: number}): Promise<ResizedImage>;
}
