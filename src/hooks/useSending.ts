import {useMemo} from 'react';
import {useStore} from 'zustand';
import {sendingOf} from '../services/queue/sendingOf';
import type {Sending} from '../types/queue.types';
import {useAccount} from './useRuntime';

/** What is on its way to the server for this file, if anything. */
export function useSending(fileId: string): Sending | undefined {
  const state = useStore(useAccount().jobs.store, all =>
    all.jobs[fileId]?.items.length ? all : undefined,
  );
  return useMemo(() => {
    const job = state?.jobs[fileId];
    return job && sendingOf(job, state);
  }, [state, fileId]);
}

/** Submitted by the owner, and not yet received. */
export function useIsQueued(fileId: string): boolean {
  return useStore(useAccount().jobs.store, ({jobs}) => Boolean(jobs[fileId]?.content));
}

/** Gives a way to dismiss the news that a stored job was unreadable, for as long as it stands. */
export function useUnreadableJobs(): (() => Promise<void>) | undefined {
  const {store, dismissUnreadable} = useAccount().jobs;
  return useStore(store, ({unreadableIds}) =>
    unreadableIds.length > 0 ? dismissUnreadable : undefined,
  );
}
