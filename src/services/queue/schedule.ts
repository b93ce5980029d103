import {MB} from '@heemfolio/contract';
import type {Job, QueueItem, QueuedText, RetryState} from '../../types/queue.types';

const MAX_CONCURRENT_UPLOADS = 3;
/** A large item keeps half the bandwidth, so that it is exposed to outages for less time. */
const MAX_CONCURRENT_UPLOADS_WITH_LARGE_ITEM = 2;
/**
 * Only one item above this size uploads at a time: iOS holds each request body in memory, and a
 * dropped connection discards the progress of everything in flight.
 */
const LARGE_ITEM_BYTES = 2 * MB;
/**
 * The next upload starts when the running ones have this little left to send. That keeps the wire
 * busy across round trips, while a cut connection loses hardly more than one item's progress.
 */
const OVERLAP_BYTES = MB;

/** One item's upload, one text's request or, with neither, the job's step. */
export interface Task {
  key: string;
  job: Job;
  item?: QueueItem;
  text?: QueuedText;
  retry: RetryState;
}

function isStepReady({step, items}: Job): boolean {
  if (step === 'submit') {
    return items.every(item => item.isUploaded);
  }
  return step !== 'reread' || items.some(item => item.isUploaded);
}

/**
 * Texts are sent one at a time, which keeps their order. They wait for a queued report, because
 * each raises the file's version and would make the report's `expectedVersion` stale.
 */
function findNextText({items, texts}: Job): QueuedText | undefined {
  const isReportPending = items.some(
    ({target, isUploaded, retry}) => target.kind === 'report' && !isUploaded && !retry.failure,
  );
  return isReportPending ? undefined : texts.find(({retry}) => !retry.failure);
}

/** What a job can do next, whatever the network and the time. */
export function listTasks(job: Job): Task[] {
  const step = isStepReady(job) ? [{key: job.fileId, job, retry: job.retry}] : [];
  const uploads = (job.step === 'save' ? [] : job.items)
    .filter(item => !item.isUploaded)
    .map(item => ({key: item.media.id, job, item, retry: item.retry}));
  const text = findNextText(job);
  const textRequest = text ? [{key: text.id, job, text, retry: text.retry}] : [];
  return [...step, ...textRequest, ...uploads].filter(task => !task.retry.failure);
}

function isLargeItem({media}: QueueItem): boolean {
  return media.sizeBytes > LARGE_ITEM_BYTES;
}

export function hasCapacityFor(
  item: QueueItem,
  running: QueueItem[],
  bytesSent: Record<string, number>,
): boolean {
  const remainingBytes = running.reduce(
    (sum, {media}) => sum + media.sizeBytes - (bytesSent[media.id] ?? 0),
    0,
  );
  const largeItemCount = [...running, item].filter(isLargeItem).length;
  const maxUploads =
    largeItemCount > 0 ? MAX_CONCURRENT_UPLOADS_WITH_LARGE_ITEM : MAX_CONCURRENT_UPLOADS;
  return running.length < maxUploads && remainingBytes <= OVERLAP_BYTES && largeItemCount <= 1;
}
