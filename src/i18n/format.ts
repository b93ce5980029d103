import {
  MB,
  daysBetween,
  formatPhone,
  luxembourgDay,
  luxembourgTime,
  weekdayOf,
  type Instant,
} from '@heemfolio/contract';
import type {TFunction} from 'i18next';

const KB = 1_024;
const NO_BREAK = '\u00a0';

type NameList = 'months' | 'monthsShort' | 'weekdays' | 'weekdaysShort';

/** From `23 Mar`, `23 March` and `23 March 2027` to `Tue 23`, `Tue 23 March` and `Tuesday 23 March`. */
type DayStyle = 'short' | 'medium' | 'withYear' | 'weekdayOnly' | 'weekdayShort' | 'weekday';

function isSameDay(first: Instant, second: Instant): boolean {
  return luxembourgDay(first) === luxembourgDay(second);
}

/** Names and separators come from the translations, since a phone may have no Luxembourgish. */
export function createFormat(t: TFunction) {
  const nameIn = (list: NameList, position: number) => t(`dates.${list}`).split(',')[position - 1];

  function number(value: number, decimals = 2): string {
    const [whole = '', fraction] = String(Number(value.toFixed(decimals))).split('.');
    const grouped = whole.replace(/\B(?=(\d{3})+$)/g, t('dates.thousandsMark'));
    return fraction ? grouped + t('dates.decimalMark') + fraction : grouped;
  }

  function day(isoDay: string, style: DayStyle = 'medium'): string {
    const [year = 0, month = 0, dayOfMonth = 0] = isoDay.split('-').map(Number);
    const weekday = weekdayOf(isoDay);
    return t(`dates.style.${style}`, {
      day: dayOfMonth === 1 ? t('dates.firstOfMonth') : dayOfMonth,
      month: nameIn(style === 'short' ? 'monthsShort' : 'months', month),
      weekday: nameIn(style === 'weekday' ? 'weekdays' : 'weekdaysShort', weekday),
      year,
    });
  }

  function date(instant: Instant, style?: DayStyle): string {
    return day(luxembourgDay(instant), style);
  }

  function recentDay(instant: Instant, now: Instant): string {
    const [then, today] = [luxembourgDay(instant), luxembourgDay(now)];
    if (then === today) {
      return t('dates.today');
    }
    if (daysBetween(then, today) === 1) {
      return t('dates.yesterday');
    }
    return day(then, then.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');
  }

  /** Like `recentDay`, with the time if `instant` is today. */
  function recent(instant: Instant, now: Instant = Date.now()): string {
    const dayLabel = recentDay(instant, now);
    return isSameDay(instant, now) ? `${dayLabel}, ${luxembourgTime(instant)}` : dayLabel;
  }

  /** Like `recentDay`, but only the time if `instant` is today. */
  function timeOrDay(instant: Instant, now: Instant = Date.now()): string {
    return isSameDay(instant, now) ? luxembourgTime(instant) : recentDay(instant, now);
  }

  function duration(totalMinutes: number): string {
    const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
    return [
      hours > 0 && t('dates.hours', {hours}),
      (minutes > 0 || hours === 0) && t('dates.minutes', {minutes}),
    ]
      .filter(Boolean)
      .join(' ')
      .replaceAll(' ', NO_BREAK);
  }

  return {
    number,
    day,
    date,
    recent,
    recentDay,
    timeOrDay,
    duration,
    time: luxembourgTime,
    dateTime: (instant: Instant) => `${date(instant, 'weekdayShort')}, ${luxembourgTime(instant)}`,
    area: (squareMetres: number) => `${number(squareMetres)}${NO_BREAK}m²`,
    bytes: (size: number) =>
      size < MB
        ? `${number(Math.ceil(size / KB))}${NO_BREAK}${t('dates.kilobytes')}`
        : `${number(size / MB, 1)}${NO_BREAK}${t('dates.megabytes')}`,
    town: ({postcode, locality}: {postcode: string; locality: string}) =>
      `L-${postcode} ${locality}`,
    phone: formatPhone,
    facts: (...facts: (string | null | undefined | false)[]) => facts.filter(Boolean).join(' · '),
  };
}

export type Format = ReturnType<typeof createFormat>;
