import {
  LIMITS,
  addDays,
  isSlotOver,
  luxembourgDay,
  weekdayOf,
  type Instant,
  type Slot,
} from '@heemfolio/contract';

const MONDAY = 1;

/** Sorts as time does. */
export function slotKey({date, half}: Slot): string {
  return `${date} ${half}`;
}

/** The days on offer, from Luxembourg's tomorrow, in calendar weeks. */
export function slotWeeks(now: Instant): string[][] {
  const today = luxembourgDay(now);
  const weeks: string[][] = [];
  for (let ahead = 1; ahead <= LIMITS.slotDaysAhead; ahead++) {
    const day = addDays(today, ahead);
    if (ahead === 1 || weekdayOf(day) === MONDAY) {
      weeks.push([]);
    }
    weeks.at(-1)?.push(day);
  }
  return weeks;
}

/** The slots that have not passed yet, earliest first. */
export function openSlots(slots: readonly Slot[], now: Instant): Slot[] {
  return slots
    .filter(slot => !isSlotOver(slot, now))
    .sort((a, b) => (slotKey(a) < slotKey(b) ? -1 : 1));
}
