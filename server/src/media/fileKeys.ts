import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';
import type {Context} from '../context';
import {SettingsError} from '../settings';
import {mediaKeyCheck} from './tables';

// AES key wrap with its standard check value (RFC 3394): unwrapping with another key fails.
const KEY_WRAP = 'id-aes256-wrap';
const CHECK_VALUE = Buffer.alloc(8, 0xa6);
const KEY_BYTES = 32;

export function newWrappedKey(mediaKey: Buffer): Buffer {
  const cipher = createCipheriv(KEY_WRAP, mediaKey, CHECK_VALUE);
  return Buffer.concat([cipher.update(randomBytes(KEY_BYTES)), cipher.final()]);
}

export function unwrapKey(mediaKey: Buffer, wrappedKey: Buffer): Buffer {
  const decipher = createDecipheriv(KEY_WRAP, mediaKey, CHECK_VALUE);
  return Buffer.concat([decipher.update(wrappedKey), decipher.final()]);
}

/** Refuses a `MEDIA_KEY` other than the one that this database was first started with. */
export async function checkMediaKey({
  db,
  settings,
}: Pick<Context, 'db' | 'settings'>): Promise<void> {
  await db
    .insert(mediaKeyCheck)
    .values({wrappedKey: newWrappedKey(settings.mediaKey)})
    .onConflictDoNothing();
  for (const {wrappedKey} of await db.select().from(mediaKeyCheck)) {
    try {
      unwrapKey(settings.mediaKey, wrappedKey);
    } catch {
      throw new SettingsError(["MEDIA_KEY: is not the key that this database's media use"]);
    }
  }
}
