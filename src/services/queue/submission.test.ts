import {HOUR_MS, LIMITS, MB, MINUTE_MS, Refusal} from '@heemfolio/contract';
import {beforeEach, describe, expect, test} from 'vitest';
import {createJpegBytes, createPdfBytes} from '../../../test/app/support/draftFixtures';
import {
  createDraft,
  createQueuedFile,
  createReceivedFile,
  getSending,
  getServerFile,
  launchWithFailingReads,
  listHashes,
  listServerHashes,
  submitDraft,
} from '../../../test/app/support/scenarios';
import {startSignedInApp, type TestApp} from '../../../test/app/support/testApp';
import type {QueueItem} from '../../types/queue.types';
import {hasCapacityFor} from './schedule';

let app: TestApp;

beforeEach(async () => {
  app = await startSignedInApp();
});

const createPhotos = (length: number) => Array.from({length}, () => createJpegBytes());

const countPendingUploads = () =>
  app.network.listRequests('uploadMedia').filter(request => request.isPending).length;

async function getServerStatus(fileId: string) {
  return (await getServerFile(app, fileId)).status;
}

/** Leaves a file received by the server, while the phone still awaits the response. */
async function createUnacknowledgedSubmission() {
  app.network.injectFault('submitFile', 'stalled_reply');
  const draft = await createQueuedFile(app);
  await app.clock.advanceBy(5_000);
  return draft;
}

describe('sending', () => {
  test('nothing of a draft leaves the phone before Submit', async () => {
    const {id} = await createDraft(app);
    await app.clock.advanceBy(MINUTE_MS);
    expect(JSON.stringify(app.network.requests)).not.toContain(id);
  });

  test('a submitted file is received with every item', async () => {
    const draft = await createReceivedFile(app);
    expect(await getServerStatus(draft.id)).toBe('received');
    expect(await listServerHashes(app, draft.id)).toEqual(listHashes(draft.media));
  });

  test('local media stays until the receipt is acknowledged', async () => {
    const draft = await createUnacknowledgedSubmission();
    expect(draft.media.filter(({path}) => !app.phone.files.has(path))).toEqual([]);
  });

  test('the draft and its media are deleted after receipt', async () => {
    await createReceivedFile(app);
    expect(await app.findOnDisk('/drafts/')).toEqual([]);
  });

  test('a second tap on Submit sends nothing twice', async () => {
    const draft = await createQueuedFile(app);
    await app.clock.advanceUntil(() => getSending(app, draft.id).sentCount > 0);
    await submitDraft(app, draft);
    await app.waitForEmptyQueue();
    expect(app.network.listRequests('uploadMedia')).toHaveLength(draft.media.length);
  });

  test('a server draft erased mid-upload is rebuilt from the local copy', async () => {
    const draft = await createQueuedFile(app, {photos: createPhotos(8)});
    await app.clock.advanceUntil(() => getSending(app, draft.id).sentCount >= 3);
    await app.server.owner.call('deleteDraft', {params: {id: draft.id}});
    await app.waitForEmptyQueue();
    expect(await listServerHashes(app, draft.id)).toEqual(listHashes(draft.media));
  });

  test('only the items that submit reports missing are uploaded again', async () => {
    const draft = await createDraft(app);
    const missingId = draft.photos[0]!.id;
    app.network.injectFault('submitFile', new Refusal('items_missing', {missingIds: [missingId]}));
    await submitDraft(app, draft);
    await app.waitForEmptyQueue();
    const repeats = app.network.listRequests('uploadMedia').slice(draft.media.length);
    expect(repeats.map(({input}) => input.body.id)).toEqual([missingId]);
  });
});

describe('concurrency', () => {
  test('three small items upload at once, and the rest stay local', async () => {
    app.network.injectFault('uploadMedia', 'stalled_request', Infinity);
    const {id} = await createQueuedFile(app, {photos: createPhotos(4)});
    await app.clock.advanceBy(5_000);
    const states = getSending(app, id).items.map(item => item.state);
    expect(states).toEqual(['uploading', 'uploading', 'uploading', 'local', 'local']);
  });

  test('a large document uploads alone', async () => {
    app.network.injectFault('uploadMedia', 'stalled_request', Infinity);
    await createQueuedFile(app, {pdfs: [createPdfBytes(2 * MB)]});
    await app.clock.advanceBy(5_000);
    expect(countPendingUploads()).toBe(1);
  });

  test('two documents of the maximum size are never in flight together', () => {
    const sizeBytes = LIMITS.mediaBytes;
    const [first, second] = ['first', 'second'].map(id => ({media: {id, sizeBytes}}) as QueueItem);
    expect(hasCapacityFor(second!, [first!], {first: sizeBytes})).toBe(false);
  });
});

describe('resuming', () => {
  test('a file submitted offline waits without sending a request', async () => {
    app.setOnline(false);
    const {id} = await createQueuedFile(app);
    await app.clock.advanceBy(HOUR_MS);
    expect(getSending(app, id).status).toBe('waiting');
    expect(app.network.listRequests('createFile')).toEqual([]);
  });

  test('reconnecting resumes the queue', async () => {
    app.setOnline(false);
    const {id} = await createQueuedFile(app);
    app.setOnline(true);
    await app.waitForEmptyQueue();
    expect(await getServerStatus(id)).toBe('received');
  });

  test('a restart resumes without repeating acknowledged items', async () => {
    const draft = await createDraft(app);
    const stalledId = draft.photos[1]!.id;
    app.network.chooseFault = ({input}) =>
      input.body?.id === stalledId ? 'stalled_request' : undefined;
    await submitDraft(app, draft);
    await app.clock.advanceBy(5_000);
    app.network.clearFaults();
    app.network.requests.length = 0;

    await app.launch();
    await app.waitForEmptyQueue();
    const uploads = app.network.listRequests('uploadMedia');
    expect(uploads.map(({input}) => input.body.id)).toEqual([stalledId]);
  });

  test('foregrounding resumes even if the device missed the reconnection', async () => {
    app.setOnline(false);
    const {id} = await createQueuedFile(app);
    app.network.isConnected = true;
    void app.runtime.resume();
    await app.waitForEmptyQueue();
    expect(await getServerStatus(id)).toBe('received');
  });

  test('a background wake sends the whole queue before it resolves', async () => {
    app.setOnline(false);
    const {id} = await createQueuedFile(app);
    app.network.isConnected = true;
    await app.waitFor(app.runtime.wake(new AbortController().signal));
    expect(await getServerStatus(id)).toBe('received');
  });

  test('a background wake resolves when its signal aborts', async () => {
    app.network.injectFault('uploadMedia', 'stalled_request', Infinity);
    await createQueuedFile(app);
    const wake = new AbortController();
    const startedAt = app.clock.now();
    app.clock.after(25_000, () => wake.abort());
    await app.waitFor(app.runtime.wake(wake.signal));
    expect(app.clock.now() - startedAt).toBe(25_000);
  });
});

describe('taking a file back', () => {
  const takeBack = (fileId: string) => app.waitFor(app.account.queue.takeBack(fileId));
  const listServerFiles = async () => (await app.server.owner.call('listFiles', {query: {}})).items;

  test('offline, it returns the draft with its media', async () => {
    app.setOnline(false);
    const draft = await createQueuedFile(app);
    expect(await takeBack(draft.id)).toBe('withdrawn');
    await app.launch();
    expect(app.account.drafts.read(draft.id)?.rooms[0]?.photos).toEqual(draft.photos);
    expect(app.phone.files.size).toBe(draft.media.length);
  });

  test('the items already uploaded are deleted from the server', async () => {
    const {id} = await createQueuedFile(app, {photos: createPhotos(8)});
    await app.clock.advanceUntil(() => getSending(app, id).sentCount > 0);
    await takeBack(id);
    await app.waitForEmptyQueue();
    expect(await listServerFiles()).toEqual([]);
  });

  test('it reports a file that the server has already received', async () => {
    const {id} = await createUnacknowledgedSubmission();
    expect(await takeBack(id)).toBe('received');
  });

  test('offline, it rejects for a file that may have been received', async () => {
    const {id} = await createUnacknowledgedSubmission();
    app.setOnline(false);
    await expect(takeBack(id)).rejects.toThrow('unreachable');
  });

  test('the queue does not resubmit while a slow deletion response is pending', async () => {
    app.network.injectFault('submitFile', new Refusal('internal'));
    const {id} = await createQueuedFile(app);
    await app.clock.advanceUntil(() => app.account.jobs.read(id)?.retry.attempts === 1);
    app.network.getLatencyMs = ({name, sentAt}) =>
      name === 'deleteDraft' && app.clock.now() > sentAt ? 20_000 : 50;
    expect(await takeBack(id)).toBe('withdrawn');
    expect(await listServerFiles()).toEqual([]);
  });

  test('on a full disk, the withdrawn file is not sent after a restart', async () => {
    app.setOnline(false);
    const {id} = await createQueuedFile(app);
    app.phone.isDiskFull = true;
    await takeBack(id);
    await app.launch();
    app.setOnline(true);
    await app.clock.advanceBy(MINUTE_MS);
    expect(await listServerFiles()).toEqual([]);
  });
});

describe('storage faults', () => {
  async function corruptJobRecord() {
    const [key] = await app.findOnDisk('/outbox/');
    app.phone.storage.set(key!, '{"version":1,"val');
  }

  test('on a full disk, Submit reports that the job is unsaved and still sends it', async () => {
    const draft = await createDraft(app);
    app.phone.isDiskFull = true;
    expect(await submitDraft(app, draft)).toBe(false);
    await app.waitForEmptyQueue();
    expect(await getServerStatus(draft.id)).toBe('received');
  });

  test('an unsaved job is persisted on foregrounding once there is space', async () => {
    app.setOnline(false);
    const draft = await createDraft(app);
    app.phone.isDiskFull = true;
    await submitDraft(app, draft);
    app.phone.isDiskFull = false;
    await app.waitFor(app.runtime.resume());
    await app.launch();
    expect(getSending(app, draft.id).status).toBe('waiting');
  });

  test('an unreadable job is reported, and its draft can be submitted again', async () => {
    app.setOnline(false);
    const draft = await createQueuedFile(app);
    await corruptJobRecord();
    await app.launch();
    expect(app.account.jobs.store.getState().unreadableIds).toEqual([draft.id]);

    app.setOnline(true);
    await submitDraft(app, draft);
    await app.waitForEmptyQueue();
    expect(await listServerHashes(app, draft.id)).toEqual(listHashes(draft.media));
  });

  test('a job that a transient read failure hid is sent after foregrounding', async () => {
    const draft = await createQueuedFile(app);
    await launchWithFailingReads(app);
    void app.runtime.resume();
    await app.clock.advanceBy(MINUTE_MS);
    expect(await getServerStatus(draft.id)).toBe('received');
  });

  test('a draft that lost its job is deleted once the server lists it as received', async () => {
    await createUnacknowledgedSubmission();
    await corruptJobRecord();
    await app.launch();
    await app.waitFor(app.account.queries.fetchQuery(app.account.lists.ownerFiles));
    expect(await app.findOnDisk('/drafts/')).toEqual([]);
  });
});
