export interface CrashReports {
  /** Sends the error's name and stack, never its message, which may hold personal data. */
  record(error: unknown): void;
}
