import type {DraftStore} from '../../stores/draft.store';
import type {LocalPdf, LocalPhoto} from '../../types/media.types';
import type {QueueItem} from '../../types/queue.types';

/** Replaces or removes a queued item in its draft, which must stay whole in case it is taken back. */
export function swapInDraft(
  drafts: DraftStore,
  draftId: string,
  {media, target}: QueueItem,
  replacement: LocalPdf | LocalPhoto | null,
): Promise<void> {
  if (target.kind === 'document') {
    const pdf = replacement && 'pages' in replacement ? replacement : null;
    return drafts.change(draftId, 'documents', documents =>
      documents.map(document =>
        document.id === target.documentId ? {...document, pdf} : document,
      ),
    );
  }
  const newPhotos = replacement && 'thumbnailPath' in replacement ? [replacement] : [];
  return drafts.change(draftId, 'rooms', rooms =>
    rooms.map(room => ({
      ...room,
      photos: room.photos.flatMap(photo =>
        photo.id === media.id
          ? newPhotos.map(newPhoto => ({...newPhoto, caption: photo.caption}))
          : photo,
      ),
    })),
  );
}
