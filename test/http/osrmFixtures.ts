import polyline from '@mapbox/polyline';
import { sumBy, windowed } from 'es-toolkit';

/** A step along the equator, through the given longitudes. */
export function buildStep(longitudes: number[], fields: object = {}) {
  return {
    geometry: polyline.encode(
      longitudes.map(lon => [0, lon]),
      6,
    ),
    duration: 60,
    name: '',
    maneuver: { type: 'turn' },
    ...fields,
  };
}

/** A 1 km leg of `steps`, followed by an arrival step. */
export function buildLeg(
  steps: ReturnType<typeof buildStep>[],
  fields: object = {},
) {
  const [, endLon] = polyline.decode(steps.at(-1)!.geometry, 6).at(-1)!;
  const arrival = buildStep([endLon, endLon], {
    duration: 0,
    maneuver: { type: 'arrive' },
  });
  return {
    distance: 1000,
    duration: sumBy(steps, step => step.duration),
    steps: [...steps, arrival],
    ...fields,
  };
}

/** A route with one single-segment leg between consecutive `longitudes`. */
export function buildRoute(longitudes: number[], roadName = '') {
  return {
    legs: windowed(longitudes, 2).map(pair =>
      buildLeg([buildStep(pair, { name: roadName })]),
    ),
  };
}

export function buildWaypoints(longitudes: number[]) {
  return longitudes.map(lon => ({ lat: 0, lon }));
}
