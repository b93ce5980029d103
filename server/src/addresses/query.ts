import {COST} from './costs';
import {POSTCODE_LENGTH, isNumeric, normalizeToken, tokenizeText} from './spelling';
import type {Dictionary, StreetIndex, Term} from './streetIndex';

const MAX_TOKEN_COUNT = 20;
/** `3-3A` has three tokens. */
const MAX_HOUSE_TOKEN_COUNT = 3;
const MAX_SHORT_TOKEN_LENGTH = 2;
const MIN_LENGTH_FOR_ONE_EDIT = 3;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

export interface Token {
  text: string;
  /** The terms that the token may match, each with the cost of that match. */
  expansions: Map<Term, number>;
  unmatchedCost: number;
}

/** The tokens from `start` to `end` (exclusive), which form a house number of some street. */
export interface HouseSpan {
  houseKey: string;
  start: number;
  end: number;
}

export interface Query {
  tokens: Token[];
  houseSpans: HouseSpan[];
}

export function sumUnmatchedCosts(tokens: Token[]): number {
  return tokens.reduce((sum, token) => sum + token.unmatchedCost, 0);
}

function hasTerm(dictionary: Dictionary, text: string): boolean {
  return dictionary.has(normalizeToken(text));
}

/** Levenshtein distance counts two swapped characters as two edits, so swaps are looked up apart. */
function* generateTranspositions(text: string): Generator<string> {
  for (let index = 1; index < text.length; index++) {
    const swappedPair = text.charAt(index) + text.charAt(index - 1);
    yield text.slice(0, index - 1) + swappedPair + text.slice(index + 1);
  }
}

/** Finds exact, prefix and fuzzy matches, in that order; a term keeps its first and lowest cost. */
function expandToken(dictionary: Dictionary, text: string, isLast: boolean): Map<Term, number> {
  const normalized = normalizeToken(text);
  const expansions = new Map<Term, number>();
  function addExpansion(term: Term | undefined, cost: number) {
    if (term && !expansions.has(term)) {
      expansions.set(term, cost);
    }
  }

  addExpansion(dictionary.get(normalized), 0);
  if (isLast || (text.length > MAX_SHORT_TOKEN_LENGTH && !isNumeric(text))) {
    const lastPrefixCost = isNumeric(text) ? COST.lastNumberPrefix : COST.lastWordPrefix;
    for (const term of dictionary.atPrefix(text).values()) {
      addExpansion(term, isLast ? lastPrefixCost : COST.innerPrefix);
    }
  }
  if (text.length >= (isNumeric(text) ? POSTCODE_LENGTH : MIN_LENGTH_FOR_ONE_EDIT)) {
    for (const transposition of generateTranspositions(text)) {
      addExpansion(dictionary.get(normalizeToken(transposition)), COST.oneEdit);
    }
    dictionary.fuzzyGet(normalized, 1).forEach(([term]) => addExpansion(term, COST.oneEdit));
  }
  if (expansions.size === 0 && text.length >= MIN_LENGTH_FOR_TWO_EDITS) {
    dictionary.fuzzyGet(normalized, 2).forEach(([term]) => addExpansion(term, COST.twoEdits));
  }
  return expansions;
}

/** Turns `haupt strooss` into `hauptstrooss`. */
function joinCompounds(dictionary: Dictionary, texts: string[]): string[] {
  const joined: string[] = [];
  for (const text of texts) {
    const previous = joined.at(-1) ?? '';
    const completesPrevious =
      previous.length > MAX_SHORT_TOKEN_LENGTH &&
      !isNumeric(text) &&
      hasTerm(dictionary, previous + text) &&
      !(hasTerm(dictionary, previous) && hasTerm(dictionary, text));
    if (completesPrevious) {
      joined[joined.length - 1] = previous + text;
    } else {
      joined.push(text);
    }
  }
  return joined;
}

/** Turns `ombongert` into `om bongert`. Returns undefined when no two terms make up `text`. */
function splitCompound(dictionary: Dictionary, text: string): string[] | undefined {
  for (let index = 1; index < text.length; index++) {
    const parts = [text.slice(0, index), text.slice(index)];
    if (parts.every(part => hasTerm(dictionary, part))) {
      return parts;
    }
  }
  return undefined;
}

function getUnmatchedCost(dictionary: Dictionary, text: string): number {
  if (isNumeric(text)) {
    return text.length < POSTCODE_LENGTH ? COST.otherHouse : COST.unmatchedToken;
  }
  if (text.length <= MAX_SHORT_TOKEN_LENGTH) {
    return COST.unmatchedShortToken;
  }
  const isCommon = dictionary.get(normalizeToken(text))?.isCommon;
  return isCommon ? COST.unmatchedCommonToken : COST.unmatchedToken;
}

function createTokens(dictionary: Dictionary, text: string, isLast: boolean): Token[] {
  const expansions = expandToken(dictionary, text, isLast);
  const isUnknownWord = expansions.size === 0 && !isNumeric(text);
  const parts = isUnknownWord ? splitCompound(dictionary, text) : undefined;
  return parts
    ? parts.flatMap(part => createTokens(dictionary, part, false))
    : [{text, expansions, unmatchedCost: getUnmatchedCost(dictionary, text)}];
}

function findHouseSpans({housePostings}: StreetIndex, tokens: Token[]): HouseSpan[] {
  const texts = tokens.map(token => token.text);
  const spans: HouseSpan[] = [];
  for (let start = 0; start < texts.length; start++) {
    const maxEnd = Math.min(texts.length, start + MAX_HOUSE_TOKEN_COUNT);
    for (let end = start + 1; end <= maxEnd; end++) {
      const houseKey = texts.slice(start, end).join(' ');
      if (housePostings.has(houseKey)) {
        spans.push({houseKey, start, end});
      }
    }
  }
  return spans;
}

export function parseQuery(streetIndex: StreetIndex, input: string): Query {
  const {dictionary} = streetIndex;
  const texts = joinCompounds(dictionary, tokenizeText(input).slice(0, MAX_TOKEN_COUNT));
  const tokens = texts.flatMap((text, index) =>
    createTokens(dictionary, text, index === texts.length - 1),
  );
  return {tokens, houseSpans: findHouseSpans(streetIndex, tokens)};
}
