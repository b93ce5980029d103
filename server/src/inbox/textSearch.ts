import {getHighestFileNumber} from '@heemfolio/contract';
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

/**
 * File numbers rise with `submittedAt`, so a search for the start of one skips the newer files.
 * The margin covers concurrent submissions and clock differences between servers.
 */
export function excludeNewerFiles(searchText: string): SQL | undefined {
  const highestNumber = getHighestFileNumber(searchText);
  if (!highestNumber) {
    return undefined;
  }
  return sql`${files.submittedAt} < (
    select ${files.submittedAt} + interval '1 day' from ${files}
    where ${files.fileNumber} <= ${highestNumber} order by ${files.fileNumber} desc limit 1)`;
}
