import {MINUTE_MS, type CallName} from '@heemfolio/contract';
import {QueryObserver} from '@tanstack/react-query';
import {beforeEach, expect, test} from 'vitest';
import {createReceivedFile, startReview} from '../../test/app/support/scenarios';
import {startSignedInApp, type TestApp} from '../../test/app/support/testApp';

let app: TestApp;
let fileId: string;

beforeEach(async () => {
  app = await startSignedInApp();
  fileId = (await createReceivedFile(app)).id;
  await app.clock.advanceBy(MINUTE_MS);
});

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

function prefetchFile(): void {
  const {queries, reader} = app.account;
  void queries.prefetchQuery({...reader.query(fileId), staleTime: 0});
}

test('a read that is still being stored does not overwrite the response to a write', async () => {
  app.network.getLatencyMs = ({name}) => (name === 'sendMessage' ? 51 : 50);
  prefetchFile();
  void app.account.queue.sendText(fileId, 'messages', 'Ring twice');
  await app.waitForEmptyQueue();
  expect(app.account.reader.shown(fileId)?.messages).toMatchObject([{text: 'Ring twice'}]);
});

test('a file is read again when a notification overtakes its response', async () => {
  delayResponses('getFile');
  prefetchFile();
  await changeStatusDuringRequest();
  expect(app.account.reader.shown(fileId)?.status).toBe('in_progress');
});

test('a list is read again when a notification overtakes its first response', async () => {
  await app.signOut();
  await app.signIn();
  delayResponses('listFiles');
  const myFiles = new QueryObserver(app.account.queries, app.account.lists.ownerFiles);
  myFiles.subscribe(() => {});
  await changeStatusDuringRequest();
  expect(myFiles.getCurrentResult().data).toMatchObject([{status: 'in_progress'}]);
});
