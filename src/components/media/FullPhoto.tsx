import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {useErrorText} from '../../hooks/useErrorText';
import {useMediaFile} from '../../hooks/useMediaFile';
import {colors} from '../../theme/tokens';
import type {MediaSource} from '../../types/media.types';
import {Banner} from '../ui/Banner';
import {COLUMN} from '../ui/Screen';

interface FullPhotoProps {
  source: MediaSource;
  thumbnail?: MediaSource;
  label: string;
}

export function FullPhoto({source, thumbnail, label}: FullPhotoProps) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const photo = useMediaFile(source);
  const preview = useMediaFile(thumbnail ?? null);
  const uri = (photo.data ?? preview.data)?.uri;
  return (
    <View className="flex-1 justify-center">
      {uri && (
        <Image
          accessible
          aria-label={label}
          source={{uri}}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {photo.isPending && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.white} />
      )}
      {photo.isError && (
        <View className={COLUMN}>
          <Banner
            message={errorText(photo.error)}
            action={{label: t('common.retry'), onPress: photo.refetch}}
          />
        </View>
      )}
    </View>
  );
}
