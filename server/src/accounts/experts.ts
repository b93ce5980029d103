import {DEFAULT_LANGUAGE, OPEN_STATUSES} from '@heemfolio/contract';
import {and, eq, gt, inArray, isNull, sql} from 'drizzle-orm';
import {appointments} from '../appointments/tables';
import {endSessionsOf} from '../auth/sessions';
import type {Context} from '../context';
import {files} from '../files/tables';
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
export function addExpert({db, clock}: Context, email: string): Promise<boolean> {
  return db.transaction(async tx => {
    const [user] = await tx.select().from(users).where(hasAddress(email)).for('update');
    if (!user) {
      await tx
        .insert(users)
        .values({email, role: 'expert', language: DEFAULT_LANGUAGE, createdAt: clock.now()});
    } else if (user.role === 'owner') {
      if (await tx.$count(files, eq(files.ownerId, user.id))) {
        throw new Error(`${email} owns files, and an expert cannot. Use another address.`);
      }
      await tx.update(users).set({role: 'expert'}).where(eq(users.id, user.id));
      await endSessionsOf(tx, user.id);
    }
    return user?.role !== 'expert';
  });
}

/** Leaves an ordinary account, and counts what the colleagues have to take over. */
export function removeExpert(
  {db, clock}: Context,
  email: string,
): Promise<{openFiles: number; comingVisits: number}> {
  return db.transaction(async tx => {
    const [expert] = await tx
      .update(users)
      .set({role: 'owner'})
      .where(and(hasAddress(email), eq(users.role, 'expert')))
      .returning({id: users.id});
    if (!expert) {
      throw new Error(`${email} is not an expert.`);
    }
    const {rowCount} = await tx
      .update(files)
      .set({assigneeId: null, version: sql`${files.version} + 1`})
      .where(and(eq(files.assigneeId, expert.id), inArray(files.status, OPEN_STATUSES)));
    await endSessionsOf(tx, expert.id);
    const isComing = and(
      eq(appointments.expertId, expert.id),
      gt(appointments.startsAt, clock.now()),
    );
    return {openFiles: rowCount ?? 0, comingVisits: await tx.$count(appointments, isComing)};
  });
}
