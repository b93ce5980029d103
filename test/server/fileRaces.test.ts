import {randomUUID} from 'node:crypto';
import {LIMITS} from '@heemfolio/contract';
import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {fileContent, fileIn, pdf, saveDraft} from './fileFixtures';
import {POLL_OPTIONS, beginUpload, listStoredKeys, waitForObjectCount} from './rawUpload';
import {startTestServer, type SignedIn, type TestServer} from './support/testServer';

const PDF_HEADER = '%PDF-1.4\n%';
const SELECT_BLOCKED_SESSIONS = `select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

let server: TestServer;
let owner: SignedIn;

beforeAll(async () => {
  server = await startTestServer();
  // Before the years whose numbering is tested, whatever the current date.
  server.clock.set('2030-06-01T12:00:00Z');
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await server.signInOwner();
});

function runConcurrently<Result>(count: number, operation: () => Promise<Result>) {
  return Promise.all(Array.from({length: count}, operation));
}

/** Locks the file's row until every request is blocked on it, so that their transactions overlap. */
async function raceOnFile<Result>(fileId: string, sendRequests: () => Promise<Result>[]) {
  const connection = await server.context.db.$client.connect();
  let responses: Promise<Result>[];
  try {
    await connection.query('begin');
    await connection.query('select from files where id = $1 for update', [fileId]);
    responses = sendRequests();
    await expect
      .poll(() => server.query(SELECT_BLOCKED_SESSIONS), POLL_OPTIONS)
      .toHaveLength(responses.length);
  } finally {
    await connection.query('commit');
    connection.release();
  }
  return Promise.all(responses);
}

const listStatuses = (responses: {status: number}[]) => responses.map(({status}) => status).sort();
const listErrorCodes = (responses: {body: any}[]) => responses.flatMap(({body}) => body.code ?? []);
const submitFile = (id: string) => owner.send('submitFile', {params: {id}, body: {consent: true}});

/** Starts uploads that have passed the checks before streaming, and have sent PDF_HEADER. */
async function startUploads(fileId: string, mediaIds: string[] = [randomUUID()]) {
  const {length: initialCount} = await listStoredKeys(server, fileId);
  const uploads = await Promise.all(
    mediaIds.map(mediaId => beginUpload(server, owner, {fileId, mediaId})),
  );
  uploads.forEach(({req}) => req.write(PDF_HEADER));
  await waitForObjectCount(server, fileId, initialCount + mediaIds.length);
  return uploads;
}

describe('concurrent submissions', () => {
  it('of one file give one number, one status event and one mail', async () => {
    const {id} = await fileIn('draft', {owner});
    const responses = await raceOnFile(id, () => Array.from({length: 5}, () => submitFile(id)));
    const file = await owner.call('getFile', {params: {id}});
    await server.waitForJobs();
    expect(responses.map(response => response.body)).toEqual(Array(5).fill(file));
    expect(file.statusEvents).toHaveLength(1);
    expect(server.mailer.to(owner.user.email)).toHaveLength(1);
  });

  it('get consecutive numbers although some roll back after drawing theirs', async () => {
    server.clock.set('2031-06-01T12:00:00Z');
    owner = await server.signInOwner();
    const failingDrafts = await runConcurrently(3, () =>
      fileIn('draft', {owner}, {situationNote: 'fail'}),
    );
    const drafts = await runConcurrently(8, () => fileIn('draft', {owner}));
    await server.query(
      `alter table files add check (file_number is null or situation_note <> 'fail')`,
    );
    const responses = await Promise.all(
      [...failingDrafts, ...drafts].map(({id}) => submitFile(id)),
    );
    expect(responses.flatMap(({body}) => body.fileNumber ?? []).sort()).toEqual(
      drafts.map((_draft, index) => `VAL-2031-0000${index + 1}`),
    );
  });

  it("restart the numbering at Luxembourg's New Year", async () => {
    server.clock.set('2031-12-31T23:00:01Z');
    owner = await server.signInOwner();
    const files = await runConcurrently(2, () => fileIn('received', {owner}));
    expect(files.map(file => file.fileNumber).sort()).toEqual(['VAL-2032-00001', 'VAL-2032-00002']);
  });
});

it('never receives a file with missing items when saveFile races submitFile', async () => {
  const {id} = await fileIn('draft', {owner});
  const responses = await raceOnFile(id, () => [
    owner.send('saveFile', {params: {id}, body: fileContent()}),
    submitFile(id),
  ]);
  const {status, rooms} = await owner.call('getFile', {params: {id}});
  expect(listStatuses(responses)).toEqual([200, 409]);
  expect(rooms[0].photos[0].state).toBe(status === 'received' ? 'uploaded' : 'local');
});

describe('concurrent uploads', () => {
  const remainingBytes = pdf(1_000 - PDF_HEADER.length);

  it('share the quota exactly', async () => {
    const {id} = await saveDraft(owner);
    await server.query('update files set size_bytes = $2 where id = $1', [
      id,
      LIMITS.fileBytes - 3_000,
    ]);
    const uploads = await startUploads(
      id,
      Array.from({length: 5}, () => randomUUID()),
    );
    const responses = await raceOnFile(id, () =>
      uploads.map(upload => upload.finish(remainingBytes)),
    );
    expect(listStatuses(responses)).toEqual([200, 200, 200, 413, 413]);
    expect((await owner.call('getFile', {params: {id}})).sizeBytes).toBe(LIMITS.fileBytes);
    expect(await listStoredKeys(server, id)).toHaveLength(3);
  });

  it('of one media id store one copy', async () => {
    const {id} = await saveDraft(owner);
    const uploads = await startUploads(id, Array(5).fill(randomUUID()));
    const responses = await raceOnFile(id, () =>
      uploads.map(upload => upload.finish(remainingBytes)),
    );
    const {sizeBytes, documents} = await owner.call('getFile', {params: {id}});
    const {mediaRef} = documents.at(-1)!;
    expect(responses.map(({body}) => body.mediaRef)).toEqual(Array(5).fill(mediaRef));
    expect(await listStoredKeys(server, id)).toEqual([`${id}/${mediaRef}`]);
    expect(sizeBytes).toBe(1_000);
  });
});

describe('an upload in progress', () => {
  it('is discarded after a deletion request', async () => {
    const {id} = await fileIn('received', {owner});
    const initialKeys = await listStoredKeys(server, id);
    const [upload] = await startUploads(id);
    await owner.call('requestDeletion', {params: {id}});
    expect((await upload.finish(pdf())).body.code).toBe('status_forbids');
    expect(await listStoredKeys(server, id)).toEqual(initialKeys);
  });

  it('is discarded when its draft is deleted', async () => {
    const {id} = await fileIn('draft', {owner});
    const [upload] = await startUploads(id);
    await owner.call('deleteDraft', {params: {id}});
    expect((await upload.finish(pdf())).status).toBe(404);
    expect(await listStoredKeys(server, id)).toEqual([]);
  });

  it('is discarded when its draft is recreated with a new encryption key', async () => {
    const {id} = await fileIn('draft', {owner});
    const [upload] = await startUploads(id);
    await owner.call('deleteDraft', {params: {id}});
    await owner.call('createFile', {body: {id}});
    expect((await upload.finish(pdf())).status).toBe(404);
    expect(await listStoredKeys(server, id)).toEqual([]);
  });

  it("leaves no object when its commit races the draft's deletion", async () => {
    const {id} = await fileIn('draft', {owner});
    const [upload] = await startUploads(id);
    await raceOnFile<unknown>(id, () => [
      upload.finish(pdf()),
      owner.call('deleteDraft', {params: {id}}),
    ]);
    expect(await listStoredKeys(server, id)).toEqual([]);
  });
});

it('enforces the draft limit on concurrent createFile calls', async () => {
  const responses = await runConcurrently(24, () =>
    owner.send('createFile', {body: {id: randomUUID()}}),
  );
  expect(listErrorCodes(responses)).toEqual(Array(4).fill('too_many_drafts'));
});

describe('two experts', () => {
  let experts: SignedIn[];
  beforeEach(async () => {
    experts = await runConcurrently(2, () => server.signInExpert());
  });

  it('cannot both start one file', async () => {
    const {id, version} = await fileIn('received', {owner});
    const input = {params: {id}, body: {status: 'in_progress', expectedVersion: version}};
    const responses = await raceOnFile(id, () =>
      experts.map(expert => expert.send('changeStatus', input)),
    );
    expect(listErrorCodes(responses)).toEqual(['stale_version']);
  });

  it('keep correct inbox counts while taking files from each other', async () => {
    const files = await runConcurrently(6, () =>
      fileIn('in_progress', {owner, expert: experts[0]}),
    );
    await Promise.all(
      files.flatMap(({id}) =>
        [...experts, ...experts].map(expert =>
          expert.call('takeOverFile', {params: {id}, body: {}}),
        ),
      ),
    );
    for (const expert of experts) {
      const {items} = await expert.call('listFiles', {query: {scope: 'mine'}});
      const counts = await expert.call('countInbox', {query: {scope: 'mine'}});
      expect(counts.in_progress).toBe(items.length);
    }
  });
});

it('removes an erased file from the inbox counts', async () => {
  const expert = await server.signInExpert();
  const [file] = await runConcurrently(2, () => fileIn('in_progress', {owner, expert}));
  await server.query('delete from files where id = $1', [file.id]);
  expect((await expert.call('countInbox', {query: {scope: 'mine'}})).in_progress).toBe(1);
});
