import {randomUUID} from 'node:crypto';
import {
  CALLS,
  type CallDefinition,
  type CallName,
  type OwnerFile,
  type Status,
} from '@heemfolio/contract';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {CALL_CASES, buildCallInput, getPathParams} from './callCases';
import {fileContent, fileIn, jpeg, pdf} from './fileFixtures';
import type {Reply} from './support/client';
import {startTestServer, type SignedIn, type TestServer} from './support/testServer';

const CALL_NAMES = Object.keys(CALL_CASES) as CallName[];
const PRIVATE_NOTE = 'For colleagues only';
const EXPERT_ONLY_FIELDS = ['owner', 'assignee', 'privateNotes', 'sameAddressFiles'];

/** Routes outside the contract, with the status for every caller. /download needs a mailed token. */
const PAGE_STATUSES = {
  'get /.well-known/apple-app-site-association': 200,
  'get /.well-known/assetlinks.json': 200,
  'get /openapi.json': 200,
  'get /download': 410,
  'post /download': 410,
};

let server: TestServer;
let expert: SignedIn;

beforeAll(async () => {
  server = await startTestServer();
  expert = await server.signInExpert();
});
afterAll(() => server.close());

function listRoutes(router: any): string[] {
  return router.stack.flatMap(({route, handle}: any) => {
    if (route) {
      return Object.keys(route.methods).map(method => `${method} ${route.path}`);
    }
    return handle.stack ? listRoutes(handle) : [];
  });
}

async function createFileWithPrivateNote(status: Status, owner: SignedIn): Promise<OwnerFile> {
  const file = await fileIn(status, {owner, expert});
  if (status !== 'draft') {
    await expert.call('addPrivateNote', {
      params: file,
      body: {id: randomUUID(), text: PRIVATE_NOTE},
    });
  }
  return file;
}

async function insertPasskey({user}: SignedIn): Promise<{id: string}> {
  const [passkey] = await server.query(
    `insert into passkeys (user_id, credential_id, public_key, counter, created_at)
     values ($1, '', '', 0, now()) returning id`,
    [user.id],
  );
  return passkey;
}

test('every route of the server is in CALL_CASES or PAGE_STATUSES', () => {
  const callRoutes = CALL_NAMES.map(name => `${CALLS[name].method} ${CALLS[name].path}`);
  const expectedRoutes = [...callRoutes, ...Object.keys(PAGE_STATUSES)];

  expect(listRoutes(server.app.router).sort()).toEqual(expectedRoutes.sort());
});

describe.each(CALL_NAMES)('%s', name => {
  const {rejections, fileStatus} = CALL_CASES[name];
  const {answer: responseSchema}: CallDefinition = CALLS[name];
  const responses: Record<string, Reply> = {};
  let owner: SignedIn;
  let file: OwnerFile | undefined;

  beforeAll(async () => {
    owner = await server.signInOwner();
    file = fileStatus && (await createFileWithPrivateNote(fileStatus, owner));
    const overrides = name === 'removePasskey' ? {params: await insertPasskey(owner)} : {};
    // The owner calls last, since that call may delete the resource.
    const clients = {
      anonymous: server.anonymous,
      otherOwner: await server.signInOwner(),
      expert,
      owner,
    };
    for (const [caller, client] of Object.entries(clients)) {
      responses[caller] = await client.send(name, {...buildCallInput(name, file), ...overrides});
    }
  });

  test('rejects exactly the unauthorised callers', () => {
    const actualRejections = Object.entries(responses)
      .filter(([, {status}]) => status >= 300)
      .map(([caller, {status}]) => [caller, status]);

    expect(Object.fromEntries(actualRejections)).toEqual(rejections);
  });

  test("returns none of the owner's data to another owner", () => {
    expect(JSON.stringify(responses.otherOwner.body)).not.toContain(file?.id ?? owner.user.id);
  });

  if (responseSchema) {
    test('returns no expert-only data to the owner', () => {
      const responseText = JSON.stringify(responses.owner.body);
      const fieldKeys = EXPERT_ONLY_FIELDS.map(field => `"${field}":`);

      for (const forbiddenText of [PRIVATE_NOTE, expert.user.email, ...fieldKeys]) {
        expect(responseText).not.toContain(forbiddenText);
      }
    });

    test('returns only the fields of its response schema', () => {
      for (const {body} of Object.values(responses).filter(({status}) => status === 200)) {
        expect(body).toEqual(responseSchema.parse(body));
      }
    });
  }
});

test.each(Object.entries(PAGE_STATUSES))('%s returns %i to every caller', async (route, status) => {
  const [method, path] = route.split(' ');

  for (const client of [server.anonymous, await server.signInOwner(), expert]) {
    expect((await client.request(path, {method})).status).toBe(status);
  }
});

describe('a draft', () => {
  const expertCallNames = CALL_NAMES.filter(
    name => CALLS[name].path.startsWith('/files/:id') && !CALL_CASES[name].rejections.expert,
  );
  let draft: OwnerFile;

  beforeAll(async () => {
    draft = await fileIn('draft', {owner: await server.signInOwner()});
  });

  test.each(expertCallNames)("returns 404 to an expert's %s", async name => {
    expect((await expert.send(name, buildCallInput(name, draft))).status).toBe(404);
  });

  test('is not listed for an expert', async () => {
    expect((await expert.call('listFiles', {query: {status: 'draft'}})).items).toEqual([]);
  });
});

describe("another file's ids", () => {
  let owner: SignedIn;
  let otherOwner: SignedIn;
  let ownFile: OwnerFile;
  let otherFile: OwnerFile;

  beforeAll(async () => {
    owner = await server.signInOwner();
    otherOwner = await server.signInOwner();
    ownFile = await fileIn('appointment_confirmed', {owner, expert});
    otherFile = await fileIn('appointment_confirmed', {owner: otherOwner, expert});
  });

  test.each([
    ['downloadMedia', 404],
    ['reviewDocument', 404],
    ['answerVisit', 409],
    ['cancelVisit', 409],
  ] as const)('in %s return %i', async (name, expectedStatus) => {
    const client = CALLS[name].access === 'expert' ? expert : owner;
    const params = {...getPathParams(otherFile), id: ownFile.id};

    const {status} = await client.send(name, {...buildCallInput(name, otherFile), params});

    expect(status).toBe(expectedStatus);
  });

  test.each([{}, {size: 'thumb'}])('in a photo download with query %j return 404', async query => {
    const params = {id: ownFile.id, mediaRef: otherFile.rooms[0].photos[0].mediaRef!};

    expect((await owner.send('downloadMedia', {params, query})).status).toBe(404);
  });

  test('as the roomId of an upload return 422', async () => {
    const [room] = otherFile.rooms;
    const {id} = await fileIn('draft', {owner});
    const body = {id: room.photos[0].id, roomId: room.id};

    expect((await owner.send('uploadMedia', {params: {id}, body, file: await jpeg()})).status).toBe(
      422,
    );
  });

  test('can be reused and deleted in a draft without changing the other file', async () => {
    const [room] = otherFile.rooms;
    const [document] = otherFile.documents;
    const downloadDocument = () =>
      otherOwner.call('downloadMedia', {params: getPathParams(otherFile), query: {}});
    const expectedContent = await downloadDocument();
    const params = {id: (await fileIn('draft', {owner})).id};

    await owner.call('saveFile', {
      params,
      body: fileContent({rooms: [room], documents: [document]}),
    });
    await owner.call('uploadMedia', {
      params,
      body: {id: room.photos[0].id, roomId: room.id},
      file: await jpeg(),
    });
    await owner.call('uploadMedia', {
      params,
      body: {id: document.id, docType: 'plans'},
      file: pdf(),
    });
    await owner.call('deleteDraft', {params});

    expect(await otherOwner.call('getFile', {params: otherFile})).toEqual(otherFile);
    expect(await downloadDocument()).toEqual(expectedContent);
  });
});
