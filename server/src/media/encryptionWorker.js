// JavaScript, checked by tsc: on Node 20, a worker thread cannot load TypeScript source.
import {createCipheriv, createHash} from 'node:crypto';
import {parentPort} from 'node:worker_threads';
import {freeBuffer} from './freeBuffer.js';

/**
 * Replies to each batch on `port` with its ciphertext, and to the final `null` with tag and hash.
 * @param {import('./workerCipher').EncryptionJob} job
 */
function runJob({port, algorithm, key, nonce}) {
  const hash = createHash('sha256');
  const cipher = createCipheriv(algorithm, key, nonce);

  port.on('message', (/** @type {Uint8Array<ArrayBuffer> | null} */ batch) => {
    if (batch === null) {
      cipher.final();
      port.postMessage({authTag: cipher.getAuthTag(), sha256: hash.digest('hex')});
      return;
    }
    hash.update(batch);
    const ciphertext = cipher.update(batch);
    batch.set(ciphertext);
    freeBuffer(ciphertext);
    port.postMessage(batch, [batch.buffer]);
  });
}

parentPort?.on('message', runJob);
