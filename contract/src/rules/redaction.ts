import type {Role, Status} from '../enums';
import type {ExpertSummary} from '../schemas/fileSummary';
import type {ExpertFile, OwnerFile} from '../schemas/fileView';

type Identity = 'id' | 'fileNumber' | 'status' | 'version' | 'updatedAt';

export function isRedacted(role: Role, status: Status): boolean {
  return role === 'expert' && status === 'deletion_requested';
}

export function blankFile(file: Pick<OwnerFile, Identity>): Omit<OwnerFile, 'audience'> {
  return {
    id: file.id,
    fileNumber: file.fileNumber,
    status: file.status,
    version: file.version,
    updatedAt: file.updatedAt,
    ownerId: null,
    reason: null,
    situationNote: null,
    valuationDate: null,
    deadline: null,
    isLet: null,
    submittedAt: null,
    consentAt: null,
    purgeAt: null,
    eraseAt: null,
    sizeBytes: 0,
    property: null,
    contact: null,
    orientations: [],
    documents: [],
    rooms: [],
    slots: [],
    appointment: null,
    proposal: null,
    declinedProposalAt: null,
    statusEvents: [],
    messages: [],
    report: null,
  };
}

/** All that an expert still sees of a file after a deletion request. */
export function redactedFile(file: Pick<ExpertFile, Identity>): ExpertFile {
  return {
    ...blankFile(file),
    audience: 'expert',
    owner: null,
    assignee: null,
    privateNotes: [],
    sameAddressFiles: [],
  };
}

export function redactedSummary(file: ExpertSummary): ExpertSummary {
  return {
    audience: 'expert',
    id: file.id,
    fileNumber: file.fileNumber,
    status: file.status,
    updatedAt: file.updatedAt,
    submittedAt: null,
    property: null,
    coverMediaRef: null,
    visitAt: null,
    hasProposal: false,
    needsOtherTime: false,
    news: [],
    reason: null,
    contactName: null,
    deadline: null,
    assignee: null,
  };
}
