import type { EpochMs, TimeRange } from '../time/units';

export const FORECAST_VARIABLES = [
  'tempC',
  'precipMmH',
  'precipProb',
  'windKmh',
  'gustKmh',
  'windDirDeg',
  'weatherCode',
  'visibilityM',
  'isDay',
] as const;

export type ForecastVariable = (typeof FORECAST_VARIABLES)[number];

/**
 * The values of one hour. A missing value is null, never 0.
 * `precipProb` is a percentage, `windDirDeg` is where the wind comes from,
 * `weatherCode` is a WMO code and `isDay` is 1 or 0.
 */
export type Measurements = Record<ForecastVariable, number | null>;

/**
 * Parallel arrays of equal length. Index i describes the whole hour that
 * begins at `startTime` + i hours.
 */
export interface HourlySeries
  extends Record<ForecastVariable, (number | null)[]> {
  startTime: EpochMs;
}

/** The response to one request for one coordinate. */
export interface ForecastRecord {
  /** The requested hours. `series` is shorter where the provider has no data. */
  range: TimeRange;
  series: HourlySeries;
  fetchedAt: EpochMs;
}

export type DataState =
  | 'ok'
  | 'loading'
  | 'unavailable'
  | 'outOfRange'
  | 'outOfCoverage';

/** What is known about one coordinate. */
export interface PointForecast {
  /** Newest first. */
  records: ForecastRecord[];
  /** The state of an hour that no record covers. */
  missingState: 'loading' | 'unavailable' | 'outOfCoverage';
}
