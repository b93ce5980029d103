import {z} from 'zod';
import {LIMITS} from '../limits';
import {textSchema} from './primitives';

export const addressSchema = z.object({
  addressLine: z.string(),
  postcode: z.string(),
  locality: z.string(),
  lat: z.number(),
  lon: z.number(),
});
export type Address = z.infer<typeof addressSchema>;
export type Coordinates = Pick<Address, 'lat' | 'lon'>;

export const addressSearchSchema = z.object({q: textSchema(LIMITS.searchLength)});

export const nearbySearchSchema = z.object({
  lat: z.coerce.number<number>().min(-90).max(90),
  lon: z.coerce.number<number>().min(-180).max(180),
});

export const typedAddressSchema = z.object({
  addressLine: textSchema(LIMITS.addressLength),
  postcode: textSchema(LIMITS.nameLength),
  locality: textSchema(LIMITS.nameLength),
});
export type TypedAddress = z.infer<typeof typedAddressSchema>;

const placeSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  precision: z.enum(['house', 'street', 'postcode', 'locality']),
});
export type Place = z.infer<typeof placeSchema>;

export const placementSchema = z.object({place: placeSchema.nullable()});
