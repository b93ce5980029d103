import {HOUR_MS, MINUTE_MS, Refusal} from '@heemfolio/contract';
import {beforeEach, expect, test} from 'vitest';
import {createReceivedFile, startReview} from '../../test/app/support/scenarios';
import {startSignedInApp, type TestApp} from '../../test/app/support/testApp';

let app: TestApp;
let fileId: string;

beforeEach(async () => {
  app = await startSignedInApp();
  fileId = (await createReceivedFile(app)).id;
  await app.clock.advanceBy(MINUTE_MS);
  app.phone.notifications.length = 0;
});

async function changeStatusAndWait(): Promise<void> {
  await startReview(app, fileId);
  await app.clock.advanceBy(MINUTE_MS);
}

async function countPollsDuring(durationMs: number): Promise<number> {
  app.network.requests.length = 0;
  await app.clock.advanceBy(durationMs);
  return app.network.listRequests('listNotifications').length;
}

test('a status change is displayed as a notification', async () => {
  await changeStatusAndWait();
  expect(app.phone.notifications).toMatchObject([{fileId}]);
});

test('a notification refreshes the cached file', async () => {
  await changeStatusAndWait();
  expect(app.account.reader.shown(fileId)?.status).toBe('in_progress');
});

test('a notification whose acknowledgement is lost is displayed once, across a restart', async () => {
  app.network.injectFault('acknowledgeNotifications', 'lost_request', Infinity);
  await changeStatusAndWait();
  await app.launch();
  await app.clock.advanceBy(MINUTE_MS);
  expect(app.phone.notifications).toHaveLength(1);
});

test('a background wake displays a pending notification once', async () => {
  app.setOnline(false);
  await changeStatusAndWait();
  app.network.isConnected = true;
  await app.waitFor(app.runtime.wake(new AbortController().signal));
  expect(app.phone.notifications).toHaveLength(1);
});

test('the device token is the same after a restart', async () => {
  await app.launch();
  await app.clock.advanceBy(1_000);
  const [first, second] = app.network.listRequests('registerDevice');
  expect(second?.input).toEqual(first!.input);
});

test('a signed-out device does not poll', async () => {
  await app.signOut();
  expect(await countPollsDuring(HOUR_MS)).toBe(0);
});

test('an offline device does not poll', async () => {
  app.setOnline(false);
  expect(await countPollsDuring(HOUR_MS)).toBe(0);
});

test('polling backs off to once a minute while it fails', async () => {
  app.network.injectFault('listNotifications', new Refusal('internal'), Infinity);
  await app.clock.advanceBy(5 * MINUTE_MS);
  expect(await countPollsDuring(10 * MINUTE_MS)).toBe(10);
});

test('polling honours Retry-After', async () => {
  const refusal = new Refusal('rate_limited', {retryAfterSeconds: 600});
  app.network.injectFault('listNotifications', refusal);
  expect(await countPollsDuring(10 * MINUTE_MS)).toBe(1);
});

test('an owner is not asked for permission at sign-in', () => {
  expect(app.phone.permissionRequests).toBe(0);
});

test('permission is requested once, across concurrent calls and a restart', async () => {
  app.account.askForNotifications();
  app.account.askForNotifications();
  await app.clock.advanceBy(1_000);
  await app.launch();
  app.account.askForNotifications();
  await app.clock.advanceBy(1_000);
  expect(app.phone.permissionRequests).toBe(1);
});
