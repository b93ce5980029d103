export interface Clock {
  now(): number;
  /** Runs `work` once after the delay, unless the returned function is called first. */
  after(milliseconds: number, work: () => void): () => void;
  /** Somewhere in the upper half of a delay, so that phones do not all retry at once. */
  jitter(milliseconds: number): number;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(milliseconds, work) {
    const timer = setTimeout(work, milliseconds);
    return () => clearTimeout(timer);
  },
  jitter: milliseconds => (milliseconds * (1 + Math.random())) / 2,
};
