import { clamp } from 'es-toolkit';
import type { LatLng } from '../../src/domain/geo/types';

/** An elliptical area of weather. Hours count from the start of the preview. */
export interface WeatherCell {
  /** The position at hour 0. */
  center: LatLng;
  halfWidthDeg: number;
  halfHeightDeg: number;
  /** Degrees east that the long axis leans per degree north. */
  skew: number;
  eastwardDegPerHour: number;
  /** The cell has full strength from `startHour` to `endHour`. */
  startHour: number;
  endHour: number;
}

const FADE_HOURS = 9;

/** Returns 1 at the centre of a full-strength cell, falling to 0 around it. */
export function getCellStrength(
  cell: WeatherCell,
  point: LatLng,
  hour: number,
): number {
  const northDeg = point.lat - cell.center.lat;
  const eastDeg =
    point.lon -
    cell.center.lon -
    cell.eastwardDegPerHour * hour -
    cell.skew * northDeg;
  const radiusSquared =
    (eastDeg / cell.halfWidthDeg) ** 2 + (northDeg / cell.halfHeightDeg) ** 2;
  if (radiusSquared > 9) {
    return 0;
  }
  const hoursOutside = Math.max(cell.startHour - hour, hour - cell.endHour);
  return Math.exp(-radiusSquared) * clamp(1 - hoursOutside / FADE_HOURS, 0, 1);
}

const TODAY = { startHour: -8, endHour: 8 };

/*
 * A driver who leaves Denver at hour 0 on I-25 and I-80 meets the wind at
 * hour 2.5, the rain at hour 4 and the ice at hour 6.
 */

export const WIND_CELL: WeatherCell = {
  ...TODAY,
  center: { lat: 41.45, lon: -105.95 },
  halfWidthDeg: 0.7,
  halfHeightDeg: 1,
  skew: 0.6,
  eastwardDegPerHour: 0.01,
};

export const ICE_CELL: WeatherCell = {
  ...TODAY,
  center: { lat: 41.4, lon: -110.35 },
  halfWidthDeg: 0.65,
  halfHeightDeg: 0.6,
  skew: 0,
  eastwardDegPerHour: 0.02,
};

/** The subject of the Winter Storm Watch. */
export const SNOW_CELL: WeatherCell = {
  startHour: 45,
  endHour: 60,
  center: { lat: 41, lon: -111.2 },
  halfWidthDeg: 0.55,
  halfHeightDeg: 0.9,
  skew: 0,
  eastwardDegPerHour: 0,
};

/** Random weather is suppressed here, so that the scripted hazards stay separate. */
export const SCRIPTED_AREA: WeatherCell = {
  startHour: -12,
  endHour: 30,
  center: { lat: 40.5, lon: -108.2 },
  halfWidthDeg: 6.5,
  halfHeightDeg: 4,
  skew: 0,
  eastwardDegPerHour: 0,
};

const FRONT = { ...TODAY, skew: 0.75, eastwardDegPerHour: 0.09 };

export const PRECIPITATION_CELLS: { cell: WeatherCell; peakMmH: number }[] = [
  // The core of the front, across I-80.
  {
    peakMmH: 13,
    cell: {
      ...FRONT,
      center: { lat: 41.7, lon: -108.3 },
      halfWidthDeg: 0.3,
      halfHeightDeg: 0.6,
    },
  },
  // A second core to its north.
  {
    peakMmH: 9,
    cell: {
      ...FRONT,
      center: { lat: 42.85, lon: -107.3 },
      halfWidthDeg: 0.26,
      halfHeightDeg: 0.5,
    },
  },
  // Light rain around both cores.
  {
    peakMmH: 0.9,
    cell: {
      ...FRONT,
      center: { lat: 41.7, lon: -108.4 },
      halfWidthDeg: 0.85,
      halfHeightDeg: 1.6,
    },
  },
  // A heavy shower on US-40.
  {
    peakMmH: 11,
    cell: {
      ...FRONT,
      center: { lat: 40.5, lon: -107.8 },
      halfWidthDeg: 0.26,
      halfHeightDeg: 0.22,
    },
  },
  // A light shower on I-70.
  {
    peakMmH: 2.4,
    cell: {
      ...FRONT,
      center: { lat: 39.55, lon: -108 },
      halfWidthDeg: 0.35,
      halfHeightDeg: 0.3,
    },
  },
  { peakMmH: 0.3, cell: ICE_CELL },
  { peakMmH: 2.2, cell: SNOW_CELL },
];
