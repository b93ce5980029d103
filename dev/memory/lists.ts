import {
  LIMITS,
  SUBMITTED_STATUSES,
  encodeFileCursor,
  decodeFileCursor,
  searchTermsOf,
  searchWords,
  type FileSummary,
  type InboxCounts,
} from '@heemfolio/contract';
import type {Call, Handlers, Memory, StoredFile} from './memory';
import {findFile, summaryFor, viewFor, visibleFiles} from './views';

function termsOf({view}: StoredFile): string[] {
  const {fileNumber, status} = view;
  return fileNumber
    ? searchTermsOf({...(status !== 'deletion_requested' && view), fileNumber})
    : [];
}

function hasUnseenNews({news, status}: FileSummary): boolean {
  return news.some(kind => kind !== 'file' || status === 'received');
}

export function listHandlers(memory: Memory) {
  function inScope({viewer, query}: Call<'countInbox'>): StoredFile[] {
    const isNarrowed = query.scope === 'mine' && viewer.role === 'expert';
    return visibleFiles(memory, viewer).filter(
      file => !isNarrowed || file.assigneeId === viewer.id,
    );
  }

  return {
    getFile: ({viewer, params}) => viewFor(memory, viewer, findFile(memory, viewer, params.id)),

    markFileSeen({viewer, params}) {
      const file = findFile(memory, viewer, params.id);
      file.seenVersions[viewer.id] = file.view.version;
    },

    listFiles(call) {
      const {status, news, q = ''} = call.query;
      const cursor = decodeFileCursor(call.query.cursor);
      const getSortKey = ({view, createdAt}: StoredFile) =>
        encodeFileCursor((call.viewer.role === 'expert' && view.submittedAt) || createdAt, view.id);
      const found = inScope(call)
        .filter(file => !status || file.view.status === status)
        .filter(file => !news || hasUnseenNews(summaryFor(memory, call.viewer, file)))
        .filter(file => !cursor || getSortKey(file) < encodeFileCursor(...cursor))
        .filter(file => searchWords(q).every(word => termsOf(file).includes(word)))
        .sort((a, b) => (getSortKey(a) < getSortKey(b) ? 1 : -1));
      const page = found.slice(0, LIMITS.pageSize);
      const last = found.length > page.length && page.at(-1);
      return {
        items: page.map(file => summaryFor(memory, call.viewer, file)),
        nextCursor: last ? getSortKey(last) : null,
      };
    },

    countInbox(call) {
      const totals = SUBMITTED_STATUSES.map(status => [
        status,
        inScope(call).filter(({view}) => view.status === status).length,
      ]);
      return Object.fromEntries(totals) as InboxCounts;
    },
  } satisfies Partial<Handlers>;
}
