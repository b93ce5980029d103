import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  addDays,
  daysBetween,
  luxembourgDay,
  luxembourgInstant,
  luxembourgTime,
  luxembourgYear,
  weekdayOf,
} from './time';

const zoneClock = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Luxembourg',
  dateStyle: 'short',
  timeStyle: 'short',
});
const instants = fc.date({
  min: new Date('2000-01-01'),
  max: new Date('2060-01-01'),
  noInvalidDate: true,
});

test('agrees with the time-zone database', () => {
  fc.assert(
    fc.property(instants, instant => {
      expect(`${luxembourgDay(instant)} ${luxembourgTime(instant)}`).toBe(
        zoneClock.format(instant),
      );
    }),
    {seed: 1, numRuns: 2_000},
  );
});

test.each([
  ['2027-03-28', '01:59', '2027-03-28T00:59:00.000Z'],
  ['2027-03-28', '03:00', '2027-03-28T01:00:00.000Z'],
  ['2027-10-31', '01:59', '2027-10-30T23:59:00.000Z'],
  ['2027-10-31', '03:00', '2027-10-31T02:00:00.000Z'],
])('%s at %s, beside a clock change, is %s', (day, time, utc) => {
  expect(luxembourgInstant(day, time).toISOString()).toBe(utc);
  expect(luxembourgTime(utc)).toBe(time);
});

test('the year turns at midnight in Luxembourg', () => {
  expect(luxembourgYear('2026-12-31T22:59:59Z')).toBe(2026);
  expect(luxembourgYear('2026-12-31T23:00:00Z')).toBe(2027);
});

test('days are counted across leap days and clock changes', () => {
  expect(addDays('2028-02-28', 30)).toBe('2028-03-29');
  expect(daysBetween('2028-02-28', '2028-03-29')).toBe(30);
  expect(['2027-01-04', '2027-01-10'].map(weekdayOf)).toEqual([1, 7]);
});
