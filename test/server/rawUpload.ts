import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {request} from 'node:http';
import {Readable} from 'node:stream';
import {json} from 'node:stream/consumers';
import {expect} from 'vitest';
import type {SignedIn, TestServer} from './support/testServer';

const BOUNDARY = 'heemfolio-test-boundary';
export const MULTIPART_TYPE = `multipart/form-data; boundary=${BOUNDARY}`;
export const CLOSING_BOUNDARY = `\r\n--${BOUNDARY}--\r\n`;
export const POLL_OPTIONS = {timeout: 20_000, interval: 10};

export function createDocumentFields(id: string = randomUUID()) {
  return {id, docType: 'other'};
}

/** A multipart body up to the first byte of the file part. */
export function buildFormPrefix(fields: Record<string, string>, fileField = 'file'): string {
  const buildHeader = (name: string) =>
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`;
  const parts = Object.entries(fields).map(
    ([name, value]) => `${buildHeader(name)}\r\n\r\n${value}\r\n`,
  );
  return `${parts.join('')}${buildHeader(fileField)}; filename="upload"\r\n\r\n`;
}

/** Starts a document upload and leaves its request open, for the test to finish or abort. */
export async function beginUpload(
  server: TestServer,
  owner: SignedIn,
  {fileId, mediaId, contentLength}: {fileId: string; mediaId?: string; contentLength?: number},
) {
  const req = request(`${server.url}/files/${fileId}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${await owner.currentToken()}`,
      'Content-Type': MULTIPART_TYPE,
      ...(contentLength && {'Content-Length': contentLength}),
    },
  });
  const response = once(req, 'response').then(async ([res]) => ({
    status: res.statusCode as number,
    body: (await json(res)) as any,
  }));
  // A test that aborts the request never awaits the response.
  response.catch(() => {});
  req.on('error', () => {});
  req.write(buildFormPrefix(createDocumentFields(mediaId)));
  return {
    req,
    response,
    finish(remainingBytes: Buffer | string) {
      req.write(remainingBytes);
      req.end(CLOSING_BOUNDARY);
      return response;
    },
  };
}

export function listStoredKeys(server: TestServer, fileId: string): Promise<string[]> {
  return Readable.from(server.context.storage.list(fileId)).toArray();
}

export async function waitForObjectCount(server: TestServer, fileId: string, count: number) {
  await expect.poll(() => listStoredKeys(server, fileId), POLL_OPTIONS).toHaveLength(count);
}
