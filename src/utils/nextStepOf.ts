import type {Appointment, OwnerFile} from '@heemfolio/contract';
import {visitEnd} from './visitTimes';

export type NextStep =
  'review' | 'appointment' | 'answer' | 'visit' | 'report' | 'questions' | 'nothing';

export function isVisitOver(visit: Appointment, now: number): boolean {
  return visitEnd(visit) < now;
}

/** What the owner is waiting for; nothing follows a deletion request. */
export function nextStepOf(
  {status, appointment, proposal}: Pick<OwnerFile, 'status' | 'appointment' | 'proposal'>,
  now: number,
): NextStep | undefined {
  switch (status) {
    case 'received':
      return 'review';
    case 'in_progress':
    case 'appointment_confirmed':
      if (proposal && proposal.ownerAnswer === null && Date.parse(proposal.startsAt) > now) {
        return 'answer';
      }
      if (!appointment || appointment.ownerAnswer === 'other_time') {
        return 'appointment';
      }
      return isVisitOver(appointment, now) ? 'report' : 'visit';
    case 'report_ready':
      return 'questions';
    case 'closed':
      return 'nothing';
    default:
      return undefined;
  }
}
