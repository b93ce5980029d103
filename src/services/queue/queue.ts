import type {FileContentInput, ValuationFile} from '@heemfolio/contract';
import type {LocalPdf, LocalPhoto} from '../../types/media.types';
import type {
  DocumentTarget,
  Job,
  QueueItem,
  RetryState,
  Thread,
  UploadTarget,
} from '../../types/queue.types';
import {newId} from '../../utils/newId';
import {
  createEmptyJob,
  createItem,
  createReplacementItem,
  createSubmission,
  getTargetId,
  replaceInJob,
} from './jobs';
import {INITIAL_RETRY_STATE, clearTransientFailure} from './retry';
import {createSender, type SenderParts} from './sender';
import {createSteps, type WithdrawalOutcome} from './steps';
import {swapInDraft} from './swapInDraft';

interface QueueParts extends SenderParts {
  /** The version of the file that the expert currently sees. */
  getFileVersion(fileId: string): number | undefined;
}

/**
 * One account's submissions, late documents, reports, messages and notes, from the tap until the
 * server holds them. `submit` and each `send…` method resolve to whether the job was persisted.
 */
export function createQueue(parts: QueueParts) {
  const {jobs, drafts, files, getFileVersion} = parts;
  const steps = createSteps(parts);
  const sender = createSender(parts, steps);

  /** A job that cannot be persisted is still sent, which is also what frees the disk. */
  function enqueueJob(job: Job): Promise<boolean> {
    const listedIds = [...job.items.map(({media}) => media.id), ...job.texts.map(({id}) => id)];
    sender.abortTasks(task => task.job.fileId === job.fileId && !listedIds.includes(task.key));
    const isStored = jobs.put(job.fileId, job);
    sender.startDueTasks();
    return isStored;
  }

  /** The job of a received file, with whatever is already queued for it. */
  function getLateJob(fileId: string): Job {
    const job = jobs.read(fileId);
    return job?.step === 'reread'
      ? {...job, retry: INITIAL_RETRY_STATE}
      : createEmptyJob(fileId, 'reread');
  }

  /** A newer PDF for the same document or report replaces the one that is still queued. */
  async function enqueueLateItem(fileId: string, added: QueueItem): Promise<boolean> {
    const job = getLateJob(fileId);
    const replaced = job.items.find(item => getTargetId(item) === getTargetId(added));
    const isStored = await enqueueJob({
      ...job,
      items: [...job.items.filter(item => item !== replaced), added],
    });
    if (isStored && replaced && replaced.media.path !== added.media.path) {
      await files.remove(replaced.media.path);
    }
    return isStored;
  }

  /** A null `media` drops the item; a submission's document then becomes one to send later. */
  async function replaceItem(
    fileId: string,
    mediaId: string,
    media: LocalPdf | LocalPhoto | null,
  ): Promise<void> {
    const job = jobs.read(fileId);
    const item = job?.items.find(candidate => candidate.media.id === mediaId);
    if (!job || !item) {
      return;
    }
    const replacement = media && createReplacementItem(item, media);
    if (job.content) {
      const [isStored] = await Promise.all([
        enqueueJob(replaceInJob(job, item, replacement)),
        swapInDraft(drafts, fileId, item, media),
      ]);
      if (isStored) {
        await files.remove(item.media.path);
      }
    } else if (replacement) {
      await enqueueLateItem(fileId, replacement);
    } else {
      sender.abortTasks(({key}) => key === mediaId);
      await steps.removeLateItems(fileId, [item]);
    }
  }

  /** Needs the server, and rejects without it, only when a submit call went unanswered. */
  async function withdrawSubmission(fileId: string): Promise<WithdrawalOutcome> {
    if (jobs.read(fileId)?.mayBeReceived) {
      await steps.withdrawFile(fileId);
    }
    if (!drafts.read(fileId)) {
      return 'received';
    }
    if (!(await enqueueJob(createEmptyJob(fileId, 'withdraw')))) {
      // On a full disk the stored submission would otherwise be sent after a restart.
      await jobs.removeRecord(fileId);
    }
    return 'withdrawn';
  }

  function resetItem(fileId: string, item: QueueItem): QueueItem {
    const {target} = item;
    return {
      ...item,
      retry: INITIAL_RETRY_STATE,
      target:
        target.kind === 'report'
          ? {...target, expectedVersion: getFileVersion(fileId) ?? target.expectedVersion}
          : target,
    };
  }

  return {
    replace: replaceItem,
    stop: sender.stop,
    waitUntilIdle: sender.waitUntilIdle,

    async submit(draftId: string, content: FileContentInput): Promise<boolean> {
      const draft = drafts.read(draftId);
      const isRepeat = !draft || jobs.read(draftId)?.content;
      return isRepeat ? true : enqueueJob(createSubmission(draft, content));
    },

    sendDocument(fileId: string, document: DocumentTarget, pdf: LocalPdf): Promise<boolean> {
      const target: UploadTarget = {...document, kind: 'document', pages: pdf.pages};
      return enqueueLateItem(fileId, createItem(pdf, target));
    },

    sendReport: (fileId: string, pdf: LocalPdf, expectedVersion: number) =>
      enqueueLateItem(fileId, createItem(pdf, {kind: 'report', expectedVersion})),

    sendText(fileId: string, thread: Thread, text: string): Promise<boolean> {
      const job = getLateJob(fileId);
      const added = {id: newId(), thread, text, retry: INITIAL_RETRY_STATE};
      return enqueueJob({...job, texts: [...job.texts, added]});
    },

    dropText: (fileId: string, textId: string) => void steps.removeFromJob(fileId, [textId]),

    /** The directory in which to store a photo or PDF before passing it to the queue. */
    folderOf: (fileId: string) => (jobs.read(fileId)?.content ? drafts : jobs).folderOf(fileId),

    /** Retries the failed item or text `failedId`, or without it everything of the file that failed. */
    retry(fileId: string, failedId?: string): void {
      const isRetried = (id: string, {failure}: RetryState) => failure && (failedId ?? id) === id;
      void jobs.change(fileId, ({items, texts}) => ({
        retry: INITIAL_RETRY_STATE,
        items: items.map(item =>
          isRetried(item.media.id, item.retry) ? resetItem(fileId, item) : item,
        ),
        texts: texts.map(text =>
          isRetried(text.id, text.retry) ? {...text, retry: INITIAL_RETRY_STATE} : text,
        ),
      }));
      sender.startDueTasks();
    },

    /** Paused meanwhile, or the sender would rebuild and submit the draft that was just deleted. */
    takeBack: (fileId: string) => sender.withJobPaused(fileId, () => withdrawSubmission(fileId)),

    /** Deletes the local data that the server's `file` makes obsolete; null means erased. */
    async reconcileFile(fileId: string, file: ValuationFile | null): Promise<void> {
      const job = jobs.read(fileId);
      if (job?.step === 'reread' && (!file || file.status === 'deletion_requested')) {
        sender.abortTasks(task => task.job.fileId === fileId);
        const textIds = job.texts.map(({id}) => id);
        await Promise.all([
          steps.removeFromJob(fileId, textIds),
          steps.removeLateItems(fileId, job.items),
        ]);
      }
      if (file?.fileNumber && drafts.read(fileId)) {
        await steps.clearSubmission(fileId);
      }
    },

    /** Rewriting every job also persists those that a full disk rejected earlier. */
    resume(isOnline: boolean): void {
      for (const fileId of Object.keys(jobs.store.getState().jobs)) {
        void jobs.change(fileId, ({retry, items, texts}) => ({
          retry: clearTransientFailure(retry),
          items: items.map(item => ({...item, retry: clearTransientFailure(item.retry)})),
          texts: texts.map(text => ({...text, retry: clearTransientFailure(text.retry)})),
        }));
      }
      sender.resume(isOnline);
      void jobs.reloadUnreadable().then(sender.startDueTasks);
    },
  };
}
