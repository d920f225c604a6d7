import {
  createLineIndex,
  isInsideRing,
  type LineIndex,
} from '../geo/lineIndex';
import type { Polygon } from '../geo/types';
import {
  interpolateTotal,
  interpolateVertex,
  type MeasuredPath,
} from '../route/measurePath';
import { findIntersections } from './findIntersections';
import type { Alert, AlertCrossing, DistanceRange } from './types';

/** Adjacent zones are simplified separately, which leaves gaps between them. */
const MAX_GAP_M = 1000;

/** Two fractional vertex indexes that differ by less are one intersection. */
const MIN_INDEX_SPAN = 1e-7;

/**
 * Returns the alerts whose polygons contain part of the route line, in the
 * order of their first entry. The ranges of an alert are disjoint and ascending.
 */
export function findCrossings(
  route: MeasuredPath,
  alerts: Alert[],
): AlertCrossing[] {
  if (alerts.length === 0) {
    return [];
  }
  const line = createLineIndex(route.path.geometry);
  return alerts
    .map(alert => ({
      alert,
      ranges: mergeRanges(
        alert.polygons.flatMap(polygon =>
          findPolygonRanges(route, line, polygon),
        ),
      ),
    }))
    .filter(({ ranges }) => ranges.length > 0)
    .sort((first, second) => first.ranges[0].startM - second.ranges[0].startM);
}

/**
 * Splits `line` at each intersection and tests the midpoint of each part, so a
 * line that only touches a ring, or passes through a vertex, needs no special case.
 */
function findPolygonRanges(
  route: MeasuredPath,
  line: LineIndex,
  polygon: Polygon,
): DistanceRange[] {
  const rings = polygon.map(createLineIndex);
  const [exterior, ...holes] = rings;
  const splitIndexes = rings
    .flatMap(ring => findIntersections(line, ring))
    .concat(0, line.root.lastIndex)
    .sort((first, second) => first - second);

  const ranges: DistanceRange[] = [];
  for (let index = 1; index < splitIndexes.length; index++) {
    const startIndex = splitIndexes[index - 1];
    const endIndex = splitIndexes[index];
    const midpoint = interpolateVertex(
      route.path.geometry,
      (startIndex + endIndex) / 2,
    );
    if (
      endIndex - startIndex >= MIN_INDEX_SPAN &&
      isInsideRing(exterior, midpoint) &&
      !holes.some(hole => isInsideRing(hole, midpoint))
    ) {
      ranges.push({
        startM: interpolateTotal(route.cumulativeDistancesM, startIndex),
        endM: interpolateTotal(route.cumulativeDistancesM, endIndex),
      });
    }
  }
  return ranges;
}

function mergeRanges(ranges: DistanceRange[]): DistanceRange[] {
  const sortedRanges = [...ranges].sort(
    (first, second) => first.startM - second.startM,
  );
  const mergedRanges: DistanceRange[] = [];
  for (const range of sortedRanges) {
    const previous = mergedRanges.at(-1);
    if (previous && range.startM - previous.endM < MAX_GAP_M) {
      previous.endM = Math.max(previous.endM, range.endM);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}
