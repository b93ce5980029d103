import {randomInt} from 'node:crypto';
import {LIMITS, MINUTE_MS, Refusal, type Language, type Session} from '@heemfolio/contract';
import {and, eq, gt, lt, sql} from 'drizzle-orm';
import {openAccount} from '../accounts/openAccount';
import type {Context} from '../context';
import {sendSignInCode} from '../mail/signInMail';
import {isSameHash, keyedHash} from './keyedHash';
import {startSession} from './sessions';
import {countAgainst, decrementCount, resetCount} from './rateLimits';
import {signInCodes} from './tables';

const EMAIL_LIMITS = ['codesByEmail', 'dailyCodesByEmail'] as const;

function hashesOf({settings}: Context, email: string, code: string) {
  return {
    emailHash: keyedHash(settings, 'email', email),
    codeHash: keyedHash(settings, 'code', `${email} ${code}`),
  };
}

/** Never looks at the accounts, so neither its answer nor its timing tells who has one. */
export async function mailCode(context: Context, email: string, language: Language): Promise<void> {
  for (const limit of EMAIL_LIMITS) {
    await countAgainst(context, limit, email);
  }
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
  try {
    await sendSignInCode(context, {email, language, code});
  } catch (error) {
    // An unsent code is not stored, so it cannot be guessed and need not count against the limits.
    await Promise.all(EMAIL_LIMITS.map(limit => decrementCount(context, limit, email)));
    throw error;
  }
  const row = {
    ...hashesOf(context, email, code),
    language,
    attempts: 0,
    expiresAt: new Date(context.clock.now().getTime() + LIMITS.codeMinutes * MINUTE_MS),
  };
  await context.db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({target: signInCodes.emailHash, set: row});
}

export async function signInWithCode(
  context: Context,
  email: string,
  code: string,
): Promise<Session> {
  const {emailHash, codeHash} = hashesOf(context, email, code);
  const isTheirs = eq(signInCodes.emailHash, emailHash);

  // A wrong try must be committed, so the refusal is thrown after the transaction.
  const session = await context.db.transaction(async tx => {
    const [pending] = await tx
      .update(signInCodes)
      .set({attempts: sql`${signInCodes.attempts} + 1`})
      .where(
        and(
          isTheirs,
          lt(signInCodes.attempts, LIMITS.codeAttempts),
          gt(signInCodes.expiresAt, context.clock.now()),
        ),
      )
      .returning();
    if (!pending || !isSameHash(pending.codeHash, codeHash)) {
      return null;
    }
    await tx.delete(signInCodes).where(isTheirs);
    return startSession(tx, context, await openAccount(tx, context, email, pending.language));
  });
  if (!session) {
    throw new Refusal('code_invalid');
  }

  // Whoever reads the mailbox is not guessing, and may sign in as often as they like.
  await Promise.all(EMAIL_LIMITS.map(limit => resetCount(context, limit, email)));
  return session;
}
