import { range } from 'es-toolkit';
import type { DistanceRange, RouteAlerts } from '../alert/types';
import { getConditions } from '../forecast/conditions';
import {
  type ForecastNeed,
  listDepartureNeeds,
  listRangeNeeds,
} from '../forecast/needs';
import type { DataState, PointForecast } from '../forecast/types';
import { getSky, type Sky } from '../forecast/weatherCode';
import type { VehicleType } from '../settings/types';
import { floorTime, HOUR_MS, type TimeRange } from '../time/units';
import type { ScheduledDay } from './scheduleDays';

/** Worst first. */
const WET_SKIES: Sky[] = [
  'freezingRain',
  'snow',
  'thunderstorm',
  'rain',
  'drizzle',
];

export type NightWeather =
  | {
      isComplete: true;
      lowC: number;
      isDry: boolean;
      /** The worst kind of precipitation, where the weather codes name one. */
      wetSky: Sky | null;
    }
  | { isComplete: false; dataState: DataState };

/** The hours of the day's drive, and of its night at the overnight stop. */
export function listDayNeeds({
  route: { points },
  departure,
  night,
}: ScheduledDay): ForecastNeed[] {
  return [
    ...listDepartureNeeds(points, departure, 0),
    ...(night ? listRangeNeeds(points.slice(-1), night) : []),
  ];
}

/** The crossings within `section`, with distances measured from its start. */
export function sliceAlerts(
  alerts: RouteAlerts,
  section: DistanceRange,
): RouteAlerts {
  const crossings = alerts.crossings.map(({ alert, ranges }) => ({
    alert,
    ranges: ranges
      .filter(
        ({ startM, endM }) => startM <= section.endM && endM >= section.startM,
      )
      .map(({ startM, endM }) => ({
        startM: Math.max(startM, section.startM) - section.startM,
        // The margin keeps the section's last bubble inside despite rounding.
        endM: Math.min(endM, section.endM + 1) - section.startM,
      })),
  }));
  return {
    ...alerts,
    crossings: crossings.filter(({ ranges }) => ranges.length > 0),
  };
}

export function summarizeNight(
  forecast: PointForecast,
  night: TimeRange,
  vehicleType: VehicleType,
): NightWeather {
  const hours = range(floorTime(night.start, HOUR_MS), night.end, HOUR_MS).map(
    // The bearing affects only the crosswind, which the result omits.
    time => getConditions(forecast, time, 0, vehicleType),
  );
  const incompleteHour = hours.find(hour => !hour.isComplete);
  if (incompleteHour) {
    return { isComplete: false, dataState: incompleteHour.dataState };
  }
  const measurements = hours.map(hour => hour.measurements);
  const skies = measurements.map(({ weatherCode }) => getSky(weatherCode));
  const wetSky = WET_SKIES.find(sky => skies.includes(sky)) ?? null;
  return {
    isComplete: true,
    lowC: Math.min(...measurements.flatMap(({ tempC }) => tempC ?? [])),
    isDry: !wetSky && measurements.every(({ precipMmH }) => precipMmH === 0),
    wetSky,
  };
}
