import {setImmediate as flushMicrotasks} from 'node:timers/promises';
import {vi} from 'vitest';

const START_TIME = Date.parse('2027-03-15T09:00:00Z');
const MAX_EVENTS_PER_WAIT = 10_000;

interface Timer {
  dueAt: number;
  callback(): unknown;
}

/**
 * A discrete-event clock, which also sets `Date`. It fires one timer at a time and awaits the
 * callback, so a run is deterministic even where a callback does real asynchronous work.
 */
export function createVirtualClock(random: () => number = () => 1) {
  const timers = new Set<Timer>();
  let now = START_TIME;
  vi.setSystemTime(now);

  function setTime(time: number): void {
    now = time;
    vi.setSystemTime(now);
  }

  /** Returns false if no timer is due by `deadline`. */
  async function fireNextTimer(deadline = Infinity): Promise<boolean> {
    let next: Timer | undefined;
    for (const timer of timers) {
      if (timer.dueAt <= deadline && timer.dueAt < (next?.dueAt ?? Infinity)) {
        next = timer;
      }
    }
    if (next) {
      timers.delete(next);
      setTime(next.dueAt);
      await next.callback();
      await flushMicrotasks();
    }
    return next !== undefined;
  }

  async function advanceUntil(condition: () => unknown): Promise<void> {
    await flushMicrotasks();
    for (let eventCount = 0; !condition(); eventCount++) {
      if (eventCount === MAX_EVENTS_PER_WAIT || !(await fireNextTimer())) {
        throw new Error(`Condition still false after ${eventCount} events: ${condition}`);
      }
    }
  }

  return {
    now: () => now,
    jitter: (delayMs: number) => (delayMs * (1 + random())) / 2,
    after(delayMs: number, callback: () => unknown): () => void {
      const timer = {dueAt: now + Math.ceil(delayMs), callback};
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    fireNextTimer,
    advanceUntil,

    async advanceBy(durationMs: number): Promise<void> {
      const deadline = now + durationMs;
      await flushMicrotasks();
      while (await fireNextTimer(deadline)) {
        // Each timer may schedule further ones before the deadline.
      }
      setTime(deadline);
    },

    async advanceUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
      let isSettled = false;
      void Promise.allSettled([promise]).then(() => (isSettled = true));
      await advanceUntil(() => isSettled);
      return promise;
    },
  };
}

export type VirtualClock = ReturnType<typeof createVirtualClock>;
