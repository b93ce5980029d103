import {typedPhoneOf, type User} from '@heemfolio/contract';
import type {DraftSections} from '../types/draft.types';

export function blankSections(owner: Pick<User, 'name' | 'phone'>): DraftSections {
  return {
    step: 'reason',
    situation: {reason: null, note: '', valuationDate: '', deadline: '', isLet: null},
    property: {
      type: null,
      addressSearch: '',
      isAddressTyped: false,
      addressLine: '',
      postcode: '',
      locality: '',
      position: null,
      floorArea: '',
      landArea: '',
      landUnit: 'squareMetres',
      areaApproximate: false,
      yearBuilt: '',
      yearApproximate: false,
      condition: null,
      energyClass: null,
      rooms: '',
      floor: '',
      cadastralReference: '',
    },
    orientations: {},
    documents: [],
    scan: null,
    rooms: [],
    slots: [],
    contact: {
      name: owner.name ?? '',
      channel: 'phone',
      phone: typedPhoneOf(owner.phone),
      hasKeyHolder: false,
      keyHolderName: '',
      keyHolderPhone: typedPhoneOf(null),
    },
  };
}
