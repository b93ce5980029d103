import {mkdir, open, readdir, rm, rmdir, unlink, type FileHandle} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {MB} from '@heemfolio/contract';
import type {Chunks} from './encryption';
import type {Storage} from './storage';

/** Syncing during an upload leaves less to wait for after its last byte. */
const SYNC_INTERVAL_BYTES = 4 * MB;

function ignoring(...codes: string[]) {
  return (error: NodeJS.ErrnoException): undefined => {
    if (!codes.includes(error.code ?? '')) {
      throw error;
    }
  };
}

/** A folder goes with its last object, which may happen between making it and using it. */
async function createWithFolder(path: string): Promise<FileHandle> {
  for (;;) {
    const handle = await open(path, 'w', 0o600).catch(ignoring('ENOENT'));
    if (handle) {
      return handle;
    }
    await mkdir(dirname(path), {recursive: true, mode: 0o700});
  }
}

async function writeAndSync(handle: FileHandle, content: Chunks): Promise<void> {
  let unsyncedBytes = 0;
  for await (const chunk of content) {
    await handle.appendFile(chunk);
    unsyncedBytes += chunk.length;
    if (unsyncedBytes >= SYNC_INTERVAL_BYTES) {
      await handle.datasync();
      unsyncedBytes = 0;
    }
  }
  await handle.sync();
}

/** A directory that was removed concurrently has no entries left to sync. */
async function syncDirectory(path: string): Promise<void> {
  const handle = await open(path, 'r').catch(ignoring('ENOENT'));
  await handle?.sync().finally(() => handle.close());
}

async function namesIn(path: string): Promise<string[]> {
  return (await readdir(path).catch(ignoring('ENOENT', 'ENOTDIR'))) ?? [];
}

export function createDiskStorage(root: string): Storage {
  async function remove(key: string) {
    const path = join(root, key);
    await unlink(path).catch(ignoring('ENOENT'));
    await rmdir(dirname(path)).catch(ignoring('ENOENT', 'ENOTEMPTY'));
  }

  return {
    async write(key, content) {
      const path = join(root, key);
      const handle = await createWithFolder(path);
      try {
        await writeAndSync(handle, content).finally(() => handle.close());
        await Promise.all([syncDirectory(dirname(path)), syncDirectory(root)]);
      } catch (error) {
        await remove(key);
        throw error;
      }
    },

    async read(key) {
      const handle = await open(join(root, key), 'r');
      return handle.createReadStream();
    },

    async *list(onlyFolder) {
      for (const folder of onlyFolder ? [onlyFolder] : await namesIn(root)) {
        yield* (await namesIn(join(root, folder))).map(name => `${folder}/${name}`);
      }
    },

    remove,
    removeFolder: folder => rm(join(root, folder), {recursive: true, force: true}),
  };
}
