import type {Role} from '@heemfolio/contract';
import {sql, type Placeholder, type SQL} from 'drizzle-orm';
import type {Context} from '../context';
import {rowsOfFile} from './fileJson';
import {lockFile} from './findFile';
import {literal} from './json';
import type {Reader} from './readFile';
import {fileNews, fileReaders} from './tables';

/** The kinds of news that the reader has not seen, for the file that the outer query is on. */
export function unseenNews(role: Role, readerId: string | Placeholder): SQL {
  const seenVersion = sql`select ${fileReaders.seenVersion} ${rowsOfFile(fileReaders)}
    and ${fileReaders.userId} = ${readerId}`;
  return sql`array(select ${fileNews.kind} ${rowsOfFile(fileNews)}
    and ${fileNews.audience} = ${literal(role)}
    and ${fileNews.fileVersion} > coalesce((${seenVersion}), 0) order by ${fileNews.kind})`;
}

export function markSeen({db}: Context, reader: Reader, fileId: string): Promise<void> {
  return db.transaction(async tx => {
    const {version: seenVersion} = await lockFile(tx, reader, fileId);
    await tx
      .insert(fileReaders)
      .values({fileId, userId: reader.id, seenVersion})
      .onConflictDoUpdate({target: [fileReaders.fileId, fileReaders.userId], set: {seenVersion}});
  });
}
