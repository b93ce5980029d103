import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {shadows} from '../../theme/tokens';
import type {MediaSource} from '../../types/media.types';
import {MediaImage} from '../media/MediaImage';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

interface FileCardProps {
  cover: MediaSource | null;
  overline: string;
  title: string;
  subtitle?: string;
  badges: ReactNode;
  /** Rendered after the badges, e.g. the time of the last update. */
  aside: string;
  onPress(): void;
  children?: ReactNode;
}

export function FileCard({
  cover,
  overline,
  title,
  subtitle,
  badges,
  aside,
  onPress,
  children,
}: FileCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      onPress={() => onPress()}
      className="gap-3 rounded-row bg-white p-3.5"
      style={{boxShadow: shadows.card}}>
      <View className="flex-row items-center gap-3">
        {!isLargeText && (
          <MediaImage
            source={cover}
            placeholderIcon="home-outline"
            className="h-[68px] w-[68px] rounded-thumb"
          />
        )}
        <View className="flex-1">
          <Text variant="overline">{overline}</Text>
          <Text variant="strong">{title}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        {badges}
        <Text variant="caption" className="shrink grow text-right">
          {aside}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}
