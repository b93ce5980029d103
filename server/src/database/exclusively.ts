import pg from 'pg';
import {connectionOptions} from './connect';

/** Runs `work` on one server at a time. The lock has its own connection, so a crash frees it. */
export async function exclusively<Result>(
  databaseUrl: string,
  lockName: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(connectionOptions(databaseUrl));
  // An outage reaches the caller through the queries of `work`.
  client.on('error', () => {});
  await client.connect().catch((cause: unknown) => {
    throw new Error('The database at DATABASE_URL cannot be used', {cause});
  });
  try {
    await client.query('select pg_advisory_lock(hashtext($1))', [lockName]);
    return await work(client);
  } finally {
    await client.end();
  }
}
