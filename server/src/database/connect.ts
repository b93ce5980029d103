import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type {Logger} from 'pino';

export type Database = NodePgDatabase & {$client: pg.Pool};
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_MS = 10_000;
/** Below the app's request timeout, so that it receives the 503. */
export const QUERY_TIMEOUT_MS = 15_000;

export function connectionOptions(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    application_name: 'heemfolio',
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
  };
}

/**
 * A lent connection that breaks emits an error that would end the process, and Drizzle never
 * returns one whose BEGIN failed. So the pool takes it back itself.
 */
function reclaimBrokenConnections(pool: pg.Pool): void {
  const lent = new WeakSet<pg.PoolClient>();
  pool.on('acquire', client => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('connect', client => {
    client.on('error', error => {
      if (lent.has(client)) {
        client.release(error);
        client.release = () => {};
      }
    });
  });
}

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    ...connectionOptions(databaseUrl),
    max: POOL_SIZE,
    query_timeout: QUERY_TIMEOUT_MS,
    // Only in pipeline mode does pg close a connection on `query_timeout`. Otherwise the connection
    // returns to the pool with its transaction still open.
    pipeline: true,
    // A backend that waits for a lock does not notice its closed connection. This is a query because
    // connection poolers reject `statement_timeout` as a startup parameter.
    onConnect: client => client.query(`set statement_timeout = ${QUERY_TIMEOUT_MS}`),
  });
  pool.on('error', err => logger.warn({err}, 'Lost an idle database connection'));
  reclaimBrokenConnections(pool);
  return drizzle(pool, {casing: 'snake_case'});
}
