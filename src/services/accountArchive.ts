import {MB} from '@heemfolio/contract';
import type {Backend} from '../api/backend';
import type {Device} from '../device';

const ARCHIVE = {name: 'heemfolio.zip', mimeType: 'application/zip'};
/**
 * React Native holds a whole response in memory and passes it on as Base64, which takes about five
 * times its size. Android limits an app's heap to 192 MB on many phones.
 */
export const MAX_ARCHIVE_BYTES = 30 * MB;

interface ArchiveParts extends Pick<Device, 'files' | 'filePicker'> {
  api: Backend;
  /** Holds the archive until the user has chosen where to save it. */
  directory: string;
}

/** Downloads the account's ZIP for the user to save. `fileIds` are the files that it will contain. */
export async function saveAccountArchive(
  {api, files, filePicker, directory}: ArchiveParts,
  fileIds: string[],
): Promise<'saved' | 'cancelled' | 'too_large'> {
  let mediaBytes = 0;
  for (const id of fileIds) {
    const {sizeBytes, report} = await api.call('getFile', {params: {id}});
    mediaBytes += sizeBytes + (report?.sizeBytes ?? 0);
  }
  if (mediaBytes > MAX_ARCHIVE_BYTES) {
    return 'too_large';
  }
  const path = `${directory}/${ARCHIVE.name}`;
  await files.write(path, await api.download('exportAccount', {}));
  return filePicker.saveCopy({path, ...ARCHIVE}).finally(() => files.remove(path));
}
