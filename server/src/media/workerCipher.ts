// Hashing and encrypting take more CPU time than receiving, so they run off the main thread.
import type {CipherGCMTypes} from 'node:crypto';
import {once} from 'node:events';
import {MessageChannel, Worker, type MessagePort} from 'node:worker_threads';

/** Two workers process more bytes than the main thread can receive. */
const WORKER_COUNT = 2;

interface CipherParameters {
  algorithm: CipherGCMTypes;
  key: Uint8Array;
  nonce: Uint8Array;
}

export interface EncryptionJob extends CipherParameters {
  port: MessagePort;
}

/** One cipher and one SHA-256 hash of its input. Each call must finish before the next starts. */
export interface WorkerCipher {
  /** Encrypts in place: the result takes over the memory of `plaintext`, which becomes empty. */
  update(plaintext: Buffer<ArrayBuffer>): Promise<Buffer<ArrayBuffer>>;
  final(): Promise<{authTag: Uint8Array; sha256: string}>;
  close(): void;
}

const workers: Worker[] = [];
let jobCount = 0;

function startWorker(): Worker {
  const worker = new Worker(new URL('./encryptionWorker.js', import.meta.url));
  // An idle worker must not keep the process alive.
  worker.unref();
  return worker;
}

export function openWorkerCipher(parameters: CipherParameters): WorkerCipher {
  const workerIndex = jobCount++ % WORKER_COUNT;
  const worker = (workers[workerIndex] ??= startWorker());
  const {port1: port, port2: workerPort} = new MessageChannel();
  worker.postMessage({...parameters, port: workerPort} satisfies EncryptionJob, [workerPort]);

  return {
    async update(plaintext) {
      port.postMessage(plaintext, [plaintext.buffer]);
      const [ciphertext] = (await once(port, 'message')) as [Uint8Array<ArrayBuffer>];
      return Buffer.from(ciphertext.buffer, ciphertext.byteOffset, ciphertext.length);
    },

    async final() {
      port.postMessage(null);
      const [digests] = await once(port, 'message');
      return digests;
    },

    close: () => port.close(),
  };
}
