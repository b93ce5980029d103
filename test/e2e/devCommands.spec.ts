import {STATUSES, TERMS} from '@heemfolio/contract';
import {test as base, expect, type Page} from '@playwright/test';
import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {rm} from 'node:fs/promises';
import {createInterface} from 'node:readline';
import {promisify} from 'node:util';
import {createDatabase, databaseExists, dropDatabase} from '../../dev/server/database';
import {getDevMediaDirectory} from '../../dev/server/mediaDirectory';
import {findFreePort} from '../server/support/findFreePort';
import {generateDatabaseUrl} from './support/server';

const test = base.extend<{databaseUrl: string}>({
  // eslint-disable-next-line no-empty-pattern
  async databaseUrl({}, use) {
    const databaseUrl = generateDatabaseUrl();
    await use(databaseUrl);
    await dropDatabase(databaseUrl);
    await rm(getDevMediaDirectory(databaseUrl), {recursive: true, force: true});
  },
});
test.use({viewport: {width: 1280, height: 900}, actionTimeout: 90_000});

function runScript(script: string, databaseUrl: string) {
  const env = {...process.env, DATABASE_URL: databaseUrl};
  return promisify(execFile)(process.execPath, ['--import', 'tsx', script], {env});
}

/** Starts `script`, calls `action` with the address that it prints, then stops it as Ctrl-C does. */
async function withRunningScript(
  script: string,
  databaseUrl: string,
  action: (url: string) => Promise<void>,
) {
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    PREVIEW_PORT: String(await findFreePort()),
  };
  const child = spawn(process.execPath, ['--import', 'tsx', script], {
    env,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  try {
    for await (const line of createInterface(child.stdout)) {
      const url = /http:\/\/localhost:\d+/.exec(line)?.[0];
      if (url) {
        return await action(url);
      }
    }
    throw new Error(`${script} exited without printing an address.`);
  } finally {
    child.kill('SIGINT');
    await exit;
  }
}

async function expectSampleFiles(page: Page, url: string) {
  await page.goto(url);
  await page.getByRole('button', {name: 'Sign in as Sample Owner'}).click();
  for (const status of STATUSES) {
    await expect(
      page.getByRole('main').getByText(TERMS.en.status[status], {exact: true}).first(),
    ).toBeVisible();
  }
  await page.close();
}

async function getUnreachableDatabaseUrl() {
  return `postgres://nobody@127.0.0.1:${await findFreePort()}/heemfolio`;
}

test('dev serves sample files in every status from a new database', async ({page, databaseUrl}) => {
  test.slow();
  await withRunningScript('dev/start.ts', databaseUrl, url => expectSampleFiles(page, url));

  await test.step('dev:reset drops that database', async () => {
    await runScript('dev/reset.ts', databaseUrl);
    expect(await databaseExists(databaseUrl)).toBe(false);
  });
});

test('dev:memory serves the same files without a database', async ({page}) => {
  await withRunningScript('dev/startMemory.ts', await getUnreachableDatabaseUrl(), url =>
    expectSampleFiles(page, url),
  );
});

test('dev says what to provide when PostgreSQL is unreachable', async () => {
  await expect(runScript('dev/start.ts', await getUnreachableDatabaseUrl())).rejects.toThrow(
    /Cannot connect to PostgreSQL.*CREATE ROLE.*DATABASE_URL=/s,
  );
});

test('dev:reset keeps a database without the sample accounts', async ({databaseUrl}) => {
  await createDatabase(databaseUrl);
  await expect(runScript('dev/reset.ts', databaseUrl)).rejects.toThrow('Nothing was dropped');
  expect(await databaseExists(databaseUrl)).toBe(true);
});
