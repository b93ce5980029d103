import {CALLS, LONGEST_WAIT_SECONDS, type CallName} from '@heemfolio/contract';
import type {Clock} from '../utils/clock';
import {onAbort} from '../utils/onAbort';
import {intercept, type Backend} from './backend';

const CALL_SILENCE_MS = 25_000;
/** Longer, since the system's buffers still drain after the last progress report. */
const TRANSFER_SILENCE_MS = 60_000;

function longestSilence(name: CallName): number {
  if (name === 'listNotifications') {
    return LONGEST_WAIT_SECONDS * 1_000 + CALL_SILENCE_MS;
  }
  return 'transfer' in CALLS[name] ? TRANSFER_SILENCE_MS : CALL_SILENCE_MS;
}

/** Limits silence instead of total time, so that a slow upload that still moves is never cut. */
export function abortWhenStalled(backend: Backend, clock: Clock): Backend {
  return intercept(backend, async (send, {signal, onProgress}, name) => {
    const request = new AbortController();
    const abort = () => request.abort();
    const stopListening = onAbort(signal, abort);
    let cancelTimer = clock.after(longestSilence(name), abort);
    let isOver = false;
    try {
      return await send({
        signal: request.signal,
        onProgress(bytes) {
          if (!isOver) {
            cancelTimer();
            cancelTimer = clock.after(longestSilence(name), abort);
            onProgress?.(bytes);
          }
        },
      });
    } finally {
      isOver = true;
      cancelTimer();
      stopListening();
    }
  });
}
