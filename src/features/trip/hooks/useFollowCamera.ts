import { useMemo, useState } from 'react';
import { getBearingDeg } from '../../../domain/geo/measure';
import { getPointAtDistance } from '../../../domain/route/measurePath';
import type { ActiveTrip } from '../../../domain/trip/types';
import type { MapCamera, MapPadding } from '../../../services/map/MapRenderer';
import { durationsMs } from '../../../shared/theme';

/** Shows about an hour of road. */
const ZOOM = 8.2;
const PITCH_DEG = 45;
/** The camera faces the route this far ahead, so that bends do not swing the map. */
const LOOK_AHEAD_M = 40_000;
/** About a point on screen. A smaller move would only cost battery. */
const CENTER_STEP_DEG = 0.002;
const BEARING_STEP_DEG = 3;

const roundToStep = (value: number, step: number) =>
  Math.round(value / step) * step;

function getBearingAheadDeg(trip: ActiveTrip): number {
  const { route, progressM, position } = trip;
  if (trip.isOffRoute && position?.headingDeg) {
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
  const lat = roundToStep(driver.lat, CENTER_STEP_DEG);
  const lon = roundToStep(driver.lon, CENTER_STEP_DEG);
  const bearingDeg = roundToStep(getBearingAheadDeg(trip), BEARING_STEP_DEG);
  const center = useMemo(() => ({ lat, lon }), [lat, lon]);
  const followCamera = useMemo(
    (): MapCamera => ({
      center,
      zoom: ZOOM,
      bearingDeg,
      pitchDeg: PITCH_DEG,
      padding,
      durationMs: durationsMs.camera,
    }),
    [center, bearingDeg, padding],
  );

  const [heldCamera, setHeldCamera] = useState<MapCamera | null>(null);
  const camera = useMemo(
    // A copy, because a renderer applies a camera only when the object changes.
    () => heldCamera ?? { ...followCamera },
    [heldCamera, followCamera],
  );
  return {
    camera,
    center,
    isFollowing: heldCamera === null,
    stopFollowing: () => setHeldCamera(camera),
    startFollowing: () => setHeldCamera(null),
  };
}
