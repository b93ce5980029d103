import {
  areSameSlots,
  eraseDateAfterRequest,
  isAllowed,
  refuseFaults,
  slotFaults,
  type Slot,
} from '@heemfolio/contract';
import {changeFile, type FileCall} from './changeFile';
import {now, type Handlers, type Memory, type StoredFile} from './memory';
import {findFile, ownerView} from './views';

export function replaceSlots({view}: StoredFile, slots: Slot[]): void {
  refuseFaults(slotFaults(slots, now()));
  view.slots = slots
    .toSorted((a, b) => (a.date + a.half).localeCompare(b.date + b.half))
    .map(slot => ({...slot, id: crypto.randomUUID()}));
}

export function requestDeletion(memory: Memory, call: FileCall): StoredFile {
  const file = findFile(memory, call.viewer, call.params.id);
  if (file.view.status === 'deletion_requested') {
    return file;
  }
  return changeFile(memory, call, 'requestDeletion', ({view}) => {
    const purgeAt = view.purgeAt === null ? null : new Date(view.purgeAt);
    const eraseAt = eraseDateAfterRequest(new Date(), purgeAt).toISOString();
    Object.assign(view, {eraseAt, appointment: null, proposal: null});
    return {
      owner: {kind: 'deletion_requested'},
      expert: purgeAt ? {kind: 'file_withdrawn'} : undefined,
    };
  });
}

export function ownerHandlers(memory: Memory) {
  return {
    requestDeletion: call => ownerView(requestDeletion(memory, call)),

    changeSlots(call) {
      const held = findFile(memory, call.viewer, call.params.id);
      const {status, slots} = held.view;
      if (isAllowed('changeSlots', 'owner', status) && areSameSlots(slots, call.body.slots)) {
        return ownerView(held);
      }
      return ownerView(
        changeFile(memory, call, 'changeSlots', file => {
          replaceSlots(file, call.body.slots);
          return {news: 'answer', expert: {kind: 'slots_changed'}};
        }),
      );
    },
  } satisfies Partial<Handlers>;
}
