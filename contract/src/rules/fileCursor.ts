import {z} from 'zod';
import {idSchema} from '../schemas/primitives';
import {refuseFaults} from '../validation';

// PostgreSQL rejects year 0000 and very long fractions, both of which ISO 8601 allows.
const timestampSchema = z.iso.datetime({precision: 3}).startsWith('2');
const sortKeySchema = z.tuple([timestampSchema, idSchema]);

/** Encodes a file's sort key in a list: the ISO timestamp `listedAt`, with `id` as tie-breaker. */
export function encodeFileCursor(listedAt: string, id: string): string {
  return `${listedAt}_${id}`;
}

export function decodeFileCursor(cursor?: string): [listedAt: string, id: string] | undefined {
  const {data, success} = sortKeySchema
    .optional()
    .safeParse(cursor ? cursor.split('_') : undefined);
  refuseFaults(success ? [] : [{path: 'cursor', code: 'invalid'}]);
  return data;
}
