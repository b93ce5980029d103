import {Refusal, type CallName} from '@heemfolio/contract';
import {Unreachable, type Backend, type UploadOptions} from '../../../src/api/backend';
import {onAbort} from '../../../src/utils/onAbort';
import type {VirtualClock} from './virtualClock';

const LONG_POLL_INTERVAL_MS = 15_000;

/**
 * `lost_*` faults reset the connection; `stalled_*` faults leave it open without a response. The
 * server executes the request in both `*_reply` cases. A `Refusal` is returned without executing.
 */
export type Fault = 'lost_request' | 'lost_reply' | 'stalled_request' | 'stalled_reply' | Refusal;

interface RecordedRequest {
  name: CallName;
  input: any;
  sentAt: number;
  isPending: boolean;
}

/** Carries requests to `server` in virtual time, with latency and injected faults. */
export function createFakeNetwork(server: Backend, clock: VirtualClock) {
  const network = {
    isConnected: true,
    requests: [] as RecordedRequest[],
    /** One way. */
    getLatencyMs: (_request: RecordedRequest): number => 50,
    chooseFault: (_request: RecordedRequest): Fault | undefined => undefined,
    backend: {call: sendRequest, upload: sendRequest, download: sendRequest} as Backend,

    listRequests: (name: CallName) => network.requests.filter(request => request.name === name),

    /** Applies `fault` to the next `count` requests named `name`. */
    injectFault(name: CallName, fault: Fault, count = 1): void {
      const chooseOtherFault = network.chooseFault;
      network.chooseFault = request =>
        request.name === name && count-- > 0 ? fault : chooseOtherFault(request);
    },

    clearFaults(): void {
      network.chooseFault = () => undefined;
    },
  };

  function executeRequest(
    {name, input}: RecordedRequest,
    {accessToken, file}: Partial<UploadOptions>,
  ) {
    // The server's own long poll would wait in real time.
    const serverInput = name === 'listNotifications' ? {query: {wait: 0}} : input;
    return (server.call as any)(name, serverInput, {accessToken, file}).catch((error: unknown) =>
      error instanceof Refusal ? error : new Unreachable(),
    );
  }

  function sendRequest(name: CallName, input: any, options: Partial<UploadOptions> = {}) {
    const request = {name, input, sentAt: clock.now(), isPending: true};
    network.requests.push(request);
    const canSend = network.isConnected && !options.signal?.aborted;
    const fault = canSend ? network.chooseFault(request) : 'lost_request';

    return new Promise((resolve, reject) => {
      function sendResponse(result: unknown): void {
        clock.after(network.getLatencyMs(request), () =>
          result instanceof Error ? reject(result) : resolve(result),
        );
      }

      // An aborted request still reaches the server, as it can on a real network.
      async function deliverRequest(): Promise<void> {
        const result = await executeRequest(request, options);
        const isLongPolling =
          name === 'listNotifications' &&
          result.items?.length === 0 &&
          clock.now() < request.sentAt + input.query.wait * 1_000;
        if (isLongPolling && request.isPending) {
          clock.after(LONG_POLL_INTERVAL_MS, deliverRequest);
        } else if (fault !== 'stalled_reply') {
          sendResponse(fault === 'lost_reply' ? new Unreachable() : result);
        }
      }

      onAbort(options.signal, () => reject(new Unreachable()));
      if (fault === 'lost_request') {
        sendResponse(new Unreachable());
      } else if (fault instanceof Refusal) {
        sendResponse(fault);
      } else if (fault !== 'stalled_request') {
        clock.after(network.getLatencyMs(request), deliverRequest);
      }
    }).finally(() => (request.isPending = false));
  }

  return network;
}
