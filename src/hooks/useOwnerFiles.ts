import type {FileSummary, OwnerSummary} from '@heemfolio/contract';
import {useQuery} from '@tanstack/react-query';
import {useAccount} from './useRuntime';

/** The server's drafts are only submissions on their way, which the phone lists from its own copy. */
function submittedOf(files: FileSummary[]): OwnerSummary[] {
  return files.filter(file => file.audience === 'owner').filter(file => file.status !== 'draft');
}

export function useOwnerFiles() {
  const {lists, queries} = useAccount();
  return useQuery({...lists.ownerFiles, select: submittedOf}, queries);
}
