import {DrizzleQueryError} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {isOutage} from './outage';

function createError(properties: object): Error {
  return Object.assign(new Error('Sample'), properties);
}

test.each([
  ['a missing PostgreSQL socket', true, {code: 'ENOENT', syscall: 'connect'}],
  ['a read-only database', true, {code: '25006'}],
  ['a full disk', true, {code: 'ENOSPC', syscall: 'write'}],
  ['an S3 timeout', true, {name: 'TimeoutError'}],
  ['an S3 server error', true, {$metadata: {httpStatusCode: 503}}],
  ['an S3 authorisation error', false, {$metadata: {httpStatusCode: 403}}],
  ['a missing media object', false, {code: 'ENOENT', syscall: 'open'}],
  ['a unique violation', false, {code: '23505'}],
])('isOutage for %s is %s', (_title, expected, properties) => {
  expect(isOutage(createError(properties))).toBe(expected);
});

test("isOutage follows an error's cause", () => {
  const adminShutdown = createError({code: '57P01'});

  expect(isOutage(new DrizzleQueryError('select 1', [], adminShutdown))).toBe(true);
});
