import {LIMITS, isAllowed, type OwnerFile} from '@heemfolio/contract';
import {useEffect, useEffectEvent, useState} from 'react';
import type {ScanTarget} from '../types/draft.types';
import type {LocalPdf} from '../types/media.types';
import {kindKey, listAddableKinds, type DocumentKind} from '../utils/documentChecklist';
import {totalBytes} from '../utils/draftMedia';
import {newId} from '../utils/newId';
import {useDocumentIntake} from './useDocumentIntake';
import {useQueue} from './useQueue';
import {useSending} from './useSending';
import {useUnsentInput} from './useUnsentInput';

/** The documents that a submitted file still lacks, and the way to scan or import one. */
export function useLateDocuments(file: OwnerFile) {
  const queue = useQueue();
  const queued = useSending(file.id)?.items ?? [];
  const isQueued = (id: string) =>
    queued.some(({target}) => target.kind === 'document' && target.documentId === id);
  const missing = file.documents.filter(({id, state}) => state !== 'uploaded' && !isQueued(id));
  const [initialMediaRefs] = useState(() => file.documents.map(({mediaRef}) => mediaRef));
  const newlyUploaded = file.documents.filter(
    ({state, mediaRef}) => state === 'uploaded' && !initialMediaRefs.includes(mediaRef),
  );

  const {intake, startIntake} = useDocumentIntake(useUnsentInput(file.id, 'scan'), createRequest);

  function createRequest({kind, documentId}: ScanTarget) {
    // Only the first PDF fills the missing document; further PDFs are added beside it. A resumed
    // scan must not replace a document that was sent from another phone meanwhile.
    const unfilledIds = missing.map(({id}) => id).filter(id => id === documentId);
    const addableCount = Math.max(LIMITS.documents - file.documents.length - queued.length, 0);
    return {
      folder: queue.folderOf(file.id),
      most: unfilledIds.length + addableCount,
      spareBytes: LIMITS.fileBytes - file.sizeBytes - totalBytes(queued),
      onPdf(pdf: LocalPdf) {
        const target = {...kind, documentId: unfilledIds.shift() ?? newId()};
        void queue.sendDocument(file.id, target, pdf);
      },
    };
  }

  /** A document of a kind that is missing fills that gap; any other is added beside those sent. */
  function add({docType, otherKind, title}: DocumentKind, missingId?: string): void {
    const kind = {docType, otherKind, title};
    const documentId =
      missingId ?? missing.find(document => kindKey(document) === kindKey(kind))?.id;
    startIntake({kind, documentId}, 'any');
  }

  // The pages of an open scan are deleted when its file is closed or withdrawn.
  const canAdd = isAllowed('addDocument', 'owner', file.status);
  const closeIntake = useEffectEvent(intake.close);
  useEffect(() => {
    if (!canAdd) {
      closeIntake();
    }
  }, [canAdd]);

  return {intake, missing, newlyUploaded, add, kinds: listAddableKinds(file.property?.type)};
}
