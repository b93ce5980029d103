import {AddressListError, type OfficialRow} from './officialRow';
import {parseLeadingNumber, type Street} from './streets';

/** Five decimal places of a degree are about one metre. */
const COORDINATE_SCALE = 100_000;

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
}

function sortsAfter(number: string, otherNumber: string): boolean {
  const difference = parseLeadingNumber(number) - parseLeadingNumber(otherNumber);
  return difference === 0 ? number > otherNumber : difference > 0;
}

/** Inserts the house in number order, unless `street` already has that number. */
function insertHouse({numbers, lats, lons}: Street, {number, lat, lon}: OfficialRow): void {
  let index = numbers.length;
  while (index > 0 && sortsAfter(numbers[index - 1] ?? '', number)) {
    index--;
  }
  if (numbers[index - 1] !== number) {
    numbers.splice(index, 0, number);
    lats.splice(index, 0, roundCoordinate(lat));
    lons.splice(index, 0, roundCoordinate(lon));
  }
}

/** Groups rows by street, postcode and locality. */
export function createStreetCollector() {
  const streets = new Map<string, Street>();
  const localitySpellings = new Map<string, string>();

  /** A second spelling would split one locality into two. */
  function checkLocalitySpelling(locality: string): void {
    const key = locality.toLowerCase().replace(/\P{L}/gu, '');
    const firstSpelling = localitySpellings.get(key) ?? locality;
    if (locality !== firstSpelling) {
      throw new AddressListError(`localite "${locality}" is "${firstSpelling}" on an earlier line`);
    }
    localitySpellings.set(key, firstSpelling);
  }

  function addRow(row: OfficialRow): void {
    const {street: name, postcode, locality} = row;
    const key = `${postcode};${locality};${name}`;
    let street = streets.get(key);
    if (!street) {
      // Cloned, because a V8 substring retains the whole input chunk that it was sliced from.
      street = structuredClone({name, postcode, locality, numbers: [], lats: [], lons: []});
      checkLocalitySpelling(street.locality);
      streets.set(key, street);
    }
    insertHouse(street, row);
  }

  return {addRow, getStreets: () => [...streets.values()]};
}
