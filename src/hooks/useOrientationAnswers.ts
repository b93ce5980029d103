import type {OrientationElement, PropertyType} from '@heemfolio/contract';
import {useState} from 'react';
import type {DraftOrientation} from '../types/draft.types';
import {answeredSides, elementsOf, getUnansweredElements} from '../utils/orientationSides';
import {useDraftSection} from './useDraftSection';

/** The draft's orientations, and which element the owner is answering. */
export function useOrientationAnswers(draftId: string, propertyType: PropertyType | null) {
  const [answers, setAnswers] = useDraftSection(draftId, 'orientations');
  const elements = elementsOf(propertyType);
  const unansweredElements = getUnansweredElements(propertyType, answers);
  const [element, setElement] = useState(unansweredElements[0] ?? elements[0]);
  const [isEditing, setEditing] = useState(false);
  const nextElement = unansweredElements.find(candidate => candidate !== element);

  function selectElement(selected: OrientationElement) {
    setElement(selected);
    setEditing(false);
  }

  function editAnswer(selected: OrientationElement) {
    setElement(selected);
    setEditing(true);
  }

  /** "Not present" has no result to show, so it advances to the next element. */
  function saveAnswer(answer: DraftOrientation) {
    setAnswers(previous => ({...previous, [element]: answer}));
    selectElement(answer.present ? element : (nextElement ?? element));
  }

  return {
    answers,
    elements,
    element,
    nextElement,
    sides: answeredSides(propertyType, answers),
    needsAnswer: isEditing || !answers[element],
    selectElement,
    saveAnswer,
    editAnswer,
  };
}
