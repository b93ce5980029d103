import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {expect, test} from 'vitest';
import {TEST_ENVIRONMENT} from '../../test/server/support/environment';
import {readSettings} from './settings';

const VALID_ENVIRONMENT = {
  ...TEST_ENVIRONMENT,
  DATABASE_URL: 'postgres://localhost/x',
  MEDIA_DIR: '/media',
};

test.each([
  [{TOKEN_SECRET: undefined}, 'TOKEN_SECRET is missing'],
  [{MEDIA_KEY: ''}, 'MEDIA_KEY is missing'],
  [{MEDIA_KEY: 'c2hvcnQ='}, 'MEDIA_KEY: must be 32 random bytes'],
  [{PUBLIC_URL: 'http://example.com'}, 'PUBLIC_URL: must be an https://'],
  [{PUBLIC_URL: 'example.com'}, 'PUBLIC_URL: must be an https://'],
  [{PORT: 'eighty'}, 'PORT: must be a port number'],
  [{TRUST_PROXY: 'true'}, "TRUST_PROXY: must list the proxy's addresses"],
  [{TRUST_PROXY: '10.0.0.1, 0.0.0.0/0'}, 'TRUST_PROXY: must not trust every address'],
  [{TRUST_PROXY: ''}, 'Set either TLS_CERT_FILE'],
  [{TRUST_PROXY: '', TLS_CERT_FILE: 'cert.pem'}, 'Set either TLS_CERT_FILE'],
  [{TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem'}, 'Set either TLS_CERT_FILE'],
  [{MEDIA_DIR: '', S3_BUCKET: 'media'}, 'Set either MEDIA_DIR'],
  [{MEDIA_DIR: 'media'}, 'MEDIA_DIR: must be an absolute path'],
  [{ANDROID_CERT_SHA256: 'AB:CD'}, 'ANDROID_CERT_SHA256: must be 32 hex pairs'],
])('rejects %j', (overrides, expectedMessage) => {
  expect(() => readSettings({...VALID_ENVIRONMENT, ...overrides})).toThrow(expectedMessage);
});

test('reports all invalid settings in one error', () => {
  const environment = {...VALID_ENVIRONMENT, SMTP_URL: 'invalid', TOKEN_SECRET: 'invalid!'};

  expect(() => readSettings(environment)).toThrow(/SMTP_URL.*TOKEN_SECRET/s);
});

test('omits an invalid value from the error, since it may be a secret', () => {
  const environment = {...VALID_ENVIRONMENT, SMTP_URL: 'sample-password'};

  expect(() => readSettings(environment)).toThrow(
    expect.objectContaining({message: expect.not.stringContaining('sample-password')}),
  );
});

test('.env.example is valid once the two secrets are set', () => {
  const example = parseEnv(readFileSync('server/.env.example', 'utf8'));
  const {TOKEN_SECRET, MEDIA_KEY} = VALID_ENVIRONMENT;

  expect(readSettings({...example, TOKEN_SECRET, MEDIA_KEY})).toMatchObject({
    host: '127.0.0.1',
    transport: {kind: 'tls'},
    media: {kind: 'disk'},
  });
});

test('.env.example contains no default secret', () => {
  const example = {...parseEnv(readFileSync('server/.env.example', 'utf8'))};

  expect(() => readSettings(example)).toThrow(/TOKEN_SECRET is missing\s+MEDIA_KEY is missing$/);
});
