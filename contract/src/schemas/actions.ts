import {z} from 'zod';
import {DOC_TYPES, OTHER_KINDS, REJECTION_REASONS} from '../enums';
import {LIMITS} from '../limits';
import {slotListSchema} from './fileContent';
import {
  flagSchema,
  idSchema,
  instantSchema,
  makeOptional,
  orNull,
  requiredTextSchema,
  textSchema,
} from './primitives';

export const newFileSchema = z.object({id: idSchema});
export const consentSchema = z.object({consent: z.literal(true, 'consent_required')});

export const newSlotsSchema = z.object({
  slots: slotListSchema.refine(slots => slots.length > 0, 'slot_required'),
});

/** A stale `expectedVersion` is refused. */
export const versionedSchema = z.object({expectedVersion: makeOptional(z.int())});

/** An `id` already seen in this file changes nothing. */
const repeatableSchema = versionedSchema.extend({id: idSchema});

const noteSchema = orNull(textSchema(LIMITS.noteLength));

export const statusChangeSchema = versionedSchema.extend({
  id: makeOptional(idSchema),
  status: z.enum(['in_progress', 'closed']),
  note: noteSchema,
});

export const documentRequestSchema = repeatableSchema.extend({
  docType: z.enum(DOC_TYPES),
  otherKind: orNull(z.enum(OTHER_KINDS)),
  note: noteSchema,
});

export const documentReviewSchema = z.discriminatedUnion('verdict', [
  repeatableSchema.extend({verdict: z.literal('accepted')}),
  repeatableSchema.extend({
    verdict: z.literal('rejected'),
    reason: z.enum(REJECTION_REASONS),
    note: noteSchema,
  }),
]);

export const writingSchema = z.object({
  id: idSchema,
  text: requiredTextSchema(LIMITS.messageLength),
});

export const bookingSchema = repeatableSchema.extend({
  startsAt: instantSchema,
  durationMin: z.int().min(LIMITS.visitMinutes.min).max(LIMITS.visitMinutes.max),
  proposal: flagSchema,
});

/** `appointmentId` names the confirmed visit or the proposal. */
export const cancellationSchema = repeatableSchema.extend({appointmentId: idSchema});

const everyAnswer = z.object({id: idSchema, appointmentId: idSchema});

export const visitAnswerSchema = z.discriminatedUnion('answer', [
  everyAnswer.extend({answer: z.literal('accepted')}),
  everyAnswer.extend({answer: z.literal('other_time'), ...newSlotsSchema.shape}),
]);
