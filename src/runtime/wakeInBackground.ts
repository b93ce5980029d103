import type {RuntimeParts} from './createRuntime';
import {leaseRuntime} from './leaseRuntime';

/** Sends the queue and collects notifications, whether or not the app is running. */
export async function wakeInBackground(parts: RuntimeParts, signal: AbortSignal): Promise<void> {
  const lease = leaseRuntime(parts);
  try {
    await (await lease.runtime).wake(signal);
  } finally {
    await lease.release();
  }
}
