import type {Language} from '@heemfolio/contract';
import {eq} from 'drizzle-orm';
import {users} from '../accounts/tables';
import type {Context} from '../context';
import type {Queryable} from '../database/connect';
import {files, properties} from '../files/tables';
import {defineJob} from '../jobs/jobs';
import type {Notice} from '../texts/notice';
import {outbox} from './tables';

/** A mail that a killed server was sending is retried after `expireInSeconds`. */
export const sendMailJob = defineJob<{mailId: string}>('send-mail', {
  concurrency: 4,
  expireInSeconds: 60,
});

type NewMail = Omit<typeof outbox.$inferInsert, 'id' | 'queuedAt'>;

/** The mails leave if, and only if, `tx` commits. */
export async function queueMails(
  tx: Queryable,
  {jobs, clock}: Pick<Context, 'jobs' | 'clock'>,
  mails: NewMail[],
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

/** Null when the mail has left already, or was erased with its file or account. */
export async function findQueuedMail(db: Queryable, mailId: string) {
  const {addressLine, postcode, locality} = properties;
  const [row] = await db
    .select({
      queued: outbox,
      account: {email: users.email, language: users.language},
      fileNumber: files.fileNumber,
      ownerId: files.ownerId,
      property: {addressLine, postcode, locality},
    })
    .from(outbox)
    .leftJoin(users, eq(users.id, outbox.userId))
    .leftJoin(files, eq(files.id, outbox.fileId))
    .leftJoin(properties, eq(properties.fileId, outbox.fileId))
    .where(eq(outbox.id, mailId));
  const {email, language} = row?.account ?? row?.queued ?? {};
  if (!row || !email || !language) {
    return null;
  }
  const {queued, ownerId, property} = row;
  const fileNumber = row.fileNumber ?? queued.notice.fileNumber;
  return {...queued, fileNumber, ownerId, property, recipient: {email, language}};
}
export type QueuedMail = NonNullable<Awaited<ReturnType<typeof findQueuedMail>>>;
