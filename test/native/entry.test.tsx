// Runs the release entry point with the real adapters and axios, down to the native modules.
import './support/hermesGlobals';
import './support/screenLibraries';
import {render, screen} from '@testing-library/react-native';
import {AppRegistry, NativeModules} from 'react-native';
import {name as appName} from '../../app.json';
import {Unreachable} from '../../src/api/backend';
import {pinServer} from '../../src/device/native/pinServer';
import {registerApp} from '../../src/device/native/registerApp';
import {i18n} from '../../src/i18n';
import {SignInScreen} from '../../src/screens/auth/SignInScreen';
import {newId} from '../../src/utils/newId';
import {DOCUMENTS} from './support/fakeDisk';
import {flushPromises, isIos, native, nativeError, settings} from './support/nativeModules';

jest.mock('@react-native-firebase/app', () => ({getApps: () => []}));
jest.mock('@react-native-firebase/crashlytics', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
// The preset does not install React Native's XMLHttpRequest, FormData, URL and AbortController.
jest.mock('axios', () => {
  require('react-native/Libraries/Core/setUpXHR');
  return jest.requireActual('axios');
});
jest.mock('@cantoo/pdf-lib', () => {
  throw new Error('@cantoo/pdf-lib was evaluated at startup; import it dynamically');
});

const {initialize: initializePinning} = native.SslPublicKeyPinning;
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
// Each test registers the app again, which React Native warns about for the headless task.
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
const [primaryPin, backupPin] = settings.SERVER_PINS.split(',');

function getRegisteredElement() {
  const [[, getComponent]] = registerComponent.mock.calls;
  return (getComponent() as any)();
}

function createPinnedBackend() {
  registerApp(pinServer());
  return getRegisteredElement().props.backend;
}

function requestSignInCode() {
  return createPinnedBackend().call('requestCode', {body: {email: 'owner@example.com'}});
}

/** `Networking.sendRequest` takes one object on iOS and positional arguments on Android. */
function getSentRequests() {
  const {calls} = NativeModules.Networking.sendRequest.mock;
  if (isIos) {
    return calls.map(([request]: any[]) => request);
  }
  return calls.map(([method, url, _requestId, headers, data]: any[]) => ({
    method,
    url,
    headers: Object.fromEntries(headers),
    data,
  }));
}

describe('index.js', () => {
  it('registers the app, which opens on sign-in without evaluating the PDF library', async () => {
    require('../../index');
    expect(registerComponent).toHaveBeenCalledWith(appName, expect.any(Function));
    expect(initializePinning).toHaveBeenCalledTimes(1);

    render(getRegisteredElement());
    await screen.findAllByRole('heading');
    expect(screen.UNSAFE_queryAllByType(SignInScreen).length).toBe(1);
  });
});

describe('polyfills', () => {
  it('generate ids from the native random source', () => {
    expect(newId()).toMatch(/^[0-9a-f-]{36}$/);
    expect(native.RNGetRandomValues.getRandomBase64).toHaveBeenCalled();
  });

  it('give i18next the French plural rule, in which zero is singular', () => {
    const texts = {defaultValue_one: 'singular', defaultValue_other: 'plural'};
    expect(i18n.t('missingKey' as any, {lng: 'fr', count: 0, ...texts})).toBe('singular');
  });
});

describe('pinning', () => {
  it('pins both keys for the exact host, with no expiration date', () => {
    pinServer();
    expect(initializePinning.mock.calls).toStrictEqual([
      [{'files.example.com': {includeSubdomains: false, publicKeyHashes: [primaryPin, backupPin]}}],
    ]);
  });

  it('holds requests until it is initialized', async () => {
    let resolvePinning = () => {};
    initializePinning.mockReturnValueOnce(new Promise<void>(resolve => (resolvePinning = resolve)));
    void requestSignInCode();
    await flushPromises();
    expect(getSentRequests()).toEqual([]);

    resolvePinning();
    await flushPromises();
    expect(getSentRequests()).toMatchObject([
      {method: 'POST', url: `${settings.SERVER_URL}/auth/otp/request`},
    ]);
  });

  it('sends no request when initialization fails', async () => {
    initializePinning.mockRejectedValueOnce(nativeError('TrustKit configuration invalid'));

    await expect(requestSignInCode()).rejects.toThrow(Unreachable);
    expect(getSentRequests()).toEqual([]);
  });

  it('throws when SERVER_PINS has no backup pin', () => {
    const replacedPins = jest.replaceProperty(settings, 'SERVER_PINS', primaryPin);
    expect(pinServer).toThrow('two different pins');
    replacedPins.restore();
  });

  it('covers media, which is downloaded through the pinned Networking module', async () => {
    void createPinnedBackend().download('downloadReport', {params: {id: 'f1'}}, {});
    await flushPromises();

    expect(getSentRequests()).toMatchObject([
      {method: 'GET', url: `${settings.SERVER_URL}/files/f1/report`},
    ]);
  });
});

it('uploads a file by URI and leaves the multipart boundary to the platform', async () => {
  void createPinnedBackend().upload(
    'uploadReport',
    {params: {id: 'f1'}, body: {id: 'r1'}},
    {file: {path: 'outbox/r1.pdf', mimeType: 'application/pdf'}},
  );
  await flushPromises();

  const [{headers, data}] = getSentRequests();
  expect(headers).not.toHaveProperty('content-type');
  expect(data.formData).toMatchObject([
    {fieldName: 'id', string: 'r1'},
    {fieldName: 'file', uri: `file://${DOCUMENTS}/media/outbox/r1.pdf`, type: 'application/pdf'},
  ]);
});
