import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import http from 'node:http';
import {json} from 'node:stream/consumers';
import {CALLS, LIMITS, MB, type CallDefinition, type CallName} from '@heemfolio/contract';
import {afterAll, beforeAll, describe, expect, onTestFinished, test} from 'vitest';
import {CALL_CASES, buildCallInput} from './callCases';
import {fileIn, pdf, saveDraft} from './fileFixtures';
import {startTestServer, type SignedIn, type TestServer} from './support/testServer';

const ALL_CALLS = Object.entries(CALLS) as [CallName, CallDefinition][];
const JSON_CALLS = ALL_CALLS.filter(([, call]) => call.body && !call.transfer);
const PARAMETERISED_CALLS = ALL_CALLS.filter(([, call]) => call.path.includes(':'));
const INVALID_VALUES = [
  'a\u0000b',
  '\ud800',
  '2027-02-30',
  '0000-01-01T00:00:00Z',
  2 ** 31,
  1e308,
  {},
];

let server: TestServer;
let owner: SignedIn;
let expert: SignedIn;

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signInOwner();
  expert = await server.signInExpert();
});
afterAll(() => server.close());

/** Sends `body` unencoded, with `id` in every path parameter, and returns the response body. */
async function sendRawRequest({access, method, path}: CallDefinition, id: string, body?: string) {
  const client = access === 'expert' ? expert : owner;
  const response = await client.request(path.replace(/:\w+/g, id), {
    method: method.toUpperCase(),
    body,
  });
  return response.body;
}

/** Yields one copy of `value` per nested field, with that field set to `replacement`. */
function* replaceEachField(value: any, replacement: unknown): Iterable<any> {
  if (value === null || typeof value !== 'object') {
    return;
  }
  for (const key of Object.keys(value)) {
    for (const fieldValue of [replacement, ...replaceEachField(value[key], replacement)]) {
      yield Object.assign(structuredClone(value), {[key]: fieldValue});
    }
  }
}

/** Yields the name and schema of each property, at any depth of `jsonSchema`, that is not required. */
function* findOptionalFields(jsonSchema: any): Iterable<[string, unknown]> {
  if (jsonSchema === null || typeof jsonSchema !== 'object') {
    return;
  }
  const {properties = {}, required = []} = jsonSchema;
  yield* Object.entries(properties).filter(([name]) => !required.includes(name));
  for (const child of Object.values(jsonSchema)) {
    yield* findOptionalFields(child);
  }
}

describe('invalid input', () => {
  test.each([
    ['{"id":', 'malformed_json'],
    ['null', 'validation_failed'],
  ])('the body %s returns %s from every JSON call', async (body, expectedCode) => {
    for (const [name, call] of JSON_CALLS) {
      expect((await sendRawRequest(call, randomUUID(), body)).code, name).toBe(expectedCode);
    }
  });

  test('a path id that is not a UUID is named in the problem document', async () => {
    for (const [name, call] of PARAMETERISED_CALLS) {
      const {fields} = await sendRawRequest(call, "1'%00");
      expect(fields, name).toContainEqual({path: 'id', code: 'invalid'});
    }
  });

  test('a path with invalid percent-encoding returns malformed_request', async () => {
    for (const [name, call] of PARAMETERISED_CALLS) {
      expect((await sendRawRequest(call, '%E0%A4%A')).code, name).toBe('malformed_request');
    }
  });

  test.each(ALL_CALLS.filter(([, call]) => call.body ?? call.query))(
    'in any one field of %s never returns 5xx',
    async (name, call) => {
      const {fileStatus} = CALL_CASES[name];
      const file = fileStatus && (await fileIn(fileStatus, {owner, expert}));
      const client = call.access === 'owner' ? owner : expert;
      const queryKeys = Object.keys(call.query?.shape ?? {});

      for (const invalidValue of INVALID_VALUES) {
        const input = buildCallInput(name, file);
        const overrides = [
          ...Array.from(replaceEachField(input.body, invalidValue), body => ({body})),
          ...queryKeys.map(key => ({query: {...input.query, [key]: invalidValue}})),
        ];
        for (const override of overrides) {
          const {status} = await client.send(name, {...input, ...override});
          expect(status, JSON.stringify(override)).toBeLessThan(500);
        }
      }
    },
  );

  test.each([
    ['with Content-Length', {'Content-Length': 1_000 * MB}, 1],
    ['with chunked encoding', {}, LIMITS.jsonBytes + 1],
  ])('an oversized body %s returns 413 before it ends', async (_title, headers, sentBytes) => {
    const request = http.request(`${server.url}/auth/otp/request`, {method: 'POST', headers});
    onTestFinished(() => void request.destroy());

    request.write(Buffer.alloc(sentBytes, ' '));
    const [response] = await once(request, 'response');

    expect(await json(response)).toMatchObject({status: 413, code: 'request_too_large'});
  });

  test('a client can finish writing a 20 MB upload that was rejected on its headers', async () => {
    const request = http.request(`${server.url}/files/${randomUUID()}/media`, {method: 'POST'});

    request.end(Buffer.alloc(LIMITS.mediaBytes));
    const [[response]] = await Promise.all([once(request, 'response'), once(request, 'finish')]);

    expect(await json(response)).toMatchObject({code: 'unauthenticated'});
  });
});

describe('an optional input', () => {
  test('may be an empty query parameter', async () => {
    expect((await owner.request('/files?status=&cursor=')).status).toBe(200);
  });

  test('may be an empty multipart field', async () => {
    const draft = await saveDraft(owner);
    const body = {id: randomUUID(), docType: 'other', roomId: '', documentId: '', sha256: ''};

    const {status} = await owner.send('uploadMedia', {params: {id: draft.id}, body, file: pdf()});

    expect(status).toBe(200);
  });

  test('may be null in every JSON body', async () => {
    const {body} = await server.anonymous.request('/openapi.json');
    const bodySchemas = Object.values<object>(body.paths)
      .flatMap(Object.values)
      .map(operation => operation.requestBody?.content['application/json']);

    const optionalFields = [...findOptionalFields(bodySchemas)];

    expect(optionalFields).not.toEqual([]);
    for (const [name, schema] of optionalFields) {
      expect(JSON.stringify(schema), name).toContain('"null"');
    }
  });
});

describe('responses', () => {
  test.each(['/me', '/unknown'])('to %s disable caching and set HSTS', async path => {
    const {headers} = await owner.request(path);

    expect(headers.get('Cache-Control')).toBe('no-store');
    expect(headers.get('Strict-Transport-Security')).toContain('max-age=');
  });

  test('to an unknown route are problem documents', async () => {
    const {headers, body} = await owner.request('/unknown');

    expect(headers.get('Content-Type')).toContain('application/problem+json');
    expect(body).toMatchObject({title: 'Not Found', status: 404, code: 'not_found'});
  });
});

describe('behind a proxy', () => {
  const PLAIN_HTTP = {headers: {'X-Forwarded-Proto': 'http'}};

  test('a request over plain HTTP is rejected', async () => {
    expect((await owner.request('/me', PLAIN_HTTP)).body.code).toBe('https_required');
  });

  test('/health is served over plain HTTP', async () => {
    expect((await owner.request('/health', PLAIN_HTTP)).status).toBe(200);
  });

  test('X-Forwarded-Proto from an address outside TRUST_PROXY is ignored', async () => {
    const otherServer = await startTestServer({environment: {TRUST_PROXY: '192.0.2.1'}});
    onTestFinished(otherServer.close);

    const {body} = await otherServer.anonymous.request('/firm', {
      headers: {'X-Forwarded-Proto': 'https'},
    });

    expect(body.code).toBe('https_required');
  });
});

describe('the OpenAPI document', () => {
  let operations: Record<string, any>;

  beforeAll(async () => {
    const {body} = await server.anonymous.request('/openapi.json');
    const operationList = Object.values<object>(body.paths).flatMap(Object.values);
    operations = Object.fromEntries(
      operationList.map(operation => [operation.operationId, operation]),
    );
  });

  test('lists every call', () => {
    expect(Object.keys(operations).sort()).toEqual(Object.keys(CALLS).sort());
  });

  test("states a JSON body's limits", () => {
    const {schema} = operations.saveFile.requestBody.content['application/json'];

    expect(schema.properties.rooms).toMatchObject({
      maxItems: LIMITS.rooms,
      items: {properties: {photos: {maxItems: LIMITS.photosPerRoom}}},
    });
  });

  test("states an upload's required parts", () => {
    const {schema} = operations.uploadMedia.requestBody.content['multipart/form-data'];

    expect(schema.required).toEqual(['id', 'file']);
  });

  test('states path and query parameters', () => {
    expect(operations.downloadMedia.parameters).toMatchObject([
      {name: 'id', in: 'path'},
      {name: 'mediaRef', in: 'path'},
      {name: 'size', in: 'query'},
    ]);
  });
});
