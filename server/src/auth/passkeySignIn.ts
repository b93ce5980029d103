import type {Session} from '@heemfolio/contract';
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
  type AuthenticationResponseJSON,
} from '@simplewebauthn/server';
import {eq} from 'drizzle-orm';
import {touchAccount} from '../accounts/profile';
import type {Context} from '../context';
import {
  CHALLENGE_LIFETIME_MS,
  issueChallenge,
  refusePasskey,
  type Expectations,
  type IssuedChallenge,
} from './passkeyChallenges';
import {relyingParty} from './relyingParty';
import {startSession} from './sessions';
import {passkeys} from './tables';

/** Lists no credentials: the phone offers its own, and nobody learns who has a passkey. */
export async function beginPasskeySignIn(context: Context): Promise<IssuedChallenge> {
  const options = await generateAuthenticationOptions({
    rpID: relyingParty(context.settings).id,
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
  return issueChallenge(context, options, null);
}

export function finishPasskeySignIn(
  context: Context,
  response: {id: string},
  expectations: Expectations,
): Promise<Session> {
  return context.db.transaction(async tx => {
    const isAnswering = eq(passkeys.credentialId, response.id);
    const [found] = await tx.select().from(passkeys).where(isAnswering).for('update');
    const {userId, publicKey, counter} = found ?? refusePasskey();
    const {verified, authenticationInfo} = await verifyAuthenticationResponse({
      response: response as AuthenticationResponseJSON,
      credential: {id: response.id, publicKey: new Uint8Array(publicKey), counter},
      ...expectations,
    }).catch(refusePasskey);
    if (!verified) {
      refusePasskey();
    }

    const now = context.clock.now();
    await tx
      .update(passkeys)
      .set({counter: authenticationInfo.newCounter, lastUsedAt: now})
      .where(isAnswering);
    return startSession(tx, context, await touchAccount(tx, context, userId));
  });
}
