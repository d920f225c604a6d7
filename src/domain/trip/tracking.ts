import { getDistanceM } from '../geo/measure';
import { isMoving } from '../geo/position';
import type { Position } from '../geo/types';
import { type EpochMs, MINUTE_MS, SECOND_MS } from '../time/units';
import type { IndexedRoute } from './matchPosition';
import { matchProgress, type TripProgress } from './progress';
import type { GpsState } from './types';

const MAX_ACCURACY_M = 150;
const GPS_TIMEOUT_MS = 2 * MINUTE_MS;
const OFF_ROUTE_DELAY_MS = 30 * SECOND_MS;

/** `pending` lasts while the permission prompts of a new trip are open. */
export type LocationAccess = 'pending' | 'granted' | 'denied';

/** Where the driver is, and how certain that is. */
export interface Tracking {
  progress: TripProgress;
  /** The last usable position. */
  position: Position | null;
  /** True when `position` is at rest, and no later reading contradicts that. */
  isParked: boolean;
  /** When the wait for the first position began. */
  startedAt: EpochMs;
  /** The time of the first of the consecutive positions that match no part of the route. */
  unmatchedSince: EpochMs | null;
}

export function createTracking(progress: TripProgress, now: EpochMs): Tracking {
  return {
    progress,
    position: null,
    isParked: false,
    startedAt: now,
    unmatchedSince: null,
  };
}

export function isOffRoute({ unmatchedSince }: Tracking, now: EpochMs) {
  return unmatchedSince !== null && now - unmatchedSince >= OFF_ROUTE_DELAY_MS;
}

export function getGpsState(
  { position, isParked, startedAt }: Tracking,
  locationAccess: LocationAccess,
  now: EpochMs,
): GpsState {
  if (locationAccess === 'denied') {
    return 'denied';
  }
  if (!position) {
    return now - startedAt >= GPS_TIMEOUT_MS ? 'lost' : 'searching';
  }
  // A phone that is not moving can stop reporting positions.

  return !isParked && now - position.time >= GPS_TIMEOUT_MS ? 'lost' : 'ok';
}

function isCurrent(tracking: Tracking, { time }: Position, now: EpochMs) {
  // The previous time lies in the future after the device's clock is set back.
  const previousTime = Math.min(tracking.position?.time ?? 0, now);
  return Math.abs(now - time) < GPS_TIMEOUT_MS && time >= previousTime;
}

/** A position that is inaccurate, stale or out of order does not move the progress. */
export function applyPosition(
  route: IndexedRoute,
  tracking: Tracking,
  position: Position,
  now: EpochMs,
): Tracking {
  if (!isCurrent(tracking, position, now)) {
    return tracking;
  }
  if (position.accuracyM > MAX_ACCURACY_M) {
    const hasMoved =
      tracking.position !== null &&
      getDistanceM(tracking.position, position) > 2 * position.accuracyM;
    return hasMoved ? { ...tracking, isParked: false } : tracking;
  }
  const allowsJump = tracking.position === null || isOffRoute(tracking, now);
  const progress = matchProgress(
    route,
    tracking.progress,
    position,
    allowsJump,
  );
  return {
    ...tracking,
    position,
    isParked: position.speedKmh !== null && !isMoving(position),
    progress: progress ?? tracking.progress,
    unmatchedSince: progress ? null : tracking.unmatchedSince ?? position.time,
  };
}
