import {
  faultsOf,
  findForeignTown,
  isInLuxembourg,
  parseArea,
  parsePostcode,
  parseWholeNumber,
  propertyFields,
  propertyInputSchema,
  type Fault,
  type FaultCode,
  type Property,
  type PropertyType,
} from '@heemfolio/contract';
import type {PropertyForm} from '../types/draft.types';

type TypedField = keyof typeof propertyFields;
type DetailField = Exclude<TypedField, AddressField> | 'condition' | 'energyClass';
type Need = 'required' | 'optional';

const MIN_USUAL_LAND_AREA = 50;

const ADDRESS_FIELDS = ['addressLine', 'postcode', 'locality'] as const;
type AddressField = (typeof ADDRESS_FIELDS)[number];

/** What to say when the text is no number or postcode at all: these name what is expected. */
const UNREADABLE: Partial<Record<TypedField, FaultCode>> = {
  postcode: 'postcode_format',
  floorArea: 'floor_area_range',
  landArea: 'land_area_range',
  yearBuilt: 'year_built_range',
  rooms: 'room_count_range',
  floor: 'floor_range',
};

/** The details that a type is asked for, in the form's order. */
export function detailsOf(type: PropertyType | null): Partial<Record<DetailField, Need>> {
  if (type === 'land') {
    return {landArea: 'required', cadastralReference: 'optional'};
  }
  return {
    floorArea: 'required',
    landArea: 'optional',
    yearBuilt: 'required',
    rooms: 'required',
    condition: 'required',
    energyClass: 'required',
    ...((type === 'apartment' || type === 'commercial') && {floor: 'optional'}),
    cadastralReference: 'optional',
  };
}

/** The typed texts as the app understands them; null where it cannot. */
export function understoodValues(form: PropertyForm) {
  return {
    ...form,
    postcode: parsePostcode(form.postcode),
    floorArea: parseArea(form.floorArea),
    landArea: parseArea(form.landArea, form.landUnit),
    yearBuilt: parseWholeNumber(form.yearBuilt),
    rooms: parseWholeNumber(form.rooms),
    floor: detailsOf(form.type).floor ? parseWholeNumber(form.floor) : null,
    cadastralReference: form.cadastralReference.trim() || null,
  };
}

export function isAbroad({locality, position}: PropertyForm): boolean {
  return (
    findForeignTown(locality) !== undefined || (position !== null && !isInLuxembourg(position))
  );
}

/** In the form's order, by the form's field names. */
export function propertyFaults(form: PropertyForm): Fault[] {
  const values = understoodValues(form);

  function faultOf(field: AddressField | DetailField, need: Need): FaultCode | undefined {
    if (!form[field]?.trim()) {
      return need === 'required' ? 'required' : undefined;
    }
    if (field === 'condition' || field === 'energyClass') {
      return undefined;
    }
    const {error} = propertyFields[field].safeParse(values[field]);
    return error && (UNREADABLE[field] ?? faultsOf(error)[0]?.code);
  }

  const codes: Partial<Record<keyof PropertyForm, FaultCode>> = {
    type: form.type ? undefined : 'required',
  };
  for (const field of ADDRESS_FIELDS) {
    codes[field] = faultOf(field, 'required');
  }
  if (isAbroad(form)) {
    codes.locality = 'outside_luxembourg';
  } else if (!form.position) {
    codes.position = 'required';
  }
  for (const [field, need] of Object.entries(detailsOf(form.type)) as [DetailField, Need][]) {
    codes[field] = faultOf(field, need);
  }
  return Object.entries(codes).flatMap(([path, code]) => (code ? [{path, code}] : []));
}

/** The label key of the input that shows `fault`. A searched address has one input for all its parts. */
export function getFaultLabelKey({path, code}: Fault, {isAddressTyped, locality}: PropertyForm) {
  if (path === 'type') {
    return 'terms.field.propertyType';
  }
  if (path === 'position' && code === 'required' && isAddressTyped && locality.trim() !== '') {
    return 'property.nearest.label';
  }
  const addressField =
    path === 'position' ? 'locality' : ADDRESS_FIELDS.find(name => name === path);
  if (addressField) {
    return isAddressTyped ? (`property.${addressField}` as const) : 'terms.field.address';
  }
  return `terms.field.${path as DetailField}` as const;
}

/** Deeds state land in ares, so a tiny `landArea` in m² usually has the wrong unit. */
export function isLandAreaLikelyInAres({landArea, landUnit}: PropertyForm): boolean {
  const squareMetres = landUnit === 'squareMetres' ? parseArea(landArea) : null;
  return squareMetres !== null && squareMetres > 0 && squareMetres < MIN_USUAL_LAND_AREA;
}

/** Null while the form has a fault. */
export function propertyOf(form: PropertyForm): Property | null {
  return propertyFaults(form).length > 0
    ? null
    : propertyInputSchema.parse({...understoodValues(form), ...form.position});
}
