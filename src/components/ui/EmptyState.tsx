import {View} from 'react-native';
import type {IconName} from '../../theme/icons';
import type {Tone} from '../../theme/tones';
import {Button} from './Button';
import {IconDisc} from './IconDisc';
import {Text} from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: {label: string; onPress(): void};
}

export function EmptyState({icon, tone = 'waiting', title, message, action}: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-3 px-3 py-10">
      <IconDisc icon={icon} tone={tone} size={112} />
      <Text role="heading" variant="title" className="max-w-full text-center">
        {title}
      </Text>
      <Text className="w-full max-w-[340px] text-center">{message}</Text>
      {action && <Button {...action} className="mt-2 min-w-[200px] max-w-full" />}
    </View>
  );
}
