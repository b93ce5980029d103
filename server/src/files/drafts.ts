import {LIMITS, Refusal, statusAfter} from '@heemfolio/contract';
import {and, eq, type SQL} from 'drizzle-orm';
import {users} from '../accounts/tables';
import type {Context} from '../context';
import type {JsonText} from '../http/handlers';
import {newWrappedKey} from '../media/fileKeys';
import {removeLooseObjects} from '../media/looseObjects';
import {releaseMedia} from '../media/releaseMedia';
import {findFile} from './findFile';
import {readFileJson, type Reader} from './readFile';
import {files} from './tables';

export async function createDraft(context: Context, owner: Reader, id: string): Promise<JsonText> {
  const now = context.clock.now();
  const wrappedKey = newWrappedKey(context.settings.mediaKey);
  await context.db.transaction(async tx => {
    // The owner's row orders parallel creations, and a creation against the account's deletion.
    const [account] = await tx
      .select({deletedAt: users.deletedAt})
      .from(users)
      .where(eq(users.id, owner.id))
      .for('no key update');
    if (account?.deletedAt !== null) {
      throw new Refusal('session_ended');
    }
    await tx
      .insert(files)
      .values({id, ownerId: owner.id, wrappedKey, createdAt: now, updatedAt: now})
      .onConflictDoNothing();
    const drafts = await tx.$count(
      files,
      and(eq(files.ownerId, owner.id), eq(files.status, 'draft')),
    );
    if (drafts > LIMITS.serverDrafts) {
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
