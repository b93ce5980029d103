import {and, eq, inArray, notExists, type SQL} from 'drizzle-orm';
import {users} from '../accounts/tables';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import {files} from '../files/tables';
import {queueMails} from '../mail/outbox';
import {BATCH_SIZE, inBatches} from './batches';
import {writeLedger} from './ledger';

async function eraseBatch(tx: Transaction, context: Context, which: SQL): Promise<number> {
  const ownFiles = tx.select({id: files.id}).from(files).where(eq(files.ownerId, users.id));
  const batch = await tx
    .select()
    .from(users)
    .where(and(which, notExists(ownFiles)))
    .limit(BATCH_SIZE)
    .for('update');
  if (batch.length === 0) {
    return 0;
  }

  const ids = batch.map(user => user.id);
  await writeLedger(context, 'accounts', ids);

  const confirmations = batch
    .filter(user => user.deletedAt !== null)
    .map(({email, language}) => ({email, language, notice: {kind: 'account_erased' as const}}));
  if (confirmations.length > 0) {
    await queueMails(tx, context, confirmations);
  }
  await tx.delete(users).where(inArray(users.id, ids));
  return ids.length;
}

/** Erases the matching accounts that have no file left, and gives their number. */
export function eraseAccounts(context: Context, which: SQL): Promise<number> {
  return inBatches(context, () => context.db.transaction(tx => eraseBatch(tx, context, which)));
}
