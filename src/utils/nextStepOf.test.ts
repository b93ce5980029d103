import {HOUR_MS, type Appointment, type OwnerFile} from '@heemfolio/contract';
import {expect, test} from 'vitest';
import {nextStepOf, type NextStep} from './nextStepOf';

const NOW = Date.parse('2027-03-15T09:00:00Z');

function createVisit(hoursAhead: number, ownerAnswer: Appointment['ownerAnswer'] = null) {
  const startsAt = new Date(NOW + hoursAhead * HOUR_MS).toISOString();
  return {startsAt, durationMin: 90, ownerAnswer} as Appointment;
}

test.for<[string, NextStep | undefined, Partial<OwnerFile>]>([
  ['a received file', 'review', {status: 'received'}],
  ['a started file', 'appointment', {status: 'in_progress'}],
  ['an open proposal', 'answer', {status: 'in_progress', proposal: createVisit(24)}],
  ['an expired proposal', 'appointment', {status: 'in_progress', proposal: createVisit(-1)}],
  ['a confirmed visit', 'visit', {appointment: createVisit(24)}],
  ['a visit under way', 'visit', {appointment: createVisit(-1)}],
  ['a declined visit', 'appointment', {appointment: createVisit(24, 'other_time')}],
  ['a cancelled visit', 'appointment', {}],
  ['a finished visit', 'report', {appointment: createVisit(-2)}],
  ['a published report', 'questions', {status: 'report_ready'}],
  ['a closed file', 'nothing', {status: 'closed'}],
  ['a deletion request', undefined, {status: 'deletion_requested'}],
])('the next step after %s is %s', ([, expected, overrides]) => {
  const file = {status: 'appointment_confirmed', appointment: null, proposal: null} as const;
  expect(nextStepOf({...file, ...overrides}, NOW)).toBe(expected);
});
