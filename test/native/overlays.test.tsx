import './support/screenLibraries';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {Sheet} from '../../src/components/ui/Sheet';
import {fileId, seedBackend} from './support/appFixtures';
import {emitKeyboardEvent} from './support/keyboard';
import {openRoute, renderApp} from './support/renderApp';

// Metro bundles the library's source. In its CommonJS build, worklets capture all of `react-native`.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
// An open sheet logs the library's own warnings: Reanimated dependencies, and no native scroll view.
jest.spyOn(console, 'warn').mockImplementation(() => {});

const countSheets = () => screen.UNSAFE_queryAllByType(Sheet).length;

async function openSignOutSheet() {
  const {device} = await renderApp('owner');
  const account = await openRoute('Account');
  await act(async () => fireEvent.press(account.getByLabelText('Sign out')));
  expect(countSheets()).toBe(1);
  return device;
}

beforeAll(seedBackend);
afterEach(() => emitKeyboardEvent('keyboardDidHide'));

it('hides the tab bar while the keyboard is open', async () => {
  await renderApp('expert');

  await emitKeyboardEvent('keyboardDidShow');
  expect(screen.queryAllByLabelText('Calendar').length).toBe(0);

  await emitKeyboardEvent('keyboardDidHide');
  expect(screen.getByLabelText('Calendar')).toBeOnTheScreen();
});

it('closes an open sheet when a notification opens a file', async () => {
  const device = await openSignOutSheet();
  await act(async () => device.tapNotification(fileId));
  expect(countSheets()).toBe(0);
});

it('dismisses the keyboard when the backdrop of a sheet is tapped', async () => {
  await openSignOutSheet();
  const backdrop = await screen.findByTestId('sheet-backdrop');
  await emitKeyboardEvent('keyboardDidShow');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  act(() => backdrop.props.onResponderRelease());

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
