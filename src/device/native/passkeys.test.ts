import {Platform} from 'react-native';
import {isIos, native, nativeError} from '../../../test/native/support/nativeModules';
import {passkeys} from './passkeys';

const options = {challenge: 'AAEC', rp: {id: 'files.example.com'}, user: {id: 'AwQF'}};
const credential = {id: 'BgcI', rawId: 'BgcI', response: {clientDataJSON: 'e30'}};

it.each(['create', 'get'] as const)('%s completes the answer for the server', async action => {
  native.Passkey[action].mockResolvedValueOnce(isIos ? credential : JSON.stringify(credential));

  expect(await passkeys[action](options)).toEqual({
    outcome: 'done',
    response: {...credential, type: 'public-key', clientExtensionResults: {}},
  });
  expect(JSON.parse(native.Passkey[action].mock.calls[0][0])).toEqual(options);
});

it.each([
  ['UserCancelled', 'cancelled'],
  ['NoCredentials', 'none'],
  ['NoCreateOption', 'none'],
  ['BadConfiguration', 'failed'],
])('reports %s as %s', async (code, outcome) => {
  native.Passkey.get.mockRejectedValueOnce(nativeError(code));
  expect(await passkeys.get(options)).toEqual({outcome});
});

it.each([
  [isIos ? '15.8.3' : 27, false],
  [isIos ? '16.0' : 28, true],
])('reports support on OS version %s as %s', (version, expected) => {
  const replacedVersion = jest.replaceProperty(Platform, 'Version', version);
  expect(passkeys.isSupported()).toBe(expected);
  replacedVersion.restore();
});
