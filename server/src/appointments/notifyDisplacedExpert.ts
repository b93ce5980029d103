import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import {announce} from '../notifications/announce';
import type {AppointmentRow} from './tables';
import {findUpcomingVisit, timeOf} from './visits';

/**
 * Notifies the expert whose upcoming visit is among `deletedRows`, unless that expert is
 * `informedExpertId`, who made the change or receives its own notification.
 */
export async function notifyDisplacedExpert(
  tx: Transaction,
  context: Context,
  deletedRows: AppointmentRow[],
  informedExpertId: string,
): Promise<void> {
  const visit = findUpcomingVisit(deletedRows, context.clock.now());
  if (visit && visit.expertId !== informedExpertId) {
    await announce(tx, context, {
      kind: 'visit_removed',
      fileId: visit.fileId,
      visit: timeOf(visit),
      visitorId: visit.expertId,
    });
  }
}
