import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {colors} from '../../theme/tokens';
import type {DraftRoom} from '../../types/draft.types';
import {MediaImage} from '../media/MediaImage';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

/** Two rows; the last tile expands the grid. */
const COLLAPSED_TILE_COUNT = 6;

export interface PhotoGridProps {
  room: DraftRoom;
  /** Pictures that are still being processed. */
  pendingCount: number;
  onOpen(index: number): void;
}

function Cell({children}: {children: ReactNode}) {
  return <View className="aspect-square w-[33.33%] p-1">{children}</View>;
}

export function PhotoGrid({room: {name, photos}, pendingCount, onOpen}: PhotoGridProps) {
  const {t} = useTranslation();
  const [isExpanded, setExpanded] = useState(false);
  const visiblePhotos =
    isExpanded || photos.length <= COLLAPSED_TILE_COUNT
      ? photos
      : photos.slice(0, COLLAPSED_TILE_COUNT - 1);

  return (
    <View className="-m-1 flex-row flex-wrap">
      {visiblePhotos.map((photo, index) => (
        <Cell key={photo.id}>
          <Touchable
            aria-label={t('file.openPhoto', {room: name, position: index + 1})}
            onPress={() => onOpen(index)}
            className="flex-1">
            <MediaImage
              source={{kind: 'local', path: photo.thumbnailPath}}
              className="flex-1 rounded-thumb"
            />
            {photo.caption !== '' && (
              <View className="absolute bottom-1.5 left-1.5 rounded-full bg-navy-deep/70 p-1">
                <Icon name="text" size={14} color="white" />
              </View>
            )}
          </Touchable>
        </Cell>
      ))}
      {visiblePhotos.length < photos.length && (
        <Cell>
          <Touchable
            aria-label={`${t('photos.showAll')}, ${name}`}
            onPress={() => setExpanded(true)}
            className="flex-1 items-center justify-center rounded-thumb bg-navy-wash">
            <Text variant="heading">{`+${photos.length - visiblePhotos.length}`}</Text>
          </Touchable>
        </Cell>
      )}
      {pendingCount > 0 && (
        <Cell>
          <View className="flex-1 justify-center rounded-thumb bg-panel">
            <ActivityIndicator aria-label={t('photos.preparing')} color={colors.navy} />
          </View>
        </Cell>
      )}
    </View>
  );
}
