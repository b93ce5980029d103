import {randomUUID} from 'node:crypto';
import {MINUTE_MS, Refusal, type CallAnswer} from '@heemfolio/contract';
import {and, eq, gt} from 'drizzle-orm';
import type {Context} from '../context';
import {relyingParty} from './relyingParty';
import {passkeyChallenges} from './tables';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

export type IssuedChallenge = CallAnswer<'getPasskeyOptions'>;

/** What a passkey's answer is checked against. */
export interface Expectations {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
}

export function refusePasskey(): never {
  throw new Refusal('passkey_invalid');
}

export async function issueChallenge(
  {db, clock}: Context,
  options: {challenge: string},
  userId: string | null,
): Promise<IssuedChallenge> {
  const id = randomUUID();
  const expiresAt = new Date(clock.now().getTime() + CHALLENGE_LIFETIME_MS);
  await db.insert(passkeyChallenges).values({id, challenge: options.challenge, userId, expiresAt});
  return {challengeId: id, options: {...options}};
}

/** Uses the challenge up, whatever becomes of its answer. */
export async function takeChallenge(
  {db, clock, settings}: Context,
  id: string,
): Promise<{userId: string | null; expectations: Expectations}> {
  const [taken] = await db
    .delete(passkeyChallenges)
    .where(and(eq(passkeyChallenges.id, id), gt(passkeyChallenges.expiresAt, clock.now())))
    .returning();
  const {userId, challenge} = taken ?? refusePasskey();
  const party = relyingParty(settings);
  return {
    userId,
    expectations: {
      expectedChallenge: challenge,
      expectedOrigin: party.origins,
      expectedRPID: party.id,
    },
  };
}
