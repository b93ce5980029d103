import {COST} from './costs';
import type {HouseReading, Query, QueryWord} from './query';
import {shortlist} from './shortlist';
import {isNumber} from './spelling';
import type {IndexedStreet, StreetIndex, Term} from './streetIndex';

export interface StreetMatch {
  indexed: IndexedStreet;
  cost: number;
  /** The typed house number, when the street has it. */
  house: HouseReading | undefined;
  strayWords: QueryWord[];
  omittedTerms: Term[];
}

function costAs(term: Term, {text, meanings, strayCost}: QueryWord): number {
  const isShortened = term.word.startsWith(text) && !isNumber(text);
  return meanings.get(term) ?? (isShortened ? COST.shortenedWord : strayCost);
}

/** Pairs typed words with the street's words, the closest pairs first, and prices what is left. */
function compare(indexed: IndexedStreet, query: Query, house?: HouseReading): StreetMatch {
  const terms = indexed.name.concat(indexed.place);
  const words = query.words.filter((_, at) => !house || at < house.start || at >= house.end);

  const pairs: {wordAt: number; termAt: number; saving: number}[] = [];
  words.forEach((word, wordAt) =>
    terms.forEach((term, termAt) => {
      const saving = word.strayCost - costAs(term, word);
      if (saving > 0) {
        pairs.push({wordAt, termAt, saving});
      }
    }),
  );

  let cost = words.reduce((sum, word) => sum + word.strayCost, 0);
  const partners = words.map(() => NaN);
  for (const {wordAt, termAt, saving} of pairs.sort((a, b) => b.saving - a.saving)) {
    if (Number.isNaN(partners[wordAt]) && !partners.includes(termAt)) {
      partners[wordAt] = termAt;
      cost -= saving;
    }
  }

  const breaks = partners.slice(1).filter((termAt, at) => termAt - 1 !== partners[at]).length;
  const omittedTerms = indexed.name.filter((_, termAt) => !partners.includes(termAt));
  for (const term of omittedTerms) {
    cost += term.isCommon ? COST.omittedCommonWord : COST.omittedWord;
  }
  return {
    indexed,
    house,
    cost: cost + breaks * COST.brokenOrder,
    strayWords: words.filter((_, wordAt) => Number.isNaN(partners[wordAt])),
    omittedTerms,
  };
}

export function byCost(a: {cost: number}, b: {cost: number}): number {
  return a.cost - b.cost;
}

/** A number may be the house's, the postcode or part of the street's name, so each is tried. */
function bestReading(indexed: IndexedStreet, query: Query): StreetMatch {
  return query.houses
    .filter(house => indexed.labels.includes(house.label))
    .map(house => compare(indexed, query, house))
    .reduce((best, match) => (match.cost < best.cost ? match : best), compare(indexed, query));
}

/** The likeliest streets, best first. */
export function matchStreets(index: StreetIndex, query: Query): StreetMatch[] {
  return shortlist(index, query)
    .map(indexed => bestReading(indexed, query))
    .sort(byCost);
}
