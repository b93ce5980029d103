import type {Coordinates} from '../schemas/address';
import localities from './data/localities.json';
import {metresBetween} from './distance';
import {plainName} from './words';

export interface Locality extends Coordinates {
  name: string;
  /** What people also write: the Luxembourgish or German name, or a quarter of the capital. */
  otherNames: string[];
}

const OTHER_NAMES: Record<string, string[]> = {
  Bascharage: ['Nidderkäerjeng', 'Käerjeng'],
  Belvaux: ['Bieles', 'Beles'],
  Bertrange: ['Bartreng', 'Bartringen'],
  Bettembourg: ['Beetebuerg', 'Bettemburg'],
  Clervaux: ['Klierf', 'Clerf'],
  Diekirch: ['Dikrech'],
  Differdange: ['Déifferdeng', 'Differdingen'],
  Dudelange: ['Diddeleng', 'Düdelingen'],
  Echternach: ['Iechternach'],
  'Esch-sur-Alzette': ['Esch', 'Esch/Alzette', 'Esch-Uelzecht'],
  'Esch-sur-Sûre': ['Esch/Sûre', 'Esch-Sauer'],
  Ettelbruck: ['Ettelbréck'],
  Grevenmacher: ['Gréiwemaacher'],
  Hesperange: ['Hesper', 'Hesperingen'],
  Junglinster: ['Jonglënster'],
  Larochette: ['Fiels', 'Fels'],
  Luxembourg: [
    'Lëtzebuerg',
    'Luxemburg',
    'Lussemburgo',
    'Luxemburgo',
    'Luxembourg-Ville',
    'Luxembourg City',
    ...localities.capitalQuarters,
  ],
  Mersch: ['Miersch'],
  Mondercange: ['Monnerech', 'Monnerich'],
  'Mondorf-les-Bains': ['Mondorf', 'Munneref', 'Bad Mondorf'],
  Pétange: ['Péiteng', 'Petingen'],
  'Redange/Attert': ['Redange', 'Redange-sur-Attert', 'Réiden', 'Redingen'],
  Remich: ['Réimech'],
  Rodange: ['Rodingen'],
  Rumelange: ['Rëmeleng', 'Rümelingen'],
  Sanem: ['Suessem', 'Sassenheim'],
  Schifflange: ['Schëffleng', 'Schifflingen'],
  Soleuvre: ['Zolwer'],
  Strassen: ['Stroossen'],
  Troisvierges: ['Ëlwen', 'Ulflingen'],
  Vianden: ['Veianen'],
  Walferdange: ['Walfer', 'Walferdingen'],
  Wiltz: ['Wolz'],
};

/** The larger places only: about a quarter of all addresses lie elsewhere. */
export const LOCALITIES: Locality[] = Object.entries(localities.towns).map(
  ([name, [lat = 0, lon = 0]]) => ({name, lat, lon, otherNames: OTHER_NAMES[name] ?? []}),
);

const byPlainName = new Map(
  LOCALITIES.flatMap(locality =>
    [locality.name, ...locality.otherNames].map(name => [plainName(name), locality] as const),
  ),
);

export function findLocality(name: string): Locality | undefined {
  return byPlainName.get(plainName(name));
}

/** Matches alternative names too. An empty `text` matches nothing. */
export function findLocalitiesByPrefix(text: string): Locality[] {
  const prefix = plainName(text);
  const matches = [...byPlainName].filter(([name]) => prefix !== '' && name.startsWith(prefix));
  return [...new Set(matches.map(([, locality]) => locality))];
}

export function nearestLocality(position: Coordinates): Locality {
  return LOCALITIES.reduce((nearest, locality) =>
    metresBetween(position, locality) < metresBetween(position, nearest) ? locality : nearest,
  );
}
