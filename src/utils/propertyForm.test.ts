import {PROPERTY_TYPES} from '@heemfolio/contract';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import type {PropertyForm} from '../types/draft.types';
import {selectAddress, typingByHand} from './addressForm';
import {blankSections} from './blankSections';
import {getFaultLabelKey, isLandAreaLikelyInAres, propertyFaults, propertyOf} from './propertyForm';

const EMPTY_FORM = blankSections({name: '', phone: null}).property;
const HOUSE_FORM: PropertyForm = {
  ...EMPTY_FORM,
  type: 'house',
  addressLine: '12A, Om Bongert',
  postcode: 'L-5682',
  locality: 'Dalheim',
  position: {lat: 49.5452, lon: 6.2601},
  floorArea: '120,5 m²',
  yearBuilt: '1987',
  rooms: '6',
  condition: 'good',
  energyClass: 'A+',
};

test('propertyOf parses the typed values', () => {
  expect(propertyOf({...HOUSE_FORM, landArea: '6,25', landUnit: 'ares'})).toMatchObject({
    postcode: '5682',
    floorArea: 120.5,
    landArea: 625,
    yearBuilt: 1987,
    lat: 49.5452,
  });
});

test('propertyOf drops the building values when the type changes to land', () => {
  const form = {...HOUSE_FORM, type: 'land', landArea: '800', floorArea: '3'} as const;
  expect(propertyOf(form)).toMatchObject({landArea: 800, floorArea: null, energyClass: null});
});

test.each<[Partial<PropertyForm>, string, string]>([
  [{floorArea: '9,9'}, 'floorArea', 'floor_area_range'],
  [{floorArea: '5001'}, 'floorArea', 'floor_area_range'],
  [{landArea: 'big'}, 'landArea', 'land_area_range'],
  [{type: 'land'}, 'landArea', 'required'],
  [{yearBuilt: '1699'}, 'yearBuilt', 'year_built_range'],
  [{yearBuilt: '2999'}, 'yearBuilt', 'year_built_range'],
  [{postcode: '54290'}, 'postcode', 'postcode_format'],
  [{position: null}, 'position', 'required'],
  [{position: {lat: 49.68, lon: 5.82}}, 'locality', 'outside_luxembourg'],
  [{locality: 'arlon'}, 'locality', 'outside_luxembourg'],
])('propertyFaults reports %j as %s: %s', (changes, path, code) => {
  expect(propertyFaults({...HOUSE_FORM, ...changes})).toEqual([{path, code}]);
});

test('a form without faults always passes the schema that the server applies', () => {
  const anyText = fc.constantFrom('', ' ', '0', '-1', '12', '12 ', '20', '12,5', '1.250', 'x');
  const anyChanges = fc.record(
    {
      type: fc.constantFrom(...PROPERTY_TYPES),
      floorArea: anyText,
      landArea: anyText,
      rooms: anyText,
      floor: anyText,
      cadastralReference: fc.string({unit: 'binary-ascii'}),
    },
    {requiredKeys: ['type']},
  );
  const property = fc.property(anyChanges, changes => {
    const form = {...HOUSE_FORM, ...changes};
    fc.pre(propertyFaults(form).length === 0);
    expect(propertyOf(form)?.type).toBe(changes.type);
  });
  fc.assert(property, {seed: 164, numRuns: 300});
});

describe('switching from search to manual entry', () => {
  test.each([
    ['12A, Om Bongert, L-5682 Dalheim', '12A, Om Bongert', '5682', 'Dalheim'],
    ['12A Om Bongert 5682 Dalheim, Luxembourg', '12A Om Bongert', '5682', 'Dalheim'],
    ['12A, Om Bongert, Dalheim', '12A, Om Bongert', '', 'Dalheim'],
    ['1, Rue du 9 août 2019, 4905 Bascharage', '1, Rue du 9 août 2019', '4905', 'Bascharage'],
    ['5, Rue de Mersch', '5, Rue de Mersch', '', ''],
  ])('splits %j into its fields', (addressSearch, addressLine, postcode, locality) => {
    const changes = typingByHand({...EMPTY_FORM, addressSearch});
    expect(changes).toMatchObject({addressLine, postcode, locality});
  });

  test('happens when the selected suggestion is only a locality', () => {
    const position = {lat: 49.48, lon: 6.09};
    const suggestion = {addressLine: '', postcode: '', locality: 'Dudelange', ...position};
    expect(selectAddress({...EMPTY_FORM, addressSearch: 'didde'}, suggestion)).toMatchObject({
      isAddressTyped: true,
      addressLine: '',
      locality: 'Dudelange',
      position,
    });
  });
});

test.each([
  ['6,25', 'squareMetres', true],
  ['6,25', 'ares', false],
  ['6 a 25 ca', 'squareMetres', false],
  ['625', 'squareMetres', false],
  ['', 'squareMetres', false],
] as const)('isLandAreaLikelyInAres for "%s" in %s is %s', (landArea, landUnit, expected) => {
  expect(isLandAreaLikelyInAres({...HOUSE_FORM, landArea, landUnit})).toBe(expected);
});

test.each([
  [true, 'property.postcode'],
  [false, 'terms.field.address'],
])('with isAddressTyped=%s a missing postcode is labelled %s', (isAddressTyped, expected) => {
  const fault = {path: 'postcode', code: 'required'} as const;
  expect(getFaultLabelKey(fault, {...HOUSE_FORM, isAddressTyped})).toBe(expected);
});

test('a typed locality without a position is labelled as the nearest town', () => {
  const form = {...HOUSE_FORM, isAddressTyped: true, position: null};
  expect(getFaultLabelKey(propertyFaults(form)[0]!, form)).toBe('property.nearest.label');
});
