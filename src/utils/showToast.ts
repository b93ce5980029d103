import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const LEAST_READING_MS = 3_000;
const READING_MS_PER_LETTER = 50;

export function showToast(type: 'success' | 'error' | 'info', message: string): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: LEAST_READING_MS + message.length * READING_MS_PER_LETTER,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
