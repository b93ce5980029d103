import {lt} from 'drizzle-orm';
import type {Database} from '../database/connect';
import {passkeyChallenges, rateLimits, sessions, signInCodes} from './tables';

export async function forgetExpiredSignIns(db: Database, now: Date): Promise<void> {
  for (const table of [sessions, signInCodes, passkeyChallenges]) {
    await db.delete(table).where(lt(table.expiresAt, now));
  }
  await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
