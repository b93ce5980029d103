import {Refusal, type Passkey} from '@heemfolio/contract';
import {and, eq} from 'drizzle-orm';
import type {Context} from '../context';
import type {Queryable} from '../database/connect';
import {queueLedgerEntry} from '../retention/ledger';
import {passkeys} from './tables';

type PasskeyRow = typeof passkeys.$inferSelect;

export function passkeyView({id, createdAt, lastUsedAt}: PasskeyRow): Passkey {
  return {id, createdAt: createdAt.toISOString(), lastUsedAt: lastUsedAt?.toISOString() ?? null};
}

export function passkeysOf(db: Queryable, userId: string): Promise<PasskeyRow[]> {
  return db.select().from(passkeys).where(eq(passkeys.userId, userId)).orderBy(passkeys.createdAt);
}

export function removePasskey(context: Context, userId: string, id: string): Promise<void> {
  return context.db.transaction(async tx => {
    const {rowCount} = await tx
      .delete(passkeys)
      .where(and(eq(passkeys.id, id), eq(passkeys.userId, userId)));
    if (rowCount === 0) {
      throw new Refusal('not_found');
    }
    await queueLedgerEntry(tx, context, 'passkeys', [id]);
  });
}
