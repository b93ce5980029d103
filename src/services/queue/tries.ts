import {HOUR_MS, Refusal} from '@heemfolio/contract';
import {Unreachable} from '../../api/backend';
import type {SendFailure, Tries} from '../../types/queue.types';
import type {Clock} from '../../utils/clock';

export const MOST_ATTEMPTS = 5;
const FIRST_BACKOFF_MS = 1_000;

export const UNTRIED: Tries = {attempts: 0, retryAt: 0, failure: null};

const PASSING_CAUSES: readonly SendFailure['cause'][] = [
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

/** The photo or PDF is no longer on the phone as it was added. */
export class CopyLost extends Error {}

export function failureOf(error: unknown): SendFailure {
  if (error instanceof Refusal) {
    return {cause: error.code, fields: error.details.fields};
  }
  if (error instanceof CopyLost) {
    return {cause: 'copy_lost'};
  }
  return {cause: error instanceof Unreachable ? 'unreachable' : 'unexpected'};
}

export function isPassing(failure: SendFailure): boolean {
  return PASSING_CAUSES.includes(failure.cause);
}

/** How long the server asked to be left alone. */
export function requestedPause(error: unknown): number {
  const seconds = error instanceof Refusal ? (error.details.retryAfterSeconds ?? 0) : 0;
  return Math.min(seconds * 1_000, HOUR_MS);
}

export function afterAttempt(tries: Tries, error: unknown, mayRetry: boolean, clock: Clock): Tries {
  const attempts = tries.attempts + 1;
  const isOver = !mayRetry || attempts >= MOST_ATTEMPTS;
  const backoff = isOver ? 0 : clock.jitter(FIRST_BACKOFF_MS * 2 ** tries.attempts);
  return {
    attempts,
    retryAt: clock.now() + Math.max(backoff, requestedPause(error)),
    failure: isOver ? failureOf(error) : null,
  };
}

/** What failed for a passing cause gets one more attempt whenever the queue resumes. */
export function revived(tries: Tries): Tries {
  return tries.failure && isPassing(tries.failure) ? {...tries, failure: null} : tries;
}

/** A wait longer than any that the queue sets means that the phone's clock was put back. */
export function waitLeft(until: number, clock: Clock): number {
  const wait = until - clock.now();
  return wait > HOUR_MS ? 0 : Math.max(wait, 0);
}
