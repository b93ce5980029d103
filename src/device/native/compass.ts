import type {Accuracy} from '@heemfolio/contract';
import {Platform} from 'react-native';
import {orientation, setUpdateIntervalForType} from 'react-native-sensors';
import type {Compass, Quaternion} from '../compass';

const INTERVAL_MS = 100;

/** Core Motion's world has X north and Y west; a quarter turn about Z makes it east and north. */
function fromCoreMotion({x, y, z, w}: Quaternion): Quaternion {
  const half = Math.SQRT1_2;
  return {x: half * (x - y), y: half * (x + y), z: half * (w + z), w: half * (w - z)};
}

/** Android counts calibration up to 3, iOS up to 2. */
function accuracyOf(level: number): Accuracy {
  const best = Platform.OS === 'ios' ? 2 : 3;
  if (level >= best) {
    return 'high';
  }
  return level === best - 1 ? 'medium' : 'low';
}

/** Relies on `patches/react-native-sensors` for magnetic north on iOS and for `accuracy`. */
export const compass: Compass = {
  watch(onSample, onUnavailable) {
    // Android 12 throws at the default interval of zero.
    setUpdateIntervalForType('orientation', INTERVAL_MS);
    const subscription = orientation.subscribe({
      next({qx: x, qy: y, qz: z, qw: w, accuracy}) {
        // iOS reports a failed reading as all zeros.
        if (x || y || z || w) {
          const reading = {x, y, z, w};
          const attitude = Platform.OS === 'ios' ? fromCoreMotion(reading) : reading;
          onSample({attitude, accuracy: accuracyOf(accuracy)});
        }
      },
      error: () => onUnavailable(),
    });
    return () => subscription.unsubscribe();
  },
};
