import {LIMITS} from '@heemfolio/contract';
import type {Device} from '../device';
import type {LocalFiles} from '../device/localFiles';
import type {LocalPhoto} from '../types/media.types';
import {MediaRejected} from '../utils/mediaProblem';
import {newId} from '../utils/newId';

const PHOTO = {longEdge: LIMITS.photoLongEdge, quality: LIMITS.photoQuality};
const THUMBNAIL = {longEdge: 400, quality: 70};

/** Never rejects: whatever stays behind goes when its folder does. */
export async function removePhotos(
  files: LocalFiles,
  photos: readonly Pick<LocalPhoto, 'path' | 'thumbnailPath'>[],
): Promise<void> {
  await Promise.allSettled(
    photos.flatMap(photo => [files.remove(photo.path), files.remove(photo.thumbnailPath)]),
  );
}

/** Turns a temporary picture into a stored photo with its thumbnail, and discards it either way. */
export async function storePhoto(
  {files, imageResizer}: Pick<Device, 'files' | 'imageResizer'>,
  temporaryUri: string,
  folder: string,
): Promise<LocalPhoto> {
  const id = newId();
  const paths = {path: `${folder}/${id}.jpg`, thumbnailPath: `${folder}/${id}-thumb.jpg`};
  try {
    const {uri, width, height} = await imageResizer.toJpeg(temporaryUri, PHOTO).catch(() => {
      throw new MediaRejected('unreadable_picture');
    });
    await files.keep(uri, paths.path);
    const thumbnail = await imageResizer.toJpeg(await files.uriOf(paths.path), THUMBNAIL);
    await files.keep(thumbnail.uri, paths.thumbnailPath);
    const [sizeBytes, sha256] = await Promise.all([
      files.sizeOf(paths.path),
      files.sha256(paths.path),
    ]);
    if (!sizeBytes) {
      throw new MediaRejected('unreadable_picture');
    }
    return {id, ...paths, width, height, sizeBytes, sha256};
  } catch (error) {
    await removePhotos(files, [paths]);
    throw error;
  } finally {
    await Promise.allSettled([files.discard(temporaryUri)]);
  }
}
