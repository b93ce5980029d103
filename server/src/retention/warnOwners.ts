import {DAY_MS, RETENTION} from '@heemfolio/contract';
import {and, inArray, isNull, lte, ne} from 'drizzle-orm';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import {files} from '../files/tables';
import {announce} from '../notifications/announce';
import {BATCH_SIZE, inBatches} from './batches';

async function warnBatch(tx: Transaction, context: Context, now: Date): Promise<number> {
  const soon = new Date(now.getTime() + RETENTION.warningDays * DAY_MS);
  const batch = await tx
    .select({id: files.id})
    .from(files)
    .where(
      and(
        lte(files.eraseAt, soon),
        isNull(files.erasureWarnedAt),
        ne(files.status, 'deletion_requested'),
      ),
    )
    .orderBy(files.eraseAt)
    .limit(BATCH_SIZE)
    .for('update');
  const ids = batch.map(file => file.id);
  await tx.update(files).set({erasureWarnedAt: now}).where(inArray(files.id, ids));
  for (const fileId of ids) {
    await announce(tx, context, {kind: 'erasure_warning', fileId});
  }
  return ids.length;
}

/** Tells each owner, once, that a file's 24 months are about to end. */
export function warnOwners(context: Context, now: Date): Promise<number> {
  return inBatches(context, () => context.db.transaction(tx => warnBatch(tx, context, now)));
}
