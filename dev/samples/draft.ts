import type {DraftStore} from '../../src/stores/draft.store';
import {PROPERTIES} from './properties';

/** Adds a draft at the Property step, unless `drafts` already holds one. */
export async function addSampleDraft(drafts: DraftStore): Promise<void> {
  if (Object.keys(drafts.store.getState().drafts).length > 0) {
    return;
  }
  const {type, postcode, locality, lat, lon} = PROPERTIES.letFlat;
  const draftId = drafts.create();
  await drafts.change(draftId, 'situation', situation => ({...situation, reason: 'financing'}));
  await drafts.change(draftId, 'property', property => ({
    ...property,
    type,
    addressLine: '8, Rue des Fondeurs',
    postcode,
    locality,
    isAddressTyped: true,
    position: {lat, lon},
  }));
  await drafts.change(draftId, 'step', () => 'property');
}
