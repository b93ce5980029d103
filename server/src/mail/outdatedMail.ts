import {isVisitUpcoming} from '@heemfolio/contract';
import {and, eq, inArray, lt, sql} from 'drizzle-orm';
import type {Queryable} from '../database/connect';
import type {NoticeKind} from '../texts/notice';
import type {QueuedMail} from './outbox';
import {outbox} from './tables';

const PROPOSAL_KINDS: NoticeKind[] = ['visit_proposed', 'proposal_withdrawn'];
const VISIT_KINDS: NoticeKind[] = [
  'appointment_confirmed',
  'visit_moved',
  'visit_cancelled',
  'visit_reminder',
];

const SUPERSEDED_KINDS: Partial<Record<NoticeKind, NoticeKind[]>> = {
  visit_proposed: PROPOSAL_KINDS,
  proposal_withdrawn: PROPOSAL_KINDS,
  appointment_confirmed: [...PROPOSAL_KINDS, ...VISIT_KINDS],
  visit_moved: [...PROPOSAL_KINDS, ...VISIT_KINDS],
  visit_cancelled: VISIT_KINDS,
};

/**
 * Retries run in any order, so an earlier mail with an obsolete time could arrive after `sentMail`
 * and look like the current one.
 */
export async function deleteSupersededMails(db: Queryable, sentMail: QueuedMail): Promise<void> {
  const kinds = SUPERSEDED_KINDS[sentMail.notice.kind];
  if (kinds && sentMail.fileId) {
    await db
      .delete(outbox)
      .where(
        and(
          eq(outbox.fileId, sentMail.fileId),
          lt(outbox.queuedAt, sentMail.queuedAt),
          inArray(sql`${outbox.notice} ->> 'kind'`, kinds),
        ),
      );
  }
}

export function isExpiredReminder({notice: {kind, visit}}: QueuedMail, now: Date): boolean {
  return kind === 'visit_reminder' && visit !== undefined && !isVisitUpcoming(visit, now);
}
