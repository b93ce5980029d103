import {plainWords} from '../geo';
import type {Address} from '../schemas/address';

const LONGEST_TERM = 16;
const POSTCODE_PREFIX = /\bL[- ]?(?=\d{4})/gi;
const OTHER_SCRIPTS = /[\u0370-\u1dff\u3040-\ud7af]+/g;

type PostalAddress = Pick<Address, 'addressLine' | 'postcode' | 'locality'>;

/** A file matches a search when each of these words is one of its terms. */
export function searchWords(text: string): string[] {
  const latinWords = plainWords(text.replace(POSTCODE_PREFIX, ''));
  const words = [...latinWords, ...(text.toLowerCase().match(OTHER_SCRIPTS) ?? [])];
  // An empty word list would match every file.
  const hasOnlyPunctuation = words.length === 0 && text !== '';
  return hasOnlyPunctuation ? [text] : words.map(word => word.slice(0, LONGEST_TERM));
}

/** Every beginning of every word, and the running number without its zeros. */
export function searchTermsOf(file: {
  fileNumber: string;
  contact?: {name: string} | null;
  property?: PostalAddress | null;
}): string[] {
  const {fileNumber, contact, property} = file;
  const address = [property?.addressLine, property?.postcode, property?.locality];
  const beginnings = searchWords([fileNumber, contact?.name, ...address].join(' ')).flatMap(word =>
    Array.from(word, (_letter, index) => word.slice(0, index + 1)),
  );
  return [...new Set([...beginnings, fileNumber.replace(/^.*-0*/, '')])];
}

/** Equal for one address whatever its case, accents, punctuation and word order. */
export function addressKeyOf(address: PostalAddress): string {
  return [address.postcode, ...plainWords(address.addressLine).sort()].join(' ');
}
