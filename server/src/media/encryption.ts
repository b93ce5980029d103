import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG = {authTagLength: 16};

export type Chunks = Iterable<Buffer> | AsyncIterable<Buffer>;

/** `seal()` gives the nonce and the tag, once `chunks` has been read to its end. */
export function encrypt(key: Buffer, content: Chunks) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, key, nonce, TAG);
  async function* encrypted() {
    for await (const chunk of content) {
      yield cipher.update(chunk);
    }
    cipher.final();
  }
  return {chunks: encrypted(), seal: () => Buffer.concat([nonce, cipher.getAuthTag()])};
}

/** The last chunk waits for the tag's check, so that altered content never arrives whole. */
export async function* decrypt(key: Buffer, seal: Buffer, content: Chunks): AsyncGenerator<Buffer> {
  const decipher = createDecipheriv(CIPHER, key, seal.subarray(0, NONCE_BYTES), TAG);
  decipher.setAuthTag(seal.subarray(NONCE_BYTES));
  let held: Buffer | undefined;
  for await (const chunk of content) {
    if (held) {
      yield held;
    }
    held = decipher.update(chunk);
  }
  decipher.final();
  if (held) {
    yield held;
  }
}
