import {View} from 'react-native';
import type {IconName} from '../../theme/icons';
import {colors} from '../../theme/tokens';
import {tones, type Tone} from '../../theme/tones';
import {Icon} from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({icon, tone = 'success', size = 44}: IconDiscProps) {
  const {fill, ink} = tones[tone];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{width: size, height: size, backgroundColor: colors[fill]}}>
      <Icon name={icon} size={Math.max(16, size / 2)} color={ink} />
    </View>
  );
}
