import { isMoving } from '../geo/position';
import { MINUTE_MS } from '../time/units';
import type { Tracking } from './tracking';
import type { ActiveTrip } from './types';

/** A re-route normally ends the off-route state well before this. */
const OFF_ROUTE_WARNING_DELAY_MS = 2 * MINUTE_MS;
/** A new route starts at the driver, so only progress on it shows that it is followed. */
const MIN_FOLLOWED_DISTANCE_M = 10_000;

/** Reasons why warnings cannot be relied on. Each is announced once while it lasts. */
export const TRIP_FAULTS = [
  'gpsLost',
  'weatherUnavailable',
  'offRoute',
] as const;

export type TripFault = (typeof TRIP_FAULTS)[number];

/** A fault stays announced until its recovery is certain, also across a relaunch. */
export function listFaults(
  { gpsState, dataStateAhead, updatedAt, progressM }: ActiveTrip,
  { position, unmatchedSince }: Tracking,
  notifiedFaults: TripFault[],
): TripFault[] {
  const isPresent: Record<TripFault, boolean> = {
    gpsLost: gpsState === 'lost',
    weatherUnavailable: dataStateAhead === 'unavailable',
    offRoute:
      gpsState === 'ok' &&
      position !== null &&
      isMoving(position) &&
      updatedAt - (unmatchedSince ?? updatedAt) >= OFF_ROUTE_WARNING_DELAY_MS,
  };
  const isResolved: Record<TripFault, boolean> = {
    gpsLost: gpsState === 'ok',
    weatherUnavailable: dataStateAhead === 'ok',
    offRoute:
      position !== null &&
      unmatchedSince === null &&
      progressM >= MIN_FOLLOWED_DISTANCE_M,
  };
  return TRIP_FAULTS.filter(fault =>
    notifiedFaults.includes(fault) ? !isResolved[fault] : isPresent[fault],
  );
}
