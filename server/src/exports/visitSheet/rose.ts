import {
  CARDINALS,
  TERMS,
  headingOf,
  luxembourgTime,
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
import {FULL, type Column, type Fact, type PageLayout} from './pageLayout';

const RADIUS = 62;
const LETTER_RADIUS = RADIUS + 12;
const SIZE = 2 * (LETTER_RADIUS + 8);
const MARKER_RADIUS = 6;
const LEGEND: Column = {x: FULL.x + SIZE + 24, width: FULL.width - SIZE - 24};

interface SunPathInput {
  day: string;
  position: Coordinates;
}

function getDialPoint(azimuth: number, distance: number) {
  return skyPoint({azimuth, elevation: 0}, distance);
}

function drawCenteredText(
  layout: PageLayout,
  {x, y}: {x: number; y: number},
  text: string,
  style: 'strong' | 'small' | 'marker',
): void {
  const cell = {x: x - RADIUS, width: 2 * RADIUS, text, style, align: 'center'} as const;
  layout.drawCell(cell, y - layout.measureRow(cell) / 2);
}

function drawDial(layout: PageLayout, language: Language): void {
  const {pdf} = layout;
  pdf.lineWidth(0.75).circle(0, 0, RADIUS).fillAndStroke(BRAND.page, BRAND.outline);
  for (const cardinal of CARDINALS) {
    const rim = getDialPoint(headingOf(cardinal), RADIUS);
    pdf.moveTo(0, 0).lineTo(rim.x, rim.y).stroke(BRAND.line);
    drawCenteredText(
      layout,
      getDialPoint(headingOf(cardinal), LETTER_RADIUS),
      TERMS[language].cardinalLetter[cardinal],
      cardinal.length === 1 ? 'strong' : 'small',
    );
  }
}

function traceSun({pdf}: PageLayout, {day, position}: SunPathInput): PDFKit.PDFDocument {
  const points = sunPath(day, position).points.map(point => skyPoint(point, RADIUS));
  points.forEach(({x, y}, index) => (index === 0 ? pdf.moveTo(x, y) : pdf.lineTo(x, y)));
  return pdf;
}

function drawSun(layout: PageLayout, input: SunPathInput): void {
  layout.pdf.dash(2, {space: 2});
  for (const day of Object.values(solsticesOf(input.day))) {
    traceSun(layout, {...input, day}).stroke(BRAND.goldDark);
  }
  layout.pdf.undash().lineWidth(2.5).lineCap('round').lineJoin('round');
  traceSun(layout, input).stroke(BRAND.gold);
}

/** Each side has its own distance from the centre, so that two facing the same way both show. */
function drawSides(layout: PageLayout, sides: Orientation[]): void {
  const markers = sides.flatMap(({headingDeg}, index) =>
    headingDeg === null
      ? []
      : [{...getDialPoint(headingDeg, RADIUS - 8 - index * (2 * MARKER_RADIUS + 1)), index}],
  );
  layout.pdf.lineWidth(1.25);
  markers.forEach(({x, y}) => layout.pdf.moveTo(0, 0).lineTo(x, y).stroke(BRAND.navy));
  for (const marker of markers) {
    layout.pdf.circle(marker.x, marker.y, MARKER_RADIUS).fill(BRAND.navy);
    drawCenteredText(layout, marker, `${marker.index + 1}`, 'marker');
  }
}

function describeSide(
  side: Orientation,
  {day, position}: SunPathInput,
  language: Language,
): string {
  const {sheet} = TEXTS[language];
  if (side.headingDeg === null || side.cardinal === null) {
    return sheet.notPresent;
  }
  const hours = sunHours(side.headingDeg, day, position);
  return joinFacts(
    TERMS[language].cardinal[side.cardinal],
    !side.manual && `${Math.round(side.headingDeg) % 360}°`,
    side.accuracy === 'low' && sheet.imprecise,
    hours > 0 ? fill(sheet.sunHours, {hours: FORMATS[language].number(hours)}) : sheet.noSun,
  );
}

function drawLegend(
  layout: PageLayout,
  sides: Orientation[],
  input: SunPathInput,
  language: Language,
): void {
  const {sheet} = TEXTS[language];
  const {sunrise, sunset} = sunPath(input.day, input.position);
  const sideFacts = sides.map((side, index): Fact => [
    `${index + 1}. ${TERMS[language].element[side.element]}`,
    describeSide(side, input, language),
  ]);
  const daylight: Fact = [sheet.daylight, `${luxembourgTime(sunrise)}–${luxembourgTime(sunset)}`];
  layout.drawFacts([...sideFacts, daylight], LEGEND);
  layout.y += MARKER_RADIUS;
  const text = fill(sheet.sunLegend, {day: FORMATS[language].day(input.day)});
  layout.drawRow({...LEGEND, text, style: 'small'});
}

export function drawRose(
  layout: PageLayout,
  sides: Orientation[],
  input: SunPathInput,
  language: Language,
): void {
  layout.drawHeading(TEXTS[language].sheet.orientation, SIZE);
  const top = layout.y;

  layout.pdf.save().translate(FULL.x + SIZE / 2, top + SIZE / 2);
  drawDial(layout, language);
  drawSun(layout, input);
  drawSides(layout, sides);
  layout.pdf.restore();

  layout.y = top + SIZE / 2 - RADIUS;
  drawLegend(layout, sides, input, language);
  layout.y = top + SIZE;
}
