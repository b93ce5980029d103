import {and, eq, notInArray} from 'drizzle-orm';
import {endSessionsOf} from '../auth/sessions';
import {passkeys} from '../auth/tables';
import type {Context} from '../context';
import {markForDeletion} from '../files/deletion';
import {files} from '../files/tables';
import {announce} from '../notifications/announce';
import {discardDrafts} from '../retention/discardDrafts';
import {users} from './tables';

/** Closes the account at once. Its address stays until its files are erased, for the last mail. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const isTheirs = eq(files.ownerId, userId);
  await context.db.transaction(async tx => {
    const submitted = await tx
      .select()
      .from(files)
      .where(and(isTheirs, notInArray(files.status, ['draft', 'deletion_requested'])))
      .orderBy(files.id)
      .for('update');
    await tx.delete(passkeys).where(eq(passkeys.userId, userId));
    await tx
      .update(users)
      .set({deletedAt: context.clock.now(), name: null, phone: null})
      .where(eq(users.id, userId));
    await endSessionsOf(tx, userId);
    for (const file of submitted) {
      await markForDeletion(tx, context, file);
      await announce(tx, context, {kind: 'deletion_requested', fileId: file.id});
    }
  });
  await discardDrafts(context, isTheirs);
}
