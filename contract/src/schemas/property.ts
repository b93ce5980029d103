import {z} from 'zod';
import {BUILDING_TYPES, CONDITIONS, ENERGY_CLASSES, PROPERTY_TYPES} from '../enums';
import type {FaultCode} from '../errors';
import {isInLuxembourg} from '../geo';
import {LIMITS} from '../limits';
import {luxembourgYear} from '../time';
import {addressSchema} from './address';
import {flagSchema, nameSchema, orNull, requiredTextSchema, textSchema} from './primitives';

function numberWithin(range: {min: number; max: number}, fault: FaultCode) {
  return z.number().min(range.min, fault).max(range.max, fault);
}

export const propertyFields = {
  addressLine: requiredTextSchema(LIMITS.addressLength),
  postcode: z.string().regex(/^\d{4}$/, 'postcode_format'),
  locality: nameSchema,
  floorArea: numberWithin(LIMITS.floorArea, 'floor_area_range'),
  landArea: numberWithin(LIMITS.landArea, 'land_area_range'),
  yearBuilt: z
    .number()
    .refine(
      year =>
        Number.isInteger(year) &&
        year >= LIMITS.earliestYearBuilt &&
        year <= luxembourgYear(Date.now()),
      'year_built_range',
    ),
  rooms: numberWithin(LIMITS.roomCount, 'room_count_range').int('room_count_range'),
  floor: numberWithin(LIMITS.floor, 'floor_range').int('floor_range'),
  cadastralReference: textSchema(LIMITS.addressLength),
};

const everyProperty = z.object({
  addressLine: propertyFields.addressLine,
  postcode: propertyFields.postcode,
  locality: propertyFields.locality,
  lat: z.number(),
  lon: z.number(),
  cadastralReference: orNull(propertyFields.cadastralReference),
  areaApproximate: flagSchema,
});

const land = everyProperty.extend({type: z.literal('land'), landArea: propertyFields.landArea});

const building = everyProperty.extend({
  type: z.enum(BUILDING_TYPES),
  floorArea: propertyFields.floorArea,
  landArea: orNull(propertyFields.landArea),
  yearBuilt: propertyFields.yearBuilt,
  yearApproximate: flagSchema,
  condition: z.enum(CONDITIONS),
  energyClass: z.enum(ENERGY_CLASSES),
  rooms: propertyFields.rooms,
  floor: orNull(propertyFields.floor),
});

const NO_BUILDING = {
  floorArea: null,
  yearBuilt: null,
  yearApproximate: false,
  condition: null,
  energyClass: null,
  rooms: null,
  floor: null,
};

export const propertySchema = addressSchema.extend({
  type: z.enum(PROPERTY_TYPES),
  floorArea: z.number().nullable(),
  landArea: z.number().nullable(),
  areaApproximate: z.boolean(),
  yearBuilt: z.number().nullable(),
  yearApproximate: z.boolean(),
  condition: z.enum(CONDITIONS).nullable(),
  energyClass: z.enum(ENERGY_CLASSES).nullable(),
  rooms: z.number().nullable(),
  floor: z.number().nullable(),
  cadastralReference: z.string().nullable(),
});
export type Property = z.infer<typeof propertySchema>;

export const propertyInputSchema = z
  .discriminatedUnion('type', [land, building])
  .refine(isInLuxembourg, {path: ['addressLine'], error: 'outside_luxembourg'})
  .transform((property): Property => ({...NO_BUILDING, ...property}));
export type PropertyInput = z.input<typeof propertyInputSchema>;
