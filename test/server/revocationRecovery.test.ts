import {Readable} from 'node:stream';
import {DAY_MS, RETENTION} from '@heemfolio/contract';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {dropDatabase} from '../../dev/server/database';
import {addExpert, listExpertEmails, removeExpert} from '../../server/src/accounts/experts';
import {readLedger} from '../../server/src/retention/ledger';
import {purge} from '../../server/src/retention/purge';
import {fileIn} from './fileFixtures';
import {createVirtualAuthenticator} from './support/authenticator';
import {copyDatabase} from './support/databases';
import {startTestServer, type SignedIn, type TestServer} from './support/testServer';

let originalServer: TestServer;
let restoredServer: TestServer;
let backedUp: Awaited<ReturnType<typeof createAccounts>>;

async function registerPasskey(client: SignedIn): Promise<void> {
  const {challengeId, options} = await client.call('getPasskeyOptions', {
    body: {purpose: 'register'},
  });
  const authenticator = createVirtualAuthenticator('heemfolio.example.com');
  const response = authenticator.createAttestation(options.challenge);
  await client.call('verifyPasskey', {body: {challengeId, response}});
}

async function createAccounts(server: TestServer) {
  const owner = await server.signInOwner();
  const expert = await server.signInExpert();
  await registerPasskey(owner);
  await registerPasskey(owner);
  const [removedPasskey, keptPasskey] = (await owner.call('listPasskeys')).items;
  return {
    owner,
    expert,
    removedPasskey,
    keptPasskey,
    signedOutDevice: await server.signInOwner(owner.user),
    lostDevice: await server.signInOwner(),
    colleague: await server.signInExpert(),
    file: await fileIn('in_progress', {owner, expert}),
  };
}

async function revokeAccess(server: TestServer): Promise<void> {
  const owner = await server.signInOwner(backedUp.owner.user);
  await owner.call('removePasskey', {params: backedUp.removedPasskey});
  await owner.call('signOut', {body: {refreshToken: backedUp.signedOutDevice.refreshToken}});
  const newDevice = await server.signInOwner(backedUp.lostDevice.user);
  await newDevice.call('signOut', {body: {refreshToken: newDevice.refreshToken, everywhere: true}});
  await removeExpert(server.context, backedUp.expert.user.email);
  await server.waitForJobs();
}

function refreshSession({refreshToken}: SignedIn) {
  return restoredServer.anonymous.call('refreshSession', {body: {refreshToken}});
}

beforeAll(async () => {
  originalServer = await startTestServer();
  const {databaseUrl, mediaDir} = originalServer;
  backedUp = await createAccounts(originalServer);
  await originalServer.stop();
  const backupUrl = await copyDatabase(databaseUrl);

  const restartedServer = await startTestServer({databaseUrl, mediaDir});
  await revokeAccess(restartedServer).finally(restartedServer.stop);

  restoredServer = await startTestServer({databaseUrl: backupUrl, mediaDir});
});

afterAll(async () => {
  await restoredServer.close();
  await dropDatabase(restoredServer.databaseUrl);
  await originalServer.close();
});

test('a restore does not bring back a removed passkey', async () => {
  const owner = await restoredServer.signInOwner(backedUp.owner.user);

  expect((await owner.call('listPasskeys')).items).toEqual([backedUp.keptPasskey]);
});

test.each([
  ['a sign-out', 'signedOutDevice'],
  ['a sign-out everywhere', 'lostDevice'],
  ["an expert's removal", 'expert'],
] as const)('a restore does not bring back a session ended by %s', async (_title, deviceName) => {
  await expect(refreshSession(backedUp[deviceName])).rejects.toThrow('session_ended');
});

test('a restore keeps a session that was not ended', async () => {
  expect((await refreshSession(backedUp.owner)).user).toEqual(backedUp.owner.user);
});

test('a restore does not bring back a removed expert', async () => {
  expect(await listExpertEmails(restoredServer.context)).toEqual([backedUp.colleague.user.email]);
});

test("a restore leaves a removed expert's open file unassigned", async () => {
  const colleague = await restoredServer.signInExpert(backedUp.colleague.user);

  expect(await colleague.call('getFile', {params: backedUp.file})).toMatchObject({assignee: null});
});

test('the ledger does not remove an expert who was added again', async () => {
  const {email} = backedUp.expert.user;
  await addExpert(restoredServer.context, email);

  await purge(restoredServer.context);

  expect(await listExpertEmails(restoredServer.context)).toContain(email);
});

test('the ledger drops ended sessions once they would have expired', async () => {
  restoredServer.clock.advance(RETENTION.idleSessionDays * DAY_MS);

  await purge(restoredServer.context);

  const entries = await Readable.from(readLedger(restoredServer.context)).toArray();
  expect(entries.map(entry => entry.kind).sort()).toEqual(['experts', 'passkeys']);
});
