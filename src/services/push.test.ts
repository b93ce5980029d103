import {HOUR_MS, MINUTE_MS, Refusal, type CallName} from '@heemfolio/contract';
import {QueryObserver} from '@tanstack/react-query';
import {beforeEach, describe, expect, test} from 'vitest';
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

describe('when a notification overtakes a response', () => {
  /** The server executes `callName` at once, and its response arrives after the next notification. */
  function delayResponses(callName: CallName): void {
    app.network.getLatencyMs = ({name, sentAt}) =>
      name === callName && app.clock.now() > sentAt ? 20_000 : 50;
  }

  async function changeStatusDuringRequest(): Promise<void> {
    await app.clock.advanceBy(1_000);
    await startReview(app, fileId);
    await app.clock.advanceBy(2 * MINUTE_MS);
  }

  test('the file is read again', async () => {
    delayResponses('getFile');
    const {queries, reader} = app.account;
    void queries.prefetchQuery({...reader.query(fileId), staleTime: 0});
    await changeStatusDuringRequest();
    expect(app.account.reader.shown(fileId)?.status).toBe('in_progress');
  });

  test('a list that is loading for the first time is read again', async () => {
    await app.signOut();
    await app.signIn();
    delayResponses('listFiles');
    const myFiles = new QueryObserver(app.account.queries, app.account.lists.ownerFiles);
    myFiles.subscribe(() => {});
    await changeStatusDuringRequest();
    expect(myFiles.getCurrentResult().data).toMatchObject([{status: 'in_progress'}]);
  });
});
