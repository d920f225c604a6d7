import { findLeaves, type Box, type LineIndex } from '../geo/lineIndex';

/** Keeps an intersection at a vertex that rounding moves off both of its segments. */
const FRACTION_TOLERANCE = 1e-9;

/**
 * Returns where `line` touches or crosses `ring`, as fractional vertex indexes
 * of `line`: 2.5 is halfway from vertex 2 to vertex 3. The result is unordered
 * and can hold duplicates.
 */
export function findIntersections(line: LineIndex, ring: LineIndex): number[] {
  const intersections: number[] = [];
  // Past the antimeridian, the line meets the ring at a multiple of 360°.
  const minShiftDeg = 360 * Math.ceil((line.root.west - ring.root.east) / 360);
  const maxShiftDeg = line.root.east - ring.root.west;
  for (let shiftDeg = minShiftDeg; shiftDeg <= maxShiftDeg; shiftDeg += 360) {
    for (const leaf of findLeaves(ring.root, shiftBox(line.root, -shiftDeg))) {
      if (findLeaves(line.root, shiftBox(leaf, shiftDeg)).length === 0) {
        continue;
      }
      for (let index = leaf.firstIndex; index < leaf.lastIndex; index++) {
        const edge = {
          fromLon: ring.lons[index] + shiftDeg,
          fromLat: ring.lats[index],
          toLon: ring.lons[index + 1] + shiftDeg,
          toLat: ring.lats[index + 1],
        };
        appendEdgeIntersections(line, edge, intersections);
      }
    }
  }
  return intersections;
}

function shiftBox({ west, south, east, north }: Box, shiftDeg: number): Box {
  return { west: west + shiftDeg, south, east: east + shiftDeg, north };
}

interface Edge {
  fromLon: number;
  fromLat: number;
  toLon: number;
  toLat: number;
}

function appendEdgeIntersections(
  { lons, lats, root }: LineIndex,
  { fromLon, fromLat, toLon, toLat }: Edge,
  intersections: number[],
): void {
  const edgeX = toLon - fromLon;
  const edgeY = toLat - fromLat;
  const leaves = findLeaves(root, {
    west: Math.min(fromLon, toLon),
    south: Math.min(fromLat, toLat),
    east: Math.max(fromLon, toLon),
    north: Math.max(fromLat, toLat),
  });
  for (const { firstIndex, lastIndex } of leaves) {
    for (let index = firstIndex; index < lastIndex; index++) {
      const segmentX = lons[index + 1] - lons[index];
      const segmentY = lats[index + 1] - lats[index];
      const offsetX = fromLon - lons[index];
      const offsetY = fromLat - lats[index];
      // Zero for parallel segments, which makes both fractions non-finite.
      const determinant = segmentX * edgeY - segmentY * edgeX;
      const fraction = (offsetX * edgeY - offsetY * edgeX) / determinant;
      if (
        isOnSegment(fraction) &&
        isOnSegment((offsetX * segmentY - offsetY * segmentX) / determinant)
      ) {
        intersections.push(index + Math.min(Math.max(fraction, 0), 1));
      }
    }
  }
}

function isOnSegment(fraction: number): boolean {
  return fraction >= -FRACTION_TOLERANCE && fraction <= 1 + FRACTION_TOLERANCE;
}
