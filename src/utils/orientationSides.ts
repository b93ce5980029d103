import {
  ELEMENTS,
  type Orientation,
  type OrientationElement,
  type PropertyType,
} from '@heemfolio/contract';
import type {DraftSections} from '../types/draft.types';

/** A side that is not present has no heading. */
export type Side = Pick<Orientation, 'element' | 'headingDeg' | 'accuracy' | 'manual'>;

/** Bare land has no walls, but its future garden has a side. */
export function elementsOf(
  type: PropertyType | null,
): readonly [OrientationElement, ...OrientationElement[]] {
  return type === 'land' ? ['garden'] : ELEMENTS;
}

/** The answers that count for this type of property, as the file takes them. */
export function answeredSides(type: PropertyType | null, answers: DraftSections['orientations']) {
  return elementsOf(type).flatMap(element => {
    const answer = answers[element];
    return answer ? [{element, headingDeg: null, accuracy: null, manual: false, ...answer}] : [];
  });
}

export function getUnansweredElements(
  type: PropertyType | null,
  answers: DraftSections['orientations'],
): OrientationElement[] {
  return elementsOf(type).filter(element => !answers[element]);
}
