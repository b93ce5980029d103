import type {Coordinates} from '../schemas/address';

// The country is small enough to treat as flat: these hold within 1% from end to end.
export const METRES_PER_DEGREE = {lat: 111_200, lon: 71_900};

export function metresBetween(from: Coordinates, to: Coordinates): number {
  const north = (to.lat - from.lat) * METRES_PER_DEGREE.lat;
  const east = (to.lon - from.lon) * METRES_PER_DEGREE.lon;
  return Math.sqrt(north * north + east * east);
}
