import {daysBetween, slotFaults, weekdayOf} from '@heemfolio/contract';
import fc from 'fast-check';
import {afterEach, expect, test, vi} from 'vitest';
import {openSlots, slotWeeks} from './slotCalendar';

const dayInLuxembourg = new Intl.DateTimeFormat('sv', {timeZone: 'Europe/Luxembourg'});

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['America/Vancouver', 480],
  ['Pacific/Kiritimati', -840],
  ['Europe/Lisbon', 0],
])('a phone in %s offers the 30 days that the server accepts', (zone, winterOffset) => {
  vi.stubEnv('TZ', zone);
  expect(new Date('2027-01-15').getTimezoneOffset()).toBe(winterOffset);
  fc.assert(
    fc.property(fc.integer({min: Date.parse('2027-01-01'), max: Date.parse('2031-01-01')}), now => {
      const weeks = slotWeeks(now);
      const today = dayInLuxembourg.format(now);
      const slots = weeks.flat().map(date => ({date, half: 'am' as const}));
      expect(weeks.flat().map(day => daysBetween(today, day))).toEqual(
        Array.from({length: 30}, (_, index) => index + 1),
      );
      expect(
        weeks.slice(1).every(week => week.every((day, index) => weekdayOf(day) === index + 1)),
      ).toBe(true);
      expect(slotFaults(slots, now)).toEqual([]);
      expect(openSlots(slots, now)).toEqual(slots);
    }),
    {seed: 1504, numRuns: 200},
  );
});

test('a morning is over at noon in Luxembourg', () => {
  const [morning, afternoon] = (['am', 'pm'] as const).map(half => ({date: '2027-03-28', half}));
  expect(openSlots([afternoon!, morning!], '2027-03-28T09:59:00Z')).toEqual([morning, afternoon]);
  expect(openSlots([afternoon!, morning!], '2027-03-28T10:00:00Z')).toEqual([afternoon]);
});
