import {Refusal, type Passkey} from '@heemfolio/contract';
import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type RegistrationResponseJSON,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import {decodeAttestationObject} from '@simplewebauthn/server/helpers';
import {readAccount} from '../accounts/profile';
import type {Context} from '../context';
import {queueMail} from '../mail/outbox';
import {
  CHALLENGE_LIFETIME_MS,
  issueChallenge,
  refusePasskey,
  type Expectations,
  type IssuedChallenge,
} from './passkeyChallenges';
import {passkeysOf, passkeyView} from './passkeyList';
import {relyingParty} from './relyingParty';
import {passkeys} from './tables';

const MOST_PASSKEYS = 20;

export async function beginRegistration(
  context: Context,
  userId: string,
): Promise<IssuedChallenge> {
  const user = await readAccount(context.db, userId);
  const existing = await passkeysOf(context.db, userId);
  if (existing.length >= MOST_PASSKEYS) {
    throw new Refusal('too_many_items');
  }
  const options = await generateRegistrationOptions({
    rpName: 'Heemfolio',
    rpID: relyingParty(context.settings).id,
    userID: Buffer.from(user.id),
    userName: user.email,
    userDisplayName: user.name ?? user.email,
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: existing.map(passkey => ({id: passkey.credentialId})),
    authenticatorSelection: {residentKey: 'required', userVerification: 'required'},
  });
  return issueChallenge(context, options, userId);
}

/** We ask for no attestation, and checking certificates would fetch the lists that they name. */
function carriesCertificates({response}: RegistrationResponseJSON): boolean {
  const attestation = decodeAttestationObject(Buffer.from(response.attestationObject, 'base64url'));
  return (
    !['none', 'packed'].includes(attestation.get('fmt')) ||
    attestation.get('attStmt').get('x5c') !== undefined
  );
}

async function verifiedCredential(
  response: RegistrationResponseJSON,
  expectations: Expectations,
): Promise<WebAuthnCredential> {
  if (carriesCertificates(response)) {
    refusePasskey();
  }
  const {registrationInfo} = await verifyRegistrationResponse({response, ...expectations});
  const credential = registrationInfo?.credential;
  return credential?.id === response.id ? credential : refusePasskey();
}

export async function finishRegistration(
  context: Context,
  userId: string,
  response: object,
  expectations: Expectations,
): Promise<Passkey> {
  const credential = await verifiedCredential(
    response as RegistrationResponseJSON,
    expectations,
  ).catch(refusePasskey);

  return context.db.transaction(async tx => {
    const [added] = await tx
      .insert(passkeys)
      .values({
        userId,
        credentialId: credential.id,
        publicKey: Buffer.from(credential.publicKey),
        counter: credential.counter,
        createdAt: context.clock.now(),
      })
      .onConflictDoNothing()
      .returning();
    const passkey = passkeyView(added ?? refusePasskey());
    await queueMail(tx, context, await readAccount(tx, userId), {kind: 'passkey_added'});
    return passkey;
  });
}
