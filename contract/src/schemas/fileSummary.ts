import {z} from 'zod';
import {NEWS_KINDS, REASONS, STATUSES, SUBMITTED_STATUSES} from '../enums';
import {LIMITS} from '../limits';
import {appointmentSchema, assigneeSchema} from './fileView';
import {cursorSchema, daySchema, textSchema} from './primitives';
import {propertySchema} from './property';

const sharedSummarySchema = z.object({
  id: z.string(),
  fileNumber: z.string().nullable(),
  status: z.enum(STATUSES),
  submittedAt: z.string().nullable(),
  updatedAt: z.string(),
  property: propertySchema
    .pick({
      type: true,
      addressLine: true,
      postcode: true,
      locality: true,
      floorArea: true,
      landArea: true,
    })
    .nullable(),
  coverMediaRef: z.string().nullable(),
  /** The start of the confirmed visit that stands. */
  visitAt: z.string().nullable(),
  hasProposal: z.boolean(),
  news: z.array(z.enum(NEWS_KINDS)),
});

const ownerSummarySchema = sharedSummarySchema.extend({
  audience: z.literal('owner'),
  documentsToSend: z.number(),
});
export type OwnerSummary = z.infer<typeof ownerSummarySchema>;

const expertSummarySchema = sharedSummarySchema.extend({
  audience: z.literal('expert'),
  reason: z.enum(REASONS).nullable(),
  contactName: z.string().nullable(),
  deadline: z.string().nullable(),
  assignee: assigneeSchema.nullable(),
  /** The owner declined the confirmed visit or the last proposal. */
  needsOtherTime: z.boolean(),
});
export type ExpertSummary = z.infer<typeof expertSummarySchema>;

export const fileSummarySchema = z.discriminatedUnion('audience', [
  ownerSummarySchema,
  expertSummarySchema,
]);
export type FileSummary = OwnerSummary | ExpertSummary;

/** `mine` keeps the files assigned to the asking expert. */
export const inboxScopeSchema = z.object({scope: z.enum(['all', 'mine']).default('all')});

export const fileListQuerySchema = inboxScopeSchema.extend({
  status: z.enum(STATUSES).optional(),
  /** `unseen` keeps the files with news for the reader; a colleague's started file is no news. */
  news: z.literal('unseen').optional(),
  q: textSchema(LIMITS.searchLength).optional(),
  cursor: cursorSchema.optional(),
});

export const inboxCountsSchema = z.record(z.enum(SUBMITTED_STATUSES), z.number());
export type InboxCounts = z.infer<typeof inboxCountsSchema>;

/** `from` defaults to today; both days are included. */
export const visitListQuerySchema = z.object({
  state: z.enum(['confirmed', 'proposed']).default('confirmed'),
  from: daySchema.optional(),
  until: daySchema.optional(),
  cursor: cursorSchema.optional(),
});

export const visitSchema = appointmentSchema.extend({
  fileNumber: z.string(),
  addressLine: z.string(),
  locality: z.string(),
});
export type Visit = z.infer<typeof visitSchema>;
