import {isIos, native, nativeError} from '../../../test/native/support/nativeModules';
import {CACHE, disk, filesIn} from '../../../test/native/support/fakeDisk';
import {filePicker} from './filePicker';
import {localFiles} from './localFiles';

const picker = native.RNDocumentPicker;
const saveDialog = isIos ? picker.writeDocuments : picker.saveDocument;
const pickPdf = () => filePicker.pick({accept: 'pdf', multiple: false});
const picked = (fields: object) => [{uri: 'content://docs/1', name: null, type: null, ...fields}];
const COPY_FAILED = [{status: 'error', copyError: 'No data was copied to the destination file'}];

beforeEach(() => disk.clear());

describe('picking', () => {
  it('copies the file under a name of its own, and measures the copy', async () => {
    picker.pick.mockResolvedValueOnce(picked({name: '../deed.pdf', size: null}));
    picker.keepLocalCopy.mockImplementationOnce(async ({files: [{fileName}]}) => {
      disk.set(`${CACHE}/7/${fileName}`, Buffer.from('%PDF-'));
      return [{status: 'success', localUri: `file://${CACHE}/7/${fileName}`}];
    });

    expect(await pickPdf()).toEqual([
      {uri: `file://${CACHE}/7/picked.bin`, name: '../deed.pdf', mimeType: null, sizeBytes: 5},
    ]);
    expect(picker.pick.mock.calls[0][0].type).toEqual([
      isIos ? 'com.adobe.pdf' : 'application/pdf',
    ]);
  });

  it('gives no files when cancelled', async () => {
    picker.pick.mockRejectedValueOnce(nativeError('OPERATION_CANCELED'));
    expect(await pickPdf()).toEqual([]);
  });

  it('hands on an empty file, so that the app can explain it', async () => {
    picker.pick.mockResolvedValueOnce(picked({name: 'empty.pdf', size: 0}));
    picker.keepLocalCopy.mockResolvedValueOnce(COPY_FAILED);
    expect(await pickPdf()).toMatchObject([{name: 'empty.pdf', sizeBytes: 0}]);
  });

  it('rejects when the copy failed, although the library resolves', async () => {
    picker.pick.mockResolvedValueOnce(picked({size: 900}));
    picker.keepLocalCopy.mockResolvedValueOnce(COPY_FAILED);
    await expect(pickPdf()).rejects.toThrow('could not be copied');
  });
});

describe('saving a copy', () => {
  const save = () =>
    filePicker.saveCopy({path: 'r.pdf', name: 'Report 1/2.pdf', mimeType: 'application/pdf'});

  beforeEach(() => localFiles.write('r.pdf', new Uint8Array(4)));
  afterEach(async () => {
    expect(filesIn(CACHE)).toEqual([]);
    expect(await localFiles.sizeOf('r.pdf')).toBe(4);
  });

  it('offers it under its name', async () => {
    expect(await save()).toBe('saved');
    expect(saveDialog.mock.calls[0][0]).toMatchObject({
      fileName: 'Report 1-2.pdf',
      sourceUris: [expect.stringMatching(/\/Report%201-2\.pdf$/)],
    });
  });

  it('can be cancelled', async () => {
    saveDialog.mockRejectedValueOnce(nativeError('OPERATION_CANCELED'));
    expect(await save()).toBe('cancelled');
  });

  it('treats the second call of a double tap as cancelled', async () => {
    saveDialog.mockRejectedValueOnce(nativeError('ASYNC_OP_IN_PROGRESS'));
    expect(await save()).toBe('cancelled');
  });

  it('rejects when nothing was written, although the library resolves', async () => {
    picker.writeDocuments.mockResolvedValueOnce([{uri: 'content://x', error: 'No output stream'}]);
    await expect(save()).rejects.toThrow('could not be written');
  });
});
