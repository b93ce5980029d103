import type {Language} from '@heemfolio/contract';
import type {Context} from '../context';
import type {Queryable} from '../database/connect';
import {defineJob} from '../jobs/jobs';
import type {Notice} from '../texts/notice';
import {outbox} from './tables';

export const sendMailJob = defineJob<{mailId: string}>('send-mail', {concurrency: 4});

type QueuedMail = Omit<typeof outbox.$inferInsert, 'id' | 'queuedAt'>;

/** The mails leave if, and only if, `tx` commits. */
export async function queueMails(
  tx: Queryable,
  {jobs, clock}: Pick<Context, 'jobs' | 'clock'>,
  mails: QueuedMail[],
): Promise<void> {
  const payloads = await tx
    .insert(outbox)
    .values(mails.map(mail => ({...mail, queuedAt: clock.now()})))
    .returning({mailId: outbox.id});
  await jobs.enqueueAll(tx, sendMailJob, payloads);
}

/** Give an address instead of an `id` only when the account is about to be erased. */
export function queueMail(
  tx: Queryable,
  context: Pick<Context, 'jobs' | 'clock'>,
  recipient: {id: string} | {email: string; language: Language},
  notice: Notice,
): Promise<void> {
  const to =
    'id' in recipient
      ? {userId: recipient.id}
      : {email: recipient.email, language: recipient.language};
  return queueMails(tx, context, [{...to, notice}]);
}
