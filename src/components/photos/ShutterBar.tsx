import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import type {LocalPhoto} from '../../types/media.types';
import {MediaImage} from '../media/MediaImage';
import {Button} from '../ui/Button';
import {COLUMN} from '../ui/Screen';
import {Touchable} from '../ui/Touchable';

interface ShutterBarProps {
  latest: LocalPhoto | undefined;
  canShoot: boolean;
  onShoot(): void;
  onDone(): void;
}

export function ShutterBar({latest, canShoot, onShoot, onDone}: ShutterBarProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View className={`${COLUMN} flex-row items-center justify-between gap-2 pt-1`}>
      <View className="w-[92px] shrink overflow-hidden">
        {latest && !isLargeText && (
          <MediaImage
            source={{kind: 'local', path: latest.thumbnailPath}}
            className="h-14 w-14 rounded-thumb border-2 border-white"
          />
        )}
      </View>
      <Touchable
        aria-label={t('photos.camera.shutter')}
        disabled={!canShoot}
        onPress={() => onShoot()}
        className="h-20 w-20 rounded-full border-4 border-white p-1">
        <View className="flex-1 rounded-full bg-white" />
      </Touchable>
      <Button
        label={t('common.done')}
        size="small"
        variant={latest ? 'accent' : 'onNavy'}
        className="min-w-[92px]"
        onPress={onDone}
      />
    </View>
  );
}
