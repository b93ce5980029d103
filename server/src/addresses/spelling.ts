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
const STREET_SUFFIX = /(strasse|stroos|str)$/;

export const POSTCODE_LENGTH = 4;

/** Splits typed text into lower-case, unaccented tokens, dropping the L of `L-2143`. */
export function tokenizeText(text: string): string[] {
  return plainWords(text.replace(POSTCODE_PREFIX, ' '));
}

/** Maps abbreviations and spelling variants to one form. Applied to both the index and queries. */
export function normalizeToken(token: string): string {
  return ABBREVIATIONS.get(token) ?? token.replace(STREET_SUFFIX, 'strooss');
}

export function isNumeric(token: string): boolean {
  return /^\d/.test(token);
}
