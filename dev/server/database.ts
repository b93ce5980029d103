import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import pg from 'pg';
import {SetupProblem} from './setupProblem';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432/heemfolio_dev';
const SETTINGS_FILE = 'server/.env';
const CONNECT_TIMEOUT_MS = 5_000;
const LOGIN_REFUSED = ['28000', '28P01'];
const INSUFFICIENT_PRIVILEGE = '42501';

const ADVICE = `Heemfolio needs a running PostgreSQL server and a role that may create databases. To make one:

  sudo -u postgres psql -c "CREATE ROLE heemfolio LOGIN CREATEDB PASSWORD 'heemfolio'"

Then give its address, in the environment or in ${SETTINGS_FILE}:

  DATABASE_URL=postgres://heemfolio:heemfolio@localhost:5432/heemfolio_dev`;

export function databaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

export function withDatabaseName(url: string, name: string): string {
  return Object.assign(new URL(url), {pathname: name}).href;
}

export function devDatabaseUrl(): string {
  const saved: NodeJS.Dict<string> = existsSync(SETTINGS_FILE)
    ? {...parseEnv(readFileSync(SETTINGS_FILE, 'utf8'))}
    : {};
  const url = process.env.DATABASE_URL || saved.DATABASE_URL || DEFAULT_URL;
  if (!/^postgres(ql)?:/.test(url) || !URL.canParse(url) || !databaseName(url)) {
    throw new SetupProblem(`DATABASE_URL is not the address of a database.\n\n${ADVICE}`);
  }
  return url;
}

function describeError(error: NodeJS.ErrnoException, {host, port, user}: pg.Client): string {
  if (LOGIN_REFUSED.includes(error.code ?? '')) {
    return `PostgreSQL at ${host}:${port} refused the login of "${user}".`;
  }
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return `The PostgreSQL role "${user}" may not create or drop this database.`;
  }
  return error instanceof pg.DatabaseError
    ? `PostgreSQL at ${host}:${port} answered: ${error.message}.`
    : `Cannot connect to PostgreSQL at ${host}:${port} (${error.code ?? error.message}).`;
}

async function withAdminClient<Result>(
  url: string,
  action: (client: pg.Client) => Promise<Result>,
) {
  const client = new pg.Client({
    connectionString: withDatabaseName(url, 'postgres'),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await action(client);
  } catch (error) {
    throw new SetupProblem(`${describeError(error as Error, client)}\n\n${ADVICE}`);
  } finally {
    await client.end();
  }
}

/** Does nothing when the database exists. */
export async function createDatabase(url: string): Promise<void> {
  if (!(await databaseExists(url))) {
    const name = pg.escapeIdentifier(databaseName(url));
    await withAdminClient(url, client => client.query(`CREATE DATABASE ${name}`));
  }
}

export async function databaseExists(url: string): Promise<boolean> {
  const {rowCount} = await withAdminClient(url, client =>
    client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName(url)]),
  );
  return rowCount === 1;
}

export async function dropDatabase(url: string): Promise<void> {
  const statement = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName(url))}`;
  // FORCE is refused if a process of another role, such as autovacuum, is in the database.
  await withAdminClient(url, client =>
    client.query(`${statement} WITH (FORCE)`).catch(() => client.query(statement)),
  );
}

/** Throws a `SetupProblem` unless the role in `url` can log in and create databases. */
export function checkDatabaseAccess(url: string): Promise<void> {
  return withAdminClient(url, async client => {
    const {rowCount} = await client.query(
      'SELECT FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)',
    );
    if (rowCount === 0) {
      throw Object.assign(new Error('The role lacks CREATEDB.'), {code: INSUFFICIENT_PRIVILEGE});
    }
  });
}
