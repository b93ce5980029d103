import type {Language} from '@heemfolio/contract';
import de from './locales/de.json';
import en from './locales/en.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import lb from './locales/lb.json';
import pt from './locales/pt.json';

export type Texts = typeof en;

export const TEXTS: Record<Language, Texts> = {de, en, fr, it, lb, pt};

export function fill(text: string, values: Record<string, string | number>): string {
  return text.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name]));
}
