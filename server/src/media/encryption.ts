import {createDecipheriv, randomBytes} from 'node:crypto';
import {openWorkerCipher, type WorkerCipher} from './workerCipher';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG = {authTagLength: 16};
const BATCH_BYTES = 524_288;

export type Chunks = Iterable<Buffer> | AsyncIterable<Buffer>;

/** One buffer moves to the worker and back, so each batch overwrites the previous one. */
async function* encryptInBatches(cipher: WorkerCipher, content: Chunks): AsyncGenerator<Buffer> {
  let batch = Buffer.allocUnsafeSlow(BATCH_BYTES);
  let batchLength = 0;
  for await (const chunk of content) {
    let chunkOffset = 0;
    while (chunkOffset < chunk.length) {
      const copiedBytes = chunk.copy(batch, batchLength, chunkOffset);
      chunkOffset += copiedBytes;
      batchLength += copiedBytes;
      if (batchLength === BATCH_BYTES) {
        batch = await cipher.update(batch);
        batchLength = 0;
        yield batch;
      }
    }
  }
  yield await cipher.update(batch.subarray(0, batchLength));
}

/** `result` is complete once `chunks` has ended. A chunk is valid only until the next is read. */
export function encrypt(key: Buffer, content: Chunks) {
  const result = {seal: Buffer.alloc(0), sha256: ''};
  async function* generateChunks() {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = openWorkerCipher({algorithm: CIPHER, key, nonce});
    try {
      yield* encryptInBatches(cipher, content);
      const {authTag, sha256} = await cipher.final();
      result.seal = Buffer.concat([nonce, authTag]);
      result.sha256 = sha256;
    } finally {
      cipher.close();
    }
  }
  return {chunks: generateChunks(), result};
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
