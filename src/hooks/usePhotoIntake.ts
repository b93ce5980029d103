import {LIMITS, checkRoomForOneMore, checkUploadSize} from '@heemfolio/contract';
import {useState} from 'react';
import {removePhotos, storePhoto} from '../services/photos.service';
import {spareBytesOf} from '../utils/draftMedia';
import {mediaProblemOf, type MediaProblem} from '../utils/mediaProblem';
import {takeTurns} from '../utils/takeTurns';
import {useDevice} from './useDevice';
import {useDraftActions} from './useDraftActions';
import {useDraftRooms} from './useDraftRooms';

/** Adds temporary pictures to a draft's rooms, one at a time to spare memory and keep their order. */
export function usePhotoIntake(draftId: string) {
  const device = useDevice();
  const drafts = useDraftActions();
  const {edit} = useDraftRooms(draftId);
  const [waiting, setWaiting] = useState<string[]>([]);
  const [inTurn] = useState(takeTurns);

  async function addOne(roomId: string, temporaryUri: string) {
    const photo = await storePhoto(device, temporaryUri, drafts.folderOf(draftId));
    const draft = drafts.read(draftId);
    const room = draft?.rooms.find(each => each.id === roomId);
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

  return {
    isBusy: waiting.length > 0,
    waitingIn: (roomId: string) => waiting.filter(each => each === roomId).length,
    /** Resolves to what could not be added; the other pictures go in all the same. */
    async add(roomId: string, pictures: {uri: string; name?: string}[]): Promise<MediaProblem[]> {
      setWaiting(roomIds => [...roomIds, ...pictures.map(() => roomId)]);
      const problems: MediaProblem[] = [];
      await Promise.all(
        pictures.map(({uri, name}) =>
          inTurn(() => addOne(roomId, uri))
            .catch((error: unknown) => problems.push(mediaProblemOf(error, name)))
            .finally(() => setWaiting(roomIds => roomIds.slice(1))),
        ),
      );
      return problems;
    },
  };
}
