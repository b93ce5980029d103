import {GLASS, LEAVES, SHADE, SLATE, WHITE, type Palette} from './palettes';
import {box, line, nth, oval, placed, repeat, shape} from './shapes';

const STONE = '#D8D0C2';

function cloud(x: number, y: number, scale: number): string {
  return placed(x, y, scale, [
    box(0, 0, 220, 50, WHITE, 25),
    oval(80, 2, 90, WHITE),
    oval(140, 10, 70, WHITE),
  ]);
}

function tree(x: number, y: number, scale: number): string {
  return placed(x, y, scale, [
    oval(0, 0, 170, SHADE, 22),
    box(-10, -150, 20, 150, '#77593F'),
    oval(-52, -180, 140, LEAVES[1]),
    oval(52, -186, 150, LEAVES[0]),
    oval(0, -256, 160, LEAVES[2]),
  ]);
}

function countryside(): string[] {
  return [
    box(0, 0, 1200, 660, 'url(#sky)'),
    oval(1040, 130, 104, '#FFE9AE'),
    cloud(70, 130, 1),
    cloud(900, 240, 0.6),
    shape('M0 520Q260 410 600 510T1200 470V900H0Z', '#B5CDA8'),
    shape('M0 620Q400 540 760 600T1200 580V900H0Z', '#9BBF86'),
    shape('M0 720Q600 680 1200 720V900H0Z', '#86B072'),
  ];
}

function pane(x: number, y: number): string {
  return placed(x, y, 1, [
    box(-9, -9, 94, 118, WHITE, 3),
    box(0, 0, 76, 100, GLASS),
    shape('M0 0H60L0 70Z', '#FFFFFF50'),
    line('M38 0V100M0 34H76', WHITE, 5),
  ]);
}

function hedge(x: number, bushes: number): string {
  return repeat(bushes, bush => oval(x + bush * 46, 730, 74, nth(LEAVES, bush), 64));
}

export function house({render, fabric}: Palette): string[] {
  const shuttered = (x: number, y: number) => box(x - 34, y - 4, 144, 108, fabric, 3) + pane(x, y);
  return [
    ...countryside(),
    tree(140, 740, 1.25),
    box(760, 160, 50, 100, '#9C6B55'),
    box(310, 350, 580, 390, render),
    box(310, 350, 580, 24, SHADE),
    box(310, 700, 580, 40, STONE),
    shape('M276 356L390 204H810L924 356Z', SLATE),
    repeat(2, light => box(470 + light * 200, 254, 60, 56, GLASS, 4)),
    repeat(3, bay => shuttered(378 + bay * 184, 404)),
    repeat(2, bay => shuttered(378 + bay * 368, 570)),
    box(542, 558, 116, 182, WHITE, 4),
    box(554, 570, 92, 170, fabric),
    box(572, 588, 56, 50, GLASS),
    oval(632, 668, 10, WHITE),
    shape('M546 740H654L740 900H460Z', STONE),
    hedge(310, 5),
    hedge(706, 5),
    tree(1060, 790, 1),
  ];
}

export function apartmentBlock({render, fabric, wood}: Palette): string[] {
  return [
    ...countryside(),
    box(280, 130, 640, 620, render),
    box(534, 130, 132, 620, wood),
    box(264, 110, 672, 24, SLATE, 3),
    repeat(4, storey => [
      repeat(4, bay => pane(nth([320, 420, 704, 804], bay), 166 + storey * 146)),
      box(572, 166 + storey * 146, 56, 100, GLASS),
    ]),
    repeat(6, balcony => {
      const [x, y] = [292 + (balcony % 2) * 384, 236 + Math.floor(balcony / 2) * 146];
      return [box(x, y, 232, 46, `${fabric}C0`), box(x - 4, y + 44, 240, 10, SLATE)];
    }),
    box(552, 600, 96, 150, SLATE),
    box(564, 614, 72, 136, GLASS),
    box(0, 750, 1200, 50, STONE),
    box(0, 800, 1200, 100, '#6C747D'),
    repeat(6, dash => box(40 + dash * 210, 856, 110, 8, WHITE)),
    hedge(300, 5),
    hedge(716, 5),
    tree(130, 770, 1.1),
    tree(1070, 770, 1.2),
  ];
}

export function plot({wood, accent}: Palette): string[] {
  const corners = ['330 640', '860 640', '1090 850', '120 850'];
  return [
    ...countryside(),
    repeat(4, index => tree(560 + index * 130, 590 + (index % 2) * 14, 0.45)),
    shape(`M${corners.join('L')}Z`, '#FFFFFF28'),
    line(`M${corners.join('L')}Z`, WHITE, 4),
    ...corners.map(at => line(`M${at}v-64`, wood, 11) + shape(`M${at}m4-68l44 15-44 15Z`, accent)),
    tree(150, 700, 1.3),
  ];
}
