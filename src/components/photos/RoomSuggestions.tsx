import type {PropertyType, RoomType} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDoubleTapLock} from '../../hooks/useDoubleTapLock';
import type {RoomDetails} from '../../hooks/useDraftRooms';
import {roomIcons} from '../../theme/icons';
import type {DraftRoom} from '../../types/draft.types';
import {freeRoomName, suggestedRooms} from '../../utils/roomSuggestions';
import {Chip} from '../ui/Chip';
import {Field} from '../ui/Field';
import {Tile} from '../wizard/Tile';
import {RoomSheet} from './RoomSheet';

interface RoomSuggestionsProps {
  type: PropertyType | null;
  rooms: readonly DraftRoom[];
  onAdd(details: RoomDetails): void;
}

/** Large tiles while choosing a room is the only action of the step, then chips. */
export function RoomSuggestions({type, rooms, onAdd}: RoomSuggestionsProps) {
  const {t} = useTranslation();
  const [isNaming, setNaming] = useState(false);
  const {isLocked, startLock} = useDoubleTapLock();
  const suggestions = suggestedRooms(type, rooms);
  if (suggestions.length === 0) {
    return null;
  }

  function selectRoomType(roomType: RoomType) {
    if (roomType === 'other') {
      setNaming(true);
    } else {
      startLock();
      onAdd({name: freeRoomName(t(`terms.roomType.${roomType}`), rooms), roomType});
    }
  }

  return (
    <Field label={t('photos.suggestions')}>
      <View pointerEvents={isLocked ? 'none' : 'auto'} className="flex-row flex-wrap gap-2">
        {suggestions.map(roomType => {
          const name = t(`terms.roomType.${roomType}`);
          const spokenLabel = t('photos.addNamed', {name});
          const props = {label: name, onPress: () => selectRoomType(roomType)};
          return rooms.length === 0 ? (
            <Tile key={roomType} icon={roomIcons[roomType]} aria-label={spokenLabel} {...props} />
          ) : (
            <Chip key={roomType} icon="plus" spokenLabel={spokenLabel} {...props} />
          );
        })}
      </View>
      {isNaming && <RoomSheet rooms={rooms} onSave={onAdd} onClose={() => setNaming(false)} />}
    </Field>
  );
}
