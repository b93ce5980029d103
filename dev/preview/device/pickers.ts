import {DOCUMENT_TYPE} from '@heemfolio/contract';
import type {FilePicker, PickedFile} from '../../../src/device/filePicker';
import type {Gallery} from '../../../src/device/gallery';
import {files} from './disk';

const PICTURES = 'image/*';

function chooseFiles(accept: string, multiple: boolean): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(
        Array.from(input.files ?? [], file => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          mimeType: file.type || null,
          sizeBytes: file.size,
        })),
      );
    };
    document.body.append(input);
    input.click();
  });
}

export const filePicker: FilePicker = {
  pick: ({accept, multiple}) =>
    chooseFiles(accept === 'pdf' ? DOCUMENT_TYPE : `${DOCUMENT_TYPE},${PICTURES}`, multiple),
  async saveCopy({path, name}) {
    const href = await files.uriOf(path);
    Object.assign(document.createElement('a'), {href, download: name}).click();
    return 'saved';
  },
};

export const gallery: Gallery = {
  pick: async limit => (await chooseFiles(PICTURES, limit > 1)).slice(0, limit),
};
