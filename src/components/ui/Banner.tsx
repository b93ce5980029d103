import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import type {IconName} from '../../theme/icons';
import {colors} from '../../theme/tokens';
import {tones} from '../../theme/tones';
import {Icon} from './Icon';
import {Text} from './Text';
import {TextButton} from './TextButton';

const ICONS = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-circle-outline',
  error: 'alert-octagon-outline',
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  action?: {label: string; onPress(): void};
}

export function Banner({message, tone = 'warning', icon, action}: BannerProps) {
  const {fill, ink} = tones[tone];
  const isLargeText = useIsLargeText();
  useAnnouncement(message);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      className={`flex-row gap-3 rounded-row px-4 pt-3.5 ${action ? 'pb-1' : 'pb-3.5'}`}
      style={{backgroundColor: colors[fill]}}>
      {!isLargeText && <Icon name={icon ?? ICONS[tone]} color={ink} />}
      <View className="flex-1 items-start">
        <Text color={ink} className="max-w-full">
          {message}
        </Text>
        {action && <TextButton {...action} />}
      </View>
    </View>
  );
}
