import {z} from 'zod';
import {DOC_TYPES, OTHER_KINDS} from '../enums';
import {LIMITS} from '../limits';
import {idSchema, textSchema} from './primitives';

export const PHOTO_TYPE = 'image/jpeg';
export const DOCUMENT_TYPE = 'application/pdf';
export type MediaType = typeof PHOTO_TYPE | typeof DOCUMENT_TYPE;

const sha256Schema = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/);

const everyUpload = z.object({id: idSchema, sha256: sha256Schema.optional()});

export const mediaFieldsSchema = everyUpload
  .extend({
    roomId: idSchema.optional(),
    docType: z.enum(DOC_TYPES).optional(),
    documentId: idSchema.optional(),
    otherKind: z.enum(OTHER_KINDS).optional(),
    title: textSchema(LIMITS.nameLength).optional(),
    pages: z.coerce.number<number>().int().min(0).max(LIMITS.documentPages).optional(),
  })
  .refine(fields => (fields.roomId === undefined) !== (fields.docType === undefined), {
    path: ['docType'],
    error: 'invalid',
  });
export type MediaFields = z.infer<typeof mediaFieldsSchema>;

export const reportFieldsSchema = everyUpload.extend({
  expectedVersion: z.coerce.number<number>().int().optional(),
});

export const mediaReceiptSchema = z.object({
  mediaRef: z.string().min(1),
  sizeBytes: z.int().positive(),
  sha256: sha256Schema,
});
export type MediaReceipt = z.infer<typeof mediaReceiptSchema>;

export const mediaQuerySchema = z.object({size: z.literal('thumb').optional()});
