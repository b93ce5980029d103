import {LIMITS} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {roomIcons} from '../../theme/icons';
import {Card} from '../ui/Card';
import {IconButton} from '../ui/IconButton';
import {ListRow} from '../ui/ListRow';
import {CardButton} from '../wizard/CardButton';
import {MediaTrouble, type MediaTroubleProps} from './MediaTrouble';
import {PhotoGrid, type PhotoGridProps} from './PhotoGrid';

interface RoomCardProps extends PhotoGridProps {
  errors?: MediaTroubleProps;
  isGalleryLoading: boolean;
  onCamera(): void;
  onGallery(): void;
  onOptions(): void;
  /** Offered while the room is empty, since an empty room blocks the step. */
  onRemove?(): void;
}

export function RoomCard({
  errors,
  isGalleryLoading,
  onCamera,
  onGallery,
  onOptions,
  onRemove,
  ...grid
}: RoomCardProps) {
  const {t} = useTranslation();
  const {name, roomType, photos} = grid.room;
  const totalCount = photos.length + grid.pendingCount;
  const isEmpty = totalCount === 0;
  return (
    <Card>
      <View className="-my-2.5 -mr-2.5">
        <ListRow
          icon={roomIcons[roomType]}
          tone={isEmpty ? 'waiting' : 'success'}
          title={name}
          subtitle={
            isEmpty
              ? t('photos.needOne')
              : t('photos.count', {taken: photos.length, most: LIMITS.photosPerRoom})
          }
          actions={
            <IconButton
              icon="dots-vertical"
              tone="bare"
              label={t('photos.room.options', {name})}
              onPress={onOptions}
            />
          }
        />
      </View>
      {!isEmpty && <PhotoGrid {...grid} />}
      <MediaTrouble {...errors} />
      {totalCount < LIMITS.photosPerRoom && (
        <View className="flex-row flex-wrap gap-1.5">
          <CardButton
            label={t('photos.take')}
            cardTitle={name}
            icon="camera-outline"
            variant={isEmpty ? 'primary' : 'secondary'}
            onPress={onCamera}
          />
          <CardButton
            label={t('documents.source.gallery.short')}
            cardTitle={name}
            icon={isEmpty ? undefined : 'image-multiple-outline'}
            busy={isGalleryLoading}
            onPress={onGallery}
          />
          {isEmpty && onRemove && (
            <CardButton label={t('common.remove')} cardTitle={name} onPress={onRemove} />
          )}
        </View>
      )}
    </Card>
  );
}
