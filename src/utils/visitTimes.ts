import {
  HALF_DAY_HOURS,
  MINUTE_MS,
  luxembourgDay,
  luxembourgTime,
  type Half,
  type Slot,
} from '@heemfolio/contract';

interface Span {
  startsAt: string;
  durationMin: number;
}

export function visitEnd({startsAt, durationMin}: Span): number {
  return Date.parse(startsAt) + durationMin * MINUTE_MS;
}

export function visitHours(visit: Span): string {
  return `${luxembourgTime(visit.startsAt)} – ${luxembourgTime(visitEnd(visit))}`;
}

export function visitsOverlap(one: Span, other: Span): boolean {
  return Date.parse(one.startsAt) < visitEnd(other) && Date.parse(other.startsAt) < visitEnd(one);
}

const WORKING_HOURS = {from: '07:00', until: '20:00'};

const QUARTER_HOURS = Array.from({length: 24}, (_, hour) =>
  ['00', '15', '30', '45'].map(minutes => `${String(hour).padStart(2, '0')}:${minutes}`),
).flat();

function isWithin(time: string, hours: {from: string; until: string}): boolean {
  return time >= hours.from && time < hours.until;
}

/** Every half hour of a half-day, or every quarter hour of the working day. */
export function startTimes(half: Half | null): string[] {
  return half
    ? QUARTER_HOURS.filter(time => isWithin(time, HALF_DAY_HOURS[half]) && time.endsWith('0'))
    : QUARTER_HOURS.filter(time => isWithin(time, WORKING_HOURS));
}

export function isWithinSlots(slots: readonly Slot[], day: string, time: string): boolean {
  return slots.some(slot => slot.date === day && isWithin(time, HALF_DAY_HOURS[slot.half]));
}

/** `slots` without the half-day that contains `startsAt`. */
export function excludeVisitSlot(
  slots: readonly Slot[],
  {startsAt}: Pick<Span, 'startsAt'>,
): Slot[] {
  return slots.filter(
    slot => !isWithinSlots([slot], luxembourgDay(startsAt), luxembourgTime(startsAt)),
  );
}
