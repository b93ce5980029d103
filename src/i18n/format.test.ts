import {expect, test} from 'vitest';
import {i18n} from '.';
import {createFormat} from './format';

const format = createFormat(i18n.getFixedT('en'));
const NOW = '2027-01-09T12:00:00Z';
const AFTER_LUXEMBOURG_MIDNIGHT = '2027-01-08T23:30:00Z';

test.each([
  [AFTER_LUXEMBOURG_MIDNIGHT, 'Today'],
  ['2027-01-08T22:30:00Z', 'Yesterday'],
  ['2027-01-02T12:00:00Z', '2 Jan'],
  ['2026-12-31T12:00:00Z', '31 December 2026'],
])('recentDay formats %s as "%s"', (instant, expected) => {
  expect(format.recentDay(instant, NOW)).toBe(expected);
});

test('recent adds the time to today', () => {
  expect(format.recent(AFTER_LUXEMBOURG_MIDNIGHT, NOW)).toBe('Today, 00:30');
});

test.each([
  [AFTER_LUXEMBOURG_MIDNIGHT, '00:30'],
  ['2027-01-08T22:30:00Z', 'Yesterday'],
])('timeOrDay formats %s as "%s"', (instant, expected) => {
  expect(format.timeOrDay(instant, NOW)).toBe(expected);
});
