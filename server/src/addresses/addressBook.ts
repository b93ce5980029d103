import {LOCALITIES, type Coordinates, type TypedAddress} from '@heemfolio/contract';
import {findNearestAddresses} from './nearby';
import {placeAddress} from './place';
import {searchAddresses} from './search';
import {indexStreets} from './streetIndex';
import type {Street} from './streets';

function localitiesAsStreets(): Street[] {
  return LOCALITIES.map(({name, lat, lon}) => ({
    name: '',
    postcode: '',
    locality: name,
    numbers: [''],
    lats: [lat],
    lons: [lon],
  }));
}

/** Without a street list, it suggests localities, whose address line and postcode are empty. */
export function createAddressBook(streets: Street[] | null) {
  const index = indexStreets(streets ?? localitiesAsStreets());
  return {
    search: (text: string) => searchAddresses(index, text),
    nearby: (position: Coordinates) => findNearestAddresses(streets ?? [], position),
    place: (typed: TypedAddress) => placeAddress(index, typed),
  };
}
