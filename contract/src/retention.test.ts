import {expect, test} from 'vitest';
import {eraseDateAfterRequest, purgeDateFor} from './retention';

test.each([
  ['2027-01-07T10:00:00.000Z', '2029-01-07T10:00:00.000Z'],
  ['2028-02-29T10:00:00.000Z', '2030-02-28T10:00:00.000Z'],
  ['2026-12-31T23:30:00.000Z', '2028-12-31T23:30:00.000Z'],
])('a file submitted at %s is purged at %s', (submittedAt, purgeAt) => {
  expect(purgeDateFor(new Date(submittedAt)).toISOString()).toBe(purgeAt);
});

test('a deletion request falls due in three days, or at the purge if that is sooner', () => {
  const requestedAt = new Date('2027-05-01T08:00:00Z');
  const tomorrow = new Date('2027-05-02T08:00:00Z');
  expect(eraseDateAfterRequest(requestedAt, null)).toEqual(new Date('2027-05-04T08:00:00Z'));
  expect(eraseDateAfterRequest(requestedAt, tomorrow)).toEqual(tomorrow);
});
