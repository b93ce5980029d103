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
import {findNearestAddresses} from './nearby';
import {parseQuery} from './query';
import {tokenizeText} from './spelling';
import type {StreetIndex} from './streetIndex';
import {getCoordinates, type Street} from './streets';

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function toPlace(position: Coordinates | undefined, precision: Place['precision']) {
  return position && {lat: position.lat, lon: position.lon, precision};
}

/** The centroid itself may be outside the border, where a street follows a border river. */
function findCentralHouse(streets: Street[]): Coordinates | undefined {
  const lat = getMean(streets.flatMap(street => street.lats));
  const lon = getMean(streets.flatMap(street => street.lons));
  return findNearestAddresses(streets, {lat, lon}, Infinity)[0];
}

/** True when `addressLine` has a distinctive term of the street name and no other distinctive word. */
function namesStreet(addressLine: string, match: StreetMatch): boolean {
  const {entry, omittedTerms, unmatchedTokens} = match;
  const lineTokens = tokenizeText(addressLine);
  const hasName =
    omittedTerms.length === 0 ||
    entry.nameTerms.some(term => !term.isCommon && !omittedTerms.includes(term));
  const hasOtherWord = unmatchedTokens.some(
    token => token.unmatchedCost === COST.unmatchedToken && lineTokens.includes(token.text),
  );
  return hasName && !hasOtherWord;
}

function locateInStreet({entry: {street, houseKeys}, houseSpan}: StreetMatch) {
  return houseSpan
    ? toPlace(getCoordinates(street, houseKeys.indexOf(houseSpan.houseKey)), 'house')
    : toPlace(findCentralHouse([street]), 'street');
}

/** Geocodes `address` by its house, else its street, else its postcode, else its locality. */
export function placeAddress(streetIndex: StreetIndex, address: TypedAddress): Place | null {
  // Belgian postcodes also have four digits, and may equal a Luxembourg one.
  if (findForeignTown(address.locality)) {
    refuseFaults([{path: 'locality', code: 'outside_luxembourg'}]);
  }
  const postcode = parsePostcode(address.postcode);
  const bundledLocality = findLocality(address.locality);
  const localityKey = plainName(bundledLocality?.name ?? address.locality);

  const streets = streetIndex.entries.map(({street}) => street).filter(({name}) => name !== '');
  const listedLocality = [...new Set(streets.map(street => street.locality))].find(
    name => plainName(name) === localityKey,
  );
  const postcodeStreets = streets.filter(street => street.postcode === postcode);
  const localityStreets = streets.filter(street => street.locality === listedLocality);

  const candidates = new Set([...postcodeStreets, ...localityStreets]);
  const input = `${address.addressLine} ${postcode ?? ''} ${address.locality}`;
  const streetMatch = matchStreets(streetIndex, parseQuery(streetIndex, input)).find(
    match => candidates.has(match.entry.street) && namesStreet(address.addressLine, match),
  );
  return (
    (streetMatch && locateInStreet(streetMatch)) ??
    toPlace(findCentralHouse(postcodeStreets), 'postcode') ??
    toPlace(findCentralHouse(localityStreets) ?? bundledLocality, 'locality') ??
    null
  );
}
