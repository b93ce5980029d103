import {LIMITS} from '@heemfolio/contract';
import type {DraftDocument} from '../types/draft.types';
import type {LocalPdf} from '../types/media.types';
import {checklistOf, countListed, kindKey, type DocumentKind} from '../utils/documentChecklist';
import {newId} from '../utils/newId';
import {useDevice} from './useDevice';
import {useDraftSection} from './useDraftSection';

export function useDraftDocuments(draftId: string) {
  const {files} = useDevice();
  const [{type}] = useDraftSection(draftId, 'property');
  const [documents, setDocuments] = useDraftSection(draftId, 'documents');
  const checklist = checklistOf(type, documents);

  return {
    checklist,
    remainingCount: LIMITS.documents - countListed(checklist),
    /** Without a PDF it is a promise to send one later, which the first PDF then replaces. */
    add(kind: DocumentKind, pdf: LocalPdf | null) {
      setDocuments(list => [
        ...list.filter(each => each.pdf || kindKey(each) !== kindKey(kind)),
        {id: newId(), ...kind, pdf},
      ]);
    },
    async remove({id, pdf}: DraftDocument) {
      await setDocuments(list => list.filter(each => each.id !== id));
      if (pdf) {
        void files.remove(pdf.path);
      }
    },
  };
}
