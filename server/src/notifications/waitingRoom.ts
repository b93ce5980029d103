import type {Context} from '../context';
import {PUSH_SIGNAL} from './push';

interface Seat {
  /** True once there may be news, also if it came since the last call; false when the wait is over. */
  wait(): Promise<boolean>;
  leave(): void;
}

/** Where long polls wait: a timer and a callback each, and no database connection. */
export function createWaitingRoom({signals, stopping}: Pick<Context, 'signals' | 'stopping'>) {
  const wakersByUser = new Map<string, Set<() => void>>();
  const wakeEach = (wakers?: Set<() => void>) => wakers?.forEach(wake => wake());
  const wakeEveryone = () => wakersByUser.forEach(wakeEach);

  signals.on(PUSH_SIGNAL, userIds =>
    userIds.split(',').forEach(userId => wakeEach(wakersByUser.get(userId))),
  );
  signals.onReconnect(wakeEveryone);
  stopping.addEventListener('abort', wakeEveryone);

  function enter(userId: string, waitMs: number): Seat {
    const wakers = wakersByUser.get(userId) ?? new Set();
    let resolveWoken: () => void;
    const untilWoken = () => new Promise<void>(resolve => (resolveWoken = resolve));
    let woken = untilWoken();
    const wake = () => resolveWoken();
    const timer = setTimeout(leave, waitMs);
    wakersByUser.set(userId, wakers.add(wake));

    function leave(): void {
      clearTimeout(timer);
      if (wakers.delete(wake) && wakers.size === 0) {
        wakersByUser.delete(userId);
      }
      wake();
    }

    const isOver = () => stopping.aborted || !wakers.has(wake);

    async function wait(): Promise<boolean> {
      if (!isOver()) {
        await woken;
        woken = untilWoken();
      }
      return !isOver();
    }

    return {wait, leave};
  }

  return {enter};
}
