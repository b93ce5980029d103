import {DAY_MS} from '@heemfolio/contract';
import {eq, lt} from 'drizzle-orm';
import type {Context} from '../context';
import {defineJob} from '../jobs/jobs';
import {composeMail} from './composeMail';
import {findQueuedMail, sendMailJob} from './outbox';
import {deleteSupersededMails, isExpiredReminder} from './outdatedMail';
import {outbox} from './tables';

/** Longer than the retries last. */
const GIVE_UP_DAYS = 7;

const sweepOutboxJob = defineJob('sweep-outbox');

async function sendQueuedMail(context: Context, mailId: string): Promise<void> {
  const mail = await findQueuedMail(context.db, mailId);
  if (!mail) {
    return;
  }
  if (!isExpiredReminder(mail, context.clock.now())) {
    await context.mailer.send(await composeMail(context, mail));
  }
  await deleteSupersededMails(context.db, mail);
  await context.db.delete(outbox).where(eq(outbox.id, mailId));
}

/** An address that no mail server accepts must not stay for ever. */
export async function dropUndeliverableMail({db, clock, logger}: Context): Promise<void> {
  const oldest = new Date(clock.now().getTime() - GIVE_UP_DAYS * DAY_MS);
  const {rowCount} = await db.delete(outbox).where(lt(outbox.queuedAt, oldest));
  if (rowCount) {
    logger.error({count: rowCount}, 'Gave up on mail that could not be sent');
  }
}

export async function startMailJobs(context: Context): Promise<void> {
  await context.jobs.work(sendMailJob, ({mailId}) => sendQueuedMail(context, mailId));
  await context.jobs.work(sweepOutboxJob, () => dropUndeliverableMail(context));
  await context.jobs.schedule(sweepOutboxJob, '30 4 * * *');
}
