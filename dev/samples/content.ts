import {
  addDays,
  luxembourgDay,
  weekdayOf,
  type DocType,
  type FileContentInput,
  type RoomType,
  TERMS,
} from '@heemfolio/contract';
import {SAMPLE_ACCOUNTS} from './accounts';
import {PROPERTIES} from './properties';

const FRIDAY = 5;

/** The `count`th day from now that falls on Monday to Friday. */
export function weekdayAhead(count: number): string {
  let day = luxembourgDay(Date.now());
  for (let left = count; left > 0; left -= weekdayOf(day) <= FRIDAY ? 1 : 0) {
    day = addDays(day, 1);
  }
  return day;
}

export function sampleRooms(photoCounts: Partial<Record<RoomType, number>>) {
  return (Object.entries(photoCounts) as [RoomType, number][]).map(([roomType, length], order) => ({
    id: crypto.randomUUID(),
    name: TERMS.en.roomType[roomType],
    roomType,
    order,
    photos: Array.from({length}, () => ({id: crypto.randomUUID()})),
  }));
}

export function sampleDocuments(sent: DocType[], later: DocType[] = []) {
  return [
    ...sent.map(docType => ({docType, state: 'local' as const})),
    ...later.map(docType => ({docType, state: 'pending_later' as const})),
  ].map(document => ({id: crypto.randomUUID(), ...document}));
}

/** A small, valid file whose energy certificate is still to come. */
export function sampleContent(changes: Partial<FileContentInput> = {}): FileContentInput {
  const {name, phone} = SAMPLE_ACCOUNTS.owner;
  return {
    reason: 'inheritance',
    property: PROPERTIES.villageHouse,
    orientations: [
      {element: 'facade', present: true, headingDeg: 190, accuracy: 'high'},
      {element: 'balcony', present: false},
      {element: 'terrace', present: true, headingDeg: 262, accuracy: 'high'},
      {element: 'garden', present: true, headingDeg: 12, accuracy: 'medium'},
    ],
    documents: sampleDocuments(['cadastral_extract'], ['energy_certificate']),
    rooms: sampleRooms({exterior: 1, living_room: 1}),
    slots: [
      {date: weekdayAhead(3), half: 'am'},
      {date: weekdayAhead(4), half: 'pm'},
      {date: weekdayAhead(6), half: 'am'},
    ],
    contact: {name, phone, channel: 'phone'},
    ...changes,
  };
}
