import {fileContentSchema} from '@heemfolio/contract';
import {expect, test} from 'vitest';
import {createSampleDraft} from '../../test/app/sampleDraft';
import type {DraftDocument, DraftSections, PropertyForm} from '../types/draft.types';
import {blankSections} from './blankSections';
import {draftContent, unfinishedSteps} from './draftContent';
import {newId} from './newId';

const NOW = '2027-03-01T10:00:00Z';
const blank = blankSections({name: 'Sample Owner', phone: '+352621123456'});
const medium = () => ({id: newId(), path: 'path', sizeBytes: 1, sha256: ''});

function draftOf(
  property: Partial<PropertyForm>,
  changes: Partial<DraftSections> = {},
): DraftSections {
  const draft = createSampleDraft();
  return {
    ...draft,
    property: {...draft.property, ...property},
    slots: [
      {date: '2027-03-08', half: 'pm'},
      {date: '2027-03-02', half: 'am'},
    ],
    ...changes,
  };
}

const sent = (draft: DraftSections, now = NOW) => fileContentSchema.parse(draftContent(draft, now));
const listed = (draft: DraftSections) =>
  sent(draft).documents.map(each => `${each.otherKind ?? each.docType} ${each.state}`);
const certificate = (pdf: DraftDocument['pdf']): DraftDocument => ({
  id: newId(),
  docType: 'energy_certificate',
  otherKind: null,
  title: null,
  pdf,
});

test('untouched checklist entries go as pending, beside several of one type', () => {
  const documents = [certificate({...medium(), pages: 1}), certificate({...medium(), pages: 2})];
  expect(listed(draftOf({type: 'apartment'}, {documents}))).toEqual([
    'cadastral_extract pending_later',
    'energy_certificate local',
    'energy_certificate local',
    'plans pending_later',
    'notarial_deed pending_later',
    'co_ownership_rules pending_later',
    'meeting_minutes pending_later',
    'charge_statements pending_later',
  ]);
});

test('a house that became land promises no energy certificate and has no façade', () => {
  const draft = draftOf(
    {type: 'land'},
    {documents: [certificate(null)], orientations: {facade: {present: false}}},
  );
  expect(listed(draft).join()).not.toContain('energy');
  expect(sent(draft)).toMatchObject({orientations: [], property: {floorArea: null, landArea: 625}});
});

test('a change of type loses no PDF', () => {
  expect(
    listed(draftOf({type: 'land'}, {documents: [certificate({...medium(), pages: 1})]})),
  ).toContain('energy_certificate local');
});

test('slots that have passed are left out, and the last one to pass blocks the file', () => {
  const draft = draftOf({type: 'house'});
  expect(sent(draft, '2027-03-05T10:00:00Z').slots).toEqual([{date: '2027-03-08', half: 'pm'}]);
  expect(unfinishedSteps(draft, '2027-03-09T10:00:00Z')).toEqual(['availability']);
  expect(draftContent(draft, '2027-03-09T10:00:00Z')).toBeNull();
});

test.each<[string, Partial<DraftSections>]>([
  ['reason', {situation: {...blank.situation, reason: 'sale', deadline: '31.02.2027'}}],
  ['property', {property: blank.property}],
  ['photos', {rooms: [{id: newId(), name: 'Attic', roomType: 'attic', photos: []}]}],
  ['availability', {contact: {...blank.contact, hasKeyHolder: true}}],
])('a fault in the %s step blocks that step alone', (step, changes) => {
  expect(unfinishedSteps(draftOf({type: 'house'}, changes), NOW)).toEqual([step]);
});
