// Phones may lack time-zone data, so Luxembourg's offset is computed from the EU rule.
// Days are `YYYY-MM-DD` strings and times of day `HH:MM` strings, both in Luxembourg.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type Instant = Date | number | string;

const MARCH = 2;
const OCTOBER = 9;

/** Clocks change at 01:00 UTC on the month's last Sunday. */
function clockChange(year: number, month: number): number {
  const lastDay = new Date(Date.UTC(year, month + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

function offsetAt(time: number): number {
  const year = new Date(time).getUTCFullYear();
  const isSummer = time >= clockChange(year, MARCH) && time < clockChange(year, OCTOBER);
  return isSummer ? 2 * HOUR_MS : HOUR_MS;
}

function wallClock(instant: Instant): string {
  const time = new Date(instant).getTime();
  return new Date(time + offsetAt(time)).toISOString();
}

export function luxembourgYear(instant: Instant): number {
  return Number(wallClock(instant).slice(0, 4));
}

export function luxembourgDay(instant: Instant): string {
  return wallClock(instant).slice(0, 10);
}

export function luxembourgTime(instant: Instant): string {
  return wallClock(instant).slice(11, 16);
}

/** The instant at which Luxembourg's clocks show that day and time. */
export function luxembourgInstant(day: string, time: string): Date {
  const asIfUtc = Date.parse(`${day}T${time}:00Z`);
  return new Date(asIfUtc - offsetAt(asIfUtc - 2 * HOUR_MS));
}

export function addDays(day: string, count: number): string {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(day: string): number {
  return new Date(day).getUTCDay() || 7;
}
