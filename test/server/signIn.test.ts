import {randomUUID} from 'node:crypto';
import {DAY_MS, MINUTE_MS} from '@heemfolio/contract';
import {jwtDecode} from 'jwt-decode';
import {afterAll, beforeAll, beforeEach, describe, expect, test, vi} from 'vitest';
import {createClient} from './support/client';
import {requestSignInCode, signInByCode} from './support/signInCodes';
import {startTestServer, type TestServer} from './support/testServer';

let server: TestServer;
let email: string;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => {
  email = generateEmail();
});
afterAll(() => server.close());

function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

function runConcurrently<Result>(count: number, operation: () => Promise<Result>) {
  return Promise.all(Array.from({length: count}, operation));
}

function sendCodeRequest(recipient: string) {
  return server.anonymous.send('requestCode', {body: {email: recipient}});
}

function verifyCode(recipient: string, code: string) {
  return server.anonymous.send('verifyCode', {body: {email: recipient, code}});
}

function refreshSession({refreshToken}: {refreshToken: string}) {
  return server.anonymous.call('refreshSession', {body: {refreshToken}});
}

function getAccount({accessToken}: {accessToken: string}) {
  return createClient(server.url, () => accessToken).call('getAccount');
}

describe('a sign-in code', () => {
  test('creates an owner account in the requested language', async () => {
    const {user, accessToken} = await signInByCode(server, email, 'pt');

    expect(user).toMatchObject({email, role: 'owner', language: 'pt'});
    expect(jwtDecode(accessToken)).toMatchObject({sub: user.id, role: 'owner'});
  });

  test('opens the same account regardless of case and spaces in the input', async () => {
    const {user} = await signInByCode(server, email);
    const code = await requestSignInCode(server, `  ${email.toUpperCase()} `);

    const response = await verifyCode(email.toUpperCase(), `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(response.body.user).toEqual(user);
  });

  test('is accepted once among concurrent requests', async () => {
    const code = await requestSignInCode(server, email);

    const responses = await runConcurrently(5, () => verifyCode(email, code));

    expect(responses.map(response => response.status).sort()).toEqual([200, 401, 401, 401, 401]);
  });

  test.each([
    [9, 200],
    [10, 401],
  ])('after %i minutes returns %i', async (minutes, expectedStatus) => {
    const code = await requestSignInCode(server, email);
    server.clock.advance(minutes * MINUTE_MS);

    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i failed attempts returns %i', async (attemptCount, expectedStatus) => {
    const code = await requestSignInCode(server, email);
    await runConcurrently(attemptCount, () => verifyCode(email, getWrongCode(code)));

    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  test('is rejected for another e-mail address', async () => {
    const code = await requestSignInCode(server, email);

    expect((await verifyCode(generateEmail(), code)).body.code).toBe('code_invalid');
  });

  test('is stored without the plaintext code, e-mail address or IP address', async () => {
    const code = await requestSignInCode(server, email);

    const rows = await server.query(
      'select email_hash, code_hash from sign_in_codes union select key, null from rate_limits',
    );

    expect(rows).not.toEqual([]);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${email}|127.0.0.1`));
  });

  test('gets the same responses for a known and an unknown e-mail address', async () => {
    async function collectResponses(recipient: string) {
      const request = await sendCodeRequest(recipient);
      const code = await requestSignInCode(server, recipient);
      const verification = await verifyCode(recipient, getWrongCode(code));
      return [request.status, request.body, verification.status, verification.body];
    }
    const {user} = await server.signInExpert();

    expect(await collectResponses(user.email)).toEqual(await collectResponses(email));
  });

  test('that cannot be mailed returns 503 with Retry-After', async () => {
    vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('SMTP is unavailable'));

    const {status, headers} = await sendCodeRequest(email);

    expect([status, headers.get('Retry-After')]).toEqual([503, '2']);
  });

  test('stays valid when a newer code cannot be mailed', async () => {
    const code = await requestSignInCode(server, email);
    vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('SMTP is unavailable'));
    await sendCodeRequest(email);

    expect((await verifyCode(email, code)).status).toBe(200);
  });
});

describe('the rate limit per e-mail address', () => {
  test('rejects a sixth unused code with Retry-After', async () => {
    await runConcurrently(5, () => sendCodeRequest(email));

    const {status, headers} = await sendCodeRequest(email);

    expect(status).toBe(429);
    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(600);
    expect(server.mailer.to(email)).toHaveLength(5);
  });

  test('does not affect another address', async () => {
    await runConcurrently(6, () => sendCodeRequest(email));

    expect((await sendCodeRequest(generateEmail())).status).toBe(204);
  });

  test('does not count a code that could not be mailed', async () => {
    await runConcurrently(4, () => sendCodeRequest(email));
    vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('SMTP is unavailable'));
    await sendCodeRequest(email);

    expect((await sendCodeRequest(email)).status).toBe(204);
  });

  test('is reset by a successful sign-in', async () => {
    await runConcurrently(4, () => sendCodeRequest(email));
    await signInByCode(server, email);

    expect((await sendCodeRequest(email)).status).toBe(204);
  });
});

describe('the exhausted rate limit of a client', () => {
  function sendForwardedCodeRequest(forwardedFor: string) {
    return server.anonymous.request('/auth/otp/request', {
      method: 'POST',
      headers: {'X-Forwarded-For': forwardedFor},
      body: JSON.stringify({email: generateEmail()}),
    });
  }

  beforeAll(async () => {
    await server.query('delete from rate_limits');
    await sendForwardedCodeRequest('2001:db8:0:1::1');
    await server.query("update rate_limits set points = 300 where key like 'codesByClient:%'");
  });

  test.each([
    ['applies to the same address', '2001:db8:0:1::1', 429],
    ['applies to the same /64 prefix', '2001:db8:0:1::2', 429],
    ['ignores a client-supplied X-Forwarded-For entry', '192.0.2.7, 2001:db8:0:1::1', 429],
    ['does not apply to another /64 prefix', '2001:db8:0:2::1', 204],
  ])('%s', async (_title, forwardedFor, expectedStatus) => {
    expect((await sendForwardedCodeRequest(forwardedFor)).status).toBe(expectedStatus);
  });
});

describe('an access token', () => {
  test('expires after 15 minutes, even with its signature check cached', async () => {
    const session = await server.signInOwner();
    await getAccount(session);
    server.clock.advance(15 * MINUTE_MS);

    await expect(getAccount(session)).rejects.toThrow('unauthenticated');
  });

  test('with modified claims is rejected', async () => {
    const session = await server.signInOwner();
    const [header, , signature] = session.accessToken.split('.');
    const claims = JSON.stringify({...jwtDecode(session.accessToken), role: 'expert'});
    const accessToken = [header, Buffer.from(claims).toString('base64url'), signature].join('.');

    await expect(getAccount({accessToken})).rejects.toThrow('unauthenticated');
  });
});

describe('a refresh token', () => {
  test('can be sent again after a lost response', async () => {
    const session = await server.signInOwner();
    await refreshSession(session);

    const retriedSession = await refreshSession(session);

    expect(await getAccount(retriedSession)).toEqual(session.user);
  });

  test('revokes the session when reused after its successor', async () => {
    const firstSession = await server.signInOwner();
    const secondSession = await refreshSession(firstSession);
    const thirdSession = await refreshSession(secondSession);

    await expect(refreshSession(firstSession)).rejects.toThrow('session_ended');
    await expect(refreshSession(thirdSession)).rejects.toThrow('session_ended');
    await expect(getAccount(thirdSession)).rejects.toThrow('session_ended');
  });

  test('revokes the session when two of its successors are used', async () => {
    const session = await server.signInOwner();
    const [firstSuccessor, secondSuccessor] = await runConcurrently(2, () =>
      refreshSession(session),
    );
    const latestSession = await refreshSession(firstSuccessor);

    await expect(refreshSession(secondSuccessor)).rejects.toThrow('session_ended');
    await expect(getAccount(latestSession)).rejects.toThrow('session_ended');
  });

  test('with an invalid signature does not revoke the session', async () => {
    const session = await server.signInOwner();
    const refreshToken = session.refreshToken.replace('_1_', '_9_');

    await expect(refreshSession({refreshToken})).rejects.toThrow('session_ended');
    await server.anonymous.call('signOut', {body: {refreshToken}});

    expect(await getAccount(session)).toEqual(session.user);
  });

  test('expires after 90 days without use', async () => {
    const session = await server.signInOwner();
    server.clock.advance(90 * DAY_MS);

    await expect(refreshSession(session)).rejects.toThrow('session_ended');
  });

  test('extends the session on each use', async () => {
    const firstSession = await server.signInOwner();
    server.clock.advance(89 * DAY_MS);
    const secondSession = await refreshSession(firstSession);
    server.clock.advance(89 * DAY_MS);

    expect((await refreshSession(secondSession)).user).toEqual(firstSession.user);
  });
});

describe('PATCH /me', () => {
  test('updates name, phone and language', async () => {
    const owner = await server.signInOwner();
    const changes = {name: 'Sample Owner', phone: '+352621123456', language: 'lb'} as const;

    await owner.call('changeAccount', {body: changes});

    expect(await owner.call('getAccount')).toEqual({...owner.user, ...changes});
  });

  test('ignores role and email', async () => {
    const owner = await server.signInOwner();

    await owner.send('changeAccount', {body: {role: 'expert', email}});

    expect(await owner.call('getAccount')).toEqual(owner.user);
  });

  test('names an invalid field', async () => {
    const owner = await server.signInOwner();

    const {body} = await owner.send('changeAccount', {body: {phone: '621'}});

    expect(body.fields).toEqual([{path: 'phone', code: 'phone_format'}]);
  });
});
