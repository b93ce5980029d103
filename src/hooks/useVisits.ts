import {useQuery} from '@tanstack/react-query';
import {useAccount} from './useRuntime';

/** The expert's confirmed visits from today on, earliest first. */
export function useVisits() {
  const {lists, queries} = useAccount();
  return useQuery(lists.visits, queries);
}
