import {expect, test} from 'vitest';
import {slotFaults} from './submission';

test.each([
  ['2027-03-01T22:59:59Z', '2027-03-31', []],
  ['2027-03-01T22:59:59Z', '2027-04-01', ['slot_too_far']],
  ['2027-03-01T23:00:00Z', '2027-04-01', []],
])('the 30 days count from the Luxembourg day: at %s, %s gives %j', (now, date, expectedCodes) => {
  expect(slotFaults([{date, half: 'am'}], now).map(fault => fault.code)).toEqual(expectedCodes);
});
