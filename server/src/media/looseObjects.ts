import {HOUR_MS, Refusal} from '@heemfolio/contract';
import {and, eq, gt, inArray, lte, sql} from 'drizzle-orm';
import pLimit from 'p-limit';
import type {Context} from '../context';
import type {Queryable, Transaction} from '../database/connect';
import {placeholdersFor, statement} from '../files/statement';
import {looseObjects} from './tables';

// The storage and the database cannot commit together. So an object is listed as loose before its
// first byte is written, and struck off in the transaction that gives it to a file. Whatever a
// crash leaves behind is on that list, and nothing else is ever swept.

/** Longer than any upload may take. */
const WRITING_ALLOWANCE_MS = 3 * HOUR_MS;
/** This `sweepAt` value marks an object whose removal has begun. */
const MARKED_FOR_REMOVAL = new Date(0);
const SWEEP_BATCH = 100;
const REMOVAL_CONCURRENCY = 8;

interface ObjectName {
  fileId: string;
  ref: string;
}

export function objectKey({fileId, ref}: ObjectName): string {
  return `${fileId}/${ref}`;
}

const insertLoose = statement<ObjectName & {sweepAt: Date}>('insert_loose_object', db =>
  db.insert(looseObjects).values(placeholdersFor('ref', 'fileId', 'sweepAt')),
);

const strikeOff = statement<{ref: string}>('strike_off_loose_object', db =>
  db
    .delete(looseObjects)
    .where(
      and(
        eq(looseObjects.ref, sql.placeholder('ref')),
        gt(looseObjects.sweepAt, MARKED_FOR_REMOVAL),
      ),
    )
    .returning({ref: looseObjects.ref}),
);

export async function expectObject({db, clock}: Context, object: ObjectName): Promise<void> {
  const sweepAt = new Date(clock.now().getTime() + WRITING_ALLOWANCE_MS);
  await insertLoose(db, {...object, sweepAt});
}

/** Refuses an object whose removal has begun. */
export async function keepObject(tx: Transaction, {ref}: ObjectName): Promise<void> {
  if ((await strikeOff(tx, {ref})).length === 0) {
    throw new Refusal('unavailable');
  }
}

export async function loosenObjects(db: Queryable, objects: ObjectName[]): Promise<void> {
  if (objects.length > 0) {
    await db
      .insert(looseObjects)
      .values(objects.map(object => ({...object, sweepAt: MARKED_FOR_REMOVAL})));
  }
}

async function removeObjects({db, storage}: Context, refs: string[]): Promise<void> {
  const markedObjects = await db
    .update(looseObjects)
    .set({sweepAt: MARKED_FOR_REMOVAL})
    .where(inArray(looseObjects.ref, refs))
    .returning();
  const limitConcurrency = pLimit(REMOVAL_CONCURRENCY);
  await Promise.all(
    markedObjects.map(object => limitConcurrency(() => storage.remove(objectKey(object)))),
  );
  await db.delete(looseObjects).where(
    inArray(
      looseObjects.ref,
      markedObjects.map(object => object.ref),
    ),
  );
}

/** Removes those of `refs` that are loose. A failure is left to the sweep. */
export async function removeLooseObjects(context: Context, refs: string[]): Promise<void> {
  if (refs.length > 0) {
    await removeObjects(context, refs).catch(err =>
      context.logger.warn({err}, 'Left media for the sweep'),
    );
  }
}

/** Removes what crashes and outages left behind, and counts it. */
export async function sweepLooseObjects(context: Context): Promise<number> {
  let swept = 0;
  for (;;) {
    const due = await context.db
      .select({ref: looseObjects.ref})
      .from(looseObjects)
      .where(lte(looseObjects.sweepAt, context.clock.now()))
      .limit(SWEEP_BATCH);
    if (due.length === 0) {
      return swept;
    }
    await removeObjects(
      context,
      due.map(object => object.ref),
    );
    swept += due.length;
  }
}
