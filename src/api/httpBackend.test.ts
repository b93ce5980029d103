import {ERROR_STATUS, PHOTO_TYPE, type ErrorCode} from '@heemfolio/contract';
import {once} from 'node:events';
import {createServer, type IncomingMessage} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {inspect} from 'node:util';
import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {Unreachable, type Backend} from './backend';
import {createHttpBackend} from './httpBackend';

interface StubResponse {
  status: number;
  headers?: Record<string, string>;
  body?: string;
}

const params = {id: 'file-1'};
const file = {path: 'photo.jpg', mimeType: PHOTO_TYPE} as const;
const files = {formPart: async () => new Blob(['photo bytes'], {type: PHOTO_TYPE})};

let baseUrl: string;
let backend: Backend;
let requests: (Pick<IncomingMessage, 'method' | 'url' | 'headers'> & {body: string})[];
/** Null resets the connection. */
let stubResponse: StubResponse | null;

const server = createServer(async (request, response) => {
  const {method, url, headers} = request;
  requests.push({method, url, headers, body: await text(request)});
  if (stubResponse) {
    response.writeHead(stubResponse.status, stubResponse.headers).end(stubResponse.body);
  } else {
    response.destroy();
  }
});

function createJsonResponse(body: unknown): StubResponse {
  return {status: 200, headers: {'Content-Type': 'application/json'}, body: JSON.stringify(body)};
}

function createProblemResponse(code: ErrorCode, details = {}, headers = {}): StubResponse {
  const status = ERROR_STATUS[code];
  return {
    status,
    headers: {'Content-Type': 'application/problem+json', ...headers},
    body: JSON.stringify({type: 'about:blank', title: code, status, code, ...details}),
  };
}

const uploadPhoto = () =>
  backend.upload(
    'uploadMedia',
    {params, body: {id: 'photo-1', roomId: 'room-1', title: undefined}},
    {file},
  );

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  backend = createHttpBackend({baseUrl, files});
});

afterAll(() => void server.close());

beforeEach(() => {
  requests = [];
  stubResponse = {status: 204};
});

describe('requests', () => {
  test('a call uses the contract’s method and path, with a Bearer token', async () => {
    await backend.call('deleteDraft', {params}, {accessToken: 'token'});
    expect(requests).toMatchObject([
      {method: 'DELETE', url: '/files/file-1', headers: {authorization: 'Bearer token'}},
    ]);
  });

  test('path parameters are percent-encoded', async () => {
    await backend.call('deleteDraft', {params: {id: '../me'}});
    expect(requests[0]?.url).toBe('/files/..%2Fme');
  });

  test('an upload sends its defined fields before the file', async () => {
    stubResponse = createJsonResponse({mediaRef: 'ref', sizeBytes: 11, sha256: '0'.repeat(64)});
    await uploadPhoto();
    const partNames = [...requests[0]!.body.matchAll(/; name="(\w+)"/g)].map(match => match[1]);
    expect(partNames).toEqual(['id', 'roomId', 'file']);
  });

  test('nothing is sent when pinning fails', async () => {
    const unpinned = createHttpBackend({baseUrl, files, ready: Promise.reject(new Error('pin'))});
    await expect(unpinned.call('deleteDraft', {params})).rejects.toThrow(Unreachable);
    expect(requests).toEqual([]);
  });

  test('a request waits until pinning is set up', async () => {
    let completePinning = () => {};
    const ready = new Promise<void>(resolve => (completePinning = resolve));
    const pending = createHttpBackend({baseUrl, files, ready}).call('deleteDraft', {params});
    await backend.call('markFileSeen', {params});
    completePinning();
    await pending;
    expect(requests.map(({method}) => method)).toEqual(['POST', 'DELETE']);
  });
});

describe('responses', () => {
  test('a download returns the bytes', async () => {
    stubResponse = {status: 200, headers: {'Content-Type': 'application/pdf'}, body: '%PDF-1.7'};
    const bytes = await backend.download('downloadReport', {params});
    expect(Buffer.from(bytes).toString()).toBe('%PDF-1.7');
  });

  test('a problem document becomes a Refusal with its details', async () => {
    stubResponse = createProblemResponse('items_missing', {missingIds: ['photo-1']});
    await expect(backend.call('getFile', {params})).rejects.toMatchObject({
      code: 'items_missing',
      details: {missingIds: ['photo-1']},
    });
  });

  test('a refused download becomes a Refusal', async () => {
    stubResponse = createProblemResponse('not_found');
    await expect(backend.download('downloadReport', {params})).rejects.toThrow('not_found');
  });

  test('Retry-After is read in seconds', async () => {
    stubResponse = createProblemResponse('rate_limited', {}, {'Retry-After': '42'});
    await expect(uploadPhoto()).rejects.toMatchObject({details: {retryAfterSeconds: 42}});
  });

  test('a proxy’s 502 means that the server is unavailable', async () => {
    stubResponse = {status: 502, body: 'Bad Gateway'};
    await expect(uploadPhoto()).rejects.toMatchObject({code: 'unavailable'});
  });

  test('a 401 without a problem document does not count as a rejected token', async () => {
    stubResponse = {status: 401, body: 'Sign in to this network'};
    await expect(backend.call('getFile', {params})).rejects.toThrow(Unreachable);
  });

  test('JSON that does not match the contract is no acknowledgement', async () => {
    stubResponse = createJsonResponse({success: true});
    await expect(uploadPhoto()).rejects.toThrow(Unreachable);
  });

  test.for<[string, () => Promise<unknown>]>([
    ['an upload', uploadPhoto],
    ['a call without a response body', () => backend.call('deleteDraft', {params})],
    ['a download', () => backend.download('downloadReport', {params})],
  ])('a captive portal’s 200 does not acknowledge %s', async ([, sendRequest]) => {
    stubResponse = {status: 200, headers: {'Content-Type': 'text/html'}, body: '<h1>Wi-Fi</h1>'};
    await expect(sendRequest()).rejects.toThrow(Unreachable);
  });

  test('a network error does not carry the token', async () => {
    stubResponse = null;
    const error = await backend
      .call('getFile', {params}, {accessToken: 'secret-token'})
      .catch((reason: unknown) => reason);
    expect(error).toBeInstanceOf(Unreachable);
    expect(inspect(error, {depth: null})).not.toContain('secret-token');
  });
});
