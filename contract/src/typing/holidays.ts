import {addDays, daysBetween, weekdayOf} from '../time';

const ON_A_DATE = ['01-01', '05-01', '05-09', '06-23', '08-15', '11-01', '12-25', '12-26'];
const DAYS_AFTER_EASTER = {easterMonday: 1, ascension: 39, whitMonday: 50};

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

/** Why Luxembourg does not work on that day, or null on a working day. */
export function dayOffOn(day: string): 'holiday' | 'weekend' | null {
  const sinceEaster = daysBetween(easterSunday(Number(day.slice(0, 4))), day);
  if (ON_A_DATE.includes(day.slice(5)) || Object.values(DAYS_AFTER_EASTER).includes(sinceEaster)) {
    return 'holiday';
  }
  return weekdayOf(day) > 5 ? 'weekend' : null;
}
