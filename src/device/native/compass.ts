import type {Accuracy} from '@heemfolio/contract';
import {Platform} from 'react-native';
import {magnetometer, orientation, setUpdateIntervalForType} from 'react-native-sensors';
import type {Compass, Quaternion} from '../compass';

/** Always set, because Android 12 throws at the library's default interval of zero. */
const INTERVAL_MS = 100;
const MAX_CALIBRATION_LEVEL = {ios: 2, android: 3};

/** Core Motion's world has X north and Y west; a quarter turn about Z makes it east and north. */
function fromCoreMotion({x, y, z, w}: Quaternion): Quaternion {
  const half = Math.SQRT1_2;
  return {x: half * (x - y), y: half * (x + y), z: half * (w + z), w: half * (w - z)};
}

function getAccuracy(level: number, maxLevel: number): Accuracy {
  if (level >= maxLevel) {
    return 'high';
  }
  return level === maxLevel - 1 ? 'medium' : 'low';
}

const iosCompass: Compass = {
  watch(onSample, onUnavailable) {
    setUpdateIntervalForType('orientation', INTERVAL_MS);
    const subscription = orientation.subscribe({
      next({qx: x, qy: y, qz: z, qw: w, accuracy: level}) {
        // A failed reading arrives as all zeros.
        if (x || y || z || w) {
          onSample({
            attitude: fromCoreMotion({x, y, z, w}),
            accuracy: getAccuracy(level, MAX_CALIBRATION_LEVEL.ios),
          });
        }
      },
      error: () => onUnavailable(),
    });
    return () => subscription.unsubscribe();
  },
};

/** Android's rotation vector carries no calibration status, so that comes from the magnetometer. */
const androidCompass: Compass = {
  watch(onSample, onUnavailable) {
    setUpdateIntervalForType('magnetometer', INTERVAL_MS);
    setUpdateIntervalForType('orientation', INTERVAL_MS);
    let accuracy: Accuracy | undefined;
    const subscriptions = [
      magnetometer.subscribe({
        next({accuracy: level}) {
          accuracy = getAccuracy(level, MAX_CALIBRATION_LEVEL.android);
        },
        error: () => onUnavailable(),
      }),
      orientation.subscribe({
        next({qx: x, qy: y, qz: z, qw: w}) {
          if (accuracy) {
            onSample({attitude: {x, y, z, w}, accuracy});
          }
        },
        error: () => onUnavailable(),
      }),
    ];
    return () => subscriptions.forEach(subscription => subscription.unsubscribe());
  },
};

/** Relies on `patches/react-native-sensors` for magnetic north on iOS and for `accuracy`. */
export const compass = Platform.OS === 'ios' ? iosCompass : androidCompass;
