import {DEFAULT_LANGUAGE, LANGUAGES, type Language} from '@heemfolio/contract';
import {z} from 'zod';
import {createStore} from 'zustand/vanilla';
import type {Locale} from '../device/locale';
import type {Records} from '../services/records';

const KEY = 'language';

const choiceSchema = z.object({
  /** Null until someone picks a language on this phone. */
  picked: z.enum(LANGUAGES).nullable(),
  /** No account has been told yet: it was picked before signing in, or offline. */
  isUnsent: z.boolean(),
});
type Choice = z.infer<typeof choiceSchema>;

export async function openLanguageStore(records: Records, locale: Locale) {
  const stored = await records.read(KEY, choiceSchema);
  const store = createStore<Choice>(() => stored ?? {picked: null, isUnsent: false});

  function change(changes: Partial<Choice>): Promise<void> {
    store.setState(changes);
    return records.write(KEY, store.getState());
  }

  return {
    store,
    pick: (picked: Language) => change({picked, isUnsent: true}),
    settle: () => change({isUnsent: false}),

    unsent(): Language | null {
      const {picked, isUnsent} = store.getState();
      return isUnsent ? picked : null;
    },

    shownFor(accountLanguage: Language | undefined): Language {
      const {picked, isUnsent} = store.getState();
      return (
        (isUnsent ? picked : (accountLanguage ?? picked)) ??
        locale.preferredLanguage() ??
        DEFAULT_LANGUAGE
      );
    },
  };
}
