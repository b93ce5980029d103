import {readFileSync, readdirSync} from 'node:fs';
import {expect, it} from 'vitest';

/** Missing in Hermes, or backed by OS data that may lack Luxembourgish and time zones. */
const UNSUPPORTED_API_PATTERN =
  /\b(Intl|crypto|Buffer|AbortSignal)\.\w+|\bTextDecoder\b|\.toLocale\w+|\.throwIfAborted\b/g;
const COMMENT_PATTERN = /\/\*[\s\S]*?\*\/|^\s*\/\/.*$/gm;

function findUnsupportedApis(source: string): string[] {
  return source.replace(COMMENT_PATTERN, '').match(UNSUPPORTED_API_PATTERN) ?? [];
}

it('detects unsupported APIs in code and ignores comments', () => {
  const source = '// Intl.PluralRules\ncrypto.randomUUID(); date.toLocaleDateString("lb");';
  expect(findUnsupportedApis(source)).toEqual(['crypto.randomUUID', '.toLocaleDateString']);
});

it.each(['src', 'contract/src'])('%s uses no API that Hermes lacks', directory => {
  const sourcePaths = readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .map(path => `${directory}/${path}`);
  const usages = sourcePaths.flatMap(path =>
    findUnsupportedApis(readFileSync(path, 'utf8')).map(api => `${path}: ${api}`),
  );

  expect(sourcePaths.length).toBeGreaterThan(0);
  expect(usages).toEqual([]);
});
