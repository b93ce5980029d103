import {randomUUID} from 'node:crypto';
import type {OwnerFile} from '@heemfolio/contract';
import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {sendDueReminders} from '../../server/src/appointments/reminders';
import {defineJob} from '../../server/src/jobs/jobs';
import {fileIn, pdf} from './fileFixtures';
import {startTestServer, type SignedIn, type TestServer} from './support/testServer';
import {
  acceptVisit,
  bookVisit,
  cancelVisit,
  parseLocalTime,
  proposeVisit,
  requestOtherTime,
} from './visitFixtures';

const VISIT_TIME = '2031-03-10 09:00';
const REMINDER_TIME = '2031-03-09 10:01';

let server: TestServer;
let owner: SignedIn;
let expert: SignedIn;
let file: OwnerFile;

/** Runs the job twice concurrently, as two servers could, and returns the mails it caused. */
async function runReminderJob(localTime: string) {
  await server.waitForJobs();
  const previousCount = server.mailer.mails.length;
  server.clock.set(parseLocalTime(localTime));
  await Promise.all([sendDueReminders(server.context), sendDueReminders(server.context)]);
  await server.waitForJobs();
  return server.mailer.mails.slice(previousCount);
}

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signInOwner();
  expert = await server.signInExpert();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2031-03-03T09:00:00Z');
  await server.query('delete from appointments');
  file = await fileIn('in_progress', {owner, expert}, {documents: []});
});

test('the owner is reminded once, on the day before the visit', async () => {
  await bookVisit(expert, file, VISIT_TIME);

  expect(await runReminderJob('2031-03-09 09:01')).toEqual([]);
  expect(await runReminderJob(REMINDER_TIME)).toMatchObject([
    {to: owner.user.email, subject: `Reminder of your appointment · ${file.fileNumber}`},
  ]);
  expect(await runReminderJob('2031-03-09 11:01')).toEqual([]);
});

test('the scheduled job sends the due reminders', async () => {
  await bookVisit(expert, file, VISIT_TIME);
  await server.waitForJobs();
  server.clock.set(parseLocalTime(REMINDER_TIME));

  const [{name}] = await server.query(`select name from pgboss.schedule where name like 'remind%'`);
  await server.context.jobs.enqueueAll(server.context.db, defineJob(name), [{}]);
  await server.waitForJobs();

  expect(server.mailer.mails.at(-1)!.subject).toContain('Reminder of your appointment');
});

test('a moved visit gets a new reminder', async () => {
  await bookVisit(expert, file, VISIT_TIME);
  await runReminderJob(REMINDER_TIME);
  await bookVisit(expert, file, '2031-03-14 15:30');

  const [reminder] = await runReminderJob('2031-03-13 10:01');
  expect(reminder.text).toContain('14 March 2031\n15:30–16:30');
});

test('an accepted proposal gets a reminder', async () => {
  await acceptVisit(owner, await proposeVisit(expert, file, VISIT_TIME));

  expect(await runReminderJob(REMINDER_TIME)).toHaveLength(1);
});

test('a reminder missed during downtime is sent by the next run', async () => {
  await bookVisit(expert, file, VISIT_TIME);

  expect(await runReminderJob('2031-03-10 07:01')).toHaveLength(1);
});

describe('no reminder is sent', () => {
  test('for an unanswered proposal', async () => {
    await proposeVisit(expert, file, VISIT_TIME);

    expect(await runReminderJob(REMINDER_TIME)).toEqual([]);
  });

  test('for a cancelled visit', async () => {
    await cancelVisit(expert, await bookVisit(expert, file, VISIT_TIME));

    expect(await runReminderJob(REMINDER_TIME)).toEqual([]);
  });

  test('after the owner requested another time', async () => {
    await requestOtherTime(owner, await bookVisit(expert, file, VISIT_TIME), '2031-03-12');

    expect(await runReminderJob(REMINDER_TIME)).toEqual([]);
  });

  test('after the report was published', async () => {
    await bookVisit(expert, file, VISIT_TIME);
    await expert.call('uploadReport', {params: file, body: {id: randomUUID()}, file: pdf()});

    expect(await runReminderJob(REMINDER_TIME)).toEqual([]);
  });

  test('after the visit has started', async () => {
    await bookVisit(expert, file, VISIT_TIME);

    expect(await runReminderJob(VISIT_TIME)).toEqual([]);
  });
});
