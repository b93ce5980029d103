import {LIMITS, Refusal, statusAfter} from '@heemfolio/contract';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import {users} from '../accounts/tables';
import type {Context} from '../context';
import type {JsonText} from '../http/handlers';
import {newWrappedKey} from '../media/fileKeys';
import {removeLooseObjects} from '../media/looseObjects';
import {releaseMedia} from '../media/releaseMedia';
import {findFile} from './findFile';
import {readFileJson, type Reader} from './readFile';
import {placeholdersFor, statement} from './statement';
import {files} from './tables';

const lockActiveUser = statement<{userId: string}>(
  'lock_active_user',
  () => sql`select from ${users}
    where ${users.id} = ${sql.placeholder('userId')} and ${users.deletedAt} is null
    for no key update`,
);

const insertDraft = statement<typeof files.$inferInsert>('insert_draft', db =>
  db
    .insert(files)
    .values(placeholdersFor('id', 'ownerId', 'wrappedKey', 'createdAt', 'updatedAt'))
    .onConflictDoNothing(),
);

const selectDraftIds = statement<{ownerId: string}>(
  'select_draft_ids',
  () => sql`select ${files.id} from ${files}
    where ${files.ownerId} = ${sql.placeholder('ownerId')} and ${files.status} = 'draft'`,
);

export async function createDraft(context: Context, owner: Reader, id: string): Promise<JsonText> {
  const now = context.clock.now();
  const wrappedKey = newWrappedKey(context.settings.mediaKey);
  await context.db.transaction(async tx => {
    // This lock serialises concurrent creations, and a creation with the account's deletion.
    const [activeUser] = await lockActiveUser(tx, {userId: owner.id});
    if (!activeUser) {
      throw new Refusal('session_ended');
    }
    await insertDraft(tx, {id, ownerId: owner.id, wrappedKey, createdAt: now, updatedAt: now});
    const drafts = await selectDraftIds(tx, {ownerId: owner.id});
    if (drafts.length > LIMITS.serverDrafts) {
      throw new Refusal('too_many_drafts');
    }
  });
  return readFileJson(context.db, owner, id);
}

/** Deletes the file with its media if it is still a draft and meets `condition`; tells if it did. */
export async function discardDraft(
  context: Context,
  fileId: string,
  condition?: SQL,
): Promise<boolean> {
  const released = await context.db.transaction(async tx => {
    const isDue = and(eq(files.id, fileId), eq(files.status, 'draft'), condition);
    const [draft] = await tx.select({id: files.id}).from(files).where(isDue).for('update');
    if (!draft) {
      return null;
    }
    const refs = await releaseMedia(tx, fileId);
    await tx.delete(files).where(eq(files.id, fileId));
    return refs;
  });
  await removeLooseObjects(context, released ?? []);
  return released !== null;
}

export async function deleteDraft(context: Context, owner: Reader, fileId: string): Promise<void> {
  if (!(await discardDraft(context, fileId, eq(files.ownerId, owner.id)))) {
    const {status} = await findFile(context.db, owner, fileId);
    statusAfter('editDraft', owner.role, status);
  }
}
