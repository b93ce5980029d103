// JavaScript, checked by tsc: on Node 20, a worker thread cannot load TypeScript source.
import {createCipheriv, createHash} from 'node:crypto';
import {MessageChannel, parentPort} from 'node:worker_threads';

const {port1: closedPort} = new MessageChannel();
closedPort.close();

/**
 * Transferring memory to a closed port frees it. The garbage collector would wait for 32 MB.
 * @param {Buffer<ArrayBuffer>} buffer
 */
function freeBuffer(buffer) {
  closedPort.postMessage(null, [buffer.buffer]);
}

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
