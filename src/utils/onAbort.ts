/** Runs `work` when the signal aborts, or at once if it has. Returns a way to stop listening. */
export function onAbort(signal: AbortSignal | undefined, work: () => void): () => void {
  if (signal?.aborted) {
    work();
  }
  signal?.addEventListener('abort', work);
  return () => signal?.removeEventListener('abort', work);
}
