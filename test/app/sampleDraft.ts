import {addDays, luxembourgDay} from '@heemfolio/contract';
import {randomUUID} from 'node:crypto';
import type {DraftDocument, DraftRoom, DraftSections} from '../../src/types/draft.types';
import {blankSections} from '../../src/utils/blankSections';

export function createSampleRoom(name: string, photoCount = 1, photoBytes = 1): DraftRoom {
  const photos = Array.from({length: photoCount}, () => randomUUID()).map(id => ({
    id,
    path: `samples/${id}.jpg`,
    thumbnailPath: `samples/${id}-thumb.jpg`,
    sizeBytes: photoBytes,
    sha256: '',
    width: 4,
    height: 3,
    caption: '',
  }));
  return {id: randomUUID(), name, roomType: 'other', photos};
}

export function createSampleDocument(docType: DraftDocument['docType']): DraftDocument {
  const id = randomUUID();
  const pdf = {id, path: `samples/${id}.pdf`, sizeBytes: 1, sha256: '', pages: 1};
  return {id, docType, otherKind: null, title: null, pdf};
}

/** A draft for a house that passes the Review step. Its media files do not exist. */
export function createSampleDraft(overrides: Partial<DraftSections> = {}): DraftSections {
  const blank = blankSections({name: 'Sample Owner', phone: '+352621123456'});
  return {
    ...blank,
    situation: {...blank.situation, reason: 'inheritance'},
    property: {
      ...blank.property,
      type: 'house',
      isAddressTyped: true,
      addressLine: '12A, Om Bongert',
      postcode: 'L-5682',
      locality: 'Dalheim',
      position: {lat: 49.5452, lon: 6.2601},
      floorArea: '164',
      landArea: '625',
      yearBuilt: '1987',
      rooms: '6',
      condition: 'good',
      energyClass: 'E',
    },
    rooms: [createSampleRoom('Kitchen')],
    slots: [{date: addDays(luxembourgDay(Date.now()), 7), half: 'am'}],
    ...overrides,
  };
}
