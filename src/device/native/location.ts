import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {Location, LocationOutcome} from '../location';
import {askAndroid} from './androidPermission';

/** On iOS the timeout also runs while the user reads the permission dialog. */
const TIMEOUT_MS = Platform.OS === 'ios' ? 30_000 : 10_000;
const MAXIMUM_AGE_MS = 60_000;

function locate(enableHighAccuracy: boolean): Promise<LocationOutcome> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({outcome: 'found', position: {lat: coords.latitude, lon: coords.longitude}}),
      error =>
        resolve({outcome: error.code === error.PERMISSION_DENIED ? 'blocked' : 'unavailable'}),
      {enableHighAccuracy, timeout: TIMEOUT_MS, maximumAge: MAXIMUM_AGE_MS},
    );
  });
}

export const location: Location = {
  async current() {
    if (Platform.OS === 'android') {
      const permission = await askAndroid(
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_COARSE_LOCATION',
      );
      if (permission !== 'granted') {
        return {outcome: permission};
      }
      // Or the library would ask again for the precise location that was just withheld.
      Geolocation.setRNConfiguration({skipPermissionRequests: true});
    }
    // On Android, precise means satellites alone, which seldom reach indoors.
    const precise = await locate(true);
    return precise.outcome === 'unavailable' ? locate(false) : precise;
  },
};
