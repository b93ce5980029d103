import {
  findLocality,
  findForeignTown,
  type Address,
  type Coordinates,
  type TypedAddress,
} from '@heemfolio/contract';
import type {PropertyForm} from '../types/draft.types';

// Each function gives the form's changes for one thing that the owner can do.
export type AddressChanges = Partial<PropertyForm>;

const AROUND_POSTCODE = /^(.*?)[\s,]*(?:\blu?[\s-]*|\b)(\d{4})\b[\s,]*(\D*)$/i;

export function coordinatesOf({lat, lon}: Coordinates): Coordinates {
  return {lat, lon};
}

export function searching(addressSearch: string): AddressChanges {
  return {
    addressSearch,
    isAddressTyped: false,
    addressLine: '',
    postcode: '',
    locality: '',
    position: null,
  };
}

export function typingLocality(locality: string): AddressChanges {
  const known = findLocality(locality);
  return {locality, position: known ? coordinatesOf(known) : null};
}

function splitAddress(text: string): TypedAddress {
  const [, before = text, postcode = '', after = ''] = AROUND_POSTCODE.exec(text) ?? [];
  const parts = before.split(',');
  const last = parts.at(-1) ?? '';
  const endsInTown = after === '' && (findLocality(last) ?? findForeignTown(last));
  return {
    addressLine: (endsInTown ? parts.slice(0, -1).join(',') : before).trim(),
    postcode,
    locality: (endsInTown ? last : after.replace(/,.*/, '')).trim(),
  };
}

/** Carries over what was typed into the search. */
export function typingByHand(form: PropertyForm): AddressChanges {
  const typed = splitAddress(form.addressSearch);
  return {isAddressTyped: true, ...typed, ...typingLocality(typed.locality)};
}

/** A server without a street list suggests only localities; the owner then types the other fields. */
export function selectAddress(form: PropertyForm, address: Address): AddressChanges {
  const {addressLine, postcode, locality} = address;
  const position = coordinatesOf(address);
  if (addressLine !== '') {
    return {
      addressSearch: `${addressLine}, ${locality}`,
      addressLine,
      postcode,
      locality,
      position,
    };
  }
  // Search text without a digit is taken to be the locality's name, and not a street.
  const fields = splitAddress(/\d/.test(form.addressSearch) ? form.addressSearch : '');
  return {...fields, isAddressTyped: true, locality, position};
}
