import {faultsOf, fileContentSchema, parseDay, type Fault} from '@heemfolio/contract';
import {z} from 'zod';
import type {SituationForm} from '../types/draft.types';

const {reason, situationNote, valuationDate, deadline, isLet} = fileContentSchema.shape;
const situationSchema = z.object({reason, situationNote, valuationDate, deadline, isLet});

/** Text that is no day is passed on as typed, for the schema to refuse. */
function optionalDay(typed: string): string | null {
  return parseDay(typed) ?? (typed.trim() || null);
}

export function parseSituation(form: SituationForm) {
  return situationSchema.safeParse({
    reason: form.reason,
    situationNote: form.note.trim() || null,
    valuationDate: optionalDay(form.valuationDate),
    deadline: optionalDay(form.deadline),
    isLet: form.isLet,
  });
}

export function situationFaults(form: SituationForm): Fault[] {
  const {error} = parseSituation(form);
  return (error ? faultsOf(error) : []).map(fault =>
    fault.path === 'situationNote' ? {...fault, path: 'note'} : fault,
  );
}
