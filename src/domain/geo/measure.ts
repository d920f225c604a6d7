import type { Bounds, LatLng } from './types';

const EARTH_RADIUS_M = 6_371_008.8;
export const KM_PER_MILE = 1.609344;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the equivalent angle in [-180, 180). */
export function wrapDegrees(degrees: number): number {
  return degrees >= -180 && degrees < 180
    ? degrees
    : degrees - 360 * Math.floor((degrees + 180) / 360);
}

/** Great-circle distance. */
export function getDistanceM(from: LatLng, to: LatLng): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    lonSine *
      lonSine *
      Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Bearing of a short chord, clockwise from north, in [0, 360). */
export function getBearingDeg(from: LatLng, to: LatLng): number {
  const meanLatRad = ((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE;
  const eastDeg = wrapDegrees(to.lon - from.lon) * Math.cos(meanLatRad);
  const bearingRad = Math.atan2(eastDeg, to.lat - from.lat);
  return (bearingRad / RADIANS_PER_DEGREE + 360) % 360;
}

/** Interpolates linearly, the short way around the antimeridian. */
export function interpolatePoint(
  from: LatLng,
  to: LatLng,
  fraction: number,
): LatLng {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapDegrees(from.lon + wrapDegrees(to.lon - from.lon) * fraction),
  };
}

/** Returns the longitude equivalent to `lon` that is nearest to `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}

/** The bounding box of a line or ring with at least one vertex. */
export function getBounds(line: LatLng[]): Bounds {
  let { lon: west, lat: south, lon: east, lat: north, lon } = line[0];
  for (const vertex of line) {
    lon = unwrapLongitude(vertex.lon, lon);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
    south = Math.min(south, vertex.lat);
    north = Math.max(north, vertex.lat);
  }
  const shiftDeg = west < -180 ? 360 : 0;
  return [west + shiftDeg, south, east + shiftDeg, north];
}

export function containsPoint(bounds: Bounds, point: LatLng): boolean {
  const [west, south, east, north] = bounds;
  const lon = unwrapLongitude(point.lon, (west + east) / 2);
  return lon >= west && lon <= east && point.lat >= south && point.lat <= north;
}

export function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  const shiftDeg = unwrapLongitude(second[0], first[0]) - second[0];
  return (
    first[0] <= second[2] + shiftDeg &&
    first[2] >= second[0] + shiftDeg &&
    first[1] <= second[3] &&
    first[3] >= second[1]
  );
}
