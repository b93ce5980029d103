import type {Language} from '../enums';
import {de} from './de';
import {en, type Terms} from './en';
import {fr} from './fr';
import {it} from './it';
import {lb} from './lb';
import {pt} from './pt';

export type {Terms};

/** The trade's vocabulary, so that app, mail and visit sheet call a thing by the same name. */
export const TERMS: Record<Language, Terms> = {de, en, fr, it, lb, pt};
