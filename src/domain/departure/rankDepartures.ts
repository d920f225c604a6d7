import { range, sortBy, uniqBy } from 'es-toolkit';
import type { RouteWeather } from '../forecast/routeWeather';
import { isAtLeast } from '../hazard/levels';
import type { VehicleType } from '../settings/types';
import {
  ceilTime,
  type EpochMs,
  floorTime,
  HOUR_MS,
  MINUTE_S,
} from '../time/units';
import { DIAL_STEP_MS, snapDeparture } from './dial';
import { type DepartureRating, rateDepartures } from './rateDepartures';
import { SCORE_PER_EXTRA_MINUTE } from './score';

export interface DepartureCandidate extends DepartureRating {
  /** Lower is better. */
  score: number;
}

/** Two dial values. Both are candidates. */
interface DepartureWindow {
  first: EpochMs;
  last: EpochMs;
}

/** Starts at `start`, or at `now` if that is later, and stays within the dial's range. */
export function getDepartureWindow(
  start: EpochMs,
  windowMs: number,
  now: EpochMs,
): DepartureWindow {
  const first = snapDeparture(
    ceilTime(Math.max(start, now), DIAL_STEP_MS),
    now,
  );
  return { first, last: snapDeparture(first + windowMs, now) };
}

/** True when an alert between two bubbles is worse than every bubble. It adds no score. */
function hasUnscoredAlert(candidate: DepartureCandidate): boolean {
  return (
    candidate.displayLevel !== 'unknown' &&
    !isAtLeast(candidate.worstBubbleLevel, candidate.displayLevel)
  );
}

/** Each dial value of the window, best first. Missing data ranks last, and the earliest departure wins a tie. */
export function rankDepartures(
  weather: RouteWeather,
  { first, last }: DepartureWindow,
  vehicleType: VehicleType,
): DepartureCandidate[] {
  const departures = range(first, last + DIAL_STEP_MS, DIAL_STEP_MS);
  const ratings = rateDepartures(weather, departures, vehicleType);
  const shortestS = Math.min(...ratings.map(rating => rating.durationS));
  const candidates = ratings.map(rating => {
    const extraMinutes = (rating.durationS - shortestS) / MINUTE_S;
    const score = rating.hazardScore + SCORE_PER_EXTRA_MINUTE * extraMinutes;
    return { ...rating, score };
  });
  return sortBy(candidates, [
    'incompleteBubbleCount',
    'score',
    hasUnscoredAlert,
    'departure',
  ]);
}

/** Keeps the order of `ranking`. Hours are counted in the zone with `utcOffsetMs`. */
export function selectBestPerHour(
  ranking: DepartureCandidate[],
  utcOffsetMs: number,
): DepartureCandidate[] {
  return uniqBy(ranking, ({ departure }) =>
    floorTime(departure + utcOffsetMs, HOUR_MS),
  );
}
