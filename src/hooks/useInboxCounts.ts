import {useQuery} from '@tanstack/react-query';
import type {FileFilter} from '../services/fileLists';
import {useAccount} from './useRuntime';

export function useInboxCounts(scope: FileFilter['scope']) {
  const {lists, queries} = useAccount();
  return useQuery(lists.inboxCounts(scope), queries);
}
