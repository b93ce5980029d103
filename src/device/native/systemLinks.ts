import {Linking} from 'react-native';
import type {SystemLinks} from '../systemLinks';

export const systemLinks: SystemLinks = {
  open: url =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  openSettings: () => Linking.openSettings(),
};
