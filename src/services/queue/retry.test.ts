import {DAY_MS, HOUR_MS, MINUTE_MS, Refusal} from '@heemfolio/contract';
import {beforeEach, describe, expect, test} from 'vitest';
import {
  createJpegBytes,
  writePdf,
  writePhoto,
  type DraftFixture,
} from '../../../test/app/support/draftFixtures';
import type {Fault} from '../../../test/app/support/fakeNetwork';
import {
  createDraft,
  getSending,
  getServerFile,
  listHashes,
  listServerHashes,
  submitDraft,
} from '../../../test/app/support/scenarios';
import {startSignedInApp, type TestApp} from '../../../test/app/support/testApp';
import type {Backend} from '../../api/backend';
import type {LocalMedia, LocalPdf, LocalPhoto} from '../../types/media.types';
import {systemClock} from '../../utils/clock';
import {createItem} from './jobs';
import {getRemainingDelayMs} from './retry';
import {uploadItem} from './upload';

let app: TestApp;
let draft: DraftFixture;
let photo: LocalPhoto;
let pdf: LocalPdf;

beforeEach(async () => {
  app = await startSignedInApp();
  draft = await createDraft(app);
  photo = draft.photos[0]!;
  pdf = draft.pdfs[0]!;
});

const getItem = ({id}: LocalMedia) => getSending(app, draft.id).items.find(item => item.id === id);

const listUploads = ({id}: LocalMedia) =>
  app.network.listRequests('uploadMedia').filter(({input}) => input.body.id === id);

async function submitAndWait(durationMs = 10 * MINUTE_MS) {
  await submitDraft(app, draft);
  await app.clock.advanceBy(durationMs);
}

/** Submits with every upload of `media` failing, until the queue has stopped retrying. */
async function submitWithFailingItem(media: LocalMedia, fault: Fault) {
  app.network.chooseFault = ({input}) => (input.body?.id === media.id ? fault : undefined);
  await submitAndWait();
  app.network.clearFaults();
}

async function expectDelivery(expectedMedia: LocalMedia[]) {
  await app.waitForEmptyQueue();
  expect((await getServerFile(app, draft.id)).status).toBe('received');
  expect(await listServerHashes(app, draft.id)).toEqual(listHashes(expectedMedia));
}

describe('transient failures', () => {
  test('the backoff doubles over five attempts', async () => {
    await submitWithFailingItem(photo, new Refusal('internal'));
    const sendTimes = listUploads(photo).map(({sentAt}) => sentAt);
    const intervalSeconds = sendTimes
      .slice(1)
      .map((time, index) => Math.floor((time - sendTimes[index]!) / 1_000));
    expect(intervalSeconds).toEqual([1, 2, 4, 8]);
  });

  test('jitter spreads a delay over its upper half', () => {
    const delays = Array.from({length: 100}, () => systemClock.jitter(1_000));
    expect(delays.filter(delay => delay < 500 || delay > 1_000)).toEqual([]);
    expect(new Set(delays).size).toBeGreaterThan(1);
  });

  test('after its last attempt an item is failed, and the others are uploaded', async () => {
    await submitWithFailingItem(photo, new Refusal('internal'));
    expect(getItem(photo)).toMatchObject({state: 'failed', isRefused: false});
    expect(getSending(app, draft.id)).toMatchObject({status: 'failed', sentCount: 2});
  });

  test('Retry sends a failed item again', async () => {
    await submitWithFailingItem(photo, new Refusal('internal'));
    app.account.queue.retry(draft.id, photo.id);
    await expectDelivery(draft.media);
  });

  test('foregrounding retries a failed item', async () => {
    await submitWithFailingItem(photo, 'lost_request');
    void app.runtime.resume();
    await expectDelivery(draft.media);
  });

  test('Retry-After delays the next attempt', async () => {
    app.network.injectFault('createFile', new Refusal('rate_limited', {retryAfterSeconds: 90}));
    await submitAndWait();
    const [first, second] = app.network.listRequests('createFile');
    expect(second!.sentAt - first!.sentAt).toBeGreaterThanOrEqual(90_000);
  });

  test('Retry-After also delays other files', async () => {
    app.network.injectFault('createFile', new Refusal('rate_limited', {retryAfterSeconds: 90}));
    await submitAndWait(1_000);
    await submitDraft(app, await createDraft(app));
    await app.clock.advanceBy(MINUTE_MS);
    expect(app.network.listRequests('createFile')).toHaveLength(1);
  });

  test('a stalled upload is aborted and sent again', async () => {
    app.network.injectFault('uploadMedia', 'stalled_request');
    await submitDraft(app, draft);
    await expectDelivery(draft.media);
  });

  test('attempts spent on saving do not count against submit', async () => {
    app.network.injectFault('saveFile', new Refusal('internal'), 4);
    app.network.injectFault('submitFile', new Refusal('internal'), 4);
    await submitDraft(app, draft);
    await expectDelivery(draft.media);
  });

  test('a submit that always reports missing items stops after five attempts', async () => {
    const refusal = new Refusal('items_missing', {missingIds: [photo.id]});
    app.network.injectFault('submitFile', refusal, Infinity);
    await submitAndWait();
    expect(app.network.listRequests('submitFile')).toHaveLength(5);
  });

  test('setting the device clock back does not postpone a retry', () => {
    expect(getRemainingDelayMs(app.clock.now() + DAY_MS, app.clock)).toBe(0);
  });
});

describe.for<[string, Fault]>([
  ['no request gets through', 'lost_request'],
  ['the server responds 503', new Refusal('unavailable')],
])('while %s', ([, fault]) => {
  beforeEach(async () => {
    app.network.chooseFault = () => fault;
    await submitAndWait(HOUR_MS);
  });

  test('the file waits and uses no attempt', () => {
    expect(getSending(app, draft.id).status).toBe('waiting');
    expect(app.account.jobs.read(draft.id)?.retry.attempts).toBe(0);
  });

  test('sending resumes after the outage without a network event', async () => {
    app.network.clearFaults();
    await expectDelivery(draft.media);
  });
});

describe('permanent refusals', () => {
  const REFUSAL = new Refusal('unsupported_media');

  const replaceItem = ({id}: LocalMedia, replacement: LocalPdf | LocalPhoto | null) =>
    app.waitFor(app.account.queue.replace(draft.id, id, replacement));

  test('a refused item states the cause', async () => {
    await submitWithFailingItem(photo, REFUSAL);
    expect(getItem(photo)).toMatchObject({isRefused: true, failure: {cause: 'unsupported_media'}});
  });

  test('a refused item is not retried, even after a restart', async () => {
    await submitWithFailingItem(photo, REFUSAL);
    await app.launch();
    await app.clock.advanceBy(MINUTE_MS);
    expect(listUploads(photo)).toHaveLength(1);
  });

  test('the owner gets one notification for a file with refused items', async () => {
    app.network.injectFault('uploadMedia', REFUSAL, Infinity);
    await submitAndWait();
    expect(app.phone.notifications).toMatchObject([{fileId: draft.id, title: 'Not sent'}]);
  });

  test('a replacement photo is sent instead of the refused one', async () => {
    await submitWithFailingItem(photo, REFUSAL);
    const replacement = writePhoto(app.phone, app.account.queue.folderOf(draft.id));
    await replaceItem(photo, replacement);
    await expectDelivery([pdf, replacement, draft.photos[1]!]);
  });

  test('a replacement is also stored in the draft, in case it is taken back', async () => {
    await submitWithFailingItem(pdf, REFUSAL);
    app.setOnline(false);
    const replacement = writePdf(app.phone, app.account.queue.folderOf(draft.id));
    await replaceItem(pdf, replacement);
    await app.launch();
    expect(app.account.drafts.read(draft.id)?.documents[0]?.pdf).toEqual(replacement);
  });

  test('a dropped document becomes one to send later', async () => {
    await submitWithFailingItem(pdf, REFUSAL);
    await replaceItem(pdf, null);
    await app.waitForEmptyQueue();
    const {documents} = await getServerFile(app, draft.id);
    expect(documents[0]).toMatchObject({docType: 'plans', state: 'pending_later'});
  });

  test('dropping a photo keeps the documents of a damaged draft', async () => {
    await submitWithFailingItem(photo, REFUSAL);
    const [sectionKey] = await app.findOnDisk(`${draft.id}/documents`);
    app.phone.storage.set(sectionKey!, 'corrupt');
    await app.launch();
    await replaceItem(photo, null);
    await expectDelivery([pdf, draft.photos[1]!]);
  });
});

describe('integrity', () => {
  test('an emptied local file fails without being sent', async () => {
    app.phone.files.set(photo.path, new Uint8Array());
    await submitAndWait();
    expect(getItem(photo)?.failure).toEqual({cause: 'copy_lost'});
    expect(listUploads(photo)).toEqual([]);
  });

  test('a local file with altered bytes fails as a lost copy', async () => {
    app.phone.files.set(photo.path, createJpegBytes(photo.sizeBytes));
    await submitAndWait();
    expect(getItem(photo)?.failure).toEqual({cause: 'copy_lost'});
  });

  test('a receipt with another hash is no acknowledgement', async () => {
    const receipt = {mediaRef: 'ref', sizeBytes: pdf.sizeBytes, sha256: photo.sha256};
    const api = {upload: async () => receipt} as unknown as Backend;
    const item = createItem(pdf, {kind: 'report', expectedVersion: 1});
    const upload = uploadItem({api, files: app.device.files}, draft.id, item, {});
    await expect(app.waitFor(upload)).rejects.toThrow('checksum_mismatch');
  });
});
