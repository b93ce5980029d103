import {readFileSync} from 'node:fs';
import {create as createFont, type Font} from 'fontkit';
import {packedPath} from '../../assets';

export const MEDIUM = packedPath('assets/fonts/Manrope-Medium.ttf');
export const HEAVY = packedPath('assets/fonts/Manrope-ExtraBold.ttf');

/** Replaces each run of characters that Manrope has no glyphs for, such as Chinese or emoji. */
export const PLACEHOLDER = '[…]';

// Both weights have the same character set.
const {characterSet} = createFont(readFileSync(MEDIUM)) as Font;
const supportedEscapes = characterSet.map(codePoint => `\\u{${codePoint.toString(16)}}`);
const UNSUPPORTED_PATTERN = new RegExp(`[^${supportedEscapes.join('')}]+`, 'gu');
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

/** Also collapses line breaks, which could make one cell taller than a page. */
function normalizeText(text: string): string {
  return text.normalize().replace(INVISIBLE_PATTERN, '').replace(/\s+/g, ' ');
}

export function toPrintableText(text: string): string {
  return normalizeText(text).replace(UNSUPPORTED_PATTERN, PLACEHOLDER);
}

export function isPrintable(text: string): boolean {
  return toPrintableText(text) === normalizeText(text);
}
