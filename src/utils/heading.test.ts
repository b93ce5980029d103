import {CARDINALS, cardinalOf, headingOf} from '@heemfolio/contract';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import type {Quaternion} from '../device/compass';
import {declinationAt, trueHeading, turnTowards} from './heading';

const SEEDED = {seed: 190, numRuns: 2_000};
const anyHeading = fc.integer({min: 0, max: 359});

function createRotation(axis: 'x' | 'y' | 'z', degrees: number): Quaternion {
  const halfAngle = (degrees * Math.PI) / 360;
  return {x: 0, y: 0, z: 0, [axis]: Math.sin(halfAngle), w: Math.cos(halfAngle)};
}

function multiplyQuaternions(a: Quaternion, b: Quaternion): Quaternion {
  return {
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
  };
}

/** A flat phone pointing at magnetic `heading`, then rotated about its own axes in order. */
function createAttitude(heading: number, ...rotations: Quaternion[]): Quaternion {
  return rotations.reduce(multiplyQuaternions, createRotation('z', -heading));
}

function getAngularDistance(first: number, second: number): number {
  const difference = Math.abs(first - second) % 360;
  return Math.min(difference, 360 - difference);
}

describe('cardinalOf', () => {
  test('returns the cardinal within 22.5° of any angle', () => {
    const anyAngle = fc.integer({min: -7_200, max: 7_200}).map(tenths => tenths / 10);
    const property = fc.property(anyAngle, angle => {
      expect(getAngularDistance(headingOf(cardinalOf(angle)), angle)).toBeLessThanOrEqual(22.5);
    });
    fc.assert(property, SEEDED);
  });

  test('includes the lower bound of each sector', () => {
    const lowerBounds = [337.5, 22.5, 67.5, 112.5, 157.5, 202.5, 247.5, 292.5];
    expect(lowerBounds.map(cardinalOf)).toEqual(['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW']);
  });

  test('is the inverse of headingOf', () => {
    expect(CARDINALS.map(headingOf).map(cardinalOf)).toEqual(CARDINALS);
  });
});

describe('trueHeading', () => {
  test('is the same at any pitch, from pointing down to past upright', () => {
    const property = fc.property(anyHeading, fc.integer({min: -80, max: 135}), (heading, pitch) => {
      expect(trueHeading(createAttitude(heading, createRotation('x', pitch)), 0)).toBe(heading);
    });
    fc.assert(property, SEEDED);
  });

  test('is the same at any pitch when the phone also leans to one side', () => {
    const anyPitch = fc.integer({min: 0, max: 90});
    const anyRoll = fc.integer({min: -55, max: 55});
    const property = fc.property(anyHeading, anyPitch, anyRoll, (heading, pitch, roll) => {
      const attitude = createAttitude(
        heading,
        createRotation('y', roll),
        createRotation('x', pitch),
      );
      expect(trueHeading(attitude, 0)).toBe(heading);
    });
    fc.assert(property, SEEDED);
  });

  test('follows the rear camera of an upright phone, from portrait to landscape', () => {
    const property = fc.property(anyHeading, fc.integer({min: -110, max: 110}), (heading, roll) => {
      const attitude = createAttitude(heading, createRotation('x', 90), createRotation('z', roll));
      expect(trueHeading(attitude, 0)).toBe(heading);
    });
    fc.assert(property, SEEDED);
  });

  test.each([
    [187, 3, 190],
    [357, 2.6, 0],
    [1, -3, 358],
  ])('turns magnetic %i° with a declination of %d° into %i°', (magnetic, declination, expected) => {
    expect(trueHeading(createAttitude(magnetic), declination)).toBe(expected);
  });
});

test('declinationAt is about 3° east in Luxembourg in 2027', () => {
  expect(declinationAt({lat: 49.61, lon: 6.13}, new Date('2027-01-01'))).toBeCloseTo(3, 0);
});

describe('turnTowards', () => {
  test.each([
    [359, 0, 360],
    [0, 359, -1],
  ])('crosses north from %i° to %i° by one degree', (angle, heading, expected) => {
    expect(turnTowards(angle, heading)).toBe(expected);
  });

  test('reaches any heading by the shortest rotation', () => {
    const property = fc.property(
      fc.integer({min: -3_600, max: 3_600}),
      anyHeading,
      (angle, heading) => {
        const target = turnTowards(angle, heading);
        expect(getAngularDistance(target, heading)).toBe(0);
        expect(Math.abs(target - angle)).toBeLessThanOrEqual(180);
      },
    );
    fc.assert(property, SEEDED);
  });
});
