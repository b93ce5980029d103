import {sql, type SQL} from 'drizzle-orm';
import {files} from '../files/tables';

// The contract's rules do the tokenising. PostgreSQL receives finished lexemes, so results depend
// on neither its text search configuration nor its locale.

function quoteLexeme(term: string): string {
  return `'${term.replace(/['\\]/g, '\\$&')}'`;
}

export function formatSearchVector(terms: string[]): string {
  return terms.map(quoteLexeme).join(' ');
}

/** The condition that a file's search terms include every one of `words`. */
export function matchAllWords(words: string[]): SQL {
  return sql`${files.searchTerms} @@ ${words.map(quoteLexeme).join(' & ')}::tsquery`;
}
