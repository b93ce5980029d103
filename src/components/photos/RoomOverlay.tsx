import {useTranslation} from 'react-i18next';
import type {RoomEdits} from '../../hooks/useDraftRooms';
import type {DraftRoom} from '../../types/draft.types';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {MenuSheet} from '../ui/MenuSheet';
import {RoomPager} from './RoomPager';
import {RoomSheet} from './RoomSheet';

/** What covers the page for one room; a number is the photo opened full screen. */
export type RoomView = 'options' | 'rename' | 'remove' | number;

interface RoomOverlayProps {
  view: RoomView;
  room: DraftRoom;
  rooms: readonly DraftRoom[];
  edit: RoomEdits;
  onShow(view: RoomView): void;
  onClose(): void;
}

export function RoomOverlay({view, room, rooms, edit, onShow, onClose}: RoomOverlayProps) {
  const {t} = useTranslation();
  const {id, name, photos} = room;

  switch (view) {
    case 'options':
      return (
        <MenuSheet
          title={name}
          onClose={onClose}
          entries={[
            {
              icon: 'pencil-outline',
              title: t('photos.room.rename'),
              onPress: () => onShow('rename'),
            },
            {
              icon: 'arrow-up',
              title: t('wizard.moveUp'),
              disabled: room === rooms[0],
              onPress: () => edit.move(id, -1),
            },
            {
              icon: 'arrow-down',
              title: t('wizard.moveDown'),
              disabled: room === rooms.at(-1),
              onPress: () => edit.move(id, 1),
            },
            {
              icon: 'trash-can-outline',
              title: t('common.remove'),
              destructive: true,
              onPress: () => (photos.length > 0 ? onShow('remove') : edit.remove(room)),
            },
          ]}
        />
      );
    case 'rename':
      return (
        <RoomSheet
          room={room}
          rooms={rooms}
          onSave={details => edit.rename(id, details)}
          onClose={onClose}
        />
      );
    case 'remove':
      return (
        <ConfirmSheet
          destructive
          title={t('photos.room.removeTitle', {name})}
          message={t('photos.room.removeMessage', {count: photos.length})}
          confirmLabel={t('common.remove')}
          onConfirm={() => edit.remove(room)}
          onClose={onClose}
        />
      );
    default:
      return <RoomPager room={room} startIndex={view} edit={edit} onClose={onClose} />;
  }
}
