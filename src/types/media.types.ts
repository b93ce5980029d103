import {z} from 'zod';

/** A JPEG or PDF in the app's media folder. Its id names this content for good. */
export const localMediaSchema = z.object({
  id: z.string(),
  path: z.string(),
  sizeBytes: z.number(),
  sha256: z.string(),
});
export type LocalMedia = z.infer<typeof localMediaSchema>;

/** `pages` is zero when unknown. */
export const localPdfSchema = localMediaSchema.extend({pages: z.number()});
export type LocalPdf = z.infer<typeof localPdfSchema>;

export const localPhotoSchema = localMediaSchema.extend({
  thumbnailPath: z.string(),
  width: z.number(),
  height: z.number(),
});
export type LocalPhoto = z.infer<typeof localPhotoSchema>;

export type RemoteMedia = {
  kind: 'photo' | 'thumbnail' | 'document' | 'report';
  fileId: string;
  mediaRef: string;
};

/** Where a picture or PDF on screen comes from. */
export type MediaSource = {kind: 'local'; path: string} | RemoteMedia;
