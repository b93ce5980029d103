import type {ColorName} from '../../theme/tokens';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  color?: ColorName;
  disabled?: boolean;
  spokenLabel?: string;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  color = 'navy',
  disabled,
  spokenLabel,
  className = '',
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-[44px] min-w-[44px] max-w-full justify-center ${className}`}>
      <Text variant="label" color={color} className={color === 'error' ? '' : 'underline'}>
        {label}
      </Text>
    </Touchable>
  );
}
