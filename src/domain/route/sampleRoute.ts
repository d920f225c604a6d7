import { clamp } from 'es-toolkit';
import { getBearingDeg } from '../geo/measure';
import { HOUR_S, MINUTE_S } from '../time/units';
import {
  findFractionalIndex,
  type FractionalIndex,
  getPointAtDistance,
  interpolateTotal,
  interpolateVertex,
  measurePath,
  searchLastIndex,
} from './measurePath';
import type { BubblePoint, Itinerary, RoutePath, SampledRoute } from './types';

const MAX_SPACING_M = 25_000;
const MAX_SPACING_S = 15 * MINUTE_S;
/** A point this close to an end of its leg would duplicate the point at that end. */
export const MIN_END_GAP_M = 10;
const BEARING_RADIUS_M = 1000;
/** After a stop this long, the weather on leaving gets a point of its own. */
const LONG_DWELL_S = HOUR_S;

type MeasuredRoute = Omit<SampledRoute, 'points' | 'pathKey'>;

interface Leg {
  startIndex: number;
  endIndex: number;
  /** The dwell of every stop before this leg. */
  earlierDwellS: number;
}

function getNextLocation(
  route: MeasuredRoute,
  location: FractionalIndex,
): FractionalIndex {
  const advanceBy = (totals: Float64Array, step: number) =>
    findFractionalIndex(totals, interpolateTotal(totals, location) + step);
  return Math.min(
    advanceBy(route.cumulativeDistancesM, MAX_SPACING_M),
    advanceBy(route.cumulativeDurationsS, MAX_SPACING_S),
  );
}

/** The locations between the two ends of `leg`. */
function listInnerLocations(route: MeasuredRoute, leg: Leg): FractionalIndex[] {
  const distances = route.cumulativeDistancesM;
  const limitM = distances[leg.endIndex] - MIN_END_GAP_M;
  const locations = [];
  let location = getNextLocation(route, leg.startIndex);
  while (interpolateTotal(distances, location) < limitM) {
    locations.push(location);
    location = getNextLocation(route, location);
  }
  return locations;
}

function getRoadBearingDeg(
  route: MeasuredRoute,
  leg: Leg,
  distanceM: number,
): number {
  const startM = route.cumulativeDistancesM[leg.startIndex];
  const endM = route.cumulativeDistancesM[leg.endIndex];
  const getChordEnd = (offsetM: number) =>
    getPointAtDistance(route, clamp(distanceM + offsetM, startM, endM));
  return getBearingDeg(
    getChordEnd(-BEARING_RADIUS_M),
    getChordEnd(BEARING_RADIUS_M),
  );
}

function getRoadName({ roads }: RoutePath, location: FractionalIndex): string {
  const index = searchLastIndex(
    roads.length,
    i => roads[i].startIndex <= location,
  );
  return roads[index]?.name ?? '';
}

function sampleBubblePoints(route: MeasuredRoute): BubblePoint[] {
  const { path, itinerary } = route;
  const points: BubblePoint[] = [];

  function addPoint(
    leg: Leg,
    location: FractionalIndex,
    placeLabel: string | null = null,
    dwellS = 0,
  ): void {
    const { lat, lon } = interpolateVertex(path.geometry, location);
    const distanceM = interpolateTotal(route.cumulativeDistancesM, location);
    const drivingS = interpolateTotal(route.cumulativeDurationsS, location);
    points.push({
      index: points.length,
      lat,
      lon,
      distanceFromStartM: distanceM,
      offsetS: Math.round(drivingS + leg.earlierDwellS),
      dwellS,
      bearingDeg: getRoadBearingDeg(route, leg, distanceM),
      roadName: getRoadName(path, location),
      placeLabel,
    });
  }

  const waypoints = [
    { ...itinerary.origin, dwellS: 0 },
    ...itinerary.stops,
    { ...itinerary.destination, dwellS: 0 },
  ];
  let earlierDwellS = 0;
  path.legEndIndexes.forEach((endIndex, legIndex) => {
    const start = waypoints[legIndex];
    const end = waypoints[legIndex + 1];
    earlierDwellS += start.dwellS;
    const startIndex = path.legEndIndexes[legIndex - 1] ?? 0;
    const leg = { startIndex, endIndex, earlierDwellS };

    if (legIndex === 0 || start.dwellS >= LONG_DWELL_S) {
      addPoint(leg, startIndex, start.label);
    }
    listInnerLocations(route, leg).forEach(location => addPoint(leg, location));
    addPoint(leg, endIndex, end.label, end.dwellS);
  });
  return points;
}

function getPathKey({ geometry, distanceM }: RoutePath): string {
  const middleIndex = Math.floor(geometry.length / 2);
  const vertexKeys = [0, middleIndex, geometry.length - 1].map(
    index =>
      `${geometry[index].lat.toFixed(4)},${geometry[index].lon.toFixed(4)}`,
  );
  return [geometry.length, distanceM, ...vertexKeys].join(';');
}

/** `path` must have one leg for each stop of `itinerary`, plus one. */
export function sampleRoute(
  itinerary: Itinerary,
  path: RoutePath,
): SampledRoute {
  const route = { itinerary, path, ...measurePath(path) };
  return {
    ...route,
    pathKey: getPathKey(path),
    points: sampleBubblePoints(route),
  };
}
