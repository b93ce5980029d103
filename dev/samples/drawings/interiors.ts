import {GLASS, LEAVES, SHADE, SLATE, WHITE, type Palette} from './palettes';
import {box, line, nth, oval, placed, repeat, shape} from './shapes';

function emptyRoom(wall: string, floor: string): string[] {
  return [
    box(0, 0, 1200, 680, wall),
    box(0, 680, 1200, 220, floor),
    repeat(13, board => line(`M${board * 100} 680L${board * 150 - 300} 900`, SHADE, 3)),
    box(0, 656, 1200, 24, WHITE),
    box(0, 0, 1200, 26, WHITE),
  ];
}

function windowAt(x: number, y: number, scale = 1): string {
  return placed(x, y, scale, [
    box(-14, -14, 288, 368, WHITE, 6),
    box(0, 0, 260, 340, 'url(#sky)'),
    shape('M0 250Q90 190 260 240V340H0Z', LEAVES[2]),
    shape('M0 310Q150 250 260 290V340H0Z', LEAVES[0]),
    line('M130 0V340M0 110H260', WHITE, 10),
    box(-28, 346, 316, 16, WHITE, 4),
  ]);
}

function plant(x: number, y: number, scale: number): string {
  return placed(x, y, scale, [
    repeat(7, leaf => {
      const turn = `rotate(${leaf * 19 - 57} 0 -70)`;
      return `<g transform="${turn}">${oval(0, -170, 42, nth(LEAVES, leaf), 200)}</g>`;
    }),
    shape('M-48 -90H48L36 0H-36Z', WHITE),
  ]);
}

function pendant(x: number, drop: number, color: string): string {
  return placed(x, drop, 1, [
    line(`M0 ${-drop}V0`, SLATE, 4),
    oval(0, 60, 36, '#FFF1C2'),
    shape('M-62 60A62 62 0 0 1 62 60Z', color),
  ]);
}

function painting(x: number, y: number, {fabric, accent, wood}: Palette): string {
  return placed(x, y, 1, [
    box(0, 0, 260, 180, wood, 4),
    box(9, 9, 242, 162, WHITE),
    oval(180, 66, 52, accent),
    shape('M26 154L96 58L146 122L172 100L234 154Z', fabric),
  ]);
}

export function livingRoom(palette: Palette): string[] {
  const {wall, wood, fabric, accent} = palette;
  return [
    ...emptyRoom(wall, wood),
    windowAt(830, 150),
    shape('M820 680H1100L900 900H480Z', '#FFFFFF26'),
    painting(310, 190, palette),
    oval(480, 810, 780, '#F2EADB', 130),
    oval(440, 738, 600, SHADE, 30),
    line('M210 700V736M670 700V736', SLATE, 12),
    box(180, 470, 520, 190, fabric, 36),
    box(146, 560, 588, 146, fabric, 30),
    repeat(2, seat => box(208 + seat * 234, 604, 230, 62, '#FFFFFF24', 18)),
    box(222, 510, 104, 96, accent, 20),
    box(556, 514, 100, 92, WHITE, 20),
    line('M420 770L396 846M600 770L624 846', SLATE, 8),
    oval(510, 764, 300, WHITE, 44),
    box(460, 742, 90, 18, accent, 3),
    line('M80 380V730M44 732H116', SLATE, 7),
    shape('M44 290H116L140 384H20Z', WHITE),
    plant(1080, 770, 1.05),
  ];
}

export function kitchen({wall, wood, fabric, accent}: Palette): string[] {
  return [
    ...emptyRoom(wall, '#CFC9BF'),
    windowAt(130, 150, 0.8),
    repeat(3, door => box(470 + door * 152, 130, 146, 200, WHITE, 6)),
    box(470, 330, 450, 10, SHADE),
    box(50, 700, 870, 30, SLATE),
    repeat(6, door => [
      box(44 + door * 147, 510, 143, 200, fabric, 4),
      line(`M${90 + door * 147} 536h50`, accent, 6),
    ]),
    box(632, 510, 143, 200, SLATE, 4),
    box(648, 570, 111, 104, '#20262E', 8),
    line('M654 546h100', WHITE, 6),
    box(34, 484, 896, 26, wood, 4),
    line('M230 484V420a30 30 0 0 1 60 0v12', SLATE, 9),
    box(660, 434, 92, 50, accent, 10),
    line('M652 434H760M700 424h12', SLATE, 7),
    plant(860, 484, 0.42),
    box(946, 190, 210, 540, '#C8CED4', 14),
    line('M946 520H1156', SHADE, 5),
    line('M972 390v96M972 552v64', SLATE, 7),
    line('M400 780L380 900M920 780L940 900', SLATE, 14),
    shape('M390 716H930L1000 780V798H320V780Z', wood),
    box(320, 780, 680, 18, SHADE),
    repeat(3, fruit => oval(496 + fruit * 30, 712, 36, accent)),
    shape('M460 714H592Q580 758 526 758T460 714Z', WHITE),
  ];
}

export function bedroom(palette: Palette): string[] {
  const {wall, wood, fabric, accent} = palette;
  return [
    ...emptyRoom(wall, wood),
    windowAt(70, 160, 0.9),
    painting(600, 170, palette),
    oval(730, 850, 800, SHADE, 60),
    box(490, 420, 480, 240, fabric, 28),
    repeat(2, side => [
      box(526 + side * 214, 510, 194, 100, WHITE, 30),
      box(366 + side * 624, 590, 104, 110, WHITE, 8),
      line(`M${404 + side * 624} 626h28`, SLATE, 6),
      pendant(418 + side * 624, 380, accent),
    ]),
    shape('M500 590H960L1060 760V846H400V760Z', '#F3EFE8'),
    shape('M454 668H1006L1060 760V826H400V760Z', fabric),
    box(400, 760, 660, 66, SHADE),
    box(666, 556, 128, 70, accent, 20),
    plant(150, 800, 0.9),
  ];
}

export function bathroom({wall, wood, fabric, accent}: Palette): string[] {
  return [
    ...emptyRoom(wall, '#B9BEC2'),
    box(0, 26, 680, 654, fabric),
    repeat(8, column => line(`M${column * 85} 26V680`, '#FFFFFF30', 3)),
    repeat(5, row => line(`M0 ${140 + row * 114}H680`, '#FFFFFF30', 3)),
    line('M150 560V170q0-30 30-30h80v30M214 176h92', accent, 10),
    oval(350, 782, 520, SHADE, 34),
    shape('M70 580H630Q620 780 500 780H200Q80 780 70 580Z', WHITE),
    box(54, 560, 592, 30, '#FFFFFF', 15),
    box(440, 556, 100, 140, accent, 8),
    oval(930, 270, 250, wood),
    oval(930, 270, 228, GLASS),
    line('M880 290l80-80M910 320l60-60', '#FFFFFF90', 8),
    line('M930 490V440h26', SLATE, 9),
    shape('M830 480H1030Q1020 536 970 536H890Q840 536 830 480Z', WHITE),
    box(770, 536, 320, 150, wood, 8),
    line('M770 612H1090', SHADE, 4),
    line('M900 574h60M900 650h60', SLATE, 6),
    plant(1062, 536, 0.3),
    oval(920, 810, 340, WHITE, 70),
  ];
}
