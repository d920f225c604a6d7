import { containsPoint } from '../../../domain/geo/measure';
import type { Bounds, LatLng } from '../../../domain/geo/types';
import {
  isInCanada,
  isInContiguousUs,
  isInUsRadarArea,
  isNearRegion,
} from '../../../domain/region/regions';

/** Radars near a border or a coast see about this far beyond it. */
const US_RANGE_DEG = 1;

/** Canada has no radar further north, and an empty tile would read as dry. */
const CANADA_MAX_RADAR_LAT_DEG = 58;

/** Where LibreWXR has radar outside the US and Canada, approximately. */
const LIBREWXR_RADAR_BOUNDS: Bounds[] = [
  [-11, 42, 19, 60], // Western and central Europe
  [-10, 36, -2, 42], // Western Iberia
  [-2, 37.2, 18.6, 42], // Eastern Spain and Italy
  [19, 45, 23.5, 55], // Eastern Poland, Slovakia and Hungary
  [20.5, 43.6, 29.7, 48.3], // Romania
  [19, 55, 28, 60], // The Baltic states
  [4, 60, 30, 71], // The Nordic countries
  [-25, 63, -13, 67], // Iceland
  [34.2, 29.5, 35.9, 33.4], // Israel
  [129.6, 30, 142.2, 37.6], // Southern Japan
  [136, 37.6, 146, 45.6], // Northern Japan
  [119, 21.5, 129.6, 27], // Taiwan and Okinawa
  [117, 5, 127, 19], // The Philippines
  [99.5, 1, 104.6, 6.8], // Peninsular Malaysia
  [109.5, 1, 119.3, 7.4], // Malaysian Borneo
  [-90.2, 13, -87.6, 14.5], // El Salvador
];

const NOWCOAST_OUTLYING_REGIONS: { name: string; bounds: Bounds }[] = [
  { name: 'alaska', bounds: [168, 51, 232, 74] },
  { name: 'hawaii', bounds: [-164, 15, -151, 26] },
  { name: 'caribbean', bounds: [-70, 16, -63, 20] },
  { name: 'guam', bounds: [143, 11, 148, 17] },
];

export function isInUsRadarRange(point: LatLng): boolean {
  return (
    isNearRegion(isInUsRadarArea, point, US_RANGE_DEG) &&
    // Further north, the Canadian side of the Alaskan border is out of range.
    !(point.lat > CANADA_MAX_RADAR_LAT_DEG && isInCanada(point))
  );
}

export function isInHrrrDomain(point: LatLng): boolean {
  return isNearRegion(isInContiguousUs, point, US_RANGE_DEG);
}

export function isInCanadianRadarArea(point: LatLng): boolean {
  return point.lat <= CANADA_MAX_RADAR_LAT_DEG && isInCanada(point);
}

export function isLibreWxrEstimate(point: LatLng): boolean {
  return !(
    isInUsRadarRange(point) ||
    isInCanadianRadarArea(point) ||
    LIBREWXR_RADAR_BOUNDS.some(bounds => containsPoint(bounds, point))
  );
}

/** The prefix of the nowCOAST layer for a point in range of US radar. */
export function getNowCoastRegion(point: LatLng): string {
  const region = NOWCOAST_OUTLYING_REGIONS.find(({ bounds }) =>
    containsPoint(bounds, point),
  );
  return region?.name ?? 'conus';
}
