import {HOME_COUNTRY, LANGUAGES, plainName, typedPhoneOf} from '@heemfolio/contract';
import {getCountries, getCountryCallingCode} from 'libphonenumber-js/min';
import countryNames from '../i18n/countryNames.json';

/** Offered before anything is typed, and ranked first afterwards. */
const USUAL_COUNTRIES = ['LU', 'FR', 'BE', 'DE', 'PT', 'IT'];

export interface CallingCountry {
  code: string;
  name: string;
  prefix: string;
  /** In all six languages. */
  names: string[];
}

export function callingCountries(languageTag: string): CallingCountry[] {
  const column = LANGUAGES.findIndex(language => languageTag.startsWith(language));
  return getCountries().map(code => {
    const names = countryNames[code].split('|');
    return {code, names, name: names[column] ?? code, prefix: `+${getCountryCallingCode(code)}`};
  });
}

/** Finds a country by its name in any of our languages, its two letters or its prefix. */
export function searchCountries(countries: CallingCountry[], typed: string): CallingCountry[] {
  const query = plainName(typed).replace(/^00?/, '');
  const usual = USUAL_COUNTRIES.flatMap(code => countries.filter(country => country.code === code));
  const ranked = [...usual, ...countries];
  const matches = new Set([
    ...ranked.filter(({code, prefix}) => code.toLowerCase() === query || prefix === `+${query}`),
    ...ranked.filter(
      ({name, prefix}) => plainName(name).startsWith(query) || prefix.startsWith(`+${query}`),
    ),
    ...ranked.filter(({names}) => ` ${plainName(names.join(' '))}`.includes(` ${query}`)),
  ]);
  return query === '' ? usual : [...matches];
}

/** The name of the country of `e164`, or undefined for a number in Luxembourg. */
export function getForeignCountryName(e164: string, languageTag: string): string | undefined {
  const {country} = typedPhoneOf(e164);
  return country === HOME_COUNTRY
    ? undefined
    : callingCountries(languageTag).find(({code}) => code === country)?.name;
}
