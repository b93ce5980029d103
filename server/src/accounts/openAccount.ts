import type {Language} from '@heemfolio/contract';
import {isNull, sql} from 'drizzle-orm';
import type {Context} from '../context';
import type {Queryable} from '../database/connect';
import {theAccount} from './profile';
import {users, type UserRow} from './tables';

/** The account of an address that was just proven. The first sign-in sets its language. */
export async function openAccount(
  tx: Queryable,
  {clock}: Context,
  email: string,
  language: Language,
): Promise<UserRow> {
  const now = clock.now();
  return theAccount(
    await tx
      .insert(users)
      .values({email, language, createdAt: now, lastActiveAt: now})
      .onConflictDoUpdate({
        target: users.email,
        targetWhere: isNull(users.deletedAt),
        set: {
          lastActiveAt: now,
          language: sql`case when ${users.lastActiveAt} is null then excluded.language else ${users.language} end`,
        },
      })
      .returning(),
  );
}
