import type {Context} from '../context';
import {changeFile} from '../files/changeFile';
import type {Call, JsonText} from '../http/handlers';
import {notifyDisplacedExpert} from './notifyDisplacedExpert';
import {appointments} from './tables';
import {calendarEvent, isVisit, standingVisit, timeOf} from './visits';

export function cancelVisit(
  context: Context,
  {viewer, params, body}: Call<'cancelVisit'>,
): Promise<JsonText> {
  const fileId = params.id;
  return changeFile(context, {...body, viewer, fileId, action: 'cancelVisit'}, async (tx, file) => {
    const visit = await standingVisit(tx, fileId, body.appointmentId);
    await tx.delete(appointments).where(isVisit(visit));
    await notifyDisplacedExpert(tx, context, [visit], viewer.id);
    return {
      announcement:
        visit.state === 'confirmed'
          ? calendarEvent('visit_cancelled', file, visit)
          : {kind: 'proposal_withdrawn', fileId, visit: timeOf(visit)},
    };
  });
}
