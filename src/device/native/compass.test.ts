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
const magnetometer = native.RNSensorsMagnetometer;
const RADIANS = Math.PI / 180;

/** The phone points at `heading`, raised by `tilt`, in the platform's own frame of reference. */
function createReading(heading: number, tilt: number) {
  // Unturned, the top of the phone points north on Android and west on iOS.
  const turn = (((isIos ? 270 : 0) - heading) * RADIANS) / 2;
  const raise = (tilt * RADIANS) / 2;
  return {
    qw: Math.cos(turn) * Math.cos(raise),
    qx: Math.cos(turn) * Math.sin(raise),
    qy: Math.sin(turn) * Math.sin(raise),
    qz: Math.sin(turn) * Math.cos(raise),
  };
}

function headingOfTopEdge({x, y, z, w}: Quaternion): number {
  return (Math.atan2(2 * (x * y - z * w), 1 - 2 * (x * x + z * z)) / RADIANS + 360) % 360;
}

/** iOS sends `calibrationLevel` with the orientation, Android with the magnetic field. */
function emitReading(reading: object, calibrationLevel = 2) {
  if (isIos) {
    DeviceEventEmitter.emit('RNSensorsOrientation', {...reading, accuracy: calibrationLevel});
  } else {
    const magneticField = {x: 0, y: 20, z: -44};
    DeviceEventEmitter.emit('RNSensorsMagnetometer', {
      ...magneticField,
      accuracy: calibrationLevel,
    });
    DeviceEventEmitter.emit('RNSensorsOrientation', {...reading, accuracy: 3});
  }
}

async function collectSamples(emitEvents: () => void) {
  const onSample = jest.fn();
  const stop = compass.watch(onSample, jest.fn());
  await flushPromises();
  emitEvents();
  stop();
  return onSample.mock.calls.map(([sample]) => sample);
}

it.each([10, 100, 190, 280])('gives %i° with X east and Y north, at any tilt', async heading => {
  const samples = await collectSamples(() =>
    [0, 45, 80].forEach(tilt => emitReading(createReading(heading, tilt))),
  );
  expect(samples.map(({attitude}) => headingOfTopEdge(attitude))).toEqual(
    Array(3).fill(expect.closeTo(heading)),
  );
});

it("translates the magnetometer's calibration levels", async () => {
  const levels = isIos ? [-1, 0, 1, 2] : [0, 1, 2, 3];
  const samples = await collectSamples(() =>
    levels.forEach(level => emitReading(createReading(0, 0), level)),
  );
  expect(samples.map(({accuracy}) => accuracy)).toEqual(['low', 'low', 'medium', 'high']);
});

it('drops an all-zero reading (iOS) or one that precedes the magnetometer (Android)', async () => {
  const reading = isIos ? {qx: 0, qy: 0, qz: 0, qw: 0} : createReading(0, 0);
  const samples = await collectSamples(() =>
    DeviceEventEmitter.emit('RNSensorsOrientation', {...reading, accuracy: 3}),
  );
  expect(samples).toEqual([]);
});

it('runs its sensors at 10 Hz and stops them on unsubscribe', async () => {
  await collectSamples(() => {});
  for (const usedSensor of isIos ? [sensor] : [sensor, magnetometer]) {
    expect(usedSensor.setUpdateInterval).toHaveBeenCalledWith(100);
    expect(usedSensor.stopUpdates).toHaveBeenCalledTimes(1);
  }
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
