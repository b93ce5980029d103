import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {colors, type ColorName} from '../../theme/tokens';

/** Fills its parent, from the top left to the bottom right. */
export function Gradient({from, to}: {from: ColorName; to: ColorName}) {
  const id = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {/* On Android a Rect sized in percent keeps its first size when the parent grows. */}
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors[from]} />
            <Stop offset="1" stopColor={colors[to]} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
