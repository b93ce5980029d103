import {
  CACHE,
  DOCUMENTS,
  blobUtilModule,
  disk,
  filesIn,
} from '../../../test/native/support/fakeDisk';
import {removeOrphanedFiles} from './orphanedFiles';

const UUID = '0f8fad5b-d9cb-469f-a165-70867728950e';

const createFile = (path: string) => blobUtilModule.writeFile(path, 'utf8', 'content');

beforeEach(async () => {
  disk.clear();
  await blobUtilModule.mkdir(DOCUMENTS);
  await blobUtilModule.mkdir(CACHE);
});

it.each([
  `${DOCUMENTS}/DOCUMENT_SCAN_0_20270107_101500.jpg`,
  `${CACHE}/${UUID}`,
  `${CACHE}/${UUID}.JPEG`,
  `${CACHE}/${UUID.toUpperCase()}/picked.bin`,
  `${CACHE}/rn_image_picker_lib_temp_${UUID}.jpg`,
  `${CACHE}/VisionCamera_4815162342.jpg`,
  `${CACHE}/mlkit_docscan_ui_client/4815162342.jpg`,
])('removes %s', async path => {
  await createFile(path);
  await removeOrphanedFiles();
  expect(filesIn('/phone')).toEqual([]);
});

it.each([
  `${DOCUMENTS}/media/${UUID}.jpg`,
  `${DOCUMENTS}/datastore/RN_KEYCHAIN.preferences_pb`,
  `${CACHE}/com.crashlytics.data/report`,
])('keeps %s', async path => {
  await createFile(path);
  await removeOrphanedFiles();
  expect(filesIn('/phone')).toEqual([path]);
});
