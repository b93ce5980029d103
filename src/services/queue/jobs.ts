import type {FileContentInput} from '@heemfolio/contract';
import type {Draft} from '../../types/draft.types';
import type {LocalMedia} from '../../types/media.types';
import type {Job, QueueItem, UploadTarget} from '../../types/queue.types';
import {UNTRIED} from './tries';

export function itemOf({id, path, sizeBytes, sha256}: LocalMedia, target: UploadTarget): QueueItem {
  return {media: {id, path, sizeBytes, sha256}, target, isUploaded: false, tries: UNTRIED};
}

/** The id under which the server lists what this item fills. */
export function placeOf({media, target}: QueueItem): string {
  if (target.kind === 'report') {
    return target.kind;
  }
  return target.kind === 'document' ? target.documentId : media.id;
}

export function emptyJob(fileId: string, step: Job['step']): Job {
  return {fileId, step, tries: UNTRIED, content: null, mayBeReceived: false, items: []};
}

/** The media come from the draft, so that the content never lists what the phone cannot send. */
export function submissionOf(draft: Draft, content: FileContentInput): Job {
  const documents = content.documents.map(listed => ({
    listed,
    pdf: draft.documents.find(({id}) => id === listed.id)?.pdf,
  }));
  const rooms = content.rooms
    .map(listed => ({listed, photos: draft.rooms.find(({id}) => id === listed.id)?.photos ?? []}))
    .filter(({photos}) => photos.length > 0);

  const documentItems = documents.flatMap(
    ({listed: {id, docType, otherKind = null, title = null}, pdf}) =>
      pdf
        ? [
            itemOf(pdf, {
              kind: 'document',
              documentId: id,
              docType,
              otherKind,
              title,
              pages: pdf.pages,
            }),
          ]
        : [],
  );
  const photoItems = rooms.flatMap(({listed, photos}) =>
    photos.map((photo, index) =>
      itemOf(photo, {
        kind: 'photo',
        roomId: listed.id,
        roomName: listed.name,
        position: index + 1,
        thumbnailPath: photo.thumbnailPath,
      }),
    ),
  );

  return {
    ...emptyJob(draft.id, 'save'),
    content: {
      ...content,
      documents: documents.map(({listed, pdf}) => ({
        ...listed,
        state: pdf ? 'local' : 'pending_later',
      })),
      rooms: rooms.map(({listed, photos}) => ({
        ...listed,
        photos: photos.map(({id, caption}) => ({id, caption: caption.trim() || null})),
      })),
    },
    items: [...documentItems, ...photoItems],
  };
}

/** The same submission after its draft lost or replaced an item; what was sent stays sent. */
export function amended(job: Job, draft: Draft, content: FileContentInput): Job {
  const next = submissionOf(draft, content);
  return {
    ...next,
    mayBeReceived: job.mayBeReceived,
    items: next.items.map(item => job.items.find(({media}) => media.id === item.media.id) ?? item),
  };
}
