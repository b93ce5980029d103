import {LIMITS, type Address} from '@heemfolio/contract';
import {COST, MAX_COST_GAP, compareByCost} from './costs';
import {matchStreets, type StreetMatch} from './matchStreets';
import {parseQuery, sumUnmatchedCosts, type HouseSpan, type Query} from './query';
import {POSTCODE_LENGTH, isNumeric} from './spelling';
import type {StreetIndex} from './streetIndex';
import {getAddress, parseLeadingNumber} from './streets';

/**
 * `12 rue` matches thousands of streets, so a match must cover more than half of the query's weight
 * and one of its highest-weighted tokens.
 */
function isRelevant({unmatchedTokens}: StreetMatch, {tokens}: Query): boolean {
  const maxWeight = Math.max(...tokens.map(token => token.unmatchedCost));
  return (
    sumUnmatchedCosts(unmatchedTokens) < sumUnmatchedCosts(tokens) / 2 &&
    tokens.some(token => token.unmatchedCost === maxWeight && !unmatchedTokens.includes(token))
  );
}

/** Returns the house number of the query, even if the street lacks it, or 0 when there is none. */
function getQueryHouseNumber({houseSpan, unmatchedTokens}: StreetMatch): number {
  const unmatchedNumber = unmatchedTokens.find(
    ({text}) => isNumeric(text) && text.length < POSTCODE_LENGTH,
  );
  return parseLeadingNumber(houseSpan?.houseKey ?? unmatchedNumber?.text ?? '');
}

function getHouseCost(houseKey: string, houseSpan: HouseSpan | undefined, query: Query): number {
  if (!houseSpan || houseKey === houseSpan.houseKey) {
    return 0;
  }
  if (parseLeadingNumber(houseKey) === parseLeadingNumber(houseSpan.houseKey)) {
    return COST.houseSuffix;
  }
  const isLastToken = houseSpan.end === query.tokens.length;
  return isLastToken && houseKey.startsWith(houseSpan.houseKey)
    ? COST.lastNumberPrefix
    : COST.otherHouse;
}

/** Orders a street's houses: the exact number, its suffixes and completions, then the nearest. */
function rankHouses(match: StreetMatch, query: Query) {
  const queryNumber = getQueryHouseNumber(match);
  return match.entry.houseKeys
    .map((houseKey, houseIndex) => ({
      houseIndex,
      cost: getHouseCost(houseKey, match.houseSpan, query),
      distance: Math.abs(parseLeadingNumber(houseKey) - queryNumber),
    }))
    .sort((first, second) => compareByCost(first, second) || first.distance - second.distance)
    .slice(0, LIMITS.addressResults)
    .map(({houseIndex, cost}, rank) => ({
      street: match.entry.street,
      houseIndex,
      cost: match.cost + cost + rank * COST.repeatedStreet,
    }));
}

export function searchAddresses(streetIndex: StreetIndex, input: string): Address[] {
  const query = parseQuery(streetIndex, input);
  const matches = matchStreets(streetIndex, query).filter(match => isRelevant(match, query));
  const maxCost = (matches[0]?.cost ?? 0) + MAX_COST_GAP;
  return matches
    .slice(0, LIMITS.addressResults)
    .filter(match => match.cost < maxCost)
    .flatMap(match => rankHouses(match, query))
    .sort(compareByCost)
    .slice(0, LIMITS.addressResults)
    .map(({street, houseIndex}) => getAddress(street, houseIndex));
}
