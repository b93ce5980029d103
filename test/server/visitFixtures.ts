import {randomUUID} from 'node:crypto';
import {luxembourgInstant, type Appointment} from '@heemfolio/contract';
import type {Client} from './support/client';

interface BookingOptions {
  id?: string;
  durationMin?: number;
  proposal?: boolean;
  expectedVersion?: number;
}

/** `localStart` is `YYYY-MM-DD HH:MM` in Luxembourg time. */
export async function bookVisit(
  expert: Client,
  file: {id: string},
  localStart: string,
  options: BookingOptions = {},
): Promise<Appointment> {
  const startsAt = parseLocalTime(localStart).toISOString();
  const {appointment, proposal} = await expert.call('bookVisit', {
    params: {id: file.id},
    body: {id: randomUUID(), startsAt, durationMin: 60, ...options},
  });
  return options.proposal ? proposal! : appointment!;
}

export function parseLocalTime(localTime: string): Date {
  const [day, time] = localTime.split(' ');
  return luxembourgInstant(day, time);
}

export function proposeVisit(expert: Client, file: {id: string}, localStart: string) {
  return bookVisit(expert, file, localStart, {proposal: true});
}

export function cancelVisit(expert: Client, visit: Appointment) {
  return expert.call('cancelVisit', {
    params: {id: visit.fileId},
    body: {id: randomUUID(), appointmentId: visit.id},
  });
}

export function acceptVisit(owner: Client, visit: Appointment) {
  return owner.call('answerVisit', {
    params: {id: visit.fileId},
    body: {id: randomUUID(), appointmentId: visit.id, answer: 'accepted'},
  });
}

/** Offers the morning of `date` instead. */
export function requestOtherTime(owner: Client, visit: Appointment, date: string) {
  return owner.call('answerVisit', {
    params: {id: visit.fileId},
    body: {
      id: randomUUID(),
      appointmentId: visit.id,
      answer: 'other_time',
      slots: [{date, half: 'am'}],
    },
  });
}
