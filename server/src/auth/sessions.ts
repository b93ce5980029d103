import {randomUUID} from 'node:crypto';
import {Refusal, addSessionLifetime, type Session} from '@heemfolio/contract';
import {and, eq, gt, lt, or, type SQL} from 'drizzle-orm';
import {touchAccount, userView} from '../accounts/profile';
import type {UserRow} from '../accounts/tables';
import type {Context} from '../context';
import type {Queryable, Transaction} from '../database/connect';
import {queueLedgerEntry} from '../retention/ledger';
import {signAccessToken} from './accessTokens';
import {readRefreshToken, signRefreshToken, type RefreshToken} from './refreshTokens';
import {sessions} from './tables';

async function issueTokens(
  context: Context,
  user: UserRow,
  sessionId: string,
  generation: number,
): Promise<Session> {
  return {
    accessToken: await signAccessToken(context, user, sessionId),
    refreshToken: signRefreshToken(context.settings, sessionId, generation),
    user: userView(user),
  };
}

async function deleteSessions(tx: Transaction, context: Context, condition: SQL): Promise<void> {
  const deletedRows = await tx.delete(sessions).where(condition).returning({id: sessions.id});
  const sessionIds = deletedRows.map(session => session.id);
  if (sessionIds.length > 0) {
    await queueLedgerEntry(tx, context, 'sessions', sessionIds);
  }
}

function endSession(context: Context, {sessionId}: RefreshToken): Promise<void> {
  return context.db.transaction(tx => deleteSessions(tx, context, eq(sessions.id, sessionId)));
}

/**
 * A token may be used again, since its answer can get lost. One that comes after a successor or a
 * sibling was used shows that two parties hold the session, which therefore ends.
 */
async function redeem(context: Context, text: string): Promise<RefreshToken & {userId: string}> {
  const token = readRefreshToken(context.settings, text);
  if (!token) {
    throw new Refusal('session_ended');
  }
  const {sessionId, generation, tokenId} = token;
  const [session] = await context.db
    .update(sessions)
    .set({generation, tokenId, expiresAt: addSessionLifetime(context.clock.now())})
    .where(
      and(
        eq(sessions.id, sessionId),
        gt(sessions.expiresAt, context.clock.now()),
        or(lt(sessions.generation, generation), eq(sessions.tokenId, tokenId)),
      ),
    )
    .returning({userId: sessions.userId});
  if (!session) {
    await endSession(context, token);
    throw new Refusal('session_ended');
  }
  return {...token, ...session};
}

export async function startSession(
  tx: Queryable,
  context: Context,
  user: UserRow,
): Promise<Session> {
  const id = randomUUID();
  await tx
    .insert(sessions)
    .values({id, userId: user.id, expiresAt: addSessionLifetime(context.clock.now())});
  return issueTokens(context, user, id, 1);
}

export async function refreshSession(context: Context, refreshToken: string): Promise<Session> {
  const {userId, sessionId, generation} = await redeem(context, refreshToken);
  const user = await touchAccount(context.db, context, userId);
  return issueTokens(context, user, sessionId, generation + 1);
}

export function endSessionsOf(tx: Transaction, context: Context, userId: string): Promise<void> {
  return deleteSessions(tx, context, eq(sessions.userId, userId));
}

export async function signOut(context: Context, refreshToken: string): Promise<void> {
  const token = readRefreshToken(context.settings, refreshToken);
  if (token) {
    await endSession(context, token);
  }
}

export async function signOutEverywhere(context: Context, refreshToken: string): Promise<void> {
  const {userId} = await redeem(context, refreshToken);
  await context.db.transaction(tx => endSessionsOf(tx, context, userId));
}
