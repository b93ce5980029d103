import {LIMITS} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {roomIcons} from '../../theme/icons';
import {Card} from '../ui/Card';
import {IconButton} from '../ui/IconButton';
import {ListRow} from '../ui/ListRow';
import {MediaTrouble, type MediaTroubleProps} from './MediaTrouble';
import {PhotoGrid, type PhotoGridProps} from './PhotoGrid';

interface RoomCardProps extends PhotoGridProps {
  trouble?: MediaTroubleProps;
  onOptions(): void;
}

export function RoomCard({trouble, onOptions, ...grid}: RoomCardProps) {
  const {t} = useTranslation();
  const {name, roomType, photos} = grid.room;
  const taken = photos.length;
  return (
    <Card>
      <View className="-my-2.5 -mr-2.5">
        <ListRow
          icon={roomIcons[roomType]}
          tone={taken > 0 ? 'success' : 'waiting'}
          title={name}
          subtitle={
            taken > 0 ? t('photos.count', {taken, most: LIMITS.photosPerRoom}) : t('photos.needOne')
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
      <PhotoGrid {...grid} />
      <MediaTrouble {...trouble} />
    </Card>
  );
}
