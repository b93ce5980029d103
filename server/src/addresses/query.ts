import {COST} from './costs';
import {isNumber, spelledOut, typedWords} from './spelling';
import type {StreetIndex, Term} from './streetIndex';

const MOST_WORDS = 20;
/** As in 3-3A. */
const MOST_LABEL_WORDS = 3;
const SHORT_WORD = 2;
const ONE_TYPO_FROM = 3;
const TWO_TYPOS_FROM = 7;
const POSTCODE_DIGITS = 4;

export interface QueryWord {
  text: string;
  /** The terms that it may stand for, each with its cost. */
  meanings: Map<Term, number>;
  strayCost: number;
}

/** The words from `start` up to `end`, read as a house number. */
export interface HouseReading {
  label: string;
  start: number;
  end: number;
}

export interface Query {
  words: QueryWord[];
  houses: HouseReading[];
}

type Terms = StreetIndex['terms'];

function isKnown(terms: Terms, text: string): boolean {
  return terms.has(spelledOut(text));
}

function* withLettersSwapped(text: string): Generator<string> {
  for (let at = 1; at < text.length; at++) {
    yield text.slice(0, at - 1) + text.charAt(at) + text.charAt(at - 1) + text.slice(at + 1);
  }
}

function meaningsOf(terms: Terms, text: string, isLast: boolean): Map<Term, number> {
  const meanings = new Map<Term, number>();
  const add = (term: Term | undefined, cost: number) => {
    if (term && !meanings.has(term)) {
      meanings.set(term, cost);
    }
  };

  add(terms.get(spelledOut(text)), 0);
  if (isLast || (text.length > SHORT_WORD && !isNumber(text))) {
    const unfinished = isNumber(text) ? COST.unfinishedNumber : COST.unfinishedWord;
    for (const term of terms.atPrefix(text).values()) {
      add(term, isLast ? unfinished : COST.shortenedWord);
    }
  }
  if (text.length >= (isNumber(text) ? POSTCODE_DIGITS : ONE_TYPO_FROM)) {
    for (const swapped of withLettersSwapped(text)) {
      add(terms.get(swapped), COST.typo);
    }
    terms.fuzzyGet(spelledOut(text), 1).forEach(([term]) => add(term, COST.typo));
  }
  if (meanings.size === 0 && text.length >= TWO_TYPOS_FROM) {
    terms.fuzzyGet(spelledOut(text), 2).forEach(([term]) => add(term, COST.twoTypos));
  }
  return meanings;
}

/** Haupt Strooss is Hauptstrooss. */
function joinSplitWords(terms: Terms, texts: string[]): string[] {
  const joined: string[] = [];
  for (const text of texts) {
    const previous = joined.at(-1);
    const isSecondHalf =
      previous !== undefined &&
      !isNumber(text) &&
      isKnown(terms, previous + text) &&
      !(isKnown(terms, previous) && isKnown(terms, text));
    joined.push(isSecondHalf ? joined.pop() + text : text);
  }
  return joined;
}

/** Ombongert is Om Bongert. */
function halvesOf(terms: Terms, text: string): string[] | undefined {
  return Array.from(text.slice(1), (_, at) => [text.slice(0, at + 1), text.slice(at + 1)]).find(
    halves => halves.every(half => isKnown(terms, half)),
  );
}

function strayCostOf(terms: Terms, text: string): number {
  if (isNumber(text)) {
    return text.length < POSTCODE_DIGITS ? COST.otherHouse : COST.strayWord;
  }
  if (text.length <= SHORT_WORD) {
    return COST.strayShortWord;
  }
  return terms.get(spelledOut(text))?.isCommon ? COST.strayCommonWord : COST.strayWord;
}

function readWord(terms: Terms, text: string, isLast: boolean): QueryWord[] {
  const meanings = meaningsOf(terms, text, isLast);
  const halves = meanings.size === 0 && !isNumber(text) && halvesOf(terms, text);
  return halves
    ? halves.flatMap(half => readWord(terms, half, false))
    : [{text, meanings, strayCost: strayCostOf(terms, text)}];
}

function houseReadings(index: StreetIndex, texts: string[]): HouseReading[] {
  return texts.flatMap((_, start) =>
    texts
      .slice(start, start + MOST_LABEL_WORDS)
      .map((_text, extra, span) => ({
        label: span.slice(0, extra + 1).join(' '),
        start,
        end: start + extra + 1,
      }))
      .filter(({label}) => index.ranksByLabel.has(label)),
  );
}

export function readQuery(index: StreetIndex, text: string): Query {
  const texts = joinSplitWords(index.terms, typedWords(text).slice(0, MOST_WORDS));
  const words = texts.flatMap((word, at) => readWord(index.terms, word, at === texts.length - 1));
  const houses = houseReadings(
    index,
    words.map(word => word.text),
  );
  return {words, houses};
}
