import {act} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

const KEYBOARD_EVENT = {endCoordinates: {screenX: 0, screenY: 500, width: 390, height: 300}};

export function emitKeyboardEvent(name: 'keyboardDidShow' | 'keyboardDidHide') {
  return act(async () => DeviceEventEmitter.emit(name, KEYBOARD_EVENT));
}
