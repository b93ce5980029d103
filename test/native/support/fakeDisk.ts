import {createHash} from 'node:crypto';
import {posix} from 'node:path';
import {Platform} from 'react-native';

const FOLDER = Symbol('folder');

/** By absolute path. */
export const disk = new Map<string, Buffer | typeof FOLDER>();
export const DOCUMENTS = '/phone/Documents';
export const CACHE = '/phone/Caches';

const within = (path: string) =>
  [...disk.keys()].filter(key => key === path || key.startsWith(`${path}/`));
export const filesIn = (path: string) => within(path).filter(key => disk.get(key) !== FOLDER);
const failure = (code: string) => Object.assign(new Error(code), {code});

function makeFolders(path: string) {
  for (let folder = path; folder !== '/'; folder = posix.dirname(folder)) {
    disk.set(folder, FOLDER);
  }
}

function bytesAt(path: string): Buffer {
  const bytes = disk.get(path);
  if (!Buffer.isBuffer(bytes)) {
    throw failure('ENOENT');
  }
  return bytes;
}

/** react-native-blob-util's native half, as ReactNativeBlobUtilFS.java and .mm behave. */
export const blobUtilModule = {
  getConstants: () => ({DocumentDir: DOCUMENTS, CacheDir: CACHE}),
  // The library takes these two as the sign that it is linked.
  fetchBlob() {},
  fetchBlobForm() {},
  excludeFromBackupKey: jest.fn(async () => {}),
  exists: (path: string, done: any) => done(disk.has(path), disk.get(path) === FOLDER),
  stat: (path: string, done: any) =>
    disk.has(path) ? done(null, {size: String(bytesAt(path).length)}) : done('failed to stat path'),
  readFile: async (path: string, encoding: BufferEncoding) => bytesAt(path).toString(encoding),
  hash: async (path: string, algorithm: string) =>
    createHash(algorithm).update(bytesAt(path)).digest('hex'),
  writeFile: jest.fn(async (path: string, encoding: BufferEncoding, data: string) => {
    makeFolders(posix.dirname(path));
    disk.set(path, Buffer.from(data, encoding));
  }),
  async mkdir(path: string) {
    if (disk.has(path)) {
      throw failure('EEXIST');
    }
    makeFolders(path);
  },
  async ls(path: string) {
    if (!disk.has(path)) {
      throw failure('ENOENT');
    }
    return within(path).flatMap(key => (posix.dirname(key) === path ? posix.basename(key) : []));
  },
  cp(source: string, target: string, done: any) {
    disk.set(target, bytesAt(source));
    done();
  },
  mv(source: string, target: string, done: any) {
    const isInTheWay = Platform.OS === 'ios' && disk.has(target);
    if (isInTheWay || !disk.has(source) || !disk.has(posix.dirname(target))) {
      return done('mv failed');
    }
    disk.set(target, bytesAt(source));
    disk.delete(source);
    done();
  },
  unlink(path: string, done: any) {
    if (Platform.OS === 'android' && !disk.has(path)) {
      return done('Failed to delete');
    }
    within(path).forEach(key => disk.delete(key));
    done(null);
  },
};
