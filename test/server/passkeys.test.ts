import {MINUTE_MS, type Session} from '@heemfolio/contract';
import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {createVirtualAuthenticator, type VirtualAuthenticator} from './support/authenticator';
import type {Client} from './support/client';
import {startTestServer, type SignedIn, type TestServer} from './support/testServer';

const RP_ID = 'heemfolio.example.com';
const IOS_APP_ID = 'ABCDE12345.lu.heemfolio.app';
const ANDROID_FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${Buffer.alloc(32, 0xfb).toString('base64url')}`;

type SignChallenge = (challenge: string) => {id: string};

let server: TestServer;
let owner: SignedIn;
let authenticator: VirtualAuthenticator;

beforeAll(async () => {
  server = await startTestServer({
    environment: {IOS_APP_IDS: IOS_APP_ID, ANDROID_CERT_SHA256: ANDROID_FINGERPRINT},
  });
});
beforeEach(async () => {
  owner = await server.signInOwner();
  authenticator = createVirtualAuthenticator(RP_ID);
});
afterAll(() => server.close());

async function buildVerifyRequest(
  client: Client,
  purpose: 'register' | 'authenticate',
  signChallenge: SignChallenge,
) {
  const {challengeId, options} = await client.call('getPasskeyOptions', {body: {purpose}});
  return {body: {challengeId, response: signChallenge(options.challenge)}};
}

async function registerPasskey(
  client: Client,
  signChallenge: SignChallenge = authenticator.createAttestation,
) {
  return client.call('verifyPasskey', await buildVerifyRequest(client, 'register', signChallenge));
}

async function signInByPasskey(signChallenge: SignChallenge = authenticator.createAssertion) {
  const request = await buildVerifyRequest(server.anonymous, 'authenticate', signChallenge);
  return (await server.anonymous.call('verifyPasskey', request)) as Session;
}

describe('passkey registration', () => {
  test('is announced by mail', async () => {
    await registerPasskey(owner);
    await server.waitForJobs();

    expect(server.mailer.to(owner.user.email)).toMatchObject([{subject: 'A passkey was added'}]);
  });

  test('cannot be started without an access token', async () => {
    await expect(registerPasskey(server.anonymous)).rejects.toThrow('unauthenticated');
  });

  test('cannot be completed without an access token', async () => {
    const request = await buildVerifyRequest(owner, 'register', authenticator.createAttestation);

    await expect(server.anonymous.call('verifyPasskey', request)).rejects.toThrow(
      'unauthenticated',
    );
  });

  test('cannot be completed by another account', async () => {
    const otherOwner = await server.signInOwner();
    const request = await buildVerifyRequest(owner, 'register', authenticator.createAttestation);

    await expect(otherOwner.call('verifyPasskey', request)).rejects.toThrow('passkey_invalid');
  });

  test("cannot reassign another account's credential", async () => {
    await registerPasskey(owner);

    await expect(registerPasskey(await server.signInOwner())).rejects.toThrow('passkey_invalid');
    expect((await signInByPasskey()).user).toEqual(owner.user);
  });

  test('rejects a malformed attestation', async () => {
    await expect(registerPasskey(owner, () => ({id: 'x'}))).rejects.toThrow('passkey_invalid');
  });
});

describe('passkey sign-in', () => {
  beforeEach(async () => {
    await registerPasskey(owner);
  });

  test.each([
    ['iOS', `https://${RP_ID}`],
    ['Android', ANDROID_ORIGIN],
  ])('accepts the %s origin', async (_platform, origin) => {
    const {user} = await signInByPasskey(challenge =>
      authenticator.createAssertion(challenge, {origin}),
    );

    expect(user).toEqual(owner.user);
  });

  test('sets lastUsedAt', async () => {
    await signInByPasskey();

    expect((await owner.call('listPasskeys')).items).toMatchObject([
      {lastUsedAt: expect.any(String)},
    ]);
  });

  test.each<[string, SignChallenge]>([
    [
      'another origin',
      challenge => authenticator.createAssertion(challenge, {origin: 'https://example.org'}),
    ],
    [
      "another key's signature",
      challenge => ({
        ...authenticator.createAssertion(challenge),
        response: createVirtualAuthenticator(RP_ID).createAssertion(challenge).response,
      }),
    ],
    ['another challenge', () => authenticator.createAssertion('b3RoZXI')],
    [
      'an unverified user',
      challenge => authenticator.createAssertion(challenge, {isUserVerified: false}),
    ],
    ['a malformed assertion', challenge => ({id: authenticator.createAssertion(challenge).id})],
  ])('rejects %s', async (_title, signChallenge) => {
    await expect(signInByPasskey(signChallenge)).rejects.toThrow('passkey_invalid');
  });

  test('rejects a replayed assertion', async () => {
    const request = await buildVerifyRequest(
      server.anonymous,
      'authenticate',
      authenticator.createAssertion,
    );
    await server.anonymous.call('verifyPasskey', request);

    await expect(server.anonymous.call('verifyPasskey', request)).rejects.toThrow(
      'passkey_invalid',
    );
  });

  test('rejects a challenge after five minutes', async () => {
    const request = await buildVerifyRequest(
      server.anonymous,
      'authenticate',
      authenticator.createAssertion,
    );
    server.clock.advance(5 * MINUTE_MS);

    await expect(server.anonymous.call('verifyPasskey', request)).rejects.toThrow(
      'passkey_invalid',
    );
  });

  test('rejects a removed passkey', async () => {
    const {items} = await owner.call('listPasskeys');
    await owner.call('removePasskey', {params: {id: items[0].id}});

    await expect(signInByPasskey()).rejects.toThrow('passkey_invalid');
  });

  test("rejects a deleted account's passkey", async () => {
    await owner.call('deleteAccount');

    await expect(signInByPasskey()).rejects.toThrow('passkey_invalid');
  });
});

test('apple-app-site-association lists IOS_APP_IDS', async () => {
  const {body} = await server.anonymous.request('/.well-known/apple-app-site-association');

  expect(body).toEqual({webcredentials: {apps: [IOS_APP_ID]}});
});

test('assetlinks.json lists ANDROID_CERT_SHA256', async () => {
  const {body} = await server.anonymous.request('/.well-known/assetlinks.json');

  expect(body).toMatchObject([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: {package_name: 'lu.heemfolio.app', sha256_cert_fingerprints: [ANDROID_FINGERPRINT]},
    },
  ]);
});
