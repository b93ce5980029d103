import {useMemo} from 'react';
import {removePhotos} from '../services/photos.service';
import type {DraftPhoto, DraftRoom} from '../types/draft.types';
import {moveItem} from '../utils/moveItem';
import {newId} from '../utils/newId';
import {useDevice} from './useDevice';
import {useDraftSection} from './useDraftSection';

export type RoomDetails = Pick<DraftRoom, 'name' | 'roomType'>;

export function useDraftRooms(draftId: string) {
  const {files} = useDevice();
  const [rooms, setRooms] = useDraftSection(draftId, 'rooms');

  const edit = useMemo(() => {
    const change = (roomId: string, changesTo: (room: DraftRoom) => Partial<DraftRoom>) =>
      setRooms(list =>
        list.map(room => (room.id === roomId ? {...room, ...changesTo(room)} : room)),
      );
    return {
      add: (details: RoomDetails) =>
        setRooms(list => [...list, {id: newId(), ...details, photos: []}]),
      rename: (roomId: string, details: RoomDetails) => change(roomId, () => details),
      move: (roomId: string, by: -1 | 1) => setRooms(list => moveItem(list, roomId, by)),
      async remove(room: DraftRoom) {
        await setRooms(list => list.filter(each => each.id !== room.id));
        await removePhotos(files, room.photos);
      },
      addPhoto: (roomId: string, photo: DraftPhoto) =>
        change(roomId, ({photos}) => ({photos: [...photos, photo]})),
      setCaption: (roomId: string, photoId: string, caption: string) =>
        change(roomId, ({photos}) => ({
          photos: photos.map(each => (each.id === photoId ? {...each, caption} : each)),
        })),
      async removePhoto(roomId: string, photo: DraftPhoto) {
        await change(roomId, ({photos}) => ({photos: photos.filter(each => each.id !== photo.id)}));
        await removePhotos(files, [photo]);
      },
    };
  }, [files, setRooms]);

  return {rooms, edit};
}

export type RoomEdits = ReturnType<typeof useDraftRooms>['edit'];
