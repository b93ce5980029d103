import type {DocType, ExpertFile, OtherKind, RejectionReason} from '@heemfolio/contract';
import {newId} from '../utils/newId';
import {useFileAction} from './useFileAction';

interface DocumentRequest {
  docType: DocType;
  otherKind: OtherKind | null;
  note: string | null;
}

type Review =
  {verdict: 'accepted'} | {verdict: 'rejected'; reason: RejectionReason; note: string | null};

/** Each carries the version on screen, and tells whether it worked; a failure explains itself. */
export function useExpertActions(file: ExpertFile) {
  const {run, isBusy} = useFileAction(file.id);

  function input<const Body extends object>(body: Body) {
    return {params: {id: file.id}, body: {...body, id: newId(), expectedVersion: file.version}};
  }

  return {
    isBusy,
    start: () => run(api => api.call('changeStatus', input({status: 'in_progress'}))),
    close: () => run(api => api.call('changeStatus', input({status: 'closed'}))),
    takeOver: () => run(api => api.call('takeOverFile', input({}))),
    requestDocument: (request: DocumentRequest) =>
      run(api => api.call('requestDocument', input(request))),
    reviewDocument: (documentId: string, review: Review) =>
      run(api => api.call('reviewDocument', {...input(review), params: {id: file.id, documentId}})),
    bookVisit: (visit: {startsAt: string; durationMin: number; proposal: boolean}) =>
      run(api => api.call('bookVisit', input(visit))),
    cancelVisit: (appointmentId: string) =>
      run(api => api.call('cancelVisit', input({appointmentId}))),
  };
}

export type ExpertActions = ReturnType<typeof useExpertActions>;
