import {getTableColumns, sql} from 'drizzle-orm';
import {selectAs} from '../files/json';
import {placeholdersFor, statement} from '../files/statement';
import {media, type Medium} from './tables';

function mediumBy<Key extends 'id' | 'ref'>(key: Key) {
  return statement<Record<'fileId' | Key, string>, Medium>(`medium_by_${key}`, () =>
    selectAs(
      getTableColumns(media),
      sql`from ${media} where ${media.fileId} = ${sql.placeholder('fileId')}
        and ${media[key]} = ${sql.placeholder(key)}`,
    ),
  );
}

export const findMedium = mediumBy('ref');
export const findSentMedium = mediumBy('id');

export const insertMedium = statement<Medium>('insert_medium', db =>
  db
    .insert(media)
    .values(
      placeholdersFor('fileId', 'ref', 'id', 'kind', 'targetId', 'sizeBytes', 'sha256', 'seal'),
    ),
);
