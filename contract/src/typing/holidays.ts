import {addDays, daysBetween, weekdayOf} from '../time';

const ON_A_DATE = {
  '01-01': 'new_year',
  '05-01': 'labour_day',
  '05-09': 'europe_day',
  '06-23': 'national_day',
  '08-15': 'assumption',
  '11-01': 'all_saints',
  '12-25': 'christmas',
  '12-26': 'st_stephen',
} as const;

const DAYS_AFTER_EASTER = {1: 'easter_monday', 39: 'ascension', 50: 'whit_monday'} as const;

export type Holiday =
  | (typeof ON_A_DATE)[keyof typeof ON_A_DATE]
  | (typeof DAYS_AFTER_EASTER)[keyof typeof DAYS_AFTER_EASTER];

/** The Sunday after the Gregorian calendar's first full moon of spring. */
function easterSunday(year: number): string {
  const lunarYear = year % 19;
  const century = Math.floor(year / 100);
  const correction = century - Math.floor(century / 4) - Math.floor((8 * century + 13) / 25);
  const moonAge = (19 * lunarYear + 15 + correction) % 30;
  const isDayEarlier = moonAge === 29 || (moonAge === 28 && lunarYear > 10);
  const fullMoon = addDays(`${year}-03-21`, moonAge - Number(isDayEarlier));
  return addDays(fullMoon, 7 - (weekdayOf(fullMoon) % 7));
}

/** Luxembourg's public holiday on that day, if any. */
export function holidayOn(day: string): Holiday | null {
  const holidays: Partial<Record<string, Holiday>> = {...ON_A_DATE, ...DAYS_AFTER_EASTER};
  const sinceEaster = daysBetween(easterSunday(Number(day.slice(0, 4))), day);
  return holidays[day.slice(5)] ?? holidays[sinceEaster] ?? null;
}
