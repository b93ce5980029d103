import type {OwnerFile, OwnerSummary} from '@heemfolio/contract';

/** The row of a file that was just received, so has no visit or news yet. */
export function receivedSummaryOf(file: OwnerFile): OwnerSummary {
  const {audience, id, fileNumber, status, submittedAt, updatedAt, property} = file;
  return {
    audience,
    id,
    fileNumber,
    status,
    submittedAt,
    updatedAt,
    property,
    coverMediaRef: file.rooms[0]?.photos[0]?.mediaRef ?? null,
    documentsToSend: file.documents.filter(({state}) => state === 'pending_later').length,
    visitAt: null,
    hasProposal: false,
    news: [],
  };
}
