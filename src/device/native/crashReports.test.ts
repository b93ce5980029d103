import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import {createCrashReports} from './crashReports';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn(() => [{name: '[DEFAULT]'}])}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({isCrashlyticsCollectionEnabled: true})),
  recordError: jest.fn(),
}));

const personal = new RangeError('owner@example.com lives\n    at 1, Rue Exemple');

function expectOnlyNameAndStack({name, message, stack}: Error) {
  expect([name, message]).toEqual(['RangeError', 'RangeError']);
  expect(stack).toContain('crashReports.test');
  expect(stack).not.toMatch(/owner@|Rue Exemple/);
}

it('leaves Firebase alone when the app was built without its files', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);
  createCrashReports().record(personal);
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

it('sends a recorded error without its message', () => {
  createCrashReports().record(personal);
  expectOnlyNameAndStack(jest.mocked(recordError).mock.calls[0][1]);
});

it('sends nothing of a thrown value that is no error', () => {
  createCrashReports().record('owner@example.com');
  expect(jest.mocked(recordError).mock.calls[0][1].message).toBe('Error');
});

it('sends an uncaught error without its message', () => {
  const upload = jest.fn();
  ErrorUtils.setGlobalHandler(upload);
  createCrashReports();
  ErrorUtils.getGlobalHandler()(personal, true);

  expectOnlyNameAndStack(upload.mock.calls[0][0]);
  expect(upload.mock.calls[0][1]).toBe(true);
});
