import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type {FilePicker, PickedFile} from '../filePicker';
import {toAbsolutePath, toFileUri} from './fileUri';
import {inMediaFolder, newTemporaryPath, removeIfPresent} from './localFiles';

const {fs} = BlobUtil;

/** `IN_PROGRESS` is the second call of a double tap; the first one has opened the dialog. */
const CANCELLATION_CODES: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

function ignoreCancellation(error: unknown): [] {
  if (isErrorWithCode(error) && CANCELLATION_CODES.includes(error.code)) {
    return [];
  }
  throw error;
}

/** Android lends a picked file only for a while, so it is copied at once. */
async function copyOf({uri, size}: DocumentPickerResponse): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked.bin'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    return copy.localUri;
  }
  if (size !== 0) {
    throw new Error('The picked file could not be copied');
  }
  // Android refuses to copy an empty file, which the app would rather name and explain.
  const empty = newTemporaryPath();
  await fs.writeFile(empty, '');
  return toFileUri(empty);
}

async function toPickedFile(picked: DocumentPickerResponse): Promise<PickedFile> {
  const uri = await copyOf(picked);
  const {size} = await fs.stat(toAbsolutePath(uri));
  return {uri, name: picked.name ?? '', mimeType: picked.type, sizeBytes: size};
}

export const filePicker: FilePicker = {
  async pick({accept, multiple}) {
    const picked = await pick({
      type: accept === 'pdf' ? [types.pdf] : [types.pdf, types.images],
      allowMultiSelection: multiple,
    }).catch(ignoreCancellation);
    return Promise.all(picked.map(toPickedFile));
  },

  async saveCopy({path, name, mimeType}) {
    // iOS ignores `fileName` and offers the source's own name, so the source is a named copy.
    const fileName = name.replaceAll('/', '-');
    const folder = newTemporaryPath();
    const source = `${folder}/${fileName}`;
    try {
      await fs.mkdir(folder);
      await fs.cp(inMediaFolder(path), source);
      const [saved] = await saveDocuments({
        sourceUris: [toFileUri(source)],
        fileName,
        mimeType,
        copy: true,
      }).catch(ignoreCancellation);
      if (saved?.error) {
        throw new Error('The copy could not be written');
      }
      return saved ? 'saved' : 'cancelled';
    } finally {
      await removeIfPresent(folder);
    }
  },
};
