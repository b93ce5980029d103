import {plainWords} from '@heemfolio/contract';

const ABBREVIATIONS = new Map(
  Object.entries({
    all: 'allee',
    av: 'avenue',
    ave: 'avenue',
    bd: 'boulevard',
    bld: 'boulevard',
    blvd: 'boulevard',
    boul: 'boulevard',
    bvd: 'boulevard',
    dr: 'docteur',
    gd: 'grand',
    gde: 'grande',
    imp: 'impasse',
    lux: 'luxembourg',
    mgr: 'monseigneur',
    mte: 'montee',
    pl: 'place',
    res: 'residence',
    rte: 'route',
    st: 'saint',
    ste: 'sainte',
  }),
);

const POSTCODE_PREFIX = /(^|[\s,])lu?[\s-]{0,3}(?=\d{4}\b)/i;
const STREET_ENDING = /(strasse|stroos|str)$/;

export function typedWords(text: string): string[] {
  return plainWords(text.replace(POSTCODE_PREFIX, ' '));
}

/** One form for a word's usual spellings, in the list and in what people type. */
export function spelledOut(word: string): string {
  return ABBREVIATIONS.get(word) ?? word.replace(STREET_ENDING, 'strooss');
}

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}
