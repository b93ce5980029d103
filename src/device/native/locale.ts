import {LANGUAGES} from '@heemfolio/contract';
import {findBestLanguageTag} from 'react-native-localize';
import type {Locale} from '../locale';

export const locale: Locale = {
  preferredLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag,
};
