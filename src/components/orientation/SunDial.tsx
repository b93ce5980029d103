import {
  luxembourgDay,
  skyPoint,
  solsticesOf,
  sunAt,
  sunPath,
  type Coordinates,
} from '@heemfolio/contract';
import Svg, {Circle, Path} from 'react-native-svg';
import {colors} from '../../theme/tokens';
import {HORIZON, VIEW_BOX, lineThrough, pointAt} from './roseGeometry';

const RIM = 128;

function ticks(everyDegrees: number, length: number): string {
  return Array.from({length: 360 / everyDegrees}, (_, tick) =>
    lineThrough([RIM, RIM - length].map(radius => pointAt(tick * everyDegrees, radius))),
  ).join('');
}

const FINE_TICKS = ticks(5, 5);
const CARDINAL_TICKS = ticks(45, 9);

/** The sky over the property with north up: today's sun path between those of June and December. */
export function SunDial({position, now}: {position: Coordinates; now: number}) {
  const today = luxembourgDay(now);
  const arcOf = (day: string) => sunPath(day, position).points.map(sun => skyPoint(sun, HORIZON));
  const arc = arcOf(today);
  const sun = sunAt(now, position);
  const {x, y} = skyPoint(sun, HORIZON);
  const gold = colors['gold-light'];

  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Path d={FINE_TICKS} stroke={colors.sky} strokeOpacity={0.6} />
      <Path d={CARDINAL_TICKS} stroke={colors.white} strokeWidth={2} />
      <Circle
        r={HORIZON}
        fill={colors.white}
        fillOpacity={0.06}
        stroke={colors.sky}
        strokeOpacity={0.35}
      />
      <Path
        d={Object.values(solsticesOf(today)).map(arcOf).map(lineThrough).join('')}
        fill="none"
        stroke={colors.sky}
        strokeDasharray="3 4"
      />
      <Path d={lineThrough(arc)} fill="none" stroke={gold} strokeWidth={1.8} />
      {arc.map((point, halfHour) => (
        <Circle key={halfHour} cx={point.x} cy={point.y} r={2.2} fill={gold} />
      ))}
      {sun.elevation > 0 && (
        <>
          <Circle cx={x} cy={y} r={13} fill={gold} fillOpacity={0.3} />
          <Circle cx={x} cy={y} r={8} fill={gold} />
        </>
      )}
      <Circle r={3.5} fill={colors.white} />
    </Svg>
  );
}
