import { clamp, range } from 'es-toolkit';
import { RADIANS_PER_DEGREE, wrapDegrees } from '../../../domain/geo/measure';
import type { Bounds, LatLng } from '../../../domain/geo/types';

const CELL_SIZE_DEG = 2;

/** About 17 km: the road between two route points stays within 12.5 km of one. */
const MARGIN_DEG = 0.15;

/** Limits the margin in longitude, which is unbounded at a pole. */
const MAX_LAT_DEG = 85;

/** The bounds of the road around one route point. */
export function getPointBounds({ lat, lon }: LatLng): Bounds {
  const latRad = clamp(lat, -MAX_LAT_DEG, MAX_LAT_DEG) * RADIANS_PER_DEGREE;
  const lonMarginDeg = MARGIN_DEG / Math.cos(latRad);
  return [
    lon - lonMarginDeg,
    lat - MARGIN_DEG,
    lon + lonMarginDeg,
    lat + MARGIN_DEG,
  ];
}

function listCellEdges(minDeg: number, maxDeg: number): number[] {
  const firstEdgeDeg = Math.floor(minDeg / CELL_SIZE_DEG) * CELL_SIZE_DEG;
  return range(firstEdgeDeg, maxDeg, CELL_SIZE_DEG);
}

/**
 * Covers the route with cells of a fixed 2° grid, which is all that a feed
 * learns about it. Adjacent cells of a row form one box, and no box crosses the
 * antimeridian.
 */
export function getGridBoxes(routePoints: LatLng[]): Bounds[] {
  const cellWestsBySouth = new Map<number, Set<number>>();
  for (const [west, south, east, north] of routePoints.map(getPointBounds)) {
    for (const cellSouth of listCellEdges(south, north)) {
      const cellWests = cellWestsBySouth.get(cellSouth) ?? new Set();
      for (const cellWest of listCellEdges(west, east)) {
        cellWests.add(wrapDegrees(cellWest));
      }
      cellWestsBySouth.set(cellSouth, cellWests);
    }
  }

  const boxes: Bounds[] = [];
  for (const [south, cellWests] of cellWestsBySouth) {
    for (const west of cellWests) {
      if (!cellWests.has(west - CELL_SIZE_DEG)) {
        let east = west + CELL_SIZE_DEG;
        while (cellWests.has(east)) {
          east += CELL_SIZE_DEG;
        }
        boxes.push([west, south, east, south + CELL_SIZE_DEG]);
      }
    }
  }
  // The order of the requests must not reveal the direction of travel.
  return boxes.sort(
    (first, second) => first[1] - second[1] || first[0] - second[0],
  );
}
