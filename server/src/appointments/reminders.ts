import {addDays, isVisitUpcoming, luxembourgDay, luxembourgInstant} from '@heemfolio/contract';
import {and, eq, lte} from 'drizzle-orm';
import type {Context} from '../context';
import {files} from '../files/tables';
import {defineJob} from '../jobs/jobs';
import {announce} from '../notifications/announce';
import {appointments} from './tables';
import {timeOf} from './visits';

const REMINDER_TIME = '10:00';

const remindJob = defineJob('remind-of-visits');

/** Null for a visit set after that time, whose own mail is fresh enough. */
export function reminderTimeFor(startsAt: Date, now: Date): Date | null {
  const remindAt = luxembourgInstant(addDays(luxembourgDay(startsAt), -1), REMINDER_TIME);
  return remindAt > now ? remindAt : null;
}

function remind(context: Context, fileId: string, now: Date): Promise<void> {
  return context.db.transaction(async tx => {
    await tx.select({id: files.id}).from(files).where(eq(files.id, fileId)).for('no key update');
    const [visit] = await tx
      .update(appointments)
      .set({remindAt: null})
      .where(and(eq(appointments.fileId, fileId), lte(appointments.remindAt, now)))
      .returning();
    if (visit && isVisitUpcoming(visit, now) && visit.ownerAnswer !== 'other_time') {
      await announce(tx, context, {kind: 'visit_reminder', fileId, visit: timeOf(visit)});
    }
  });
}

export async function sendDueReminders(context: Context): Promise<void> {
  const now = context.clock.now();
  const due = await context.db
    .select({fileId: appointments.fileId})
    .from(appointments)
    .where(lte(appointments.remindAt, now));
  for (const {fileId} of due) {
    await remind(context, fileId, now);
  }
}

export async function startAppointmentJobs(context: Context): Promise<void> {
  await context.jobs.work(remindJob, () => sendDueReminders(context));
  // Every waking hour, to catch up after downtime.
  await context.jobs.schedule(remindJob, '1 7-21 * * *');
}
