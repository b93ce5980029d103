import {apartmentBlock, house, plot} from './exteriors';
import {bathroom, bedroom, kitchen, livingRoom} from './interiors';
import {PALETTES} from './palettes';
import {nth, svg} from './shapes';

const DRAWINGS = {livingRoom, kitchen, bedroom, bathroom, house, apartmentBlock, plot};
export type Scene = keyof typeof DRAWINGS;
export const SCENES = Object.keys(DRAWINGS) as Scene[];

const SKY =
  '<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8FBFE3"/><stop offset="1" stop-color="#EAF3F5"/></linearGradient>';
const ANGLES = ['', 'translate(1400 -260) scale(-1.3 1.3)', 'translate(-500 -380) scale(1.45)'];

export function drawScene(scene: Scene, {palette = 0, angle = 0, width = 1_200} = {}): string {
  const parts = DRAWINGS[scene](nth(PALETTES, palette)).join('');
  const view = `<g transform="${nth(ANGLES, angle)}">${parts}</g>`;
  return svg({width: 1200, height: 900}, width, [SKY, view]);
}
