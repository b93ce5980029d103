import {Refusal} from '@heemfolio/contract';
import {Unreachable, type Backend} from '../../api/backend';
import type {Clock} from '../../utils/clock';
import {getRetryAfterMs} from './retry';

const MIN_PROBE_INTERVAL_MS = 200;
const MAX_PROBE_INTERVAL_MS = 30_000;
/** The probe interval as a fraction of the outage so far, which bounds how late sending resumes. */
const PROBE_INTERVAL_RATIO = 0.1;

/** The error says nothing about the request itself: the network or the server may be down. */
export function isOutageError(error: unknown): boolean {
  return error instanceof Unreachable || (error instanceof Refusal && error.code === 'unavailable');
}

/**
 * Tracks whether the server can serve. The device's network state is not enough: in a cellar or
 * behind a captive portal it reports a connection while no request gets through.
 */
export function watchLink(backend: Backend, clock: Clock, onChange: (isUp: boolean) => void) {
  let isOnline = true;
  let downSince: number | undefined;
  let probe: {request: AbortController; result: Promise<boolean>} | undefined;
  let cancelTimer: (() => void) | undefined;

  function scheduleProbe(minDelayMs: number): void {
    downSince ??= clock.now();
    const intervalMs = Math.min(
      Math.max((clock.now() - downSince) * PROBE_INTERVAL_RATIO, MIN_PROBE_INTERVAL_MS),
      MAX_PROBE_INTERVAL_MS,
    );
    cancelTimer = clock.after(minDelayMs + clock.jitter(intervalMs), () => void check());
  }

  async function probeHealth(signal: AbortSignal): Promise<boolean> {
    const error = await backend.call('getHealth', {}, {signal}).then(
      () => undefined,
      (reason: unknown) => reason,
    );
    if (signal.aborted) {
      return false;
    }
    probe = undefined;
    const isUp = !isOutageError(error);
    if (isUp) {
      downSince = undefined;
    } else {
      scheduleProbe(getRetryAfterMs(error));
    }
    onChange(isUp);
    return isUp;
  }

  /** Probes until the server responds, and resolves with the result of the first probe. */
  async function check(): Promise<boolean> {
    if (isOnline && !probe) {
      cancelTimer?.();
      const request = new AbortController();
      probe = {request, result: probeHealth(request.signal)};
    }
    return probe?.result ?? false;
  }

  /** Discards all probe state and adopts the device's network state. */
  function reset(online: boolean): void {
    cancelTimer?.();
    probe?.request.abort();
    probe = undefined;
    downSince = undefined;
    isOnline = online;
    onChange(online);
  }

  return {check, reset};
}
