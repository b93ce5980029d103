import {and, eq, notInArray} from 'drizzle-orm';
import {endSessionsOf} from '../auth/sessions';
import {passkeys} from '../auth/tables';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import {markForDeletion} from '../files/deletion';
import {files} from '../files/tables';
import {announce} from '../notifications/announce';
import {discardDrafts} from '../retention/discardDrafts';
import {queueLedgerEntry} from '../retention/ledger';
import {users} from './tables';

/** Marks the submitted files of `ownerId` for deletion, and returns their ids. */
async function withdrawFiles(
  tx: Transaction,
  context: Context,
  ownerId: string,
  requestedAt: Date,
): Promise<string[]> {
  const submittedFiles = await tx
    .select()
    .from(files)
    .where(
      and(eq(files.ownerId, ownerId), notInArray(files.status, ['draft', 'deletion_requested'])),
    )
    .orderBy(files.id)
    .for('update');
  for (const file of submittedFiles) {
    await markForDeletion(tx, context, file, requestedAt);
  }
  return submittedFiles.map(file => file.id);
}

async function announceWithdrawals(tx: Transaction, context: Context, fileIds: string[]) {
  for (const fileId of fileIds) {
    await announce(tx, context, {kind: 'deletion_requested', fileId});
  }
}

/** Ends the account's access, withdraws its submitted files and returns their ids. */
export async function deactivateAccount(
  tx: Transaction,
  context: Context,
  userId: string,
  deletedAt: Date,
): Promise<string[]> {
  const fileIds = await withdrawFiles(tx, context, userId, deletedAt);
  await tx.delete(passkeys).where(eq(passkeys.userId, userId));
  await tx.update(users).set({deletedAt, name: null, phone: null}).where(eq(users.id, userId));
  await endSessionsOf(tx, context, userId);
  return fileIds;
}

/** Closes the account at once. Its address stays until its files are erased, for the last mail. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const now = context.clock.now();
  await context.db.transaction(async tx => {
    const fileIds = await deactivateAccount(tx, context, userId, now);
    await announceWithdrawals(tx, context, fileIds);
    await queueLedgerEntry(tx, context, 'account-request', [userId]);
  });
  await discardDrafts(context, eq(files.ownerId, userId));
  // A concurrent submission is a draft to the first step and a submitted file to the second.
  await context.db.transaction(async tx => {
    const fileIds = await withdrawFiles(tx, context, userId, now);
    await announceWithdrawals(tx, context, fileIds);
  });
}
