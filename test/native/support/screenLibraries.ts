// Import this first in tests that render `<App>`: it applies the UI libraries' own Jest setups.
import 'react-native-gesture-handler/jestSetup';
import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Only Metro can transform a CSS import.
jest.mock('../../../src/theme/global.css', () => ({}));

setUpTests();
// With a cold cache, a wait includes transforming the modules that React Native loads lazily.
configure({asyncUtilTimeout: 60_000});
