import type {PropertyType} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {RoomDetails} from '../../hooks/useDraftRooms';
import type {DraftRoom} from '../../types/draft.types';
import {freeRoomName, suggestedRooms} from '../../utils/roomSuggestions';
import {Chip} from '../ui/Chip';
import {Field} from '../ui/Field';
import {RoomSheet} from './RoomSheet';

interface RoomSuggestionsProps {
  type: PropertyType | null;
  rooms: readonly DraftRoom[];
  onAdd(details: RoomDetails): void;
}

export function RoomSuggestions({type, rooms, onAdd}: RoomSuggestionsProps) {
  const {t} = useTranslation();
  const [isNaming, setNaming] = useState(false);
  const suggestions = suggestedRooms(type, rooms);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Field label={t('photos.suggestions')}>
      <View className="flex-row flex-wrap gap-2">
        {suggestions.map(roomType => {
          const name = t(`terms.roomType.${roomType}`);
          return (
            <Chip
              key={roomType}
              icon="plus"
              label={name}
              spokenLabel={t('photos.addNamed', {name})}
              onPress={() =>
                roomType === 'other'
                  ? setNaming(true)
                  : onAdd({name: freeRoomName(name, rooms), roomType})
              }
            />
          );
        })}
      </View>
      {isNaming && <RoomSheet rooms={rooms} onSave={onAdd} onClose={() => setNaming(false)} />}
    </Field>
  );
}
