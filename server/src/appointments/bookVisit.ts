import {MINUTE_MS, Refusal, refuseFaults, visitFaults} from '@heemfolio/contract';
import {eq} from 'drizzle-orm';
import pg from 'pg';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import {changeFile} from '../files/changeFile';
import type {Call, JsonText} from '../http/handlers';
import {withdrawProposal} from './cancellations';
import {notifyDisplacedExpert} from './notifyDisplacedExpert';
import {reminderTimeFor} from './reminders';
import {NO_OVERLAP_CONSTRAINT, appointments} from './tables';
import {calendarEvent, confirmationKind, lockCalendar, timeOf} from './visits';

async function holdTime(tx: Transaction, visit: typeof appointments.$inferInsert): Promise<void> {
  try {
    await tx.insert(appointments).values(visit);
  } catch (error) {
    const {cause} = error as Error;
    const overlaps =
      cause instanceof pg.DatabaseError && cause.constraint === NO_OVERLAP_CONSTRAINT;
    throw overlaps ? new Refusal('appointment_overlap') : error;
  }
}

/** A proposal replaces the one before and leaves the visit standing; a confirmation replaces both. */
export function bookVisit(
  context: Context,
  {viewer, params, body}: Call<'bookVisit'>,
): Promise<JsonText> {
  const fileId = params.id;
  const {id, durationMin} = body;
  const startsAt = new Date(body.startsAt);
  const endsAt = new Date(startsAt.getTime() + durationMin * MINUTE_MS);
  const visit = {id, fileId, expertId: viewer.id, startsAt, endsAt, durationMin};
  const action = body.proposal ? 'proposeVisit' : 'confirmVisit';
  const set = {declinedProposalAt: null};

  return changeFile(context, {...body, viewer, fileId, action}, async (tx, file, now) => {
    refuseFaults(visitFaults(startsAt, now));
    await lockCalendar(tx, viewer.id);

    if (body.proposal) {
      await withdrawProposal(tx, fileId);
      await holdTime(tx, {...visit, state: 'proposed'});
      return {set, announcement: {kind: 'visit_proposed', fileId, visit: timeOf(visit)}};
    }
    const deletedRows = await tx
      .delete(appointments)
      .where(eq(appointments.fileId, fileId))
      .returning();
    await holdTime(tx, {...visit, state: 'confirmed', remindAt: reminderTimeFor(startsAt, now)});
    await notifyDisplacedExpert(tx, context, deletedRows, viewer.id);
    return {set, announcement: calendarEvent(confirmationKind(deletedRows, visit), file, visit)};
  });
}
