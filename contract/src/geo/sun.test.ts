import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {skyPoint, sunAt, sunHours, sunPath} from '.';
import type {Coordinates} from '../schemas/address';
import {HOUR_MS, MINUTE_MS, luxembourgDay} from '../time';

const RADIANS = Math.PI / 180;
const CAPITAL = {lat: 49.61, lon: 6.13};

const sin = (degrees: number) => Math.sin(degrees * RADIANS);
const cos = (degrees: number) => Math.cos(degrees * RADIANS);

/** The Astronomical Almanac's low-precision formula, without refraction. It does not use suncalc. */
function computeReferencePosition(date: Date, {lat, lon}: Coordinates) {
  const days = (date.getTime() - Date.UTC(2000, 0, 1, 12)) / (24 * HOUR_MS);
  const anomaly = 357.529 + 0.98560028 * days;
  const longitude = 280.459 + 0.98564736 * days + 1.915 * sin(anomaly) + 0.02 * sin(2 * anomaly);
  const obliquity = 23.439;
  const rightAscension = Math.atan2(cos(obliquity) * sin(longitude), cos(longitude)) / RADIANS;
  const declination = Math.asin(sin(obliquity) * sin(longitude)) / RADIANS;
  const hourAngle = 280.4606 + 360.98564737 * days + lon - rightAscension;

  const east = -cos(declination) * sin(hourAngle);
  const north = sin(declination) * cos(lat) - cos(declination) * sin(lat) * cos(hourAngle);
  const up = sin(declination) * sin(lat) + cos(declination) * cos(lat) * cos(hourAngle);
  return {azimuth: Math.atan2(east, north) / RADIANS, elevation: Math.asin(up) / RADIANS};
}

test('sunAt agrees with an independent formula within 1°', () => {
  const anyDate = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });
  const anyPosition = fc.record({
    lat: fc.double({min: 49.44, max: 50.19, noNaN: true}),
    lon: fc.double({min: 5.73, max: 6.54, noNaN: true}),
  });
  const property = fc.property(anyDate, anyPosition, (date, position) => {
    const actual = sunAt(date, position);
    const expected = computeReferencePosition(date, position);
    expect(cos(actual.azimuth - expected.azimuth)).toBeGreaterThan(cos(1));
    expect(Math.abs(actual.elevation - expected.elevation)).toBeLessThan(1);
  });
  fc.assert(property, {seed: 621, numRuns: 2_000});
});

describe.each(['2027-03-28', '2027-06-21', '2027-10-31', '2027-12-21'])('sunPath on %s', day => {
  const {sunrise, sunset, points} = sunPath(day, CAPITAL);

  test('lies within that day', () => {
    expect([sunrise, sunset].map(instant => luxembourgDay(instant))).toEqual([day, day]);
  });

  test('starts and ends at the horizon', () => {
    expect(Math.abs(points[0]!.elevation)).toBeLessThan(1);
    expect(Math.abs(points.at(-1)!.elevation)).toBeLessThan(1);
  });

  test('has a point every 30 minutes from sunrise', () => {
    const expected = [];
    for (let time = sunrise.getTime(); time < sunset.getTime(); time += 30 * MINUTE_MS) {
      expected.push(sunAt(time, CAPITAL));
    }
    expect(points.slice(0, -1)).toEqual(expected);
  });
});

describe('sunHours', () => {
  test.each([
    ['a north wall in December', 0, '2027-12-21', 0],
    ['a south wall in December', 180, '2027-12-21', 8],
    ['a south wall at the equinox', 180, '2027-03-20', 12],
    ['an east wall at the equinox', 90, '2027-03-20', 6],
    ['a west wall in June', 270, '2027-06-21', 8],
  ])('%s', (_description, headingDeg, day, expected) => {
    expect(sunHours(headingDeg, day, CAPITAL)).toBe(expected);
  });
});

test.each([
  ['north at the top', {azimuth: 0, elevation: 0}, 0, -100],
  ['east on the right', {azimuth: 90, elevation: 45}, 50, 0],
  ['a negative elevation on the horizon', {azimuth: 180, elevation: -5}, 0, 100],
])('skyPoint puts %s', (_description, position, x, y) => {
  expect(skyPoint(position, 100)).toEqual({x: expect.closeTo(x), y: expect.closeTo(y)});
});
