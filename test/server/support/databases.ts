import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {databaseName, devDatabaseUrl, withDatabaseName} from '../../../dev/server/database';

export function throwAwayUrl(): string {
  return withDatabaseName(devDatabaseUrl(), `heemfolio_test_${randomBytes(6).toString('hex')}`);
}

/** Copies a database that nobody is connected to; by default, the migrated one of this test run. */
export async function copyDatabase(sourceUrl = process.env.TEST_TEMPLATE_URL): Promise<string> {
  const url = throwAwayUrl();
  const template = sourceUrl ? databaseName(sourceUrl) : 'template0';
  const client = new pg.Client(withDatabaseName(url, 'postgres'));
  await client.connect();
  await client
    .query(`create database ${databaseName(url)} template ${template}`)
    .finally(() => client.end());
  return url;
}
