import {OTHER_KINDS, type DocType, type PropertyType} from '@heemfolio/contract';
import type {DraftDocument} from '../types/draft.types';

export type DocumentKind = Pick<DraftDocument, 'docType' | 'otherKind' | 'title'>;

export interface ChecklistEntry {
  key: string;
  kind: DocumentKind;
  /** None while untouched; one without a PDF when it will be sent later. */
  documents: DraftDocument[];
}

function kindsOf(...docTypes: DocType[]): DocumentKind[] {
  return docTypes.map(docType => ({docType, otherKind: null, title: null}));
}

const FOR_A_BUILDING = kindsOf('cadastral_extract', 'energy_certificate', 'plans', 'notarial_deed');

const EXPECTED: Record<PropertyType, DocumentKind[]> = {
  house: FOR_A_BUILDING,
  commercial: FOR_A_BUILDING,
  apartment: [
    ...FOR_A_BUILDING,
    ...OTHER_KINDS.map((otherKind): DocumentKind => ({docType: 'other', otherKind, title: null})),
  ],
  land: kindsOf('cadastral_extract', 'plans', 'notarial_deed'),
};

const FREE_FORM_KIND: DocumentKind = {docType: 'other', otherKind: null, title: null};

/** The kinds that can be added to, or requested for, a submitted file. */
export function listAddableKinds(type: PropertyType = 'house'): DocumentKind[] {
  return [...EXPECTED[type], FREE_FORM_KIND];
}

export function kindKey({docType, otherKind, title}: DocumentKind): string {
  return [docType, otherKind, title].join('/');
}

/** What this type of property needs, then whatever else the owner added. A change of type loses no PDF. */
export function checklistOf(
  type: PropertyType | null,
  documents: readonly DraftDocument[],
): ChecklistEntry[] {
  const added = documents
    .filter(document => document.pdf || document.title)
    .map(({docType, otherKind, title}) => ({docType, otherKind, title}));
  const kinds = new Map(
    [...EXPECTED[type ?? 'house'], ...added].map(kind => [kindKey(kind), kind]),
  );
  return [...kinds].map(([key, kind]) => ({
    key,
    kind,
    documents: documents.filter(document => kindKey(document) === key),
  }));
}

export function isMissing(entry: ChecklistEntry): boolean {
  return entry.documents.every(document => document.pdf === null);
}

/** An untouched entry counts too, since it is submitted as one to send later. */
export function countListed(checklist: readonly ChecklistEntry[]): number {
  return checklist.reduce((count, entry) => count + Math.max(1, entry.documents.length), 0);
}
