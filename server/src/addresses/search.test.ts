import {LIMITS} from '@heemfolio/contract';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {createFixtureAddressBook} from '../../../test/server/addressFixtures';
import {createAddressBook} from './addressBook';

const addressBook = createFixtureAddressBook();

function searchLines(input: string): string[] {
  return addressBook.search(input).map(({addressLine, locality}) => `${addressLine}, ${locality}`);
}

describe('the first result', () => {
  test.each([
    ['any word order', 'om bongert 12a dalheim', '12A, Om Bongert, Dalheim'],
    ['a detached suffix and L-', '12 A, Om Bongert, L-5682', '12A, Om Bongert, Dalheim'],
    ['upper case', 'DALHEIM 14 OM BONGERT', '14, Om Bongert, Dalheim'],
    ['no accents', 'cite penscherbierg 3', '3, Cité "Pënscherbierg", Wilwerwiltz'],
    ['av.', '7 av. des Tisserands', '7, Avenue des Tisserands, Luxembourg'],
    ['bd and st', '8 bd st fiacre', '8, Boulevard Saint-Fiacre, Luxembourg'],
    ['rte and a range', '22-26 rte d’Arlon', "22-26, Route d'Arlon, Luxembourg"],
    ['bis', '1 bis route d arlon', "1BIS, Route d'Arlon, Luxembourg"],
    ['a range with a suffix', '3-3a route d arlon', "3-3A, Route d'Arlon, Luxembourg"],
    ['a deleted letter', '12 om bongrt', '12, Om Bongert, Dalheim'],
    ['an inserted letter', '12 om bongeert', '12, Om Bongert, Dalheim'],
    ['a substituted letter', '12 om bangert', '12, Om Bongert, Dalheim'],
    ['transposed letters', '6 rue de la gaer', '6, Rue de la Gare, Dudelange'],
    ['two typos in a long word', '5 tiserants', '5, Avenue des Tisserands, Luxembourg'],
    ['a missing space', '8 saintfiacre', '8, Boulevard Saint-Fiacre, Luxembourg'],
    ['a split compound', '2 kierche strasse', '2, Kierchestrooss, Clervaux'],
    ['a locality', '4 rue de la gare ettelbruck', '4, Rue de la Gare, Ettelbruck'],
    ['a postcode', '4 rue de la gare 9044', '4, Rue de la Gare, Ettelbruck'],
    ['a Luxembourgish locality', '4 rue de la gare ettelbréck', '4, Rue de la Gare, Ettelbruck'],
    ['a number in one of two streets', '9 rue de la gare', '9, Rue de la Gare, Ettelbruck'],
    ['street, then locality', '10 rue de mersch bissen', '10, Rue de Mersch, Bissen'],
    ['the same words swapped', '10 rue de bissen mersch', '10, Rue de Bissen, Mersch'],
    ['numbers in the name', 'rue du 9 aout 2019 1', '1, Rue du 9 août 2019, Bascharage'],
    ['no house number', 'al millen', 'Al Millen, Goedange'],
    ['a trailing country', '14 Om Bongert, Dalheim, Luxembourg', '14, Om Bongert, Dalheim'],
    ['a locality alone', 'dalheim', '1, Om Bongert, Dalheim'],
    ['an alias alone', 'diddeleng', '4, Rue de la Gare, Dudelange'],
  ])('with %s: %s', (_description, input, expected) => {
    expect(searchLines(input)[0]).toBe(expected);
  });

  test('is the typed house at every letter of the street and locality', () => {
    const expected = '14, Om Bongert, Dalheim';
    for (let length = '14'.length; length <= expected.length; length++) {
      expect(searchLines(expected.slice(0, length))[0]).toBe(expected);
    }
  });

  test('is the nearest house when the street lacks the typed number', () => {
    expect(searchLines('16 om bongert')[0]).toBe('14, Om Bongert, Dalheim');
  });
});

test('the exact house number ranks before its suffixes and completions', () => {
  const numbers = searchLines('om bongert 12').map(line => line.split(',')[0]);
  expect(numbers.slice(0, 3)).toEqual(['12', '12A', '120']);
});

test.each(['', ' ,- ', 'xyzzy', '4 rue xyzzy', '6700 Arlon', '54290 Trier', '57100 Thionville'])(
  '%j has no result',
  input => expect(searchLines(input)).toEqual([]),
);

test('a broad query returns the maximum number of results', () => {
  expect(searchLines('r')).toHaveLength(LIMITS.addressResults);
});

test('arbitrary input never returns duplicates', () => {
  const anyInput = fc.string({unit: 'grapheme-ascii', maxLength: LIMITS.searchLength});
  const property = fc.property(anyInput, input => {
    const lines = searchLines(input);
    expect(new Set(lines).size).toBe(lines.length);
  });
  fc.assert(property, {seed: 5682, numRuns: 500});
});

test('without a street list, the bundled localities are searched', () => {
  expect(createAddressBook(null).search('diddeleng')).toMatchObject([
    {addressLine: '', postcode: '', locality: 'Dudelange'},
  ]);
});
