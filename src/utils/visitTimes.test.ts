import {expect, test} from 'vitest';
import {excludeVisitSlot} from './visitTimes';

test('excludeVisitSlot removes the half-day of the visit in Luxembourg time', () => {
  const morning = {date: '2027-07-01', half: 'am'} as const;
  const afternoon = {date: '2027-07-01', half: 'pm'} as const;
  const visit = {startsAt: '2027-07-01T11:30:00Z'};
  expect(excludeVisitSlot([morning, afternoon], visit)).toEqual([morning]);
});
