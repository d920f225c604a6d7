import simplify from 'simplify-js';
import { unwrapLongitude } from './measure';
import type { LatLng } from './types';

interface PlanarVertex {
  x: number;
  y: number;
  vertex: LatLng;
}

/**
 * Returns a subset of the vertices of `line`, including both ends, that stays
 * within twice `toleranceDeg` of it. A ring smaller than `toleranceDeg`
 * collapses to its two ends.
 */
export function simplifyLine(line: LatLng[], toleranceDeg: number): LatLng[] {
  const planarLine: PlanarVertex[] = [];
  let lon = 0;
  for (const vertex of line) {
    lon = unwrapLongitude(vertex.lon, lon);
    planarLine.push({ x: lon, y: vertex.lat, vertex });
  }
  // simplify-js returns the objects that it was given.
  const simplifiedLine = simplify(planarLine, toleranceDeg) as PlanarVertex[];
  return simplifiedLine.map(({ vertex }) => vertex);
}
