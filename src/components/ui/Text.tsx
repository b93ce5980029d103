import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {colors, type ColorName} from '../../theme/tokens';

const VARIANTS = {
  display: {classes: 'font-heading text-display', color: 'navy-deep', mostScale: 1.4},
  title: {classes: 'font-heading text-title', color: 'navy-deep', mostScale: 1.6},
  heading: {classes: 'font-heading text-heading', color: 'navy-deep', mostScale: 2},
  lead: {classes: 'font-strong text-lead', color: 'navy-deep', mostScale: 2},
  strong: {classes: 'font-strong text-body', color: 'navy-deep', mostScale: 2},
  body: {classes: 'font-body text-body', color: 'secondary', mostScale: 2},
  label: {classes: 'font-strong text-label', color: 'secondary', mostScale: 2},
  caption: {classes: 'font-body text-caption', color: 'muted', mostScale: 2},
  badge: {classes: 'font-strong text-overline', color: 'secondary', mostScale: 2},
  overline: {
    classes: 'font-heading text-overline uppercase tracking-[1px]',
    color: 'teal',
    mostScale: 2,
  },
} as const satisfies Record<string, {classes: string; color: ColorName; mostScale: number}>;

/** Headers and footers do not scroll, so their text scales less than the content. */
export const FIXED_TEXT_MAX_SCALE = 1.3;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

export function Text({variant = 'body', color, className = '', style, ...props}: TextProps) {
  const look = VARIANTS[variant];
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={look.mostScale}
      className={`${look.classes} ${className}`}
      style={[{color: colors[color ?? look.color]}, style]}
      {...props}
    />
  );
}
