import { sumBy } from 'es-toolkit';
import { getDistanceM } from '../geo/measure';
import type { Position } from '../geo/types';
import {
  findFractionalIndex,
  getPointAtDistance,
  getRouteLengthM,
  interpolateTotal,
} from '../route/measurePath';
import type { SampledRoute, Stop } from '../route/types';
import { type EpochMs, SECOND_MS } from '../time/units';
import {
  type IndexedRoute,
  isAlongHeading,
  listMatches,
  MATCH_RADIUS_M,
  selectBestMatch,
} from './matchPosition';

/** Progress moves at most this far between two positions, plus the drive in between. */
const PROGRESS_TOLERANCE_M = 500;
const MAX_SPEED_M_PER_S = 60;
/** Below this speed a reported heading is noise. */
const MIN_HEADING_SPEED_KMH = 15;
const STOP_RADIUS_M = 200;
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

function listRouteStops(route: SampledRoute): RouteStop[] {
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

function findMatchedDistanceM(
  route: IndexedRoute,
  { distanceM, matchedAt }: TripProgress,
  position: Position,
  allowsJump: boolean,
): number | undefined {
  const { headingDeg, speedKmh, time } = position;
  const hasHeading =
    headingDeg !== null && (speedKmh ?? 0) >= MIN_HEADING_SPEED_KMH;
  const matches = listMatches(route, position).filter(
    match => !hasHeading || isAlongHeading(match, headingDeg),
  );
  const isNearProgress =
    getDistanceM(getPointAtDistance(route, distanceM), position) <=
    MATCH_RADIUS_M;
  // Time spent at the origin must not bring the end of a round trip within reach.
  const isAtOrigin = isNearProgress && distanceM <= MATCH_RADIUS_M;
  const drivenS =
    matchedAt === null || isAtOrigin
      ? 0
      : Math.abs(time - matchedAt) / SECOND_MS;
  const minM = distanceM - PROGRESS_TOLERANCE_M;
  const maxM = distanceM + PROGRESS_TOLERANCE_M + drivenS * MAX_SPEED_M_PER_S;

  const reachableMatch = selectBestMatch(
    matches.filter(match => match.distanceM >= minM && match.distanceM <= maxM),
    distanceM,
  );
  if (reachableMatch || isNearProgress) {
    return reachableMatch?.distanceM ?? distanceM;
  }
  return allowsJump
    ? selectBestMatch(matches, distanceM)?.distanceM
    : undefined;
}

/**
 * Returns the progress at `position`, or null when it is beside the route or
 * heads against it. Without `allowsJump`, only the road that the driver can
 * have reached since `progress` is searched.
 */
export function matchProgress(
  route: IndexedRoute,
  progress: TripProgress,
  position: Position,
  allowsJump: boolean,
): TripProgress | null {
  const matchedM = findMatchedDistanceM(route, progress, position, allowsJump);
  if (matchedM === undefined) {
    return null;
  }
  const stopM = listRouteStops(route).find(
    ({ distanceM }) => Math.abs(distanceM - matchedM) <= STOP_RADIUS_M,
  )?.distanceM;
  if (stopM === undefined) {
    return {
      distanceM: matchedM,
      matchedAt: position.time,
      stopReachedAt: null,
    };
  }
  const earlierReachedAt =
    stopM === progress.distanceM ? progress.stopReachedAt : null;
  return {
    distanceM: stopM,
    matchedAt: position.time,
    stopReachedAt: earlierReachedAt ?? position.time,
  };
}
