import {
  keychain,
  native,
  nativeError,
  storedTexts,
} from '../../../test/native/support/nativeModules';
import {keyValueStorage as storage} from './keyValueStorage';
import {secretStore} from './secretStore';

beforeEach(() => {
  storedTexts.clear();
  keychain.clear();
});

it('stores, lists and removes texts', async () => {
  await storage.set('a', '1');
  await storage.set('b', '2');
  await storage.remove('a');
  expect([await storage.get('a'), await storage.get('b'), await storage.keys()]).toEqual([
    null,
    '2',
    ['b'],
  ]);
});

it('rejects when the disk is full', async () => {
  native.RNAsyncStorage.legacy_multiSet.mockRejectedValueOnce(nativeError('SQLITE_FULL'));
  await expect(storage.set('a', '1')).rejects.toThrow();
});

it('keeps the sign-in on this phone only, until it is cleared', async () => {
  await secretStore.write('tokens');
  expect(await secretStore.read()).toBe('tokens');
  expect(native.RNKeychainManager.setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });

  await secretStore.clear();
  expect(await secretStore.read()).toBeNull();
});

it('drops a sign-in that outlived deleting the app', async () => {
  await secretStore.write('tokens');
  storedTexts.clear();

  expect(await secretStore.read()).toBeNull();
  expect(keychain.size).toBe(0);
});
