import {Refusal, type ErrorCode, type ValuationFile} from '@heemfolio/contract';
import type {Backend} from '../../api/backend';
import type {LocalFiles} from '../../device/localFiles';
import type {DraftStore} from '../../stores/draft.store';
import type {JobStore} from '../../stores/job.store';
import type {Job, QueueItem} from '../../types/queue.types';
import {placeOf} from './jobs';

export interface StepParts {
  api: Backend;
  files: LocalFiles;
  jobs: JobStore;
  drafts: DraftStore;
  /** Hands over the server's answer before the phone lets go of its own copy. */
  onFile(file: ValuationFile): Promise<void>;
}

function isRefusal(error: unknown, ...codes: ErrorCode[]): error is Refusal {
  return error instanceof Refusal && codes.includes(error.code);
}

/**
 * Where a submission goes on when the server's draft is not what the phone believed: erased,
 * incomplete or already received. Saving again finds out which. Undefined for any other error.
 */
export function recoveryFrom(error: unknown, job: Job): Partial<Job> | undefined {
  if (!job.content || !isRefusal(error, 'not_found', 'items_missing', 'status_forbids')) {
    return undefined;
  }
  const isMissing = (item: QueueItem) =>
    error.code === 'not_found' || error.details.missingIds?.includes(placeOf(item));
  return {
    step: 'save',
    items: job.items.map(item => (isMissing(item) ? {...item, isUploaded: false} : item)),
  };
}

/** The calls around a job's uploads. Each is safe to repeat from any point. */
export function createSteps({api, files, jobs, drafts, onFile}: StepParts) {
  /** The job goes last: as long as it is stored, a restart finishes the clean-up. */
  async function finishSubmission(file: ValuationFile): Promise<void> {
    await onFile(file);
    await drafts.remove(file.id);
    await jobs.put(file.id, undefined);
  }

  /** Deletes the server's draft, unless it turns out to have been received. */
  async function withdraw(fileId: string, signal?: AbortSignal): Promise<'withdrawn' | 'received'> {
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

  /** Lets go of late documents or reports, and of their job with the last one. */
  async function release(fileId: string, released: QueueItem[]): Promise<void> {
    const job = jobs.read(fileId);
    const items = job?.items.filter(
      item => !released.some(({media}) => media.id === item.media.id),
    );
    await jobs.put(fileId, job && items?.length ? {...job, items} : undefined);
    await Promise.all(released.map(({media}) => files.remove(media.path)));
  }

  async function run({fileId, step, content, items}: Job, signal: AbortSignal): Promise<void> {
    const params = {id: fileId};
    if (step === 'save' && content) {
      const file = await api.call('createFile', {body: params}, {signal});
      if (file.status !== 'draft') {
        return finishSubmission(file);
      }
      await api.call('saveFile', {params, body: content}, {signal});
      if (!signal.aborted) {
        void jobs.change(fileId, () => ({step: 'submit'}));
      }
    } else if (step === 'submit') {
      await jobs.change(fileId, () => ({mayBeReceived: true}));
      await finishSubmission(
        await api.call('submitFile', {params, body: {consent: true}}, {signal}),
      );
    } else if (step === 'withdraw') {
      await withdraw(fileId, signal);
      if (!signal.aborted) {
        await jobs.put(fileId, undefined);
      }
    } else {
      await onFile(await api.call('getFile', {params}, {signal}));
      await release(
        fileId,
        items.filter(item => item.isUploaded),
      );
    }
  }

  return {run, withdraw, release};
}

export type Steps = ReturnType<typeof createSteps>;
