import type {Status} from '../enums';
import {Refusal} from '../errors';
import {LIMITS} from '../limits';
import {DOCUMENT_TYPE, PHOTO_TYPE, type MediaType} from '../schemas/media';

export const MEDIA_KINDS = {
  photo: {type: PHOTO_TYPE, action: 'editDraft'},
  document: {type: DOCUMENT_TYPE, action: 'addDocument'},
  report: {type: DOCUMENT_TYPE, action: 'uploadReport'},
} as const;
export type MediaKind = keyof typeof MEDIA_KINDS;

interface Sent {
  kind: MediaKind;
  /** The id of the photo, the document or (for a report) the file that receives the content. */
  targetId: string;
  sha256?: string;
}

/** PDF readers accept a header anywhere in the first kilobyte. */
const SIGNATURE_BYTES = 1_024;

export function mediaTypeOf(bytes: Uint8Array): MediaType | null {
  const head = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  if (head.startsWith('\xff\xd8\xff')) {
    return PHOTO_TYPE;
  }
  return /%PDF-\d/.test(head) ? DOCUMENT_TYPE : null;
}

/** An id names one content in one place. A deletion request ends even repeats. */
export function isRepeatedUpload(file: {status: Status}, earlier: Sent, upload: Sent): boolean {
  if (file.status === 'deletion_requested') {
    return false;
  }
  const {kind, targetId, sha256 = earlier.sha256} = upload;
  if (kind !== earlier.kind || targetId !== earlier.targetId || sha256 !== earlier.sha256) {
    throw new Refusal('media_conflict');
  }
  return true;
}

/** The report does not count against the owner's quota. */
export function freeBytesFor(kind: MediaKind, otherBytes: number): number {
  return kind === 'report' ? Infinity : LIMITS.fileBytes - otherBytes;
}

export function checkUploadSize(sizeBytes: number, freeBytes: number): void {
  if (sizeBytes > LIMITS.mediaBytes) {
    throw new Refusal('media_too_large');
  }
  if (sizeBytes > freeBytes) {
    throw new Refusal('file_too_large');
  }
}

export function checkUploadContent(
  received: {head: Uint8Array; sha256: string},
  announced: {type: MediaType; sha256?: string},
): void {
  if (received.head.length === 0) {
    throw new Refusal('media_empty');
  }
  if (announced.sha256 !== undefined && announced.sha256 !== received.sha256) {
    throw new Refusal('checksum_mismatch');
  }
  if (mediaTypeOf(received.head) !== announced.type) {
    throw new Refusal('unsupported_media');
  }
}

export function checkRoomForOneMore(count: number, most: number): void {
  if (count >= most) {
    throw new Refusal('too_many_items');
  }
}

export interface RoomForPhoto {
  photoCount: number;
  /** The room under which the draft lists this photo, if it does. */
  listedRoomId: string | null;
}

export function checkPhotoFits(roomId: string, room: RoomForPhoto | undefined): asserts room {
  if (!room || (room.listedRoomId ?? roomId) !== roomId) {
    throw new Refusal('validation_failed', {fields: [{path: 'roomId', code: 'invalid'}]});
  }
  if (room.listedRoomId === null) {
    checkRoomForOneMore(room.photoCount, LIMITS.photosPerRoom);
  }
}
