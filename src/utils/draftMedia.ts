import {LIMITS} from '@heemfolio/contract';
import type {DraftSections} from '../types/draft.types';
import type {LocalPhoto} from '../types/media.types';

type DraftMedia = Pick<DraftSections, 'rooms' | 'documents'>;

export function totalBytes(media: readonly {sizeBytes: number}[]): number {
  return media.reduce((sum, medium) => sum + medium.sizeBytes, 0);
}

function bytesToSend({rooms, documents}: DraftMedia): number {
  return totalBytes([
    ...rooms.flatMap(room => room.photos),
    ...documents.flatMap(({pdf}) => pdf ?? []),
  ]);
}

/** What the file's quota still allows; nothing, once the draft is gone. */
export function spareBytesOf(draft: DraftMedia | undefined): number {
  return draft ? LIMITS.fileBytes - bytesToSend(draft) : 0;
}

export function pagerPhotoOf<Photo extends LocalPhoto>(photo: Photo, title: string) {
  return {
    ...photo,
    title,
    source: {kind: 'local', path: photo.path} as const,
    thumbnail: {kind: 'local', path: photo.thumbnailPath} as const,
  };
}
