import {Refusal, type ErrorCode, type ValuationFile} from '@heemfolio/contract';
import type {Backend} from '../../api/backend';
import type {LocalFiles} from '../../device/localFiles';
import type {DraftStore} from '../../stores/draft.store';
import type {JobStore} from '../../stores/job.store';
import type {Job, QueueItem, QueuedText} from '../../types/queue.types';
import {getTargetId} from './jobs';
import {INITIAL_RETRY_STATE} from './retry';

export interface StepParts {
  api: Backend;
  files: LocalFiles;
  jobs: JobStore;
  drafts: DraftStore;
  /** Caches the server's file. Awaited before the local draft or item is deleted. */
  onFile(file: ValuationFile): Promise<void>;
}

export type WithdrawalOutcome = 'withdrawn' | 'received';

const THREAD_CALLS = {messages: 'sendMessage', notes: 'addPrivateNote'} as const;

function isRefusal(error: unknown, ...codes: ErrorCode[]): error is Refusal {
  return error instanceof Refusal && codes.includes(error.code);
}

/**
 * The changes that restart a submission whose server draft is erased, incomplete or already
 * received; the `save` step finds out which. Undefined for any other error.
 */
export function planRecovery(error: unknown, job: Job): Partial<Job> | undefined {
  if (!job.content || !isRefusal(error, 'not_found', 'items_missing', 'status_forbids')) {
    return undefined;
  }
  const isMissing = (item: QueueItem) =>
    error.code === 'not_found' || error.details.missingIds?.includes(getTargetId(item));
  return {
    step: 'save',
    items: job.items.map(item => (isMissing(item) ? {...item, isUploaded: false} : item)),
  };
}

/** The calls around a job's uploads. Each is idempotent, so a step can restart at any point. */
export function createSteps({api, files, jobs, drafts, onFile}: StepParts) {
  /** The job is deleted last: while it is stored, a restart completes the clean-up. */
  async function clearSubmission(fileId: string): Promise<void> {
    await drafts.remove(fileId);
    const hasLateItems = jobs.read(fileId)?.step === 'reread';
    if (!hasLateItems) {
      await jobs.put(fileId, undefined);
    }
  }

  async function finishSubmission(file: ValuationFile): Promise<void> {
    await onFile(file);
    await clearSubmission(file.id);
  }

  /** Deletes the server's draft, unless it turns out to have been received. */
  async function withdrawFile(fileId: string, signal?: AbortSignal): Promise<WithdrawalOutcome> {
    const params = {id: fileId};
    try {
      await api.call('deleteDraft', {params}, {signal});
    } catch (error) {
      if (isRefusal(error, 'status_forbids')) {
        await finishSubmission(await api.call('getFile', {params}, {signal}));
        return 'received';
      }
      if (!isRefusal(error, 'not_found')) {
        throw error;
      }
    }
    return 'withdrawn';
  }

  /** Removes the items and texts in `ids`, and an emptied job. Resolves to whether that was persisted. */
  function removeFromJob(fileId: string, ids: string[]): Promise<boolean> {
    const job = jobs.read(fileId);
    const items = job?.items.filter(({media}) => !ids.includes(media.id)) ?? [];
    const texts = job?.texts.filter(({id}) => !ids.includes(id)) ?? [];
    const isEmpty = items.length === 0 && texts.length === 0;
    return jobs.put(fileId, job && !isEmpty ? {...job, items, texts} : undefined);
  }

  async function removeLateItems(fileId: string, removed: QueueItem[]): Promise<void> {
    const mediaIds = removed.map(({media}) => media.id);
    const isStored = await removeFromJob(fileId, mediaIds);
    // Otherwise the stored job still lists these paths, and needs them after a restart.
    if (isStored) {
      await Promise.all(removed.map(({media}) => files.remove(media.path)));
    }
  }

  async function postText(
    fileId: string,
    {id, thread, text}: QueuedText,
    signal: AbortSignal,
  ): Promise<void> {
    const input = {params: {id: fileId}, body: {id, text}};
    await onFile(await api.call(THREAD_CALLS[thread], input, {signal}));
    await removeFromJob(fileId, [id]);
  }

  async function runStep({fileId, step, content, items}: Job, signal: AbortSignal): Promise<void> {
    const params = {id: fileId};
    if (step === 'save' && content) {
      const file = await api.call('createFile', {body: params}, {signal});
      if (file.status !== 'draft') {
        return finishSubmission(file);
      }
      await api.call('saveFile', {params, body: content}, {signal});
      if (!signal.aborted) {
        // From the first submit call on, attempts accumulate, which bounds a recovery loop.
        void jobs.change(fileId, ({mayBeReceived, retry}) => ({
          step: 'submit',
          retry: mayBeReceived ? retry : INITIAL_RETRY_STATE,
        }));
      }
    } else if (step === 'submit') {
      await jobs.change(fileId, () => ({mayBeReceived: true}));
      await finishSubmission(
        await api.call('submitFile', {params, body: {consent: true}}, {signal}),
      );
    } else if (step === 'withdraw') {
      await withdrawFile(fileId, signal);
      if (!signal.aborted) {
        await jobs.put(fileId, undefined);
      }
    } else {
      await onFile(await api.call('getFile', {params}, {signal}));
      await removeLateItems(
        fileId,
        items.filter(item => item.isUploaded),
      );
    }
  }

  return {runStep, postText, withdrawFile, removeFromJob, removeLateItems, clearSubmission};
}

export type Steps = ReturnType<typeof createSteps>;
