import {HOUR_MS, MINUTE_MS} from '@heemfolio/contract';
import {beforeEach, describe, expect, test} from 'vitest';
import {createFakeDevice} from '../../test/app/fakeDevice';
import {OTHER_OWNER_EMAIL, OWNER_EMAIL} from '../../test/app/support/memoryServer';
import {
  createDraft,
  createQueuedFile,
  createReceivedFile,
  getServerFile,
} from '../../test/app/support/scenarios';
import {startSignedInApp, type TestApp} from '../../test/app/support/testApp';
import {leaseRuntime} from './leaseRuntime';

let app: TestApp;

beforeEach(async () => {
  app = await startSignedInApp();
});

const getSessionState = () => app.runtime.session.store.getState();
const readKeychain = () => JSON.parse(app.phone.secret!);

async function revokeAllSessions(): Promise<void> {
  const {refreshToken} = await app.server.createSession(OWNER_EMAIL);
  await app.server.backend.call('signOut', {body: {refreshToken, everywhere: true}});
}

describe('tokens', () => {
  test('the session is restored offline after a restart', async () => {
    app.setOnline(false);
    await app.clock.advanceBy(HOUR_MS);
    await app.launch();
    expect(getSessionState().user?.email).toBe(OWNER_EMAIL);
  });

  test('tokens are stored only in the keychain', async () => {
    await createReceivedFile(app);
    const {accessToken, refreshToken} = readKeychain();
    expect(await app.findOnDisk(accessToken)).toEqual([]);
    expect(await app.findOnDisk(refreshToken)).toEqual([]);
  });

  test('refreshed tokens replace the stored ones', async () => {
    const {accessToken} = readKeychain();
    await app.clock.advanceBy(HOUR_MS);
    expect(readKeychain().accessToken).not.toBe(accessToken);
  });

  test('a session that the server ended is reported as expired', async () => {
    await revokeAllSessions();
    await app.clock.advanceBy(MINUTE_MS);
    expect(getSessionState()).toMatchObject({user: null, hasExpired: true});
  });

  test('the queue outlives an expired session', async () => {
    const {id} = await createQueuedFile(app);
    await revokeAllSessions();
    await app.clock.advanceUntil(() => getSessionState().hasExpired);
    await app.signIn();
    await app.waitForEmptyQueue();
    expect((await getServerFile(app, id)).status).toBe('received');
  });
});

describe('sign-out', () => {
  test('clears the keychain, also offline', async () => {
    app.setOnline(false);
    await app.signOut();
    expect(app.phone.secret).toBeNull();
  });

  test('ends the session on the server', async () => {
    const {refreshToken} = readKeychain();
    await app.signOut();
    await app.clock.advanceBy(1_000);
    const refresh = app.server.backend.call('refreshSession', {body: {refreshToken}});
    await expect(refresh).rejects.toThrow('session_ended');
  });

  test('deletes cached files and media', async () => {
    const {id} = await createReceivedFile(app);
    const mediaRef = (await getServerFile(app, id)).documents[0]!.mediaRef!;
    await app.waitFor(app.account.media.pathOf({kind: 'document', fileId: id, mediaRef}));
    await app.signOut();
    expect(await app.findOnDisk(id)).toEqual([]);
  });

  test('interrupted by a kill is completed at the next launch', async () => {
    const {id} = await createReceivedFile(app);
    void app.runtime.session.signOut();
    await app.clock.advanceUntil(() => app.phone.secret === null);
    await app.launch();
    expect(await app.findOnDisk(id)).toEqual([]);
  });

  test('dismisses displayed notifications', async () => {
    await createReceivedFile(app);
    await app.clock.advanceUntil(() => app.phone.notifications.length > 0);
    await app.signOut();
    expect(app.phone.notifications).toEqual([]);
  });

  test('keeps drafts for the same account', async () => {
    const draft = await createDraft(app);
    await app.signOut();
    await app.signIn();
    expect(app.account.drafts.read(draft.id)?.rooms[0]?.photos).toEqual(draft.photos);
  });

  test('everywhere rejects offline and keeps the session', async () => {
    app.setOnline(false);
    const signOut = app.runtime.session.signOut({everywhere: true});
    await expect(app.waitFor(signOut)).rejects.toThrow('unreachable');
    expect(getSessionState().user).not.toBeNull();
  });
});

describe('two accounts on one phone', () => {
  let firstFileId: string;

  beforeEach(async () => {
    app.setOnline(false);
    firstFileId = (await createQueuedFile(app)).id;
    await app.signOut();
    app.setOnline(true);
    await app.signIn(OTHER_OWNER_EMAIL);
  });

  test('the second account does not see the first one’s drafts', () => {
    expect(app.account.drafts.store.getState().drafts).toEqual({});
  });

  test('the second account does not send the first one’s queue', async () => {
    await app.clock.advanceBy(MINUTE_MS);
    expect(JSON.stringify(app.network.requests)).not.toContain(firstFileId);
  });

  test('deleting the second account erases its data and no other', async () => {
    const userId = getSessionState().user!.id;
    await createReceivedFile(app);
    await createDraft(app);
    const firstAccountData = await app.findOnDisk(firstFileId);
    await app.waitFor(app.runtime.session.deleteAccount());
    expect(await app.findOnDisk(userId)).toEqual([]);
    expect(await app.findOnDisk(firstFileId)).toEqual(firstAccountData);
  });
});

describe('account deletion', () => {
  const deleteAccount = () => app.waitFor(app.runtime.session.deleteAccount());

  test('erases the drafts when another request’s 401 overtakes its response', async () => {
    const {id} = await createDraft(app);
    app.network.getLatencyMs = ({name, sentAt}) =>
      name === 'deleteAccount' && app.clock.now() > sentAt ? 20_000 : 50;
    await deleteAccount();
    expect(await app.findOnDisk(id)).toEqual([]);
  });

  test('keeps the drafts when the server cannot be reached', async () => {
    const {id} = await createDraft(app);
    app.setOnline(false);
    await expect(deleteAccount()).rejects.toThrow('unreachable');
    expect(app.account.drafts.read(id)).toBeDefined();
  });
});

describe('language', () => {
  test('a language chosen offline reaches the server after a restart', async () => {
    app.setOnline(false);
    await app.waitFor(app.runtime.setLanguage('pt'));
    await app.launch();
    app.setOnline(true);
    await app.clock.advanceBy(1_000);
    expect((await app.server.owner.call('getAccount', {})).language).toBe('pt');
  });

  test('an unsent choice does not change the next account’s language', async () => {
    app.setOnline(false);
    await app.waitFor(app.runtime.setLanguage('pt'));
    await app.signOut();
    app.setOnline(true);
    await app.signIn(OTHER_OWNER_EMAIL);
    await app.clock.advanceBy(1_000);
    expect(app.runtime.status.getState().language).toBe('en');
  });
});

describe('leaseRuntime', () => {
  const createParts = () => ({backend: app.network.backend, device: createFakeDevice()});

  test('the screens and a background task share one runtime', async () => {
    const parts = createParts();
    const screens = leaseRuntime(parts);
    await leaseRuntime(parts).release();
    expect(await leaseRuntime(parts).runtime).toBe(await screens.runtime);
  });

  test('a new runtime starts after the last lease is released', async () => {
    const parts = createParts();
    const lease = leaseRuntime(parts);
    void lease.release();
    expect(await leaseRuntime(parts).runtime).not.toBe(await lease.runtime);
  });
});
