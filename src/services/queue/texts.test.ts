import {MINUTE_MS, Refusal, type ExpertFile} from '@heemfolio/contract';
import {beforeEach, describe, expect, test} from 'vitest';
import {writePdf, type DraftFixture} from '../../../test/app/support/draftFixtures';
import {EXPERT_EMAIL, OTHER_OWNER_EMAIL} from '../../../test/app/support/memoryServer';
import {
  bookVisit,
  createReceivedFile,
  getServerFile,
  listServerHashes,
  queueLateDocument,
  startReview,
} from '../../../test/app/support/scenarios';
import {startSignedInApp, type TestApp} from '../../../test/app/support/testApp';
import type {Thread} from '../../types/queue.types';
import {toSendingText} from './sendingOf';

const TEXT = 'The key is with the neighbour';

let app: TestApp;
let file: DraftFixture;

beforeEach(async () => {
  app = await startSignedInApp();
  file = await createReceivedFile(app);
});

function queueText(text = TEXT, thread: Thread = 'messages') {
  return app.waitFor(app.account.queue.sendText(file.id, thread, text));
}

function listQueuedTexts() {
  const {jobs, isLinkUp} = app.account.jobs.store.getState();
  return jobs[file.id]!.texts.map(text => toSendingText(text, isLinkUp));
}

async function listServerMessages() {
  return (await getServerFile(app, file.id)).messages.map(({text}) => text);
}

describe('a message', () => {
  test('is shown as waiting while offline', async () => {
    app.setOnline(false);
    await queueText();
    expect(listQueuedTexts()).toMatchObject([{text: TEXT, status: 'waiting'}]);
  });

  test('is sent on reconnecting after a restart', async () => {
    app.setOnline(false);
    await queueText();
    await app.launch();
    app.setOnline(true);
    await app.waitForEmptyQueue();
    expect(await listServerMessages()).toEqual([TEXT]);
  });

  test('is stored once when its response is lost', async () => {
    app.network.injectFault('sendMessage', 'lost_reply');
    await queueText();
    await app.waitForEmptyQueue();
    expect(await listServerMessages()).toEqual([TEXT]);
  });

  test('is not overtaken by the next one while it is retried', async () => {
    app.network.injectFault('sendMessage', new Refusal('internal'), 2);
    await queueText('First');
    await queueText('Second');
    await app.waitForEmptyQueue();
    expect(await listServerMessages()).toEqual(['First', 'Second']);
  });

  test('leaves the queue only once the cached file shows it', async () => {
    await queueText();
    await app.waitForEmptyQueue();
    expect(app.account.reader.shown(file.id)?.messages).toMatchObject([{text: TEXT}]);
  });

  test('is not hidden by an older read that was still being stored', async () => {
    const {queries, reader} = app.account;
    app.network.getLatencyMs = ({name}) => (name === 'sendMessage' ? 51 : 50);
    void queries.prefetchQuery({...reader.query(file.id), staleTime: 0});
    await queueText();
    await app.waitForEmptyQueue();
    expect(reader.shown(file.id)?.messages).toMatchObject([{text: TEXT}]);
  });

  test('stays queued while a late document is added and sent', async () => {
    app.network.injectFault('sendMessage', 'stalled_request');
    await queueText();
    await queueLateDocument(app, file);
    await app.waitForEmptyQueue();
    expect(await listServerMessages()).toEqual([TEXT]);
  });

  test('does not remove a queued late document', async () => {
    app.network.injectFault('uploadMedia', 'stalled_request');
    const pdf = await queueLateDocument(app, file);
    await queueText();
    await app.waitForEmptyQueue();
    expect(await listServerHashes(app, file.id)).toContain(pdf.sha256);
  });

  test('is not sent by another account', async () => {
    app.setOnline(false);
    await queueText();
    await app.signIn(OTHER_OWNER_EMAIL);
    app.setOnline(true);
    await app.clock.advanceBy(MINUTE_MS);
    expect(app.network.listRequests('sendMessage')).toEqual([]);
  });

  test('is discarded after a deletion request', async () => {
    app.setOnline(false);
    await queueText();
    await app.server.owner.call('requestDeletion', {params: {id: file.id}});
    app.setOnline(true);
    expect(await app.findOnDisk(TEXT)).toEqual([]);
  });
});

describe('a failed message', () => {
  async function queueFailingText(refusal: Refusal): Promise<string> {
    app.network.injectFault('sendMessage', refusal, Infinity);
    await queueText();
    await app.clock.advanceBy(MINUTE_MS);
    app.network.clearFaults();
    return listQueuedTexts()[0]!.id;
  }

  test('keeps its text and names the cause', async () => {
    await queueFailingText(new Refusal('too_many_items'));
    const expected = {text: TEXT, status: 'failed', failure: {cause: 'too_many_items'}};
    expect(listQueuedTexts()).toMatchObject([expected]);
  });

  test('does not block the next one', async () => {
    await queueFailingText(new Refusal('validation_failed'));
    await queueText('Second');
    await app.clock.advanceBy(MINUTE_MS);
    expect(await listServerMessages()).toEqual(['Second']);
  });

  test('is sent by Retry', async () => {
    app.account.queue.retry(file.id, await queueFailingText(new Refusal('internal')));
    await app.waitForEmptyQueue();
    expect(await listServerMessages()).toEqual([TEXT]);
  });

  test('is sent when the app returns to the foreground', async () => {
    await queueFailingText(new Refusal('internal'));
    await app.waitFor(app.runtime.resume());
    await app.waitForEmptyQueue();
    expect(await listServerMessages()).toEqual([TEXT]);
  });

  test('can be discarded', async () => {
    app.account.queue.dropText(file.id, await queueFailingText(new Refusal('too_many_items')));
    expect(await app.findOnDisk('/outbox/')).toEqual([]);
  });
});

describe('a private note', () => {
  let version: number;

  beforeEach(async () => {
    await startReview(app, file.id);
    ({version} = await bookVisit(app, file.id));
    await app.signIn(EXPERT_EMAIL);
    app.setOnline(false);
    await queueText(TEXT, 'notes');
  });

  async function reconnectAndGetFile() {
    app.setOnline(true);
    await app.clock.advanceBy(MINUTE_MS);
    return app.server.expert.call('getFile', {params: {id: file.id}}) as Promise<ExpertFile>;
  }

  test('is not sent to the owner', async () => {
    expect(await reconnectAndGetFile()).toMatchObject({messages: [], privateNotes: [{text: TEXT}]});
  });

  test('does not make a report that was queued after it stale', async () => {
    const {queue} = app.account;
    const pdf = writePdf(app.phone, queue.folderOf(file.id));
    await app.waitFor(queue.sendReport(file.id, pdf, version));
    const expected = {status: 'report_ready', privateNotes: [{text: TEXT}]};
    expect(await reconnectAndGetFile()).toMatchObject(expected);
  });
});
