import {LIMITS, metresBetween, type Address, type Coordinates} from '@heemfolio/contract';
import {addressOf, positionOf, type Street} from './streets';

const NEARBY_METRES = 500;

export function nearestAddresses(
  streets: Street[],
  position: Coordinates,
  withinMetres = NEARBY_METRES,
): Address[] {
  const nearest: {street: Street; house: number; metres: number}[] = [];
  let reach = withinMetres;
  for (const street of streets) {
    for (let house = 0; house < street.numbers.length; house++) {
      const metres = metresBetween(position, positionOf(street, house));
      if (metres < reach) {
        nearest.push({street, house, metres});
        nearest.sort((a, b) => a.metres - b.metres).splice(LIMITS.addressResults);
        reach = nearest[LIMITS.addressResults - 1]?.metres ?? reach;
      }
    }
  }
  return nearest.map(({street, house}) => addressOf(street, house));
}
