import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import type {CrashReports} from '../crashReports';

function withoutMessage(thrown: unknown): Error {
  const {name, message, stack = ''} = thrown instanceof Error ? thrown : new Error();
  const frames = stack.replace(message, '').match(/^ +at .*$/gm) ?? [];
  return Object.assign(new Error(name), {name, stack: [name, ...frames].join('\n')});
}

/** Reports nothing in debug builds, or when the app was built without the firm's Firebase files. */
export function createCrashReports(): CrashReports {
  const crashlytics = getApps().length > 0 ? getCrashlytics() : undefined;
  if (!crashlytics?.isCrashlyticsCollectionEnabled) {
    return {record() {}};
  }

  // `getCrashlytics` has just installed a handler that uploads uncaught errors, message and all.
  // Its rejection tracker patches the `promise` package, not Hermes's Promise, so it uploads nothing.
  const upload = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => upload(withoutMessage(error), isFatal));

  return {record: error => recordError(crashlytics, withoutMessage(error))};
}
