import {Refusal} from '@heemfolio/contract';
import {and, eq} from 'drizzle-orm';
import type {Transaction} from '../database/connect';
import type {VisitTime} from '../texts/formats';
import {appointments, type AppointmentRow} from './tables';

export function timeOf({
  startsAt,
  durationMin,
}: Pick<AppointmentRow, 'startsAt' | 'durationMin'>): VisitTime {
  return {startsAt: startsAt.toISOString(), durationMin};
}

export function isVisit({fileId, state}: Pick<AppointmentRow, 'fileId' | 'state'>) {
  return and(eq(appointments.fileId, fileId), eq(appointments.state, state));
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
