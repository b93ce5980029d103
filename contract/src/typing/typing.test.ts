import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {addDays} from '../time';
import {
  dayOffOn,
  parseArea,
  parseDay,
  parsePhone,
  parsePostcode,
  parseWholeNumber,
  typedPhoneOf,
} from '.';

const SEEDED = {seed: 2143, numRuns: 1_000};

describe('areas', () => {
  test.each([
    ['120,5', 120.5],
    ['120.5', 120.5],
    ['120,5 m²', 120.5],
    [' 120M2 ', 120],
    ['120,', 120],
    ['1 250', 1250],
    ["1'250", 1250],
    ['1’250', 1250],
    ['1.250', 1250],
    ['1,250', 1250],
    ['1.250,75', 1250.75],
    ['1,250.75', 1250.75],
    ['6 a 25 ca', 625],
    ['1ha 2a 3ca', 10_203],
    ['6,25 ares', 625],
  ])('%s is %d m²', (typed, area) => expect(parseArea(typed)).toBe(area));

  test.each([
    ['6,25', 625],
    ['1,1', 110],
    ['0,125', 12.5],
    ['625 m²', 625],
  ])('%s with ares chosen is %d m²', (typed, area) => expect(parseArea(typed, 'ares')).toBe(area));

  test.each([
    '',
    'm²',
    'large',
    '-12',
    '1e3',
    '12 5',
    '1.25.0',
    '1,250,5',
    '12 ft',
    '9'.repeat(1e6),
  ])('text %# is no area', typed => expect(parseArea(typed)).toBeNull());

  test('any area is read back, however its thousands and decimals are marked', () => {
    const marks = fc.constantFrom(
      ['', ','],
      ['', '.'],
      ['.', ','],
      [',', '.'],
      [' ', ','],
      ['\u202f', ','],
      ["'", '.'],
    );
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 1e9}),
        marks,
        fc.constantFrom('', ' m²', 'm2'),
        (hundredths, [thousands, decimal], unit) => {
          const typed = (hundredths / 100)
            .toLocaleString('en')
            .replace(/[.,]/g, mark => (mark === ',' ? thousands! : decimal!));
          expect(parseArea(typed + unit)).toBe(hundredths / 100);
        },
      ),
      SEEDED,
    );
  });

  test('any area in ares is converted to the exact number of square metres', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 1e7}),
        fc.constantFrom(',', '.'),
        (expected, separator) => {
          const input = String(expected / 100).replace('.', separator);
          expect(parseArea(input, 'ares')).toBe(expected);
        },
      ),
      SEEDED,
    );
  });

  test('no text gives a negative or endless area', () => {
    fc.assert(
      fc.property(fc.string({unit: fc.constantFrom(..."0159.,' -ehacm²")}), typed => {
        const area = parseArea(typed);
        return area === null || (Number.isFinite(area) && area >= 0);
      }),
      SEEDED,
    );
  });
});

test.each([
  ['1987', 1987],
  ['1.987', 1987],
  [' -1', -1],
  ['−2', -2],
  ['-0', 0],
  ['3,5', null],
  ['-', null],
  ['', null],
])('the whole number in "%s" is %s', (typed, number) =>
  expect(parseWholeNumber(typed)).toBe(number),
);

test('any integer is parsed as each locale formats it', () => {
  const locales = fc.constantFrom('en', 'fr', 'de', 'de-CH', 'it', 'pt-PT');
  fc.assert(
    fc.property(fc.integer({min: -9_999, max: 9_999}), locales, (expected, locale) => {
      expect(parseWholeNumber(expected.toLocaleString(locale))).toBe(expected);
    }),
    SEEDED,
  );
});

test.each([
  ['L-2143', '2143'],
  ['l 2143', '2143'],
  ['L2143', '2143'],
  [' 2143 ', '2143'],
  ['214', null],
  ['54290', null],
  ['B-6700', null],
])('the postcode in "%s" is %s', (typed, postcode) => expect(parsePostcode(typed)).toBe(postcode));

describe('phones', () => {
  const mobile = {e164: '+352621123456', country: 'LU'};

  test.each(['621 123 456', '00352 621123456', '+352 621-123-456'])(
    '%s is a local mobile',
    number => expect(parsePhone({country: 'LU', number})).toEqual(mobile),
  );

  test('the chosen country decides, unless the text has a prefix', () => {
    expect(parsePhone({country: 'CA', number: '514 555 0123'})).toEqual({
      e164: '+15145550123',
      country: 'CA',
    });
    expect(parsePhone({country: 'LU', number: '514 555 0123'})?.country).toBe('LU');
    expect(parsePhone({country: 'CA', number: '00352 621123456'})).toEqual(mobile);
  });

  test.each(['', '12', 'call me', '06 12 34 56 78'])('"%s" is no local number', number =>
    expect(parsePhone({country: 'LU', number})).toBeNull(),
  );

  test.each(['+352621123456', '+33612345678', '+390212345678', '+15145550123', '+351912345678'])(
    '%s survives being shown in the field',
    e164 => expect(parsePhone(typedPhoneOf(e164))?.e164).toBe(e164),
  );
});

describe('days', () => {
  test.each([
    '4.11.2026',
    '04/11/2026',
    '4-11-2026',
    '4,11,2026',
    '4 11 2026',
    '04112026',
    '2026-11-04',
    '4th Nov 2026',
  ])('%s is 4 November', typed => expect(parseDay(typed)).toBe('2026-11-04'));

  test.each(['', '4.11.26', '29.02.2027', '11/24/2026', '4.11', '4 soon 2026', '1.1.0001'])(
    '"%s" is no day',
    typed => expect(parseDay(typed)).toBeNull(),
  );
});

describe('days off', () => {
  test('2027 has eleven public holidays, and Good Friday is not one', () => {
    const year = Array.from({length: 365}, (_, count) => addDays('2027-01-01', count));
    expect(
      year
        .filter(day => dayOffOn(day) === 'holiday')
        .map(day => day.slice(5))
        .join(' '),
    ).toBe('01-01 03-29 05-01 05-06 05-09 05-17 06-23 08-15 11-01 12-25 12-26');
  });

  test.each([
    '2025-04-21',
    '2026-04-06',
    '2028-04-17',
    '2035-03-26',
    '2038-04-26',
    '2049-04-19',
    '2076-04-20',
  ])('%s is Easter Monday', day => expect(dayOffOn(day)).toBe('holiday'));

  test('the weekend is Saturday and Sunday', () => {
    expect(['08', '09', '10', '11'].map(day => dayOffOn(`2027-01-${day}`))).toEqual([
      null,
      'weekend',
      'weekend',
      null,
    ]);
  });
});
