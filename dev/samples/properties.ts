import type {PropertyInput} from '@heemfolio/contract';

function at(addressLine: string, postcode: string, locality: string, lat: number, lon: number) {
  return {addressLine, postcode, locality, lat, lon};
}

export const PROPERTIES = {
  villageHouse: {
    ...at('12A, Om Bongert', '5682', 'Dalheim', 49.5452, 6.2601),
    type: 'house',
    floorArea: 165,
    landArea: 625,
    yearBuilt: 1978,
    condition: 'to_refresh',
    energyClass: 'D',
    rooms: 7,
  },
  familyHouse: {
    ...at('5, Am Wisegronn', '8245', 'Mamer', 49.62744, 6.02108),
    type: 'house',
    floorArea: 210,
    landArea: 840,
    yearBuilt: 2009,
    condition: 'good',
    energyClass: 'B',
    rooms: 8,
  },
  cityFlat: {
    ...at('3, Avenue des Tisserands', '1931', 'Luxembourg', 49.61222, 6.13004),
    type: 'apartment',
    floorArea: 78.5,
    yearBuilt: 1996,
    condition: 'good',
    energyClass: 'D',
    rooms: 3,
    floor: 2,
  },
  letFlat: {
    ...at('12A, Rue des Fondeurs', '4032', 'Esch-sur-Alzette', 49.49688, 5.97816),
    type: 'apartment',
    floorArea: 94,
    yearBuilt: 2022,
    condition: 'new',
    energyClass: 'A+',
    rooms: 4,
    floor: 3,
  },
  shop: {
    ...at('3, Avenue de la Gare', '9044', 'Ettelbruck', 49.84922, 6.10104),
    type: 'commercial',
    floorArea: 140,
    yearBuilt: 1931,
    condition: 'to_renovate',
    energyClass: 'unknown',
    rooms: 3,
  },
  plot: {
    ...at('3, Op der Héicht', '6130', 'Junglinster', 49.70722, 6.25154),
    type: 'land',
    landArea: 625,
  },
} satisfies Record<string, PropertyInput>;
