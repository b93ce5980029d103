import {Refusal, type Session} from '@heemfolio/contract';
import type {Backend} from '../api/backend';
import type {PasskeyOutcome, Passkeys} from '../device/passkeys';

/** Null when the user cancels, has no passkey, or has one that the server no longer knows. */
export async function signInWithPasskey(api: Backend, passkeys: Passkeys): Promise<Session | null> {
  const {challengeId, options} = await api.call('getPasskeyOptions', {
    body: {purpose: 'authenticate'},
  });
  const result = await passkeys.get(options);
  if (result.outcome !== 'done') {
    return null;
  }
  try {
    const answer = await api.call('verifyPasskey', {
      body: {challengeId, response: result.response},
    });
    return 'accessToken' in answer ? answer : null;
  } catch (error) {
    if (error instanceof Refusal && error.code === 'passkey_invalid') {
      return null;
    }
    throw error;
  }
}

export async function registerPasskey(
  api: Backend,
  passkeys: Passkeys,
): Promise<PasskeyOutcome['outcome']> {
  const {challengeId, options} = await api.call('getPasskeyOptions', {body: {purpose: 'register'}});
  const result = await passkeys.create(options);
  if (result.outcome === 'done') {
    await api.call('verifyPasskey', {body: {challengeId, response: result.response}});
  }
  return result.outcome;
}
