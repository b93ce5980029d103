import {useMemo} from 'react';
import {useStore} from 'zustand';
import {sendingOf, toSendingText} from '../services/queue/sendingOf';
import type {Sending, SendingText, Thread} from '../types/queue.types';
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

/** The queued texts of `thread`, oldest first. */
export function useSendingTexts(fileId: string, thread: Thread): SendingText[] {
  const {store} = useAccount().jobs;
  const texts = useStore(store, ({jobs}) => jobs[fileId]?.texts) ?? [];
  const isLinkUp = useStore(store, state => state.isLinkUp);
  return texts.filter(text => text.thread === thread).map(text => toSendingText(text, isLinkUp));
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
