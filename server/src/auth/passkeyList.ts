import {Refusal, type Passkey} from '@heemfolio/contract';
import {and, eq} from 'drizzle-orm';
import type {Queryable} from '../database/connect';
import {passkeys} from './tables';

type PasskeyRow = typeof passkeys.$inferSelect;

export function passkeyView({id, createdAt, lastUsedAt}: PasskeyRow): Passkey {
  return {id, createdAt: createdAt.toISOString(), lastUsedAt: lastUsedAt?.toISOString() ?? null};
}

export function passkeysOf(db: Queryable, userId: string): Promise<PasskeyRow[]> {
  return db.select().from(passkeys).where(eq(passkeys.userId, userId)).orderBy(passkeys.createdAt);
}

export async function removePasskey(db: Queryable, userId: string, id: string): Promise<void> {
  const {rowCount} = await db
    .delete(passkeys)
    .where(and(eq(passkeys.id, id), eq(passkeys.userId, userId)));
  if (rowCount === 0) {
    throw new Refusal('not_found');
  }
}
