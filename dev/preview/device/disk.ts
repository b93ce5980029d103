import {createStore, del, delMany, get, keys, set, type UseStore} from 'idb-keyval';
import type {KeyValueStorage} from '../../../src/device/keyValueStorage';
import type {LocalFiles} from '../../../src/device/localFiles';
import type {SecretStore} from '../../../src/device/secretStore';
import {phoneName, simulator} from '../simulator';

const openStore = (name: string) => createStore(`${phoneName}-${name}`, name);
const texts = openStore('texts');
const keychain = openStore('keychain');
const media = openStore('media');

async function save(key: string, value: string | Blob, store: UseStore): Promise<void> {
  if (simulator.getState().diskFull) {
    throw new Error('ENOSPC: no space left on device');
  }
  await set(key, value, store);
}

let pendingWriteCount = 0;

function trackWrite(write: Promise<void>): Promise<void> {
  pendingWriteCount += 1;
  return write.finally(() => (pendingWriteCount -= 1));
}

export const hasPendingWrites = () => pendingWriteCount > 0;

export const storage: KeyValueStorage = {
  get: async key => (await get<string>(key, texts)) ?? null,
  set: (key, value) => trackWrite(save(key, value, texts)),
  remove: key => trackWrite(del(key, texts)),
  keys: () => keys<string>(texts),
};

export const secrets: SecretStore = {
  read: async () => (await get<string>('secret', keychain)) ?? null,
  write: secret => set('secret', secret, keychain),
  clear: () => del('secret', keychain),
};

export async function blobAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

const urisByPath = new Map<string, string>();

function forgetUri(path: string): void {
  URL.revokeObjectURL(urisByPath.get(path) ?? '');
  urisByPath.delete(path);
}

async function open(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, media);
  if (!blob) {
    throw new Error('ENOENT: no such file');
  }
  return blob;
}

export function listStoredFiles(): Promise<string[]> {
  return keys<string>(media);
}

async function listPathsUnder(directory: string): Promise<string[]> {
  return (await listStoredFiles()).filter(path => path.startsWith(`${directory}/`));
}

export const files: LocalFiles = {
  async keep(temporaryUri, path) {
    await files.write(path, new Uint8Array(await (await blobAt(temporaryUri)).arrayBuffer()));
    await files.discard(temporaryUri);
  },
  discard: async temporaryUri => URL.revokeObjectURL(temporaryUri),
  async write(path, bytes) {
    await save(path, new Blob([bytes.slice()]), media);
    forgetUri(path);
  },
  read: async path => new Uint8Array(await (await open(path)).arrayBuffer()),
  sizeOf: async path => (await get<Blob>(path, media))?.size ?? null,
  async sha256(path) {
    const digest = await crypto.subtle.digest('SHA-256', await (await open(path)).arrayBuffer());
    return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
  },
  async uriOf(path) {
    const blob = await open(path);
    const uri = urisByPath.get(path) ?? URL.createObjectURL(blob);
    urisByPath.set(path, uri);
    return uri;
  },
  formPart: async (path, type) => new Blob([await open(path)], {type}),
  async list(directory) {
    const inside = (await listPathsUnder(directory)).map(path => path.slice(directory.length + 1));
    return [...new Set(inside.map(path => path.replace(/\/.*/, '')))];
  },
  async remove(path) {
    const paths = [path, ...(await listPathsUnder(path))];
    await delMany(paths, media);
    paths.forEach(forgetUri);
  },
};
