import {createHash, generateKeyPairSync, randomBytes, sign} from 'node:crypto';
import {isoCBOR} from '@simplewebauthn/server/helpers';

const FLAGS = {present: 0x01, verified: 0x04, withCredential: 0x40};

interface Circumstances {
  origin?: string;
  isVerified?: boolean;
}

const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const encoded = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');
const cbor = (entries: [string | number, any][]) => isoCBOR.encode(new Map(entries));

/** One ES256 passkey, answering as a phone's authenticator does. */
export function createPasskey(rpId: string) {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const rawId = randomBytes(16);
  const credential = {id: encoded(rawId), rawId: encoded(rawId), type: 'public-key'};

  function begin(type: string, challenge: string, how: Circumstances, moreFlags = 0) {
    const {origin = `https://${rpId}`, isVerified = true} = how;
    const flags = FLAGS.present | (isVerified ? FLAGS.verified : 0) | moreFlags;
    return {
      clientData: Buffer.from(JSON.stringify({type, challenge, origin})),
      head: Buffer.concat([sha256(rpId), Buffer.of(flags, 0, 0, 0, 0)]),
    };
  }

  return {
    create(challenge: string, how: Circumstances = {}) {
      const {clientData, head} = begin('webauthn.create', challenge, how, FLAGS.withCredential);
      const {x, y} = publicKey.export({format: 'jwk'});
      const coseKey = cbor([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x!, 'base64url')],
        [-3, Buffer.from(y!, 'base64url')],
      ]);
      const authData = Buffer.concat([
        head,
        Buffer.alloc(16),
        Buffer.of(0, rawId.length),
        rawId,
        coseKey,
      ]);
      const attestation = cbor([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', authData],
      ]);
      return {
        ...credential,
        response: {clientDataJSON: encoded(clientData), attestationObject: encoded(attestation)},
      };
    },

    get(challenge: string, how: Circumstances = {}) {
      const {clientData, head} = begin('webauthn.get', challenge, how);
      const signature = sign('sha256', Buffer.concat([head, sha256(clientData)]), privateKey);
      return {
        ...credential,
        response: {
          clientDataJSON: encoded(clientData),
          authenticatorData: encoded(head),
          signature: encoded(signature),
        },
      };
    },
  };
}
