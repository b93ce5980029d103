import {SUBMITTED_STATUSES, type InboxCounts} from '@heemfolio/contract';
import {eq} from 'drizzle-orm';
import type {Context} from '../context';
import type {Handlers} from '../http/handlers';
import {listFiles} from './listFiles';
import {inboxCounts} from './tables';

export function inboxRoutes(context: Context) {
  return {
    listFiles: call => listFiles(context, call),

    async countInbox({viewer, query}) {
      const counts = await context.db
        .select()
        .from(inboxCounts)
        .where(query.scope === 'mine' ? eq(inboxCounts.assigneeId, viewer.id) : undefined);
      const totals = SUBMITTED_STATUSES.map(status => [
        status,
        counts.reduce((sum, count) => sum + (count.status === status ? count.total : 0), 0),
      ]);
      return Object.fromEntries(totals) as InboxCounts;
    },
  } satisfies Partial<Handlers>;
}
