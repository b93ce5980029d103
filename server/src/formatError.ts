import {DrizzleQueryError} from 'drizzle-orm';

/** Formats `error` and its causes for the operator's terminal. */
export function formatError(error: unknown): string {
  if (!(error instanceof Error)) {
    return String(error);
  }
  if (error instanceof DrizzleQueryError) {
    // Its own message contains the query parameters, which can be personal data.
    return `A query failed: ${formatError(error.cause)}`;
  }
  const reason = error.message || (error as NodeJS.ErrnoException).code || error.name;
  return error.cause ? `${reason}: ${formatError(error.cause)}` : reason;
}
