import {
  ACCURACIES,
  CHANNELS,
  CONDITIONS,
  DOC_TYPES,
  ELEMENTS,
  ENERGY_CLASSES,
  OTHER_KINDS,
  PROPERTY_TYPES,
  REASONS,
  ROOM_TYPES,
  slotSchema,
} from '@heemfolio/contract';
import {z} from 'zod';
import {localPdfSchema, localPhotoSchema} from './media.types';

export const WIZARD_STEPS = [
  'reason',
  'property',
  'orientation',
  'documents',
  'photos',
  'availability',
  'review',
] as const;
export type WizardStep = (typeof WIZARD_STEPS)[number];

// Forms keep text as it was typed, valid or not, so that a restart loses nothing.
// These schemas only tell a stored section from a damaged one.

const situationFormSchema = z.object({
  reason: z.enum(REASONS).nullable(),
  note: z.string(),
  valuationDate: z.string(),
  deadline: z.string(),
  isLet: z.boolean().nullable(),
});
export type SituationForm = z.infer<typeof situationFormSchema>;

const propertyFormSchema = z.object({
  type: z.enum(PROPERTY_TYPES).nullable(),
  addressSearch: z.string(),
  isAddressTyped: z.boolean(),
  addressLine: z.string(),
  postcode: z.string(),
  locality: z.string(),
  position: z.object({lat: z.number(), lon: z.number()}).nullable(),
  floorArea: z.string(),
  landArea: z.string(),
  landUnit: z.enum(['squareMetres', 'ares']),
  areaApproximate: z.boolean(),
  yearBuilt: z.string(),
  yearApproximate: z.boolean(),
  condition: z.enum(CONDITIONS).nullable(),
  energyClass: z.enum(ENERGY_CLASSES).nullable(),
  rooms: z.string(),
  floor: z.string(),
  cadastralReference: z.string(),
});
export type PropertyForm = z.infer<typeof propertyFormSchema>;

const typedPhoneSchema = z.object({country: z.string(), number: z.string()});

const contactFormSchema = z.object({
  name: z.string(),
  channel: z.enum(CHANNELS),
  phone: typedPhoneSchema,
  hasKeyHolder: z.boolean(),
  keyHolderName: z.string(),
  keyHolderPhone: typedPhoneSchema,
});
export type ContactForm = z.infer<typeof contactFormSchema>;

const draftOrientationSchema = z.discriminatedUnion('present', [
  z.object({present: z.literal(false)}),
  z.object({
    present: z.literal(true),
    headingDeg: z.number(),
    accuracy: z.enum(ACCURACIES),
    manual: z.boolean(),
    capturedAt: z.string(),
  }),
]);
export type DraftOrientation = z.infer<typeof draftOrientationSchema>;

export const documentNamingSchema = z.object({
  docType: z.enum(DOC_TYPES),
  otherKind: z.enum(OTHER_KINDS).nullable(),
  title: z.string().nullable(),
});

/** Scanned pages that are not saved as a PDF yet. */
export const scanSchema = z.object({
  kind: documentNamingSchema,
  /** The missing document of a submitted file that the scan will fill. */
  documentId: z.string().optional(),
  pages: z.array(localPhotoSchema),
});
export type Scan = z.infer<typeof scanSchema>;
export type ScanTarget = Omit<Scan, 'pages'>;

const draftDocumentSchema = documentNamingSchema.extend({
  id: z.string(),
  /** Null when the owner will send it later. */
  pdf: localPdfSchema.nullable(),
});
export type DraftDocument = z.infer<typeof draftDocumentSchema>;

const draftPhotoSchema = localPhotoSchema.extend({caption: z.string()});
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

const draftRoomSchema = z.object({
  id: z.string(),
  name: z.string(),
  roomType: z.enum(ROOM_TYPES),
  photos: z.array(draftPhotoSchema),
});
export type DraftRoom = z.infer<typeof draftRoomSchema>;

/** Each section is stored by itself, so that a keystroke never rewrites the photos. */
export const draftSectionsSchema = z.object({
  step: z.enum(WIZARD_STEPS),
  situation: situationFormSchema,
  property: propertyFormSchema,
  orientations: z.partialRecord(z.enum(ELEMENTS), draftOrientationSchema),
  documents: z.array(draftDocumentSchema),
  scan: scanSchema.nullable(),
  rooms: z.array(draftRoomSchema),
  slots: z.array(slotSchema),
  contact: contactFormSchema,
});
export type DraftSections = z.infer<typeof draftSectionsSchema>;
export type DraftSection = keyof DraftSections;

/** Its id is also the file's id on the server. */
export interface Draft extends DraftSections {
  id: string;
  updatedAt: string;
}

/** `unsaved`: the phone refused the last write. `damaged`: a stored section could not be read. */
export type DraftTrouble = 'unsaved' | 'damaged';
