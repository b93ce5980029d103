// Stands in for the compiled half of each library, so that its JavaScript half runs for real.
// The answers are the ones that its Java, Kotlin, Objective-C or Swift source gives.
import {randomBytes} from 'node:crypto';
import {NativeModules, Platform} from 'react-native';
import {blobUtilModule} from './fakeDisk';

// On Node 22, Jest's teardown reads React Native's lazy globals, and the preset lacks this one's module.
jest.mock('react-native/Libraries/Blob/NativeFileReaderModule', () => ({}));

const answering = (answer?: unknown) => jest.fn(async (..._input: any[]): Promise<any> => answer);
const emitter = {addListener() {}, removeListeners() {}};

function createSensorModule() {
  return {
    ...emitter,
    isAvailable: answering(true),
    setUpdateInterval: jest.fn(),
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
  };
}

export const storedTexts = new Map<string, string>();
export const keychain = new Map<string, string>();

export const native = {
  DocumentScanner: {scanDocument: answering({status: 'cancel'})},
  ImagePicker: {launchImageLibrary: jest.fn()},
  ImageResizer: {createResizedImage: answering()},
  NotifeeApiModule: {
    ...emitter,
    ANDROID_API_LEVEL: 36,
    cancelDisplayedNotifications: answering(),
    createChannel: answering(),
    displayNotification: answering(),
    getInitialNotification: answering(null),
    getNotificationSettings: answering({authorizationStatus: 1}),
    requestPermission: answering({authorizationStatus: 1}),
  },
  Passkey: {create: answering(), get: answering()},
  PermissionsAndroid: {requestMultiplePermissions: answering({})},
  ReactNativeBlobUtil: {...emitter, ...blobUtilModule},
  RNAsyncStorage: {
    legacy_multiGet: async (keys: string[]) => keys.map(key => [key, storedTexts.get(key) ?? null]),
    legacy_multiSet: jest.fn(async (pairs: [string, string][]) =>
      pairs.forEach(([key, value]) => storedTexts.set(key, value)),
    ),
    legacy_multiRemove: async (keys: string[]) => keys.forEach(key => storedTexts.delete(key)),
    legacy_getAllKeys: async () => [...storedTexts.keys()],
  },
  RNBackgroundFetch: {...emitter, configure: answering(2), finish: jest.fn()},
  RNCalendarEvents: {
    checkPermissions: answering('authorized'),
    requestPermissions: answering('authorized'),
    findCalendars: answering([]),
    [Platform.OS === 'ios' ? 'findEventById' : 'findById']: answering(null),
    saveEvent: answering('41'),
    removeEvent: answering(true),
  },
  RNCConfigModule: {getConfig: () => ({config: settings})},
  RNCGeolocation: {...emitter, getCurrentPosition: jest.fn(), setConfiguration: jest.fn()},
  RNCNetInfo: {
    ...emitter,
    configure() {},
    getCurrentState: answering({type: 'wifi', isConnected: true}),
  },
  RNDocumentPicker: {
    pick: answering(),
    keepLocalCopy: answering(),
    saveDocument: answering({uri: 'content://downloads/7'}),
    writeDocuments: answering([{uri: 'content://downloads/7', name: null, error: null}]),
  },
  RNGetRandomValues: {
    getRandomBase64: jest.fn((size: number) => randomBytes(size).toString('base64')),
  },
  RNKeychainManager: {
    setGenericPasswordForOptions: jest.fn(async ({service}: any, _user: string, secret: string) => {
      keychain.set(service, secret);
      return {service};
    }),
    getGenericPasswordForOptions: async ({service}: any) =>
      keychain.has(service) && {service, password: keychain.get(service)},
    resetGenericPasswordForOptions: async ({service}: any) => keychain.delete(service),
  },
  RNLocalize: {getLocales: jest.fn((): any[] => [])},
  RNSensorsMagnetometer: createSensorModule(),
  RNSensorsOrientation: createSensorModule(),
  SslPublicKeyPinning: {...emitter, initialize: answering(null)},
};

/** What react-native-config compiled in. Android adds the rest of its BuildConfig. */
export const settings = {
  APPLICATION_ID: 'lu.heemfolio.app',
  SERVER_URL: 'https://files.example.com:8443',
  SERVER_PINS: `${'A'.repeat(43)}=,${'B'.repeat(43)}=`,
};

Object.assign(NativeModules, native);
Object.defineProperty(Platform, 'Version', {
  value: Platform.OS === 'ios' ? '26.0' : 36,
  writable: true,
});

/** How the user answers Android's next permission dialog, in the order of the permissions asked. */
export function answerAndroid(...answers: ('granted' | 'denied' | 'never_ask_again')[]) {
  native.PermissionsAndroid.requestMultiplePermissions.mockImplementation(async (asked: string[]) =>
    Object.fromEntries(asked.map((name, index) => [name, answers[index] ?? answers[0]])),
  );
}

export const isIos = Platform.OS === 'ios';

/** A promise rejection as it arrives from native code. */
export const nativeError = (code: string) => Object.assign(new Error(code), {code});

/** Resolves after all pending promise callbacks have run. */
export const flushPromises = () => new Promise(resolve => setImmediate(resolve));
