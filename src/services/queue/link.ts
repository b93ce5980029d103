import {Unreachable, type Backend} from '../../api/backend';
import type {Clock} from '../../utils/clock';

const SOONEST_PROBE_MS = 200;
const LATEST_PROBE_MS = 30_000;
/** Probes slow down with the outage, so resuming is late by a tenth of it at most. */
const OUTAGE_SHARE = 0.1;

/**
 * Whether the server can be reached. The phone's own word is not enough: in a cellar or behind a
 * captive portal it is connected and nothing gets through.
 */
export function watchLink(backend: Backend, clock: Clock, onChange: (isUp: boolean) => void) {
  let isOnline = true;
  let downSince: number | undefined;
  let probe: {request: AbortController; answered: Promise<boolean>} | undefined;
  let cancelTimer: (() => void) | undefined;

  async function ask(signal: AbortSignal): Promise<boolean> {
    const isUp = await backend.call('getHealth', {}, {signal}).then(
      () => true,
      (error: unknown) => !(error instanceof Unreachable),
    );
    if (signal.aborted) {
      return false;
    }
    probe = undefined;
    downSince = isUp ? undefined : (downSince ?? clock.now());
    if (downSince !== undefined) {
      const pause = Math.max(SOONEST_PROBE_MS, (clock.now() - downSince) * OUTAGE_SHARE);
      cancelTimer = clock.after(clock.jitter(Math.min(pause, LATEST_PROBE_MS)), () => void check());
    }
    onChange(isUp);
    return isUp;
  }

  /** Asks the server, and goes on asking until it answers. Tells how the first try went. */
  async function check(): Promise<boolean> {
    if (isOnline && !probe) {
      cancelTimer?.();
      const request = new AbortController();
      probe = {request, answered: ask(request.signal)};
    }
    return probe?.answered ?? false;
  }

  /** Starts afresh from what the phone says. */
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
