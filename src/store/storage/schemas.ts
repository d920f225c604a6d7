import { z } from 'zod';
import { decodeLine } from '../../domain/geo/polyline';
import { LEVELS } from '../../domain/hazard/types';
import type { Itinerary, Place, Route } from '../../domain/route/types';

/** Reads the result of `encodeLine`. */
export const lineSchema = z.string().transform(text => decodeLine(text));

/** Checks a long array in one pass; `z.array` is too slow for that without a JIT. */
export function createLongArraySchema<Item>(
  isItem: (item: unknown) => item is Item,
): z.ZodType<Item[]> {
  return z.custom<Item[]>(value => Array.isArray(value) && value.every(isItem));
}

export const placeSchema = z.object({
  label: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
}) satisfies z.ZodType<Place>;

export const itinerarySchema = z.object({
  origin: placeSchema,
  destination: placeSchema,
  stops: z.array(placeSchema.extend({ dwellS: z.number() })),
  stopOrderManual: z.boolean(),
}) satisfies z.ZodType<Itinerary>;

export const routeSchema = itinerarySchema.extend({
  id: z.string(),
  name: z.string(),
  createdAt: z.number(),
  updatedAt: z.number(),
  revisionId: z.string(),
  distanceM: z.number(),
  durationS: z.number(),
  lastDeparture: z.number(),
  lastWorstLevel: z.enum(LEVELS),
  tripDays: z.array(
    z.object({
      dayIndex: z.number(),
      start: placeSchema,
      end: placeSchema,
      departure: z.number(),
      maxHours: z.number(),
      startM: z.number(),
      endM: z.number(),
    }),
  ),
}) satisfies z.ZodType<Route>;
