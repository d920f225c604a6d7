import { getCrosswindKmh } from '../hazard/crosswind';
import { getWorseLevel } from '../hazard/levels';
import { findRisks } from '../hazard/rules';
import type { Level, Risk } from '../hazard/types';
import type { VehicleType } from '../settings/types';
import type { EpochMs } from '../time/units';
import { findRecord, NO_MEASUREMENTS, readMeasurements } from './series';
import type { DataState, Measurements, PointForecast } from './types';

/** One hour of weather at one point, rated for a vehicle and a road bearing. */
export interface Conditions {
  dataState: DataState;
  fetchedAt: EpochMs | null;
  measurements: Measurements;
  /** True when temperature, precipitation and wind speed are all known. */
  isComplete: boolean;
  crosswindKmh: number | null;
  risks: Risk[];
  /** The worst level of `risks`. */
  level: Level;
}

function createEmptyConditions(dataState: DataState): Conditions {
  return {
    dataState,
    fetchedAt: null,
    measurements: NO_MEASUREMENTS,
    isComplete: false,
    crosswindKmh: null,
    risks: [],
    level: 'none',
  };
}

export function getConditions(
  forecast: PointForecast,
  time: EpochMs,
  roadBearingDeg: number,
  vehicleType: VehicleType,
): Conditions {
  const record = findRecord(forecast, time);
  if (!record) {
    return createEmptyConditions(forecast.missingState);
  }
  const measurements = readMeasurements(record.series, time);
  if (!measurements) {
    return createEmptyConditions('outOfRange');
  }
  const crosswindKmh = getCrosswindKmh(measurements, roadBearingDeg);
  const risks = findRisks(measurements, crosswindKmh, vehicleType);
  return {
    dataState: 'ok',
    fetchedAt: record.fetchedAt,
    measurements,
    isComplete:
      measurements.tempC !== null &&
      measurements.precipMmH !== null &&
      measurements.windKmh !== null,
    crosswindKmh,
    risks,
    level: risks.reduce<Level>(
      (level, risk) => getWorseLevel(level, risk.level),
      'none',
    ),
  };
}
