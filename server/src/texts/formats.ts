import {
  LANGUAGES,
  MINUTE_MS,
  TERMS,
  luxembourgTime,
  type Appointment,
  type FileDocument,
  type Language,
  type Property,
} from '@heemfolio/contract';

export type VisitTime = Pick<Appointment, 'startsAt' | 'durationMin'>;
export type DocumentKind = Pick<FileDocument, 'docType' | 'otherKind'>;

const LOCALES: Record<Language, string> = {
  de: 'de-LU',
  en: 'en-GB',
  // fr-LU groups thousands with a dot; the app uses a space.
  fr: 'fr-FR',
  it: 'it-IT',
  lb: 'lb-LU',
  pt: 'pt-PT',
};

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function createFormats(language: Language) {
  const locale = LOCALES[language];
  const terms = TERMS[language];
  // A `YYYY-MM-DD` day parses as midnight UTC.
  const days = new Intl.DateTimeFormat(locale, {dateStyle: 'long', timeZone: 'UTC'});
  const weekdays = new Intl.DateTimeFormat(locale, {dateStyle: 'full', timeZone: 'UTC'});
  const numbers = new Intl.NumberFormat(locale, {maximumFractionDigits: 2});
  const languages = new Intl.DisplayNames(locale, {type: 'language'});

  return {
    weekday: (day: string) => capitalize(weekdays.format(new Date(day))),
    day: (day: string) => days.format(new Date(day)),
    number: (value: number) => numbers.format(value),
    language: (code: Language) => capitalize(languages.of(code) ?? code),
    documentKind: ({docType, otherKind}: DocumentKind) =>
      otherKind ? terms.otherKind[otherKind] : terms.docType[docType],
  };
}

export const FORMATS = Object.fromEntries(
  LANGUAGES.map(language => [language, createFormats(language)]),
) as Record<Language, ReturnType<typeof createFormats>>;

export function formatVisitHours({startsAt, durationMin}: VisitTime, language: Language): string {
  const endsAt = Date.parse(startsAt) + durationMin * MINUTE_MS;
  return `${luxembourgTime(startsAt)}–${luxembourgTime(endsAt)} (${TERMS[language].luxembourgTime})`;
}

export function formatAddressLines(
  address: Pick<Property, 'addressLine' | 'postcode' | 'locality'>,
): [street: string, town: string] {
  return [address.addressLine, `L-${address.postcode} ${address.locality}`];
}

export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}
