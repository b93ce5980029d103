/** The one source of colours, type and shapes; `tailwind.config.js` turns it into classes. */
export const colors = {
  navy: '#122A47',
  'navy-deep': '#00152E',
  'navy-light': '#1B3E68',
  'navy-wash': '#E2EBFA',
  sky: '#B1C8EC',
  gold: '#D1A14E',
  'gold-dark': '#7D5705',
  'gold-light': '#FEC972',
  'gold-tint': '#FFF2D3',
  'gold-wash': '#FFF8E1',
  sand: '#EADCC0',
  teal: '#006D6D',
  'teal-dark': '#004D40',
  'teal-wash': '#E0F2F1',
  page: '#FAF9FC',
  white: '#FFFFFF',
  black: '#000000',
  panel: '#EFEDF0',
  field: '#E9E7EA',
  line: '#E3E2E5',
  'line-strong': '#C4C6CE',
  outline: '#74777E',
  ink: '#1B1C1E',
  secondary: '#44474D',
  muted: '#636366',
  error: '#BA1A1A',
  'error-wash': '#FDEDEC',
  warning: '#78350F',
  'warning-wash': '#FEF3C7',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

export const energyColors = {
  'A+': '#A3EBBB',
  A: '#A3EBA8',
  B: '#B0EBA3',
  C: '#C3EBA3',
  D: '#D5EBA3',
  E: '#E8EBA3',
  F: '#EBDBA3',
  G: '#EBC8A3',
  H: '#EBB5A3',
  I: '#EBA3A3',
} as const;

/** Android picks a custom font by file name, not by weight, so each weight is its own family. */
export const fonts = {
  body: 'Manrope-Medium',
  strong: 'Manrope-Bold',
  heading: 'Manrope-ExtraBold',
} as const;

/** Size and line height. */
export const typeScale = {
  display: [28, 36],
  title: [22, 28],
  heading: [18, 24],
  lead: [16, 22],
  body: [15, 22],
  label: [14, 20],
  caption: [13, 18],
  overline: [12, 16],
} as const;

export const radii = {thumb: 12, row: 18, card: 24} as const;

export const shadows = {
  card: '0 2px 10px rgba(0, 0, 0, 0.06)',
  bar: '0 -2px 12px rgba(0, 0, 0, 0.07)',
  raised: '0 6px 14px rgba(18, 42, 71, 0.26)',
} as const;

export const layout = {gutter: 20, contentWidth: 640, footerPadding: 14} as const;
