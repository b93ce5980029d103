import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

export const PLURAL_SUFFIX = /_(one|other)$/;

/** Returns each text under its dotted key. */
export function flattenTexts(node: object, prefix = ''): Record<string, string> {
  return Object.assign(
    {},
    ...Object.entries(node).map(([key, value]) =>
      typeof value === 'string' ? {[prefix + key]: value} : flattenTexts(value, `${prefix}${key}.`),
    ),
  );
}

/** Concatenates the code under `directory`, without tests and without the texts themselves. */
export function readSourceCode(directory: string): string {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(path => /(?<!\.test)\.tsx?$/.test(path) && !/\b(locales|terms)[\\/]/.test(path))
    .map(path => readFileSync(join(directory, path), 'utf8'))
    .join('\n');
}

interface SourceCode {
  app: string;
  contract: string;
  server: string;
}

/**
 * A key is used when the app has it as a string, or has a template that matches it and each
 * substituted segment is a string or property name in the app or the contract. The server reads
 * `terms` as an object, so there a property access counts.
 */
export function findUnusedKeys(keys: string[], {app, contract, server}: SourceCode): string[] {
  const names = new Set(`${app}\n${contract}`.match(/(?<=['"])[\w.]+(?=['"])|\w+(?=:)/g));
  const templates = [...app.matchAll(/`(\w+(?:\.(?:\w+|\$\{[^}]+\}))+)`/g)].map(([, template]) => {
    const staticParts = template!.split(/\$\{[^}]+\}/).map(part => part.replaceAll('.', '\\.'));
    return new RegExp(`^${staticParts.join('(\\w+)')}$`);
  });
  const serverTerms = new Set(server.match(/(?<=(?:TERMS\[\w+\]|\bterms)\.)\w+/g));

  function isUsed(key: string): boolean {
    const [group, name] = key.split('.');
    return (
      names.has(key) ||
      templates.some(template =>
        template
          .exec(key)
          ?.slice(1)
          .every(segment => names.has(segment)),
      ) ||
      (group === 'terms' && serverTerms.has(name!))
    );
  }
  return keys.filter(key => !isUsed(key.replace(PLURAL_SUFFIX, '')));
}
