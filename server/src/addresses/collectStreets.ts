import type {OfficialRow} from './officialRow';
import {leadingNumber, type Street} from './streets';

/** Five decimals are about a metre. */
const STEPS_PER_DEGREE = 100_000;

function rounded(degrees: number): number {
  return Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
}

function comesAfter(number: string, other: string): boolean {
  const gap = leadingNumber(number) - leadingNumber(other);
  return gap === 0 ? number > other : gap > 0;
}

/** Files the row under its street, in number order. False when that address is there already. */
export function collectRow(streets: Map<string, Street>, row: OfficialRow): boolean {
  const {street: name, postcode, locality, number} = row;
  const key = `${postcode};${locality};${name}`;
  let street = streets.get(key);
  if (!street) {
    // Cloned, since a piece of a string keeps the whole chunk that it was cut from in memory.
    street = structuredClone({name, postcode, locality, numbers: [], lats: [], lons: []});
    streets.set(key, street);
  }

  const {numbers, lats, lons} = street;
  let house = numbers.length;
  while (house > 0 && comesAfter(numbers[house - 1] ?? '', number)) {
    house--;
  }
  if (numbers[house - 1] === number) {
    return false;
  }
  numbers.splice(house, 0, number);
  lats.splice(house, 0, rounded(row.lat));
  lons.splice(house, 0, rounded(row.lon));
  return true;
}
