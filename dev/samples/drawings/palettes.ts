export const WHITE = '#FDFBF7';
export const SLATE = '#39424E';
export const GLASS = '#B9D7EA';
export const SHADE = '#00000016';
export const LEAVES = ['#5E8C61', '#4A7551', '#7BA672'] as const;

export const PALETTES = [
  {wall: '#EFE6D8', render: '#F3DFB4', wood: '#C59B6D', fabric: '#35566F', accent: '#D9A441'},
  {wall: '#DFE7E2', render: '#EBC9BB', wood: '#A9805B', fabric: '#B8664B', accent: '#EAD6AE'},
  {wall: '#E4E7EE', render: '#F2F0EA', wood: '#D6B78F', fabric: '#5C7866', accent: '#D98E73'},
];
export type Palette = (typeof PALETTES)[number];
