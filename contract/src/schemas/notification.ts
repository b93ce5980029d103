import {z} from 'zod';
import {idSchema, requiredTextSchema} from './primitives';

export const LONGEST_WAIT_SECONDS = 55;
export const NOTIFICATIONS_PER_ANSWER = 100;

export const deviceRegistrationSchema = z.object({token: requiredTextSchema(200)});

export const notificationQuerySchema = z.object({
  wait: z.coerce.number<number>().min(0).max(LONGEST_WAIT_SECONDS).default(0),
});

/** `title` and `body` are in the recipient's language, and never state the reason or the note. */
export const notificationSchema = z.object({
  id: z.string(),
  kind: z.string(),
  fileId: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  at: z.string(),
});
export type PushNotification = z.infer<typeof notificationSchema>;

export const acknowledgementSchema = z.object({
  ids: z.array(idSchema).max(NOTIFICATIONS_PER_ANSWER, 'too_many'),
});
