// Hermes has no Intl.DisplayNames, so the names are copied from the Unicode CLDR data in Node.
// Run with `npx tsx scripts/countryNames.ts` when a language or a calling country is added.
import {writeFileSync} from 'node:fs';
import {LANGUAGES} from '@heemfolio/contract';
import {getCountries} from 'libphonenumber-js/min';

const namers = LANGUAGES.map(
  language => new Intl.DisplayNames(language === 'pt' ? 'pt-PT' : language, {type: 'region'}),
);
const names = getCountries().map(country => [
  country,
  namers.map(namer => namer.of(country)).join('|'),
]);

writeFileSync(
  'src/i18n/countryNames.json',
  `${JSON.stringify(Object.fromEntries(names), null, 2)}\n`,
);
