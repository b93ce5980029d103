import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import http from 'node:http';
import {json} from 'node:stream/consumers';
import {DAY_MS} from '@heemfolio/contract';
import {sql} from 'drizzle-orm';
import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {dropDatabase} from '../../dev/server/database';
import {QUERY_TIMEOUT_MS} from '../../server/src/database/connect';
import {isOutage} from '../../server/src/http/outage';
import {fileIn, pdf, saveDraft} from './fileFixtures';
import {startDatabaseProxy, type DatabaseProxy} from './support/databaseProxy';
import {copyDatabase} from './support/databases';
import {startTestServer, type SignedIn, type TestServer} from './support/testServer';

const POLL_OPTIONS = {timeout: 30_000};

let databaseUrl: string;
let proxy: DatabaseProxy;
let server: TestServer;
let owner: SignedIn;

beforeEach(async () => {
  databaseUrl = await copyDatabase();
  proxy = await startDatabaseProxy(databaseUrl);
  server = await startTestServer({databaseUrl: proxy.url});
  owner = await server.signInOwner();
  await owner.call('registerDevice', {body: {token: randomUUID()}});
});
afterEach(async () => {
  await server.close();
  proxy.close();
  await dropDatabase(databaseUrl);
});

async function getHealthStatus(): Promise<number> {
  return (await server.anonymous.send('getHealth')).status;
}

async function simulateOutage(): Promise<void> {
  proxy.startOutage();
  expect(await getHealthStatus()).toBe(503);
  proxy.endOutage();
}

describe('a database outage', () => {
  test('returns 503 with Retry-After', async () => {
    proxy.startOutage();

    const responses = await Promise.all([
      server.anonymous.send('getHealth'),
      server.anonymous.send('requestCode', {body: {email: owner.user.email}}),
      server.anonymous.send('refreshSession', {body: {refreshToken: owner.refreshToken}}),
      owner.send('createFile', {body: {id: randomUUID()}}),
    ]);

    for (const {status, headers} of responses) {
      expect([status, headers.get('Retry-After')]).toEqual([503, '2']);
    }
  });

  test('leaks no pooled connection that fails at BEGIN', async () => {
    const {db} = server.context;
    const runOnEveryConnection = (operation: () => Promise<unknown>) =>
      Promise.allSettled(Array.from({length: db.$client.options.max}, operation));
    await runOnEveryConnection(() => db.execute(sql`select 1`));

    const transactions = runOnEveryConnection(() =>
      db.transaction(tx => tx.execute(sql`select 1`)),
    );
    proxy.startOutage();
    await transactions;
    proxy.endOutage();

    expect(await getHealthStatus()).toBe(200);
  });

  test('does not stop later notifications', async () => {
    await simulateOutage();
    const longPoll = owner.call('listNotifications', {query: {wait: 55}});

    await fileIn('received', {owner});

    expect((await longPoll).items).toMatchObject([{kind: 'received'}]);
  });

  test('does not stop later mail', async () => {
    await simulateOutage();

    await fileIn('received', {owner});

    await expect.poll(() => server.mailer.to(owner.user.email), POLL_OPTIONS).toHaveLength(1);
  });

  test('is followed by a purge, in case the nightly run was missed', async () => {
    await fileIn('deletion_requested', {owner});
    server.clock.advance(3 * DAY_MS);

    await simulateOutage();

    await expect.poll(() => server.query('select id from files'), POLL_OPTIONS).toEqual([]);
  });
});

describe('an unresponsive database', () => {
  beforeEach(() => void vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']}));
  afterEach(() => {
    vi.useRealTimers();
    proxy.startOutage();
  });

  test('returns 503 after the query timeout', async () => {
    proxy.freezeConnections();
    const request = http.get(`${server.url}/health`);
    const responseEvent = once(request, 'response');
    await once(server.listener, 'request');

    await vi.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS);

    const [response] = await responseEvent;
    expect(await json(response)).toMatchObject({status: 503, code: 'unavailable'});
  });

  test('does not return a timed-out transaction to the pool', async () => {
    const {db} = server.context;
    const removal = once(db.$client, 'remove');

    const transaction = db.transaction(tx => {
      proxy.freezeConnections();
      return Promise.all([
        tx.execute(sql`select 1`),
        vi.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS),
      ]);
    });

    await expect(transaction).rejects.toSatisfy(isOutage);
    await expect(removal).resolves.toHaveLength(1);
  });
});

test('PostgreSQL cancels a statement after the query timeout', async () => {
  const rows = await server.query(
    "select setting::int from pg_settings where name = 'statement_timeout'",
  );

  expect(rows).toEqual([{setting: QUERY_TIMEOUT_MS}]);
});

describe('a graceful shutdown', () => {
  test('completes a pending long poll', async () => {
    const longPoll = owner.call('listNotifications', {query: {wait: 55}});
    await once(server.listener, 'request');

    await server.stop();

    expect((await longPoll).items).toEqual([]);
  });

  test('waits for an in-flight upload', async () => {
    const {id} = await saveDraft(owner);
    const content = pdf();
    const form = new FormData();
    form.append('id', randomUUID());
    form.append('docType', 'other');
    form.append('file', new Blob([content]));
    const encodedForm = new Response(form);
    const body = Buffer.from(await encodedForm.arrayBuffer());
    const request = http.request(`${server.url}/files/${id}/media`, {
      method: 'POST',
      headers: {
        ...Object.fromEntries(encodedForm.headers),
        Authorization: `Bearer ${owner.accessToken}`,
      },
    });
    request.write(body.subarray(0, -100));
    await once(server.listener, 'request');

    const shutdown = server.stop();
    const [response] = await once(request.end(body.subarray(-100)), 'response');

    expect(await json(response)).toMatchObject({sizeBytes: content.length});
    await shutdown;
  });

  test('closes the listener even during a database outage', async () => {
    proxy.startOutage();

    await server.stop();

    expect(server.listener.listening).toBe(false);
  });
});
