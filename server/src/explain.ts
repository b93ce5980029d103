/** An error and its causes in one line, for the operator's terminal. */
export function explain(error: unknown): string {
  if (!(error instanceof Error)) {
    return String(error);
  }
  const reason = error.message || (error as NodeJS.ErrnoException).code || error.name;
  return error.cause ? `${reason}: ${explain(error.cause)}` : reason;
}
