import type {Coordinates} from '@heemfolio/contract';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {elementIcons} from '../../theme/icons';
import {colors} from '../../theme/tokens';
import {turnTowards} from '../../utils/heading';
import type {Side} from '../../utils/orientationSides';
import {IconDisc} from '../ui/IconDisc';
import {Rose} from './Rose';
import {VIEW_BOX, pinnedAt, pointAt, sectorAround} from './roseGeometry';

const MARK_SIZE = 26;
const MARK_RADIUS = 78;
/** Marks closer than this would hide each other, so the later one moves inwards. */
const CROWDED_DEGREES = 30;
const INWARD_STEP = 22;

/** North up, with a mark for each side that has a direction. */
export function StillRose({position, sides}: {position: Coordinates; sides: Side[]}) {
  const marks = sides.flatMap(({element, headingDeg}) =>
    headingDeg === null ? [] : [{element, headingDeg}],
  );

  function radiusOf(headingDeg: number, index: number): number {
    const crowd = marks
      .slice(0, index)
      .filter(
        mark => Math.abs(turnTowards(headingDeg, mark.headingDeg) - headingDeg) < CROWDED_DEGREES,
      );
    return MARK_RADIUS - crowd.length * INWARD_STEP;
  }

  return (
    <Rose position={position}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={VIEW_BOX}
        style={StyleSheet.absoluteFill}>
        {marks.map(({element, headingDeg}) => (
          <Path key={element} d={sectorAround(headingDeg)} fill={colors.white} fillOpacity={0.12} />
        ))}
      </Svg>
      {marks.map(({element, headingDeg}, index) => (
        <View
          key={element}
          style={pinnedAt(pointAt(headingDeg, radiusOf(headingDeg, index)), MARK_SIZE)}>
          <IconDisc icon={elementIcons[element]} size={MARK_SIZE} />
        </View>
      ))}
    </Rose>
  );
}
