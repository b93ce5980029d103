import {Linking} from 'react-native';
import type {SystemLinks} from '../systemLinks';

export const systemLinks: SystemLinks = {
  async open(url) {
    try {
      await Linking.openURL(url);
      return true;
    } catch {
      // iOS can also reject when the user cancels its call prompt, although an app handles the URL.
      return Linking.canOpenURL(url).catch(() => false);
    }
  },
  openSettings: () => Linking.openSettings(),
};
