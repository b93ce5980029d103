import {MINUTE_MS, Refusal} from '@heemfolio/contract';
import {beforeEach, describe, expect, test} from 'vitest';
import {writePdf, type DraftFixture} from '../../../test/app/support/draftFixtures';
import {EXPERT_EMAIL} from '../../../test/app/support/memoryServer';
import {
  bookVisit,
  createQueuedFile,
  createReceivedFile,
  getSending,
  getServerFile,
  listHashes,
  listServerHashes,
  queueLateDocument,
  startReview,
  waitForFailure,
} from '../../../test/app/support/scenarios';
import {startSignedInApp, type TestApp} from '../../../test/app/support/testApp';

let app: TestApp;
let file: DraftFixture;

beforeEach(async () => {
  app = await startSignedInApp();
  file = await createReceivedFile(app);
});

describe('a late document', () => {
  test('is sent after a restart', async () => {
    app.setOnline(false);
    const pdf = await queueLateDocument(app, file);
    await app.launch();
    app.setOnline(true);
    await app.waitForEmptyQueue();
    expect(await listServerHashes(app, file.id)).toEqual(listHashes([...file.media, pdf]));
  });

  test('leaves the queue only once the cached file shows it as uploaded', async () => {
    await queueLateDocument(app, file);
    await app.waitForEmptyQueue();
    const states = app.account.reader.shown(file.id)?.documents.map(({state}) => state);
    expect(states).toEqual(['uploaded', 'uploaded']);
  });

  test('is replaced by a rescan while it is queued', async () => {
    app.setOnline(false);
    await queueLateDocument(app, file);
    const rescan = await queueLateDocument(app, file);
    expect(getSending(app, file.id).items).toMatchObject([{id: rescan.id}]);
    expect([...app.phone.files.keys()]).toEqual([rescan.path]);
  });

  test('stays on the phone when the server refuses it', async () => {
    app.network.injectFault('uploadMedia', new Refusal('file_too_large'));
    const pdf = await queueLateDocument(app, file);
    await app.clock.advanceBy(MINUTE_MS);
    expect(getSending(app, file.id).items).toMatchObject([{failure: {cause: 'file_too_large'}}]);
    expect(app.phone.files.has(pdf.path)).toBe(true);
  });

  test('is discarded after a deletion request', async () => {
    app.network.injectFault('uploadMedia', 'stalled_request');
    await queueLateDocument(app, file);
    const {api, acceptFile} = app.account;
    await app.waitFor(api.call('requestDeletion', {params: {id: file.id}}).then(acceptFile));
    expect(await app.findOnDisk('/outbox/')).toEqual([]);
  });

  test('is discarded when its file was erased during a sign-out', async () => {
    app.setOnline(false);
    await queueLateDocument(app, file);
    await app.signOut();
    app.network.chooseFault = ({input}) =>
      input.params?.id === file.id ? new Refusal('not_found') : undefined;
    app.setOnline(true);
    await app.signIn();
    expect(await app.findOnDisk('/outbox/')).toEqual([]);
  });

  test('survives a delayed response to the submit call', async () => {
    app.network.getLatencyMs = ({name, sentAt}) =>
      name === 'submitFile' && app.clock.now() > sentAt ? 20_000 : 50;
    const secondFile = await createQueuedFile(app);
    await app.clock.advanceBy(2_000);
    await app.waitFor(app.account.queries.fetchQuery(app.account.reader.query(secondFile.id)));
    app.network.injectFault('uploadMedia', 'stalled_request');
    const pdf = await queueLateDocument(app, secondFile);
    await app.waitForEmptyQueue();
    expect(await listServerHashes(app, secondFile.id)).toContain(pdf.sha256);
  });
});

describe('a report', () => {
  let version: number;

  beforeEach(async () => {
    await startReview(app, file.id);
    ({version} = await bookVisit(app, file.id));
    await app.signIn(EXPERT_EMAIL);
  });

  function queueReport(expectedVersion: number) {
    const {queue} = app.account;
    const pdf = writePdf(app.phone, queue.folderOf(file.id));
    return app.waitFor(queue.sendReport(file.id, pdf, expectedVersion));
  }

  test('is published once when its response is lost', async () => {
    app.network.injectFault('uploadReport', 'lost_reply');
    await queueReport(version);
    await app.waitForEmptyQueue();
    const expected = {status: 'report_ready', version: version + 1};
    expect(await getServerFile(app, file.id)).toMatchObject(expected);
  });

  test('is held back when the file changed since the preview', async () => {
    await queueReport(version - 1);
    await waitForFailure(app, file.id);
    await app.launch();
    await app.clock.advanceBy(MINUTE_MS);
    expect((await getServerFile(app, file.id)).report).toBeNull();
  });

  test('that was held back is published by Retry', async () => {
    await queueReport(version - 1);
    await app.clock.advanceBy(MINUTE_MS);
    app.account.queue.retry(file.id);
    await app.waitForEmptyQueue();
    expect((await getServerFile(app, file.id)).status).toBe('report_ready');
  });
});
