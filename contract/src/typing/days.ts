import {daySchema} from '../schemas/primitives';

const LONGEST_DAY = 40;

/** How each month's name starts, in our six languages. */
const MONTH_STEMS = [
  /^(jan|gen)/,
  /^f[eé][bv]/,
  /^m(ar|är|äe|aer)/,
  /^a[pvb]r/,
  /^(ma[iyg]|mee)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ao[uû]|ago)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^d[eéi][cz]/,
];

const YEAR_FIRST = /^(\d{4})[-./](\d\d?)[-./](\d\d?)$/;
const DIGITS_ONLY = /^(\d\d)(\d\d)(\d{4})$/;
const DAY_FIRST =
  /^(\d\d?)(?:er|st|nd|rd|th|[º°])?[-.,/\s]+(?:de\s)?(\d\d?|[a-zà-ÿ]+)[-.,/\s]+(?:de\s)?(\d{4})$/;

function monthNumber(month: string): string {
  return /\d/.test(month) ? month : String(MONTH_STEMS.findIndex(stem => stem.test(month)) + 1);
}

/** A `YYYY-MM-DD` day. The day comes before the month, and a two-digit year is not guessed at. */
export function parseDay(typed: string): string | null {
  const text = typed.trim().toLowerCase().replace(YEAR_FIRST, '$3.$2.$1');
  const parts = text.length > LONGEST_DAY ? null : (DIGITS_ONLY.exec(text) ?? DAY_FIRST.exec(text));
  const [, day = '', month = '', year = ''] = parts ?? [];
  const isoDay = `${year}-${monthNumber(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return daySchema.safeParse(isoDay).data ?? null;
}
