import type {DocumentState} from './enums';
import type {Fault} from './errors';
import {LIMITS} from './limits';
import type {Slot} from './schemas/fileContent';
import {addDays, luxembourgDay, luxembourgInstant, type Instant} from './time';

export const HALF_DAY_HOURS = {
  am: {from: '08:00', until: '12:00'},
  pm: {from: '13:00', until: '18:00'},
} as const;

function lastSlotDay(now: Instant): string {
  return addDays(luxembourgDay(now), LIMITS.slotDaysAhead);
}

export function isSlotOver(slot: Slot, now: Instant): boolean {
  return luxembourgInstant(slot.date, HALF_DAY_HOURS[slot.half].until) <= new Date(now);
}

/** Past slots are no fault: they may have passed while the file was queued. */
export function slotFaults(slots: readonly Slot[], now: Instant): Fault[] {
  const lastDay = lastSlotDay(now);
  return slots.flatMap((slot, index): Fault[] =>
    slot.date > lastDay ? [{path: `slots.${index}.date`, code: 'slot_too_far'}] : [],
  );
}

export function isVisitUpcoming({startsAt}: {startsAt: Instant}, now: Instant): boolean {
  return new Date(startsAt) > new Date(now);
}

export function visitFaults(startsAt: Instant, now: Instant): Fault[] {
  if (!isVisitUpcoming({startsAt}, now)) {
    return [{path: 'startsAt', code: 'visit_in_past'}];
  }
  const isTooFar = luxembourgDay(startsAt) > addDays(luxembourgDay(now), LIMITS.visitDaysAhead);
  return isTooFar ? [{path: 'startsAt', code: 'visit_too_far'}] : [];
}

/** What a saved draft may still lack, but a submitted file may not. */
export function submissionFaults(file: {
  slots: readonly unknown[];
  rooms: readonly {photos: readonly unknown[]}[];
}): Fault[] {
  const faults = file.rooms.flatMap((room, index): Fault[] =>
    room.photos.length === 0 ? [{path: `rooms.${index}.photos`, code: 'photo_required'}] : [],
  );
  if (file.rooms.length === 0) {
    faults.push({path: 'rooms', code: 'photo_required'});
  }
  if (file.slots.length === 0) {
    faults.push({path: 'slots', code: 'slot_required'});
  }
  return faults;
}

interface ListedItem {
  id: string;
  mediaRef: string | null;
}

/** The listed photos and documents whose bytes the server does not hold yet. */
export function missingItemIds(file: {
  rooms: readonly {photos: readonly ListedItem[]}[];
  documents: readonly (ListedItem & {state: DocumentState})[];
}): string[] {
  const promised = [
    ...file.rooms.flatMap(room => room.photos),
    ...file.documents.filter(document => document.state !== 'pending_later'),
  ];
  return promised.filter(item => item.mediaRef === null).map(item => item.id);
}
