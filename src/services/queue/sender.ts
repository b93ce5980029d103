import {Unreachable, type Backend} from '../../api/backend';
import type {QueueItem, SendFailure} from '../../types/queue.types';
import type {Clock} from '../../utils/clock';
import {watchLink} from './link';
import {hasRoomFor, tasksOf, type Task} from './schedule';
import {recoveryFrom, type StepParts, type Steps} from './steps';
import {afterAttempt, failureOf, isPassing, requestedPause, waitLeft} from './tries';
import {uploadItem} from './upload';

/** A background wake lasts half a minute, so a retry further off than this is left to the next. */
const WORTH_WAITING_MS = 10_000;

export interface SenderParts extends StepParts {
  /** Without a token, for asking whether the server is there. */
  backend: Backend;
  clock: Clock;
  onGivenUp(fileId: string, failure: SendFailure, error: unknown): void;
}

interface Running {
  task: Task;
  request: AbortController;
  ended: Promise<void>;
}

/** Works through the stored jobs for as long as the link is up. */
export function createSender(parts: SenderParts, steps: Steps) {
  const {backend, jobs, clock, onGivenUp} = parts;
  const running = new Map<string, Running>();
  const idleListeners: (() => void)[] = [];
  let isActive = false;
  let pausedUntil = 0;
  let cancelTimer: (() => void) | undefined;

  const link = watchLink(backend, clock, isLinkUp => {
    jobs.store.setState({isLinkUp});
    pump();
  });

  async function upload(fileId: string, item: QueueItem, signal: AbortSignal): Promise<void> {
    const {id, sizeBytes} = item.media;
    jobs.setBytesSent(id, 0);
    try {
      await uploadItem(parts, fileId, item, {
        signal,
        onProgress(bytes) {
          jobs.setBytesSent(id, Math.min(bytes, sizeBytes));
          pump();
        },
      });
      if (!signal.aborted) {
        void jobs.changeItem(fileId, id, () => ({isUploaded: true}));
      }
    } finally {
      jobs.setBytesSent(id, undefined);
    }
  }

  async function recordFailure(
    {job: {fileId}, item, tries}: Task,
    error: unknown,
    signal: AbortSignal,
  ): Promise<void> {
    // Only a server that answers can use up an attempt.
    const isOutage = !signal.aborted && error instanceof Unreachable && !(await link.check());
    const job = jobs.read(fileId);
    if (isOutage || signal.aborted || !job) {
      return;
    }
    const recovery = recoveryFrom(error, job);
    const next = afterAttempt(
      tries,
      error,
      recovery !== undefined || isPassing(failureOf(error)),
      clock,
    );
    pausedUntil = Math.max(pausedUntil, clock.now() + requestedPause(error));
    void jobs.change(fileId, () => ({...recovery, ...(!item && {tries: next})}));
    if (item) {
      void jobs.changeItem(fileId, item.media.id, () => ({tries: next}));
    }
    if (next.failure) {
      onGivenUp(fileId, next.failure, error);
    }
  }

  function start(task: Task): void {
    const request = new AbortController();
    const {signal} = request;
    const ended = (
      task.item ? upload(task.job.fileId, task.item, signal) : steps.run(task.job, signal)
    )
      .catch((error: unknown) => recordFailure(task, error, signal))
      .finally(() => {
        running.delete(task.key);
        pump();
      });
    running.set(task.key, {task, request, ended});
  }

  function mayStart({item}: Task): boolean {
    const uploads = [...running.values()].flatMap(({task}) => task.item ?? []);
    return !item || hasRoomFor(item, uploads, jobs.store.getState().bytesSent);
  }

  function pump(): void {
    cancelTimer?.();
    const state = jobs.store.getState();
    const tasks = isActive && state.isLinkUp ? Object.values(state.jobs).flatMap(tasksOf) : [];
    let shortestWait = Infinity;
    for (const task of tasks.filter(({key}) => !running.has(key))) {
      const wait = waitLeft(Math.max(task.tries.retryAt, pausedUntil), clock);
      if (wait > 0) {
        shortestWait = Math.min(shortestWait, wait);
      } else if (mayStart(task)) {
        start(task);
      }
    }
    if (shortestWait < Infinity) {
      cancelTimer = clock.after(shortestWait, pump);
    }
    if (running.size === 0 && shortestWait > WORTH_WAITING_MS) {
      idleListeners.splice(0).forEach(listener => listener());
    }
  }

  /** An aborted task changes nothing, and starts again if its job still wants it. */
  function abort(isMeant: (task: Task) => boolean): void {
    [...running.values()].filter(({task}) => isMeant(task)).forEach(({request}) => request.abort());
  }

  return {
    pump,
    abort,

    resume(isOnline: boolean): void {
      isActive = true;
      link.reset(isOnline);
      abort(() => !isOnline);
    },

    async stop(): Promise<void> {
      isActive = false;
      link.reset(false);
      abort(() => true);
      await Promise.all([...running.values()].map(({ended}) => ended));
    },

    /** Resolves once nothing more can be sent for now. */
    whenIdle: () =>
      new Promise<void>(resolve => {
        idleListeners.push(resolve);
        pump();
      }),
  };
}
