import {findLocality, plainName, plainWords} from '@heemfolio/contract';
import SearchableMap from 'minisearch/SearchableMap';
import {normalizeToken} from './spelling';
import type {Street} from './streets';

/** A term in more than this fraction of the streets, such as `rue`, has a lower weight. */
const COMMON_TERM_FRACTION = 0.015;
const MIN_COMMON_TERM_COUNT = 4;

/** A dictionary entry with one posting list for each field. Postings index `StreetIndex.entries`. */
export interface Term {
  text: string;
  namePostings: number[];
  localityPostings: number[];
  aliasPostings: number[];
  isCommon: boolean;
}

export type Dictionary = SearchableMap<Term>;

export interface StreetEntry {
  street: Street;
  nameTerms: Term[];
  /** The postcode, then the locality. */
  localityTerms: Term[];
  /** The terms of the locality's alternative names. */
  aliasTerms: Term[];
  /** `street.numbers` in tokenized form: `12 a`. */
  houseKeys: string[];
}

/** An inverted index over streets. House numbers are resolved after a street has matched. */
export interface StreetIndex {
  /** In tie-break order: fewest name terms first, then most houses. */
  entries: StreetEntry[];
  dictionary: Dictionary;
  housePostings: Map<string, number[]>;
}

function memoize<Value>(compute: (key: string) => Value): (key: string) => Value {
  const cache = new Map<string, Value>();
  return key => {
    const value = cache.get(key) ?? compute(key);
    cache.set(key, value);
    return value;
  };
}

function createTerm(text: string): Term {
  return {text, namePostings: [], localityPostings: [], aliasPostings: [], isCommon: false};
}

/** Adds the terms of `streets` to `dictionary`. Most strings repeat, so entries share arrays. */
function createEntries(streets: Street[], dictionary: Dictionary): StreetEntry[] {
  const getTerm = memoize(token => {
    const text = normalizeToken(token);
    return dictionary.fetch(text, () => createTerm(text));
  });
  const getTerms = memoize(text => plainWords(text).map(getTerm));
  const getAliasTerms = memoize(locality => {
    const aliasTerms = new Set(findLocality(locality)?.otherNames.flatMap(getTerms));
    return [...aliasTerms].filter(term => !getTerms(locality).includes(term));
  });
  const getHouseKey = memoize(plainName);

  return streets.map(street => ({
    street,
    nameTerms: getTerms(street.name),
    localityTerms: getTerms(street.postcode).concat(getTerms(street.locality)),
    aliasTerms: getAliasTerms(street.locality),
    houseKeys: street.numbers.map(getHouseKey),
  }));
}

function compareEntries(first: StreetEntry, second: StreetEntry): number {
  return (
    first.nameTerms.length - second.nameTerms.length ||
    second.houseKeys.length - first.houseKeys.length
  );
}

function addPosting(postings: number[], entryIndex: number): void {
  if (postings.at(-1) !== entryIndex) {
    postings.push(entryIndex);
  }
}

export function indexStreets(streets: Street[]): StreetIndex {
  const dictionary = new SearchableMap<Term>();
  const entries = createEntries(streets, dictionary).sort(compareEntries);

  const housePostings = new Map<string, number[]>();
  entries.forEach((entry, entryIndex) => {
    entry.nameTerms.forEach(term => addPosting(term.namePostings, entryIndex));
    entry.localityTerms.forEach(term => addPosting(term.localityPostings, entryIndex));
    entry.aliasTerms.forEach(term => addPosting(term.aliasPostings, entryIndex));
    for (const houseKey of entry.houseKeys) {
      const postings = housePostings.get(houseKey) ?? [];
      addPosting(postings, entryIndex);
      housePostings.set(houseKey, postings);
    }
  });

  const commonThreshold = Math.max(MIN_COMMON_TERM_COUNT, streets.length * COMMON_TERM_FRACTION);
  for (const term of dictionary.values()) {
    term.isCommon = term.namePostings.length + term.localityPostings.length > commonThreshold;
  }
  return {entries, dictionary, housePostings};
}
