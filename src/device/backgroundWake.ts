export interface BackgroundWake {
  /** Runs `work` whenever the system wakes the app; the signal aborts when its time is up. */
  onWake(work: (signal: AbortSignal) => Promise<void>): Promise<void>;
}
