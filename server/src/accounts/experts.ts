import {DEFAULT_LANGUAGE, OPEN_STATUSES} from '@heemfolio/contract';
import {and, eq, gt, inArray, isNull, sql, type SQL} from 'drizzle-orm';
import {appointments} from '../appointments/tables';
import {endSessionsOf} from '../auth/sessions';
import type {Context} from '../context';
import type {Transaction} from '../database/connect';
import {files} from '../files/tables';
import {queueLedgerEntry} from '../retention/ledger';
import {users} from './tables';

function hasAddress(email: string) {
  return and(eq(users.email, email), isNull(users.deletedAt));
}

export async function listExpertEmails({db}: Context): Promise<string[]> {
  const experts = await db
    .select({email: users.email})
    .from(users)
    .where(eq(users.role, 'expert'))
    .orderBy(users.email);
  return experts.map(expert => expert.email);
}

/** False when the address is an expert's already. */
export function addExpert(context: Context, email: string): Promise<boolean> {
  const now = context.clock.now();
  const roleColumns = {role: 'expert', expertSince: now} as const;
  return context.db.transaction(async tx => {
    const [user] = await tx.select().from(users).where(hasAddress(email)).for('update');
    if (!user) {
      await tx
        .insert(users)
        .values({...roleColumns, email, language: DEFAULT_LANGUAGE, createdAt: now});
    } else if (user.role === 'owner') {
      if (await tx.$count(files, eq(files.ownerId, user.id))) {
        throw new Error(`${email} owns files, and an expert cannot. Use another address.`);
      }
      await tx.update(users).set(roleColumns).where(eq(users.id, user.id));
      await endSessionsOf(tx, context, user.id);
    }
    return user?.role !== 'expert';
  });
}

/**
 * Makes the expert who matches `condition` an owner, unassigns their open files and ends their
 * sessions. Returns null when no expert matches.
 */
export async function demoteExpert(
  tx: Transaction,
  context: Context,
  condition: SQL,
): Promise<{id: string; openFileCount: number} | null> {
  const [expert] = await tx
    .update(users)
    .set({role: 'owner'})
    .where(and(condition, eq(users.role, 'expert')))
    .returning({id: users.id});
  if (!expert) {
    return null;
  }
  const {rowCount} = await tx
    .update(files)
    .set({assigneeId: null, version: sql`${files.version} + 1`})
    .where(and(eq(files.assigneeId, expert.id), inArray(files.status, OPEN_STATUSES)));
  await endSessionsOf(tx, context, expert.id);
  return {id: expert.id, openFileCount: rowCount ?? 0};
}

/** Leaves an ordinary account, and counts what the colleagues have to take over. */
export function removeExpert(
  context: Context,
  email: string,
): Promise<{openFiles: number; comingVisits: number}> {
  return context.db.transaction(async tx => {
    const expert = await demoteExpert(tx, context, eq(users.email, email));
    if (!expert) {
      throw new Error(`${email} is not an expert.`);
    }
    await queueLedgerEntry(tx, context, 'experts', [expert.id]);
    const isComing = and(
      eq(appointments.expertId, expert.id),
      gt(appointments.startsAt, context.clock.now()),
    );
    return {openFiles: expert.openFileCount, comingVisits: await tx.$count(appointments, isComing)};
  });
}
