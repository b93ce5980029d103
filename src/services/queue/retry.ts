import {HOUR_MS, Refusal} from '@heemfolio/contract';
import {Unreachable} from '../../api/backend';
import type {RetryState, SendFailure} from '../../types/queue.types';
import type {Clock} from '../../utils/clock';

const MAX_ATTEMPTS = 5;
const INITIAL_BACKOFF_MS = 1_000;
const MAX_DELAY_MS = HOUR_MS;

export const INITIAL_RETRY_STATE: RetryState = {attempts: 0, retryAt: 0, failure: null};

const TRANSIENT_CAUSES: readonly SendFailure['cause'][] = [
  'unreachable',
  'unexpected',
  'internal',
  'unavailable',
  'rate_limited',
  'unauthenticated',
  'session_ended',
  'malformed_request',
  'malformed_json',
  'malformed_multipart',
  'checksum_mismatch',
  'items_missing',
];

/** The local photo or PDF is missing, or differs from its recorded size or hash. */
export class LocalCopyError extends Error {}

function toSendFailure(error: unknown): SendFailure {
  if (error instanceof Refusal) {
    return {cause: error.code, fields: error.details.fields};
  }
  if (error instanceof LocalCopyError) {
    return {cause: 'copy_lost'};
  }
  return {cause: error instanceof Unreachable ? 'unreachable' : 'unexpected'};
}

export function isTransient(failure: SendFailure): boolean {
  return TRANSIENT_CAUSES.includes(failure.cause);
}

/** The response's Retry-After, or 0 without one. */
export function getRetryAfterMs(error: unknown): number {
  const seconds = error instanceof Refusal ? (error.details.retryAfterSeconds ?? 0) : 0;
  return Math.min(seconds * 1_000, MAX_DELAY_MS);
}

export function countFailedAttempt(previous: RetryState, error: unknown, clock: Clock): RetryState {
  const failure = toSendFailure(error);
  const attempts = previous.attempts + 1;
  const isFinal = !isTransient(failure) || attempts >= MAX_ATTEMPTS;
  const backoffMs = isFinal ? 0 : clock.jitter(INITIAL_BACKOFF_MS * 2 ** previous.attempts);
  return {
    attempts,
    retryAt: clock.now() + Math.max(backoffMs, getRetryAfterMs(error)),
    failure: isFinal ? failure : null,
  };
}

/** Keeps the attempt count, so each call allows exactly one more attempt. */
export function clearTransientFailure(retry: RetryState): RetryState {
  return retry.failure && isTransient(retry.failure) ? {...retry, failure: null} : retry;
}

/** A delay above MAX_DELAY_MS means that the device clock was set back, and counts as elapsed. */
export function getRemainingDelayMs(dueAt: number, clock: Clock): number {
  const delayMs = dueAt - clock.now();
  return delayMs > MAX_DELAY_MS ? 0 : Math.max(delayMs, 0);
}
