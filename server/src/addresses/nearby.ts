import {LIMITS, metresBetween, type Address, type Coordinates} from '@heemfolio/contract';
import {getAddress, getCoordinates, type Street} from './streets';

const DEFAULT_RADIUS_METRES = 500;

/** Returns the addresses within `radiusMetres` of `position`, nearest first. */
export function findNearestAddresses(
  streets: Street[],
  position: Coordinates,
  radiusMetres = DEFAULT_RADIUS_METRES,
): Address[] {
  const nearest: {street: Street; houseIndex: number; distance: number}[] = [];
  let maxDistance = radiusMetres;
  for (const street of streets) {
    for (let houseIndex = 0; houseIndex < street.numbers.length; houseIndex++) {
      const distance = metresBetween(position, getCoordinates(street, houseIndex));
      if (distance < maxDistance) {
        nearest.push({street, houseIndex, distance});
        nearest.sort((first, second) => first.distance - second.distance);
        nearest.splice(LIMITS.addressResults);
        maxDistance = nearest[LIMITS.addressResults - 1]?.distance ?? maxDistance;
      }
    }
  }
  return nearest.map(({street, houseIndex}) => getAddress(street, houseIndex));
}
