import {DAY_MS} from './time';

export const RETENTION = {
  fileMonths: 24,
  idleAccountMonths: 24,
  idleSessionDays: 90,
  warningDays: 30,
  deletionGraceDays: 3,
  serverDraftDays: 30,
} as const;

/** A day that the target month lacks becomes its last day, so a deadline is never overshot. */
export function addMonths(instant: Date, months: number): Date {
  const result = new Date(instant);
  result.setUTCMonth(result.getUTCMonth() + months);
  if (result.getUTCDate() !== instant.getUTCDate()) {
    result.setUTCDate(0);
  }
  return result;
}

export function addSessionLifetime(lastUsedAt: Date): Date {
  return new Date(lastUsedAt.getTime() + RETENTION.idleSessionDays * DAY_MS);
}

export function purgeDateFor(submittedAt: Date): Date {
  return addMonths(submittedAt, RETENTION.fileMonths);
}

/** A deletion request never postpones the purge. */
export function eraseDateAfterRequest(requestedAt: Date, purgeAt: Date | null): Date {
  const afterGrace = requestedAt.getTime() + RETENTION.deletionGraceDays * DAY_MS;
  return new Date(Math.min(afterGrace, purgeAt?.getTime() ?? Infinity));
}
