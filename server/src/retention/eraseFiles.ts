import {and, eq, inArray, isNull, type SQL} from 'drizzle-orm';
import pLimit from 'p-limit';
import {users} from '../accounts/tables';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import {files} from '../files/tables';
import {queueMails} from '../mail/outbox';
import {BATCH_SIZE, inBatches} from './batches';
import {writeLedger} from './ledger';

const REMOVAL_CONCURRENCY = 4;

async function removeMedia({storage}: Context, fileIds: string[]): Promise<void> {
  const limit = pLimit(REMOVAL_CONCURRENCY);
  await Promise.all(fileIds.map(fileId => limit(() => storage.removeFolder(fileId))));
}

/** `tx` commits after the media is removed, so the next run completes a batch that a crash interrupts. */
async function eraseBatch(tx: Transaction, context: Context, conditions: SQL[]): Promise<number> {
  const batch = await tx
    .select({id: files.id, status: files.status, fileNumber: files.fileNumber, userId: users.id})
    .from(files)
    .leftJoin(users, and(eq(users.id, files.ownerId), isNull(users.deletedAt)))
    .where(and(...conditions))
    .orderBy(files.eraseAt)
    .limit(BATCH_SIZE)
    .for('update', {of: files});
  if (batch.length === 0) {
    return 0;
  }

  const ids = batch.map(file => file.id);
  await writeLedger(context, 'files', ids);
  await Promise.all([removeMedia(context, ids), tx.delete(files).where(inArray(files.id, ids))]);

  const confirmations = batch
    .filter(file => file.status === 'deletion_requested' && file.userId !== null)
    .map(({userId, fileNumber}) => ({userId, notice: {kind: 'file_erased' as const, fileNumber}}));
  if (confirmations.length > 0) {
    await queueMails(tx, context, confirmations);
  }
  return ids.length;
}

/** Erases the files that meet every condition, with their media, and gives their number. */
export function eraseFiles(context: Context, ...which: [SQL, ...SQL[]]): Promise<number> {
  return inBatches(context, () => context.db.transaction(tx => eraseBatch(tx, context, which)));
}
