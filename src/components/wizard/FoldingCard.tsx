import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import type {IconName} from '../../theme/icons';
import type {Tone} from '../../theme/tones';
import {Card} from '../ui/Card';
import {Icon} from '../ui/Icon';
import {IconDisc} from '../ui/IconDisc';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

interface FoldingCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  isOpen: boolean;
  onToggle(): void;
  children: ReactNode;
}

export function FoldingCard({
  icon,
  tone = 'neutral',
  title,
  subtitle,
  isOpen,
  onToggle,
  children,
}: FoldingCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card rows>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => onToggle()}
        className="-mr-1 flex-row items-center gap-3 py-3">
        {!isLargeText && <IconDisc icon={icon} tone={tone} />}
        <View className="-mr-3 flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{subtitle}</Text>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="secondary" />
      </Touchable>
      {isOpen && <View className="gap-3 pb-3">{children}</View>}
    </Card>
  );
}
