declare module 'magvar' {
  /** Degrees from true north to magnetic north, positive to the east. */
  export function magvar(lat: number, lon: number, altitudeKm?: number, when?: Date): number;
}
