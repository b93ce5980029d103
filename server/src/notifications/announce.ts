import {luxembourgDay, type Role} from '@heemfolio/contract';
import {sql} from 'drizzle-orm';
import {users} from '../accounts/tables';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import {pick, selectAs} from '../files/json';
import {statement} from '../files/statement';
import {files} from '../files/tables';
import {queueMails} from '../mail/outbox';
import type {Notice, NoticeKind} from '../texts/notice';
import {sendPushes, type Push} from './push';

interface Audiences {
  owner?: NoticeKind;
  experts?: NoticeKind;
  /** Every expert, even when the file has an assignee. */
  allExperts?: NoticeKind;
  /** Only the expert identified by the event's `visitorId`. */
  visitor?: NoticeKind;
}

/** What each side is told when something happens to a file. */
const EVENTS = {
  received: {owner: 'received', experts: 'new_file'},
  in_progress: {owner: 'in_progress'},
  report_ready: {owner: 'report_ready'},
  report_replaced: {owner: 'report_replaced'},
  closed: {owner: 'closed'},
  // Any expert may have downloaded a copy.
  deletion_requested: {owner: 'deletion_requested', allExperts: 'file_withdrawn'},
  erasure_warning: {owner: 'erasure_warning'},
  document_requested: {owner: 'document_requested'},
  document_rejected: {owner: 'document_rejected'},
  document_added: {experts: 'document_added'},
  message_from_expert: {owner: 'message_from_expert'},
  message_from_owner: {experts: 'message_from_owner'},
  slots_changed: {experts: 'slots_changed'},
  visit_proposed: {owner: 'visit_proposed'},
  proposal_withdrawn: {owner: 'proposal_withdrawn'},
  appointment_confirmed: {owner: 'appointment_confirmed'},
  visit_moved: {owner: 'visit_moved'},
  visit_cancelled: {owner: 'visit_cancelled'},
  visit_removed: {visitor: 'visit_removed'},
  visit_reminder: {owner: 'visit_reminder'},
  visit_accepted: {experts: 'visit_accepted'},
  other_time_asked: {experts: 'other_time_asked'},
} satisfies Record<string, Audiences>;

export interface FileEvent extends Omit<Notice, 'kind' | 'fileNumber' | 'day'> {
  kind: keyof typeof EVENTS;
  fileId: string;
  /** The expert whose visit it is, who hears of it even after a colleague took the file over. */
  visitorId?: string;
}

interface Candidate {
  id: string;
  role: Role;
  assigneeId: string | null;
  submittedAt: string | null;
  eraseAt: string | null;
}

/** The file's owner and every expert. */
const findCandidates = statement<{fileId: string}, Candidate>('find_candidates', () =>
  selectAs(
    {...pick(users, 'id', 'role'), ...pick(files, 'assigneeId', 'submittedAt', 'eraseAt')},
    sql`from ${files} join ${users} on ${users.id} = ${files.ownerId} or ${users.role} = 'expert'
      where ${files.id} = ${sql.placeholder('fileId')} and ${users.deletedAt} is null`,
  ),
);

async function buildNotices(
  tx: Transaction,
  {kind: eventKind, fileId, visitorId, ...details}: FileEvent,
): Promise<Push[]> {
  const audiences: Audiences = EVENTS[eventKind];
  const candidates = await findCandidates(tx, {fileId});
  const assignee = candidates.find(user => user.id === user.assigneeId && user.role === 'expert');
  // A submission is announced before `submittedAt` is written.
  const isSubmitted = eventKind === 'received' || candidates.some(row => row.submittedAt !== null);

  function getNoticeKind(userId: string, role: Role): NoticeKind | undefined {
    if (role === 'owner') {
      return audiences.owner;
    }
    if (!isSubmitted) {
      return undefined;
    }
    if (audiences.allExperts) {
      return audiences.allExperts;
    }
    if (userId === visitorId) {
      return audiences.visitor ?? audiences.experts;
    }
    return !assignee || userId === assignee.id ? audiences.experts : undefined;
  }

  return candidates.flatMap(({id: userId, role, eraseAt}) => {
    const kind = getNoticeKind(userId, role);
    const day = kind === 'erasure_warning' && eraseAt ? luxembourgDay(eraseAt) : undefined;
    return kind ? [{userId, fileId, notice: {...details, kind, day}}] : [];
  });
}

/**
 * Writes push and mail in the transaction that causes them. Experts' news goes to the file's
 * assignee, or to all of them while it has none.
 */
export async function announce(tx: Transaction, context: Context, event: FileEvent): Promise<void> {
  const notices = await buildNotices(tx, event);
  if (notices.length === 0) {
    return;
  }
  await queueMails(tx, context, notices);
  // Under a savepoint, so that a failed push stops neither the mail nor the change.
  await tx
    .transaction(savepoint => sendPushes(savepoint, context, notices))
    .catch((err: unknown) => context.logger.error({err}, 'Could not send a push'));
}
