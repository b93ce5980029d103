import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {Readable} from 'node:stream';
import {LIMITS, MB} from '@heemfolio/contract';
import fc from 'fast-check';
import {afterAll, afterEach, beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {pdf} from './fileFixtures';
import {
  CLOSING_BOUNDARY,
  MULTIPART_TYPE,
  POLL_OPTIONS,
  beginUpload,
  buildFormPrefix,
  createDocumentFields,
  listStoredKeys,
  waitForObjectCount,
} from './rawUpload';
import {startTestServer, type SignedIn, type TestServer} from './support/testServer';

let server: TestServer;
let owner: SignedIn;
let fileId: string;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await server.signInOwner();
  ({id: fileId} = await owner.call('createFile', {body: {id: randomUUID()}}));
});

// No upload, whatever its outcome, may leave an orphaned object or log a server error.
afterEach(async () => {
  await expect.poll(() => server.query('select from loose_objects'), POLL_OPTIONS).toEqual([]);
  const mediaRows = await server.query('select from media where file_id = $1 and not is_replaced', [
    fileId,
  ]);
  expect(await listStoredKeys(server, fileId)).toHaveLength(mediaRows.length);
  expect(server.logs.filter(line => JSON.parse(line).err)).toEqual([]);
});

function uploadDocument(file: Buffer, fields: object = {}) {
  return owner.send('uploadMedia', {
    params: {id: fileId},
    body: {...createDocumentFields(), ...fields},
    file,
  });
}

function postBody(body: string, contentType = MULTIPART_TYPE) {
  return owner.request(`/files/${fileId}/media`, {
    method: 'POST',
    headers: {'Content-Type': contentType},
    body,
  });
}

function setFreeQuota(freeBytes: number) {
  return server.query('update files set size_bytes = $2 where id = $1', [
    fileId,
    LIMITS.fileBytes - freeBytes,
  ]);
}

describe('size limits', () => {
  it('accepts exactly 20 MB per item and rejects one byte more', async () => {
    expect((await uploadDocument(pdf(20_971_520))).body.sizeBytes).toBe(20_971_520);
    expect(await uploadDocument(pdf(20_971_521))).toMatchObject({
      status: 413,
      body: {code: 'media_too_large'},
    });
  });

  it('accepts exactly 400 MB per file and rejects one byte more', async () => {
    await setFreeQuota(1_000);
    expect(await uploadDocument(pdf(1_001))).toMatchObject({
      status: 413,
      body: {code: 'file_too_large'},
    });
    await uploadDocument(pdf(1_000));
    expect((await owner.call('getFile', {params: {id: fileId}})).sizeBytes).toBe(419_430_400);
  });

  it('accepts a retry when the quota is full', async () => {
    await setFreeQuota(1_000);
    const id = randomUUID();
    const file = pdf(1_000);
    await uploadDocument(file, {id});
    expect((await uploadDocument(file, {id})).status).toBe(200);
  });

  it('credits a replacement with the size of the replaced content', async () => {
    await setFreeQuota(1_000);
    const documentId = randomUUID();
    await uploadDocument(pdf(1_000), {documentId});
    expect((await uploadDocument(pdf(1_000), {documentId})).status).toBe(200);
    expect((await uploadDocument(pdf(1_001), {documentId})).status).toBe(413);
  });

  it.each([
    {freeBytes: 400 * MB, contentLength: 100 * MB, code: 'media_too_large'},
    {freeBytes: MB, contentLength: 2 * MB, code: 'file_too_large'},
  ])(
    'responds $code from Content-Length, before the content is sent',
    async ({freeBytes, contentLength, code}) => {
      await setFreeQuota(freeBytes);
      const {req, response} = await beginUpload(server, owner, {fileId, contentLength});
      req.write('%PDF');
      expect(await response).toMatchObject({status: 413, body: {code}});
      req.destroy();
    },
  );

  it('stops reading an oversized chunked body and closes the socket', async () => {
    const requestEvent = once(server.listener, 'request');
    const {req, response} = await beginUpload(server, owner, {fileId});
    req.write('%PDF');
    const [{socket: serverSocket}] = await requestEvent;
    const socketClosed = new Promise(resolve => serverSocket.once('close', resolve));

    // Written to the socket, because Node's HTTP client stops sending once it has a response.
    const chunk = `${MB.toString(16)}\r\n${' '.repeat(MB)}\r\n`;
    Readable.from(Array(100).fill(chunk)).pipe(req.socket!);

    expect(await response).toMatchObject({status: 413, body: {code: 'media_too_large'}});
    await socketClosed;
    expect(serverSocket.bytesRead).toBeLessThan(23 * MB);
  });
});

describe('a malformed body', () => {
  const buildOpenForm = (
    fields: Record<string, string> = createDocumentFields(),
    fileField?: string,
  ) => buildFormPrefix(fields, fileField) + pdf();
  const buildForm: typeof buildOpenForm = (...args) => buildOpenForm(...args) + CLOSING_BOUNDARY;
  const excessFields = Object.fromEntries(
    Array.from({length: 500}, (_, index) => [`f${index}`, 'x']),
  );

  it.each<[string, string, string?]>([
    ['a JSON content type', '{}', 'application/json'],
    ['no boundary parameter', buildForm(), 'multipart/form-data'],
    ['no content', ''],
    ['no closing boundary', buildOpenForm()],
    ['a truncated closing boundary', buildForm().slice(0, -4)],
    ['an invalid part header', buildForm().replaceAll('Content-', ' Content ')],
    ['two files', `${buildOpenForm()}\r\n${buildForm({})}`],
    ['500 fields', buildForm(excessFields)],
  ])('with %s gets 400', async (_description, body, contentType) => {
    expect(await postBody(body, contentType)).toMatchObject({
      status: 400,
      body: {code: 'malformed_multipart'},
    });
  });

  it.each([
    ['no file', 'file', CLOSING_BOUNDARY],
    ['a misnamed file part', 'file', buildForm(createDocumentFields(), 'photo')],
    ['no id', 'id', buildForm({docType: 'plans'})],
    [
      'both roomId and docType',
      'docType',
      buildForm({...createDocumentFields(), roomId: randomUUID()}),
    ],
    ['a NUL character', 'title', buildForm({...createDocumentFields(), title: 'a\0b'})],
  ])('with %s gets 422 for "%s"', async (_description, path, body) => {
    expect(await postBody(body)).toMatchObject({status: 422, body: {fields: [{path}]}});
  });

  it('with a field after the file gets 400', async () => {
    const upload = await beginUpload(server, owner, {fileId});
    upload.req.write(pdf());
    await waitForObjectCount(server, fileId, 1);
    const [fieldHeader] = buildFormPrefix({sha256: ''}).split('\r\n\r\n');
    expect(await upload.finish(`\r\n${fieldHeader}\r\n\r\n${'0'.repeat(64)}`)).toMatchObject({
      status: 400,
      body: {code: 'malformed_multipart'},
    });
  });

  it('never causes a server error, at any corrupted offset', async () => {
    const insertions = fc.constantFrom(
      '',
      '\r\n',
      '--',
      '"',
      ';',
      '\0',
      CLOSING_BOUNDARY,
      buildFormPrefix({}),
    );
    const property = fc.asyncProperty(
      fc.nat(760),
      fc.nat(30),
      insertions,
      async (offset, deleteCount, insertion) => {
        const body = buildForm();
        const {status} = await postBody(
          body.slice(0, offset) + insertion + body.slice(offset + deleteCount),
        );
        expect(status).toBeOneOf([200, 400, 415, 422]);
      },
    );
    await fc.assert(property, {seed: 4, numRuns: 100});
  });
});

it('keeps a title with accents and markup as text', async () => {
  const title = 'Küch; "1" <b>../x';
  await uploadDocument(pdf(), {title});
  expect((await owner.call('getFile', {params: {id: fileId}})).documents[0].title).toBe(title);
});

it('deletes the partial object of an aborted upload', async () => {
  const {req} = await beginUpload(server, owner, {fileId});
  req.write(pdf(2 * MB));
  await waitForObjectCount(server, fileId, 1);
  req.destroy();
  await expect.poll(() => listStoredKeys(server, fileId), POLL_OPTIONS).toEqual([]);
});
