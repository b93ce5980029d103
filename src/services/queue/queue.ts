import type {FileContentInput} from '@heemfolio/contract';
import type {LocalPdf, LocalPhoto} from '../../types/media.types';
import type {DocumentPlace, Job, QueueItem, UploadTarget} from '../../types/queue.types';
import {amended, emptyJob, itemOf, placeOf, submissionOf} from './jobs';
import {createSender, type SenderParts} from './sender';
import {createSteps} from './steps';
import {swapInDraft} from './swapInDraft';
import {UNTRIED, revived} from './tries';

interface QueueParts extends SenderParts {
  /** The file's version as the expert now sees it. */
  versionOf(fileId: string): number | undefined;
}

/** One account's submissions, late documents and reports, from the tap until the server holds them. */
export function createQueue(parts: QueueParts) {
  const {jobs, drafts, files, versionOf} = parts;
  const steps = createSteps(parts);
  const sender = createSender(parts, steps);

  /** A job that the phone cannot store is still sent, which is also what frees its disk. */
  function enqueue(job: Job): Promise<boolean> {
    sender.abort(
      ({job: {fileId}, item}) =>
        fileId === job.fileId && !job.items.some(({media}) => media.id === item?.media.id),
    );
    const stored = jobs.put(job.fileId, job);
    sender.pump();
    return stored;
  }

  /** A newer PDF for the same document or report replaces the one that still waits. */
  async function enqueueLate(
    fileId: string,
    pdf: LocalPdf,
    target: UploadTarget,
  ): Promise<boolean> {
    const job = jobs.read(fileId) ?? emptyJob(fileId, 'reread');
    const added = itemOf(pdf, target);
    const replaced = job.items.find(item => placeOf(item) === placeOf(added));
    const isStored = await enqueue({
      ...job,
      tries: UNTRIED,
      items: [...job.items.filter(item => item !== replaced), added],
    });
    if (replaced && replaced.media.path !== pdf.path) {
      await files.remove(replaced.media.path);
    }
    return isStored;
  }

  /** Without a replacement the item is left out; a submission's document becomes one to send later. */
  async function replace(
    fileId: string,
    mediaId: string,
    replacement: LocalPdf | LocalPhoto | null,
  ): Promise<void> {
    const job = jobs.read(fileId);
    const item = job?.items.find(({media}) => media.id === mediaId);
    if (!job || !item) {
      return;
    }
    if (job.content) {
      const swapped = swapInDraft(drafts, fileId, item, replacement);
      const draft = drafts.read(fileId);
      await Promise.all([swapped, draft && enqueue(amended(job, draft, job.content))]);
      await files.remove(item.media.path);
    } else if (replacement && 'pages' in replacement) {
      const {target} = item;
      await enqueueLate(
        fileId,
        replacement,
        target.kind === 'document' ? {...target, pages: replacement.pages} : target,
      );
    } else {
      sender.abort(({key}) => key === mediaId);
      await steps.release(fileId, [item]);
    }
  }

  function retried(fileId: string, item: QueueItem): QueueItem {
    const {target} = item;
    return {
      ...item,
      tries: UNTRIED,
      target:
        target.kind === 'report'
          ? {...target, expectedVersion: versionOf(fileId) ?? target.expectedVersion}
          : target,
    };
  }

  return {
    replace,
    stop: sender.stop,
    whenIdle: sender.whenIdle,

    /** Like the other two ways in, it tells whether the job will outlive a restart. */
    async submit(draftId: string, content: FileContentInput): Promise<boolean> {
      const draft = drafts.read(draftId);
      const isRepeat = !draft || jobs.read(draftId)?.content;
      return isRepeat ? true : enqueue(submissionOf(draft, content));
    },

    sendDocument: (
      fileId: string,
      {documentId, docType, otherKind, title}: DocumentPlace,
      pdf: LocalPdf,
    ) =>
      enqueueLate(fileId, pdf, {
        kind: 'document',
        documentId,
        docType,
        otherKind,
        title,
        pages: pdf.pages,
      }),

    sendReport: (fileId: string, pdf: LocalPdf, expectedVersion: number) =>
      enqueueLate(fileId, pdf, {kind: 'report', expectedVersion}),

    /** Where to put a photo or PDF before handing it to the queue. */
    folderOf: (fileId: string) => (jobs.read(fileId)?.content ? drafts : jobs).folderOf(fileId),

    /** Tries one failed item again, or else everything of the file that failed. */
    retry(fileId: string, mediaId?: string): void {
      void jobs.change(fileId, ({items}) => ({
        tries: UNTRIED,
        items: items.map(item =>
          item.tries.failure && (mediaId ?? item.media.id) === item.media.id
            ? retried(fileId, item)
            : item,
        ),
      }));
      sender.pump();
    },

    /** Needs the server, and rejects without it, only when a submit call went unanswered. */
    async takeBack(fileId: string): Promise<'withdrawn' | 'received'> {
      const job = jobs.read(fileId);
      if (job?.mayBeReceived) {
        await steps.withdraw(fileId);
      }
      if (!drafts.read(fileId)) {
        return 'received';
      }
      await enqueue(emptyJob(fileId, 'withdraw'));
      return 'withdrawn';
    },

    /** Drops the late documents or the report of a file that takes no more. */
    async cancelLate(fileId: string): Promise<void> {
      const job = jobs.read(fileId);
      if (job?.step === 'reread') {
        sender.abort(task => task.job.fileId === fileId);
        await steps.release(fileId, job.items);
      }
    },

    resume(isOnline: boolean): void {
      const failedJobs = Object.values(jobs.store.getState().jobs).filter(job =>
        [job, ...job.items].some(({tries}) => tries.failure),
      );
      for (const {fileId} of failedJobs) {
        void jobs.change(fileId, ({tries, items}) => ({
          tries: revived(tries),
          items: items.map(item => ({...item, tries: revived(item.tries)})),
        }));
      }
      sender.resume(isOnline);
    },
  };
}
