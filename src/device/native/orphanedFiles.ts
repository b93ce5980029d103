import BlobUtil from 'react-native-blob-util';
import {removeIfPresent} from './localFiles';

const {fs} = BlobUtil;

const IOS_SCANNER_PAGE = /^DOCUMENT_SCAN_/;
/** Used by `newTemporaryPath`, the document picker and the image resizer. */
const UUID_NAME = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;
/** The Android output of the gallery, the camera and the scanner. */
const ANDROID_PICTURE = /^(rn_image_picker_lib_temp_|VisionCamera_|mlkit_docscan_ui_client$)/;

async function removeEntries(directory: string, patterns: RegExp[]): Promise<void> {
  const names = await fs.ls(directory);
  const matchingNames = names.filter(name => patterns.some(pattern => pattern.test(name)));
  await Promise.all(matchingNames.map(name => removeIfPresent(`${directory}/${name}`)));
}

/**
 * Call at launch. An import that is interrupted leaves original photos and documents outside the
 * media directory, where neither signing out nor deleting the account would remove them.
 */
export async function removeOrphanedFiles(): Promise<void> {
  await Promise.all([
    removeEntries(fs.dirs.DocumentDir, [IOS_SCANNER_PAGE]),
    removeEntries(fs.dirs.CacheDir, [UUID_NAME, ANDROID_PICTURE]),
  ]);
}
