import {normalizeDegrees, type Coordinates} from '@heemfolio/contract';
import {magvar} from 'magvar';
import type {Quaternion} from '../device/compass';

const DEGREES = 180 / Math.PI;
const TYPICAL_ALTITUDE_KM = 0.3;
/** The sine of 60°: rolled further than that, the phone is being held up sideways. */
const SIDEWAYS = Math.sqrt(3) / 2;

export function declinationAt({lat, lon}: Coordinates, date = new Date()): number {
  return magvar(lat, lon, TYPICAL_ALTITUDE_KM, date);
}

/**
 * Ahead is a quarter turn left of the phone's right-hand edge, which holds for a phone that is flat,
 * upright or leaning to one side. Held up sideways, it points where its camera looks.
 */
function magneticHeading({x, y, z, w}: Quaternion): number {
  const right = {
    east: 1 - 2 * (y * y + z * z),
    north: 2 * (x * y + w * z),
    up: 2 * (x * z - w * y),
  };
  const camera = {east: -2 * (x * z + w * y), north: -2 * (y * z - w * x)};
  const ahead = Math.abs(right.up) > SIDEWAYS ? camera : {east: -right.north, north: right.east};
  return Math.atan2(ahead.east, ahead.north) * DEGREES;
}

/** Whole degrees from true north, 0 to 359. */
export function trueHeading(attitude: Quaternion, declination: number): number {
  return normalizeDegrees(Math.round(magneticHeading(attitude) + declination));
}

/** The angle that shows `heading` and is nearest to `angle`: after 359 comes 360, not 0. */
export function turnTowards(angle: number, heading: number): number {
  return angle + normalizeDegrees(heading - angle + 180) - 180;
}
