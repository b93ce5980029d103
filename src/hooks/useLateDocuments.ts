import {LIMITS, type OwnerFile} from '@heemfolio/contract';
import {useState} from 'react';
import {kindKey, listAddableKinds, type DocumentKind} from '../utils/documentChecklist';
import {totalBytes} from '../utils/draftMedia';
import {newId} from '../utils/newId';
import {useDocumentName} from './useDocumentName';
import {usePdfIntake} from './usePdfIntake';
import {useQueue} from './useQueue';
import {useSending} from './useSending';

/** The documents that a submitted file still lacks, and the way to scan or import one. */
export function useLateDocuments(file: OwnerFile) {
  const queue = useQueue();
  const intake = usePdfIntake();
  const documentName = useDocumentName();
  const queued = useSending(file.id)?.items ?? [];
  const isQueued = (id: string) =>
    queued.some(({target}) => target.kind === 'document' && target.documentId === id);
  const missing = file.documents.filter(({id, state}) => state !== 'uploaded' && !isQueued(id));
  const [initialMediaRefs] = useState(() => file.documents.map(({mediaRef}) => mediaRef));
  const newlyUploaded = file.documents.filter(
    ({state, mediaRef}) => state === 'uploaded' && !initialMediaRefs.includes(mediaRef),
  );

  /** A document of a kind that is missing fills that gap; any other is added beside those sent. */
  function add(
    kind: DocumentKind,
    id = missing.find(document => kindKey(document) === kindKey(kind))?.id,
  ): void {
    // Only the first PDF fills the missing document; further PDFs are added beside it.
    const unfilledIds = id ? [id] : [];
    const addableCount = Math.max(LIMITS.documents - file.documents.length - queued.length, 0);
    intake.start('any', {
      title: documentName(kind),
      folder: queue.folderOf(file.id),
      most: unfilledIds.length + addableCount,
      spareBytes: LIMITS.fileBytes - file.sizeBytes - totalBytes(queued),
      onPdf: pdf =>
        void queue.sendDocument(
          file.id,
          {...kind, documentId: unfilledIds.shift() ?? newId()},
          pdf,
        ),
    });
  }

  return {intake, missing, newlyUploaded, add, kinds: listAddableKinds(file.property?.type)};
}
