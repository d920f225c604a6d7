import { createLineIndex, isInsideRing } from '../geo/lineIndex';
import { containsPoint } from '../geo/measure';
import type { Bounds, LatLng } from '../geo/types';
import {
  ALASKA_CANADA_BORDER,
  US_CANADA_BORDER,
  US_MEXICO_BORDER,
} from './borders';

export type RegionTest = (point: LatLng) => boolean;

const createLine = (...pairs: [lon: number, lat: number][]): LatLng[] =>
  pairs.map(([lon, lat]) => ({ lat, lon }));

function createOutline(...lines: LatLng[][]) {
  return createLineIndex([...lines.flat(), lines[0][0]]);
}

/** From the Pacific through the Juan de Fuca and Haro straits to Point Roberts. */
const SALISH_SEA_BORDER = createLine(
  [-126, 48.5],
  [-124.75, 48.5],
  [-123.54, 48.22],
  [-123.12, 48.42],
  [-123.27, 48.69],
  [-123.01, 48.77],
  [-123.01, 48.83],
  [-123.32, 49],
);

/** From the St. Croix River through the Lubec Narrows to the Atlantic. */
const FUNDY_BORDER = createLine(
  [-67.08, 45.07],
  [-66.97, 44.91],
  [-66.98, 44.85],
  [-66.9, 44.8],
  [-67.3, 44.2],
  [-67.3, 42],
);

/** From the head of Portland Canal through Dixon Entrance to the Pacific. */
const DIXON_ENTRANCE_BORDER = createLine(
  [-130.13, 55.75],
  [-129.97, 55.29],
  [-130.6, 54.7],
  [-134, 54.5],
);

// An outline follows land borders to a few kilometres. Along a coast it runs offshore.

const CONTIGUOUS_US_OUTLINE = createOutline(
  SALISH_SEA_BORDER,
  US_CANADA_BORDER,
  FUNDY_BORDER,
  createLine([-75, 33], [-79.6, 28], [-79.7, 24.2], [-83.5, 24.2], [-96, 26]),
  US_MEXICO_BORDER,
  createLine([-121, 32.5], [-126, 40]),
);

const ALASKA_OUTLINE = createOutline(
  ALASKA_CANADA_BORDER,
  DIXON_ENTRANCE_BORDER,
  createLine([-179, 50], [171, 52], [171, 54], [-172.2, 64], [-169, 65.5]),
  createLine([-169, 72], [-141, 72]),
);

const CANADA_OUTLINE = createOutline(
  SALISH_SEA_BORDER,
  US_CANADA_BORDER,
  FUNDY_BORDER,
  createLine([-50, 44], [-58, 66], [-74, 78.5], [-58, 83], [-75, 84]),
  createLine([-141, 78]),
  ALASKA_CANADA_BORDER,
  DIXON_ENTRANCE_BORDER,
  createLine([-133, 52]),
);

const US_ISLAND_BOUNDS: Bounds[] = [
  [-161, 18.5, -154.5, 22.5], // Hawaii
  [-68, 17.8, -64.8, 18.6], // Puerto Rico and St. Thomas
  [-65, 17.6, -64.5, 17.9], // St. Croix
  [-64.8, 18.28, -64.65, 18.37], // St. John
  [144.4, 13, 146.2, 15.5], // Guam, Rota, Tinian and Saipan
];

const AMERICAN_SAMOA_BOUNDS: Bounds = [-171, -14.6, -169.3, -14];

/** French territory inside the outline of Canada. */
const SAINT_PIERRE_BOUNDS: Bounds = [-56.5, 46.7, -56.1, 47.2];

export function isInContiguousUs(point: LatLng): boolean {
  return isInsideRing(CONTIGUOUS_US_OUTLINE, point);
}

/** The states and every territory but American Samoa, which has no radar. */
export function isInUsRadarArea(point: LatLng): boolean {
  return (
    isInContiguousUs(point) ||
    isInsideRing(ALASKA_OUTLINE, point) ||
    US_ISLAND_BOUNDS.some(bounds => containsPoint(bounds, point))
  );
}

export function isInUs(point: LatLng): boolean {
  return isInUsRadarArea(point) || containsPoint(AMERICAN_SAMOA_BOUNDS, point);
}

export function isInCanada(point: LatLng): boolean {
  return (
    isInsideRing(CANADA_OUTLINE, point) &&
    !containsPoint(SAINT_PIERRE_BOUNDS, point)
  );
}

/** Tests `point` and the four points `marginDeg` north, east, south and west of it. */
export function isNearRegion(
  isInRegion: RegionTest,
  { lat, lon }: LatLng,
  marginDeg: number,
): boolean {
  return (
    isInRegion({ lat, lon }) ||
    isInRegion({ lat: lat + marginDeg, lon }) ||
    isInRegion({ lat: lat - marginDeg, lon }) ||
    isInRegion({ lat, lon: lon + marginDeg }) ||
    isInRegion({ lat, lon: lon - marginDeg })
  );
}
