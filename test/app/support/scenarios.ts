import {DAY_MS, DOCUMENT_TYPE, type ValuationFile} from '@heemfolio/contract';
import {randomUUID} from 'node:crypto';
import {vi} from 'vitest';
import type {Backend} from '../../../src/api/backend';
import {sendingOf} from '../../../src/services/queue/sendingOf';
import type {LocalMedia} from '../../../src/types/media.types';
import {sha256Of} from '../fakeDevice';
import {writeDraft, writePdf, type DraftFixture, type DraftMediaBytes} from './draftFixtures';
import type {TestApp} from './testApp';

/** Every storage read fails during the launch, and succeeds again afterwards. */
export async function launchWithFailingReads(app: TestApp): Promise<void> {
  const get = vi.spyOn(app.phone.storage, 'get').mockImplementation(() => {
    throw new Error('Storage read failed');
  });
  await app.launch();
  await app.clock.advanceBy(1_000);
  get.mockRestore();
}

export function createDraft(app: TestApp, bytes: DraftMediaBytes = {}) {
  return app.waitFor(writeDraft(app.account.drafts, app.phone, bytes));
}

export function submitDraft(app: TestApp, draft: DraftFixture) {
  return app.waitFor(app.account.queue.submit(draft.id, draft.content));
}

export async function createQueuedFile(app: TestApp, bytes?: DraftMediaBytes) {
  const draft = await createDraft(app, bytes);
  await submitDraft(app, draft);
  return draft;
}

export async function createReceivedFile(app: TestApp, bytes?: DraftMediaBytes) {
  const draft = await createQueuedFile(app, bytes);
  await app.waitForEmptyQueue();
  await app.waitFor(app.account.queue.waitUntilIdle());
  return draft;
}

export async function queueLateDocument(app: TestApp, {id, pendingDocument}: DraftFixture) {
  const {queue} = app.account;
  const pdf = writePdf(app.phone, queue.folderOf(id));
  await app.waitFor(queue.sendDocument(id, pendingDocument, pdf));
  return pdf;
}

/** The queue's state for `fileId`, as the screens read it. */
export function getSending({account: {jobs}}: TestApp, fileId: string) {
  return sendingOf(jobs.read(fileId)!, jobs.store.getState());
}

export function waitForFailure(app: TestApp, fileId: string) {
  return app.clock.advanceUntil(() => getSending(app, fileId).status === 'failed');
}

export function getServerFile(app: TestApp, fileId: string) {
  return app.server.owner.call('getFile', {params: {id: fileId}});
}

export function listHashes(media: LocalMedia[]): string[] {
  return media.map(({sha256}) => sha256).sort();
}

/** Downloads every photo and document of `file`, and returns their sorted SHA-256 hashes. */
export async function downloadHashes(client: Backend, file: ValuationFile): Promise<string[]> {
  const items = [...file.documents, ...file.rooms.flatMap(room => room.photos)];
  const hashes = [];
  for (const mediaRef of items.flatMap(item => item.mediaRef ?? [])) {
    const params = {id: file.id, mediaRef};
    hashes.push(sha256Of(await client.download('downloadMedia', {params, query: {}})));
  }
  return hashes.sort();
}

export async function listServerHashes(app: TestApp, fileId: string) {
  return downloadHashes(app.server.owner, await getServerFile(app, fileId));
}

export function startReview({server}: TestApp, fileId: string) {
  return server.expert.call('changeStatus', {params: {id: fileId}, body: {status: 'in_progress'}});
}

export async function bookVisit({server, clock}: TestApp, fileId: string, daysAhead = 2) {
  const startsAt = new Date(clock.now() + daysAhead * DAY_MS);
  startsAt.setUTCMinutes(0, 0, 0);
  const body = {id: randomUUID(), startsAt: startsAt.toISOString(), durationMin: 60};
  return server.expert.call('bookVisit', {params: {id: fileId}, body});
}

export async function publishReport({server, phone}: TestApp, fileId: string) {
  const {id, path} = writePdf(phone, 'expert');
  const {mediaRef} = await server.expert.upload(
    'uploadReport',
    {params: {id: fileId}, body: {id}},
    {file: {path, mimeType: DOCUMENT_TYPE}},
  );
  phone.files.delete(path);
  return {kind: 'report', fileId, mediaRef} as const;
}
