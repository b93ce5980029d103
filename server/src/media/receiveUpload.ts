import {
  MEDIA_KINDS,
  Refusal,
  checkUploadContent,
  checkUploadSize,
  checkVersion,
  freeBytesFor,
  isRepeatedUpload,
  statusAfter,
  type MediaKind,
  type MediaReceipt,
} from '@heemfolio/contract';
import {and, eq} from 'drizzle-orm';
import type {Context} from '../context';
import type {Queryable, Transaction} from '../database/connect';
import {recordChange, type Effects} from '../files/changeFile';
import {findFile, lockFile, type FileHead} from '../files/findFile';
import type {Reader} from '../files/readFile';
import {measurePhoto, type Dimensions} from './images';
import {inspectContent} from './inspect';
import {keepObject, removeLooseObjects} from './looseObjects';
import {findMedium, findSentMedium, insertMedium} from './mediaRows';
import type {Multipart} from './multipart';
import {releaseMedia} from './releaseMedia';
import {openSealed, storeSealed} from './sealedObjects';
import {media, type Medium} from './tables';

/** Where in the file an upload goes. */
export interface Place {
  /** The medium that is there now. */
  heldRef: string | null;
  fill(tx: Transaction, mediaRef: string, dimensions?: Dimensions): Promise<Effects>;
}

export interface Target {
  kind: MediaKind;
  targetId: string;
  findPlace(db: Queryable, file: FileHead): Promise<Place>;
}

interface Upload extends Multipart<{id: string; sha256?: string; expectedVersion?: number}> {
  viewer: Reader;
  fileId: string;
  target: Target;
}

/** Asked twice: before the bytes, to refuse early, and again under the file's lock. */
async function admit(db: Queryable, file: FileHead, upload: Upload, sha256: string | undefined) {
  const {viewer, fields, target} = upload;
  const [earlier] = await findSentMedium(db, {fileId: file.id, id: fields.id});
  if (earlier && isRepeatedUpload(file, earlier, {...target, sha256})) {
    return {earlier, freeBytes: Infinity};
  }
  checkVersion(file, fields.expectedVersion);
  const status = statusAfter(MEDIA_KINDS[target.kind].action, viewer.role, file.status);
  const place = await target.findPlace(db, file);
  const [held] = place.heldRef ? await findMedium(db, {fileId: file.id, ref: place.heldRef}) : [];
  const otherBytes = file.sizeBytes - (held?.sizeBytes ?? 0);
  return {status, place, otherBytes, freeBytes: freeBytesFor(target.kind, otherBytes)};
}

async function retire(tx: Transaction, fileId: string, ref: string): Promise<string[]> {
  const refs = await releaseMedia(tx, fileId, eq(media.ref, ref));
  await tx
    .update(media)
    .set({isReplaced: true})
    .where(and(eq(media.fileId, fileId), eq(media.ref, ref)));
  return refs;
}

/** Gives a stored object to its locked file; answers the medium, and the objects now left over. */
async function attach(
  tx: Transaction,
  context: Context,
  file: FileHead,
  {medium, dimensions, ...upload}: Upload & {medium: Medium; dimensions?: Dimensions},
): Promise<{kept: Medium; leftOver: string[]}> {
  const admission = await admit(tx, file, upload, medium.sha256);
  if (admission.earlier) {
    return {kept: admission.earlier, leftOver: [medium.ref]};
  }
  const {status, place, otherBytes, freeBytes} = admission;
  checkUploadSize(medium.sizeBytes, freeBytes);
  await keepObject(tx, medium);
  await insertMedium(tx, medium);
  const effects = await place.fill(tx, medium.ref, dimensions);
  const leftOver = place.heldRef ? await retire(tx, file.id, place.heldRef) : [];
  const set = medium.kind === 'report' ? {} : {sizeBytes: otherBytes + medium.sizeBytes};
  await recordChange(tx, context, file, {...effects, set, status, by: upload.viewer.role});
  return {kept: medium, leftOver};
}

/** No lock or connection is held while the bytes flow, and they are durable before the receipt. */
export async function receiveUpload(context: Context, upload: Upload): Promise<MediaReceipt> {
  const {viewer, fileId, fields} = upload;
  const {kind, targetId} = upload.target;
  const before = await findFile(context.db, viewer, fileId);
  const {freeBytes} = await admit(context.db, before, upload, fields.sha256);
  checkUploadSize(upload.leastBytes, freeBytes);

  const {chunks, result} = inspectContent(upload.content, freeBytes);
  const object = await storeSealed(context, before, chunks);
  const {head, sizeBytes} = result;
  const {sha256} = object;
  const medium = {...object, id: fields.id, kind, targetId, sizeBytes, isReplaced: false};

  let leftOver = [object.ref];
  try {
    checkUploadContent({head, sha256}, {type: MEDIA_KINDS[kind].type, sha256: fields.sha256});
    const dimensions =
      kind === 'photo'
        ? await measurePhoto(head, () => openSealed(context, before, object))
        : undefined;
    const outcome = await context.db.transaction(async tx => {
      const file = await lockFile(tx, viewer, fileId);
      const isMadeAnew = !file.wrappedKey.equals(before.wrappedKey);
      if (isMadeAnew) {
        throw new Refusal('not_found');
      }
      return attach(tx, context, file, {...upload, medium, dimensions});
    });
    leftOver = outcome.leftOver;
    return {mediaRef: outcome.kept.ref, sizeBytes, sha256};
  } finally {
    await removeLooseObjects(context, leftOver);
  }
}
