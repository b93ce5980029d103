import type {NewsKind, Role} from '@heemfolio/contract';
import {getTableColumns, sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {Transaction} from '../database/connect';
import {statement} from './statement';
import {fileNews, files, statusEvents, type FileRow} from './tables';

interface FileUpdate {
  columns: Partial<FileRow>;
  isStatusChange: boolean;
  statusNote: string | null;
  newsKind: NewsKind | null;
  newsAudience: Role;
}

type UpdateParameters = Omit<FileUpdate, 'columns'> & {fileId: string; patch: object};

const executeUpdate = statement<UpdateParameters>('update_file', () => {
  const columnNames = sql.join(
    Object.keys(getTableColumns(files)).map(key => sql.identifier(toSnakeCase(key))),
    sql`, `,
  );
  const newsKind = sql`${sql.placeholder('newsKind')}::news_kind`;
  // json_populate_record keeps the current value of every column that `patch` omits.
  return sql`
    with updated as (
      update ${files} set (${columnNames}) =
        (select ${columnNames} from json_populate_record(${files}, ${sql.placeholder('patch')}))
      where ${files.id} = ${sql.placeholder('fileId')}
      returning id, status, version, updated_at
    ), status_event as (
      insert into ${statusEvents} (file_id, status, at, note)
      select id, status, updated_at, ${sql.placeholder('statusNote')} from updated
      where ${sql.placeholder('isStatusChange')}
    )
    insert into ${fileNews} (file_id, audience, kind, file_version)
    select id, ${sql.placeholder('newsAudience')}, ${newsKind}, version from updated
    where ${newsKind} is not null
    on conflict (file_id, audience, kind) do update set file_version = excluded.file_version`;
});

/**
 * Writes the file's row, status event and news flag in one round trip, because a submission does so
 * while holding the lock on the file number counter.
 */
export async function updateFile(
  tx: Transaction,
  fileId: string,
  {columns, ...events}: FileUpdate,
): Promise<void> {
  const patch = Object.fromEntries(
    Object.entries(columns).map(([key, value]) => [toSnakeCase(key), value]),
  );
  await executeUpdate(tx, {...events, fileId, patch});
}
