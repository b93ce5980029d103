import {and, inArray, isNull, lte, ne, sql} from 'drizzle-orm';
import {deactivateAccount} from '../accounts/deleteAccount';
import {demoteExpert} from '../accounts/experts';
import {users} from '../accounts/tables';
import {passkeys, sessions} from '../auth/tables';
import type {Context} from '../context';
import {markForDeletion} from '../files/deletion';
import {files} from '../files/tables';
import {discardDrafts} from './discardDrafts';
import {eraseAccounts} from './eraseAccounts';
import {eraseFiles} from './eraseFiles';
import {readLedger, withLedgerLock, type LedgerEntry} from './ledger';

/** A phone may use an erased file's id for a new file, which the entry must not match. */
function matchFiles({ids, occurredAt}: LedgerEntry) {
  return [inArray(files.id, ids), lte(files.createdAt, occurredAt)] as const;
}

function replayFileRequest(context: Context, entry: LedgerEntry): Promise<number> {
  return context.db.transaction(async tx => {
    const restoredFiles = await tx
      .select()
      .from(files)
      .where(and(...matchFiles(entry), ne(files.status, 'deletion_requested')))
      .for('update');
    for (const file of restoredFiles) {
      await markForDeletion(tx, context, file, entry.occurredAt);
    }
    return restoredFiles.length;
  });
}

async function replayAccountRequest(context: Context, entry: LedgerEntry): Promise<number> {
  const restoredUsers = await context.db
    .select({id: users.id})
    .from(users)
    .where(and(inArray(users.id, entry.ids), isNull(users.deletedAt)));
  for (const {id} of restoredUsers) {
    await context.db.transaction(tx => deactivateAccount(tx, context, id, entry.occurredAt));
  }
  await discardDrafts(context, inArray(files.ownerId, entry.ids));
  return restoredUsers.length;
}

async function replayExpertRemoval(context: Context, entry: LedgerEntry): Promise<number> {
  const condition = sql`${inArray(users.id, entry.ids)} and ${lte(users.expertSince, entry.occurredAt)}`;
  const expert = await context.db.transaction(tx => demoteExpert(tx, context, condition));
  return expert ? 1 : 0;
}

async function deleteRestoredRows(
  {db}: Context,
  table: typeof passkeys | typeof sessions,
  ids: string[],
): Promise<number> {
  const {rowCount} = await db.delete(table).where(inArray(table.id, ids));
  return rowCount ?? 0;
}

async function replayEntry(context: Context, entry: LedgerEntry): Promise<number> {
  switch (entry.kind) {
    case 'files':
      return eraseFiles(context, ...matchFiles(entry));
    case 'accounts': {
      const fileCount = await eraseFiles(context, inArray(files.ownerId, entry.ids));
      return fileCount + (await eraseAccounts(context, inArray(users.id, entry.ids)));
    }
    case 'file-request':
      return replayFileRequest(context, entry);
    case 'account-request':
      return replayAccountRequest(context, entry);
    case 'experts':
      return replayExpertRemoval(context, entry);
    case 'passkeys':
      return deleteRestoredRows(context, passkeys, entry.ids);
    case 'sessions':
      return deleteRestoredRows(context, sessions, entry.ids);
  }
}

/**
 * Repeats the erasures, deletion requests and revocations that a restored backup undid, and returns
 * their number.
 */
export function replayLedger(context: Context): Promise<number> {
  return withLedgerLock(context, async () => {
    let total = 0;
    for await (const entry of readLedger(context)) {
      total += await replayEntry(context, entry);
    }
    return total;
  });
}
