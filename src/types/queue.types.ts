import {
  fileContentSchema,
  problemSchema,
  type FileContentInput,
  type UploadState,
} from '@heemfolio/contract';
import {z} from 'zod';
import {documentNamingSchema} from './draft.types';
import {localMediaSchema} from './media.types';

const failureSchema = z.object({
  cause: z.enum([...problemSchema.shape.code.options, 'unreachable', 'copy_lost', 'unexpected']),
  fields: problemSchema.shape.fields,
});
export type SendFailure = z.infer<typeof failureSchema>;

/** `failure` is set once the queue has given up. */
const retryStateSchema = z.object({
  attempts: z.number(),
  retryAt: z.number(),
  failure: failureSchema.nullable(),
});
export type RetryState = z.infer<typeof retryStateSchema>;

const documentTargetSchema = documentNamingSchema.extend({documentId: z.string()});
export type DocumentTarget = z.infer<typeof documentTargetSchema>;

const targetSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('photo'),
    roomId: z.string(),
    roomName: z.string(),
    position: z.number(),
    thumbnailPath: z.string(),
  }),
  documentTargetSchema.extend({kind: z.literal('document'), pages: z.number()}),
  z.object({kind: z.literal('report'), expectedVersion: z.number()}),
]);
export type UploadTarget = z.infer<typeof targetSchema>;

const itemSchema = z.object({
  media: localMediaSchema,
  target: targetSchema,
  isUploaded: z.boolean(),
  retry: retryStateSchema,
});
export type QueueItem = z.infer<typeof itemSchema>;

const queuedTextSchema = z.object({
  id: z.string(),
  thread: z.enum(['messages', 'notes']),
  text: z.string(),
  retry: retryStateSchema,
});
export type QueuedText = z.infer<typeof queuedTextSchema>;
/** The messages between owner and expert, or the experts' private notes. */
export type Thread = QueuedText['thread'];

/**
 * All that waits to be sent for one file. A submission goes `save`, uploads, `submit`, or ends in
 * `withdraw` when taken back. Late documents and reports go uploads, `reread`; such a job also
 * carries the file's `texts`.
 */
export const jobSchema = z.object({
  fileId: z.string(),
  step: z.enum(['save', 'submit', 'withdraw', 'reread']),
  retry: retryStateSchema,
  /** Only a submission has content. */
  content: z
    .custom<FileContentInput>(value => fileContentSchema.safeParse(value).success)
    .nullable(),
  /** A submit call has left the phone, so only the server knows whether the file is received. */
  mayBeReceived: z.boolean(),
  items: z.array(itemSchema),
  texts: z.array(queuedTextSchema),
});
export type Job = z.infer<typeof jobSchema>;

export interface SendingItem {
  id: string;
  target: UploadTarget;
  sizeBytes: number;
  state: UploadState;
  failure: SendFailure | null;
  /** Trying again cannot help. */
  isRefused: boolean;
  /** False for a submission's last photo. */
  canDrop: boolean;
}

/** A job as the screens show it. */
export interface Sending {
  fileId: string;
  isSubmission: boolean;
  /** `waiting` is for the network or the server to come back. */
  status: 'waiting' | 'sending' | 'failed';
  /** Why the file itself, not one of its items, did not get through. */
  failure: SendFailure | null;
  items: SendingItem[];
  sentCount: number;
  /** By bytes, from 0 to 1. */
  fraction: number;
}

/** A queued message or note as the screens show it. */
export interface SendingText extends Pick<SendingItem, 'id' | 'failure' | 'isRefused'> {
  text: string;
  status: Sending['status'];
}
