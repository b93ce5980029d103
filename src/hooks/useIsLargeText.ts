import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** Whether the system font scale is so large that rows should give their whole width to text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
