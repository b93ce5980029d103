import {createHash, generateKeyPairSync, randomBytes, sign, type KeyObject} from 'node:crypto';
import {cose, isoCBOR} from '@simplewebauthn/server/helpers';

const FLAGS = {userPresent: 0x01, userVerified: 0x04, attestedCredentialData: 0x40};
const SIGNATURE_COUNTER = Buffer.alloc(4);
const AAGUID = Buffer.alloc(16);

interface CeremonyOptions {
  origin?: string;
  isUserVerified?: boolean;
}

const hashSha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const encodeBase64Url = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');
const encodeCborMap = (entries: [string | number, any][]) => isoCBOR.encode(new Map(entries));

function encodeCoseKey(publicKey: KeyObject): Uint8Array {
  const {x, y} = publicKey.export({format: 'jwk'});
  return encodeCborMap([
    [cose.COSEKEYS.kty, cose.COSEKTY.EC2],
    [cose.COSEKEYS.alg, cose.COSEALG.ES256],
    [cose.COSEKEYS.crv, cose.COSECRV.P256],
    [cose.COSEKEYS.x, Buffer.from(x!, 'base64url')],
    [cose.COSEKEYS.y, Buffer.from(y!, 'base64url')],
  ]);
}

/** A software WebAuthn authenticator that holds one ES256 credential for `rpId`. */
export function createVirtualAuthenticator(rpId: string) {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const rawId = randomBytes(16);
  const id = encodeBase64Url(rawId);
  const credential = {id, rawId: id, type: 'public-key'};

  function encodeClientData(type: string, challenge: string, origin = `https://${rpId}`): Buffer {
    return Buffer.from(JSON.stringify({type, challenge, origin}));
  }

  function encodeAuthenticatorData(flags: number): Buffer {
    return Buffer.concat([
      hashSha256(rpId),
      Buffer.of(FLAGS.userPresent | flags),
      SIGNATURE_COUNTER,
    ]);
  }

  return {
    createAttestation(challenge: string) {
      const authData = Buffer.concat([
        encodeAuthenticatorData(FLAGS.userVerified | FLAGS.attestedCredentialData),
        AAGUID,
        Buffer.of(0, rawId.length),
        rawId,
        encodeCoseKey(publicKey),
      ]);
      const attestation = encodeCborMap([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', authData],
      ]);
      return {
        ...credential,
        response: {
          clientDataJSON: encodeBase64Url(encodeClientData('webauthn.create', challenge)),
          attestationObject: encodeBase64Url(attestation),
        },
      };
    },

    createAssertion(challenge: string, {origin, isUserVerified = true}: CeremonyOptions = {}) {
      const clientData = encodeClientData('webauthn.get', challenge, origin);
      const authData = encodeAuthenticatorData(isUserVerified ? FLAGS.userVerified : 0);
      const signature = sign(
        'sha256',
        Buffer.concat([authData, hashSha256(clientData)]),
        privateKey,
      );
      return {
        ...credential,
        response: {
          clientDataJSON: encodeBase64Url(clientData),
          authenticatorData: encodeBase64Url(authData),
          signature: encodeBase64Url(signature),
        },
      };
    },
  };
}
export type VirtualAuthenticator = ReturnType<typeof createVirtualAuthenticator>;
