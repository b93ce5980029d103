import type {Appointment, ValuationFile} from '@heemfolio/contract';
import type {TFunction} from 'i18next';
import {z} from 'zod';
import type {Calendar, CalendarOutcome} from '../device/calendar';
import {createFormat} from '../i18n/format';
import {takeTurns} from '../utils/takeTurns';
import {visitEnd} from '../utils/visitTimes';
import type {Records} from './records';

const entrySchema = z.object({eventId: z.string(), startsAt: z.string(), durationMin: z.number()});

/** One calendar event for each file, which follows the visit. Others may see it, so it never states the reason. */
export function createVisitCalendar(calendar: Calendar, records: Records, t: TFunction) {
  const inTurn = takeTurns();

  async function save(
    file: ValuationFile,
    {startsAt, durationMin}: Appointment,
    eventId?: string,
  ): Promise<CalendarOutcome> {
    const {property} = file;
    const result = await calendar.save(
      {
        title: t('owner.calendar.title'),
        location: property ? `${property.addressLine}, ${createFormat(t).town(property)}` : '',
        notes: file.fileNumber ?? '',
        startsAt: new Date(startsAt),
        endsAt: new Date(visitEnd({startsAt, durationMin})),
      },
      eventId,
    );
    if (result.outcome === 'saved') {
      await records.write(file.id, {eventId: result.eventId, startsAt, durationMin});
    }
    return result;
  }

  /** Moves or removes an event that the owner added; a null file is an erased one. */
  const follow = (fileId: string, file: ValuationFile | null) =>
    inTurn(async () => {
      const entry = await records.read(fileId, entrySchema);
      if (!entry) {
        return;
      }
      const visit = file?.appointment;
      if (!visit) {
        await calendar.remove(entry.eventId);
        await records.remove(fileId);
        return;
      }
      const isMoved = visit.startsAt !== entry.startsAt || visit.durationMin !== entry.durationMin;
      // `save` would recreate an event that the owner deleted, or prompt for a revoked permission.
      if (isMoved && (await calendar.hasEvent(entry.eventId))) {
        await save(file, visit, entry.eventId);
      }
    });

  return {
    follow,

    add: (file: ValuationFile, visit: Appointment) =>
      inTurn(async () => save(file, visit, (await records.read(file.id, entrySchema))?.eventId)),

    async removeAll(): Promise<void> {
      await Promise.all((await records.keys()).map(fileId => follow(fileId, null)));
    },
  };
}
