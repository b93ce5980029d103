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

/** The dates from `firstDay` to `lastDay` inclusive, grouped by calendar week. */
export function listWeeks(firstDay: string, lastDay: string): string[][] {
  const weeks: string[][] = [];
  for (let day = firstDay; day <= lastDay; day = addDays(day, 1)) {
    if (day === firstDay || weekdayOf(day) === MONDAY) {
      weeks.push([]);
    }
    weeks.at(-1)?.push(day);
  }
  return weeks;
}

/** The days on offer, from Luxembourg's tomorrow, in calendar weeks. */
export function slotWeeks(now: Instant): string[][] {
  const today = luxembourgDay(now);
  return listWeeks(addDays(today, 1), addDays(today, LIMITS.slotDaysAhead));
}

/** The slots that have not passed yet, earliest first. */
export function openSlots(slots: readonly Slot[], now: Instant): Slot[] {
  return slots
    .filter(slot => !isSlotOver(slot, now))
    .sort((a, b) => (slotKey(a) < slotKey(b) ? -1 : 1));
}
