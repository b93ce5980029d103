import type {UploadState} from '@heemfolio/contract';
import type {JobState} from '../../stores/job.store';
import type {Job, QueueItem, QueuedText, Sending, SendingText} from '../../types/queue.types';
import {isTransient} from './retry';

type Activity = Pick<JobState, 'bytesSent' | 'isLinkUp'>;

function stateOf(item: QueueItem, {bytesSent}: Activity): UploadState {
  if (item.isUploaded) {
    return 'uploaded';
  }
  if (item.retry.failure) {
    return 'failed';
  }
  return item.media.id in bytesSent ? 'uploading' : 'local';
}

function getStatus(hasFailed: boolean, isLinkUp: boolean): Sending['status'] {
  if (hasFailed) {
    return 'failed';
  }
  return isLinkUp ? 'sending' : 'waiting';
}

export function toSendingText(
  {id, text, retry: {failure}}: QueuedText,
  isLinkUp: boolean,
): SendingText {
  return {
    id,
    text,
    status: getStatus(failure !== null, isLinkUp),
    failure,
    isRefused: failure !== null && !isTransient(failure),
  };
}

export function sendingOf(job: Job, activity: Activity): Sending {
  const photoCount = job.items.filter(({target}) => target.kind === 'photo').length;
  const totalBytes = job.items.reduce((sum, {media}) => sum + media.sizeBytes, 0);
  const sentBytes = job.items.reduce(
    (sum, {media, isUploaded}) =>
      sum + (isUploaded ? media.sizeBytes : (activity.bytesSent[media.id] ?? 0)),
    0,
  );
  const hasFailed = [job, ...job.items].some(({retry}) => retry.failure);

  return {
    fileId: job.fileId,
    isSubmission: job.content !== null,
    status: getStatus(hasFailed, activity.isLinkUp),
    failure: job.retry.failure,
    items: job.items.map(item => {
      const {
        media,
        target,
        retry: {failure},
      } = item;
      return {
        id: media.id,
        target,
        sizeBytes: media.sizeBytes,
        state: stateOf(item, activity),
        failure,
        // A report that met a changed file can go again once the expert has seen the change.
        isRefused: failure !== null && !isTransient(failure) && failure.cause !== 'stale_version',
        canDrop: target.kind !== 'photo' || photoCount > 1,
      };
    }),
    sentCount: job.items.filter(item => item.isUploaded).length,
    fraction: totalBytes === 0 ? 0 : sentBytes / totalBytes,
  };
}
