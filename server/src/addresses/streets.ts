import type {Address, Coordinates} from '@heemfolio/contract';

/** The part of a street that has one postcode. Its houses are parallel arrays, sorted by number. */
export interface Street {
  name: string;
  postcode: string;
  locality: string;
  numbers: string[];
  lats: number[];
  lons: number[];
}

export function countAddresses(streets: Street[]): number {
  return streets.reduce((count, street) => count + street.numbers.length, 0);
}

export function getCoordinates(street: Street, houseIndex: number): Coordinates {
  return {lat: street.lats[houseIndex] ?? NaN, lon: street.lons[houseIndex] ?? NaN};
}

export function getAddress(street: Street, houseIndex: number): Address {
  const number = street.numbers[houseIndex];
  return {
    addressLine: number ? `${number}, ${street.name}` : street.name,
    postcode: street.postcode,
    locality: street.locality,
    ...getCoordinates(street, houseIndex),
  };
}

/** Returns 12 for `12A` and `12-14`, and 0 for an empty `houseNumber`. */
export function parseLeadingNumber(houseNumber: string): number {
  return Number.parseInt(houseNumber, 10) || 0;
}
