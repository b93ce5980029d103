import {
  findForeignTown,
  findLocality,
  parsePostcode,
  plainName,
  refuseFaults,
  type Coordinates,
  type Place,
  type TypedAddress,
} from '@heemfolio/contract';
import {COST} from './costs';
import {matchStreets, type StreetMatch} from './matchStreets';
import {nearestAddresses} from './nearby';
import {readQuery} from './query';
import {typedWords} from './spelling';
import type {StreetIndex} from './streetIndex';
import {positionOf, type Street} from './streets';

function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function placeAt(position: Coordinates | undefined, precision: Place['precision']) {
  return position && {lat: position.lat, lon: position.lon, precision};
}

/** The most central house. The mean itself may lie abroad, where a street follows a border river. */
function middleOf(streets: Street[]): Coordinates | undefined {
  const lat = mean(streets.flatMap(street => street.lats));
  const lon = mean(streets.flatMap(street => street.lons));
  return nearestAddresses(streets, {lat, lon}, Infinity)[0];
}

/** Most of the street's name was typed, and the line holds no telling word besides. */
function isNamedIn(addressLine: string, {indexed, omittedTerms, strayWords}: StreetMatch): boolean {
  const lineWords = typedWords(addressLine);
  const telling = indexed.name.filter(term => !term.isCommon);
  return (
    (omittedTerms.length === 0 || telling.some(term => !omittedTerms.includes(term))) &&
    !strayWords.some(word => word.strayCost === COST.strayWord && lineWords.includes(word.text))
  );
}

function placeInStreet({indexed: {street, labels}, house}: StreetMatch) {
  return house
    ? placeAt(positionOf(street, labels.indexOf(house.label)), 'house')
    : placeAt(middleOf([street]), 'street');
}

export function placeAddress(index: StreetIndex, typed: TypedAddress): Place | null {
  // A Belgian postcode has four digits too, and may equal one of ours.
  if (findForeignTown(typed.locality)) {
    refuseFaults([{path: 'locality', code: 'outside_luxembourg'}]);
  }
  const postcode = parsePostcode(typed.postcode);
  const bundled = findLocality(typed.locality);
  const localityName = plainName(bundled?.name ?? typed.locality);

  const streets = index.ranked.map(({street}) => street).filter(street => street.name !== '');
  const listedName = [...new Set(streets.map(street => street.locality))].find(
    name => plainName(name) === localityName,
  );
  const inPostcode = streets.filter(street => street.postcode === postcode);
  const inLocality = streets.filter(street => street.locality === listedName);

  const candidates = new Set([...inPostcode, ...inLocality]);
  const query = readQuery(index, `${typed.addressLine} ${postcode ?? ''} ${typed.locality}`);
  const match = matchStreets(index, query).find(
    found => candidates.has(found.indexed.street) && isNamedIn(typed.addressLine, found),
  );
  return (
    (match && placeInStreet(match)) ??
    placeAt(middleOf(inPostcode), 'postcode') ??
    placeAt(middleOf(inLocality) ?? bundled, 'locality') ??
    null
  );
}
