import {ActivityIndicator} from 'react-native';
import type {IconName} from '../../theme/icons';
import {colors, type ColorName} from '../../theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {classes: 'bg-navy', ink: 'white'},
  accent: {classes: 'bg-gold', ink: 'navy-deep'},
  secondary: {classes: 'bg-panel', ink: 'navy'},
  outline: {classes: 'border border-outline', ink: 'navy'},
  onNavy: {classes: 'bg-white/15', ink: 'white'},
  danger: {classes: 'bg-error', ink: 'white'},
  dangerOutline: {classes: 'border border-error', ink: 'error'},
} as const satisfies Record<string, {classes: string; ink: ColorName}>;

const SIZES = {
  large: {classes: 'min-h-[54px] px-5', text: 'lead'},
  small: {classes: 'min-h-[44px] px-4', text: 'label'},
} as const;

interface ButtonProps {
  label: string;
  onPress?(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For a screen reader, where the label alone does not say what it acts on. */
  spokenLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  busy = false,
  disabled = false,
  spokenLabel,
  className = '',
}: ButtonProps) {
  const {classes, ink} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress?.()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-[27px] py-2 ${classes} ${SIZES[size].classes} ${className}`}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant={SIZES[size].text} color={ink} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
