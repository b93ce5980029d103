import type {PropertyForm} from '../types/draft.types';
import {propertyFaults} from '../utils/propertyForm';
import {useSectionForm} from './useSectionForm';

export function usePropertyForm(draftId: string) {
  const {form, ...section} = useSectionForm(draftId, 'property', propertyFaults);
  return {...section, change: (changes: Partial<PropertyForm>) => form.setValues(changes)};
}

export interface PropertyFormProps {
  form: ReturnType<typeof usePropertyForm>;
}
