// A made-up list in the official format. Houses of a street are 0.0001° (11 m) apart, northwards.
import Papa from 'papaparse';
import {createAddressBook} from '../../server/src/addresses/addressBook';
import {createOfficialParser} from '../../server/src/addresses/officialParser';

const STREETS: [name: string, numbers: string, town: string, lat: number, lon: number][] = [
  ['Om Bongert', '1 2 12 12A 14 120', '5682 Dalheim', 49.5451, 6.2601],
  ['Cité "Pënscherbierg"', '2 3', '9776 Wilwerwiltz', 49.9903, 6.0019],
  ["Route d'Arlon", '1BIS 3-3A 22-26', '1140 Luxembourg', 49.6141, 6.1102],
  ['Avenue des Tisserands', '5 7', '1931 Luxembourg', 49.6031, 6.1312],
  ['Boulevard Saint-Fiacre', '8', '2449 Luxembourg', 49.6121, 6.1262],
  ['Rue de la Gare', '4 6', '3465 Dudelange', 49.4801, 6.0852],
  ['Rue de la Gare', '4 9', '9044 Ettelbruck', 49.8471, 6.1042],
  ['Rue de Mersch', '10', '7780 Bissen', 49.7871, 6.0652],
  ['Rue de Bissen', '10', '7520 Mersch', 49.7491, 6.1062],
  ['Rue de Dalheim', '5', '5761 Hassel', 49.5511, 6.2102],
  ['Rue du 9 août 2019', '1 9', '4905 Bascharage', 49.5641, 5.9004],
  ['Kierchestrooss', '2', '9710 Clervaux', 50.0541, 6.0312],
  ['Al Millen', '', '9954 Goedange', 50.1495, 6.0212],
];

export const HEADER = ['rue', 'numero', 'localite', 'code_postal', 'lat_wgs84', 'lon_wgs84'];

export const ROWS = STREETS.flatMap(([name, numbers, town, lat, lon]) => {
  const [postcode, locality] = town.split(' ');
  return numbers
    .split(' ')
    .map((number, index) => [
      name,
      number,
      locality,
      postcode,
      (lat + index / 10_000).toFixed(4),
      String(lon),
    ]);
});

export function toCsv(table = [HEADER, ...ROWS], options: Papa.UnparseConfig = {}): string {
  return Papa.unparse(table, {delimiter: ';', newline: '\n', ...options});
}

export function createFixtureAddressBook() {
  const parser = createOfficialParser('fixture.csv');
  toCsv().split('\n').forEach(parser.addLine);
  return createAddressBook(parser.getList().streets);
}
