// JavaScript, because encryptionWorker.js imports it.
import {MessageChannel} from 'node:worker_threads';

const {port1: closedPort} = new MessageChannel();
closedPort.close();

/**
 * Frees the memory of `buffer` by transferring it to a closed port, unless `buffer` covers only part
 * of that memory. Uploads otherwise trigger a full garbage collection about every 50 MB.
 * @param {Buffer<ArrayBuffer>} buffer
 */
export function freeBuffer(buffer) {
  if (buffer.byteLength === buffer.buffer.byteLength) {
    closedPort.postMessage(null, [buffer.buffer]);
  }
}
