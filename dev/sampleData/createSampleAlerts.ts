import type { Alert } from '../../src/domain/alert/types';
import type { Polygon } from '../../src/domain/geo/types';
import { HOUR_MS, type EpochMs } from '../../src/domain/time/units';
import { SNOW_CELL, WIND_CELL, type WeatherCell } from './storm';

const CREDIT = 'National Weather Service';
/** Narrower than the wind cell, so that a crosswind hazard starts before the warning. */
const WARNING_HALF_WIDTH_DEG = 0.42;

/** East and north offsets from a cell's centre, in units of its half-size. */
const OUTLINE = [
  [-0.75, -0.85],
  [0.2, -0.75],
  [0.9, -0.35],
  [0.95, 0.4],
  [0.5, 1],
  [-0.45, 1.05],
  [-1, 0.3],
  [-1.05, -0.4],
  [-0.75, -0.85],
];

function buildPolygon(cell: WeatherCell): Polygon {
  const ring = OUTLINE.map(([east, north]) => ({
    lat: cell.center.lat + north * cell.halfHeightDeg,
    lon:
      cell.center.lon +
      east * cell.halfWidthDeg +
      north * cell.halfHeightDeg * cell.skew,
  }));
  return [ring];
}

/** The official alerts of the scripted storm, whose hour 0 is `startTime`. */
export function createSampleAlerts(startTime: EpochMs): Alert[] {
  const getTime = (hour: number) => startTime + hour * HOUR_MS;
  return [
    {
      id: 'sample-high-wind-warning',
      event: 'High Wind Warning',
      severity: 'Severe',
      headline: 'High Wind Warning for the Laramie Valley and Elk Mountain',
      text: [
        'Southwest winds 30 to 35 mph with gusts up to 50 mph along Interstate 80 between Laramie and Elk Mountain. Light and high-profile vehicles risk being blown over.',
        'Delay travel if you can. Keep both hands on the wheel and leave extra room when passing.',
      ].join('\n\n'),
      credit: CREDIT,
      onset: getTime(-3),
      ends: getTime(WIND_CELL.endHour + 2),
      polygons: [
        buildPolygon({ ...WIND_CELL, halfWidthDeg: WARNING_HALF_WIDTH_DEG }),
      ],
    },
    {
      id: 'sample-winter-storm-watch',
      event: 'Winter Storm Watch',
      severity: 'Severe',
      headline:
        'Winter Storm Watch for the Wasatch and western Uinta Mountains',
      text: [
        'Heavy snow is possible over the passes, with 8 to 14 inches in total. Travel could be very difficult.',
        'Check the latest forecast before you leave, and carry chains.',
      ].join('\n\n'),
      credit: CREDIT,
      onset: getTime(SNOW_CELL.startHour - 6),
      ends: getTime(SNOW_CELL.endHour + 9),
      polygons: [buildPolygon(SNOW_CELL)],
    },
  ];
}
