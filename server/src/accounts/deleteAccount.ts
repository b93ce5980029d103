import {and, eq, notInArray} from 'drizzle-orm';
import {endSessionsOf} from '../auth/sessions';
import {passkeys} from '../auth/tables';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import {markForDeletion} from '../files/deletion';
import {files} from '../files/tables';
import {announce} from '../notifications/announce';
import {discardDrafts} from '../retention/discardDrafts';
import {recordDeletionRequest} from '../retention/ledger';
import {users} from './tables';

/** Ends the account's access, marks its submitted files for deletion and returns their ids. */
export async function deactivateAccount(
  tx: Transaction,
  context: Context,
  userId: string,
  deletedAt: Date,
): Promise<string[]> {
  const submittedFiles = await tx
    .select()
    .from(files)
    .where(
      and(eq(files.ownerId, userId), notInArray(files.status, ['draft', 'deletion_requested'])),
    )
    .orderBy(files.id)
    .for('update');
  await tx.delete(passkeys).where(eq(passkeys.userId, userId));
  await tx.update(users).set({deletedAt, name: null, phone: null}).where(eq(users.id, userId));
  await endSessionsOf(tx, userId);
  for (const file of submittedFiles) {
    await markForDeletion(tx, context, file, deletedAt);
  }
  return submittedFiles.map(file => file.id);
}

/** Closes the account at once. Its address stays until its files are erased, for the last mail. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  await context.db.transaction(async tx => {
    const fileIds = await deactivateAccount(tx, context, userId, context.clock.now());
    for (const fileId of fileIds) {
      await announce(tx, context, {kind: 'deletion_requested', fileId});
    }
    await recordDeletionRequest(tx, context, 'account-request', userId);
  });
  await discardDrafts(context, eq(files.ownerId, userId));
}
