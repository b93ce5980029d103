import foreign from './data/foreignTowns.json';
import {plainName, plainWords} from './words';

type Neighbour = keyof typeof foreign.towns;

interface ForeignTown {
  name: string;
  country: Neighbour;
}

const OTHER_NAMES: Record<Neighbour, string> = {
  BE: 'Anvers,Antwerpen,Arel,Bruges,Brüssel,Bruxelles,Gand,Lüttich,Sankt Vith',
  DE: 'Aix-la-Chapelle,Cologne,Francfort,Frankfurt,München,Nürnberg,Sarrebruck,Tréier,Trèves',
  FR: 'Diddenuewen,Diedenhofen,Straßburg',
};

const LONGEST_NAME_WORDS = 6;
/** After one of these, a town only lends its name to a street, as in Route d'Arlon. */
const STREET_LINKS = new Set(['d', 'de', 'du', 'des', 'rue', 'route', 'avenue', 'boulevard']);

let byPlainName: Map<string, ForeignTown> | undefined;

/** The town abroad that has exactly this name. */
export function findForeignTown(name: string): ForeignTown | undefined {
  byPlainName ??= new Map(
    (Object.keys(foreign.towns) as Neighbour[]).flatMap(country =>
      `${foreign.towns[country]},${OTHER_NAMES[country]}`
        .split(',')
        .map(town => [plainName(town), {name: town, country}] as const),
    ),
  );
  return byPlainName.get(plainName(name));
}

/** The town abroad that a whole typed address names, if any. */
export function foreignTownIn(text: string): ForeignTown | undefined {
  const words = plainWords(text);
  for (let end = words.length; end > 0; end--) {
    for (let start = Math.max(0, end - LONGEST_NAME_WORDS); start < end; start++) {
      const town = findForeignTown(words.slice(start, end).join(' '));
      if (town && !STREET_LINKS.has(words[start - 1] ?? '')) {
        return town;
      }
    }
  }
  return undefined;
}
