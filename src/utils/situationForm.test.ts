import {expect, test} from 'vitest';
import type {SituationForm} from '../types/draft.types';
import {blankSections} from './blankSections';
import {findImplausibleDates} from './situationForm';

/** Already 2 March in Luxembourg. */
const NOW = '2027-03-01T23:30:00Z';
const {situation} = blankSections({name: null, phone: null});

test.each<[Partial<SituationForm>, string[]]>([
  [{reason: 'inheritance', valuationDate: '3.3.2027'}, ['valuationDate']],
  [{reason: 'inheritance', valuationDate: '2.3.2027', deadline: '2.3.2027'}, []],
  [{reason: 'gift', valuationDate: '3.3.2027'}, []],
  [{reason: 'sale', deadline: '1.3.2027'}, ['deadline']],
  [{reason: 'inheritance', valuationDate: '3.3.', deadline: ''}, []],
])('the implausible dates of %j are %j', (overrides, expected) => {
  expect(findImplausibleDates({...situation, ...overrides}, NOW)).toEqual(expected);
});
