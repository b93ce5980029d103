import {DeviceEventEmitter} from 'react-native';
import {
  isIos,
  native,
  nativeError,
  flushPromises,
} from '../../../test/native/support/nativeModules';
import type {Quaternion} from '../compass';
import {compass} from './compass';

const sensor = native.RNSensorsOrientation;
const RADIANS = Math.PI / 180;

/** The phone points at `heading`, raised by `tilt`, in the platform's own frame of reference. */
function reading(heading: number, tilt: number, accuracy = 3) {
  // Unturned, the top of the phone points north on Android and west on iOS.
  const turn = (((isIos ? 270 : 0) - heading) * RADIANS) / 2;
  const raise = (tilt * RADIANS) / 2;
  return {
    qw: Math.cos(turn) * Math.cos(raise),
    qx: Math.cos(turn) * Math.sin(raise),
    qy: Math.sin(turn) * Math.sin(raise),
    qz: Math.sin(turn) * Math.cos(raise),
    accuracy,
  };
}

function headingOfTopEdge({x, y, z, w}: Quaternion): number {
  return (Math.atan2(2 * (x * y - z * w), 1 - 2 * (x * x + z * z)) / RADIANS + 360) % 360;
}

async function samplesFrom(...readings: object[]) {
  const onSample = jest.fn();
  const stop = compass.watch(onSample, jest.fn());
  await flushPromises();
  readings.forEach(one => DeviceEventEmitter.emit('RNSensorsOrientation', one));
  stop();
  return onSample.mock.calls.map(([sample]) => sample);
}

it.each([10, 100, 190, 280])('gives %i° with X east and Y north, at any tilt', async heading => {
  const samples = await samplesFrom(...[0, 45, 80].map(tilt => reading(heading, tilt)));
  expect(samples.map(({attitude}) => headingOfTopEdge(attitude))).toEqual(
    Array(3).fill(expect.closeTo(heading)),
  );
});

it("translates the platform's calibration levels", async () => {
  const levels = isIos ? [-1, 0, 1, 2] : [0, 1, 2, 3];
  const samples = await samplesFrom(...levels.map(level => reading(0, 0, level)));
  expect(samples.map(({accuracy}) => accuracy)).toEqual(['low', 'low', 'medium', 'high']);
});

it('drops failed readings, and stops the sensor when nobody watches', async () => {
  expect(await samplesFrom({qx: 0, qy: 0, qz: 0, qw: 0, accuracy: 0})).toEqual([]);
  expect(sensor.setUpdateInterval).toHaveBeenCalledWith(100);
  expect(sensor.stopUpdates).toHaveBeenCalledTimes(1);
});

it('never starts the sensor for a screen that was left at once', async () => {
  compass.watch(jest.fn(), jest.fn())();
  await flushPromises();
  expect(sensor.startUpdates).not.toHaveBeenCalled();
});

it('says when the phone has no such sensor', async () => {
  const onUnavailable = jest.fn();
  sensor.isAvailable.mockRejectedValueOnce(nativeError('-1'));
  // The library asks only once for as long as it is loaded.
  jest.isolateModules(() => require('./compass').compass.watch(jest.fn(), onUnavailable));
  await flushPromises();
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
