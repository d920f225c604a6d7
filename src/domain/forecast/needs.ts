import { DIAL_RANGE_MS } from '../departure/dial';
import type { LatLng } from '../geo/types';
import { getTravelTimeS } from '../route/schedule';
import type { BubblePoint } from '../route/types';
import {
  ceilTime,
  DAY_MS,
  type EpochMs,
  floorTime,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type TimeRange,
} from '../time/units';
import { getEta } from './routeWeather';
import { MAX_FORECAST_AGE_MS } from './series';

/** A forecast in use is fetched again at this age, so that it never expires on screen. */
const REFRESH_AGE_MS = MAX_FORECAST_AGE_MS - 5 * MINUTE_MS;

/** The hours that must be loaded for a coordinate. */
export interface ForecastNeed {
  point: LatLng;
  range: TimeRange;
  /** An older record does not satisfy the need. */
  maxAgeMs: number;
}

export function listRangeNeeds(
  points: LatLng[],
  range: TimeRange,
): ForecastNeed[] {
  return points.map(point => ({ point, range, maxAgeMs: REFRESH_AGE_MS }));
}

/** The forward dial range plus the drive, and the past week when `departure` lies in it. */
export function listDialNeeds(
  points: BubblePoint[],
  departure: EpochMs,
  now: EpochMs,
): ForecastNeed[] {
  const currentHour = floorTime(now, HOUR_MS);
  const lastArrival =
    Math.max(now + DIAL_RANGE_MS, departure) +
    getTravelTimeS(points) * SECOND_MS;
  const firstDeparture =
    departure < currentHour
      ? Math.min(departure, currentHour - DIAL_RANGE_MS)
      : currentHour;
  // Whole days, so that a new stop or another dwell rarely needs a request.
  const end = ceilTime(lastArrival + HOUR_MS, DAY_MS);
  return points.map(point => {
    const start = firstDeparture + floorTime(point.offsetS * SECOND_MS, DAY_MS);
    return { point, range: { start, end }, maxAgeMs: REFRESH_AGE_MS };
  });
}

/** The hours that a departure from `departure` until `spanMs` later reads. */
export function listDepartureNeeds(
  points: BubblePoint[],
  departure: EpochMs,
  spanMs: number,
): ForecastNeed[] {
  return points.map(point => {
    const start = getEta(point, departure);
    const range = { start, end: start + spanMs };
    return { point, range, maxAgeMs: REFRESH_AGE_MS };
  });
}
