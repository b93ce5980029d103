import {Refusal, type CallName, type ErrorCode} from '@heemfolio/contract';
import {Unreachable, intercept, type Backend} from '../src/api/backend';

export interface CallFault {
  delayMs?: number;
  /** With `lost_reply` the call happens, but the caller never hears of it. */
  failure?: 'lost_request' | 'lost_reply' | ErrorCode;
}

interface LinkState {
  airplaneMode: boolean;
  faults: Partial<Record<CallName | 'every', CallFault>>;
}

interface Link {
  getState(): LinkState;
  subscribe(listener: () => void): () => void;
}

function pause(milliseconds: number, signal: AbortSignal): Promise<unknown> {
  return new Promise(resolve => {
    setTimeout(resolve, milliseconds);
    signal.addEventListener('abort', resolve);
  });
}

/** Delays or fails any backend's calls. Airplane mode also cuts those under way. */
export function withFaults(backend: Backend, link: Link): Backend {
  return intercept(backend, async (send, options, name) => {
    const {faults} = link.getState();
    const {delayMs, failure} = faults[name] ?? faults.every ?? {};
    const radio = new AbortController();
    const signal = options.signal ? AbortSignal.any([options.signal, radio.signal]) : radio.signal;
    const cutWhenOffline = () => link.getState().airplaneMode && radio.abort();
    const stopWatching = link.subscribe(cutWhenOffline);
    cutWhenOffline();
    try {
      if (delayMs && !signal.aborted) {
        await pause(delayMs, signal);
      }
      if (signal.aborted || failure === 'lost_request') {
        throw new Unreachable();
      }
      if (failure && failure !== 'lost_reply') {
        throw new Refusal(failure);
      }
      const answer = await send({signal});
      if (failure || signal.aborted) {
        throw new Unreachable();
      }
      return answer;
    } finally {
      stopWatching();
    }
  });
}
