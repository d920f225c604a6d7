import { getDistanceM, interpolatePoint } from '../geo/measure';
import type { LatLng } from '../geo/types';
import type { PathMeasures, RoutePath, SampledRoute } from './types';

/**
 * A location on a path: 2.25 lies a quarter of the way from vertex 2 to
 * vertex 3.
 */
export type FractionalIndex = number;

/** Rounds to the precision of storage, so that a saved path samples the same points. */
export function roundDurationS(durationS: number): number {
  return Math.round(durationS * 100) / 100;
}

export function measurePath(path: RoutePath): PathMeasures {
  const { geometry, segmentDurationsS } = path;
  const cumulativeDistancesM = new Float64Array(geometry.length);
  const cumulativeDurationsS = new Float64Array(geometry.length);
  let distanceM = 0;
  let durationS = 0;
  for (let index = 1; index < geometry.length; index++) {
    distanceM += getDistanceM(geometry[index - 1], geometry[index]);
    durationS += roundDurationS(segmentDurationsS[index - 1]);
    cumulativeDistancesM[index] = distanceM;
    cumulativeDurationsS[index] = durationS;
  }
  return { cumulativeDistancesM, cumulativeDurationsS };
}

/** Returns the last index in [0, `length`) that passes `isAtOrBefore`, else 0. */
export function searchLastIndex(
  length: number,
  isAtOrBefore: (index: number) => boolean,
): number {
  let low = 0;
  let high = length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (isAtOrBefore(middle)) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** Finds where the running total `totals` reaches `value`, clamped to the path. */
export function findFractionalIndex(
  totals: Float64Array,
  value: number,
): FractionalIndex {
  const index = searchLastIndex(totals.length, i => totals[i] <= value);
  if (index === totals.length - 1 || value <= totals[index]) {
    return index;
  }
  return index + (value - totals[index]) / (totals[index + 1] - totals[index]);
}

export function interpolateTotal(
  totals: Float64Array,
  location: FractionalIndex,
): number {
  const start = totals[Math.floor(location)];
  return start + (totals[Math.ceil(location)] - start) * (location % 1);
}

export function interpolateVertex(
  geometry: LatLng[],
  location: FractionalIndex,
): LatLng {
  return interpolatePoint(
    geometry[Math.floor(location)],
    geometry[Math.ceil(location)],
    location % 1,
  );
}

export type MeasuredPath = Pick<SampledRoute, 'path' | 'cumulativeDistancesM'>;

export function getPointAtDistance(
  route: MeasuredPath,
  distanceM: number,
): LatLng {
  const location = findFractionalIndex(route.cumulativeDistancesM, distanceM);
  return interpolateVertex(route.path.geometry, location);
}

/** Returns the part of the route line from `startM` to `endM`. */
export function sliceLine(
  route: MeasuredPath,
  startM: number,
  endM: number,
): LatLng[] {
  const { geometry } = route.path;
  const start = findFractionalIndex(route.cumulativeDistancesM, startM);
  const end = findFractionalIndex(route.cumulativeDistancesM, endM);
  return [
    interpolateVertex(geometry, start),
    ...geometry.slice(Math.floor(start) + 1, Math.ceil(end)),
    interpolateVertex(geometry, end),
  ];
}

export function getRouteLengthM(route: PathMeasures): number {
  return route.cumulativeDistancesM[route.cumulativeDistancesM.length - 1];
}
