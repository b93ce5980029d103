import type {Language} from '@heemfolio/contract';

export interface Locale {
  /** The first of the phone's languages that the app speaks. */
  preferredLanguage(): Language | undefined;
}
