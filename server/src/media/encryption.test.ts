import {createHash, randomBytes} from 'node:crypto';
import {buffer} from 'node:stream/consumers';
import {MB} from '@heemfolio/contract';
import {describe, expect, it} from 'vitest';
import {decrypt, encrypt, type Chunks} from './encryption';

const CHUNK_BYTES = 70_001;
// MB is a multiple of the batch size, so these sizes lie on and around a batch boundary.
const CONTENT_SIZES = [0, 1, MB - 1, MB, MB + 1];

function splitIntoChunks(content: Buffer): Buffer[] {
  return Array.from({length: Math.ceil(content.length / CHUNK_BYTES)}, (_, index) =>
    content.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
  );
}

async function encryptAndDecrypt(content: Chunks) {
  const key = randomBytes(32);
  const {chunks, result} = encrypt(key, content);
  const ciphertext: Buffer[] = [];
  for await (const chunk of chunks) {
    ciphertext.push(Buffer.from(chunk));
  }
  return {plaintext: await buffer(decrypt(key, result.seal, ciphertext)), sha256: result.sha256};
}

describe('encrypt', () => {
  it.each(CONTENT_SIZES)('round-trips %i bytes', async sizeBytes => {
    const content = randomBytes(sizeBytes);
    const {plaintext} = await encryptAndDecrypt(splitIntoChunks(content));
    expect(plaintext.equals(content)).toBe(true);
  });

  it.each(CONTENT_SIZES)('returns the SHA-256 of %i plaintext bytes', async sizeBytes => {
    const content = randomBytes(sizeBytes);
    const {sha256} = await encryptAndDecrypt(splitIntoChunks(content));
    expect(sha256).toBe(createHash('sha256').update(content).digest('hex'));
  });

  it("leaves the caller's buffer unchanged", async () => {
    const content = randomBytes(2 * MB);
    const expected = Buffer.from(content);
    await encryptAndDecrypt([content]);
    expect(content.equals(expected)).toBe(true);
  });

  it('keeps concurrent streams on one worker separate', async () => {
    const contents = Array.from({length: 8}, () => randomBytes(2 * MB));
    const results = await Promise.all(contents.map(content => encryptAndDecrypt([content])));
    results.forEach(({plaintext}, index) => expect(plaintext.equals(contents[index])).toBe(true));
  });

  it('rethrows an error from the content', async () => {
    const error = new Error('Aborted');
    async function* generateFailingContent() {
      yield randomBytes(MB);
      throw error;
    }
    await expect(encryptAndDecrypt(generateFailingContent())).rejects.toBe(error);
  });
});
