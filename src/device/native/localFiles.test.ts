import {isIos, native, nativeError} from '../../../test/native/support/nativeModules';
import {CACHE, DOCUMENTS, disk, filesIn} from '../../../test/native/support/fakeDisk';
import {excludeFromBackups, localFiles as files} from './localFiles';

const BYTES = Uint8Array.from({length: 256}, (_, index) => index);

beforeEach(() => disk.clear());

it('writes, replaces and reads back bytes, leaving no partial file', async () => {
  await Promise.all([files.write('a/b/1.pdf', BYTES), files.write('a/b/2.pdf', BYTES)]);
  await files.write('a/b/1.pdf', BYTES.subarray(97, 100));

  expect(await files.read('a/b/2.pdf')).toEqual(BYTES);
  expect(await files.sizeOf('a/b/1.pdf')).toBe(3);
  expect(await files.sha256('a/b/1.pdf')).toMatch(/^ba7816bf8f01cfea/);
  expect((await files.list('a/b')).sort()).toEqual(['1.pdf', '2.pdf']);
  expect(filesIn(CACHE)).toEqual([]);
});

it('keeps the old content when the disk fills up halfway', async () => {
  await files.write('1.pdf', BYTES);
  native.ReactNativeBlobUtil.writeFile.mockImplementationOnce(async path => {
    disk.set(path, Buffer.from('half'));
    throw nativeError('EUNSPECIFIED');
  });

  await expect(files.write('1.pdf', new Uint8Array(9))).rejects.toThrow();
  expect(await files.read('1.pdf')).toEqual(BYTES);
  expect(filesIn(CACHE)).toEqual([]);
});

it('moves a temporary file in, whatever its name', async () => {
  disk.set(`${CACHE}/Küche 100%.jpg`, Buffer.from(BYTES));
  await files.keep(`file://${CACHE}/K%C3%BCche%20100%25.jpg`, 'draft/1.jpg');

  const uri = `file://${DOCUMENTS}/media/draft/1.jpg`;
  expect(filesIn('/phone')).toEqual([`${DOCUMENTS}/media/draft/1.jpg`]);
  expect(await files.uriOf('draft/1.jpg')).toBe(uri);
  expect(await files.formPart('draft/1.jpg', 'image/jpeg')).toEqual({
    uri,
    name: '1.jpg',
    type: 'image/jpeg',
  });
});

it('removes folders whole, and takes what is missing calmly', async () => {
  await files.write('draft/rooms/1.jpg', BYTES);
  await files.remove('draft');
  await files.remove('draft');
  await files.discard(`file://${CACHE}/gone.jpg`);

  expect(await files.sizeOf('draft/rooms/1.jpg')).toBeNull();
  expect(await files.list('draft')).toEqual([]);
});

it("never touches the user's original behind a content URI", async () => {
  await expect(files.discard('content://media/external/images/7')).rejects.toThrow(TypeError);
});

it('keeps documents out of iOS backups', async () => {
  await excludeFromBackups();
  expect(native.ReactNativeBlobUtil.excludeFromBackupKey.mock.calls).toEqual(
    isIos ? [[`file://${DOCUMENTS}`]] : [],
  );
});
