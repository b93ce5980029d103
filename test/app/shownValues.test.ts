import {
  LANGUAGES,
  LIMITS,
  addDays,
  parseArea,
  parseDay,
  parsePhone,
  parsePostcode,
  parseWholeNumber,
} from '@heemfolio/contract';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {getLanguageTag, i18n} from '../../src/i18n';
import {createFormat} from '../../src/i18n/format';

const SEEDED = {seed: 367, numRuns: 300};

describe.each(LANGUAGES)('what is shown in %s can be typed back', language => {
  const format = createFormat(i18n.getFixedT(getLanguageTag(language)));

  test('areas and numbers', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: LIMITS.landArea.max * 100}),
        fc.integer({min: -5, max: 9_999}),
        (hundredths, whole) => {
          expect(parseArea(format.area(hundredths / 100))).toBe(hundredths / 100);
          expect(parseArea(format.number(hundredths / 100), 'ares')).toBe(hundredths);
          expect(parseWholeNumber(format.number(whole))).toBe(whole);
        },
      ),
      SEEDED,
    );
  });

  test('every day of a leap year', () => {
    const days = Array.from({length: 366}, (_, count) => addDays('2028-01-01', count));
    expect(days.map(day => parseDay(format.day(day, 'withYear')))).toEqual(days);
  });

  test('phones and postcodes', () => {
    expect(parsePhone({country: 'LU', number: format.phone('+15145550123')})?.e164).toBe(
      '+15145550123',
    );
    expect(parsePostcode(format.town({postcode: '2143', locality: ''}))).toBe('2143');
  });
});
