import {randomUUID} from 'node:crypto';
import {Readable} from 'node:stream';
import type {Context} from '../context';
import type {FileHead} from '../files/findFile';
import {decrypt, encrypt, type Chunks} from './encryption';
import {unwrapKey} from './fileKeys';
import {expectObject, objectKey, removeLooseObjects} from './looseObjects';

export type KeyedFile = Pick<FileHead, 'id' | 'wrappedKey'>;

interface SealedObject {
  fileId: string;
  ref: string;
  seal: Buffer;
}

/** Hashes, encrypts and stores `content` as a loose object, for a transaction to keep. */
export async function storeSealed(
  context: Context,
  file: KeyedFile,
  content: Chunks,
): Promise<SealedObject & {sha256: string}> {
  const name = {fileId: file.id, ref: randomUUID()};
  const {chunks, result} = encrypt(unwrapKey(context.settings.mediaKey, file.wrappedKey), content);
  await expectObject(context, name);
  try {
    await context.storage.write(objectKey(name), chunks);
  } catch (error) {
    await removeLooseObjects(context, [name.ref]);
    throw error;
  }
  return {...name, ...result};
}

/** The decrypted bytes. The storage is not asked until the stream is read. */
export function openSealed(context: Context, file: KeyedFile, object: SealedObject): Readable {
  const key = unwrapKey(context.settings.mediaKey, file.wrappedKey);
  async function* content() {
    yield* decrypt(key, object.seal, await context.storage.read(objectKey(object)));
  }
  return Readable.from(content(), {objectMode: false});
}
