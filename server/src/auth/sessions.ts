import {randomUUID} from 'node:crypto';
import {DAY_MS, Refusal, type Session} from '@heemfolio/contract';
import {and, eq, gt, lt, or} from 'drizzle-orm';
import {touchAccount, userView} from '../accounts/profile';
import type {UserRow} from '../accounts/tables';
import type {Context} from '../context';
import type {Queryable} from '../database/connect';
import {signAccessToken} from './accessTokens';
import {readRefreshToken, signRefreshToken, type RefreshToken} from './refreshTokens';
import {sessions} from './tables';

const IDLE_LIFETIME_MS = 90 * DAY_MS;

function nextExpiry({clock}: Context): Date {
  return new Date(clock.now().getTime() + IDLE_LIFETIME_MS);
}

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

async function endSession({db}: Context, token: RefreshToken): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, token.sessionId));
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
    .set({generation, tokenId, expiresAt: nextExpiry(context)})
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
  await tx.insert(sessions).values({id, userId: user.id, expiresAt: nextExpiry(context)});
  return issueTokens(context, user, id, 1);
}

export async function refreshSession(context: Context, refreshToken: string): Promise<Session> {
  const {userId, sessionId, generation} = await redeem(context, refreshToken);
  const user = await touchAccount(context.db, context, userId);
  return issueTokens(context, user, sessionId, generation + 1);
}

export async function endSessionsOf(tx: Queryable, userId: string): Promise<void> {
  await tx.delete(sessions).where(eq(sessions.userId, userId));
}

export async function signOut(context: Context, refreshToken: string): Promise<void> {
  const token = readRefreshToken(context.settings, refreshToken);
  if (token) {
    await endSession(context, token);
  }
}

export async function signOutEverywhere(context: Context, refreshToken: string): Promise<void> {
  const {userId} = await redeem(context, refreshToken);
  await endSessionsOf(context.db, userId);
}
