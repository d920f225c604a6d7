import { useMemo } from 'react';
import type { Bubble } from '../../../domain/forecast/bubbles';
import {
  getBearingDeg,
  getDistanceM,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '../../../domain/geo/measure';
import { findPointAtDistance } from '../../../domain/route/schedule';
import type { ActiveTrip } from '../../../domain/trip/types';
import type { FollowView } from './useFollowCamera';

/** At the equator and at zoom 0, where the world is 512 points wide. */
const METERS_PER_POINT = (360 * METERS_PER_DEGREE) / 512;
/** From the map's camera to its centre, in heights of the map. */
const CAMERA_DISTANCE_RATIO = 1.5;
/** A pill stands on its point. */
const PILL_HEIGHT = 34;

/** The ground distance from the centre of the pitched map to `offset` points above it. */
function getGroundDistanceM(
  { center, zoom, pitchDeg }: FollowView,
  mapHeight: number,
  offset: number,
): number {
  const metersPerPoint =
    (METERS_PER_POINT * Math.cos(center.lat * RADIANS_PER_DEGREE)) / 2 ** zoom;
  const pitchRad = pitchDeg * RADIANS_PER_DEGREE;
  const slope = offset / (mapHeight * CAMERA_DISTANCE_RATIO);
  return (
    (offset * metersPerPoint) /
    (Math.cos(pitchRad) - slope * Math.sin(pitchRad))
  );
}

interface LabelArea {
  mapHeight: number;
  /** From the driver's marker up to the cards, in points. */
  roadHeight: number;
}

/** The bubbles ahead, without those whose pill the cards would cut. `view` is null after a gesture. */
export function useLabelledBubbles(
  { route, forecast, progressM }: ActiveTrip,
  view: FollowView | null,
  { mapHeight, roadHeight }: LabelArea,
): Bubble[] {
  const passedIndex = findPointAtDistance(route.points, progressM).index;
  return useMemo(() => {
    const bubbles = forecast.bubbles.slice(passedIndex + 1);
    if (!view) {
      return bubbles;
    }
    const maxM = getGroundDistanceM(view, mapHeight, roadHeight - PILL_HEIGHT);
    return bubbles.filter(bubble => {
      const angleDeg = getBearingDeg(view.center, bubble) - view.bearingDeg;
      const forwardM =
        getDistanceM(view.center, bubble) *
        Math.cos(angleDeg * RADIANS_PER_DEGREE);
      return forwardM <= maxM;
    });
  }, [forecast, passedIndex, view, mapHeight, roadHeight]);
}
