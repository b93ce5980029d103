import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {DAY_MS, type OwnerFile} from '@heemfolio/contract';
import pg from 'pg';
import {afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test} from 'vitest';
import {findFreePort} from './support/findFreePort';
import {sendDueReminders} from '../../server/src/appointments/reminders';
import {dropUndeliverableMail} from '../../server/src/mail/jobs';
import {queueMail, queueMails} from '../../server/src/mail/outbox';
import {fileIn} from './fileFixtures';
import {startFile} from './pushFixtures';
import {startSmtpFixture, type SmtpFixture} from './smtpFixture';
import {createClient} from './support/client';
import {TEST_ENVIRONMENT} from './support/environment';
import {startTestServer, type SignedIn, type TestServer} from './support/testServer';
import {bookVisit, parseLocalTime} from './visitFixtures';

const POLL_OPTIONS = {timeout: 50_000};

let smtp: SmtpFixture;
let server: TestServer;
let owner: SignedIn;
let expert: SignedIn;
let file: OwnerFile;

/** The titles of the mails that followed "File received". */
function getDeliveredTitles(): string[] {
  const [, ...mails] = smtp.getMails(owner.user.email);
  return mails.map(mail => mail.subject!.split(' · ')[0]);
}

function listMailJobs() {
  return server.query(`select data, output from pgboss.job where name = 'send-mail'`);
}

/** Runs `action` during an SMTP outage, and defers the retries until `runRetries`. */
async function runDuringOutage(action: () => Promise<unknown>): Promise<void> {
  await server.waitForJobs();
  smtp.setMode('unavailable');
  await action();
  const deferRetries = () =>
    server.query(
      `update pgboss.job set start_after = 'infinity' where state = 'retry' returning id`,
    );
  await expect.poll(deferRetries, POLL_OPTIONS).toHaveLength(1);
  smtp.setMode('available');
}

async function runRetries(): Promise<void> {
  await server.waitForJobs();
  await server.query(`update pgboss.job set start_after = now() where state = 'retry'`);
  await server.waitForJobs();
}

/** Runs the production entry point as a child process on the test server's data. */
async function spawnServer() {
  const port = await findFreePort();
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: {
      ...TEST_ENVIRONMENT,
      DATABASE_URL: server.databaseUrl,
      MEDIA_DIR: server.mediaDir,
      SMTP_URL: smtp.url,
      PORT: String(port),
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  await expect.poll(() => output, POLL_OPTIONS).toContain('Listening');
  return {child, url: `http://127.0.0.1:${port}`};
}

/** Backdates the active jobs by their timeout, so that the test need not wait for it. */
async function skipJobTimeout(): Promise<void> {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  await client.query('update pgboss.job set started_on = started_on - expire_in');
  await client.end();
}

beforeAll(async () => {
  smtp = await startSmtpFixture();
});
afterAll(() => smtp.close());
beforeEach(async () => {
  smtp.setMode('available');
  server = await startTestServer({mailer: smtp.createMailer()});
  owner = await server.signInOwner();
  file = await fileIn('received', {owner});
  expert = await server.signInExpert();
  await server.waitForJobs();
  return server.close;
});

test('a rolled-back transaction sends no mail', async () => {
  const transaction = server.context.db.transaction(async tx => {
    await queueMail(tx, server.context, owner.user, {kind: 'passkey_added'});
    tx.rollback();
  });
  await expect(transaction).rejects.toThrow('Rollback');
  await server.waitForJobs();

  expect(getDeliveredTitles()).toEqual([]);
});

test.each([
  ['5.1.1 User unknown', 422],
  ['5.7.1 Relay access denied', 503],
])('a sign-in code rejected with "550 %s" returns %i', async (replyText, expectedStatus) => {
  const email = 'rejected@example.com';
  smtp.rejectRecipient(email, replyText);

  const response = await server.anonymous.send('requestCode', {body: {email}});

  expect(response.status).toBe(expectedStatus);
});

describe('a burst of mail', () => {
  const MAIL_COUNT = 60;

  async function sendBurst(): Promise<void> {
    const mail = {userId: owner.user.id, notice: {kind: 'passkey_added'}} as const;
    await queueMails(server.context.db, server.context, Array(MAIL_COUNT).fill(mail));
    await server.waitForJobs();
  }

  test('delivers each mail once', async () => {
    await sendBurst();

    expect(getDeliveredTitles()).toHaveLength(MAIL_COUNT);
  });

  test('reuses SMTP connections', async () => {
    const previousCount = smtp.getConnectionCount();

    await sendBurst();

    expect(smtp.getConnectionCount() - previousCount).toBeLessThan(MAIL_COUNT / 2);
  });
});

test('a sign-in code is sent after the SMTP server has closed the pooled connections', async () => {
  smtp.closeConnections();

  await server.anonymous.call('requestCode', {body: {email: owner.user.email}});

  expect(getDeliveredTitles()).toEqual(['Your sign-in code']);
});

describe('during an SMTP outage', () => {
  test('a sign-in code request fails with 503', async () => {
    smtp.setMode('unavailable');
    const response = await server.anonymous.send('requestCode', {body: {email: owner.user.email}});

    expect(response.status).toBe(503);
  });

  test('the failed job stores only the mail id', async () => {
    await runDuringOutage(() => startFile(expert, file));
    const [{id: mailId}] = await server.query('select id from outbox');

    expect(await listMailJobs()).toEqual([{data: {mailId}, output: null}]);
  });
});

describe('after an SMTP outage', () => {
  test('queued mail is retried automatically and arrives once', async () => {
    smtp.setMode('unavailable');
    await startFile(expert, file);
    await server.waitForJobs();
    expect(getDeliveredTitles()).toEqual([]);

    smtp.setMode('available');
    await expect.poll(listMailJobs, POLL_OPTIONS).toEqual([]);
    expect(getDeliveredTitles()).toEqual(['File in progress']);
  });

  test("a visit's old time does not arrive after its new time", async () => {
    server.clock.set('2031-03-03T09:00:00Z');
    await startFile(expert, file);
    await runDuringOutage(() => bookVisit(expert, file, '2031-03-10 09:00'));
    await bookVisit(expert, file, '2031-03-11 09:00');
    await runRetries();

    expect(getDeliveredTitles()).toEqual(['File in progress', 'Appointment moved']);
  });

  test('a reminder does not arrive after its visit', async () => {
    server.clock.set('2031-03-03T09:00:00Z');
    await startFile(expert, file);
    const visit = await bookVisit(expert, file, '2031-03-10 09:00');
    server.clock.set(parseLocalTime('2031-03-09 10:01'));
    await runDuringOutage(() => sendDueReminders(server.context));
    server.clock.set(visit.startsAt);
    await runRetries();

    expect(getDeliveredTitles().sort()).toEqual(['Appointment confirmed', 'File in progress']);
  });

  test.each([
    [6, ['File in progress']],
    [8, []],
  ])('of %i days the outbox still delivers %j', async (dayCount, expectedTitles) => {
    await runDuringOutage(() => startFile(expert, file));
    server.clock.advance(dayCount * DAY_MS);
    await dropUndeliverableMail(server.context);
    await runRetries();

    expect(getDeliveredTitles()).toEqual(expectedTitles);
  });
});

test('mail arrives after the server is killed between commit and sending', async () => {
  await server.stop();
  smtp.setMode('unresponsive');
  const {child, url} = await spawnServer();

  const smtpConnection = smtp.waitForConnection();
  const response = await createClient(url, expert.currentToken).request(
    `/files/${file.id}/status`,
    {
      method: 'POST',
      headers: {'Content-Type': 'application/json', 'X-Forwarded-Proto': 'https'},
      body: JSON.stringify({status: 'in_progress'}),
    },
  );
  expect(response.status).toBe(200);
  await smtpConnection;
  child.kill('SIGKILL');
  await once(child, 'exit');
  expect(getDeliveredTitles()).toEqual([]);

  await skipJobTimeout();
  smtp.setMode('available');
  const {databaseUrl, mediaDir} = server;
  const restartedServer = await startTestServer({
    databaseUrl,
    mediaDir,
    mailer: smtp.createMailer(),
  });
  try {
    await expect.poll(getDeliveredTitles, POLL_OPTIONS).toEqual(['File in progress']);
  } finally {
    await restartedServer.close();
  }
}, 120_000);
