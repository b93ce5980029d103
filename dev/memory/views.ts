import {
  NEWS_KINDS,
  Refusal,
  addressKeyOf,
  canSeeFile,
  coverOf,
  isOpen,
  isRedacted,
  redactedFile,
  redactedSummary,
  type ExpertFile,
  type ExpertSummary,
  type FileSummary,
  type OwnerFile,
  type User,
  type ValuationFile,
} from '@heemfolio/contract';
import type {Memory, StoredFile} from './memory';

export function visibleFiles(memory: Memory, viewer: User): StoredFile[] {
  return [...memory.stored.values()].filter(({view}) => canSeeFile(viewer, view));
}

export function findFile(memory: Memory, viewer: User, id: string): StoredFile {
  const file = memory.stored.get(id);
  if (!file || !canSeeFile(viewer, file.view)) {
    throw new Refusal('not_found');
  }
  return file;
}

function assigneeOf(memory: Memory, file: StoredFile): ExpertFile['assignee'] {
  const expert = memory.users.get(file.assigneeId ?? '');
  return expert ? {id: expert.id, name: expert.name ?? expert.email} : null;
}

function openAddressOf({view}: StoredFile): string | null {
  return view.property && isOpen(view.status) ? addressKeyOf(view.property) : null;
}

export function ownerView({view}: StoredFile): OwnerFile {
  return {...view, audience: 'owner'};
}

export function expertView(memory: Memory, file: StoredFile): ExpertFile {
  if (isRedacted('expert', file.view.status)) {
    return redactedFile(file.view);
  }
  const address = openAddressOf(file);
  return {
    ...file.view,
    audience: 'expert',
    owner: memory.users.get(file.view.ownerId ?? '') ?? null,
    assignee: assigneeOf(memory, file),
    privateNotes: file.privateNotes,
    sameAddressFiles: [...memory.stored.values()]
      .filter(other => address && other !== file && openAddressOf(other) === address)
      .map(({view}) => ({id: view.id, fileNumber: view.fileNumber as string})),
  };
}

export function viewFor(memory: Memory, viewer: User, file: StoredFile): ValuationFile {
  return viewer.role === 'owner' ? ownerView(file) : expertView(memory, file);
}

export function summaryFor(memory: Memory, viewer: User, file: StoredFile): FileSummary {
  const {view} = file;
  const isUnfinished = view.status === 'draft' || isOpen(view.status);
  const unseen = file.news.filter(
    ({audience, version}) =>
      isUnfinished && audience === viewer.role && version > (file.seenVersions[viewer.id] ?? 0),
  );
  const shared = {
    ...view,
    coverMediaRef: view.fileNumber && coverOf(view.rooms),
    visitAt: view.appointment?.startsAt ?? null,
    hasProposal: view.proposal !== null,
    news: NEWS_KINDS.filter(kind => unseen.some(news => news.kind === kind)),
  };
  if (viewer.role === 'owner') {
    const awaited = view.documents.filter(
      ({state}) => state === 'pending_later' || state === 'requested',
    );
    return {
      ...shared,
      audience: 'owner',
      documentsToSend: isUnfinished ? awaited.length : 0,
    };
  }
  const summary: ExpertSummary = {
    ...shared,
    audience: 'expert',
    contactName: view.contact?.name ?? null,
    needsOtherTime:
      view.declinedProposalAt !== null || view.appointment?.ownerAnswer === 'other_time',
    assignee: assigneeOf(memory, file),
  };
  return isRedacted('expert', view.status) ? redactedSummary(summary) : summary;
}
