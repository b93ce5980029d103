import {TERMS} from '@heemfolio/contract';
import account from './account.json';
import auth from './auth.json';
import availability from './availability.json';
import common from './common.json';
import dates from './dates.json';
import documents from './documents.json';
import errors from './errors.json';
import expert from './expert.json';
import file from './file.json';
import orientation from './orientation.json';
import owner from './owner.json';
import photos from './photos.json';
import property from './property.json';
import sending from './sending.json';
import wizard from './wizard.json';

export const it = {
  account,
  auth,
  availability,
  common,
  dates,
  documents,
  errors,
  expert,
  file,
  orientation,
  owner,
  photos,
  property,
  sending,
  terms: TERMS.it,
  wizard,
};
