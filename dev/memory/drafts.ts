import {
  LIMITS,
  Refusal,
  afterListing,
  blankFile,
  checkComplete,
  formatFileNumber,
  luxembourgYear,
  purgeDateFor,
  statusAfter,
  type FileContent,
} from '@heemfolio/contract';
import {changeFile} from './changeFile';
import {now, type Handlers, type Memory, type StoredFile} from './memory';
import {replaceSlots} from './ownerActions';
import {UNSENT_DOCUMENT, UNSENT_PHOTO, quotaUsed} from './uploads';
import {findFile, ownerView, visibleFiles} from './views';

function newDraft(id: string, ownerId: string): StoredFile {
  return {
    view: {
      ...blankFile({id, fileNumber: null, status: 'draft', version: 1, updatedAt: now()}),
      ownerId,
    },
    createdAt: now(),
    assigneeId: null,
    privateNotes: [],
    media: [],
    actionIds: [],
    news: [],
    seenVersions: {},
  };
}

function fillDraft(file: StoredFile, content: FileContent): void {
  const {view} = file;
  const {orientations, rooms, documents, slots, ...facts} = content;
  const heldPhotos = view.rooms.flatMap(room => room.photos);
  replaceSlots(file, slots);
  Object.assign(view, facts);
  view.orientations = orientations.map(side => ({...side, id: side.id ?? crypto.randomUUID()}));
  view.rooms = rooms
    .toSorted((a, b) => a.order - b.order)
    .map(room => ({
      ...room,
      photos: room.photos.map(photo => ({
        ...UNSENT_PHOTO,
        ...heldPhotos.find(({id}) => id === photo.id),
        ...photo,
        roomId: room.id,
      })),
    }));
  view.documents = documents.map(document => {
    const listed = afterListing(
      document,
      view.documents.find(({id}) => id === document.id),
    );
    const sizeBytes = file.media.find(({mediaRef}) => mediaRef === listed.mediaRef)?.sizeBytes ?? 0;
    return {...UNSENT_DOCUMENT, ...document, ...listed, sizeBytes};
  });
  const items = [...view.rooms.flatMap(room => room.photos), ...view.documents];
  file.media = file.media.filter(({mediaRef}) => items.some(item => item.mediaRef === mediaRef));
  view.sizeBytes = quotaUsed(file);
}

export function draftHandlers(memory: Memory) {
  const counters: Record<number, number> = {};

  function receive({view}: StoredFile) {
    checkComplete(view);
    const submittedAt = now();
    const year = luxembourgYear(submittedAt);
    const purgeAt = purgeDateFor(new Date(submittedAt)).toISOString();
    counters[year] = (counters[year] ?? 0) + 1;
    const fileNumber = formatFileNumber(year, counters[year]);
    Object.assign(view, {
      fileNumber,
      submittedAt,
      consentAt: submittedAt,
      purgeAt,
      eraseAt: purgeAt,
    });
    return {news: 'file', owner: {kind: 'received'}, expert: {kind: 'new_file'}} as const;
  }

  return {
    createFile({viewer, body: {id}}) {
      if (!memory.stored.has(id)) {
        const drafts = visibleFiles(memory, viewer).filter(({view}) => view.status === 'draft');
        if (drafts.length >= LIMITS.serverDrafts) {
          throw new Refusal('too_many_drafts');
        }
        memory.stored.set(id, newDraft(id, viewer.id));
      }
      return ownerView(findFile(memory, viewer, id));
    },

    saveFile: call =>
      ownerView(changeFile(memory, call, 'editDraft', file => fillDraft(file, call.body))),

    deleteDraft({viewer, params}) {
      statusAfter('editDraft', viewer.role, findFile(memory, viewer, params.id).view.status);
      memory.stored.delete(params.id);
    },

    submitFile(call) {
      const file = findFile(memory, call.viewer, call.params.id);
      return ownerView(file.view.fileNumber ? file : changeFile(memory, call, 'submit', receive));
    },
  } satisfies Partial<Handlers>;
}
