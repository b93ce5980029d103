import {and, eq, type SQL} from 'drizzle-orm';
import type {Context} from '../context';
import {discardDraft} from '../files/drafts';
import {files} from '../files/tables';
import {BATCH_SIZE, inBatches} from './batches';

/** A draft can be picked up again at any moment, so each is judged once more under its lock. */
export function discardDrafts(context: Context, which: SQL): Promise<number> {
  return inBatches(context, async () => {
    const drafts = await context.db
      .select({id: files.id})
      .from(files)
      .where(and(eq(files.status, 'draft'), which))
      .limit(BATCH_SIZE);
    let count = 0;
    for (const {id} of drafts) {
      count += Number(await discardDraft(context, id, which));
    }
    return count;
  });
}
