import {
  faultsOf,
  fileContentSchema,
  luxembourgDay,
  parseDay,
  type Fault,
  type Instant,
} from '@heemfolio/contract';
import {z} from 'zod';
import type {SituationForm} from '../types/draft.types';

const {reason, situationNote, valuationDate, deadline, isLet} = fileContentSchema.shape;
const situationSchema = z.object({reason, situationNote, valuationDate, deadline, isLet});

export type DateField = 'valuationDate' | 'deadline';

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

/** The fields whose valid date is likely a typo: a death in the future, a deadline in the past. */
export function findImplausibleDates(form: SituationForm, now: Instant): DateField[] {
  const today = luxembourgDay(now);
  const fields: DateField[] = [];
  if (form.reason === 'inheritance' && (parseDay(form.valuationDate) ?? today) > today) {
    fields.push('valuationDate');
  }
  if ((parseDay(form.deadline) ?? today) < today) {
    fields.push('deadline');
  }
  return fields;
}

export function situationFaults(form: SituationForm): Fault[] {
  const {error} = parseSituation(form);
  return (error ? faultsOf(error) : []).map(fault =>
    fault.path === 'situationNote' ? {...fault, path: 'note'} : fault,
  );
}
