import {findLocality} from '@heemfolio/contract';
import {describe, expect, test} from 'vitest';
import {createFixtureAddressBook} from '../../../test/server/addressFixtures';
import {createAddressBook} from './addressBook';

const addressBook = createFixtureAddressBook();

describe('place', () => {
  test.each([
    ['a listed house', '14, Om Bongert', 'L-5682', 'Dalheim', 'house', 49.5455],
    ['a misspelt street', '14 om bongrt', '5682', 'dalheim', 'house', 49.5455],
    ['a wrong postcode', '14, Om Bongert', '9999', 'Dalheim', 'house', 49.5455],
    ['an unlisted house', "99, Route d'Arlon", '1140', 'Luxembourg', 'street', 49.6142],
    ['an unlisted street', '3, Route Inconnue', '1140', 'Luxembourg', 'postcode', 49.6142],
    ['a street of another town', '4, Rue de la Gare', '1140', 'Luxembourg', 'postcode', 49.6142],
    ['an unlisted postcode', '1, Neie Wee', '9999', 'Goedange', 'locality', 50.1495],
  ])(
    '%s (%s, %s %s) has %s precision',
    (_case, addressLine, postcode, locality, precision, lat) => {
      expect(addressBook.place({addressLine, postcode, locality})).toMatchObject({precision, lat});
    },
  );

  test('an unknown postcode and locality give null', () => {
    const address = {addressLine: '1, Neie Wee', postcode: '9999', locality: 'Néierens'};
    expect(addressBook.place(address)).toBeNull();
  });

  test('without a street list, the bundled locality is used', () => {
    const {lat, lon} = findLocality('Vianden')!;
    const address = {addressLine: '1, Neie Wee', postcode: '9410', locality: 'Veianen'};
    expect(createAddressBook(null).place(address)).toEqual({lat, lon, precision: 'locality'});
  });
});

describe('nearby', () => {
  test('addresses are sorted by distance', () => {
    const addresses = addressBook.nearby({lat: 49.54543, lon: 6.2601});
    const numbers = addresses.map(({addressLine}) => addressLine.split(',')[0]);
    expect(numbers).toEqual(['12A', '14', '12', '120', '2', '1']);
  });

  test('addresses more than 500 m away are omitted', () => {
    expect(addressBook.nearby({lat: 49.551, lon: 6.2601})).toEqual([]);
  });
});
