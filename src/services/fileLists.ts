import {
  CALLS,
  fileSummarySchema,
  inboxCountsSchema,
  visitSchema,
  type CallInput,
  type FileSummary,
  type OwnerFile,
  type Visit,
} from '@heemfolio/contract';
import {infiniteQueryOptions, queryOptions, type QueryClient} from '@tanstack/react-query';
import {z} from 'zod';
import type {Backend} from '../api/backend';
import type {Clock} from '../utils/clock';
import {toOwnerSummary} from '../utils/toOwnerSummary';
import {MAX_COPY_AGE_MS} from './offlineCopies';
import {queryKeys, reloadQueries} from './queryClient';
import type {Records} from './records';

export type FileFilter = Omit<CallInput<'listFiles'>['query'], 'cursor'>;

interface FileListsParts {
  api: Backend;
  queries: QueryClient;
  records: Records;
  clock: Clock;
  onOwnerFiles(files: FileSummary[]): void;
  onInboxPage(files: FileSummary[]): void;
  onVisits(visits: Visit[]): void;
  onError(error: unknown): void;
}

type Key = readonly string[];
type Page<Item> = {items: Item[]; nextCursor: string | null};

const storedListSchema = z.object({storedAt: z.number()});
const summariesSchema = z.array(fileSummarySchema);
const firstPageSchema = z.object({
  pages: z.array(CALLS.listFiles.answer),
  pageParams: z.array(z.null()),
});

async function everyPage<Item>(
  pageAt: (cursor?: string) => Promise<Page<Item>>,
  cursor?: string,
): Promise<Item[]> {
  const {items, nextCursor} = await pageAt(cursor);
  return nextCursor === null ? items : [...items, ...(await everyPage(pageAt, nextCursor))];
}

/** The lists of files and visits. Each shows its last stored answer until the server gives a new one. */
export function createFileLists({
  api,
  queries,
  records,
  clock,
  onOwnerFiles,
  onInboxPage,
  onVisits,
  onError,
}: FileListsParts) {
  const store = (key: Key, answer: unknown) =>
    records.write(key.join('/'), {answer, storedAt: clock.now()}).catch(onError);

  async function showStored(key: Key, schema: z.ZodType): Promise<void> {
    if (queries.getQueryData(key) === undefined) {
      const stored = await records.read(key.join('/'), storedListSchema.extend({answer: schema}));
      queries.setQueryData(key, queries.getQueryData(key) ?? stored?.answer, {updatedAt: 0});
    }
  }

  /** An inbox filter that is never opened again would keep the rows of erased files for good. */
  async function removeOutdatedLists(): Promise<void> {
    const listRecords = records.within(queryKeys.lists[0]);
    for (const key of await listRecords.keys()) {
      const storedAt = (await listRecords.read(key, storedListSchema))?.storedAt ?? 0;
      if (clock.now() - storedAt > MAX_COPY_AGE_MS) {
        await listRecords.remove(key);
      }
    }
  }

  function storedQuery<Answer>(
    queryKey: Key,
    schema: z.ZodType<Answer>,
    ask: (signal: AbortSignal) => Promise<Answer>,
    onAnswer?: (answer: Answer) => void,
  ) {
    return queryOptions({
      queryKey,
      async queryFn({signal}) {
        await showStored(queryKey, schema);
        const answer = await ask(signal);
        void store(queryKey, answer);
        onAnswer?.(answer);
        return answer;
      },
    });
  }

  async function readOwnerFiles(): Promise<FileSummary[]> {
    await showStored(queryKeys.ownerFiles, summariesSchema);
    return queries.getQueryData<FileSummary[]>(queryKeys.ownerFiles) ?? [];
  }

  /** Marks the list stale, so that the server's version is still fetched. */
  async function writeOwnerFiles(files: FileSummary[]): Promise<void> {
    queries.setQueryData(queryKeys.ownerFiles, files, {updatedAt: 0});
    await store(queryKeys.ownerFiles, files);
  }

  return {
    ownerFiles: storedQuery<FileSummary[]>(
      queryKeys.ownerFiles,
      summariesSchema,
      signal => everyPage(cursor => api.call('listFiles', {query: {cursor}}, {signal})),
      onOwnerFiles,
    ),

    visits: storedQuery(
      [...queryKeys.lists, 'visits'],
      z.array(visitSchema),
      signal => everyPage(cursor => api.call('listVisits', {query: {cursor}}, {signal})),
      visits => {
        onVisits(visits);
        removeOutdatedLists().catch(onError);
      },
    ),

    proposals: storedQuery([...queryKeys.lists, 'proposals'], z.array(visitSchema), signal =>
      everyPage(cursor => api.call('listVisits', {query: {state: 'proposed', cursor}}, {signal})),
    ),

    inboxCounts: (scope: FileFilter['scope'] = 'all') =>
      storedQuery([...queryKeys.lists, 'counts', scope], inboxCountsSchema, signal =>
        api.call('countInbox', {query: {scope}}, {signal}),
      ),

    /** Only first pages are stored, and no search. */
    inbox({scope = 'all', status, news, q}: FileFilter) {
      const queryKey = [
        ...queryKeys.lists,
        'inbox',
        scope,
        status ?? 'any',
        news ?? 'any',
        q ?? '',
      ];
      return infiniteQueryOptions({
        queryKey,
        initialPageParam: null as string | null,
        async queryFn({pageParam, signal}): Promise<Page<FileSummary>> {
          const isStored = pageParam === null && !q;
          if (isStored) {
            await showStored(queryKey, firstPageSchema);
          }
          const query = {scope, status, news, q: q || undefined, cursor: pageParam ?? undefined};
          const page = await api.call('listFiles', {query}, {signal});
          if (isStored) {
            void store(queryKey, {pages: [page], pageParams: [null]});
          }
          onInboxPage(page.items);
          return page;
        },
        getNextPageParam: (page: Page<FileSummary>) => page.nextCursor,
      });
    },

    /** Lists a file the moment it is received, since its draft goes and the network may too. */
    async addReceived(file: OwnerFile): Promise<void> {
      const isListed = (await readOwnerFiles()).some(
        ({id, status}) => id === file.id && status !== 'draft',
      );
      if (!isListed) {
        // A response already in flight would overwrite the new row.
        await queries.cancelQueries({queryKey: queryKeys.ownerFiles});
        const otherFiles = (await readOwnerFiles()).filter(({id}) => id !== file.id);
        await writeOwnerFiles([toOwnerSummary(file), ...otherFiles]);
      }
    },

    async removeOwnerFile(fileId: string): Promise<void> {
      const files = await readOwnerFiles();
      if (files.some(({id}) => id === fileId)) {
        await writeOwnerFiles(files.filter(({id}) => id !== fileId));
      }
    },

    refresh: () => reloadQueries(queries, queryKeys.lists),
  };
}
