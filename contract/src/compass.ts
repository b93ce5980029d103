import {CARDINALS, type Cardinal} from './enums';

const SECTOR_DEGREES = 45;

export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

export function cardinalOf(headingDeg: number): Cardinal {
  const sector = Math.floor(normalizeDegrees(headingDeg + SECTOR_DEGREES / 2) / SECTOR_DEGREES);
  return CARDINALS[sector] as Cardinal;
}

export function headingOf(cardinal: Cardinal): number {
  return CARDINALS.indexOf(cardinal) * SECTOR_DEGREES;
}
