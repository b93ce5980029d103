export const LANGUAGES = ['fr', 'de', 'lb', 'en', 'it', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];
export const DEFAULT_LANGUAGE: Language = 'en';

export const ROLES = ['owner', 'expert'] as const;
export type Role = (typeof ROLES)[number];

export const SUBMITTED_STATUSES = [
  'received',
  'in_progress',
  'appointment_confirmed',
  'report_ready',
  'closed',
  'deletion_requested',
] as const;
export type SubmittedStatus = (typeof SUBMITTED_STATUSES)[number];

export const STATUSES = ['draft', ...SUBMITTED_STATUSES] as const;
export type Status = (typeof STATUSES)[number];

export const REASONS = ['divorce', 'inheritance', 'gift', 'sale', 'financing', 'tax'] as const;
export type Reason = (typeof REASONS)[number];

export const BUILDING_TYPES = ['apartment', 'house', 'commercial'] as const;
export const PROPERTY_TYPES = ['apartment', 'house', 'land', 'commercial'] as const;
export type PropertyType = (typeof PROPERTY_TYPES)[number];

export const CONDITIONS = ['new', 'good', 'to_refresh', 'to_renovate'] as const;

export const ENERGY_CLASSES = [
  'A+',
  'A',
  'B',
  'C',
  'D',
  'E',
  'F',
  'G',
  'H',
  'I',
  'unknown',
] as const;
export type EnergyClass = (typeof ENERGY_CLASSES)[number];

export const ELEMENTS = ['facade', 'balcony', 'terrace', 'garden'] as const;
export type OrientationElement = (typeof ELEMENTS)[number];

export const CARDINALS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type Cardinal = (typeof CARDINALS)[number];

export const ACCURACIES = ['high', 'medium', 'low'] as const;
export type Accuracy = (typeof ACCURACIES)[number];

export const DOC_TYPES = [
  'cadastral_extract',
  'energy_certificate',
  'plans',
  'notarial_deed',
  'other',
] as const;
export type DocType = (typeof DOC_TYPES)[number];

/** Co-ownership papers go under `other`; their kind lets each reader see the name in their own language. */
export const OTHER_KINDS = ['co_ownership_rules', 'meeting_minutes', 'charge_statements'] as const;
export type OtherKind = (typeof OTHER_KINDS)[number];

export const UPLOAD_STATES = ['local', 'uploading', 'uploaded', 'failed'] as const;
export type UploadState = (typeof UPLOAD_STATES)[number];

export const DOCUMENT_STATES = ['pending_later', ...UPLOAD_STATES, 'requested'] as const;
export type DocumentState = (typeof DOCUMENT_STATES)[number];

export const VERDICTS = ['accepted', 'rejected'] as const;

export const REJECTION_REASONS = [
  'unreadable',
  'incomplete',
  'outdated',
  'wrong_document',
] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];

export const ROOM_TYPES = [
  'living_room',
  'kitchen',
  'bedroom',
  'bathroom',
  'office',
  'hallway',
  'cellar',
  'attic',
  'garage',
  'utility',
  'exterior',
  'plot',
  'other',
] as const;
export type RoomType = (typeof ROOM_TYPES)[number];

export const HALVES = ['am', 'pm'] as const;
export type Half = (typeof HALVES)[number];

export const CHANNELS = ['phone', 'sms', 'email'] as const;
export type Channel = (typeof CHANNELS)[number];

export const VISIT_ANSWERS = ['accepted', 'other_time'] as const;
export type VisitAnswer = (typeof VISIT_ANSWERS)[number];

/** What the other side did since the reader last opened a file. */
export const NEWS_KINDS = ['file', 'document', 'message', 'answer'] as const;
export type NewsKind = (typeof NEWS_KINDS)[number];
