import './support/screenLibraries';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {room} from './support/appFixtures';
import {emitKeyboardEvent} from './support/keyboard';
import {openRoute, renderApp} from './support/renderApp';

it('offers Done in the footer only while the keyboard is open', async () => {
  const {draftId} = await renderApp('owner', 'availability');
  const wizard = await openRoute('Wizard', {draftId});
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await emitKeyboardEvent('keyboardDidShow');
  fireEvent.press(wizard.getByLabelText('Done'));
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);

  await emitKeyboardEvent('keyboardDidHide');
  expect(wizard.queryAllByLabelText('Done').length).toBe(0);
});

it('keeps Next disabled while a picture is processed, also after the step was left', async () => {
  const {device, draftId} = await renderApp('owner', 'photos');
  let rejectResize = (_error: Error) => {};
  device.gallery.pick = async () => [{uri: 'picked.jpg', name: 'picked.jpg'}];
  device.imageResizer.toJpeg = () => new Promise((_resolve, reject) => (rejectResize = reject));
  await openRoute('Wizard', {draftId});

  for (const label of [`Gallery, ${room.name}`, 'Back', 'Next']) {
    await act(async () => fireEvent.press(screen.getByLabelText(label)));
  }
  expect(screen.getByLabelText('Next')).toBeDisabled();

  await act(async () => rejectResize(new Error('Cannot decode')));
  expect(screen.getByLabelText('Next')).toBeEnabled();
});

it('advances by one step when Next is tapped twice', async () => {
  const {draftId} = await renderApp('owner', 'orientation');
  await openRoute('Wizard', {draftId});

  fireEvent.press(screen.getByLabelText('Next'));
  await act(async () => fireEvent.press(screen.getByLabelText('Next')));

  expect(screen.getByText('Step 4 of 7')).toBeOnTheScreen();
});

it('adds one room when a suggestion is tapped twice', async () => {
  const {draftId} = await renderApp('owner', 'photos');
  await openRoute('Wizard', {draftId});

  fireEvent.press(screen.getByLabelText('Add: Bedroom'));
  await act(async () => fireEvent.press(screen.getByLabelText('Add: Bedroom')));

  expect(screen.getAllByLabelText(/^Options: Bedroom/).length).toBe(1);
});
