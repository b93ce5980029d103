import type {IconName} from '../../theme/icons';
import {colors} from '../../theme/tokens';
import {tones, type Tone} from '../../theme/tones';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  /** The look while not selected. */
  tone?: Tone;
  icon?: IconName;
  disabled?: boolean;
  spokenLabel?: string;
  /** Fills the width that it is given, with little horizontal padding. */
  dense?: boolean;
  className?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  selected = false,
  tone = 'neutral',
  icon,
  disabled,
  spokenLabel,
  dense = false,
  className = '',
}: ChipProps) {
  const {fill, ink} = tones[selected ? 'navy' : tone];
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-[44px] min-w-[44px] max-w-full flex-row items-center justify-center gap-1 rounded-card py-1.5 ${dense ? 'grow px-1' : 'px-3.5'} ${className}`}
      style={{backgroundColor: colors[fill]}}>
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant="label" color={ink} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
