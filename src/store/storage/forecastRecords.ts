import { z } from 'zod';
import { SEVERITIES } from '../../domain/alert/types';
import type { SavedForecast } from '../../domain/forecast/savedForecast';
import { encodeLine } from '../../domain/geo/polyline';
import type { RecordStorage } from './recordStorage';
import { createLongArraySchema, lineSchema } from './schemas';

const valuesSchema = createLongArraySchema(
  item => item === null || typeof item === 'number',
);

const pointSchema = z.object({
  index: z.number(),
  lat: z.number(),
  lon: z.number(),
  distanceFromStartM: z.number(),
  offsetS: z.number(),
  dwellS: z.number(),
  bearingDeg: z.number(),
  roadName: z.string(),
  placeLabel: z.string().nullable(),
});

const recordSchema = z.object({
  range: z.object({ start: z.number(), end: z.number() }),
  fetchedAt: z.number(),
  series: z.object({
    startTime: z.number(),
    tempC: valuesSchema,
    precipMmH: valuesSchema,
    precipProb: valuesSchema,
    windKmh: valuesSchema,
    gustKmh: valuesSchema,
    windDirDeg: valuesSchema,
    weatherCode: valuesSchema,
    visibilityM: valuesSchema,
    isDay: valuesSchema,
  }),
});

const crossingSchema = z.object({
  alert: z.object({
    id: z.string(),
    event: z.string(),
    severity: z.enum(SEVERITIES),
    headline: z.string(),
    text: z.string(),
    credit: z.string(),
    onset: z.number(),
    ends: z.number().nullable(),
    polygons: z.array(z.array(lineSchema)),
  }),
  ranges: z.array(z.object({ startM: z.number(), endM: z.number() })),
});

const weatherSchema = z
  .object({
    points: z.array(pointSchema).min(2),
    forecasts: z.array(
      z.object({
        records: z.array(recordSchema),
        missingState: z.enum(['unavailable', 'outOfCoverage']),
      }),
    ),
    alerts: z.object({
      status: z.enum(['checked', 'incomplete', 'failed']),
      coverage: z.enum(['full', 'partial', 'none']),
      checkedAt: z.number().nullable(),
      crossings: z.array(crossingSchema),
    }),
  })
  .refine(
    ({ points, forecasts }) =>
      points.length === forecasts.length &&
      points.every((point, index) => point.index === index),
  );

const savedForecastSchema: z.ZodType<SavedForecast> = z.object({
  departure: z.number(),
  weather: weatherSchema,
});

export function writeSavedForecast(
  records: RecordStorage,
  key: string,
  { departure, weather }: SavedForecast,
): Promise<void> {
  const crossings = weather.alerts.crossings.map(({ alert, ranges }) => ({
    ranges,
    alert: {
      ...alert,
      polygons: alert.polygons.map(rings => rings.map(encodeLine)),
    },
  }));
  return records.writeRecord(key, {
    departure,
    weather: { ...weather, alerts: { ...weather.alerts, crossings } },
  });
}

/** Resolves with null when the record is absent or unreadable: it can be fetched again. */
export function readSavedForecast(
  records: RecordStorage,
  key: string,
): Promise<SavedForecast | null> {
  return records.readRecord(key, savedForecastSchema).catch(() => null);
}
