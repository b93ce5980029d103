import {z} from 'zod';
import {
  addressSchema,
  addressSearchSchema,
  nearbySearchSchema,
  placementSchema,
  typedAddressSchema,
} from '../schemas/address';
import type {CallTable} from './definition';

export const addressCalls = {
  searchAddresses: {
    summary: 'Suggest addresses for typed text',
    method: 'get',
    path: '/addresses',
    access: 'signedIn',
    query: addressSearchSchema,
    answer: z.array(addressSchema),
  },
  listNearbyAddresses: {
    summary: 'List the addresses nearest to a position',
    method: 'get',
    path: '/addresses/nearby',
    access: 'signedIn',
    query: nearbySearchSchema,
    answer: z.array(addressSchema),
  },
  placeAddress: {
    summary: 'Find coordinates for an address typed by hand',
    method: 'get',
    path: '/addresses/place',
    access: 'signedIn',
    query: typedAddressSchema,
    answer: placementSchema,
  },
} as const satisfies CallTable;
