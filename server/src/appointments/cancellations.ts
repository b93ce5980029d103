import {eq} from 'drizzle-orm';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import type {FileHead} from '../files/findFile';
import {announce} from '../notifications/announce';
import {notifyDisplacedExpert} from './notifyDisplacedExpert';
import {appointments} from './tables';
import {calendarEvent, findUpcomingVisit, isVisit} from './visits';

/** Deletes the file's visit and proposal, and notifies the owner if the visit was upcoming. */
export async function cancelAllVisits(
  tx: Transaction,
  context: Context,
  file: FileHead,
): Promise<void> {
  const deletedRows = await tx
    .delete(appointments)
    .where(eq(appointments.fileId, file.id))
    .returning();
  const upcomingVisit = findUpcomingVisit(deletedRows, context.clock.now());
  if (upcomingVisit) {
    await announce(tx, context, calendarEvent('visit_cancelled', file, upcomingVisit));
  }
}

/** Cancels the confirmed visit on behalf of `expertId`, unless it has already started. */
export async function cancelUpcomingVisit(
  tx: Transaction,
  context: Context,
  file: FileHead,
  expertId: string,
): Promise<void> {
  const rows = await tx.select().from(appointments).where(eq(appointments.fileId, file.id));
  const visit = findUpcomingVisit(rows, context.clock.now());
  if (visit) {
    await tx.delete(appointments).where(isVisit(visit));
    await announce(tx, context, calendarEvent('visit_cancelled', file, visit));
    await notifyDisplacedExpert(tx, context, [visit], expertId);
  }
}

export async function withdrawProposal(tx: Transaction, fileId: string): Promise<void> {
  await tx.delete(appointments).where(isVisit({fileId, state: 'proposed'}));
}
