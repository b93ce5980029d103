import {QueryClient, type QueryKey} from '@tanstack/react-query';

const FRESH_MS = 10_000;

export const queryKeys = {
  file: (fileId: string) => ['file', fileId],
  /** Everything that lists or counts files starts with this key. */
  lists: ['lists'],
  ownerFiles: ['lists', 'owner'],
  media: ['media'],
} as const;

/** The runtime knows of network and foreground, and refreshes by itself; a failure shows at once. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        staleTime: FRESH_MS,
      },
      mutations: {networkMode: 'always'},
    },
  });
}

/** Reloads what is on screen. A medium never changes, so only a failed one is asked for again. */
export function refreshQueries(queries: QueryClient): Promise<void> {
  return queries.invalidateQueries({
    predicate: ({queryKey, state}) =>
      queryKey[0] !== queryKeys.media[0] || state.status === 'error',
  });
}

/** A media query holds a local path, so its result must not outlive the cached media of `fileId`. */
export function resetMediaQueries(queries: QueryClient, fileId: string): void {
  void queries.resetQueries({queryKey: [...queryKeys.media, {fileId}]});
}

/**
 * For when the server's data under `queryKey` is known to have changed. `invalidateQueries` alone
 * would accept a response that is already in flight for a first load or for an inactive query.
 */
export async function reloadQueries(queries: QueryClient, queryKey: QueryKey): Promise<void> {
  const inFlight = queries.getQueryCache().findAll({queryKey, fetchStatus: 'fetching'});
  const restarts = inFlight.map(query => {
    void query.cancel({silent: true});
    return query.fetch();
  });
  await Promise.allSettled([
    ...restarts,
    queries.invalidateQueries({queryKey}, {cancelRefetch: false}),
  ]);
}
