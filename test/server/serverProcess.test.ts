import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import https from 'node:https';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import type {Readable} from 'node:stream';
import {json, text} from 'node:stream/consumers';
import {generate} from 'selfsigned';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {TEST_ENVIRONMENT} from './support/environment';
import {startTestServer, type TestServer} from './support/testServer';

/** Provides a database that was initialised with the test MEDIA_KEY. */
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function spawnServer(environment: Record<string, string> = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: {
      ...TEST_ENVIRONMENT,
      DATABASE_URL: server.databaseUrl,
      MEDIA_DIR: server.mediaDir,
      ...environment,
    },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

async function waitForListeningPort(log: Readable): Promise<number> {
  for await (const line of createInterface(log)) {
    const {msg, port} = JSON.parse(line);
    if (msg === 'Listening') {
      return port;
    }
  }
  throw new Error('The server exited before listening');
}

async function createSelfSignedCertificate() {
  const directory = await mkdtemp(join(tmpdir(), 'heemfolio-tls-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  const pems = await generate([{name: 'commonName', value: 'localhost'}], {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  const certFile = join(directory, 'cert.pem');
  const keyFile = join(directory, 'key.pem');
  await writeFile(certFile, pems.cert);
  await writeFile(keyFile, pems.private);
  return {certFile, keyFile};
}

test('the server terminates TLS with TLS_CERT_FILE and TLS_KEY_FILE', async () => {
  const {certFile, keyFile} = await createSelfSignedCertificate();
  const child = spawnServer({
    TRUST_PROXY: '',
    TLS_CERT_FILE: certFile,
    TLS_KEY_FILE: keyFile,
    FIRM_NAME: 'Sample',
  });
  const port = await waitForListeningPort(child.stdout);

  const request = https.get(`https://127.0.0.1:${port}/firm`, {
    servername: 'localhost',
    ca: await readFile(certFile),
  });
  const [response] = await once(request, 'response');

  expect(await json(response)).toMatchObject({name: 'Sample'});
});

test('the server exits with code 0 on SIGTERM', async () => {
  const child = spawnServer();
  await waitForListeningPort(child.stdout);

  child.kill('SIGTERM');
  const [exitCode] = await once(child, 'exit');

  expect(exitCode).toBe(0);
});

test("the server exits with code 1 when MEDIA_KEY is not the database's key", async () => {
  const child = spawnServer({MEDIA_KEY: randomBytes(32).toString('base64')});

  const [errorOutput, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);

  expect(errorOutput).toContain('MEDIA_KEY');
  expect(exitCode).toBe(1);
});
