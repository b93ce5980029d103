import {showToast} from '../utils/showToast';
import {useErrorText} from './useErrorText';

export function useErrorToast(): (error: unknown) => void {
  const errorText = useErrorText();
  return error => showToast('error', errorText(error));
}
