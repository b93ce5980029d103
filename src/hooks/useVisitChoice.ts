import {
  addDays,
  isSlotOver,
  luxembourgDay,
  luxembourgInstant,
  visitFaults,
  type ExpertFile,
  type Half,
  type Visit,
} from '@heemfolio/contract';
import {useState} from 'react';
import {isWithinSlots, startTimes, visitsOverlap} from '../utils/visitTimes';

const USUAL_MINUTES = 60;

/** One of the owner's half-days, or a whole day of the expert's choosing. */
interface Period {
  date: string;
  half: Half | null;
}

/** The day, time and length being chosen for a visit, kept clear of the expert's other visits. */
export function useVisitChoice(file: ExpertFile, otherVisits: Visit[]) {
  const now = Date.now();
  const slots = file.slots.filter(slot => !isSlotOver(slot, now));
  const [period, setPeriod] = useState<Period>(
    slots[0] ?? {date: addDays(luxembourgDay(now), 1), half: null},
  );
  const [wantedTime, setTime] = useState<string | null>(null);
  const [durationMin, setDuration] = useState(file.appointment?.durationMin ?? USUAL_MINUTES);

  const spanAt = (time: string) => ({
    startsAt: luxembourgInstant(period.date, time).toISOString(),
    durationMin,
  });

  function isFree(time: string): boolean {
    const span = spanAt(time);
    return (
      visitFaults(span.startsAt, now).length === 0 &&
      !otherVisits.some(visit => visitsOverlap(visit, span))
    );
  }

  const times = startTimes(period.half);
  const time = wantedTime && times.includes(wantedTime) && isFree(wantedTime) ? wantedTime : null;
  return {
    slots,
    period,
    setPeriod,
    times,
    time,
    setTime,
    isFree,
    durationMin,
    setDuration,
    span: time === null ? null : spanAt(time),
    isOutsideSlots: time !== null && !isWithinSlots(slots, period.date, time),
  };
}
