import type {Address, Coordinates} from '@heemfolio/contract';

/** The part of a street that has one postcode. Its houses are three parallel lists, in number order. */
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

export function positionOf(street: Street, house: number): Coordinates {
  return {lat: street.lats[house] ?? NaN, lon: street.lons[house] ?? NaN};
}

export function addressOf(street: Street, house: number): Address {
  const number = street.numbers[house];
  return {
    addressLine: number ? `${number}, ${street.name}` : street.name,
    postcode: street.postcode,
    locality: street.locality,
    ...positionOf(street, house),
  };
}

/** 12 for 12A and for 12-14; 0 for a house without a number. */
export function leadingNumber(houseNumber: string): number {
  return Number.parseInt(houseNumber, 10) || 0;
}
