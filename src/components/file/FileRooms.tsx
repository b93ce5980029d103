import type {ValuationFile} from '@heemfolio/contract';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {roomIcons} from '../../theme/icons';
import {photosOf, type FilePhoto} from '../../utils/filePhotos';
import {MediaImage} from '../media/MediaImage';
import {PhotoPager} from '../media/PhotoPager';
import {Card} from '../ui/Card';
import {ListRow} from '../ui/ListRow';
import {Text} from '../ui/Text';
import {TextButton} from '../ui/TextButton';
import {Touchable} from '../ui/Touchable';

const THUMBNAILS_PER_ROOM = 3;
const COLLAPSED_ROOM_COUNT = 6;

function RoomThumbnails({photos, onOpen}: {photos: FilePhoto[]; onOpen(photo: FilePhoto): void}) {
  const {t} = useTranslation();
  const hiddenCount = photos.length - THUMBNAILS_PER_ROOM;
  return (
    <View className="-mx-1 flex-row pb-3">
      {photos.slice(0, THUMBNAILS_PER_ROOM).map((photo, index) => (
        <View key={photo.id} className="w-1/3 px-1">
          <Touchable
            aria-label={t('file.openPhoto', {room: photo.title, position: index + 1})}
            onPress={() => onOpen(photo)}>
            <MediaImage source={photo.thumbnail} className="aspect-square w-full rounded-thumb" />
          </Touchable>
          {index === THUMBNAILS_PER_ROOM - 1 && hiddenCount > 0 && (
            <View
              aria-hidden
              className="pointer-events-none absolute inset-x-1 inset-y-0 items-center justify-center rounded-thumb bg-navy-deep/70">
              <Text variant="title" color="white">{`+${hiddenCount}`}</Text>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

/** A few thumbnails of each room; the pager that they open holds every photo. */
export function FileRooms({file}: {file: ValuationFile}) {
  const {t} = useTranslation();
  const photos = useMemo(() => photosOf(file), [file]);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const [isExpanded, setExpanded] = useState(false);
  const visibleRooms = isExpanded ? file.rooms : file.rooms.slice(0, COLLAPSED_ROOM_COUNT);
  return (
    <Card rows title={t('file.photos')}>
      {visibleRooms.map(room => (
        <View key={room.id}>
          <ListRow
            icon={roomIcons[room.roomType]}
            tone="success"
            title={room.name}
            subtitle={t('terms.photos', {count: room.photos.length})}
          />
          <RoomThumbnails
            photos={photos.filter(photo => photo.roomId === room.id)}
            onOpen={photo => setOpenIndex(photos.indexOf(photo))}
          />
        </View>
      ))}
      {visibleRooms.length < file.rooms.length && (
        <TextButton
          label={t('file.showAllRooms', {total: file.rooms.length})}
          onPress={() => setExpanded(true)}
          className="self-center"
        />
      )}
      {openIndex !== null && (
        <PhotoPager photos={photos} startIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </Card>
  );
}
