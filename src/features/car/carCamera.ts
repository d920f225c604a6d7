import { round } from 'es-toolkit';
import {
  interpolatePoint,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '../../domain/geo/measure';
import type { LatLng, Position } from '../../domain/geo/types';
import { getPointAtDistance } from '../../domain/route/measurePath';
import type { ActiveTrip } from '../../domain/trip/types';
import type { CarMapProps } from '../../services/car/CarDisplay';
import type { MapCamera } from '../../services/map/MapRenderer';
import { createRegionCamera } from '../../shared/map/cameras';

/** The ground distance across the shorter side of the display. */
const VIEW_SPAN_M = 130_000;
/** The map's centre lies halfway to the point this far ahead on the route. */
const LOOKAHEAD_M = 60_000;
const WORLD_SIZE_AT_ZOOM_0 = 512;
/** The platform's card covers up to this share of the width. */
const CARD_WIDTH_RATIO = 0.3;
/** About 1 km, so that most positions cause no camera move. */
const CENTER_DECIMAL_COUNT = 2;

/** The middle of the view that `createRegionCamera` shows without a centre. */
export const DEFAULT_CENTER: LatLng = { lat: 38, lon: -96 };

export function getMetersPerPoint({ width, height }: CarMapProps): number {
  return VIEW_SPAN_M / Math.max(1, Math.min(width, height));
}

/** Between the driver and the road ahead. Null without a position and a trip. */
export function getCarMapCenter(
  position: Position | null,
  trip: ActiveTrip | null,
): LatLng | null {
  let center: LatLng | null = position;
  if (trip && !(position && trip.isOffRoute)) {
    const { route, progressM, remainingM } = trip;
    center = interpolatePoint(
      getPointAtDistance(route, progressM),
      getPointAtDistance(route, progressM + Math.min(LOOKAHEAD_M, remainingM)),
      0.5,
    );
  }
  return (
    center && {
      lat: round(center.lat, CENTER_DECIMAL_COUNT),
      lon: round(center.lon, CENTER_DECIMAL_COUNT),
    }
  );
}

/** North is up, as on every radar picture. */
export function createCarCamera(
  center: LatLng | null,
  size: CarMapProps,
): MapCamera {
  const left = size.width * CARD_WIDTH_RATIO;
  const padding = { top: 0, right: 0, bottom: 0, left };
  const camera = createRegionCamera(center, padding);
  if (!center) {
    return camera;
  }
  const parallelM =
    360 * METERS_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE);
  const worldSize = parallelM / getMetersPerPoint(size);
  return { ...camera, zoom: Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0) };
}
