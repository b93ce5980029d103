import {expect, test} from 'vitest';
import {listAddableKinds} from './documentChecklist';

test('listAddableKinds omits building and co-ownership documents for land', () => {
  expect(listAddableKinds('land').map(({docType}) => docType)).toEqual([
    'cadastral_extract',
    'plans',
    'notarial_deed',
    'other',
  ]);
});
