import type {Coordinates} from '../schemas/address';
import border from './data/border.json';
import {METRES_PER_DEGREE} from './distance';

const STEP_DEGREES = 0.0001;
/** Some houses stand on the border itself, so the outline's own error counts as inside. */
const TOLERANCE_METRES = 70;
const BAND_METRES = 500;

type Point = {x: number; y: number};
type Edge = [Point, Point];

function pointOf({lat, lon}: Coordinates): Point {
  return {x: lon * METRES_PER_DEGREE.lon, y: lat * METRES_PER_DEGREE.lat};
}

function bandOf(y: number): number {
  return Math.floor(y / BAND_METRES);
}

/** The edges by the east-west bands that they come near, so that a test reads a few and not 900. */
function bandEdges(): Map<number, Edge[]> {
  const bands = new Map<number, Edge[]>();
  const position = {lat: 0, lon: 0};
  let previous: Point | undefined;
  for (let index = 0; index < border.steps.length; index += 2) {
    position.lat += (border.steps[index] ?? 0) * STEP_DEGREES;
    position.lon += (border.steps[index + 1] ?? 0) * STEP_DEGREES;
    const point = pointOf(position);
    if (previous) {
      const first = bandOf(Math.min(previous.y, point.y) - TOLERANCE_METRES);
      const last = bandOf(Math.max(previous.y, point.y) + TOLERANCE_METRES);
      for (let band = first; band <= last; band++) {
        bands.set(band, [...(bands.get(band) ?? []), [previous, point]]);
      }
    }
    previous = point;
  }
  return bands;
}

function passesEastOf({x, y}: Point, [from, to]: Edge): boolean {
  return from.y > y !== to.y > y && x < from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y);
}

function metresToEdge({x, y}: Point, [from, to]: Edge): number {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = ((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy);
  const share = Math.min(1, Math.max(0, along));
  return Math.hypot(x - from.x - share * dx, y - from.y - share * dy);
}

let edgesByBand: Map<number, Edge[]> | undefined;

export function isInLuxembourg(position: Coordinates): boolean {
  edgesByBand ??= bandEdges();
  const point = pointOf(position);
  const edges = edgesByBand.get(bandOf(point.y)) ?? [];
  return (
    edges.filter(edge => passesEastOf(point, edge)).length % 2 === 1 ||
    edges.some(edge => metresToEdge(point, edge) <= TOLERANCE_METRES)
  );
}
