import {Readable} from 'node:stream';
import {MEDIA_KINDS, PHOTO_TYPE, Refusal, type MediaType} from '@heemfolio/contract';
import {and, eq} from 'drizzle-orm';
import type {Context} from '../context';
import {files} from '../files/tables';
import {makeThumbnail} from './images';
import {keepObject, removeLooseObjects} from './looseObjects';
import {findMedium} from './mediaRows';
import {openSealed, storeSealed, type KeyedFile} from './sealedObjects';
import {thumbnails} from './tables';

export interface OpenedMedium {
  type: MediaType;
  sizeBytes: number;
  content: Readable;
}

export async function openMedium(
  context: Context,
  file: KeyedFile,
  mediaRef: string,
): Promise<OpenedMedium> {
  const [medium] = await findMedium(context.db, {fileId: file.id, ref: mediaRef});
  if (!medium || medium.isReplaced) {
    throw new Refusal('not_found');
  }
  const {type} = MEDIA_KINDS[medium.kind];
  return {type, sizeBytes: medium.sizeBytes, content: openSealed(context, file, medium)};
}

/** Keeps nothing if the photo went, or got its thumbnail, in the meantime. */
async function keepThumbnail(context: Context, file: KeyedFile, mediaRef: string, bytes: Buffer) {
  const object = await storeSealed(context, file, [bytes]);
  const isKept = await context.db.transaction(async tx => {
    await tx.select({id: files.id}).from(files).where(eq(files.id, file.id)).for('share');
    const [photo] = await findMedium(tx, {fileId: file.id, ref: mediaRef});
    if (!photo) {
      return false;
    }
    const {rowCount} = await tx
      .insert(thumbnails)
      .values({...object, mediaRef, sizeBytes: bytes.length})
      .onConflictDoNothing();
    if (rowCount === 1) {
      await keepObject(tx, object);
    }
    return rowCount === 1;
  });
  await removeLooseObjects(context, isKept ? [] : [object.ref]);
}

/** A thumbnail is made when first asked for, so that no upload waits for one. */
export async function openThumbnail(
  context: Context,
  file: KeyedFile,
  mediaRef: string,
): Promise<OpenedMedium> {
  const [stored] = await context.db
    .select()
    .from(thumbnails)
    .where(and(eq(thumbnails.fileId, file.id), eq(thumbnails.mediaRef, mediaRef)));
  if (stored) {
    return {
      type: PHOTO_TYPE,
      sizeBytes: stored.sizeBytes,
      content: openSealed(context, file, stored),
    };
  }
  const {type, content} = await openMedium(context, file, mediaRef);
  if (type !== PHOTO_TYPE) {
    throw new Refusal('not_found');
  }
  const bytes = await makeThumbnail(() => content);
  await keepThumbnail(context, file, mediaRef, bytes).catch(err =>
    context.logger.warn({err}, 'Could not store a thumbnail'),
  );
  return {type, sizeBytes: bytes.length, content: Readable.from(bytes)};
}
