import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import type {IconName} from '../../theme/icons';
import type {Tone} from '../../theme/tones';
import {Icon} from './Icon';
import {IconDisc} from './IconDisc';
import {Text} from './Text';
import {Touchable} from './Touchable';

const ROW = 'min-h-[64px] shrink grow basis-[170px] flex-row items-center gap-3 py-2.5';

interface ListRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  onPress?(): void;
  disabled?: boolean;
  /** Ends a pressable row. */
  endIcon?: IconName | null;
  /** Controls beside the row; they drop below it when space is short. */
  actions?: ReactNode;
}

export function ListRow({
  icon,
  tone = 'neutral',
  title,
  subtitle,
  onPress,
  disabled,
  endIcon = 'chevron-right',
  actions,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && <IconDisc icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
    </>
  );
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      {onPress ? (
        <Touchable disabled={disabled} onPress={() => onPress()} className={ROW}>
          {content}
          {endIcon && <Icon name={endIcon} size={20} color="secondary" />}
        </Touchable>
      ) : (
        <View className={ROW}>{content}</View>
      )}
      {actions ? (
        <View className="max-w-full flex-row flex-wrap items-center gap-2 py-1.5">{actions}</View>
      ) : null}
    </View>
  );
}
