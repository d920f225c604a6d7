import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type {
  ForecastVariable,
  HourlySeries,
} from '../../../domain/forecast/types';
import { HOUR_MS, SECOND_MS } from '../../../domain/time/units';

interface Column {
  name: string;
  /**
   * 0 for an instantaneous value. 1 for a value that describes the preceding
   * hour, so that hour H is read from the row at H + 1.
   */
  rowOffset: 0 | 1;
  /** Inclusive limits of a valid value. */
  limits: [min: number, max: number];
}

const COLUMNS: Record<ForecastVariable, Column> = {
  tempC: { name: 'temperature_2m', rowOffset: 0, limits: [-100, 70] },
  precipMmH: { name: 'precipitation', rowOffset: 1, limits: [0, 1000] },
  precipProb: {
    name: 'precipitation_probability',
    rowOffset: 1,
    limits: [0, 100],
  },
  windKmh: { name: 'wind_speed_10m', rowOffset: 0, limits: [0, 1000] },
  gustKmh: { name: 'wind_gusts_10m', rowOffset: 1, limits: [0, 1000] },
  windDirDeg: { name: 'wind_direction_10m', rowOffset: 0, limits: [0, 360] },
  weatherCode: { name: 'weather_code', rowOffset: 1, limits: [0, 99] },
  visibilityM: { name: 'visibility', rowOffset: 0, limits: [0, 1_000_000] },
  isDay: { name: 'is_day', rowOffset: 0, limits: [0, 1] },
};

export const COLUMN_NAMES = Object.values(COLUMNS).map(column => column.name);

/** `readColumn` validates the elements: a schema for each is too slow without a JIT. */
const arraySchema = z.custom<unknown[]>(Array.isArray, 'expected an array');

/** An absent, non-numeric or out-of-limits value becomes null. */
function readColumn(
  rows: unknown[],
  { rowOffset, limits: [min, max] }: Column,
  hourCount: number,
): (number | null)[] {
  const values = rows.slice(rowOffset, rowOffset + hourCount);
  for (let hour = 0; hour < hourCount; hour++) {
    const value = values[hour];
    if (typeof value !== 'number' || value < min || value > max) {
      values[hour] = null;
    }
  }
  return values as (number | null)[];
}

export function buildSeries(
  startTime: number,
  hourCount: number,
  hourly: Partial<Record<string, unknown[]>>,
): HourlySeries {
  return {
    startTime,
    ...mapValues(COLUMNS, column =>
      readColumn(hourly[column.name] ?? [], column, hourCount),
    ),
  };
}

/** Parses either `timeformat`: Unix seconds or local ISO 8601. NaN if invalid. */
function parseRowTime(time: unknown, utcOffsetS: number): number {
  if (typeof time === 'string') {
    return Date.parse(`${time}Z`) - utcOffsetS * SECOND_MS;
  }
  return typeof time === 'number' ? time * SECOND_MS : NaN;
}

const locationSchema = z
  .object({
    utc_offset_seconds: z.number().default(0),
    hourly: z.object({ time: arraySchema }).catchall(arraySchema),
  })
  .transform(({ hourly, utc_offset_seconds: utcOffsetS }, context) => {
    // The last row only completes the hour before it.
    const hourCount = hourly.time.length - 1;
    const startTime = parseRowTime(hourly.time[0], utcOffsetS);
    const endTime = parseRowTime(hourly.time[hourCount], utcOffsetS);
    if (
      startTime % HOUR_MS !== 0 ||
      endTime - startTime !== hourCount * HOUR_MS
    ) {
      context.addIssue('hourly.time must list consecutive whole hours');
      return z.NEVER;
    }
    return buildSeries(startTime, hourCount, hourly);
  });

/** The response is an object for one location, and an array for several. */
export function createForecastSchema(locationCount: number) {
  return z.preprocess(
    body => (Array.isArray(body) ? body : [body]),
    z.array(locationSchema).length(locationCount),
  );
}

/** The body of the HTTP 400 that one uncovered location causes for its whole request. */
export const outOfCoverageSchema = z.object({
  reason: z.string().startsWith('No data is available for this location'),
});
