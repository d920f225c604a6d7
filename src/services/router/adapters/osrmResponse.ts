import { z } from 'zod';
import { decodeLine } from '../../../domain/geo/polyline';
import type { LatLng } from '../../../domain/geo/types';
import { joinPaths } from '../../../domain/route/joinPaths';
import { buildLegPath } from './buildLegPath';

/** In metres or seconds: above any real route, and low enough to sum safely. */
const MAX_MEASURE = 1e9;

const measureSchema = z.number().min(0).max(MAX_MEASURE);

// The two checks below loop over plain arrays, because a schema for each
// vertex is too slow without a JIT.

function isMeasureArray(values: unknown): boolean {
  if (!Array.isArray(values)) {
    return false;
  }
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (typeof value !== 'number' || value < 0 || value > MAX_MEASURE) {
      return false;
    }
  }
  return true;
}

function isValidLine(line: LatLng[]): boolean {
  for (let index = 0; index < line.length; index++) {
    const { lat, lon } = line[index];
    if (lat < -90 || lat > 90 || lon < -180 || lon > 180) {
      return false;
    }
  }
  return line.length > 0;
}

const polylineSchema = z.string().transform(text => decodeLine(text));

const lineStringSchema = z
  .object({ coordinates: z.array(z.tuple([z.number(), z.number()])) })
  .transform(({ coordinates }) =>
    coordinates.map(([lon, lat]) => ({ lat, lon })),
  );

const stepSchema = z
  .object({
    geometry: z
      .union([polylineSchema, lineStringSchema])
      .refine(isValidLine, 'expected at least one WGS 84 coordinate'),
    duration: measureSchema,
    name: z.string().default(''),
    /** Road numbers, such as "I 80; US 30". */
    ref: z.string().default(''),
    maneuver: z.object({ type: z.string() }),
  })
  .transform(({ geometry, duration, name, ref, maneuver }) => ({
    line: geometry,
    durationS: duration,
    roadName: ref.split(';')[0].trim() || name,
    isArrival: maneuver.type === 'arrive',
  }));

const legSchema = z
  .object({
    distance: measureSchema,
    duration: measureSchema,
    steps: z
      .array(stepSchema)
      // The arrival step only repeats the last vertex.
      .transform(steps => steps.filter(step => !step.isArrival))
      .refine(steps => steps.length > 0, 'expected a step before the arrival'),
    annotation: z
      .object({ duration: z.custom<number[]>(isMeasureArray) })
      .catch({ duration: [] }),
  })
  .transform(({ distance, duration, steps, annotation }) =>
    buildLegPath({
      distanceM: distance,
      durationS: duration,
      steps,
      annotatedDurationsS: annotation.duration,
    }),
  );

/** A route response in OSRM format, which Valhalla also produces. */
export function createPathsSchema(waypointCount: number) {
  const routeSchema = z.object({
    legs: z.array(legSchema).length(waypointCount - 1),
  });
  return z
    .object({ routes: z.array(routeSchema).min(1) })
    .transform(({ routes }) => routes.map(route => joinPaths(route.legs)));
}

/** A table response in OSRM format, which Valhalla also produces. */
export function createMatrixSchema(waypointCount: number) {
  const rowSchema = z.array(measureSchema.nullable()).length(waypointCount);
  return z
    .object({ distances: z.array(rowSchema).length(waypointCount) })
    .transform(({ distances }) => distances);
}
