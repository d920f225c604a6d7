import type { ForecastNeed } from '../forecast/needs';
import {
  getEta,
  type RouteWeather,
  trimRouteWeather,
} from '../forecast/routeWeather';
import {
  type EpochMs,
  floorTime,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type TimeRange,
} from '../time/units';
import type { TripEngineState } from './advanceTrip';
import { getLiveDeparture, getLongestRemainingDwellS } from './progress';
import { listRemainingPoints } from './tripForecast';

export const TRIP_REFRESH_INTERVAL_MS = 10 * MINUTE_MS;
/** The road that is fetched at every refresh. */
const REFRESH_HORIZON_MS = 3 * HOUR_MS;
/** The road beyond is fetched at the first refresh past this age, so it never expires. */
const DISTANT_MAX_AGE_MS = 45 * MINUTE_MS;
/** The hours beside an ETA serve a driver who is early or late while offline. */
const ETA_MARGIN_MS = HOUR_MS;
const RETAINED_SPAN_MS = 7 * HOUR_MS;

/** From the live departure if the driver cuts a stop short, to that with each dwell as planned. */
function getDepartureRange(
  { route, tracking: { progress } }: TripEngineState,
  now: EpochMs,
): TimeRange {
  const end = getLiveDeparture(route, progress, now);
  const dwellS = getLongestRemainingDwellS(route, progress, now);
  return { start: end - dwellS * SECOND_MS, end };
}

/** Every need falls due at a refresh, so the points share their requests. */
export function listTripNeeds(
  state: TripEngineState,
  now: EpochMs,
): ForecastNeed[] {
  const { trip, route, tracking } = state;
  const departures = getDepartureRange(state, now);
  const refreshedAt =
    trip.startedAt + floorTime(now - trip.startedAt, TRIP_REFRESH_INTERVAL_MS);
  return listRemainingPoints(route.points, tracking.progress.distanceM).map(
    point => {
      const eta = getEta(point, departures.end);
      const earliestEta = Math.max(
        getEta(point, departures.start),
        Math.min(eta, now),
      );
      const isNear = eta - refreshedAt <= REFRESH_HORIZON_MS;
      const oldestFetchAt = refreshedAt - (isNear ? 0 : DISTANT_MAX_AGE_MS);
      return {
        point,
        range: { start: earliestEta - ETA_MARGIN_MS, end: eta + ETA_MARGIN_MS },
        // `maxAgeMs` is exclusive.
        maxAgeMs: now - oldestFetchAt + 1,
      };
    },
  );
}

/** Keeps the hours around each ETA, for storage and for use after they expire. */
export function trimTripWeather(
  weather: RouteWeather,
  state: TripEngineState,
  now: EpochMs,
): RouteWeather {
  const { start, end } = getDepartureRange(state, now);
  return trimRouteWeather(
    weather,
    start - ETA_MARGIN_MS,
    end - start + RETAINED_SPAN_MS,
  );
}
