import { sum } from 'es-toolkit';
import { getDistanceM, interpolatePoint } from '../../src/domain/geo/measure';
import type { LatLng } from '../../src/domain/geo/types';
import type { RoutePath } from '../../src/domain/route/types';
import { HOUR_S } from '../../src/domain/time/units';

const VERTEX_SPACING_M = 1000;

export function getDrivingTimeS(distanceM: number, speedKmh: number): number {
  return (distanceM / 1000 / speedKmh) * HOUR_S;
}

/** Straight lines between `waypoints` on "I-25", with a vertex about each km. */
export function buildStraightPath(
  waypoints: LatLng[],
  speedKmh = 100,
): RoutePath {
  const geometry = [{ lat: waypoints[0].lat, lon: waypoints[0].lon }];
  const legEndIndexes = waypoints.slice(1).map((end, legIndex) => {
    const start = waypoints[legIndex];
    const segmentCount = Math.round(
      getDistanceM(start, end) / VERTEX_SPACING_M,
    );
    for (let index = 1; index < segmentCount; index++) {
      geometry.push(interpolatePoint(start, end, index / segmentCount));
    }
    geometry.push({ lat: end.lat, lon: end.lon });
    return geometry.length - 1;
  });
  const segmentLengthsM = geometry
    .slice(1)
    .map((vertex, index) => getDistanceM(geometry[index], vertex));
  const distanceM = sum(segmentLengthsM);
  return {
    geometry,
    segmentDurationsS: segmentLengthsM.map(lengthM =>
      getDrivingTimeS(lengthM, speedKmh),
    ),
    legEndIndexes,
    roads: [{ startIndex: 0, name: 'I-25' }],
    distanceM: Math.round(distanceM),
    durationS: Math.round(getDrivingTimeS(distanceM, speedKmh)),
    ignoresVehicleLimits: false,
  };
}
