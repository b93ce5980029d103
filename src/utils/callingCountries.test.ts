import {LANGUAGES} from '@heemfolio/contract';
import {expect, test} from 'vitest';
import {callingCountries, getForeignCountryName, searchCountries} from './callingCountries';

test('each language has its own name for a country', () => {
  const names = LANGUAGES.map(
    language => callingCountries(language).find(({code}) => code === 'DE')?.name,
  );
  expect(names).toEqual([
    'Allemagne',
    'Deutschland',
    'Däitschland',
    'Germany',
    'Germania',
    'Alemanha',
  ]);
});

test.each([
  ['', 'LU'],
  ['cana', 'CA'],
  ['osterr', 'AT'],
  ['+44', 'GB'],
  ['00351', 'PT'],
  ['verde', 'CV'],
  ['us', 'US'],
  ['xyz', undefined],
])('"%s" finds %s first', (typed, code) =>
  expect(searchCountries(callingCountries('pt-PT'), typed)[0]?.code).toBe(code),
);

test.each([
  ['+16045550123', 'Kanada'],
  ['+352621123456', undefined],
])('getForeignCountryName of %s is %s', (e164, expected) => {
  expect(getForeignCountryName(e164, 'de')).toBe(expected);
});
