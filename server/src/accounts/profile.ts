import {Refusal, type User} from '@heemfolio/contract';
import {and, eq, isNull} from 'drizzle-orm';
import type {Context} from '../context';
import type {Queryable} from '../database/connect';
import {users, type UserRow} from './tables';

export function userView({id, email, name, phone, language, role, createdAt}: UserRow): User {
  return {id, email, name, phone, language, role, createdAt: createdAt.toISOString()};
}

function isLive(userId: string) {
  return and(eq(users.id, userId), isNull(users.deletedAt));
}

/** An account can be deleted between a request's token check and its query. */
export function theAccount([user]: UserRow[]): UserRow {
  if (!user) {
    throw new Refusal('session_ended');
  }
  return user;
}

export async function readAccount(db: Queryable, userId: string): Promise<UserRow> {
  return theAccount(await db.select().from(users).where(isLive(userId)));
}

/** Notes that the account is in use, with any changes to it. */
export async function touchAccount(
  db: Queryable,
  {clock}: Context,
  userId: string,
  changes: Partial<Pick<UserRow, 'name' | 'phone' | 'language'>> = {},
): Promise<UserRow> {
  const values = {...changes, lastActiveAt: clock.now()};
  return theAccount(await db.update(users).set(values).where(isLive(userId)).returning());
}
