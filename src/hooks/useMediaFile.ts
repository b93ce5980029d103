import {skipToken, useQuery} from '@tanstack/react-query';
import {queryKeys} from '../services/queryClient';
import type {MediaSource} from '../types/media.types';
import {useDevice} from './useDevice';
import {useAccount} from './useRuntime';

/** Short, since the cache may evict a file that no screen shows. */
const REMEMBERED_MS = 30_000;

/** A picture or PDF as a file on the phone, downloaded first if need be. */
export function useMediaFile(source: MediaSource | null) {
  const {files} = useDevice();
  const {media, queries} = useAccount();

  async function locate(wanted: MediaSource, signal: AbortSignal) {
    const path = wanted.kind === 'local' ? wanted.path : await media.pathOf(wanted, signal);
    return {path, uri: await files.uriOf(path)};
  }

  return useQuery(
    {
      queryKey: [...queryKeys.media, source],
      queryFn: source ? ({signal}) => locate(source, signal) : skipToken,
      staleTime: Infinity,
      gcTime: REMEMBERED_MS,
    },
    queries,
  );
}
