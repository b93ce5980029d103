import {LIMITS, checkRoomForOneMore, checkUploadSize} from '@heemfolio/contract';
import {useState} from 'react';
import {create} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {removePhotos, storePhoto} from '../services/photos.service';
import {spareBytesOf} from '../utils/draftMedia';
import {mediaProblemOf, type MediaProblem} from '../utils/mediaProblem';
import {takeTurns} from '../utils/takeTurns';
import {useDevice} from './useDevice';
import {useDraftActions} from './useDraftActions';
import {useDraftRooms} from './useDraftRooms';

interface PendingPhoto {
  draftId: string;
  roomId: string;
}

// Shared by all screens, because processing continues after the camera or the step unmounts.
const usePendingPhotos = create<{photos: PendingPhoto[]}>(() => ({photos: []}));
const runSerially = takeTurns();

/** The room id of each picture of draft `draftId` that is still being processed. */
export function usePendingRoomIds(draftId: string): string[] {
  return usePendingPhotos(
    useShallow(({photos}) =>
      photos.filter(photo => photo.draftId === draftId).map(photo => photo.roomId),
    ),
  );
}

/** Adds temporary pictures to a draft's rooms, one at a time to limit memory and keep their order. */
export function usePhotoIntake(draftId: string) {
  const device = useDevice();
  const drafts = useDraftActions();
  const {rooms, edit} = useDraftRooms(draftId);
  const pendingRoomIds = usePendingRoomIds(draftId);
  // The gallery closes before `pick` resolves, for example while iCloud photos download.
  const [galleryRoomId, setGalleryRoomId] = useState<string | null>(null);

  const countPendingPhotos = (roomId: string) => pendingRoomIds.filter(id => id === roomId).length;

  /** Includes the pending photos. */
  function countPhotos(roomId: string): number {
    return (rooms.find(({id}) => id === roomId)?.photos.length ?? 0) + countPendingPhotos(roomId);
  }

  async function addPicture(roomId: string, temporaryUri: string) {
    const photo = await storePhoto(device, temporaryUri, drafts.folderOf(draftId));
    const draft = drafts.read(draftId);
    const room = draft?.rooms.find(({id}) => id === roomId);
    if (!room) {
      return removePhotos(device.files, [photo]);
    }
    try {
      checkRoomForOneMore(room.photos.length, LIMITS.photosPerRoom);
      checkUploadSize(photo.sizeBytes, spareBytesOf(draft));
      edit.addPhoto(roomId, {...photo, caption: ''});
    } catch (error) {
      await removePhotos(device.files, [photo]);
      throw error;
    }
  }

  /** Resolves to a problem for each rejected picture; the others are still added. */
  async function addPictures(
    roomId: string,
    pictures: {uri: string; name?: string}[],
  ): Promise<MediaProblem[]> {
    usePendingPhotos.setState(({photos}) => ({
      photos: [...photos, ...pictures.map(() => ({draftId, roomId}))],
    }));
    const problems: MediaProblem[] = [];
    await Promise.all(
      pictures.map(({uri, name}) =>
        runSerially(() => addPicture(roomId, uri))
          .catch((error: unknown) => problems.push(mediaProblemOf(error, name)))
          .finally(() => usePendingPhotos.setState(({photos}) => ({photos: photos.slice(1)}))),
      ),
    );
    return problems;
  }

  async function addFromGallery(roomId: string): Promise<MediaProblem[]> {
    setGalleryRoomId(roomId);
    try {
      const selectionLimit = LIMITS.photosPerRoom - countPhotos(roomId);
      return await addPictures(roomId, await device.gallery.pick(selectionLimit));
    } catch (error) {
      return [mediaProblemOf(error)];
    } finally {
      setGalleryRoomId(current => (current === roomId ? null : current));
    }
  }

  return {
    isBusy: pendingRoomIds.length > 0 || galleryRoomId !== null,
    galleryRoomId,
    countPendingPhotos,
    countPhotos,
    addPictures,
    addFromGallery,
  };
}
