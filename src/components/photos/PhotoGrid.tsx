import {LIMITS} from '@heemfolio/contract';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import type {IconName} from '../../theme/icons';
import {colors} from '../../theme/tokens';
import type {DraftRoom} from '../../types/draft.types';
import {MediaImage} from '../media/MediaImage';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

/** With the two tiles that add photos, three rows. The rest is drawn on request. */
const MOST_TILES = 7;

export interface PhotoGridProps {
  room: DraftRoom;
  /** Pictures that are still being prepared. */
  waiting: number;
  onOpen(index: number): void;
  onCamera(): void;
  onGallery(): void;
}

function Cell({children}: {children: ReactNode}) {
  return <View className="aspect-square w-[33.33%] p-1">{children}</View>;
}

export function PhotoGrid({
  room: {name, photos},
  waiting,
  onOpen,
  onCamera,
  onGallery,
}: PhotoGridProps) {
  const {t} = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll || photos.length <= MOST_TILES ? photos : photos.slice(0, MOST_TILES - 1);

  function addTile(icon: IconName, label: string, onPress: () => void) {
    return (
      <View className="min-h-[84px] min-w-[33.33%] grow p-1">
        <Touchable
          aria-label={`${label}, ${name}`}
          onPress={() => onPress()}
          className="grow items-center justify-center gap-1 rounded-thumb border-[1.5px] border-dashed border-outline p-1.5">
          <Icon name={icon} size={26} color="teal" />
          <Text variant="label" color="teal">
            {label}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <View className="-m-1 flex-row flex-wrap">
      {shown.map((photo, index) => (
        <Cell key={photo.id}>
          <Touchable
            aria-label={t('photos.photo', {room: name, number: index + 1})}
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
      {shown.length < photos.length && (
        <Cell>
          <Touchable
            aria-label={`${t('photos.showAll')}, ${name}`}
            onPress={() => setShowsAll(true)}
            className="flex-1 items-center justify-center rounded-thumb bg-navy-wash">
            <Text variant="heading">{`+${photos.length - shown.length}`}</Text>
          </Touchable>
        </Cell>
      )}
      {waiting > 0 && (
        <Cell>
          <View className="flex-1 justify-center rounded-thumb bg-panel">
            <ActivityIndicator aria-label={t('photos.preparing')} color={colors.navy} />
          </View>
        </Cell>
      )}
      {photos.length + waiting < LIMITS.photosPerRoom && (
        <>
          {addTile('camera-plus-outline', t('photos.take'), onCamera)}
          {addTile('image-multiple-outline', t('documents.source.gallery.short'), onGallery)}
        </>
      )}
    </View>
  );
}
