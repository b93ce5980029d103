import {fromByteArray, toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {newId} from '../../utils/newId';
import type {LocalFiles} from '../localFiles';
import {toAbsolutePath, toFileUri} from './fileUri';

const {fs} = BlobUtil;

export const inMediaFolder = (path: string) => `${fs.dirs.DocumentDir}/media/${path}`;
export const newTemporaryPath = () => `${fs.dirs.CacheDir}/${newId()}`;

/** Android's `unlink` rejects when there is nothing to remove. */
export async function removeIfPresent(absolutePath: string): Promise<void> {
  try {
    await fs.unlink(absolutePath);
  } catch (error) {
    if (await fs.exists(absolutePath)) {
      throw error;
    }
  }
}

async function moveIn(source: string, path: string): Promise<void> {
  const target = inMediaFolder(path);
  await fs.mkdir(target.slice(0, target.lastIndexOf('/'))).catch((error: {code?: string}) => {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  });
  // iOS does not move onto an existing file.
  await removeIfPresent(target);
  await fs.mv(source, target);
}

/** The whole of Documents, because the scanner also writes there. Android's manifest does the same. */
export async function excludeFromBackups(): Promise<void> {
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(encodeURI(fs.dirs.DocumentDir));
  }
}

export const localFiles: LocalFiles = {
  keep: async (temporaryUri, path) => moveIn(toAbsolutePath(temporaryUri), path),
  discard: async temporaryUri => removeIfPresent(toAbsolutePath(temporaryUri)),

  async write(path, bytes) {
    const partial = newTemporaryPath();
    try {
      await fs.writeFile(partial, fromByteArray(bytes), 'base64');
      await moveIn(partial, path);
    } catch (error) {
      await removeIfPresent(partial);
      throw error;
    }
  },

  read: async path => toByteArray(await fs.readFile(inMediaFolder(path), 'base64')),

  async sizeOf(path) {
    const file = inMediaFolder(path);
    return (await fs.exists(file)) ? (await fs.stat(file)).size : null;
  },

  sha256: path => fs.hash(inMediaFolder(path), 'sha256'),
  uriOf: async path => toFileUri(inMediaFolder(path)),

  formPart: async (path, type) => ({
    uri: toFileUri(inMediaFolder(path)),
    name: path.slice(path.lastIndexOf('/') + 1),
    type,
  }),

  async list(path) {
    const folder = inMediaFolder(path);
    return (await fs.isDir(folder)) ? fs.ls(folder) : [];
  },

  remove: path => removeIfPresent(inMediaFolder(path)),
};
