import type {Accuracy} from '@heemfolio/contract';
import type {Unsubscribe} from './subscription';

export interface Quaternion {
  x: number;
  y: number;
  z: number;
  w: number;
}

export interface CompassSample {
  /** Turns the phone's axes into the world's: X east, Y magnetic north, Z up. */
  attitude: Quaternion;
  accuracy: Accuracy;
}

export interface Compass {
  /** About ten samples a second. */
  watch(onSample: (sample: CompassSample) => void, onUnavailable: () => void): Unsubscribe;
}
