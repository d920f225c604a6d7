import { getDistanceM } from '../geo/measure';
import type { LatLng } from '../geo/types';
import type { Itinerary, Stop } from './types';

/** Gaps whose added distances differ by at most this are tied. */
const TIE_TOLERANCE_M = 100;

export type GetTravelDistanceM = (from: LatLng, to: LatLng) => number;

/** Returns the stops with `stop` in the gap that adds the least distance. A tie goes to the later gap. */
export function insertStop(
  { origin, destination, stops }: Itinerary,
  stop: Stop,
  getTravelDistanceM: GetTravelDistanceM = getDistanceM,
): Stop[] {
  const waypoints = [origin, ...stops, destination];
  const addedDistancesM = waypoints.slice(1).map((next, gapIndex) => {
    const previous = waypoints[gapIndex];
    return (
      getTravelDistanceM(previous, stop) +
      getTravelDistanceM(stop, next) -
      getTravelDistanceM(previous, next)
    );
  });
  const limitM = Math.min(...addedDistancesM) + TIE_TOLERANCE_M;
  const gapIndex = addedDistancesM
    .map(addedM => addedM <= limitM)
    .lastIndexOf(true);
  return [...stops.slice(0, gapIndex), stop, ...stops.slice(gapIndex)];
}

/** Inserts every stop anew, in its current order. */
export function orderStops(
  itinerary: Itinerary,
  getTravelDistanceM: GetTravelDistanceM = getDistanceM,
): Stop[] {
  return itinerary.stops.reduce<Stop[]>(
    (stops, stop) =>
      insertStop({ ...itinerary, stops }, stop, getTravelDistanceM),
    [],
  );
}

/**
 * Reads distances between `waypoints` from the router's `matrix`. A pair that
 * has no entry uses its great-circle distance.
 */
export function createMatrixLookup(
  waypoints: LatLng[],
  matrix: (number | null)[][],
): GetTravelDistanceM {
  return (from, to) =>
    matrix[waypoints.indexOf(from)]?.[waypoints.indexOf(to)] ??
    getDistanceM(from, to);
}
