import {and, eq, inArray, not, type SQL} from 'drizzle-orm';
import type {Transaction} from '../database/connect';
import {loosenObjects} from './looseObjects';
import {media, thumbnails} from './tables';

/**
 * Gives up the stored objects of a locked file's media, thumbnails included. Pass the answer to
 * `removeLooseObjects` after the commit.
 */
export async function releaseMedia(
  tx: Transaction,
  fileId: string,
  which?: SQL,
): Promise<string[]> {
  const originals = await tx
    .select({ref: media.ref})
    .from(media)
    .where(and(eq(media.fileId, fileId), not(media.isReplaced), which));
  const mediaRefs = originals.map(medium => medium.ref);
  const small = await tx
    .delete(thumbnails)
    .where(and(eq(thumbnails.fileId, fileId), inArray(thumbnails.mediaRef, mediaRefs)))
    .returning({ref: thumbnails.ref});
  const refs = [...mediaRefs, ...small.map(thumbnail => thumbnail.ref)];
  await loosenObjects(
    tx,
    refs.map(ref => ({fileId, ref})),
  );
  return refs;
}
