// Hermes has no Intl.PluralRules, and i18next would silently apply English plurals.
import 'intl-pluralrules';
import {DEFAULT_LANGUAGE, type Language} from '@heemfolio/contract';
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

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  interpolation: {escapeValue: false},
  resources: {
    de: {translation: de},
    en: {translation: en},
    fr: {translation: fr},
    it: {translation: it},
    lb: {translation: lb},
    pt: {translation: pt},
  },
});

export function showLanguage(language: Language): void {
  // Bare `pt` has Brazil's plural rule, where zero is singular.
  void i18n.changeLanguage(language === 'pt' ? 'pt-PT' : language);
}
