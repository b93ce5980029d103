import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON as CreationOptions,
} from '@simplewebauthn/browser';
import type {PasskeyOutcome, Passkeys} from '../../../src/device/passkeys';

async function outcomeOf(ceremony: Promise<{id: string}>): Promise<PasskeyOutcome> {
  try {
    return {outcome: 'done', response: {...(await ceremony)}};
  } catch (error) {
    // Browsers do not tell cancelling from having no passkey.
    return {outcome: (error as Error).name === 'NotAllowedError' ? 'cancelled' : 'failed'};
  }
}

export const passkeys: Passkeys = {
  isSupported: browserSupportsWebAuthn,
  create: options =>
    outcomeOf(startRegistration({optionsJSON: options as unknown as CreationOptions})),
  get: options => outcomeOf(startAuthentication({optionsJSON: options})),
};
