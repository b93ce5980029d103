import type {
  Accuracy,
  Channel,
  Condition,
  Coordinates,
  DocType,
  EnergyClass,
  OrientationElement,
  OtherKind,
  PropertyType,
  Reason,
  RoomType,
  Slot,
} from '@heemfolio/contract';
import type {LocalPdf, LocalPhoto} from './media.types';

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

export interface SituationForm {
  reason: Reason | null;
  note: string;
  valuationDate: string;
  deadline: string;
  isLet: boolean | null;
}

export interface PropertyForm {
  type: PropertyType | null;
  addressSearch: string;
  isAddressTyped: boolean;
  addressLine: string;
  postcode: string;
  locality: string;
  position: Coordinates | null;
  floorArea: string;
  landArea: string;
  landUnit: 'squareMetres' | 'ares';
  areaApproximate: boolean;
  yearBuilt: string;
  yearApproximate: boolean;
  condition: Condition | null;
  energyClass: EnergyClass | null;
  rooms: string;
  floor: string;
  cadastralReference: string;
}

export interface PhoneForm {
  /** ISO 3166 alpha-2. */
  country: string;
  number: string;
}

export interface ContactForm {
  name: string;
  channel: Channel;
  phone: PhoneForm;
  hasKeyHolder: boolean;
  keyHolderName: string;
  keyHolderPhone: PhoneForm;
}

export type DraftOrientation =
  | {present: false}
  | {present: true; headingDeg: number; accuracy: Accuracy; manual: boolean; capturedAt: string};

export interface DraftDocument {
  id: string;
  docType: DocType;
  otherKind: OtherKind | null;
  title: string | null;
  /** Null when the owner will send it later. */
  pdf: LocalPdf | null;
}

export interface DraftPhoto extends LocalPhoto {
  caption: string;
}

export interface DraftRoom {
  id: string;
  name: string;
  roomType: RoomType;
  photos: DraftPhoto[];
}

/** Each section is stored by itself, so that a keystroke never rewrites the photos. */
export interface DraftSections {
  step: WizardStep;
  situation: SituationForm;
  property: PropertyForm;
  orientations: Partial<Record<OrientationElement, DraftOrientation>>;
  documents: DraftDocument[];
  rooms: DraftRoom[];
  slots: Slot[];
  contact: ContactForm;
}

/** Its id is also the file's id on the server. */
export interface Draft extends DraftSections {
  id: string;
  updatedAt: string;
}
