import {EventEmitter} from 'node:events';
import {clearTimeout, setTimeout} from 'node:timers';
import {sql} from 'drizzle-orm';
import pg from 'pg';
import type {Logger} from 'pino';
import {connectionOptions, type Queryable} from './connect';

const CHANNEL = 'heemfolio';
const RECONNECTED = Symbol('reconnected');
const RECONNECT_MS = 500;

/** Wakes every server on the database, over one LISTEN connection each. */
export interface Signals {
  /** Heard once `tx` commits. The detail is a few ids at most. */
  send(tx: Queryable, topic: string, detail?: string): Promise<void>;
  on(topic: string, listener: (detail: string) => void): void;
  /** Signals sent while the connection was down are lost, so listeners look again here. */
  onReconnect(listener: () => void): void;
  close(): Promise<void>;
}

export async function openSignals(databaseUrl: string, logger: Logger): Promise<Signals> {
  const events = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function listen(): Promise<void> {
    client = new pg.Client(connectionOptions(databaseUrl));
    client.on('error', err => logger.warn({err}, 'Lost the listening database connection'));
    client.on('notification', ({payload = ''}) => {
      const gap = payload.indexOf(' ');
      events.emit(payload.slice(0, gap), payload.slice(gap + 1));
    });
    await client.connect();
    try {
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      // A standby accepts connections but rejects LISTEN, so each retry would leak a connection.
      await client.end();
      throw error;
    }
    client.once('end', listenLater);
  }

  function listenLater(): void {
    if (!isClosed) {
      retry = setTimeout(
        () => listen().then(() => events.emit(RECONNECTED), listenLater),
        RECONNECT_MS,
      );
    }
  }

  await listen();
  return {
    async send(tx, topic, detail = '') {
      await tx.execute(sql`select pg_notify(${CHANNEL}, ${`${topic} ${detail}`})`);
    },
    on: (topic, listener) => events.on(topic, listener),
    onReconnect: listener => events.on(RECONNECTED, listener),
    async close() {
      isClosed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}
