import {LIMITS, type Address} from '@heemfolio/contract';
import {COST} from './costs';
import {byCost, matchStreets, type StreetMatch} from './matchStreets';
import {readQuery, type Query} from './query';
import {isNumber} from './spelling';
import type {StreetIndex} from './streetIndex';
import {addressOf, leadingNumber} from './streets';

/** A house number and `rue` fit thousands of streets: one of the telling words must fit too. */
function isPlausible({strayWords}: StreetMatch, {words}: Query): boolean {
  const weightiest = Math.max(...words.map(word => word.strayCost));
  return words.some(word => word.strayCost === weightiest && !strayWords.includes(word));
}

/** The street's houses: the typed one, those that it may be the start of, then its neighbours. */
function rankHouses({indexed, house: typed, strayWords, cost}: StreetMatch, query: Query) {
  const typedNumber = typed?.label ?? strayWords.find(word => isNumber(word.text))?.text;
  const wanted = leadingNumber(typedNumber ?? '');

  function extraCost(label: string): number {
    if (!typed || label === typed.label) {
      return 0;
    }
    if (leadingNumber(label) === wanted) {
      return COST.houseWithSuffix;
    }
    const isUnfinished = typed.end === query.words.length && label.startsWith(typed.label);
    return isUnfinished ? COST.unfinishedNumber : COST.otherHouse;
  }

  return indexed.labels
    .map((label, house) => ({
      house,
      cost: cost + extraCost(label),
      doorsAway: Math.abs(leadingNumber(label) - wanted),
    }))
    .sort((a, b) => byCost(a, b) || a.doorsAway - b.doorsAway)
    .slice(0, LIMITS.addressResults)
    .map((entry, listed) => ({
      street: indexed.street,
      house: entry.house,
      cost: entry.cost + listed * COST.furtherHouse,
    }));
}

export function searchAddresses(index: StreetIndex, text: string): Address[] {
  const query = readQuery(index, text);
  const matches = matchStreets(index, query).filter(match => isPlausible(match, query));
  const dearest = (matches[0]?.cost ?? 0) + COST.widestGap;
  return matches
    .slice(0, LIMITS.addressResults)
    .filter(match => match.cost < dearest)
    .flatMap(match => rankHouses(match, query))
    .sort(byCost)
    .slice(0, LIMITS.addressResults)
    .map(({street, house}) => addressOf(street, house));
}
