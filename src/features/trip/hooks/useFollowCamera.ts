import { clamp } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { getBearingDeg } from '../../../domain/geo/measure';
import type { LatLng } from '../../../domain/geo/types';
import { getPointAtDistance } from '../../../domain/route/measurePath';
import { SECOND_MS } from '../../../domain/time/units';
import type { ActiveTrip } from '../../../domain/trip/types';
import type { MapCamera, MapPadding } from '../../../services/map/MapRenderer';

/** Shows about an hour of road. */
const BASE_ZOOM = 8.2;
/** Each halving of the remaining distance below this adds one zoom level. */
const ZOOM_IN_DISTANCE_M = 50_000;
const MAX_ADDED_ZOOM = 3;
/** The time between two positions, so that one movement runs into the next. */
const MOVE_DURATION_MS = SECOND_MS;
const PITCH_DEG = 45;
/** The camera faces the route this far ahead, so that bends do not swing the map. */
const LOOK_AHEAD_M = 40_000;
/** About a point on screen at `BASE_ZOOM`. A smaller move would only cost battery. */
const CENTER_STEP_DEG = 0.002;
const BEARING_STEP_DEG = 3;

export interface FollowView {
  center: LatLng;
  zoom: number;
  bearingDeg: number;
  pitchDeg: number;
}

const roundToStep = (value: number, step: number) =>
  Math.round(value / step) * step;

function getBearingAheadDeg(trip: ActiveTrip): number {
  const { route, progressM, position } = trip;
  if (trip.isOffRoute && position && position.headingDeg !== null) {
    return position.headingDeg;
  }
  // Past a stop the route can turn back, so the look-ahead ends there.
  const legEndM =
    route.path.legEndIndexes
      .map(index => route.cumulativeDistancesM[index])
      .find(distanceM => distanceM > progressM) ?? progressM;
  return getBearingDeg(
    getPointAtDistance(route, progressM),
    getPointAtDistance(route, Math.min(progressM + LOOK_AHEAD_M, legEndM)),
  );
}

/** A camera that follows the driver until a gesture moves the map. `padding` must be memoized. */
export function useFollowCamera(trip: ActiveTrip, padding: MapPadding) {
  const driver =
    trip.position ?? getPointAtDistance(trip.route, trip.progressM);
  const addedZoom = clamp(
    Math.floor(Math.log2(ZOOM_IN_DISTANCE_M / trip.remainingM)),
    0,
    MAX_ADDED_ZOOM,
  );
  const stepDeg = CENTER_STEP_DEG / 2 ** addedZoom;
  const lat = roundToStep(driver.lat, stepDeg);
  const lon = roundToStep(driver.lon, stepDeg);
  const bearingDeg = roundToStep(getBearingAheadDeg(trip), BEARING_STEP_DEG);
  const view = useMemo(
    (): FollowView => ({
      center: { lat, lon },
      zoom: BASE_ZOOM + addedZoom,
      bearingDeg,
      pitchDeg: PITCH_DEG,
    }),
    [lat, lon, addedZoom, bearingDeg],
  );

  const [heldCamera, setHeldCamera] = useState<MapCamera | null>(null);
  const camera = useMemo(
    () => heldCamera ?? { ...view, padding, durationMs: MOVE_DURATION_MS },
    [heldCamera, view, padding],
  );
  return {
    camera,
    view,
    isFollowing: heldCamera === null,
    stopFollowing: () => setHeldCamera(camera),
    startFollowing: () => setHeldCamera(null),
  };
}
