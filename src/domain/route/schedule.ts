import { clamp } from 'es-toolkit';
import { searchLastIndex } from './measurePath';
import type { BubblePoint } from './types';

/** Returns the last point at or before `distanceM`. */
export function findPointAtDistance<Point extends BubblePoint>(
  points: Point[],
  distanceM: number,
): Point {
  const index = searchLastIndex(
    points.length,
    i => points[i].distanceFromStartM <= distanceM,
  );
  return points[index];
}

function getFraction(value: number, start: number, end: number): number {
  return end > start ? clamp((value - start) / (end - start), 0, 1) : 0;
}

/** Time from departure to arrival at `distanceM`, interpolated between points. */
export function getOffsetAtDistance(
  points: BubblePoint[],
  distanceM: number,
): number {
  const from = findPointAtDistance(points, distanceM);
  const to = points[from.index + 1] ?? from;
  const fraction = getFraction(
    distanceM,
    from.distanceFromStartM,
    to.distanceFromStartM,
  );
  if (fraction === 0) {
    return from.offsetS;
  }
  const leavingS = from.offsetS + from.dwellS;
  return leavingS + (to.offsetS - leavingS) * fraction;
}

/** Distance from the origin `offsetS` after departure, interpolated between points. */
export function getDistanceAtOffset(
  points: BubblePoint[],
  offsetS: number,
): number {
  const from =
    points[searchLastIndex(points.length, i => points[i].offsetS <= offsetS)];
  const to = points[from.index + 1] ?? from;
  const fraction = getFraction(offsetS, from.offsetS + from.dwellS, to.offsetS);
  return (
    from.distanceFromStartM +
    (to.distanceFromStartM - from.distanceFromStartM) * fraction
  );
}

/** Time from departure to the destination, including dwell. */
export function getTravelTimeS(points: BubblePoint[]): number {
  return points[points.length - 1].offsetS;
}
