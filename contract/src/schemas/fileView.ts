import {z} from 'zod';
import {
  ACCURACIES,
  CARDINALS,
  CHANNELS,
  DOCUMENT_STATES,
  DOC_TYPES,
  ELEMENTS,
  HALVES,
  LANGUAGES,
  OTHER_KINDS,
  REASONS,
  REJECTION_REASONS,
  ROLES,
  ROOM_TYPES,
  STATUSES,
  UPLOAD_STATES,
  VERDICTS,
  VISIT_ANSWERS,
} from '../enums';
import {propertySchema} from './property';

const orientationSchema = z.object({
  id: z.string(),
  element: z.enum(ELEMENTS),
  present: z.boolean(),
  headingDeg: z.number().nullable(),
  cardinal: z.enum(CARDINALS).nullable(),
  accuracy: z.enum(ACCURACIES).nullable(),
  manual: z.boolean(),
  capturedAt: z.string().nullable(),
});
export type Orientation = z.infer<typeof orientationSchema>;

/** A rejected document is `requested` again, and keeps its verdict until new bytes arrive. */
const documentSchema = z.object({
  id: z.string(),
  docType: z.enum(DOC_TYPES),
  otherKind: z.enum(OTHER_KINDS).nullable(),
  title: z.string().nullable(),
  state: z.enum(DOCUMENT_STATES),
  /** Zero when unknown. */
  pages: z.number(),
  mediaRef: z.string().nullable(),
  sizeBytes: z.number(),
  /** The expert's words to the owner, from a request or a rejection. */
  note: z.string().nullable(),
  verdict: z.enum(VERDICTS).nullable(),
  rejectionReason: z.enum(REJECTION_REASONS).nullable(),
});
export type FileDocument = z.infer<typeof documentSchema>;

const photoSchema = z.object({
  id: z.string(),
  roomId: z.string(),
  mediaRef: z.string().nullable(),
  state: z.enum(UPLOAD_STATES),
  width: z.number(),
  height: z.number(),
  caption: z.string().nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

const roomSchema = z.object({
  id: z.string(),
  name: z.string(),
  roomType: z.enum(ROOM_TYPES),
  order: z.number(),
  photos: z.array(photoSchema),
});
export type Room = z.infer<typeof roomSchema>;

const contactSchema = z.object({
  name: z.string(),
  phone: z.string(),
  channel: z.enum(CHANNELS),
  keyHolder: z.object({name: z.string(), phone: z.string()}).nullable(),
});
export type Contact = z.infer<typeof contactSchema>;

export const appointmentSchema = z.object({
  id: z.string(),
  fileId: z.string(),
  startsAt: z.string(),
  durationMin: z.number(),
  confirmedBy: z.string(),
  expertName: z.string().nullable(),
  ownerAnswer: z.enum(VISIT_ANSWERS).nullable(),
});
export type Appointment = z.infer<typeof appointmentSchema>;

const statusEventSchema = z.object({
  id: z.string(),
  status: z.enum(STATUSES),
  at: z.string(),
  note: z.string().nullable(),
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

const reportSchema = z.object({
  mediaRef: z.string(),
  sizeBytes: z.number(),
  uploadedAt: z.string(),
});
export type Report = z.infer<typeof reportSchema>;

const privateNoteSchema = z.object({
  id: z.string(),
  authorName: z.string().nullable(),
  text: z.string(),
  at: z.string(),
});
export type PrivateNote = z.infer<typeof privateNoteSchema>;

const messageSchema = privateNoteSchema.extend({authorRole: z.enum(ROLES)});
export type Message = z.infer<typeof messageSchema>;

/** `name` falls back on the colleague's e-mail. */
export const assigneeSchema = z.object({id: z.string(), name: z.string()});

const sharedFileSchema = z.object({
  id: z.string(),
  fileNumber: z.string().nullable(),
  ownerId: z.string().nullable(),
  status: z.enum(STATUSES),
  version: z.number(),
  reason: z.enum(REASONS).nullable(),
  situationNote: z.string().nullable(),
  valuationDate: z.string().nullable(),
  deadline: z.string().nullable(),
  isLet: z.boolean().nullable(),
  submittedAt: z.string().nullable(),
  updatedAt: z.string(),
  consentAt: z.string().nullable(),
  purgeAt: z.string().nullable(),
  /** When the file falls due for erasure: `purgeAt`, or sooner after a deletion request. */
  eraseAt: z.string().nullable(),
  /** The owner's media, which count against the quota. */
  sizeBytes: z.number(),
  property: propertySchema.nullable(),
  contact: contactSchema.nullable(),
  orientations: z.array(orientationSchema),
  documents: z.array(documentSchema),
  rooms: z.array(roomSchema),
  slots: z.array(z.object({id: z.string(), date: z.string(), half: z.enum(HALVES)})),
  /** The confirmed visit that stands. */
  appointment: appointmentSchema.nullable(),
  /** A proposed time that awaits the owner's answer. */
  proposal: appointmentSchema.nullable(),
  /** The start of the proposal that the owner declined, until the next booking or answer. */
  declinedProposalAt: z.string().nullable(),
  statusEvents: z.array(statusEventSchema),
  messages: z.array(messageSchema),
  report: reportSchema.nullable(),
});

export const ownerFileSchema = sharedFileSchema.extend({audience: z.literal('owner')});
export type OwnerFile = z.infer<typeof ownerFileSchema>;

/** After a deletion request only the id, number, status, version and last update are filled. */
export const expertFileSchema = sharedFileSchema.extend({
  audience: z.literal('expert'),
  owner: z.object({email: z.string(), language: z.enum(LANGUAGES)}).nullable(),
  assignee: assigneeSchema.nullable(),
  privateNotes: z.array(privateNoteSchema),
  sameAddressFiles: z.array(z.object({id: z.string(), fileNumber: z.string()})),
});
export type ExpertFile = z.infer<typeof expertFileSchema>;

export const valuationFileSchema = z.discriminatedUnion('audience', [
  ownerFileSchema,
  expertFileSchema,
]);
export type ValuationFile = OwnerFile | ExpertFile;
