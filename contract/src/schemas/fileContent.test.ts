import {expect, test} from 'vitest';
import type {Refusal} from '../errors';
import {parseOrRefuse} from '../validation';
import {fileContentSchema} from './fileContent';

const id = (serial: number) => `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;
const place = {
  addressLine: '12A, Om Bongert',
  postcode: '5682',
  locality: 'Dalheim',
  lat: 49.545,
  lon: 6.26,
};
const house = {
  ...place,
  type: 'house',
  floorArea: 164,
  yearBuilt: 1987,
  condition: 'good',
  energyClass: 'E',
  rooms: 6,
};
const room = {id: id(1), name: 'Kitchen', roomType: 'kitchen', order: 0, photos: [{id: id(2)}]};
const slot = {date: '2027-01-20', half: 'am'};
const contact = {name: 'Sample Owner', phone: '+352621123456', channel: 'phone'};
const content = {
  reason: 'inheritance',
  property: house,
  orientations: [],
  documents: [],
  rooms: [room],
  slots: [slot],
  contact,
};

const parse = (changes: object) => parseOrRefuse(fileContentSchema, {...content, ...changes});

function faultsWith(changes: object) {
  try {
    parse(changes);
    return [];
  } catch (error) {
    return (error as Refusal).details.fields;
  }
}

test.each([
  ['floorArea', 10],
  ['floorArea', 5000],
  ['yearBuilt', 1700],
  ['energyClass', 'A+'],
])('%s may be %s', (field, value) => {
  expect(faultsWith({property: {...house, [field]: value}})).toEqual([]);
});

test.each([
  ['floorArea', 9.9, 'floor_area_range'],
  ['floorArea', 5000.1, 'floor_area_range'],
  ['floorArea', undefined, 'required'],
  ['yearBuilt', 1699, 'year_built_range'],
  ['yearBuilt', new Date().getFullYear() + 2, 'year_built_range'],
  ['postcode', '54290', 'postcode_format'],
  ['addressLine', 'a\u0000b', 'control_character'],
  ['addressLine', 'half a pair \ud83c', 'control_character'],
])('%s may not be %j', (field, value, code) => {
  expect(faultsWith({property: {...house, [field]: value}})).toEqual([
    {path: `property.${field}`, code},
  ]);
});

test('land needs a land area and keeps nothing of a building', () => {
  expect(faultsWith({property: {...place, type: 'land'}})).toEqual([
    {path: 'property.landArea', code: 'required'},
  ]);
  expect(parse({property: {...house, type: 'land', landArea: 625}}).property).toMatchObject({
    landArea: 625,
    floorArea: null,
    yearBuilt: null,
    energyClass: null,
  });
});

test('the heading decides the cardinal, and a cardinal alone counts as chosen by hand', () => {
  const {orientations} = parse({
    orientations: [
      {element: 'facade', present: true, headingDeg: 190, cardinal: 'N', accuracy: 'high'},
      {element: 'garden', present: true, cardinal: 'N'},
      {element: 'balcony', present: false, headingDeg: 12},
    ],
  });
  expect(orientations).toMatchObject([
    {headingDeg: 190, cardinal: 'S', manual: false},
    {headingDeg: 0, cardinal: 'N', manual: true},
    {headingDeg: null, cardinal: null},
  ]);
});

test.each([
  [{situationNote: 'é'.repeat(501)}, 'situationNote', 'too_long'],
  [{slots: [slot, slot]}, 'slots', 'duplicate'],
  [{slots: Array(11).fill(slot)}, 'slots', 'too_many'],
  [{slots: [{...slot, date: '2027-02-30'}]}, 'slots.0.date', 'date_format'],
  [{rooms: [room, {...room, id: id(3)}]}, 'rooms', 'duplicate'],
  [{contact: {...contact, phone: '621 123 456'}}, 'contact.phone', 'phone_format'],
])('refusal %# names its field and cause', (changes, path, code) => {
  expect(faultsWith(changes)).toEqual([{path, code}]);
});

test('a note keeps its line breaks and emoji', () => {
  expect(parse({situationNote: ' one\ntwo 🏠 '}).situationNote).toBe('one\ntwo 🏠');
});
