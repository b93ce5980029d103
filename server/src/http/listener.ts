import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import {HOUR_MS, LONGEST_WAIT_SECONDS} from '@heemfolio/contract';
import type {Settings} from '../settings';

const TIMEOUTS = {
  headersTimeout: 30_000,
  // Lets 20 MB through at 24 kbit/s; a link that stalls is cut by SILENCE_MS long before.
  requestTimeout: 2 * HOUR_MS,
  // Above the 60 s after which proxies usually drop an idle connection.
  keepAliveTimeout: 75_000,
};
const SILENCE_MS = 2 * LONGEST_WAIT_SECONDS * 1_000;
const DRAIN_MS = 20_000;
const DRAIN_CHECK_MS = 20;
/** Every waiting device reconnects at once after a restart. */
const BACKLOG = 4_096;

export async function startListener(
  app: http.RequestListener,
  {transport, host, port}: Settings,
): Promise<http.Server> {
  const listener =
    transport.kind === 'tls'
      ? https.createServer({
          ...TIMEOUTS,
          cert: await readFile(transport.certFile),
          key: await readFile(transport.keyFile),
        })
      : http.createServer(TIMEOUTS);
  listener.setTimeout(SILENCE_MS).on('request', app).listen({host, port, backlog: BACKLOG});
  await once(listener, 'listening');
  return listener;
}

/** Lets the requests under way finish, and cuts those that take too long; phones repeat them. */
export async function drainListener(listener: http.Server): Promise<void> {
  const check = setInterval(() => listener.closeIdleConnections(), DRAIN_CHECK_MS);
  const deadline = setTimeout(() => listener.closeAllConnections(), DRAIN_MS);
  await once(listener.close(), 'close');
  clearInterval(check);
  clearTimeout(deadline);
}
