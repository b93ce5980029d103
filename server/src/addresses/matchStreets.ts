import {findCandidates} from './candidates';
import {COST, compareByCost} from './costs';
import {sumUnmatchedCosts, type HouseSpan, type Query, type Token} from './query';
import {isNumeric} from './spelling';
import type {StreetEntry, StreetIndex, Term} from './streetIndex';

export interface StreetMatch {
  entry: StreetEntry;
  cost: number;
  /** Set when the street has the house number of the query. */
  houseSpan: HouseSpan | undefined;
  unmatchedTokens: Token[];
  omittedTerms: Term[];
}

/** `score` is how much lower the cost is than with the token left unmatched. */
interface Pair {
  tokenIndex: number;
  termIndex: number;
  score: number;
}

function getMatchCost({text, expansions, unmatchedCost}: Token, term: Term): number {
  const isPrefix = term.text.startsWith(text) && !isNumeric(text);
  return expansions.get(term) ?? (isPrefix ? COST.innerPrefix : unmatchedCost);
}

/** `termIndex` counts through the entry's name terms, locality terms and alias terms. */
function listPossiblePairs(tokens: Token[], entry: StreetEntry): Pair[] {
  const terms = entry.nameTerms.concat(entry.localityTerms, entry.aliasTerms);
  const firstAliasIndex = terms.length - entry.aliasTerms.length;
  const pairs: Pair[] = [];
  tokens.forEach((token, tokenIndex) =>
    terms.forEach((term, termIndex) => {
      const aliasCost = termIndex < firstAliasIndex ? 0 : COST.localityAlias;
      const score = token.unmatchedCost - getMatchCost(token, term) - aliasCost;
      if (score > 0) {
        pairs.push({tokenIndex, termIndex, score});
      }
    }),
  );
  return pairs;
}

/** Greedy one-to-one assignment, highest score first. */
function selectPairs(possiblePairs: Pair[]): Pair[] {
  const selected: Pair[] = [];
  for (const pair of possiblePairs.sort((first, second) => second.score - first.score)) {
    const hasConflict = selected.some(
      other => other.tokenIndex === pair.tokenIndex || other.termIndex === pair.termIndex,
    );
    if (!hasConflict) {
      selected.push(pair);
    }
  }
  return selected;
}

/** Counts the adjacent tokens that do not match adjacent terms. */
function countOrderBreaks(tokenCount: number, pairs: Pair[]): number {
  const inOrder = pairs.filter(({tokenIndex, termIndex}) =>
    pairs.some(next => next.tokenIndex === tokenIndex + 1 && next.termIndex === termIndex + 1),
  );
  return Math.max(0, tokenCount - 1) - inOrder.length;
}

function getOmissionCost(entry: StreetEntry, omittedTerms: Term[]): number {
  if (omittedTerms.length === entry.nameTerms.length) {
    return COST.omittedStreetName;
  }
  return omittedTerms.reduce(
    (sum, term) => sum + (term.isCommon ? COST.omittedCommonTerm : COST.omittedTerm),
    0,
  );
}

function scoreMatch(entry: StreetEntry, query: Query, houseSpan?: HouseSpan): StreetMatch {
  const tokens = query.tokens.filter(
    (_token, index) => !houseSpan || index < houseSpan.start || index >= houseSpan.end,
  );
  const pairs = selectPairs(listPossiblePairs(tokens, entry));
  const unmatchedTokens = tokens.filter(
    (_token, index) => !pairs.some(pair => pair.tokenIndex === index),
  );
  const omittedTerms = entry.nameTerms.filter(
    (_term, index) => !pairs.some(pair => pair.termIndex === index),
  );

  const tokenCost = pairs.reduce((cost, pair) => cost - pair.score, sumUnmatchedCosts(tokens));
  const orderCost = countOrderBreaks(tokens.length, pairs) * COST.orderBreak;
  const cost = tokenCost + orderCost + getOmissionCost(entry, omittedTerms);
  return {entry, cost, houseSpan, unmatchedTokens, omittedTerms};
}

/** A number may be the house number, the postcode or part of the street name, so each is scored. */
function findBestMatch(entry: StreetEntry, query: Query): StreetMatch {
  let best = scoreMatch(entry, query);
  for (const houseSpan of query.houseSpans) {
    if (entry.houseKeys.includes(houseSpan.houseKey)) {
      const match = scoreMatch(entry, query, houseSpan);
      best = match.cost < best.cost ? match : best;
    }
  }
  return best;
}

/** The second search phase: returns the candidate streets sorted by cost. */
export function matchStreets(streetIndex: StreetIndex, query: Query): StreetMatch[] {
  return findCandidates(streetIndex, query)
    .map(entry => findBestMatch(entry, query))
    .sort(compareByCost);
}
