import {readFileSync, readdirSync} from 'node:fs';
import {LANGUAGES} from '@heemfolio/contract';
import {describe, expect, test} from 'vitest';
import {formatPushText} from './notice';
import {TEXTS, fill} from './texts';

const SOURCE_DIRECTORY = new URL('../', import.meta.url);

function flattenTexts(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getKeys(texts: object): string[] {
  return flattenTexts(texts)
    .filter(([, text]) => text.trim() !== '')
    .map(([key]) => key)
    .sort();
}

function getPlaceholders(texts: object): string[] {
  return flattenTexts(texts)
    .flatMap(([key, text]) => (text.match(/\{+.*?\}+/g) ?? []).map(name => `${key} ${name}`))
    .sort();
}

function readServerSource(): string {
  return readdirSync(SOURCE_DIRECTORY, {recursive: true, encoding: 'utf8'})
    .filter(path => path.endsWith('.ts') && !path.endsWith('.test.ts'))
    .map(path => readFileSync(new URL(path, SOURCE_DIRECTORY), 'utf8'))
    .join('\n');
}

/** The source selects notices and checks by a string literal, and other texts by their full key. */
function getUsagePattern(key: string): RegExp {
  const literal = /^(?:notices|sheet\.checks)\.(\w+)/.exec(key)?.[1];
  return new RegExp(literal ? `'${literal}'` : `\\b${key.replaceAll('.', '\\.')}\\b`);
}

describe.each(LANGUAGES.filter(language => language !== 'en'))('the %s texts', language => {
  test('have the same keys as the English ones', () => {
    expect(getKeys(TEXTS[language])).toEqual(getKeys(TEXTS.en));
  });

  test('have the same placeholders as the English ones', () => {
    expect(getPlaceholders(TEXTS[language])).toEqual(getPlaceholders(TEXTS.en));
  });
});

test('every key is used in the source', () => {
  const source = readServerSource();

  expect(getKeys(TEXTS.en).filter(key => !getUsagePattern(key).test(source))).toEqual([]);
});

test('fill inserts a value literally, even one that looks like a placeholder or a pattern', () => {
  expect(fill('{{a}} and {{b}}', {a: '{{b}} $&', b: 2})).toBe('{{b}} $& and 2');
});

test.each([
  ['en', '2027-03-27T08:00:00Z', /^Saturday,? 27 March 2027 · 09:00–10:30 \(Luxembourg time\)$/],
  ['de', '2027-03-28T07:00:00Z', /^Sonntag, 28\. März 2027 · 09:00–10:30/],
  ['fr', '2027-10-30T07:00:00Z', /^Samedi 30 octobre 2027 · 09:00–10:30/],
  ['pt', '2027-10-31T08:00:00Z', /^Domingo, 31 de outubro de 2027 · 09:00–10:30/],
  ['lb', '2027-06-30T22:30:00Z', /^Donneschdeg, 1\. Juli 2027 · 00:30–02:00/],
  ['it', '2027-12-31T23:00:00Z', /^Sabato 1 gennaio 2028 · 00:00–01:30/],
] as const)('a push in %s gives %s in Luxembourg time', (language, startsAt, expected) => {
  const notice = {kind: 'visit_moved', visit: {startsAt, durationMin: 90}} as const;

  expect(formatPushText(notice, null, language).body).toMatch(expected);
});
