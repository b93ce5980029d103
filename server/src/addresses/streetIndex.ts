import {findLocality, plainName, plainWords} from '@heemfolio/contract';
import SearchableMap from 'minisearch/SearchableMap';
import {spelledOut} from './spelling';
import type {Street} from './streets';

/** A word in more than this share of the streets, such as rue or Luxembourg, says little. */
const COMMON_SHARE = 0.015;
const COMMON_AT_LEAST = 4;

/** A word of the list, with the ranks of the streets that have it. */
export interface Term {
  word: string;
  inName: number[];
  inPlace: number[];
  isCommon: boolean;
}

export interface IndexedStreet {
  street: Street;
  name: Term[];
  /** Its postcode, then every name of its locality. */
  place: Term[];
  /** Its house numbers as plain words: `12 a`. */
  labels: string[];
}

export interface StreetIndex {
  /** Short names first, then long streets: the order that settles a tie. */
  ranked: IndexedStreet[];
  terms: SearchableMap<Term>;
  ranksByLabel: Map<string, number[]>;
}

/** Most names and numbers recur, so each is worked out and held once. */
function remembering<Value>(compute: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return text => {
    const value = known.get(text) ?? compute(text);
    known.set(text, value);
    return value;
  };
}

function addOnce(ranks: number[], rank: number): number[] {
  if (ranks.at(-1) !== rank) {
    ranks.push(rank);
  }
  return ranks;
}

export function indexStreets(streets: Street[]): StreetIndex {
  const terms = new SearchableMap<Term>();
  const termOf = remembering(spelling => {
    const word = spelledOut(spelling);
    return terms.fetch(word, () => ({word, inName: [], inPlace: [], isCommon: false}));
  });
  const termsOf = remembering(text => plainWords(text).map(termOf));
  const localityTerms = remembering(locality => [
    ...new Set([locality, ...(findLocality(locality)?.otherNames ?? [])].flatMap(termsOf)),
  ]);
  const labelOf = remembering(plainName);

  const ranked = streets
    .map(street => ({
      street,
      name: termsOf(street.name),
      place: termsOf(street.postcode).concat(localityTerms(street.locality)),
      labels: street.numbers.map(labelOf),
    }))
    .sort((a, b) => a.name.length - b.name.length || b.labels.length - a.labels.length);

  const ranksByLabel = new Map<string, number[]>();
  ranked.forEach(({name, place, labels}, rank) => {
    name.forEach(term => addOnce(term.inName, rank));
    place.forEach(term => addOnce(term.inPlace, rank));
    labels.forEach(label => ranksByLabel.set(label, addOnce(ranksByLabel.get(label) ?? [], rank)));
  });

  const common = Math.max(COMMON_AT_LEAST, streets.length * COMMON_SHARE);
  for (const term of terms.values()) {
    term.isCommon = term.inName.length + term.inPlace.length > common;
  }
  return {ranked, terms, ranksByLabel};
}
