import {
  isInEffectAt,
  LEVEL_BY_SEVERITY,
  listAlertsAtDistance,
} from '../alert/effect';
import type { Alert } from '../alert/types';
import { getWorseLevel } from '../hazard/levels';
import type { DisplayLevel, Level } from '../hazard/types';
import type { BubblePoint } from '../route/types';
import type { VehicleType } from '../settings/types';
import type { EpochMs } from '../time/units';
import { type Conditions, getConditions } from './conditions';
import { getEta, type RouteWeather } from './routeWeather';
import type { Measurements } from './types';

/** The weather at one point of a route when the driver reaches it. */
export interface Bubble
  extends BubblePoint,
    Measurements,
    Omit<Conditions, 'measurements' | 'level'> {
  eta: EpochMs;
  iceRisk: boolean;
  /** The official alerts in effect here at `eta`. */
  alerts: Alert[];
  /** The worst level of `risks` and `alerts`. */
  level: Level;
  displayLevel: DisplayLevel;
}

/** Raises `weatherLevel` by each of `alerts` that is in effect at `eta`. */
export function getBubbleLevel(
  weatherLevel: Level,
  alerts: Alert[],
  eta: EpochMs,
): Level {
  let level = weatherLevel;
  for (let index = 0; index < alerts.length; index++) {
    if (isInEffectAt(alerts[index], eta)) {
      level = getWorseLevel(level, LEVEL_BY_SEVERITY[alerts[index].severity]);
    }
  }
  return level;
}

export function computeBubbles(
  weather: RouteWeather,
  departure: EpochMs,
  vehicleType: VehicleType,
): Bubble[] {
  return weather.points.map(point => {
    const eta = getEta(point, departure);
    const conditions = getConditions(
      weather.forecasts[point.index],
      eta,
      point.bearingDeg,
      vehicleType,
    );
    const alerts = listAlertsAtDistance(
      weather.alerts.crossings,
      point.distanceFromStartM,
    ).filter(alert => isInEffectAt(alert, eta));
    const level = getBubbleLevel(conditions.level, alerts, eta);
    const { measurements } = conditions;
    // Spreading the three objects would cost more than the rest of this function.
    return {
      index: point.index,
      lat: point.lat,
      lon: point.lon,
      distanceFromStartM: point.distanceFromStartM,
      offsetS: point.offsetS,
      dwellS: point.dwellS,
      bearingDeg: point.bearingDeg,
      roadName: point.roadName,
      placeLabel: point.placeLabel,
      tempC: measurements.tempC,
      precipMmH: measurements.precipMmH,
      precipProb: measurements.precipProb,
      windKmh: measurements.windKmh,
      gustKmh: measurements.gustKmh,
      windDirDeg: measurements.windDirDeg,
      weatherCode: measurements.weatherCode,
      visibilityM: measurements.visibilityM,
      isDay: measurements.isDay,
      dataState: conditions.dataState,
      fetchedAt: conditions.fetchedAt,
      isComplete: conditions.isComplete,
      crosswindKmh: conditions.crosswindKmh,
      risks: conditions.risks,
      eta,
      iceRisk: conditions.risks.some(risk => risk.kind === 'ice'),
      alerts,
      level,
      displayLevel:
        level === 'none' && !conditions.isComplete ? 'unknown' : level,
    };
  });
}
