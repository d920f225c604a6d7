import { sumBy } from 'es-toolkit';
import {
  findFractionalIndex,
  getRouteLengthM,
  interpolateTotal,
} from '../route/measurePath';
import type { SampledRoute, Stop } from '../route/types';
import { type EpochMs, SECOND_MS } from '../time/units';

const ARRIVAL_RADIUS_M = 100;

export interface TripProgress {
  /** From the origin. Exactly a stop's distance while the driver is at that stop. */
  distanceM: number;
  /** The time of the last position that matched the route. */
  matchedAt: EpochMs | null;
  /** Set while the driver is at a stop. */
  stopReachedAt: EpochMs | null;
}

export const INITIAL_PROGRESS: TripProgress = {
  distanceM: 0,
  matchedAt: null,
  stopReachedAt: null,
};

interface RouteStop {
  stop: Stop;
  distanceM: number;
}

export function listRouteStops(route: SampledRoute): RouteStop[] {
  return route.itinerary.stops.map((stop, index) => ({
    stop,
    distanceM: route.cumulativeDistancesM[route.path.legEndIndexes[index]],
  }));
}

export function listRemainingStops(
  route: SampledRoute,
  progress: TripProgress,
): Stop[] {
  return listRouteStops(route)
    .filter(({ distanceM }) => distanceM > progress.distanceM)
    .map(({ stop }) => stop);
}

/** The stop at which the driver is, with the seconds of its dwell that have passed. */
export function getStopVisit(
  route: SampledRoute,
  progress: TripProgress,
  now: EpochMs,
): { stop: Stop; elapsedS: number } | null {
  const stop = listRouteStops(route).find(
    ({ distanceM }) => distanceM === progress.distanceM,
  )?.stop;
  if (!stop || progress.stopReachedAt === null) {
    return null;
  }
  const elapsedS = (now - progress.stopReachedAt) / SECOND_MS;
  return { stop, elapsedS: Math.min(elapsedS, stop.dwellS) };
}

/** The most time that the driver gains by leaving one stop early, or by passing it. */
export function getLongestRemainingDwellS(
  route: SampledRoute,
  progress: TripProgress,
  now: EpochMs,
): number {
  const visit = getStopVisit(route, progress, now);
  return Math.max(
    visit ? visit.stop.dwellS - visit.elapsedS : 0,
    ...listRemainingStops(route, progress).map(({ dwellS }) => dwellS),
  );
}

/** Routed time from the origin to `distanceM`, with the dwell of the stops before it. */
export function getRoutedOffsetS(
  route: SampledRoute,
  distanceM: number,
): number {
  const location = findFractionalIndex(route.cumulativeDistancesM, distanceM);
  const dwellS = sumBy(listRouteStops(route), routeStop =>
    routeStop.distanceM < distanceM ? routeStop.stop.dwellS : 0,
  );
  return interpolateTotal(route.cumulativeDurationsS, location) + dwellS;
}

/** The driver's offset, as in `BubblePoint.offsetS`. It grows during a stop's dwell. */
export function getProgressOffsetS(
  route: SampledRoute,
  progress: TripProgress,
  now: EpochMs,
): number {
  return (
    getRoutedOffsetS(route, progress.distanceM) +
    (getStopVisit(route, progress, now)?.elapsedS ?? 0)
  );
}

/** The departure that would have put the driver at `progress` now. It gives live ETAs. */
export function getLiveDeparture(
  route: SampledRoute,
  progress: TripProgress,
  now: EpochMs,
): EpochMs {
  return now - getProgressOffsetS(route, progress, now) * SECOND_MS;
}

export function hasArrived(
  route: SampledRoute,
  progress: TripProgress,
): boolean {
  return (
    progress.matchedAt !== null &&
    getRouteLengthM(route) - progress.distanceM <= ARRIVAL_RADIUS_M
  );
}
