// The type check refuses a key that English lacks; these tests hold the other languages to English.
// They cover the contract's terms too, which each translation includes under `terms`.
import {LANGUAGES} from '@heemfolio/contract';
import {describe, expect, test} from 'vitest';
import {i18n, showLanguage, TRANSLATIONS} from '../../src/i18n';
import {findUnusedKeys, flattenTexts, PLURAL_SUFFIX, readSourceCode} from './translationKeys';

function getPlaceholders(text: string): string {
  return [...new Set(text.match(/\{+[^{}]*\}+|[{}]/g))].sort().join();
}

const englishTexts = flattenTexts(TRANSLATIONS.en);

describe.each(LANGUAGES)('%s', language => {
  const texts = flattenTexts(TRANSLATIONS[language]);
  const keys = Object.keys(texts);

  test('has no empty text', () => {
    expect(keys.filter(key => texts[key] === '')).toEqual([]);
  });

  test('has a singular and a plural for every text with a count', () => {
    const incompleteKeys = keys
      .filter(key => PLURAL_SUFFIX.test(key) || texts[key]!.includes('{{count}}'))
      .map(key => key.replace(PLURAL_SUFFIX, ''))
      .filter(key => !texts[`${key}_one`] || !texts[`${key}_other`]);
    expect(incompleteKeys).toEqual([]);
  });
});

describe.each(LANGUAGES.filter(language => language !== 'en'))('%s', language => {
  const texts = flattenTexts(TRANSLATIONS[language]);
  const keys = Object.keys(texts);

  test('has exactly the keys of English', () => {
    expect(new Set(keys)).toEqual(new Set(Object.keys(englishTexts)));
  });

  test('has the placeholders of English in every text', () => {
    const mismatchedKeys = keys.filter(
      key => getPlaceholders(texts[key]!) !== getPlaceholders(englishTexts[key] ?? ''),
    );
    expect(mismatchedKeys).toEqual([]);
  });
});

test.each([
  ['fr', '0 photo'],
  ['pt', '0 fotografias'],
  ['lb', '0 Fotoen'],
] as const)('zero takes the plural form of %s', (language, expected) => {
  showLanguage(language);
  expect(i18n.t('terms.photos', {count: 0})).toBe(expected);
});

test('every key is used', () => {
  const sourceCode = {
    app: readSourceCode('src'),
    contract: readSourceCode('contract/src'),
    server: readSourceCode('server/src'),
  };
  expect(findUnusedKeys(Object.keys(englishTexts), sourceCode)).toEqual([]);
});

test('findUnusedKeys follows strings, plurals, templates and the server’s terms', () => {
  const sourceCode = {
    app: "t('file.title'); t('file.pages', {count}); t(`file.state.${state}`);",
    contract: "const STATES = ['open'];",
    server: 'TERMS[language].yes',
  };
  const usedKeys = ['file.title', 'file.pages_one', 'file.state.open', 'terms.yes'];
  const unusedKeys = ['file.subtitle', 'file.state.archived', 'terms.no'];
  expect(findUnusedKeys([...usedKeys, ...unusedKeys], sourceCode)).toEqual(unusedKeys);
});
