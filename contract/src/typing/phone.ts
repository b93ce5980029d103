import {isSupportedCountry, parsePhoneNumberFromString} from 'libphonenumber-js/min';

export const HOME_COUNTRY = 'LU';

export interface TypedPhone {
  /** ISO 3166 alpha-2. */
  country: string;
  number: string;
}

/** A prefix in the text wins over the chosen country, so the answer names the country understood. */
export function parsePhone({country, number}: TypedPhone): {e164: string; country: string} | null {
  const defaultCountry = isSupportedCountry(country) ? country : HOME_COUNTRY;
  // People here dial 00 for abroad, also with a country chosen that dials something else.
  const phone = parsePhoneNumberFromString(number.trim().replace(/^00/, '+'), defaultCountry);
  return phone?.isValid() ? {e164: phone.number, country: phone.country ?? defaultCountry} : null;
}

/** A stored number, or none, as the phone field shows it. */
export function typedPhoneOf(e164: string | null): TypedPhone {
  const phone = parsePhoneNumberFromString(e164 ?? '');
  return phone?.country
    ? {country: phone.country, number: phone.formatNational()}
    : {country: HOME_COUNTRY, number: e164 ?? ''};
}

/** Formats `e164` for display: `+352 621 123 456`. */
export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
