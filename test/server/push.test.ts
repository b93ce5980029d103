import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {LONGEST_WAIT_SECONDS, type OwnerFile} from '@heemfolio/contract';
import {afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test} from 'vitest';
import {fileIn} from './fileFixtures';
import {
  drainNotifications,
  getKinds,
  listNotifications,
  registerDevice,
  startFile,
} from './pushFixtures';
import {startTestServer, type SignedIn, type TestServer} from './support/testServer';

let server: TestServer;
let owner: SignedIn;
let expert: SignedIn;
let file: OwnerFile;
let deviceToken: ReturnType<typeof randomUUID>;

const signOutOwner = () => owner.call('signOut', {body: {refreshToken: owner.refreshToken}});

/** Resolves once `target` has received the long poll and answered a later request. */
async function startLongPoll(
  device: SignedIn,
  target = server,
  waitSeconds = LONGEST_WAIT_SECONDS,
) {
  const requestEvent = once(target.listener, 'request');
  const response = listNotifications(device, waitSeconds);
  await requestEvent;
  await listNotifications(device);
  return {response};
}

async function connectToSecondServer() {
  const {databaseUrl, mediaDir} = server;
  const secondServer = await startTestServer({databaseUrl, mediaDir});
  onTestFinished(secondServer.close);
  const device = await registerDevice(await secondServer.signInOwner({email: owner.user.email}));
  return {secondServer, device};
}

beforeAll(async () => {
  server = await startTestServer();
  expert = await server.signInExpert();
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await server.signInOwner();
  file = await fileIn('received', {owner}, {documents: []});
  deviceToken = randomUUID();
  await registerDevice(owner, deviceToken);
});

describe('a device', () => {
  test('keeps a notification until it acknowledges it', async () => {
    await startFile(expert, file);

    expect(await listNotifications(owner)).toHaveLength(1);
    expect(await drainNotifications(owner)).toHaveLength(1);
    expect(await listNotifications(owner)).toEqual([]);
  });

  test("cannot acknowledge another device's notification", async () => {
    const tablet = await registerDevice(await server.signInOwner({email: owner.user.email}));
    await startFile(expert, file);
    const [notification] = await listNotifications(tablet);
    await owner.call('acknowledgeNotifications', {body: {ids: [notification.id]}});

    expect(await listNotifications(tablet)).toEqual([notification]);
  });

  test('has nothing stored for it after signing out', async () => {
    await signOutOwner();
    await startFile(expert, file);

    const rows = await server.query('select from notifications where file_id = $1', [file.id]);
    expect(rows).toEqual([]);
  });

  test("stops receiving an account's notifications once another account registers it", async () => {
    await registerDevice(await server.signInOwner(), deviceToken);
    await startFile(expert, file);

    expect(await listNotifications(owner)).toEqual([]);
  });

  test('receives one notification after concurrent registrations', async () => {
    const tablet = await server.signInOwner({email: owner.user.email});
    const token = randomUUID();
    await Promise.all(Array.from({length: 3}, () => registerDevice(tablet, token)));
    await startFile(expert, file);

    expect(await listNotifications(tablet)).toHaveLength(1);
  });

  test('registers again without locking its row, which would skip a concurrent push', async () => {
    const readRowVersion = () =>
      server.query('select xmin, xmax from devices where token = $1', [deviceToken]);
    const [versionBefore] = await readRowVersion();
    await registerDevice(owner, deviceToken);

    expect(await readRowVersion()).toEqual([versionBefore]);
  });
});

describe('a long poll', () => {
  test('returns an empty list at its timeout', async () => {
    expect(await listNotifications(owner, 0.05)).toEqual([]);
  });

  test('rejects a timeout above the limit', async () => {
    await expect(listNotifications(owner, LONGEST_WAIT_SECONDS + 1)).rejects.toMatchObject({
      status: 422,
    });
  });

  test('holds no database connection', async () => {
    const pollCount = server.context.db.$client.options.max + 1;
    const responses = [];
    while (responses.length < pollCount) {
      responses.push((await startLongPoll(owner)).response);
    }
    await startFile(expert, file);

    const kinds = (await Promise.all(responses)).flatMap(getKinds);
    expect(kinds).toEqual(Array(pollCount).fill('in_progress'));
  });

  test('delivers nothing once its device has signed out', async () => {
    const {response} = await startLongPoll(owner, server, 1);
    await signOutOwner();
    await startFile(expert, file);

    expect(await response).toEqual([]);
  });

  test('delivers a change made while the LISTEN connection was down', async () => {
    const {response} = await startLongPoll(owner);
    const terminatedBackends = await server.query(`select pg_terminate_backend(pid)
      from pg_stat_activity where datname = current_database() and query ilike 'listen %'`);
    await startFile(expert, file);

    expect(terminatedBackends).toHaveLength(1);
    expect(getKinds(await response)).toEqual(['in_progress']);
  });

  test('delivers a change made through another server', async () => {
    const {secondServer, device} = await connectToSecondServer();
    const {response} = await startLongPoll(device, secondServer);
    await startFile(expert, file);

    expect(getKinds(await response)).toEqual(['in_progress']);
  });

  test('returns when its server shuts down', async () => {
    const {secondServer, device} = await connectToSecondServer();
    const {response} = await startLongPoll(device, secondServer);
    await secondServer.stop();

    expect(await response).toEqual([]);
  });
});
