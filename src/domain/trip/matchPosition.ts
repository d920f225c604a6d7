import { clamp, minBy } from 'es-toolkit';
import { createLineIndex, findLeaves, type LineIndex } from '../geo/lineIndex';
import {
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  unwrapLongitude,
  wrapDegrees,
} from '../geo/measure';
import type { LatLng } from '../geo/types';
import { interpolateTotal } from '../route/measurePath';
import type { SampledRoute } from '../route/types';

/** A position further than this from the route line does not match it. */
export const MATCH_RADIUS_M = 300;
const MAX_HEADING_DIFFERENCE_DEG = 100;
/** The cost of a metre along the route, relative to a metre beside it. */
const FORWARD_COST = 0.02;
const MAX_FORWARD_COST_M = 100;
const MAX_BACKWARD_COST_M = 150;
/** Matches further apart than this, along the route, belong to separate passes. */
const PASS_SEPARATION_M = 1000;
/** A difference in `lateralM` up to this does not tell two passes apart. */
const LATERAL_TOLERANCE_M = 100;

/** A route with a spatial index, so that matching costs the same at any length. */
export interface IndexedRoute extends SampledRoute {
  lineIndex: LineIndex;
}

/** A projection of a point onto one segment of the route. */
interface RouteMatch {
  /** From the origin, along the route. */
  distanceM: number;
  /** From the point to the route line. */
  lateralM: number;
  bearingDeg: number;
}

export function indexRoute(route: SampledRoute): IndexedRoute {
  return { ...route, lineIndex: createLineIndex(route.path.geometry) };
}

/** Projects `point` onto each segment within `MATCH_RADIUS_M`, in driving order. */
export function listMatches(route: IndexedRoute, point: LatLng): RouteMatch[] {
  const { lons, lats, root } = route.lineIndex;
  const { lat } = point;
  const lon = unwrapLongitude(point.lon, (root.west + root.east) / 2);
  const metersPerLon = METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  const leaves = findLeaves(root, {
    west: lon - MATCH_RADIUS_M / metersPerLon,
    east: lon + MATCH_RADIUS_M / metersPerLon,
    south: lat - MATCH_RADIUS_M / METERS_PER_DEGREE,
    north: lat + MATCH_RADIUS_M / METERS_PER_DEGREE,
  });

  const matches: RouteMatch[] = [];
  for (const { firstIndex, lastIndex } of leaves) {
    for (let index = firstIndex; index < lastIndex; index++) {
      // Metres east and north of the segment's first vertex.
      const pointX = (lon - lons[index]) * metersPerLon;
      const pointY = (lat - lats[index]) * METERS_PER_DEGREE;
      const endX = (lons[index + 1] - lons[index]) * metersPerLon;
      const endY = (lats[index + 1] - lats[index]) * METERS_PER_DEGREE;
      const squaredLength = endX * endX + endY * endY;
      if (squaredLength === 0) {
        continue;
      }
      const fraction = clamp(
        (pointX * endX + pointY * endY) / squaredLength,
        0,
        1,
      );
      const lateralM = Math.hypot(
        pointX - endX * fraction,
        pointY - endY * fraction,
      );
      if (lateralM <= MATCH_RADIUS_M) {
        matches.push({
          distanceM: interpolateTotal(
            route.cumulativeDistancesM,
            index + fraction,
          ),
          lateralM,
          bearingDeg: Math.atan2(endX, endY) / RADIANS_PER_DEGREE,
        });
      }
    }
  }
  return matches;
}

export function isAlongHeading(match: RouteMatch, headingDeg: number): boolean {
  const differenceDeg = wrapDegrees(match.bearingDeg - headingDeg);
  return Math.abs(differenceDeg) <= MAX_HEADING_DIFFERENCE_DEG;
}

function getMatchCostM(match: RouteMatch, referenceM: number): number {
  const advanceM = match.distanceM - referenceM;
  return advanceM >= 0
    ? match.lateralM + Math.min(advanceM * FORWARD_COST, MAX_FORWARD_COST_M)
    : match.lateralM + Math.min(-advanceM, MAX_BACKWARD_COST_M);
}

/** Where the route passes a point twice, prefers the first pass after `referenceM`. */
export function selectBestMatch(
  matches: RouteMatch[],
  referenceM: number,
): RouteMatch | undefined {
  const best = minBy(matches, match => getMatchCostM(match, referenceM));
  if (!best) {
    return undefined;
  }
  const earlierMatches = matches.filter(
    ({ distanceM, lateralM }) =>
      distanceM >= referenceM &&
      distanceM < best.distanceM - PASS_SEPARATION_M &&
      lateralM <= best.lateralM + LATERAL_TOLERANCE_M,
  );
  return selectBestMatch(earlierMatches, referenceM) ?? best;
}
