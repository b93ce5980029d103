import {coverOf, type OwnerFile, type OwnerSummary} from '@heemfolio/contract';

/** A provisional list row, until the server's list arrives. */
export function toOwnerSummary(file: OwnerFile): OwnerSummary {
  const {audience, id, fileNumber, status, submittedAt, updatedAt, property} = file;
  return {
    audience,
    id,
    fileNumber,
    status,
    submittedAt,
    updatedAt,
    property,
    coverMediaRef: coverOf(file.rooms),
    documentsToSend: file.documents.filter(({state}) => state !== 'uploaded').length,
    visitAt: file.appointment?.startsAt ?? null,
    hasProposal: file.proposal !== null,
    news: [],
  };
}
