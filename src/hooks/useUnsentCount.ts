import {useStore} from 'zustand';
import {useAccount} from './useRuntime';

/** How many files have something that exists only on this phone: drafts, queued uploads and texts. */
export function useUnsentCount(): number {
  const account = useAccount();
  const {drafts, untouchedId} = useStore(account.drafts.store);
  const jobs = useStore(account.jobs.store, state => state.jobs);
  const draftIds = Object.keys(drafts).filter(id => id !== untouchedId);
  const queuedIds = Object.values(jobs).flatMap(job =>
    job.items.length + job.texts.length > 0 ? job.fileId : [],
  );
  return new Set([...draftIds, ...queuedIds]).size;
}
