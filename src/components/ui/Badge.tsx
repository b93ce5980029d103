import {View} from 'react-native';
import type {IconName} from '../../theme/icons';
import {colors} from '../../theme/tokens';
import {tones, type Tone} from '../../theme/tones';
import {Icon} from './Icon';
import {Text} from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({label, tone = 'neutral', icon}: BadgeProps) {
  const {fill, ink} = tones[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-row px-2.5 py-[5px]"
      style={{backgroundColor: colors[fill]}}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="badge" color={ink} className="shrink">
        {label}
      </Text>
    </View>
  );
}
