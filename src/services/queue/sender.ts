import {Refusal} from '@heemfolio/contract';
import type {Backend} from '../../api/backend';
import type {QueueItem, SendFailure} from '../../types/queue.types';
import type {Clock} from '../../utils/clock';
import {isOutageError, watchLink} from './link';
import {countFailedAttempt, getRemainingDelayMs, getRetryAfterMs} from './retry';
import {hasCapacityFor, listTasks, type Task} from './schedule';
import {planRecovery, type StepParts, type Steps} from './steps';
import {uploadItem} from './upload';

/** A background wake lasts 30 s, so a retry due later than this does not delay `waitUntilIdle`. */
const IDLE_THRESHOLD_MS = 10_000;

export interface SenderParts extends StepParts {
  /** Unauthenticated, for health probes. */
  backend: Backend;
  clock: Clock;
  /** Called after a permanent refusal or the last attempt. */
  onFinalFailure(fileId: string, failure: SendFailure, error: unknown): void;
}

interface RunningTask {
  task: Task;
  request: AbortController;
  completion: Promise<void>;
}

/** Runs the tasks of the stored jobs while the link is up. */
export function createSender(parts: SenderParts, steps: Steps) {
  const {backend, jobs, clock, onFinalFailure} = parts;
  const running = new Map<string, RunningTask>();
  const pausedFileIds = new Set<string>();
  const idleListeners: (() => void)[] = [];
  let isActive = false;
  /** A Retry-After applies to every task. */
  let throttledUntil = 0;
  let cancelTimer: (() => void) | undefined;

  const link = watchLink(backend, clock, isLinkUp => {
    jobs.store.setState({isLinkUp});
    startDueTasks();
  });

  async function upload(fileId: string, item: QueueItem, signal: AbortSignal): Promise<void> {
    const {id, sizeBytes} = item.media;
    jobs.setBytesSent(id, 0);
    try {
      await uploadItem(parts, fileId, item, {
        signal,
        onProgress(bytes) {
          jobs.setBytesSent(id, Math.min(bytes, sizeBytes));
          startDueTasks();
        },
      });
      if (!signal.aborted) {
        void jobs.changeItem(fileId, id, () => ({isUploaded: true}));
      }
    } finally {
      jobs.setBytesSent(id, undefined);
    }
  }

  async function recordFailure(task: Task, error: unknown, signal: AbortSignal): Promise<void> {
    const {fileId} = task.job;
    const throttleMs = Math.max(getRemainingDelayMs(throttledUntil, clock), getRetryAfterMs(error));
    throttledUntil = throttleMs > 0 ? clock.now() + throttleMs : 0;
    // A failure counts as an attempt only while the server is healthy.
    const isOutage = !signal.aborted && isOutageError(error) && !(await link.check());
    const job = jobs.read(fileId);
    if (isOutage || signal.aborted || !job) {
      return;
    }

    const recovery = planRecovery(error, job);
    if (recovery) {
      // The job's other uploads were addressed to the server draft that is about to be rebuilt.
      abortTasks(other => other.job.fileId === fileId);
      void jobs.change(fileId, () => recovery);
    }
    const cause = recovery ? new Refusal('items_missing') : error;
    const retry = countFailedAttempt(task.retry, cause, clock);
    if (task.item) {
      void jobs.changeItem(fileId, task.item.media.id, () => ({retry}));
    } else if (task.text) {
      void jobs.setTextRetry(fileId, task.text.id, retry);
    } else {
      void jobs.change(fileId, () => ({retry}));
    }
    if (retry.failure) {
      onFinalFailure(fileId, retry.failure, error);
    }
  }

  function runTask({job, item, text}: Task, signal: AbortSignal): Promise<void> {
    if (item) {
      return upload(job.fileId, item, signal);
    }
    return text ? steps.postText(job.fileId, text, signal) : steps.runStep(job, signal);
  }

  function startTask(task: Task): void {
    const request = new AbortController();
    const {signal} = request;
    const completion = runTask(task, signal)
      .catch((error: unknown) => recordFailure(task, error, signal))
      .finally(() => {
        running.delete(task.key);
        startDueTasks();
      });
    running.set(task.key, {task, request, completion});
  }

  function canStart({item}: Task): boolean {
    const uploads = [...running.values()].flatMap(({task}) => task.item ?? []);
    return !item || hasCapacityFor(item, uploads, jobs.store.getState().bytesSent);
  }

  function listPendingTasks(): Task[] {
    const state = jobs.store.getState();
    if (!isActive || !state.isLinkUp) {
      return [];
    }
    return Object.values(state.jobs)
      .filter(({fileId}) => !pausedFileIds.has(fileId))
      .flatMap(listTasks)
      .filter(({key}) => !running.has(key));
  }

  function startDueTasks(): void {
    cancelTimer?.();
    let minDelayMs = Infinity;
    for (const task of listPendingTasks()) {
      const delayMs = getRemainingDelayMs(Math.max(task.retry.retryAt, throttledUntil), clock);
      if (delayMs > 0) {
        minDelayMs = Math.min(minDelayMs, delayMs);
      } else if (canStart(task)) {
        startTask(task);
      }
    }
    if (minDelayMs < Infinity) {
      cancelTimer = clock.after(minDelayMs, startDueTasks);
    }
    if (running.size === 0 && minDelayMs > IDLE_THRESHOLD_MS) {
      idleListeners.splice(0).forEach(listener => listener());
    }
  }

  /** An aborted task changes no state, and restarts if its job still lists it. */
  function abortTasks(predicate: (task: Task) => boolean): void {
    for (const {task, request} of running.values()) {
      if (predicate(task)) {
        request.abort();
      }
    }
  }

  return {
    startDueTasks,
    abortTasks,

    resume(isOnline: boolean): void {
      isActive = true;
      link.reset(isOnline);
      abortTasks(() => !isOnline);
    },

    async stop(): Promise<void> {
      isActive = false;
      link.reset(false);
      abortTasks(() => true);
      await Promise.all([...running.values()].map(({completion}) => completion));
    },

    /** Aborts the tasks of `fileId`, and starts none until `operation` has settled. */
    async withJobPaused<Result>(fileId: string, operation: () => Promise<Result>): Promise<Result> {
      pausedFileIds.add(fileId);
      abortTasks(task => task.job.fileId === fileId);
      try {
        return await operation();
      } finally {
        pausedFileIds.delete(fileId);
        startDueTasks();
      }
    },

    /** Resolves once no task is running or due within IDLE_THRESHOLD_MS. */
    waitUntilIdle: () =>
      new Promise<void>(resolve => {
        idleListeners.push(resolve);
        startDueTasks();
      }),
  };
}
