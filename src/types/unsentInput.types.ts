import {z} from 'zod';
import {scanSchema} from './draft.types';

/** What the user has started on a submitted file, and not handed to the queue yet. */
export const unsentInputSchema = z.object({
  scan: scanSchema.nullable(),
  /** The text in the composer of each thread. */
  messages: z.string(),
  notes: z.string(),
});
export type UnsentInput = z.infer<typeof unsentInputSchema>;

export const EMPTY_INPUT: UnsentInput = {scan: null, messages: '', notes: ''};
