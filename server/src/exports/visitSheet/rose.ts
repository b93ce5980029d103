import {
  CARDINALS,
  TERMS,
  headingOf,
  skyPoint,
  solsticesOf,
  sunHours,
  sunPath,
  type Coordinates,
  type Language,
  type Orientation,
} from '@heemfolio/contract';
import {BRAND} from '../../texts/brand';
import {FORMATS, joinFacts} from '../../texts/formats';
import {TEXTS, fill} from '../../texts/texts';
import {FULL, type Column, type Fact, type Paper} from './paper';

const RADIUS = 62;
const LETTER_RADIUS = RADIUS + 12;
const SIZE = 2 * (LETTER_RADIUS + 8);
const MARKER_RADIUS = 6;
const LEGEND: Column = {x: FULL.x + SIZE + 24, width: FULL.width - SIZE - 24};

interface Sky {
  day: string;
  position: Coordinates;
}

function towards(azimuth: number, distance: number) {
  return skyPoint({azimuth, elevation: 0}, distance);
}

function writeAt(
  paper: Paper,
  {x, y}: {x: number; y: number},
  text: string,
  style: 'strong' | 'small' | 'marker',
): void {
  const cell = {x: x - RADIUS, width: 2 * RADIUS, text, style, align: 'center'} as const;
  paper.write(cell, y - paper.heightOf(cell) / 2);
}

function drawDial(paper: Paper, language: Language): void {
  const {pdf} = paper;
  pdf.lineWidth(0.75).circle(0, 0, RADIUS).fillAndStroke(BRAND.page, BRAND.outline);
  for (const cardinal of CARDINALS) {
    const rim = towards(headingOf(cardinal), RADIUS);
    pdf.moveTo(0, 0).lineTo(rim.x, rim.y).stroke(BRAND.line);
    writeAt(
      paper,
      towards(headingOf(cardinal), LETTER_RADIUS),
      TERMS[language].cardinalLetter[cardinal],
      cardinal.length === 1 ? 'strong' : 'small',
    );
  }
}

function traceSun({pdf}: Paper, {day, position}: Sky): PDFKit.PDFDocument {
  const points = sunPath(day, position).points.map(point => skyPoint(point, RADIUS));
  points.forEach(({x, y}, index) => (index === 0 ? pdf.moveTo(x, y) : pdf.lineTo(x, y)));
  return pdf;
}

function drawSun(paper: Paper, sky: Sky): void {
  paper.pdf.dash(2, {space: 2});
  for (const day of Object.values(solsticesOf(sky.day))) {
    traceSun(paper, {...sky, day}).stroke(BRAND.goldDark);
  }
  paper.pdf.undash().lineWidth(2.5).lineCap('round').lineJoin('round');
  traceSun(paper, sky).stroke(BRAND.gold);
}

/** Each side has its own distance from the centre, so that two facing the same way both show. */
function drawSides(paper: Paper, sides: Orientation[]): void {
  const markers = sides.flatMap(({headingDeg}, index) =>
    headingDeg === null
      ? []
      : [{...towards(headingDeg, RADIUS - 8 - index * (2 * MARKER_RADIUS + 1)), index}],
  );
  paper.pdf.lineWidth(1.25);
  markers.forEach(({x, y}) => paper.pdf.moveTo(0, 0).lineTo(x, y).stroke(BRAND.navy));
  for (const marker of markers) {
    paper.pdf.circle(marker.x, marker.y, MARKER_RADIUS).fill(BRAND.navy);
    writeAt(paper, marker, `${marker.index + 1}`, 'marker');
  }
}

function describeSide(side: Orientation, {day, position}: Sky, language: Language): string {
  const {sheet} = TEXTS[language];
  if (side.headingDeg === null || side.cardinal === null) {
    return sheet.notPresent;
  }
  const hours = FORMATS[language].number(sunHours(side.headingDeg, day, position));
  return joinFacts(
    TERMS[language].cardinal[side.cardinal],
    !side.manual && `${Math.round(side.headingDeg) % 360}°`,
    side.accuracy === 'low' && sheet.imprecise,
    fill(sheet.sunHours, {hours}),
  );
}

export function drawRose(paper: Paper, sides: Orientation[], sky: Sky, language: Language): void {
  const {sheet} = TEXTS[language];
  paper.heading(sheet.orientation, FULL, SIZE);
  paper.sideBySide(
    () => {
      paper.pdf.save().translate(FULL.x + SIZE / 2, paper.y + SIZE / 2);
      drawDial(paper, language);
      drawSun(paper, sky);
      drawSides(paper, sides);
      paper.pdf.restore();
      paper.y += SIZE;
    },
    () => {
      const facts = sides.map((side, index): Fact => [
        `${index + 1}. ${TERMS[language].element[side.element]}`,
        describeSide(side, sky, language),
      ]);
      const text = fill(sheet.sunLegend, {day: FORMATS[language].day(sky.day)});
      paper.y += SIZE / 5;
      paper.facts(facts, LEGEND);
      paper.y += MARKER_RADIUS;
      paper.row({...LEGEND, text, style: 'small'});
    },
  );
}
