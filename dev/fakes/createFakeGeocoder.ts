import { minBy } from 'es-toolkit';
import { getDistanceM } from '../../src/domain/geo/measure';
import type { LatLng } from '../../src/domain/geo/types';
import type { Place } from '../../src/domain/route/types';
import type { PlaceQuery } from '../../src/services/geocoder/Geocoder';
import { createFakeEndpoint } from './createFakeEndpoint';
import type { FakeNetwork } from './createFakeNetwork';
import { PLACES } from './places';

const MAX_RESULT_COUNT = 6;

export function createFakeGeocoder(network: FakeNetwork) {
  const endpoint = createFakeEndpoint<PlaceQuery | LatLng>(network);
  let places: Place[] = Object.values(PLACES);

  function findByPrefix(text: string): Place[] {
    const prefix = text.trim().toLowerCase();
    return places
      .filter(place => place.label.toLowerCase().startsWith(prefix))
      .slice(0, MAX_RESULT_COUNT);
  }

  return {
    ...endpoint.controls,
    searchPlaces: (query: PlaceQuery) =>
      endpoint.handleRequest(
        query,
        () => findByPrefix(query.text),
        query.signal,
      ),
    findNearestTown: (point: LatLng) =>
      endpoint.handleRequest(
        point,
        () => minBy(places, place => getDistanceM(place, point)) ?? null,
      ),
    /** Search results keep the order of `newPlaces`. */
    setPlaces(newPlaces: Place[]) {
      places = newPlaces;
    },
  };
}
