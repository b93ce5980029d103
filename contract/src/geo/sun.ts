import {getPosition, getTimes} from 'suncalc';
import type {Coordinates} from '../schemas/address';
import {HOUR_MS, MINUTE_MS, luxembourgInstant, type Instant} from '../time';

const PATH_STEP_MS = 30 * MINUTE_MS;
const EXPOSURE_STEP_MS = 10 * MINUTE_MS;
const RADIANS = Math.PI / 180;

/** Degrees: clockwise from true north, and above the horizon. */
interface SkyPosition {
  azimuth: number;
  elevation: number;
}

interface SunPath {
  sunrise: Date;
  sunset: Date;
  /** Every 30 minutes from sunrise, and at sunset. */
  points: SkyPosition[];
}

export function sunAt(instant: Instant, {lat, lon}: Coordinates): SkyPosition {
  const {azimuth, altitude} = getPosition(new Date(instant), lat, lon);
  return {azimuth, elevation: altitude};
}

function daylight(day: string, {lat, lon}: Coordinates) {
  const {sunrise, sunset, solarNoon} = getTimes(luxembourgInstant(day, '12:00'), lat, lon);
  // They are null only beyond the polar circles.
  return {sunrise: sunrise ?? solarNoon, sunset: sunset ?? solarNoon};
}

function timesBetween(from: number, until: number, stepMs: number): number[] {
  return Array.from(
    {length: Math.ceil((until - from) / stepMs)},
    (_, step) => from + step * stepMs,
  );
}

export function sunPath(day: string, position: Coordinates): SunPath {
  const {sunrise, sunset} = daylight(day, position);
  const times = [...timesBetween(sunrise.getTime(), sunset.getTime(), PATH_STEP_MS), sunset];
  return {sunrise, sunset, points: times.map(time => sunAt(time, position))};
}

/** The longest and the shortest day of that day's year. */
export function solsticesOf(day: string): {june: string; december: string} {
  const year = day.slice(0, 4);
  return {june: `${year}-06-21`, december: `${year}-12-21`};
}

/** How long the sun stands in front of a wall, to the half hour, with nothing in its way. */
export function sunHours(headingDeg: number, day: string, position: Coordinates): number {
  const {sunrise, sunset} = daylight(day, position);
  const firstMiddle = sunrise.getTime() + EXPOSURE_STEP_MS / 2;
  const litSteps = timesBetween(firstMiddle, sunset.getTime(), EXPOSURE_STEP_MS).filter(
    time => Math.cos((sunAt(time, position).azimuth - headingDeg) * RADIANS) > 0,
  );
  return Math.round((2 * litSteps.length * EXPOSURE_STEP_MS) / HOUR_MS) / 2;
}

/** Its place on a chart around (0, 0): north up, y down, the zenith central, the horizon at `radius`. */
export function skyPoint({azimuth, elevation}: SkyPosition, radius: number) {
  const distance = radius * (1 - Math.max(0, elevation) / 90);
  return {x: distance * Math.sin(azimuth * RADIANS), y: -distance * Math.cos(azimuth * RADIANS)};
}
