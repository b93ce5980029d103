import type {FileContentInput} from '@heemfolio/contract';
import type {Draft} from '../../types/draft.types';
import type {LocalMedia, LocalPdf, LocalPhoto} from '../../types/media.types';
import type {Job, QueueItem, UploadTarget} from '../../types/queue.types';
import {INITIAL_RETRY_STATE} from './retry';

export function createItem(
  {id, path, sizeBytes, sha256}: LocalMedia,
  target: UploadTarget,
): QueueItem {
  return {
    media: {id, path, sizeBytes, sha256},
    target,
    isUploaded: false,
    retry: INITIAL_RETRY_STATE,
  };
}

/** The id under which the server lists what this item fills. */
export function getTargetId({media, target}: QueueItem): string {
  if (target.kind === 'report') {
    return target.kind;
  }
  return target.kind === 'document' ? target.documentId : media.id;
}

export function createEmptyJob(fileId: string, step: Job['step']): Job {
  return {
    fileId,
    step,
    retry: INITIAL_RETRY_STATE,
    content: null,
    mayBeReceived: false,
    items: [],
    texts: [],
  };
}

/** The media come from the draft, so that the content never lists what the phone cannot send. */
export function createSubmission(draft: Draft, content: FileContentInput): Job {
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
            createItem(pdf, {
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
      createItem(photo, {
        kind: 'photo',
        roomId: listed.id,
        roomName: listed.name,
        position: index + 1,
        thumbnailPath: photo.thumbnailPath,
      }),
    ),
  );

  return {
    ...createEmptyJob(draft.id, 'save'),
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

export function createReplacementItem(
  {target}: QueueItem,
  media: LocalPdf | LocalPhoto,
): QueueItem {
  if (target.kind === 'photo' && 'thumbnailPath' in media) {
    return createItem(media, {...target, thumbnailPath: media.thumbnailPath});
  }
  if (target.kind === 'document' && 'pages' in media) {
    return createItem(media, {...target, pages: media.pages});
  }
  return createItem(media, target);
}

/** With a null `replacement`, a document becomes `pending_later` and a photo is unlisted. */
function replaceInContent(
  content: FileContentInput,
  item: QueueItem,
  replacement: QueueItem | null,
): FileContentInput {
  const targetId = getTargetId(item);
  const replacementIds = replacement ? [replacement.media.id] : [];
  return {
    ...content,
    documents: content.documents.map(document =>
      document.id === targetId && !replacement ? {...document, state: 'pending_later'} : document,
    ),
    rooms: content.rooms
      .map(room => ({
        ...room,
        photos: room.photos.flatMap(photo =>
          photo.id === targetId ? replacementIds.map(id => ({...photo, id})) : photo,
        ),
      }))
      .filter(room => room.photos.length > 0),
  };
}

/** Reads only the job, so a damaged draft cannot remove other items. Uploaded items stay uploaded. */
export function replaceInJob(job: Job, item: QueueItem, replacement: QueueItem | null): Job {
  return {
    ...job,
    step: job.content ? 'save' : job.step,
    retry: INITIAL_RETRY_STATE,
    content: job.content && replaceInContent(job.content, item, replacement),
    items: job.items.flatMap(other => (other === item ? (replacement ?? []) : other)),
  };
}
