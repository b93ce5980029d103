import {inArray, lte} from 'drizzle-orm';
import {users} from '../accounts/tables';
import type {Context} from '../context';
import {files} from '../files/tables';
import {eraseAccounts} from './eraseAccounts';
import {eraseFiles} from './eraseFiles';
import {readLedger} from './ledger';

/** Erases again what a restored backup brought back, and gives the number of files and accounts. */
export async function eraseRestored(context: Context): Promise<number> {
  let total = 0;
  for await (const {kind, erasedAt, ids} of readLedger(context)) {
    if (kind === 'files') {
      // A phone may use an erased file's id for a new one.
      total += await eraseFiles(context, inArray(files.id, ids), lte(files.createdAt, erasedAt));
    } else {
      total += await eraseFiles(context, inArray(files.ownerId, ids));
      total += await eraseAccounts(context, inArray(users.id, ids));
    }
  }
  return total;
}
