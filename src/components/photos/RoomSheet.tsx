import {ROOM_TYPES, type RoomType} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {RoomDetails} from '../../hooks/useDraftRooms';
import {freeRoomName} from '../../utils/roomSuggestions';
import {ChipChoice} from '../ui/ChipChoice';
import {NameSheet} from '../wizard/NameSheet';

interface RoomSheetProps {
  /** The room to rename; without one, a room is added. */
  room?: RoomDetails;
  rooms: readonly RoomDetails[];
  onSave(details: RoomDetails): void;
  onClose(): void;
}

export function RoomSheet({room, rooms, onSave, onClose}: RoomSheetProps) {
  const {t} = useTranslation();
  const [roomType, setRoomType] = useState<RoomType>(room?.roomType ?? 'other');
  const keepsName =
    room &&
    (room.roomType === roomType || !room.name.startsWith(t(`terms.roomType.${room.roomType}`)));
  return (
    <NameSheet
      title={t(room ? 'photos.room.rename' : 'photos.room.add')}
      label={t('terms.field.name')}
      suggestion={keepsName ? room.name : freeRoomName(t(`terms.roomType.${roomType}`), rooms)}
      onClose={onClose}
      onSave={name => {
        onSave({name, roomType});
        onClose();
      }}>
      <ChipChoice
        label={t('photos.room.type')}
        options={ROOM_TYPES.map(value => ({value, label: t(`terms.roomType.${value}`)}))}
        value={roomType}
        onChange={setRoomType}
      />
    </NameSheet>
  );
}
