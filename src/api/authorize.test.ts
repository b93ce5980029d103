import {DAY_MS, HOUR_MS, Refusal} from '@heemfolio/contract';
import {expect, test, vi} from 'vitest';
import type {Fault} from '../../test/app/support/fakeNetwork';
import {OWNER_EMAIL} from '../../test/app/support/memoryServer';
import {createTestApp} from '../../test/app/support/testApp';
import {authorize} from './authorize';

const UNAUTHENTICATED = new Refusal('unauthenticated');

async function createAuthorizedClient({clockOffsetMs = 0} = {}) {
  const {clock, network, server, waitFor} = createTestApp();
  const callbacks = {onRenewed: vi.fn(async () => {}), onEnded: vi.fn()};
  const {api, revoke} = authorize({
    ...callbacks,
    backend: network.backend,
    clock: {...clock, now: () => clock.now() + clockOffsetMs},
    session: await server.createSession(OWNER_EMAIL),
  });
  return {
    ...callbacks,
    api,
    revoke,
    clock,
    network,
    waitFor,
    getAccount: () => waitFor(api.call('getAccount', {})),
    listCallNames: () => network.requests.map(({name}) => name),
  };
}

test('an expired token is refreshed before the request is sent', async () => {
  const {clock, getAccount, listCallNames} = await createAuthorizedClient();
  await clock.advanceBy(HOUR_MS);
  await getAccount();
  expect(listCallNames()).toEqual(['refreshSession', 'getAccount']);
});

test('a 401 is followed by one refresh and one repeat', async () => {
  const {network, getAccount, listCallNames} = await createAuthorizedClient();
  network.injectFault('getAccount', UNAUTHENTICATED);
  await getAccount();
  expect(listCallNames()).toEqual(['getAccount', 'refreshSession', 'getAccount']);
});

test('concurrent requests share one refresh', async () => {
  const {api, clock, network, waitFor, onRenewed} = await createAuthorizedClient();
  await clock.advanceBy(HOUR_MS);
  await waitFor(Promise.all([1, 2, 3].map(() => api.call('getAccount', {}))));
  expect(network.listRequests('refreshSession')).toHaveLength(1);
  expect(onRenewed).toHaveBeenCalledOnce();
});

test('a 401 after a refresh ends the session', async () => {
  const {network, getAccount, onEnded} = await createAuthorizedClient();
  network.injectFault('getAccount', UNAUTHENTICATED, 2);
  await expect(getAccount()).rejects.toThrow('unauthenticated');
  expect(onEnded).toHaveBeenCalledOnce();
});

test('a rejected refresh token ends the session', async () => {
  const {clock, network, getAccount, onEnded} = await createAuthorizedClient();
  await clock.advanceBy(HOUR_MS);
  network.injectFault('refreshSession', new Refusal('session_ended'));
  await expect(getAccount()).rejects.toThrow('session_ended');
  expect(onEnded).toHaveBeenCalledOnce();
});

test.for<[string, Fault]>([
  ['a lost request', 'lost_request'],
  ['a lost reply', 'lost_reply'],
  ['a 429', new Refusal('rate_limited')],
  ['a 500', new Refusal('internal')],
])('the session survives %s during a refresh', async ([, fault]) => {
  const {clock, network, getAccount} = await createAuthorizedClient();
  await clock.advanceBy(HOUR_MS);
  network.injectFault('refreshSession', fault);
  await expect(getAccount()).rejects.toThrow();
  expect(await getAccount()).toMatchObject({email: OWNER_EMAIL});
});

test('a device clock that runs a day ahead causes only one refresh', async () => {
  const {network, getAccount} = await createAuthorizedClient({clockOffsetMs: DAY_MS});
  await getAccount();
  await getAccount();
  expect(network.listRequests('refreshSession')).toHaveLength(1);
});

test('a revoked client sends nothing', async () => {
  const {revoke, getAccount, listCallNames} = await createAuthorizedClient();
  revoke();
  await expect(getAccount()).rejects.toThrow('session_ended');
  expect(listCallNames()).toEqual([]);
});

test('a response that arrives after revocation is discarded', async () => {
  const {clock, revoke, getAccount} = await createAuthorizedClient();
  clock.after(1, revoke);
  await expect(getAccount()).rejects.toThrow('session_ended');
});
