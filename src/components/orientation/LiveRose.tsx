import type {Coordinates} from '@heemfolio/contract';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import type {CompassFeed} from '../../hooks/useCompass';
import {colors} from '../../theme/tokens';
import {turnTowards} from '../../utils/heading';
import {HeadingReadout} from './HeadingReadout';
import {Rose} from './Rose';
import {VIEW_BOX, sectorAround} from './roseGeometry';

/** Longer than the gap between two samples, which also evens out a shaking hand. */
const GLIDE = {duration: 260, easing: Easing.out(Easing.quad)};
const POINTER = 'M-8 -140H8L0 -127Z';

export function LiveRose({position, feed}: {position: Coordinates; feed: CompassFeed}) {
  const angle = useSharedValue(feed.getState()?.headingDeg ?? 0);

  useEffect(() => {
    let target = angle.get();
    return feed.subscribe(reading => {
      const next = turnTowards(target, reading?.headingDeg ?? target);
      if (next !== target) {
        target = next;
        angle.set(withTiming(target, GLIDE));
      }
    });
  }, [angle, feed]);

  return (
    <Rose position={position} angle={angle}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={VIEW_BOX}
        style={StyleSheet.absoluteFill}>
        <Path d={sectorAround(0)} fill={colors.white} fillOpacity={0.12} />
        <Path d={POINTER} fill={colors['gold-light']} />
      </Svg>
      <HeadingReadout feed={feed} />
    </Rose>
  );
}
