import {
  LIMITS,
  OPEN_STATUSES,
  encodeFileCursor,
  decodeFileCursor,
  redactedSummary,
  searchWords,
  type CallAnswer,
  type FileSummary,
  type Role,
} from '@heemfolio/contract';
import {and, desc, eq, inArray, sql} from 'drizzle-orm';
import type {Context} from '../context';
import {unseenNews} from '../files/news';
import {visibleTo, type Reader} from '../files/readFile';
import {statement} from '../files/statement';
import {files} from '../files/tables';
import type {Call} from '../http/handlers';
import {summaryJson} from './summaryJson';
import {excludeNewerFiles, matchAllWords} from './textSearch';

/** The status condition keeps closed files, which never have news, out of the scan. */
function hasUnseenNews({role, id}: Reader) {
  const ignoredKind = sql`case when ${files.status} <> 'received' then 'file'::news_kind end`;
  return and(
    inArray(files.status, OPEN_STATUSES),
    sql`array_remove(${unseenNews(role, id)}, ${ignoredKind}) <> '{}'`,
  );
}

/** Planned afresh each time: the best index depends on how common the searched words are. */
function findPage({db}: Context, {viewer, query}: Call<'listFiles'>) {
  const listedAt = viewer.role === 'expert' ? files.submittedAt : files.createdAt;
  const cursor = decodeFileCursor(query.cursor);
  const words = searchWords(query.q ?? '');
  return db
    .select({id: files.id, listedAt})
    .from(files)
    .where(
      and(
        visibleTo(viewer.role, viewer.id),
        query.status && eq(files.status, query.status),
        query.scope === 'mine' && viewer.role === 'expert'
          ? eq(files.assigneeId, viewer.id)
          : undefined,
        query.news && hasUnseenNews(viewer),
        words.length > 0 ? matchAllWords(words) : undefined,
        excludeNewerFiles(query.q ?? ''),
        cursor && sql`(${listedAt}, ${files.id}) < ${cursor}`,
      ),
    )
    .orderBy(desc(listedAt), desc(files.id))
    .limit(LIMITS.pageSize + 1);
}

function summariesStatement(role: Role) {
  const readerId = sql.placeholder('readerId');
  return statement<{ids: string[]; readerId: string}, {summary: FileSummary}>(
    `${role}_summaries`,
    () => sql`select ${summaryJson(role, readerId)} as summary
      from unnest(${sql.placeholder('ids')}::uuid[]) with ordinality page(id, place)
      join ${files} on ${files.id} = page.id where ${visibleTo(role, readerId)} order by page.place`,
  );
}

const selectSummaries = {owner: summariesStatement('owner'), expert: summariesStatement('expert')};

export async function listFiles(
  context: Context,
  call: Call<'listFiles'>,
): Promise<CallAnswer<'listFiles'>> {
  const found = await findPage(context, call);
  const page = found.slice(0, LIMITS.pageSize);
  const last = found.length > page.length ? page.at(-1) : undefined;
  const rows = await selectSummaries[call.viewer.role](context.db, {
    ids: page.map(file => file.id),
    readerId: call.viewer.id,
  });
  return {
    items: rows.map(({summary}) =>
      summary.audience === 'expert' && summary.status === 'deletion_requested'
        ? redactedSummary(summary)
        : summary,
    ),
    nextCursor: last?.listedAt ? encodeFileCursor(last.listedAt.toISOString(), last.id) : null,
  };
}
