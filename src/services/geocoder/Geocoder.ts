import type { LatLng } from '../../domain/geo/types';
import type { Place } from '../../domain/route/types';

export interface PlaceQuery {
  text: string;
  /** Results near this point rank higher. */
  bias: LatLng | null;
  signal?: AbortSignal;
}

export interface Geocoder {
  searchPlaces(query: PlaceQuery): Promise<Place[]>;
  findNearestTown(point: LatLng): Promise<Place | null>;
}
