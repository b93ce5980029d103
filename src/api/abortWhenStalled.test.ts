import {MB, MINUTE_MS, PHOTO_TYPE} from '@heemfolio/contract';
import {beforeEach, expect, test} from 'vitest';
import {createVirtualClock, type VirtualClock} from '../../test/app/support/virtualClock';
import {abortWhenStalled} from './abortWhenStalled';
import type {Backend, CallOptions} from './backend';

let clock: VirtualClock;
let backend: Backend;
/** The options of the last request, which never gets a response. */
let request: Required<CallOptions>;

beforeEach(() => {
  const send = (_name: string, _input: object, options: any) => {
    request = options;
    return new Promise<never>(() => {});
  };
  clock = createVirtualClock();
  backend = abortWhenStalled({call: send, upload: send, download: send}, clock);
});

function startUpload(signal?: AbortSignal): void {
  const input = {params: {id: 'file'}, body: {id: 'photo'}};
  void backend.upload('uploadMedia', input, {signal, file: {path: 'photo', mimeType: PHOTO_TYPE}});
}

async function isAbortedAfter(durationMs: number): Promise<boolean> {
  await clock.advanceBy(durationMs);
  return request.signal.aborted;
}

test('a call without a response is aborted', async () => {
  void backend.call('getHealth', {});
  expect(await isAbortedAfter(30_000)).toBe(true);
});

test('a long poll may stay idle for its whole wait', async () => {
  void backend.call('listNotifications', {query: {wait: 55}});
  expect(await isAbortedAfter(MINUTE_MS)).toBe(false);
});

test('a slow upload that progresses is never aborted', async () => {
  startUpload();
  for (let sentBytes = 1; sentBytes <= 100; sentBytes++) {
    request.onProgress(sentBytes);
    expect(await isAbortedAfter(50_000)).toBe(false);
  }
});

test('a photo in the send buffer gets the time to drain at 64 kbit/s', async () => {
  const bytesPerMs = 8;
  startUpload();
  request.onProgress(MB);
  expect(await isAbortedAfter(MB / bytesPerMs)).toBe(false);
});

test('an upload that stops progressing is aborted within five minutes', async () => {
  startUpload();
  request.onProgress(10 * MB);
  expect(await isAbortedAfter(5 * MINUTE_MS)).toBe(true);
});

test('the caller’s signal aborts the request', () => {
  const caller = new AbortController();
  startUpload(caller.signal);
  caller.abort();
  expect(request.signal.aborted).toBe(true);
});
