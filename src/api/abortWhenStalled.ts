import {
  CALLS,
  LONGEST_WAIT_SECONDS,
  MB,
  type CallDefinition,
  type CallName,
} from '@heemfolio/contract';
import type {Clock} from '../utils/clock';
import {onAbort} from '../utils/onAbort';
import {intercept, type Backend} from './backend';

const CALL_IDLE_TIMEOUT_MS = 25_000;
const TRANSFER_IDLE_TIMEOUT_MS = 60_000;
// Upload progress counts the bytes written to the socket's send buffer, which can hold a whole
// photo. On a weak signal that buffer drains for minutes without any progress event.
const SEND_BUFFER_BYTES = MB;
/** 40 kbit/s. */
const MIN_UPLOAD_BYTES_PER_MS = 5;

function getIdleTimeoutMs(name: CallName, transferredBytes: number): number {
  if (name === 'listNotifications') {
    return LONGEST_WAIT_SECONDS * 1_000 + CALL_IDLE_TIMEOUT_MS;
  }
  const {transfer}: CallDefinition = CALLS[name];
  if (transfer === 'upload') {
    const bufferedBytes = Math.min(transferredBytes, SEND_BUFFER_BYTES);
    return TRANSFER_IDLE_TIMEOUT_MS + bufferedBytes / MIN_UPLOAD_BYTES_PER_MS;
  }
  return transfer ? TRANSFER_IDLE_TIMEOUT_MS : CALL_IDLE_TIMEOUT_MS;
}

/** Limits idle time instead of total time, so that a slow transfer that progresses is never aborted. */
export function abortWhenStalled(backend: Backend, clock: Clock): Backend {
  return intercept(backend, async (send, {signal, onProgress}, name) => {
    const request = new AbortController();
    const abort = () => request.abort();
    const stopListening = onAbort(signal, abort);
    let cancelTimer = clock.after(getIdleTimeoutMs(name, 0), abort);
    let isSettled = false;
    try {
      return await send({
        signal: request.signal,
        onProgress(bytes) {
          if (!isSettled) {
            cancelTimer();
            cancelTimer = clock.after(getIdleTimeoutMs(name, bytes), abort);
            onProgress?.(bytes);
          }
        },
      });
    } finally {
      isSettled = true;
      cancelTimer();
      stopListening();
    }
  });
}
