import {useQuery} from '@tanstack/react-query';
import type {MediaSource} from '../types/media.types';
import {useAccount} from './useRuntime';

/** A picture or PDF as a file on the phone, downloaded first if need be. */
export function useMediaFile(source: MediaSource | null) {
  const {media, queries} = useAccount();
  return useQuery(media.query(source), queries);
}
