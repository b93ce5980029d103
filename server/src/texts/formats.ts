import {
  LANGUAGES,
  MINUTE_MS,
  TERMS,
  luxembourgDay,
  luxembourgTime,
  type Appointment,
  type FileDocument,
  type Language,
} from '@heemfolio/contract';

export type VisitTime = Pick<Appointment, 'startsAt' | 'durationMin'>;
export type DocumentKind = Pick<FileDocument, 'docType' | 'otherKind'>;

const LOCALES: Record<Language, string> = {
  de: 'de-LU',
  en: 'en-GB',
  fr: 'fr-LU',
  it: 'it-IT',
  lb: 'lb-LU',
  pt: 'pt-PT',
};

function createFormats(language: Language) {
  const locale = LOCALES[language];
  const terms = TERMS[language];
  // A `YYYY-MM-DD` day parses as midnight UTC.
  const days = new Intl.DateTimeFormat(locale, {dateStyle: 'long', timeZone: 'UTC'});
  const weekdays = new Intl.DateTimeFormat(locale, {dateStyle: 'full', timeZone: 'UTC'});
  const numbers = new Intl.NumberFormat(locale, {maximumFractionDigits: 2});
  const languages = new Intl.DisplayNames(locale, {type: 'language'});

  const weekday = (day: string) => weekdays.format(new Date(day));

  return {
    weekday,
    day: (day: string) => days.format(new Date(day)),
    number: (value: number) => numbers.format(value),
    language: (code: Language) => languages.of(code),
    documentKind: ({docType, otherKind}: DocumentKind) =>
      otherKind ? terms.otherKind[otherKind] : terms.docType[docType],
    visit({startsAt, durationMin}: VisitTime) {
      const endsAt = Date.parse(startsAt) + durationMin * MINUTE_MS;
      const hours = `${luxembourgTime(startsAt)}–${luxembourgTime(endsAt)}`;
      return `${weekday(luxembourgDay(startsAt))}, ${hours} (${terms.luxembourgTime})`;
    },
  };
}

export const FORMATS = Object.fromEntries(
  LANGUAGES.map(language => [language, createFormats(language)]),
) as Record<Language, ReturnType<typeof createFormats>>;

export function postalAddress(place: {addressLine: string; postcode: string; locality: string}) {
  return `${place.addressLine}, L-${place.postcode} ${place.locality}`;
}

export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}
