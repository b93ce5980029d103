import {rm} from 'node:fs/promises';
import pg from 'pg';
import {SAMPLE_ACCOUNTS} from './samples/accounts';
import {databaseExists, databaseName, devDatabaseUrl, dropDatabase} from './server/database';
import {getDevMediaDirectory} from './server/mediaDirectory';
import {exitWith, SetupProblem} from './server/setupProblem';

async function hasSampleExpert(databaseUrl: string): Promise<boolean> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  // The query fails in a database with another schema.
  const result = await client
    .query('SELECT FROM users WHERE email = $1', [SAMPLE_ACCOUNTS.expert.email])
    .catch(() => undefined);
  await client.end();
  return result?.rowCount === 1;
}

async function resetDevData() {
  const databaseUrl = devDatabaseUrl();
  const name = databaseName(databaseUrl);
  // The real server reads DATABASE_URL too, so it may name a database with real files.
  if ((await databaseExists(databaseUrl)) && !(await hasSampleExpert(databaseUrl))) {
    throw new SetupProblem(
      `The database "${name}" in DATABASE_URL lacks the sample accounts, so it may hold real data. Nothing was dropped; use dropdb if you are sure.`,
    );
  }
  await dropDatabase(databaseUrl);
  await rm(getDevMediaDirectory(databaseUrl), {recursive: true, force: true});
  console.log(`Removed ${name}. The next \`npm run dev\` starts from the sample data.`);
}

resetDevData().catch(exitWith);
