import {Refusal} from '../errors';
import type {Slot} from '../schemas/fileContent';
import type {ValuationFile} from '../schemas/fileView';
import {missingItemIds, submissionFaults} from '../submission';
import {refuseFaults} from '../validation';

export function checkComplete(draft: Pick<ValuationFile, 'slots' | 'rooms' | 'documents'>): void {
  refuseFaults(submissionFaults(draft));
  const missingIds = missingItemIds(draft);
  if (missingIds.length > 0) {
    throw new Refusal('items_missing', {missingIds});
  }
}

export function areSameSlots(these: readonly Slot[], those: readonly Slot[]): boolean {
  return (
    these.length === those.length &&
    these.every(({date, half}) => those.some(slot => slot.date === date && slot.half === half))
  );
}

/** A view from outside if there is one, else the first photo. */
export function coverOf(rooms: ValuationFile['rooms']): string | null {
  const outside = rooms.find(room => room.roomType === 'exterior' || room.roomType === 'plot');
  return (outside ?? rooms[0])?.photos[0]?.mediaRef ?? null;
}
