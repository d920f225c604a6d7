import { getBounds } from '../../domain/geo/measure';
import type { Bounds, LatLng } from '../../domain/geo/types';
import type { SampledRoute } from '../../domain/route/types';
import type { MapCamera, MapPadding } from '../../services/map/MapRenderer';
import { durationsMs } from '../theme';
import { memoizeByObject } from './geoJson';

/** The contiguous United States: the view when neither a route nor a position is known. */
const DEFAULT_BOUNDS: Bounds = [-124, 26, -68, 49];
/** Shows about 300 km across a phone. */
const REGION_ZOOM = 6;

export const getRouteBounds = memoizeByObject((route: SampledRoute) =>
  getBounds(route.path.geometry),
);

export function createBoundsCamera(
  bounds: Bounds,
  padding: MapPadding,
): MapCamera {
  return { bounds, padding, durationMs: durationsMs.camera };
}

/** Looks straight down on the region around `center`, or on the default view without one. */
export function createRegionCamera(
  center: LatLng | null,
  padding: MapPadding,
): MapCamera {
  if (!center) {
    return createBoundsCamera(DEFAULT_BOUNDS, padding);
  }
  return {
    center: { lat: center.lat, lon: center.lon },
    zoom: REGION_ZOOM,
    bearingDeg: 0,
    pitchDeg: 0,
    padding,
    durationMs: durationsMs.camera,
  };
}
