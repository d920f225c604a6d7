import {
  type EpochMs,
  floorTime,
  HOUR_MS,
  MINUTE_MS,
  type TimeRange,
} from '../time/units';
import {
  FORECAST_VARIABLES,
  type ForecastRecord,
  type HourlySeries,
  type Measurements,
  type PointForecast,
} from './types';

/** A live forecast older than this is unavailable. */
export const MAX_FORECAST_AGE_MS = 60 * MINUTE_MS;

/** `now` can lag a fetch, because screens pass the start of the current minute. */
const MAX_CLOCK_LAG_MS = 5 * MINUTE_MS;

export const NO_MEASUREMENTS: Measurements = {
  tempC: null,
  precipMmH: null,
  precipProb: null,
  windKmh: null,
  gustKmh: null,
  windDirDeg: null,
  weatherCode: null,
  visibilityM: null,
  isDay: null,
};

/** Infinite when `fetchedAt` is in the future: the clock was set back, so the age is unknown. */
export function getAgeMs(fetchedAt: EpochMs, now: EpochMs): number {
  return fetchedAt > now + MAX_CLOCK_LAG_MS ? Infinity : now - fetchedAt;
}

export function isExpired(fetchedAt: EpochMs, now: EpochMs): boolean {
  return getAgeMs(fetchedAt, now) > MAX_FORECAST_AGE_MS;
}

export function containsRange(outer: TimeRange, inner: TimeRange): boolean {
  return outer.start <= inner.start && outer.end >= inner.end;
}

/** Returns the newest record whose request included `time`. */
export function findRecord(
  { records }: PointForecast,
  time: EpochMs,
): ForecastRecord | undefined {
  for (let index = 0; index < records.length; index++) {
    const { start, end } = records[index].range;
    if (time >= start && time < end) {
      return records[index];
    }
  }
  return undefined;
}

/** Returns the values of the hour that contains `time`, or null when it has none. */
export function readMeasurements(
  series: HourlySeries,
  time: EpochMs,
): Measurements | null {
  const index = Math.floor((time - series.startTime) / HOUR_MS);
  const measurements = {
    tempC: series.tempC[index] ?? null,
    precipMmH: series.precipMmH[index] ?? null,
    precipProb: series.precipProb[index] ?? null,
    windKmh: series.windKmh[index] ?? null,
    gustKmh: series.gustKmh[index] ?? null,
    windDirDeg: series.windDirDeg[index] ?? null,
    weatherCode: series.weatherCode[index] ?? null,
    visibilityM: series.visibilityM[index] ?? null,
    isDay: series.isDay[index] ?? null,
  };
  // `isDay` is astronomical: providers return it beyond their forecast horizon.
  const hasWeather =
    (measurements.tempC ??
      measurements.precipMmH ??
      measurements.windKmh ??
      measurements.gustKmh ??
      measurements.weatherCode ??
      measurements.visibilityM) !== null;
  return hasWeather ? measurements : null;
}

/** Returns the hours of `record` that overlap `range`, or null when there are none. */
export function sliceRecord(
  record: ForecastRecord,
  range: TimeRange,
): ForecastRecord | null {
  const start = Math.max(record.range.start, floorTime(range.start, HOUR_MS));
  const end = Math.min(
    record.range.end,
    floorTime(range.end, HOUR_MS) + HOUR_MS,
  );
  if (start >= end) {
    return null;
  }
  const getIndex = (time: EpochMs) =>
    Math.max(0, (time - record.series.startTime) / HOUR_MS);
  const series = {
    ...record.series,
    startTime: Math.max(start, record.series.startTime),
  };
  for (const variable of FORECAST_VARIABLES) {
    series[variable] = series[variable].slice(getIndex(start), getIndex(end));
  }
  return { range: { start, end }, series, fetchedAt: record.fetchedAt };
}
