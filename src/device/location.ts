import type {Coordinates} from '@heemfolio/contract';
import type {PermissionRefusal} from './permission';

export type LocationOutcome =
  {outcome: 'found'; position: Coordinates} | {outcome: PermissionRefusal | 'unavailable'};

export interface Location {
  /** Asks for permission when needed. */
  current(): Promise<LocationOutcome>;
}
