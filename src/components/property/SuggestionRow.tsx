import {View} from 'react-native';
import type {IconName} from '../../theme/icons';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

interface SuggestionRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress(): void;
}

export function SuggestionRow({icon, title, subtitle, onPress}: SuggestionRowProps) {
  return (
    <Touchable onPress={() => onPress()} className="min-h-[56px] flex-row items-center gap-3 py-2">
      <Icon name={icon} color="teal" />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
    </Touchable>
  );
}
