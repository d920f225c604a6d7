import { getDistanceM } from '../geo/measure';
import { isMoving } from '../geo/position';
import type { Position } from '../geo/types';
import { type EpochMs, MINUTE_MS, SECOND_MS } from '../time/units';
import type { IndexedRoute } from './matchPosition';
import { matchProgress } from './matchProgress';
import type { TripProgress } from './progress';
import type { GpsState } from './types';

const MAX_ACCURACY_M = 150;
const GPS_TIMEOUT_MS = 2 * MINUTE_MS;
const OFF_ROUTE_DELAY_MS = 30 * SECOND_MS;
/** Longer than a red light. */
const PARKED_DELAY_MS = 3 * MINUTE_MS;
const STANDSTILL_RADIUS_M = 50;

/** `pending` lasts while the permission prompts of a new trip are open. */
export type LocationAccess = 'pending' | 'granted' | 'denied';

/** The shortest remaining distance of a trip so far, and when it was reached. */
interface ClosestApproach {
  remainingM: number;
  time: EpochMs;
}

/** Where the driver is, and how certain that is. */
export interface Tracking {
  progress: TripProgress;
  /** The last usable position. */
  position: Position | null;
  /** The first position of the current standstill. Null while moving. */
  standstill: Position | null;
  /** True when the standstill has lasted `PARKED_DELAY_MS`, or since the first position. */
  isParked: boolean;
  closestApproach: ClosestApproach;
  /** When the wait for the first position began. */
  startedAt: EpochMs;
  /** The time of the first of the consecutive positions that match no part of the route. */
  unmatchedSince: EpochMs | null;
}

export function createTracking(
  progress: TripProgress,
  now: EpochMs,
  closestApproach: ClosestApproach = { remainingM: Infinity, time: now },
): Tracking {
  return {
    progress,
    position: null,
    standstill: null,
    isParked: false,
    closestApproach,
    startedAt: now,
    unmatchedSince: null,
  };
}

export function isOffRoute({ unmatchedSince }: Tracking, now: EpochMs) {
  return unmatchedSince !== null && now - unmatchedSince >= OFF_ROUTE_DELAY_MS;
}

export function getGpsState(
  { progress, position, standstill, isParked, startedAt }: Tracking,
  locationAccess: LocationAccess,
  now: EpochMs,
): GpsState {
  if (locationAccess === 'denied') {
    return 'denied';
  }
  if (!position) {
    return now - startedAt >= GPS_TIMEOUT_MS ? 'lost' : 'searching';
  }
  // A parked phone can stop reporting positions.
  if (isParked || (standstill && progress.stopReachedAt !== null)) {
    return 'ok';
  }
  return now - position.time >= GPS_TIMEOUT_MS ? 'lost' : 'ok';
}

function isCurrent(tracking: Tracking, { time }: Position, now: EpochMs) {
  // The previous time lies in the future after the device's clock is set back.
  const previousTime = Math.min(tracking.position?.time ?? 0, now);
  return Math.abs(now - time) < GPS_TIMEOUT_MS && time >= previousTime;
}

function hasMovedFrom(earlier: Position, position: Position): boolean {
  const toleranceM = Math.max(2 * position.accuracyM, STANDSTILL_RADIUS_M);
  return getDistanceM(earlier, position) > toleranceM;
}

function updateStandstill(
  tracking: Tracking,
  position: Position,
): Pick<Tracking, 'standstill' | 'isParked'> {
  const { standstill } = tracking;
  if (isMoving(position)) {
    return { standstill: null, isParked: false };
  }
  if (!standstill || hasMovedFrom(standstill, position)) {
    const isFirstPosition = tracking.position === null;
    return {
      standstill: position,
      isParked: isFirstPosition && position.speedKmh !== null,
    };
  }
  return {
    standstill,
    isParked:
      tracking.isParked || position.time - standstill.time >= PARKED_DELAY_MS,
  };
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
    return tracking.standstill && hasMovedFrom(tracking.standstill, position)
      ? { ...tracking, standstill: null, isParked: false }
      : tracking;
  }
  const { standstill, isParked } = updateStandstill(tracking, position);
  const progress = matchProgress(route, tracking.progress, position, {
    allowsJump: tracking.position === null || isOffRoute(tracking, now),
    isParked,
  });
  return {
    ...tracking,
    position,
    standstill,
    isParked,
    progress: progress ?? tracking.progress,
    unmatchedSince: progress ? null : tracking.unmatchedSince ?? position.time,
  };
}
