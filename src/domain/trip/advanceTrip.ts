import { difference } from 'es-toolkit';
import type { RouteWeather } from '../forecast/routeWeather';
import type { Position } from '../geo/types';
import { getRouteLengthM } from '../route/measurePath';
import { getTravelTimeS } from '../route/schedule';
import type { VehicleType } from '../settings/types';
import {
  DAY_MS,
  type EpochMs,
  MINUTE_MS,
  MINUTE_S,
  SECOND_MS,
} from '../time/units';
import { listFaults, type TripFault } from './faults';
import type { IndexedRoute } from './matchPosition';
import { type NotifiedHazard, recordDueHazards } from './notifiedHazards';
import {
  getLiveDeparture,
  getProgressOffsetS,
  getStopVisit,
  hasArrived,
  listRemainingStops,
} from './progress';
import { listDueHazards, selectNextHazard } from './sections';
import {
  applyPosition,
  createTracking,
  getGpsState,
  isOffRoute,
  type LocationAccess,
  type Tracking,
} from './tracking';
import { computeTripForecast, type TripForecast } from './tripForecast';
import type { ActiveTrip, HazardAhead, Trip } from './types';

/** ETAs that are off by more than this are recomputed before the next minute. */
const MAX_ETA_DRIFT_MS = 5 * MINUTE_MS;
/** Outlasts a trucker's 34-hour rest. A trip without progress for this long is abandoned. */
const IDLE_TIMEOUT_MS = 2 * DAY_MS;
/** More than position noise and the drive around a car park. */
const MIN_APPROACH_M = 1000;

export interface TripEngineState {
  trip: Trip;
  route: IndexedRoute;
  tracking: Tracking;
  /** Null until the first step on `route`. */
  forecast: TripForecast | null;
  notifiedHazards: NotifiedHazard[];
  notifiedFaults: TripFault[];
}

interface TripInput {
  now: EpochMs;
  /** Null on a clock tick. */
  position: Position | null;
  locationAccess: LocationAccess;
  /** The last known weather, expired or not. A new object recomputes the forecast. */
  weather: RouteWeather;
  vehicleType: VehicleType;
  leadMinutes: number;
}

export interface TripStep {
  state: TripEngineState;
  activeTrip: ActiveTrip;
  /** In driving order. They share one notification. */
  newHazards: HazardAhead[];
  newFaults: TripFault[];
  hasArrived: boolean;
  isAbandoned: boolean;
}

function updateTracking(
  { route, tracking }: TripEngineState,
  { now, position, locationAccess }: TripInput,
): Tracking {
  if (locationAccess !== 'granted') {
    return createTracking(tracking.progress, now, tracking.closestApproach);
  }
  return position ? applyPosition(route, tracking, position, now) : tracking;
}

function updateClosestApproach(
  route: IndexedRoute,
  tracking: Tracking,
  now: EpochMs,
): Tracking {
  const remainingM = getRouteLengthM(route) - tracking.progress.distanceM;
  return remainingM <= tracking.closestApproach.remainingM - MIN_APPROACH_M
    ? { ...tracking, closestApproach: { remainingM, time: now } }
    : tracking;
}

function updateForecast(
  { route, forecast }: TripEngineState,
  { weather, vehicleType, now }: TripInput,
  progressM: number,
  departure: EpochMs,
): TripForecast {
  const isCurrent =
    forecast?.input.weather === weather &&
    forecast.input.vehicleType === vehicleType &&
    Math.abs(forecast.input.departure - departure) <= MAX_ETA_DRIFT_MS;
  const input = { weather, departure, vehicleType, now };
  return isCurrent ? forecast : computeTripForecast(route, progressM, input);
}

/** Applies one position or clock tick, and returns the warnings that became due. */
export function advanceTrip(
  previous: TripEngineState,
  input: TripInput,
): TripStep {
  const { trip, route } = previous;
  const { now, locationAccess } = input;
  const tracking = updateClosestApproach(
    route,
    updateTracking(previous, input),
    now,
  );
  const { progress } = tracking;
  const offsetS = getProgressOffsetS(route, progress, now);
  const departure = getLiveDeparture(route, progress, now);
  const forecast = updateForecast(
    previous,
    input,
    progress.distanceM,
    departure,
  );

  const location = { distanceM: progress.distanceM, offsetS };
  const leadS = input.leadMinutes * MINUTE_S;
  const remainingS = Math.max(getTravelTimeS(route.points) - offsetS, 0);
  const visit = getStopVisit(route, progress, now);
  const activeTrip: ActiveTrip = {
    trip,
    route,
    forecast: forecast.live,
    dataStateAhead: forecast.dataStateAhead,
    updatedAt: now,
    position: tracking.position,
    gpsState: getGpsState(tracking, locationAccess, now),
    isOffRoute: isOffRoute(tracking, now),
    progressM: progress.distanceM,
    remainingM: getRouteLengthM(route) - progress.distanceM,
    remainingS,
    arrival: now + remainingS * SECOND_MS,
    nextHazard:
      selectNextHazard(forecast.warningSections, location, leadS) ??
      selectNextHazard(forecast.advisorySections, location, leadS),
    nextStop: listRemainingStops(route, progress)[0] ?? null,
    dwell:
      visit && visit.elapsedS < visit.stop.dwellS
        ? { stop: visit.stop, remainingS: visit.stop.dwellS - visit.elapsedS }
        : null,
  };

  const isLocated = activeTrip.gpsState === 'ok' && progress.matchedAt !== null;
  const { notifiedHazards, newHazards } = recordDueHazards(
    previous.notifiedHazards,
    isLocated ? listDueHazards(forecast.warningSections, location, leadS) : [],
    progress.distanceM,
    now,
  );
  const notifiedFaults =
    locationAccess === 'granted'
      ? listFaults(activeTrip, tracking, previous.notifiedFaults)
      : previous.notifiedFaults;
  return {
    state: { trip, route, tracking, forecast, notifiedHazards, notifiedFaults },
    activeTrip,
    newHazards,
    newFaults: difference(notifiedFaults, previous.notifiedFaults),
    hasArrived: hasArrived(route, progress),
    isAbandoned: now - tracking.closestApproach.time >= IDLE_TIMEOUT_MS,
  };
}
