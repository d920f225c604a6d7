import type { ForecastNeed } from '../forecast/needs';
import {
  getEta,
  type RouteWeather,
  trimRouteWeather,
} from '../forecast/routeWeather';
import { type EpochMs, floorTime, HOUR_MS, MINUTE_MS } from '../time/units';
import type { TripEngineState } from './advanceTrip';
import { getLiveDeparture } from './progress';
import { listRemainingPoints } from './tripForecast';

export const TRIP_REFRESH_INTERVAL_MS = 10 * MINUTE_MS;
/** The road that is fetched at every refresh. */
const REFRESH_HORIZON_MS = 3 * HOUR_MS;
/** The road beyond is fetched at the first refresh past this age, so it never expires. */
const DISTANT_MAX_AGE_MS = 45 * MINUTE_MS;
/** The hours beside an ETA serve a driver who is early or late while offline. */
const ETA_MARGIN_MS = HOUR_MS;
const RETAINED_SPAN_MS = 7 * HOUR_MS;

/** Every need falls due at a refresh, so the points share their requests. */
export function listTripNeeds(
  { trip, route, tracking: { progress } }: TripEngineState,
  now: EpochMs,
): ForecastNeed[] {
  const departure = getLiveDeparture(route, progress, now);
  const refreshedAt =
    trip.startedAt + floorTime(now - trip.startedAt, TRIP_REFRESH_INTERVAL_MS);
  return listRemainingPoints(route.points, progress.distanceM).map(point => {
    const eta = getEta(point, departure);
    const isNear = eta - refreshedAt <= REFRESH_HORIZON_MS;
    const oldestFetchAt = refreshedAt - (isNear ? 0 : DISTANT_MAX_AGE_MS);
    return {
      point,
      range: { start: eta - ETA_MARGIN_MS, end: eta + ETA_MARGIN_MS },
      // `maxAgeMs` is exclusive.
      maxAgeMs: now - oldestFetchAt + 1,
    };
  });
}

/** Keeps the hours around each ETA, for storage and for use after they expire. */
export function trimTripWeather(
  weather: RouteWeather,
  departure: EpochMs,
): RouteWeather {
  return trimRouteWeather(weather, departure - ETA_MARGIN_MS, RETAINED_SPAN_MS);
}
