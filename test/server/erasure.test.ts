import {DAY_MS, HOUR_MS, addMonths} from '@heemfolio/contract';
import {afterAll, beforeAll, beforeEach, describe, expect, test, vi} from 'vitest';
import {purge} from '../../server/src/retention/purge';
import {fileIn} from './fileFixtures';
import {LEDGER_ONLY, createMarkedFile, findMarkerLocations} from './markers';
import {signInByCode} from './support/signInCodes';
import {startTestServer, type SignedIn, type TestServer} from './support/testServer';

let server: TestServer;
let owner: SignedIn;
let expert: SignedIn;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  owner = await server.signInOwner();
  expert = await signInExpert();
});
afterAll(() => server.close());

function signInExpert(): Promise<SignedIn> {
  return server.signInExpert({email: 'expert@example.com'});
}

function getTimeAfter(delayMs: number): number {
  return server.clock.now().getTime() + delayMs;
}

async function runPurgeAt(time: Date | string | number): Promise<void> {
  await server.waitForJobs();
  server.clock.set(time);
  await purge(server.context);
  await server.waitForJobs();
}

/** Like `runPurgeAt`, and asserts that another owner's file and report are unchanged. */
async function runPurgeWithControlFileAt(time: Date | number): Promise<void> {
  await server.waitForJobs();
  server.clock.set(time);
  const otherOwner = await server.signInOwner();
  const file = await fileIn('report_ready', {owner: otherOwner, expert: await signInExpert()});
  const report = await otherOwner.call('downloadReport', {params: file});

  await runPurgeAt(server.clock.now());

  expect(await otherOwner.call('getFile', {params: file})).toEqual(file);
  expect(await otherOwner.call('downloadReport', {params: file})).toEqual(report);
}

async function hasRow(table: 'files' | 'users', {id}: {id: string}): Promise<boolean> {
  return (await server.query(`select from ${table} where id = $1`, [id])).length > 0;
}

function findMails({user}: SignedIn, subjectPart: string) {
  return server.mailer.to(user.email).filter(mail => mail.subject.includes(subjectPart));
}

describe('before erasure', () => {
  test('the marker search finds a file in its tables and object keys', async () => {
    const {filePattern} = await createMarkedFile(server, expert);

    expect(await findMarkerLocations(server, filePattern)).toEqual(
      expect.arrayContaining(['files', 'properties', 'photos', 'documents', 'object key']),
    );
  });

  test('no log, job or stored object contains a marker, even after an SMTP error', async () => {
    const marked = await createMarkedFile(server, expert);
    const smtpError = new Error(`450 <${marked.owner.user.email}> is unavailable`);
    vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(smtpError);
    await marked.owner.call('mailAccountExport');
    await server.waitForJobs();

    for (const pattern of [marked.filePattern, marked.accountPattern]) {
      const locations = await findMarkerLocations(server, pattern);
      expect(locations.filter(name => ['log', 'job', 'archive', 'object'].includes(name))).toEqual(
        [],
      );
    }
  });

  test('no token is stored or logged', async () => {
    const {refreshToken} = owner;
    await owner.call('refreshSession', {body: {refreshToken}});
    const jwtPattern = /eyJ[\w-]+\.eyJ/;

    expect(await findMarkerLocations(server, jwtPattern)).toEqual([]);
    expect(await findMarkerLocations(server, new RegExp(refreshToken))).toEqual([]);
  });
});

describe('no marker remains after', () => {
  test('24 months since submission', async () => {
    const {file, filePattern} = await createMarkedFile(server, expert);

    await runPurgeWithControlFileAt(Date.parse(file.purgeAt!) - DAY_MS);

    expect(await findMarkerLocations(server, filePattern)).toEqual(LEDGER_ONLY);
  });

  test('a deletion request', async () => {
    const marked = await createMarkedFile(server, expert);
    await marked.owner.call('requestDeletion', {params: marked.file});

    await runPurgeWithControlFileAt(getTimeAfter(3 * DAY_MS));

    expect(await findMarkerLocations(server, marked.filePattern)).toEqual(LEDGER_ONLY);
    expect(await findMarkerLocations(server, new RegExp(marked.file.fileNumber!))).toEqual([]);
  });

  test('account deletion', async () => {
    const marked = await createMarkedFile(server, expert);
    await marked.owner.call('deleteAccount');

    await runPurgeWithControlFileAt(getTimeAfter(3 * DAY_MS));

    expect(await findMarkerLocations(server, marked.filePattern)).toEqual(LEDGER_ONLY);
    expect(await findMarkerLocations(server, marked.accountPattern)).toEqual(LEDGER_ONLY);
  });

  test('30 days without a change to a draft', async () => {
    const {filePattern} = await createMarkedFile(server);

    await runPurgeWithControlFileAt(getTimeAfter(30 * DAY_MS));

    expect(await findMarkerLocations(server, filePattern)).toEqual([]);
  });

  test.each(['deleteDraft', 'deleteAccount'] as const)('%s, for a draft', async callName => {
    const marked = await createMarkedFile(server);

    await marked.owner.call(callName, {params: marked.file});

    expect(await findMarkerLocations(server, marked.filePattern)).toEqual([]);
  });

  test('24 months without a file or a sign-in', async () => {
    const {accountPattern} = await createMarkedFile(server);

    await runPurgeWithControlFileAt(addMonths(server.clock.now(), 24));

    expect(await findMarkerLocations(server, accountPattern)).toEqual(LEDGER_ONLY);
  });
});

describe('the purge keeps', () => {
  test.each([
    ['a deletion request within its three days', 'deletion_requested', 3 * DAY_MS - HOUR_MS],
    ['a draft changed 29 days ago', 'draft', 29 * DAY_MS],
  ] as const)('%s', async (_title, status, ageMs) => {
    const file = await fileIn(status, {owner});

    await runPurgeAt(getTimeAfter(ageMs));

    expect(await hasRow('files', file)).toBe(true);
  });

  test("the owner's other files after a deletion request", async () => {
    await fileIn('deletion_requested', {owner});
    const otherFile = await fileIn('received', {owner});

    await runPurgeAt(getTimeAfter(3 * DAY_MS));

    expect(await owner.call('getFile', {params: otherFile})).toEqual(otherFile);
  });

  test('an account that signed in within 24 months', async () => {
    server.clock.advance(700 * DAY_MS);
    await signInByCode(server, owner.user.email);

    await runPurgeAt(getTimeAfter(700 * DAY_MS));

    expect(await hasRow('users', owner.user)).toBe(true);
  });

  test('an inactive expert', async () => {
    await runPurgeAt(addMonths(server.clock.now(), 25));

    expect(await hasRow('users', expert.user)).toBe(true);
  });

  test("a new account with a deleted account's e-mail address", async () => {
    await fileIn('received', {owner});
    await owner.call('deleteAccount');
    const newOwner = await server.signInOwner({email: owner.user.email});

    await runPurgeAt(getTimeAfter(3 * DAY_MS));

    expect(await hasRow('users', owner.user)).toBe(false);
    expect(await hasRow('users', newOwner.user)).toBe(true);
  });
});

describe('mail', () => {
  test('warns the owner once, 30 days before purgeAt', async () => {
    const {purgeAt} = await fileIn('received', {owner});
    const warningCounts = [];

    for (const remainingDays of [31, 30, 2]) {
      await runPurgeAt(Date.parse(purgeAt!) - remainingDays * DAY_MS);
      warningCounts.push(findMails(owner, 'soon be erased').length);
    }

    expect(warningCounts).toEqual([0, 1, 1]);
  });

  test('confirms a completed deletion request with the file number', async () => {
    const {fileNumber} = await fileIn('deletion_requested', {owner});

    await runPurgeAt(getTimeAfter(3 * DAY_MS));

    expect(findMails(owner, 'has been erased')).toMatchObject([
      {text: expect.stringContaining(fileNumber!)},
    ]);
  });

  test('confirms an erased account once, not per file', async () => {
    await fileIn('received', {owner});
    await owner.call('deleteAccount');

    await runPurgeAt(getTimeAfter(3 * DAY_MS));

    expect(findMails(owner, 'erased')).toMatchObject([{subject: 'Your account has been erased'}]);
  });
});

test("account deletion immediately redacts the owner's files for experts", async () => {
  const file = await fileIn('in_progress', {owner, expert});

  await owner.call('deleteAccount');

  expect(await expert.call('getFile', {params: file})).toMatchObject({
    status: 'deletion_requested',
    owner: null,
    contact: null,
  });
});

test.each([
  ['2064-02-29T10:00', '2066-02-28T10:00', '2066-02-28'],
  ['2066-12-31T23:30', '2068-12-31T23:30', '2068-12-31'],
  ['2069-01-01T01:00', '2071-01-01T01:00', '2070-12-31'],
])(
  'a file submitted at %s is due at %s and erased on %s',
  async (submittedAt, purgeAt, runDate) => {
    server.clock.set(`${submittedAt}Z`);
    const file = await fileIn('received', {owner: await server.signInOwner()});
    const runTime = Date.parse(`${runDate}T03:30+01:00`);
    expect(file.purgeAt).toContain(purgeAt);

    await runPurgeAt(runTime - DAY_MS);
    expect(await hasRow('files', file)).toBe(true);
    await runPurgeAt(runTime);
    expect(await hasRow('files', file)).toBe(false);
  },
);
