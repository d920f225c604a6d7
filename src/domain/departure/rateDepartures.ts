import { clamp, isEqual } from 'es-toolkit';
import {
  isInEffectAt,
  LEVEL_BY_SEVERITY,
  listAlertsAtDistance,
} from '../alert/effect';
import type { Alert } from '../alert/types';
import { getBubbleLevel } from '../forecast/bubbles';
import { getConditions } from '../forecast/conditions';
import { getEta, type RouteWeather } from '../forecast/routeWeather';
import { getWorseLevel } from '../hazard/levels';
import type { DisplayLevel, Level } from '../hazard/types';
import { getOffsetAtDistance, getTravelTimeS } from '../route/schedule';
import type { BubblePoint } from '../route/types';
import type { VehicleType } from '../settings/types';
import { type EpochMs, floorTime, HOUR_MS, SECOND_MS } from '../time/units';
import { SCORE_BY_LEVEL } from './score';

interface BubbleTotals {
  departure: EpochMs;
  /** The sum of `SCORE_BY_LEVEL` over the bubbles. */
  hazardScore: number;
  worstBubbleLevel: Level;
  incompleteBubbleCount: number;
}

export interface DepartureRating extends BubbleTotals {
  durationS: number;
  /** Equals the `displayLevel` of the forecast's summary for this departure. */
  displayLevel: DisplayLevel;
}

/** When the driver enters and leaves an alert's area, relative to the departure. */
interface AlertOffsets {
  alert: Alert;
  entryMs: number;
  exitMs: number;
}

/** Adds the bubble at `point` to each of `totals`. The weather rules run once per forecast hour. */
function addBubbles(
  totals: BubbleTotals[],
  weather: RouteWeather,
  point: BubblePoint,
  vehicleType: VehicleType,
): void {
  const forecast = weather.forecasts[point.index];
  const alerts = listAlertsAtDistance(
    weather.alerts.crossings,
    point.distanceFromStartM,
  );
  const offsetMs = getEta(point, 0);
  let conditions = null;
  let hourEnd = -Infinity;
  for (let index = 0; index < totals.length; index++) {
    const total = totals[index];
    const eta = total.departure + offsetMs;
    if (conditions === null || eta >= hourEnd) {
      conditions = getConditions(forecast, eta, point.bearingDeg, vehicleType);
      hourEnd = floorTime(eta, HOUR_MS) + HOUR_MS;
    }
    const level = getBubbleLevel(conditions.level, alerts, eta);
    if (level !== 'none') {
      total.hazardScore += SCORE_BY_LEVEL[level];
      total.worstBubbleLevel = getWorseLevel(total.worstBubbleLevel, level);
    }
    if (!conditions.isComplete) {
      total.incompleteBubbleCount++;
    }
  }
}

function listAlertOffsets({ alerts, points }: RouteWeather): AlertOffsets[] {
  return alerts.crossings.flatMap(({ alert, ranges }) =>
    ranges.map(({ startM, endM }) => ({
      alert,
      entryMs: getOffsetAtDistance(points, startM) * SECOND_MS,
      exitMs: getOffsetAtDistance(points, endM) * SECOND_MS,
    })),
  );
}

/** Includes the alerts that apply only between two bubbles. */
function getDisplayLevel(
  { departure, worstBubbleLevel, incompleteBubbleCount }: BubbleTotals,
  alertOffsets: AlertOffsets[],
): DisplayLevel {
  let level = worstBubbleLevel;
  for (const { alert, entryMs, exitMs } of alertOffsets) {
    const etaNearestOnset = clamp(
      alert.onset,
      departure + entryMs,
      departure + exitMs,
    );
    if (isInEffectAt(alert, etaNearestOnset)) {
      level = getWorseLevel(level, LEVEL_BY_SEVERITY[alert.severity]);
    }
  }
  return level === 'none' && incompleteBubbleCount > 0 ? 'unknown' : level;
}

/** `departures` must be in ascending order. */
export function rateDepartures(
  weather: RouteWeather,
  departures: EpochMs[],
  vehicleType: VehicleType,
): DepartureRating[] {
  const totals = departures.map(
    (departure): BubbleTotals => ({
      departure,
      hazardScore: 0,
      worstBubbleLevel: 'none',
      incompleteBubbleCount: 0,
    }),
  );
  for (const point of weather.points) {
    addBubbles(totals, weather, point, vehicleType);
  }
  const alertOffsets = listAlertOffsets(weather);
  const durationS = getTravelTimeS(weather.points);
  return totals.map(total => ({
    ...total,
    durationS,
    displayLevel: getDisplayLevel(total, alertOffsets),
  }));
}

/** True when `rateDepartures` reads the same values from both. */
export function haveEqualRatingInputs(
  first: RouteWeather,
  second: RouteWeather,
): boolean {
  // `isEqual` does not descend into identical objects, such as cached records.
  const selectInputs = ({ forecasts, alerts }: RouteWeather) => [
    forecasts.map(forecast => forecast.records),
    alerts.crossings.map(({ alert, ranges }) => [
      alert.severity,
      alert.onset,
      alert.ends,
      ranges,
    ]),
  ];
  return (
    first.points === second.points &&
    isEqual(selectInputs(first), selectInputs(second))
  );
}
