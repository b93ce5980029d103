import {
  contactInputSchema,
  faultsOf,
  parsePhone,
  type Fault,
  type TypedPhone,
} from '@heemfolio/contract';
import type {ContactForm} from '../types/draft.types';

const FORM_PATHS: Record<string, keyof ContactForm> = {
  'keyHolder.name': 'keyHolderName',
  'keyHolder.phone': 'keyHolderPhone',
};

/** Undefined while nothing is typed, and empty when the text is no phone number. */
function e164Of(phone: TypedPhone): string | undefined {
  return phone.number.trim() === '' ? undefined : (parsePhone(phone)?.e164 ?? '');
}

export function parseContact(form: ContactForm) {
  return contactInputSchema.safeParse(
    {
      name: form.name,
      phone: e164Of(form.phone),
      channel: form.channel,
      keyHolder: form.hasKeyHolder
        ? {name: form.keyHolderName, phone: e164Of(form.keyHolderPhone)}
        : null,
    },
    {error: issue => (issue.input === undefined ? 'required' : undefined)},
  );
}

export function contactFaults(form: ContactForm): Fault[] {
  const {error} = parseContact(form);
  return (error ? faultsOf(error) : []).map(({path, code}) => ({
    path: FORM_PATHS[path] ?? path,
    code,
  }));
}
