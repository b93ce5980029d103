import {useQuery} from '@tanstack/react-query';
import {useAccount} from './useRuntime';
import {useVisits} from './useVisits';

/** The expert's visits and proposals on files other than `fileId`, earliest first. Both reserve their time. */
export function useOtherVisits(fileId: string) {
  const {lists, queries} = useAccount();
  const visits = useVisits();
  const proposals = useQuery(lists.proposals, queries);
  return {
    data: visits.data
      ?.concat(proposals.data ?? [])
      .filter(visit => visit.fileId !== fileId)
      .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt)),
    error: visits.error ?? proposals.error,
    refetch: () => Promise.all([visits.refetch(), proposals.refetch()]),
  };
}
