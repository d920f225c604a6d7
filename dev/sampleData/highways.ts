import { keyBy } from 'es-toolkit';
import { getDistanceM } from '../../src/domain/geo/measure';
import type { LatLng } from '../../src/domain/geo/types';
import usHighways from './usHighways.json';

const VERTEX_SPACING_M = 2500;
/** The length of a curve's tangents, as a fraction of its chord. */
const TANGENT_RATIO = 0.3;

export const SAMPLE_DATA_ATTRIBUTION = usHighways.attribution;

/** Most populous first. */
export const TOWNS = [...usHighways.towns].sort(
  (first, second) => second.population - first.population,
);

function getUnitDirection(from: LatLng, to: LatLng): LatLng {
  const length = Math.hypot(to.lat - from.lat, to.lon - from.lon);
  return {
    lat: (to.lat - from.lat) / length,
    lon: (to.lon - from.lon) / length,
  };
}

/** A cubic Bézier curve from `points[index]` to the next point, tangent to its neighbours. */
function buildCurve(points: LatLng[], index: number): LatLng[] {
  const start = points[index];
  const end = points[index + 1];
  const startDirection = getUnitDirection(points[index - 1] ?? start, end);
  const endDirection = getUnitDirection(start, points[index + 2] ?? end);
  const tangentDeg =
    TANGENT_RATIO * Math.hypot(end.lat - start.lat, end.lon - start.lon);
  const getCoordinate = (axis: keyof LatLng, t: number) =>
    (1 - t) ** 3 * start[axis] +
    3 * (1 - t) ** 2 * t * (start[axis] + startDirection[axis] * tangentDeg) +
    3 * (1 - t) * t ** 2 * (end[axis] - endDirection[axis] * tangentDeg) +
    t ** 3 * end[axis];
  const segmentCount = Math.ceil(getDistanceM(start, end) / VERTEX_SPACING_M);
  return Array.from({ length: segmentCount + 1 }, (_, step) => ({
    lat: getCoordinate('lat', step / segmentCount),
    lon: getCoordinate('lon', step / segmentCount),
  }));
}

const townsByLabel = keyBy(TOWNS, town => town.label);

export const HIGHWAYS = usHighways.highways.map(({ ref, points }) => {
  const coordinates = points.map(point =>
    typeof point === 'string' ? townsByLabel[point] : point,
  );
  return {
    ref,
    isInterstate: ref.startsWith('I-'),
    /** One line for each pair of consecutive points. */
    sections: coordinates
      .slice(1)
      .map((_, index) => buildCurve(coordinates, index)),
  };
});
