import type {Device} from '../device';
import {createRuntime, type Runtime, type RuntimeParts} from './createRuntime';

interface Shared {
  runtime: Promise<Runtime>;
  holders: number;
  stopped?: Promise<void>;
}

const runtimes = new WeakMap<Device, Shared>();

/**
 * A device has one runtime at a time, so one queue: Android's headless task shares the app's
 * JavaScript, and either may start first. It stops when its last holder lets go.
 */
export function leaseRuntime(parts: RuntimeParts): {
  runtime: Promise<Runtime>;
  release(): Promise<void>;
} {
  const earlier = runtimes.get(parts.device);
  const shared: Shared =
    earlier && earlier.holders > 0
      ? earlier
      : {runtime: Promise.resolve(earlier?.stopped).then(() => createRuntime(parts)), holders: 0};
  runtimes.set(parts.device, shared);
  shared.holders += 1;

  return {
    runtime: shared.runtime,
    async release() {
      shared.holders -= 1;
      if (shared.holders === 0) {
        shared.stopped = shared.runtime.then(runtime => runtime.stop());
        await shared.stopped;
      }
    },
  };
}
