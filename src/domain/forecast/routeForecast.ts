import { compact, uniq } from 'es-toolkit';
import {
  type AlertCheckState,
  type AlertPass,
  getAlertCheckState,
  getEffectEnd,
  listAlertPasses,
} from '../alert/effect';
import { findWorstHazard, groupHazards, type Hazard } from '../hazard/hazards';
import {
  buildStrip,
  getStretchLevels,
  type StripSegment,
} from '../hazard/strip';
import type { DisplayLevel, Level } from '../hazard/types';
import type { VehicleType } from '../settings/types';
import type { EpochMs } from '../time/units';
import { type Bubble, computeBubbles } from './bubbles';
import type { RouteWeather } from './routeWeather';
import type { DataState } from './types';

export interface ForecastSummary {
  worstHazard: Hazard | null;
  worstLevel: Level;
  /** `unknown` instead of `none` while the forecast is incomplete. */
  displayLevel: DisplayLevel;
  /** True when any bubble lacks data, also while it is loading. */
  isIncomplete: boolean;
  /** The distinct states of the bubbles. */
  dataStates: DataState[];
  alertCheckState: AlertCheckState;
  /** The fetch time of the oldest value in use. */
  fetchedAt: EpochMs | null;
  temperatureRange: { minC: number; maxC: number } | null;
  /** True when every bubble reports no precipitation. */
  isDry: boolean;
}

/** A route's weather for one departure and one vehicle. Derived, never stored. */
export interface RouteForecast {
  departure: EpochMs;
  arrival: EpochMs;
  bubbles: Bubble[];
  hazards: Hazard[];
  alertPasses: AlertPass[];
  /** One per pair of consecutive bubbles. */
  stretchLevels: DisplayLevel[];
  strip: StripSegment[];
  summary: ForecastSummary;
}

export function summarizeForecast(
  bubbles: Bubble[],
  hazards: Hazard[],
  alertCheckState: AlertCheckState,
): ForecastSummary {
  const worstHazard = findWorstHazard(hazards);
  const isIncomplete = bubbles.some(bubble => !bubble.isComplete);
  const fetchTimes = compact(bubbles.map(bubble => bubble.fetchedAt));
  const temperatures = bubbles.flatMap(bubble => bubble.tempC ?? []);
  return {
    worstHazard,
    worstLevel: worstHazard?.level ?? 'none',
    displayLevel: worstHazard?.level ?? (isIncomplete ? 'unknown' : 'none'),
    isIncomplete,
    dataStates: uniq(bubbles.map(bubble => bubble.dataState)),
    alertCheckState,
    fetchedAt: fetchTimes.length > 0 ? Math.min(...fetchTimes) : null,
    temperatureRange:
      temperatures.length > 0
        ? { minC: Math.min(...temperatures), maxC: Math.max(...temperatures) }
        : null,
    isDry: bubbles.every(bubble => bubble.precipMmH === 0),
  };
}

export interface RouteForecastInput {
  weather: RouteWeather;
  departure: EpochMs;
  vehicleType: VehicleType;
  now: EpochMs;
}

export function computeRouteForecast({
  weather,
  departure,
  vehicleType,
  now,
}: RouteForecastInput): RouteForecast {
  const bubbles = computeBubbles(weather, departure, vehicleType);
  const alertPasses = listAlertPasses(
    weather.alerts.crossings,
    weather.points,
    departure,
  ).filter(pass => pass.isInEffect || getEffectEnd(pass.alert) >= now);
  const hazards = groupHazards(bubbles, alertPasses);
  const stretchLevels = getStretchLevels(bubbles, hazards);
  const alertCheckState = getAlertCheckState(weather.alerts, now);
  return {
    departure,
    arrival: bubbles[bubbles.length - 1].eta,
    bubbles,
    hazards,
    alertPasses,
    stretchLevels,
    strip: buildStrip(bubbles, stretchLevels),
    summary: summarizeForecast(bubbles, hazards, alertCheckState),
  };
}
