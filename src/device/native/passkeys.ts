import {Platform} from 'react-native';
import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyCreateResult,
  type PasskeyError,
  type PasskeyGetRequest,
  type PasskeyGetResult,
} from 'react-native-passkey';
import type {PasskeyOptions, PasskeyOutcome, Passkeys} from '../passkeys';

/** The library also accepts iOS 15, where passkeys work only with a developer setting. */
const MIN_IOS_VERSION = 16;

const OUTCOME_OF_ERROR: Record<string, 'cancelled' | 'none'> = {
  UserCancelled: 'cancelled',
  NoCredentials: 'none',
  NoCreateOption: 'none',
};

async function outcomeOf(
  request: Promise<PasskeyCreateResult | PasskeyGetResult>,
): Promise<PasskeyOutcome> {
  try {
    // The server requires both fields; the platforms may leave them out.
    const response = {type: 'public-key', clientExtensionResults: {}, ...(await request)};
    return {outcome: 'done', response};
  } catch (failure) {
    return {outcome: OUTCOME_OF_ERROR[(failure as PasskeyError).error] ?? 'failed'};
  }
}

export const passkeys: Passkeys = {
  isSupported: () =>
    Platform.OS === 'ios'
      ? parseInt(Platform.Version, 10) >= MIN_IOS_VERSION
      : Passkey.isSupported(),
  create: options =>
    outcomeOf(Passkey.createPlatformKey(options as PasskeyOptions & PasskeyCreateRequest)),
  // With no passkey on this phone, `get` would show a QR code; this goes straight to the e-mail code.
  get: options => outcomeOf(Passkey.getImmediate(options as PasskeyOptions & PasskeyGetRequest)),
};
