import type {ColorName} from './tokens';

/** Pairs of fill and ink that pass WCAG AA. */
export const tones = {
  neutral: {fill: 'panel', ink: 'secondary'},
  info: {fill: 'navy-wash', ink: 'navy-light'},
  success: {fill: 'teal-wash', ink: 'teal-dark'},
  waiting: {fill: 'gold-tint', ink: 'gold-dark'},
  warning: {fill: 'warning-wash', ink: 'warning'},
  error: {fill: 'error-wash', ink: 'error'},
  navy: {fill: 'navy', ink: 'white'},
  gold: {fill: 'gold', ink: 'navy-deep'},
} as const satisfies Record<string, {fill: ColorName; ink: ColorName}>;
export type Tone = keyof typeof tones;
