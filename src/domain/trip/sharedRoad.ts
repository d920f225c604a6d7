import { groupBy, sortBy } from 'es-toolkit';
import { findCrossings } from '../alert/findCrossings';
import {
  getCoordinateKey,
  mergeRecords,
  type RouteWeather,
} from '../forecast/routeWeather';
import type { ForecastRecord } from '../forecast/types';
import { getBearingDeg } from '../geo/measure';
import { getPointAtDistance, getRouteLengthM } from '../route/measurePath';
import { findPointAtDistance } from '../route/schedule';
import type { BubblePoint, SampledRoute } from '../route/types';
import {
  type IndexedRoute,
  isAlongHeading,
  listMatches,
  MATCH_RADIUS_M,
  selectBestMatch,
} from './matchPosition';
import { getRoutedOffsetS } from './progress';
import { listRemainingPoints } from './tripForecast';

/** The length of road that gives the direction of travel at a location. */
const HEADING_CHORD_M = 10;
/** The precision with which the start of a shared road is found. */
const SEARCH_STEP_M = 1000;

function getChordBearingDeg(route: SampledRoute, startM: number, endM: number) {
  return getBearingDeg(
    getPointAtDistance(route, startM),
    getPointAtDistance(route, endM),
  );
}

/** Where `target` passes the location `distanceM` of `source` in the same direction. */
function findSharedDistanceM(
  source: SampledRoute,
  distanceM: number,
  target: IndexedRoute,
): number | undefined {
  // The chord lies on one side, because a route can reverse at a stop.
  const chordStartM = Math.min(
    distanceM,
    getRouteLengthM(source) - HEADING_CHORD_M,
  );
  const headingDeg = getChordBearingDeg(
    source,
    chordStartM,
    chordStartM + HEADING_CHORD_M,
  );
  const matches = listMatches(
    target,
    getPointAtDistance(source, distanceM),
  ).filter(match => isAlongHeading(match, headingDeg));
  // Both routes end at the destination, so the distance to it selects the pass.
  const remainingM = getRouteLengthM(source) - distanceM;
  return selectBestMatch(matches, getRouteLengthM(target) - remainingM)
    ?.distanceM;
}

/** Moves `point` to the first location of its stretch that `newRoute` shares. */
function transferPoint(
  point: BubblePoint,
  oldRoute: SampledRoute,
  newRoute: IndexedRoute,
): BubblePoint | null {
  const startM = point.distanceFromStartM;
  const endM = (oldRoute.points[point.index + 1] ?? point).distanceFromStartM;
  for (let oldM = startM; oldM < endM - MATCH_RADIUS_M; oldM += SEARCH_STEP_M) {
    const newM = findSharedDistanceM(oldRoute, oldM, newRoute);
    if (newM !== undefined) {
      return {
        ...point,
        ...(oldM > startM && {
          ...getPointAtDistance(newRoute, newM),
          bearingDeg: getChordBearingDeg(newRoute, newM, newM + SEARCH_STEP_M),
        }),
        distanceFromStartM: newM,
        offsetS: Math.round(getRoutedOffsetS(newRoute, newM)),
        dwellS: 0,
        placeLabel: null,
      };
    }
  }
  return null;
}

/**
 * The points of `newRoute`, with those of `oldRoute` on the road that both
 * share. A known hazard then stays where it was, and its forecast stays cached.
 */
export function mergeBubblePoints(
  oldRoute: IndexedRoute,
  progressM: number,
  newRoute: IndexedRoute,
): BubblePoint[] {
  const remainingPoints = listRemainingPoints(oldRoute.points, progressM);
  const isShared = newRoute.points.map(
    point =>
      (findSharedDistanceM(newRoute, point.distanceFromStartM, oldRoute) ??
        -1) >= remainingPoints[0].distanceFromStartM,
  );
  const newPoints = newRoute.points.filter(
    ({ index, placeLabel }) =>
      placeLabel !== null || !isShared[index] || !isShared[index + 1],
  );
  const oldPoints = remainingPoints
    .flatMap(point => transferPoint(point, oldRoute, newRoute) ?? [])
    .filter(point =>
      newPoints.every(
        ({ distanceFromStartM }) =>
          Math.abs(distanceFromStartM - point.distanceFromStartM) >
          MATCH_RADIUS_M,
      ),
    );
  return sortBy([...newPoints, ...oldPoints], ['offsetS']).map(
    (point, index) => ({ ...point, index }),
  );
}

/**
 * What `weather`, which belongs to `oldRoute`, says about `newRoute`: its
 * alerts, and for each point on the shared road the forecast of that stretch.
 */
export function transferWeather(
  weather: RouteWeather,
  oldRoute: IndexedRoute,
  newRoute: SampledRoute,
): RouteWeather {
  const oldPointsByKey = groupBy(oldRoute.points, getCoordinateKey);

  function listRecords(point: BubblePoint): ForecastRecord[] {
    const oldM = findSharedDistanceM(
      newRoute,
      point.distanceFromStartM,
      oldRoute,
    );
    if (oldM === undefined) {
      return [];
    }
    // A point just before an old point replaces it.
    const oldPoint = findPointAtDistance(
      oldRoute.points,
      oldM + MATCH_RADIUS_M,
    );
    // Each pass of a coordinate holds the hours around its own ETA.
    return oldPointsByKey[getCoordinateKey(oldPoint)].flatMap(
      ({ index }) => weather.forecasts[index].records,
    );
  }

  const alerts = weather.alerts.crossings.map(({ alert }) => alert);
  return {
    points: newRoute.points,
    forecasts: newRoute.points.map(point => ({
      records: mergeRecords(listRecords(point)),
      missingState: 'unavailable',
    })),
    alerts: { ...weather.alerts, crossings: findCrossings(newRoute, alerts) },
  };
}
