import {Refusal, isVisitUpcoming} from '@heemfolio/contract';
import {and, eq} from 'drizzle-orm';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import {replaceSlots} from '../files/availability';
import {changeFile} from '../files/changeFile';
import type {FileHead} from '../files/findFile';
import type {Call, JsonText} from '../http/handlers';
import {announce} from '../notifications/announce';
import {withdrawProposal} from './cancellations';
import {notifyDisplacedExpert} from './notifyDisplacedExpert';
import {reminderTimeFor} from './reminders';
import {appointments, type AppointmentRow} from './tables';
import {
  calendarEvent,
  confirmationKind,
  isVisit,
  lockCalendar,
  standingVisit,
  timeOf,
} from './visits';

/** The proposal becomes the visit, in the name of the expert who made it. */
async function confirmProposal(
  tx: Transaction,
  context: Context,
  file: FileHead,
  proposal: AppointmentRow,
): Promise<void> {
  const remindAt = reminderTimeFor(proposal.startsAt, context.clock.now());
  const deletedRows = await tx
    .delete(appointments)
    .where(isVisit({fileId: file.id, state: 'confirmed'}))
    .returning();
  await tx
    .update(appointments)
    .set({state: 'confirmed', ownerAnswer: 'accepted', remindAt})
    .where(isVisit(proposal));
  await announce(
    tx,
    context,
    calendarEvent(confirmationKind(deletedRows, proposal), file, proposal),
  );
  await notifyDisplacedExpert(tx, context, deletedRows, proposal.expertId);
}

/** A confirmed visit stands until the expert moves or cancels it, whatever the owner answers. */
export function answerVisit(
  context: Context,
  {viewer, params, body}: Call<'answerVisit'>,
): Promise<JsonText> {
  const fileId = params.id;

  async function action(tx: Transaction) {
    const isProposal = await tx.$count(
      appointments,
      and(isVisit({fileId, state: 'proposed'}), eq(appointments.id, body.appointmentId)),
    );
    return isProposal && body.answer === 'accepted' ? 'acceptProposal' : 'answerVisit';
  }

  return changeFile(context, {id: body.id, viewer, fileId, action}, async (tx, file, now) => {
    const visit = await standingVisit(tx, fileId, body.appointmentId);
    if (body.answer === 'other_time') {
      await replaceSlots(tx, fileId, body.slots, now);
    } else if (!isVisitUpcoming(visit, now)) {
      throw new Refusal('appointment_changed');
    }

    await lockCalendar(tx, visit.expertId);
    if (visit.state === 'confirmed') {
      await tx.update(appointments).set({ownerAnswer: body.answer}).where(isVisit(visit));
    } else if (body.answer === 'accepted') {
      await confirmProposal(tx, context, file, visit);
    } else {
      await withdrawProposal(tx, fileId);
    }

    const kind = body.answer === 'accepted' ? 'visit_accepted' : 'other_time_asked';
    const isDeclinedProposal = visit.state === 'proposed' && body.answer === 'other_time';
    return {
      set: {declinedProposalAt: isDeclinedProposal ? visit.startsAt : null},
      news: 'answer',
      announcement: {kind, fileId, visit: timeOf(visit), visitorId: visit.expertId},
    };
  });
}
