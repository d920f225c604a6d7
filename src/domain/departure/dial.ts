import { clamp } from 'es-toolkit';
import type { Route } from '../route/types';
import {
  ceilTime,
  DAY_MS,
  type EpochMs,
  floorTime,
  MINUTE_MS,
} from '../time/units';

export const DIAL_STEP_MS = 15 * MINUTE_MS;
/** The dial reaches this far before and after now. */
export const DIAL_RANGE_MS = 7 * DAY_MS;

/** Returns the dial value nearest to `time`. */
export function snapDeparture(time: EpochMs, now: EpochMs): EpochMs {
  return clamp(
    Math.round(time / DIAL_STEP_MS) * DIAL_STEP_MS,
    ceilTime(now - DIAL_RANGE_MS, DIAL_STEP_MS),
    floorTime(now + DIAL_RANGE_MS, DIAL_STEP_MS),
  );
}

/** The saved departure while it is in the future, else now. */
export function getNextDeparture(
  route: Pick<Route, 'lastDeparture'>,
  now: EpochMs,
): EpochMs {
  return Math.max(route.lastDeparture, now);
}
