import { minBy } from 'es-toolkit';
import { getDistanceM } from '../geo/measure';
import type { Position } from '../geo/types';
import { listWaypoints } from '../route/itinerary';
import { getPointAtDistance } from '../route/measurePath';
import { type EpochMs, SECOND_MS } from '../time/units';
import {
  type IndexedRoute,
  isAlongHeading,
  listMatches,
  MATCH_RADIUS_M,
  selectBestMatch,
} from './matchPosition';
import { listRouteStops, type TripProgress } from './progress';

/** Progress moves at most this far between two positions, plus the drive in between. */
const PROGRESS_TOLERANCE_M = 500;
const MAX_SPEED_M_PER_S = 60;
/** Below this speed a reported heading is noise. */
const MIN_HEADING_SPEED_KMH = 15;
/** A jump past a stop covers at most this multiple of the straight-line distance. */
const MAX_JUMP_RATIO = 3;
/** Along the route. Progress this near to a stop is at the stop. */
const STOP_RADIUS_M = 200;
/** A car park this near to the origin, a stop or the destination belongs to it. */
const PARKING_RADIUS_M = 500;
const MAX_PARKING_SPEED_KMH = 30;

interface MatchOptions {
  /** Without it, only the road that the driver can have reached is searched. */
  allowsJump: boolean;
  isParked: boolean;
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
  const straightM = getDistanceM(
    getPointAtDistance(route, distanceM),
    position,
  );
  // Time spent at the origin must not bring the end of a round trip within reach.
  const isAtOrigin = Math.max(distanceM, straightM) <= PARKING_RADIUS_M;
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
  if (reachableMatch || straightM <= MATCH_RADIUS_M) {
    return reachableMatch?.distanceM ?? distanceM;
  }
  if (!allowsJump) {
    return undefined;
  }
  // A driver who turns back near the origin of a round trip is not on its return leg.
  const nextStop = listRouteStops(route).find(
    stop => stop.distanceM > distanceM,
  );
  const maxJumpM = Math.max(
    nextStop?.distanceM ?? Infinity,
    distanceM + straightM * MAX_JUMP_RATIO,
  );
  return selectBestMatch(
    matches.filter(match => match.distanceM <= maxJumpM),
    distanceM,
  )?.distanceM;
}

/** The distance of the waypoint near `progressM` in whose car park `position` lies. */
function findParkingDistanceM(
  route: IndexedRoute,
  progressM: number,
  position: Position,
): number | undefined {
  const places = listWaypoints(route.itinerary);
  const waypoints = [0, ...route.path.legEndIndexes]
    .map((vertexIndex, index) => ({
      distanceM: route.cumulativeDistancesM[vertexIndex],
      // The router moves each place onto the nearest road.
      straightM: Math.min(
        getDistanceM(places[index], position),
        getDistanceM(route.path.geometry[vertexIndex], position),
      ),
    }))
    .filter(
      ({ distanceM, straightM }) =>
        Math.max(Math.abs(distanceM - progressM), straightM) <=
        PARKING_RADIUS_M,
    );
  return minBy(waypoints, ({ straightM }) => straightM)?.distanceM;
}

function moveProgress(
  route: IndexedRoute,
  previous: TripProgress,
  matchedM: number,
  matchedAt: EpochMs,
): TripProgress {
  const stopM = listRouteStops(route).find(
    ({ distanceM }) => Math.abs(distanceM - matchedM) <= STOP_RADIUS_M,
  )?.distanceM;
  if (stopM === undefined) {
    return { distanceM: matchedM, matchedAt, stopReachedAt: null };
  }
  const earlierReachedAt =
    stopM === previous.distanceM ? previous.stopReachedAt : null;
  return {
    distanceM: stopM,
    matchedAt,
    stopReachedAt: earlierReachedAt ?? matchedAt,
  };
}

/** Returns the progress at `position`, or null when it is beside the route or heads against it. */
export function matchProgress(
  route: IndexedRoute,
  progress: TripProgress,
  position: Position,
  { allowsJump, isParked }: MatchOptions,
): TripProgress | null {
  const roadM = findMatchedDistanceM(route, progress, position, allowsJump);
  const isSlow = (position.speedKmh ?? 0) <= MAX_PARKING_SPEED_KMH;
  const parkingM =
    isParked || (roadM === undefined && isSlow)
      ? findParkingDistanceM(route, roadM ?? progress.distanceM, position)
      : undefined;
  const matchedM = parkingM ?? roadM;
  return matchedM === undefined
    ? null
    : moveProgress(route, progress, matchedM, position.time);
}
