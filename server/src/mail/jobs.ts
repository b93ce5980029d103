import {DAY_MS} from '@heemfolio/contract';
import {eq, lt} from 'drizzle-orm';
import {users} from '../accounts/tables';
import type {Context} from '../context';
import {defineJob} from '../jobs/jobs';
import {composeMail} from './composeMail';
import {sendMailJob} from './outbox';
import {outbox} from './tables';

/** Longer than the retries last. */
const GIVE_UP_DAYS = 7;

const sweepOutboxJob = defineJob('sweep-outbox');

async function sendQueuedMail(context: Context, mailId: string): Promise<void> {
  const {db, mailer} = context;
  const [row] = await db
    .select({queued: outbox, account: {email: users.email, language: users.language}})
    .from(outbox)
    .leftJoin(users, eq(users.id, outbox.userId))
    .where(eq(outbox.id, mailId));
  const {email, language} = row?.account ?? row?.queued ?? {};
  // No row: it has left already, or was erased with its file or account.
  if (row && email && language) {
    await mailer.send(await composeMail(context, row.queued, {email, language}));
    await db.delete(outbox).where(eq(outbox.id, mailId));
  }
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
