import {Refusal, isVisitUpcoming} from '@heemfolio/contract';
import {and, eq, sql} from 'drizzle-orm';
import type {Transaction} from '../database/connect';
import type {FileEvent} from '../notifications/announce';
import type {VisitTime} from '../texts/formats';
import {appointments, type AppointmentRow} from './tables';

type Timed = Pick<AppointmentRow, 'startsAt' | 'durationMin'>;

export function timeOf({startsAt, durationMin}: Timed): VisitTime {
  return {startsAt: startsAt.toISOString(), durationMin};
}

export function isVisit({fileId, state}: Pick<AppointmentRow, 'fileId' | 'state'>) {
  return and(eq(appointments.fileId, fileId), eq(appointments.state, state));
}

export function findUpcomingVisit(rows: AppointmentRow[], now: Date): AppointmentRow | undefined {
  return rows.find(row => row.state === 'confirmed' && isVisitUpcoming(row, now));
}

/** Racing bookings would deadlock on the exclusion constraint, so those of one expert take turns. */
export async function lockCalendar(tx: Transaction, expertId: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${expertId}, 0))`);
}

/** Refuses a visit or proposal that has been moved or cancelled since the phone saw it. */
export async function standingVisit(
  tx: Transaction,
  fileId: string,
  appointmentId: string,
): Promise<AppointmentRow> {
  const [visit] = await tx
    .select()
    .from(appointments)
    .where(and(eq(appointments.fileId, fileId), eq(appointments.id, appointmentId)));
  if (!visit) {
    throw new Refusal('appointment_changed');
  }
  return visit;
}

export function confirmationKind(replaced: AppointmentRow[], {startsAt}: Timed) {
  const isMove = replaced.some(
    earlier => earlier.state === 'confirmed' && earlier.startsAt.getTime() !== startsAt.getTime(),
  );
  return isMove ? 'visit_moved' : 'appointment_confirmed';
}

/** The file's version rises with every change, which is all that calendars ask of a sequence. */
export function calendarEvent(
  kind: 'appointment_confirmed' | 'visit_moved' | 'visit_cancelled',
  file: {id: string; version: number},
  visit: Timed,
): FileEvent {
  return {kind, fileId: file.id, visit: timeOf(visit), calendarSequence: file.version};
}
