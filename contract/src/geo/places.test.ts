import {describe, expect, test} from 'vitest';
import {
  LOCALITIES,
  findForeignTown,
  findLocalitiesByPrefix,
  findLocality,
  foreignTownIn,
  isInLuxembourg,
  metresBetween,
  nearestLocality,
} from '.';

describe('isInLuxembourg', () => {
  test.each([
    ['the northern tip', 50.17, 6.02],
    ['the southern tip', 49.46, 6.04],
    ['the western bulge', 49.83, 5.76],
    ['the left bank of the Moselle', 49.545, 6.365],
  ])('accepts %s', (_name, lat, lon) => {
    expect(isInLuxembourg({lat, lon})).toBe(true);
  });

  test.each([
    ['Belgium, inside the bounding box', 49.68, 5.82],
    ['Germany, inside the bounding box', 50.01, 6.3],
    ['France, inside the bounding box', 49.47, 5.93],
    ['the right bank of the Moselle', 49.545, 6.376],
    ['swapped coordinates', 6.13, 49.61],
    ['0, 0', 0, 0],
    ['NaN', 49.61, NaN],
  ])('rejects %s', (_name, lat, lon) => {
    expect(isInLuxembourg({lat, lon})).toBe(false);
  });

  test('accepts every bundled locality', () => {
    expect(LOCALITIES.filter(locality => !isInLuxembourg(locality))).toEqual([]);
  });
});

describe('localities', () => {
  test.each([
    [' PETANGE ', 'Pétange'],
    ['esch sur alzette', 'Esch-sur-Alzette'],
    ['Diddeleng', 'Dudelange'],
    ['Kirchberg', 'Luxembourg'],
  ])('findLocality(%j) is %s', (name, expected) => {
    expect(findLocality(name)?.name).toBe(expected);
  });

  test('a prefix lists each matching locality once', () => {
    expect(findLocalitiesByPrefix('ettelb').map(({name}) => name)).toEqual(['Ettelbruck']);
  });

  test('a blank prefix matches nothing', () => {
    expect(findLocalitiesByPrefix(' ')).toEqual([]);
  });

  test('nearestLocality returns the closest one', () => {
    expect(nearestLocality({lat: 49.94, lon: 6.2}).name).toBe('Vianden');
  });

  test('no name of a locality is also a foreign town', () => {
    const names = LOCALITIES.flatMap(({name, otherNames}) => [name, ...otherNames]);
    expect(names.filter(name => findForeignTown(name))).toEqual([]);
  });
});

describe('foreignTownIn', () => {
  test.each([
    ['6700 Arlon', 'BE'],
    ['54290 Trier', 'DE'],
    ['57100 Thionville', 'FR'],
    ['3, rue de Luxembourg, treves', 'DE'],
    ['10 rue de la Paix, Paris', 'FR'],
  ])('finds the town of %j in %s', (text, country) => {
    expect(foreignTownIn(text)?.country).toBe(country);
  });

  test.each(["71, Route d'Arlon", '5 rte de Thionville Luxembourg', '12A, Om Bongert, Dalheim'])(
    'finds none in %j',
    text => expect(foreignTownIn(text)).toBeUndefined(),
  );
});

test('metresBetween is within 1% of the great-circle distance across the country', () => {
  const greatCircleMetres = 79_407;
  const distance = metresBetween({lat: 49.5, lon: 5.8}, {lat: 50.1, lon: 6.4});
  expect(Math.abs(distance / greatCircleMetres - 1)).toBeLessThan(0.01);
});
