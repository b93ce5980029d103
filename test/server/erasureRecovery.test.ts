import {cp, rm} from 'node:fs/promises';
import {Readable} from 'node:stream';
import {text} from 'node:stream/consumers';
import {DAY_MS, addMonths} from '@heemfolio/contract';
import {afterEach, beforeEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {dropDatabase} from '../../dev/server/database';
import {createServer} from '../../server/src/createServer';
import {purge} from '../../server/src/retention/purge';
import {fileIn} from './fileFixtures';
import {LEDGER_ONLY, createMarkedFile, findMarkerLocations, type MarkedFile} from './markers';
import {copyDatabase} from './support/databases';
import {startTestServer, type TestServer} from './support/testServer';

let server: TestServer;
let marked: MarkedFile;

beforeEach(async () => {
  server = await startTestServer();
  onTestFinished(server.close);
  marked = await createMarkedFile(server, await server.signInExpert());
});
afterEach(() => server.stop());

async function restartServer(databaseUrl = server.databaseUrl): Promise<void> {
  await server.stop();
  server = await startTestServer({databaseUrl, mediaDir: server.mediaDir, clock: server.clock});
}

/** Sends the owner's request and advances the clock past the grace period. */
async function requestErasure(callName: 'requestDeletion' | 'deleteAccount'): Promise<void> {
  const owner = await server.signInOwner(marked.owner.user);
  await owner.call(callName, {params: marked.file});
  await server.waitForJobs();
  server.clock.advance(3 * DAY_MS);
}

/** Copies the database and the media directory. `restoreMedia` adds to the directory and deletes nothing. */
async function createBackup() {
  await server.waitForJobs();
  await server.stop();
  const databaseUrl = await copyDatabase(server.databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  const backupDirectory = `${server.mediaDir}-backup`;
  await cp(server.mediaDir, backupDirectory, {recursive: true});
  onTestFinished(() => rm(backupDirectory, {recursive: true}));
  await restartServer();
  return {databaseUrl, restoreMedia: () => cp(backupDirectory, server.mediaDir, {recursive: true})};
}

function countConfirmationMails(): number {
  const mails = server.mailer.to(marked.owner.user.email);
  return mails.filter(mail => mail.subject.includes('has been erased')).length;
}

test('startup erases a file that fell due during downtime', async () => {
  await requestErasure('requestDeletion');

  await restartServer();

  expect(await findMarkerLocations(server, marked.filePattern)).toEqual(LEDGER_ONLY);
});

test('account deletion also withdraws a file whose submission is in progress', async () => {
  const {owner} = marked;
  const draft = await fileIn('draft', {owner});
  let deletion: Promise<void> | undefined;
  // Runs inside the submission's transaction, which stays open until the account is deactivated.
  vi.spyOn(server.context.jobs, 'enqueueAll').mockImplementationOnce(async () => {
    deletion = owner.call('deleteAccount');
    await expect
      .poll(() => owner.send('getAccount'), {timeout: 30_000})
      .toMatchObject({status: 401});
  });

  await owner.call('submitFile', {params: draft, body: {consent: true}});
  await deletion;

  const rows = await server.query('select status from files where id = $1', [draft.id]);
  expect(rows).toEqual([{status: 'deletion_requested'}]);
});

describe('a purge that fails after removing some media', () => {
  beforeEach(async () => {
    const {storage} = server.context;
    await requestErasure('requestDeletion');
    vi.spyOn(storage, 'removeFolder').mockImplementationOnce(async () => {
      await storage.remove(`${marked.file.id}/${marked.file.report!.mediaRef}`);
      throw new Error('Simulated storage failure');
    });
    await expect(purge(server.context)).rejects.toThrow('Simulated storage failure');
  });

  test('sends no confirmation', async () => {
    await server.waitForJobs();

    expect(countConfirmationMails()).toBe(0);
  });

  test('is completed and confirmed by the next run', async () => {
    await purge(server.context);
    await server.waitForJobs();

    expect(await findMarkerLocations(server, marked.filePattern)).toEqual(LEDGER_ONLY);
    expect(countConfirmationMails()).toBe(1);
  });
});

describe('startup on a restored backup', () => {
  test.each([
    ['a file', 'requestDeletion', 'filePattern'],
    ['an account', 'deleteAccount', 'accountPattern'],
  ] as const)('erases %s again, and nothing else', async (_title, callName, patternName) => {
    const otherFile = await fileIn('received', {owner: await server.signInOwner()});
    const backup = await createBackup();
    await requestErasure(callName);
    await purge(server.context);

    await backup.restoreMedia();
    await restartServer(backup.databaseUrl);

    expect(await findMarkerLocations(server, marked[patternName])).toEqual(LEDGER_ONLY);
    expect(await server.query('select id from files')).toEqual([{id: otherFile.id}]);
  });

  test.each([
    ['a file', 'requestDeletion', 'filePattern'],
    ['an account', 'deleteAccount', 'accountPattern'],
  ] as const)(
    'erases %s whose deletion was requested after the backup, on the original date',
    async (_title, callName, patternName) => {
      const otherFile = await fileIn('received', {owner: await server.signInOwner()});
      const backup = await createBackup();
      await requestErasure(callName);

      await restartServer(backup.databaseUrl);

      expect(await findMarkerLocations(server, marked[patternName])).toEqual(LEDGER_ONLY);
      expect(await server.query('select id from files')).toEqual([{id: otherFile.id}]);
    },
  );

  test.each(['requestDeletion', 'deleteAccount'] as const)(
    'hides a file from experts again during the grace period of %s',
    async callName => {
      const backup = await createBackup();
      const owner = await server.signInOwner(marked.owner.user);
      await owner.call(callName, {params: marked.file});
      await server.waitForJobs();

      await restartServer(backup.databaseUrl);

      const expert = await server.signInExpert();
      expect(await expert.call('getFile', {params: marked.file})).toMatchObject({
        status: 'deletion_requested',
        property: null,
      });
    },
  );

  test('fails rather than serve without reading the ledger', async () => {
    vi.spyOn(server.context.storage, 'list').mockImplementation(() => {
      throw new Error('Simulated storage failure');
    });

    await expect(createServer(server.context)).rejects.toThrow('Simulated storage failure');
  });
});

describe('the ledger', () => {
  function readLedgerEntries(): Promise<string[]> {
    const {storage} = server.context;
    return Readable.from(storage.list('erased'))
      .map(async key => text(await storage.read(key)))
      .toArray();
  }

  beforeEach(async () => {
    await requestErasure('requestDeletion');
    await purge(server.context);
  });

  test('holds only the erased id, for 24 months', async () => {
    server.clock.set(addMonths(server.clock.now(), 23));
    await purge(server.context);
    expect(await readLedgerEntries()).toEqual([marked.file.id]);

    server.clock.set(addMonths(server.clock.now(), 2));
    await purge(server.context);
    expect(await readLedgerEntries()).not.toContain(marked.file.id);
  });

  test('does not erase a new file that reuses an erased id', async () => {
    server.clock.advance(DAY_MS);
    const newFile = await marked.owner.call('createFile', {body: {id: marked.file.id}});

    await purge(server.context);

    expect(await marked.owner.call('getFile', {params: newFile})).toEqual(newFile);
  });
});
