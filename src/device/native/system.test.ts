import {DeviceEventEmitter, Linking} from 'react-native';
import {
  isIos,
  native,
  nativeError,
  flushPromises,
} from '../../../test/native/support/nativeModules';
import {locale} from './locale';
import {createNetwork} from './network';
import {systemLinks} from './systemLinks';

it('follows the connection without calling anybody', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  const states: boolean[] = [];
  const stop = createNetwork().watch(isOnline => states.push(isOnline));
  await flushPromises();
  expect(states.at(-1)).toBe(true);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {type: 'none', isConnected: false});
  stop();
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {type: 'wifi', isConnected: true});

  expect(states.at(-1)).toBe(false);
  expect(fetch).not.toHaveBeenCalled();
});

it.each([
  [['nl-BE', 'lb-LU', 'fr-LU'], 'lb'],
  [['pt-BR'], 'pt'],
  [['ja-JP'], undefined],
])('picks from the languages %j', (tags, expected) => {
  native.RNLocalize.getLocales.mockReturnValueOnce(
    tags.map(languageTag => {
      const [languageCode, countryCode] = languageTag.split('-');
      return {languageTag, languageCode, countryCode, isRTL: false};
    }),
  );
  expect(locale.preferredLanguage()).toBe(expected);
});

it("opens the app's page in the system settings", async () => {
  await systemLinks.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describe('opening a link', () => {
  const {openURL, canOpenURL} = jest.mocked(Linking);

  it('returns true when an app opens it', async () => {
    openURL.mockResolvedValueOnce(true);
    expect(await systemLinks.open('mailto:a@example.com')).toBe(true);
  });

  it('returns true when the user cancels the call prompt', async () => {
    openURL.mockRejectedValueOnce(nativeError('EUNSPECIFIED'));
    canOpenURL.mockResolvedValueOnce(true);
    expect(await systemLinks.open('tel:1')).toBe(true);
  });

  it('returns false when no app handles its scheme', async () => {
    openURL.mockRejectedValueOnce(nativeError('EUNSPECIFIED'));
    if (isIos) {
      canOpenURL.mockRejectedValueOnce(nativeError('EUNSPECIFIED'));
    } else {
      canOpenURL.mockResolvedValueOnce(false);
    }
    expect(await systemLinks.open('tel:1')).toBe(false);
  });
});
