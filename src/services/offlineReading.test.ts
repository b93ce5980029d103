import {DAY_MS, MINUTE_MS, Refusal} from '@heemfolio/contract';
import {QueryObserver} from '@tanstack/react-query';
import {beforeEach, describe, expect, test, vi} from 'vitest';
import {createFakeDevice} from '../../test/app/fakeDevice';
import {createJpegBytes} from '../../test/app/support/draftFixtures';
import {EXPERT_EMAIL} from '../../test/app/support/memoryServer';
import {
  bookVisit,
  createReceivedFile,
  getServerFile,
  publishReport,
  startReview,
} from '../../test/app/support/scenarios';
import {startSignedInApp, type TestApp} from '../../test/app/support/testApp';
import type {RemoteMedia} from '../types/media.types';
import {MOST_CACHED_BYTES, openOfflineCopies} from './offlineCopies';
import {createRecords} from './records';
import {createShelf} from './shelf';

const PHOTO_COUNT = 6;

let app: TestApp;
let fileId: string;
let thumbnails: RemoteMedia[];
let document: RemoteMedia;

beforeEach(async () => {
  app = await startSignedInApp();
  const photos = Array.from({length: PHOTO_COUNT}, () => createJpegBytes());
  fileId = (await createReceivedFile(app, {photos})).id;
  await startReview(app, fileId);
  await bookVisit(app, fileId);
  const {rooms, documents} = await getServerFile(app, fileId);
  thumbnails = rooms[0]!.photos.map(photo => ({
    kind: 'thumbnail',
    fileId,
    mediaRef: photo.mediaRef!,
  }));
  document = {kind: 'document', fileId, mediaRef: documents[0]!.mediaRef!};
});

const openMedia = (source: RemoteMedia) => app.waitFor(app.account.media.pathOf(source));
const wakeInBackground = () => app.waitFor(app.runtime.wake(new AbortController().signal));
const requestDeletion = () => app.server.owner.call('requestDeletion', {params: {id: fileId}});

async function relaunchOffline(): Promise<void> {
  app.setOnline(false);
  await app.launch();
}

/** What File detail shows once its request has settled. */
async function openFile() {
  const {queries, reader} = app.account;
  await app.waitFor(queries.prefetchQuery({...reader.query(fileId), staleTime: 0}));
  return reader.shown(fileId);
}

async function openMyFiles() {
  const {queries, lists} = app.account;
  await app.waitFor(queries.prefetchQuery({...lists.ownerFiles, staleTime: 0}));
  return queries.getQueryData(lists.ownerFiles.queryKey);
}

describe('offline', () => {
  test('a file is listed and readable from the moment it is received', async () => {
    await relaunchOffline();
    expect(await openMyFiles()).toMatchObject([{id: fileId, fileNumber: 'VAL-2027-00001'}]);
    expect((await openFile())?.fileNumber).toBe('VAL-2027-00001');
  });

  test('a listed file is readable without having been opened', async () => {
    await app.signOut();
    await app.signIn();
    await wakeInBackground();
    await relaunchOffline();
    expect((await openFile())?.status).toBe('appointment_confirmed');
  });

  test('a report that was opened before opens again', async () => {
    const report = await publishReport(app, fileId);
    await openMedia(report);
    await relaunchOffline();
    expect(Buffer.from(app.phone.files.get(await openMedia(report))!).toString()).toMatch(/^%PDF/);
  });

  test('a report that was never opened rejects as unreachable', async () => {
    const report = await publishReport(app, fileId);
    await relaunchOffline();
    await expect(openMedia(report)).rejects.toThrow('unreachable');
  });

  test('an expert has the file, thumbnails and documents of an upcoming visit', async () => {
    await app.signIn(EXPERT_EMAIL);
    await wakeInBackground();
    await relaunchOffline();
    expect((await openFile())?.audience).toBe('expert');
    for (const source of [document, ...thumbnails]) {
      expect(app.phone.files.has(await openMedia(source))).toBe(true);
    }
  });
});

test('one refused thumbnail does not stop the prefetch for an upcoming visit', async () => {
  app.network.chooseFault = ({input}) =>
    input.params?.mediaRef === thumbnails[0]!.mediaRef ? new Refusal('internal') : undefined;
  await app.signIn(EXPERT_EMAIL);
  await wakeInBackground();
  expect(await app.findOnDisk(`${document.mediaRef}.pdf`)).toHaveLength(1);
});

describe('media downloads', () => {
  const listDownloadedRefs = () =>
    app.network.listRequests('downloadMedia').map(({input}) => input.params.mediaRef);
  const openAll = (sources: RemoteMedia[]) =>
    Promise.allSettled(sources.map(source => app.account.media.pathOf(source)));

  test('concurrent and later readers share one download', async () => {
    await app.waitFor(openAll([document, document]));
    await openMedia(document);
    expect(listDownloadedRefs()).toEqual([document.mediaRef]);
  });

  test('at most four run at once', async () => {
    app.network.injectFault('downloadMedia', 'stalled_request', Infinity);
    void openAll(thumbnails);
    await app.clock.advanceBy(5_000);
    expect(listDownloadedRefs()).toHaveLength(4);
  });

  test('an opened document overtakes queued thumbnails', async () => {
    await app.waitFor(openAll([...thumbnails, document]));
    expect(listDownloadedRefs().indexOf(document.mediaRef)).toBe(4);
  });

  test('a failed download can be repeated', async () => {
    app.network.injectFault('downloadMedia', 'lost_reply');
    await expect(openMedia(document)).rejects.toThrow('unreachable');
    expect(app.phone.files.has(await openMedia(document))).toBe(true);
  });

  test('a download in flight at sign-out is not written', async () => {
    void openAll([document, ...thumbnails]);
    await app.clock.advanceUntil(() => listDownloadedRefs().length > 0);
    await app.signOut();
    expect(await app.findOnDisk(fileId)).toEqual([]);
  });

  test('the least recently used file is evicted when the cache is full', async () => {
    const {storage, files} = createFakeDevice();
    const shelf = createShelf(createRecords(storage), files, 'cache');
    const copies = await openOfflineCopies({shelf, clock: app.clock, maxBytes: 100, onDrop() {}});
    await copies.reserve('first', 40);
    await copies.reserve('second', 40);
    await app.clock.advanceBy(1);
    copies.touch('first');
    await copies.reserve('third', 40);
    expect(copies.fileIds()).toEqual(['first', 'third']);
  });
});

describe('a thumbnail on screen', () => {
  async function observeThumbnail() {
    const {queries, media} = app.account;
    const observer = new QueryObserver(queries, media.query(thumbnails[0]!));
    observer.subscribe(() => {});
    const getPath = () => observer.getCurrentResult().data?.path;
    await app.clock.advanceUntil(getPath);
    return getPath;
  }

  test('loses its path when the file is erased', async () => {
    const getPath = await observeThumbnail();
    app.network.injectFault('getFile', new Refusal('not_found'), Infinity);
    await openFile();
    await app.clock.advanceBy(MINUTE_MS);
    expect(getPath()).toBeUndefined();
  });

  test('is downloaded again after its eviction', async () => {
    const otherFileId = (await createReceivedFile(app)).id;
    const getPath = await observeThumbnail();
    const thumbnailBytes = app.phone.files.get(getPath()!)!.length;
    const largeDownload = {length: MOST_CACHED_BYTES - thumbnailBytes + 1} as Uint8Array;
    vi.spyOn(app.network.backend, 'download').mockResolvedValueOnce(largeDownload);
    await openMedia({...document, fileId: otherFileId});
    await app.clock.advanceBy(MINUTE_MS);
    expect(app.phone.files.has(getPath()!)).toBe(true);
  });
});

describe('erasure', () => {
  test('a replaced report is deleted from the phone', async () => {
    const report = await publishReport(app, fileId);
    await openFile();
    const path = await openMedia(report);
    await publishReport(app, fileId);
    await openFile();
    expect(app.phone.files.has(path)).toBe(false);
  });

  test('a 404 deletes the cached file and its media', async () => {
    await openMedia(document);
    app.network.injectFault('getFile', new Refusal('not_found'), Infinity);
    expect(await openFile()).toBeUndefined();
    expect(await app.findOnDisk(`/files/${fileId}`)).toEqual([]);
  });

  test('the media of an erased file is refused without a request', async () => {
    app.network.injectFault('getFile', new Refusal('not_found'), Infinity);
    await openFile();
    await expect(openMedia(document)).rejects.toThrow('not_found');
    expect(app.network.listRequests('downloadMedia')).toEqual([]);
  });

  test('a file that the server no longer lists leaves no trace', async () => {
    await app.clock.advanceBy(MINUTE_MS);
    await openMedia(document);
    vi.spyOn(app.server.backend, 'call').mockResolvedValue({items: [], nextCursor: null});
    await openMyFiles();
    expect(await app.findOnDisk(fileId)).toEqual([]);
  });

  test('an offline phone deletes a file on its erasure date', async () => {
    await openMedia(document);
    await requestDeletion();
    await openFile();
    app.setOnline(false);
    await app.clock.advanceBy(5 * DAY_MS);
    await app.waitFor(app.runtime.resume());
    expect(await app.findOnDisk(fileId)).toEqual([]);
    expect(await openFile()).toBeUndefined();
  });

  test('an inbox filter that is no longer opened does not keep a withdrawn file’s address', async () => {
    const {property} = await getServerFile(app, fileId);
    await app.signIn(EXPERT_EMAIL);
    const {queries, lists} = app.account;
    await app.waitFor(queries.prefetchInfiniteQuery(lists.inbox({scope: 'mine'})));
    app.setOnline(false);
    await requestDeletion();
    await app.clock.advanceBy(5 * DAY_MS);
    app.setOnline(true);
    await wakeInBackground();
    expect(await app.findOnDisk(property!.addressLine)).toEqual([]);
  });

  test('an expert’s copies are deleted after a deletion request', async () => {
    await app.signIn(EXPERT_EMAIL);
    await wakeInBackground();
    await requestDeletion();
    await app.clock.advanceBy(MINUTE_MS);
    expect(await app.findOnDisk(`/files/${fileId}`)).toEqual([]);
  });
});
