import { getDistanceM } from '../geo/measure';
import type { LatLng } from '../geo/types';
import { HOUR_S, MINUTE_S } from '../time/units';
import type { Itinerary, Place } from './types';

export const MAX_STOP_COUNT = 10;
export const MIN_DWELL_S = 10 * MINUTE_S;
export const MAX_DWELL_S = 12 * HOUR_S;
export const MAX_ROUTE_NAME_LENGTH = 80;

const IDENTICAL_PLACE_RADIUS_M = 50;

/** The origin, each stop and the destination, in driving order. */
export function listWaypoints(itinerary: Itinerary): Place[] {
  return [itinerary.origin, ...itinerary.stops, itinerary.destination];
}

export function arePlacesIdentical(first: LatLng, second: LatLng): boolean {
  return getDistanceM(first, second) < IDENTICAL_PLACE_RADIUS_M;
}

/** Returns "Denver" for "Denver, Colorado, United States". */
export function getPlaceName(label: string): string {
  return label.split(',')[0];
}
