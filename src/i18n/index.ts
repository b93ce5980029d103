// Hermes has no Intl.PluralRules, and i18next would silently apply English plurals.
import 'intl-pluralrules';
import {DEFAULT_LANGUAGE, LANGUAGES, type Language} from '@heemfolio/contract';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {de} from './locales/de';
import {en} from './locales/en';
import {fr} from './locales/fr';
import {it} from './locales/it';
import {lb} from './locales/lb';
import {pt} from './locales/pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const LANGUAGE_NAMES: Record<Language, string> = {
  fr: 'Français',
  de: 'Deutsch',
  lb: 'Lëtzebuergesch',
  en: 'English',
  it: 'Italiano',
  pt: 'Português',
};

export const TRANSLATIONS: Record<Language, typeof en> = {de, en, fr, it, lb, pt};

/** i18next takes the plural rule from the resource's tag, and for bare `pt` zero is singular. */
export function getLanguageTag(language: Language): string {
  return language === 'pt' ? 'pt-PT' : language;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  interpolation: {escapeValue: false},
  resources: Object.fromEntries(
    LANGUAGES.map(language => [getLanguageTag(language), {translation: TRANSLATIONS[language]}]),
  ),
});

export function showLanguage(language: Language): void {
  void i18n.changeLanguage(getLanguageTag(language));
}
