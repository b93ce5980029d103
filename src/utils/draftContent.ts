import {
  LIMITS,
  submissionFaults,
  type FileContentInput,
  type Instant,
  type PropertyInput,
} from '@heemfolio/contract';
import type {DraftSections, WizardStep} from '../types/draft.types';
import {parseContact} from './contactForm';
import {checklistOf, countListed} from './documentChecklist';
import {newId} from './newId';
import {answeredSides} from './orientationSides';
import {propertyOf} from './propertyForm';
import {parseSituation} from './situationForm';
import {openSlots} from './slotCalendar';

export type EditableStep = Exclude<WizardStep, 'review'>;

/** The steps that keep a draft from being submitted. Slots may have passed since they were chosen. */
export function unfinishedSteps(draft: DraftSections, now: Instant): EditableStep[] {
  const faults = submissionFaults({rooms: draft.rooms, slots: openSlots(draft.slots, now)}).map(
    fault => fault.code,
  );
  const checks: [EditableStep, boolean][] = [
    ['reason', parseSituation(draft.situation).success],
    ['property', propertyOf(draft.property) !== null],
    [
      'documents',
      countListed(checklistOf(draft.property.type, draft.documents)) <= LIMITS.documents,
    ],
    ['photos', !faults.includes('photo_required')],
    ['availability', !faults.includes('slot_required') && parseContact(draft.contact).success],
  ];
  return checks.filter(([, isFinished]) => !isFinished).map(([step]) => step);
}

function documentsOf({property, documents}: DraftSections): FileContentInput['documents'] {
  return checklistOf(property.type, documents).flatMap(entry =>
    (entry.documents.length > 0 ? entry.documents : [{id: newId(), pdf: null}]).map(
      ({id, pdf}) => ({
        id,
        ...entry.kind,
        state: pdf ? 'local' : 'pending_later',
      }),
    ),
  );
}

/** What the server is sent, or null while a step is unfinished. */
export function draftContent(draft: DraftSections, now: Instant): FileContentInput | null {
  const situation = parseSituation(draft.situation).data;
  const property = propertyOf(draft.property);
  const contact = parseContact(draft.contact).data;
  if (!situation || !property || !contact || unfinishedSteps(draft, now).length > 0) {
    return null;
  }
  return {
    ...situation,
    // A parsed property is valid input again; only its type no longer says so.
    property: property as PropertyInput,
    orientations: answeredSides(property.type, draft.orientations),
    documents: documentsOf(draft),
    rooms: draft.rooms.map(({id, name, roomType, photos}, order) => ({
      id,
      name,
      roomType,
      order,
      photos: photos.map(photo => ({id: photo.id, caption: photo.caption || null})),
    })),
    slots: openSlots(draft.slots, now),
    contact,
  };
}
