import type { Polygon } from '../geo/types';
import type { SampledRoute } from '../route/types';
import { findIntersections } from './findIntersections';
import {
  createLineIndex,
  isInsideRing,
  type LineIndex,
} from '../geo/lineIndex';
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
  route: Pick<SampledRoute, 'path' | 'cumulativeDistancesM'>,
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
          findPolygonRanges(line, route.cumulativeDistancesM, polygon),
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
  line: LineIndex,
  cumulativeDistancesM: Float64Array,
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
    const middleIndex = (startIndex + endIndex) / 2;
    const midpoint = {
      lat: interpolateValue(line.lats, middleIndex),
      lon: interpolateValue(line.lons, middleIndex),
    };
    if (
      endIndex - startIndex >= MIN_INDEX_SPAN &&
      isInsideRing(exterior, midpoint) &&
      !holes.some(hole => isInsideRing(hole, midpoint))
    ) {
      ranges.push({
        startM: interpolateValue(cumulativeDistancesM, startIndex),
        endM: interpolateValue(cumulativeDistancesM, endIndex),
      });
    }
  }
  return ranges;
}

function interpolateValue(
  values: Float64Array,
  fractionalIndex: number,
): number {
  const before = values[Math.floor(fractionalIndex)];
  const after = values[Math.ceil(fractionalIndex)];
  return before + (after - before) * (fractionalIndex % 1);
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
