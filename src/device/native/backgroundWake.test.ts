import {AppRegistry, DeviceEventEmitter} from 'react-native';
import {
  isIos,
  native,
  nativeError,
  flushPromises,
} from '../../../test/native/support/nativeModules';
import {backgroundWake, onWakeWhileClosed} from './backgroundWake';

const {configure, finish} = native.RNBackgroundFetch;
const wake = (timeout = false) => DeviceEventEmitter.emit('fetch', {taskId: 'task', timeout});
const endless = () => jest.fn((_signal: AbortSignal) => new Promise<void>(() => {}));

afterEach(() => jest.useRealTimers());

it('tells the system once the work is done, and not before', async () => {
  let done = () => {};
  await backgroundWake.onWake(() => new Promise(resolve => (done = resolve)));
  wake();
  await flushPromises();
  expect(finish).not.toHaveBeenCalled();

  done();
  await flushPromises();
  expect(finish.mock.calls).toEqual([['task']]);
});

it.each([
  ['the system says that time is up', () => wake(true)],
  ['thirty seconds are nearly over', () => jest.advanceTimersByTime(29_000)],
])('aborts the work when %s', async (_when, timeOut) => {
  jest.useFakeTimers();
  const work = endless();
  await backgroundWake.onWake(work);
  wake();
  timeOut();

  expect(work.mock.calls[0][0].aborted).toBe(true);
  expect(finish.mock.calls).toEqual([['task']]);
});

it('carries on when background refresh is switched off', async () => {
  configure.mockRejectedValueOnce(nativeError('configure'));
  await expect(backgroundWake.onWake(endless())).resolves.toBeUndefined();
});

it('works for a closed app, without rescheduling the job that woke Android', async () => {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const work = jest.fn(async () => {});
  onWakeWhileClosed(work);

  if (isIos) {
    wake();
  } else {
    await register.mock.calls[0][1]()({taskId: 'task', timeout: false});
  }
  await flushPromises();

  expect(work).toHaveBeenCalledTimes(1);
  expect(finish.mock.calls).toEqual([['task']]);
  expect(configure).toHaveBeenCalledTimes(isIos ? 1 : 0);
});
