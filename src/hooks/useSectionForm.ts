import type {Fault} from '@heemfolio/contract';
import {useEffect, useRef, useState} from 'react';
import {
  get,
  useForm,
  useWatch,
  type DefaultValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {DraftSections} from '../types/draft.types';
import {useDraftSection} from './useDraftSection';
import {useFaultText} from './useErrorText';

/** Long enough for a slow typist to reach the next key without being told off. */
const TYPING_PAUSE_MS = 2_000;

/**
 * A form over one section of a draft, saved after every change. A field shows its fault once its
 * owner has left it or stopped typing, and from then on as they type.
 */
export function useSectionForm<Section extends 'situation' | 'property' | 'contact'>(
  draftId: string,
  section: Section,
  faultsOf: (values: DraftSections[Section]) => Fault[],
) {
  type Values = DraftSections[Section];
  const {t} = useTranslation();
  const faultText = useFaultText();
  const [saved, save] = useDraftSection(draftId, section);
  const form = useForm<Values>({defaultValues: saved as DefaultValues<Values>});
  const values = useWatch({control: form.control}) as Values;
  const faults = faultsOf(values);
  const [judged, setJudged] = useState(() =>
    faults.filter(fault => fault.code !== 'required').map(fault => fault.path),
  );
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(
    // The form changes its own object in place, so the draft gets a copy.
    () => form.subscribe({formState: {values: true}, callback: state => save({...state.values})}),
    [form, save],
  );
  useEffect(() => () => clearTimeout(pause.current), []);

  function field<Name extends Path<Values>>(name: Name) {
    const fault = judged.includes(name) && faults.find(each => each.path === name);
    const judge = () => setJudged(names => (names.includes(name) ? names : [...names, name]));
    return {
      value: get(values, name) as PathValue<Values, Name>,
      error: fault ? faultText(fault.code) : undefined,
      onBlur: judge,
      onChange(value: PathValue<Values, Name>) {
        form.setValue(name, value);
        clearTimeout(pause.current);
        pause.current = setTimeout(() => {
          const isEmpty = faultsOf(form.getValues()).some(
            each => each.path === name && each.code === 'required',
          );
          if (!isEmpty) {
            judge();
          }
        }, TYPING_PAUSE_MS);
      },
    };
  }

  function textField<Name extends Path<Values>>(name: Name) {
    const {onChange, ...rest} = field(name);
    return {...rest, onChangeText: onChange};
  }

  /** Names the fields that keep Next disabled: the wrong ones first, else the empty ones. */
  function blockerAmong(labels: Partial<Record<string, string>>): string | undefined {
    const wrong = faults.filter(fault => fault.code !== 'required' && judged.includes(fault.path));
    const named = (wrong.length > 0 ? wrong : faults).map(fault => labels[fault.path]);
    const what = [...new Set(named)].join(', ');
    return faults.length > 0
      ? t(wrong.length > 0 ? 'wizard.pleaseCheck' : 'wizard.stillNeeded', {what})
      : undefined;
  }

  return {form, values, faults, field, textField, blockerAmong};
}
