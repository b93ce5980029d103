import {skyPoint} from '@heemfolio/contract';

const SIDE = 280;

export const VIEW_BOX = `${-SIDE / 2} ${-SIDE / 2} ${SIDE} ${SIDE}`;
export const HORIZON = 92;

type Point = ReturnType<typeof skyPoint>;

export function pointAt(azimuth: number, radius: number): Point {
  return skyPoint({azimuth, elevation: 0}, radius);
}

export function lineThrough(points: Point[]): string {
  return `M${points.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** The 45° of sky around a heading. */
export function sectorAround(headingDeg: number): string {
  const [from, to] = [pointAt(headingDeg - 22.5, HORIZON), pointAt(headingDeg + 22.5, HORIZON)];
  return `${lineThrough([to, {x: 0, y: 0}, from])}A${HORIZON} ${HORIZON} 0 0 1 ${to.x.toFixed(1)} ${to.y.toFixed(1)}`;
}

/** The style of a square view centred on that point, however large the rose is drawn. */
export function pinnedAt({x, y}: Point, size: number) {
  return {
    position: 'absolute',
    left: `${50 + (100 * x) / SIDE}%`,
    top: `${50 + (100 * y) / SIDE}%`,
    width: size,
    height: size,
    margin: -size / 2,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
}
