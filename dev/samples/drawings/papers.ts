import type {DocType} from '@heemfolio/contract';
import {colors, energyColors} from '../../../src/theme/tokens';
import type {Mark} from './page';

export type Paper = DocType | 'report';

const LEFT = 56;
const WIDTH = 483;

function text(words: string, x: number, y: number, size = 11, color: string = colors.ink): Mark {
  return {text: words, x, y, size, color, bold: size > 11};
}

function rectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

function sheet(title: string, address: string, body: Mark[]): Mark[] {
  return [
    {path: rectangle(0, 0, 595, 132), color: colors.navy},
    {path: rectangle(0, 132, 595, 4), color: colors.gold},
    text(title, LEFT, 74, 26, colors.white),
    text(address, LEFT, 100, 11, colors.sky),
    ...body,
    text('Sample document. Every name and figure in it is made up.', LEFT, 800, 9, colors.muted),
  ];
}

function table(top: number, rows: Record<string, string>): Mark[] {
  return Object.entries(rows).flatMap(([label, value], row) => [
    text(label, LEFT, top + row * 32, 11, colors.muted),
    text(value, 280, top + row * 32, 12),
    {path: `M${LEFT} ${top + row * 32 + 12}h${WIDTH}`, color: colors.line, stroke: 1},
  ]);
}

function sections(top: number, content: Record<string, string>): Mark[] {
  return Object.entries(content).flatMap(([heading, words], index) => [
    text(heading, LEFT, top + index * 70, 14, colors.navy),
    text(words, LEFT, top + index * 70 + 22),
  ]);
}

const PARCEL_MAP: Mark[] = [
  {path: rectangle(LEFT, 176, WIDTH, 340), color: colors['teal-wash']},
  {path: 'M56 400L539 350V392L56 442Z', color: colors.white},
  {path: 'M220 230L350 216L364 368L234 382Z', color: colors['gold-light']},
  {path: 'M258 306L326 299L331 350L263 357Z', color: colors.navy},
  {path: 'M130 322L196 315L200 362L134 369Z', color: colors['line-strong']},
  {path: 'M394 290L462 283L467 336L399 343Z', color: colors['line-strong']},
  {
    path: 'M56 248L539 196M56 400L539 350M56 442L539 392M96 244L110 394M220 230L234 382M350 216L364 368M480 202L494 355M180 429L188 516M380 408L390 516',
    color: colors.secondary,
    stroke: 1,
  },
  text('123/4567', 260, 270, 13),
  ...table(566, {Section: 'A', Parcel: '123/4567', Area: '6 a 25 ca', Scale: '1 : 1,000'}),
];

const ENERGY_SCALE: Mark[] = [
  ...Object.entries(energyColors).flatMap(([grade, color], row) => [
    {path: `M${LEFT} ${180 + row * 36}h${130 + row * 28}l16 15l-16 15H${LEFT}Z`, color},
    text(grade, LEFT + 12, 200 + row * 36, 14),
  ]),
  {path: 'M539 324h-64l-16 15l16 15h64Z', color: colors.navy},
  text('D', 498, 344, 14, colors.white),
  ...table(596, {'Energy performance': 'D', 'Thermal insulation': 'E', 'Valid for': 'Ten years'}),
];

const FLOOR_PLAN: Mark[] = [
  {path: rectangle(76, 200, 443, 400), color: colors['gold-wash']},
  {path: 'M270 600H76V200H519V600H320', color: colors.navy, stroke: 6},
  {
    path: 'M340 200V330M340 380V430M76 430H270M320 430H519M240 430V480M240 525V600M360 430V480M360 525V600',
    color: colors.navy,
    stroke: 3,
  },
  {path: 'M130 200H280M390 200H470M76 280V360M519 480V550', color: colors.sky, stroke: 6},
  text('Living room', 168, 320, 13),
  text('Kitchen', 405, 320, 13),
  text('Bedroom', 128, 520, 13),
  text('Hall', 287, 520, 13),
  text('Bathroom', 408, 520, 13),
  ...table(660, {Level: 'Ground floor', Scale: '1 : 100'}),
];

const DEED = sections(200, {
  'The parties': 'The seller and the buyer appeared before the notary and agreed as follows.',
  'The property': 'The property at the address above, entered in the cadastre as parcel 123/4567.',
  Easements: 'A right of way on foot runs along the eastern boundary.',
  Possession: 'The buyer takes possession on the day of signature.',
});

const MINUTES = sections(200, {
  Accounts: 'The meeting approved the accounts of the past year.',
  Works: 'The roof will be insulated next spring, paid from the reserve fund.',
});

const VALUE: Mark[] = [
  {path: rectangle(LEFT, 176, WIDTH, 110), color: colors['gold-wash']},
  text('Market value', LEFT + 24, 214, 12, colors['gold-dark']),
  text('EUR 845,000', LEFT + 24, 258, 34, colors.navy),
  ...table(340, {
    'By comparison': 'EUR 860,000',
    'By land and building cost': 'EUR 835,000',
    'By rental income': 'EUR 820,000',
  }),
  text('Comparable sales, in thousands of euros', LEFT, 490, 14, colors.navy),
  ...[790, 815, 845, 870, 905].flatMap((price, bar) => [
    {
      path: rectangle(LEFT + bar * 100, 1440 - price, 83, price - 700),
      color: bar === 2 ? colors.gold : colors.sky,
    },
    text(String(price), LEFT + 31 + bar * 100, 1432 - price, 12),
  ]),
];

const FINDINGS = sections(200, {
  Location: 'A quiet residential street, with a school and a bus stop within walking distance.',
  Condition: 'Well kept. The windows are recent; the heating is near the end of its life.',
  Method: 'Three methods were weighed, with most weight on recent sales nearby.',
  Independence: 'The expert has no interest in the property and holds no sales mandate.',
});

const PAPERS: Record<Paper, Record<string, Mark[]>> = {
  cadastral_extract: {'Cadastral extract': PARCEL_MAP},
  energy_certificate: {'Energy passport': ENERGY_SCALE},
  plans: {'Floor plan': FLOOR_PLAN},
  notarial_deed: {'Deed of sale': DEED},
  other: {'General meeting': MINUTES},
  report: {'Valuation report': VALUE, Findings: FINDINGS},
};

export function paperPages(paper: Paper, address = 'Sample property, Luxembourg'): Mark[][] {
  return Object.entries(PAPERS[paper]).map(([title, body]) => sheet(title, address, body));
}
