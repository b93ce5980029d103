import {magvar} from 'magvar';
import type {Compass, Quaternion} from '../../../src/device/compass';
import type {Location} from '../../../src/device/location';
import type {Network} from '../../../src/device/network';
import {CAPITAL} from '../conditions';
import {simulator} from '../simulator';

const SAMPLE_MS = 100;

/** A phone lying flat. A sensor knows magnetic north only, so the declination is taken off. */
function attitudeFacing(trueHeading: number): Quaternion {
  const halfTurn = (-(trueHeading - magvar(CAPITAL.lat, CAPITAL.lon)) * Math.PI) / 360;
  return {x: 0, y: 0, z: Math.sin(halfTurn), w: Math.cos(halfTurn)};
}

export const compass: Compass = {
  watch(onSample, onUnavailable) {
    const timer = setInterval(() => {
      const {compass: accuracy, heading} = simulator.getState();
      if (accuracy === 'missing') {
        clearInterval(timer);
        onUnavailable();
      } else {
        onSample({attitude: attitudeFacing(heading), accuracy});
      }
    }, SAMPLE_MS);
    return () => clearInterval(timer);
  },
};

export const location: Location = {
  async current() {
    const {location: permission, position} = simulator.getState();
    if (permission !== 'granted') {
      return {outcome: permission};
    }
    return position ? {outcome: 'found', position} : {outcome: 'unavailable'};
  },
};

export const network: Network = {
  watch(onChange) {
    onChange(!simulator.getState().airplaneMode);
    return simulator.subscribe((now, before) => {
      if (now.airplaneMode !== before.airplaneMode) {
        onChange(!now.airplaneMode);
      }
    });
  },
};
