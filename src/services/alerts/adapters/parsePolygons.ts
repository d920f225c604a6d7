import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { wrapDegrees } from '../../../domain/geo/measure';
import { simplifyLine } from '../../../domain/geo/simplify';
import type { LatLng, Polygon } from '../../../domain/geo/types';

/** About 200 m. */
export const SHAPE_TOLERANCE_DEG = 0.002;

/** A closed triangle. */
const MIN_RING_LENGTH = 4;

// A ring can have 90,000 positions, so `readRing` checks them without a schema.
const ringsSchema = z.array(z.custom<unknown[]>(Array.isArray)).min(1);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(ringsSchema),
  }),
  z.object({
    type: z.literal('GeometryCollection'),
    geometries: z.array(z.unknown()),
  }),
  z.object({
    type: z.enum(['Point', 'MultiPoint', 'LineString', 'MultiLineString']),
  }),
]);

/**
 * Returns null if a position is malformed. A position within `minStepDeg` of
 * the previous vertex is skipped, which saves most of the work on a coastline.
 */
function readRing(positions: unknown[], minStepDeg: number): LatLng[] | null {
  const ring: LatLng[] = [];
  const minSquaredStep = minStepDeg * minStepDeg;
  let previousLon = Infinity;
  let previousLat = Infinity;
  for (let index = 0; index < positions.length; index++) {
    const position = positions[index];
    if (!Array.isArray(position)) {
      return null;
    }
    const lon: unknown = position[0];
    const lat: unknown = position[1];
    if (typeof lon !== 'number' || lon < -360 || lon > 360) {
      return null;
    }
    if (typeof lat !== 'number' || lat < -90 || lat > 90) {
      return null;
    }
    const lonStep = lon - previousLon;
    const latStep = lat - previousLat;
    if (lonStep * lonStep + latStep * latStep >= minSquaredStep) {
      ring.push({ lat, lon: lon === 180 ? lon : wrapDegrees(lon) });
      previousLon = lon;
      previousLat = lat;
    }
  }
  const first = ring.at(0);
  const last = ring.at(-1);
  if (first && (first.lat !== last?.lat || first.lon !== last.lon)) {
    ring.push(first);
  }
  return ring;
}

function parseRing(positions: unknown[]): LatLng[] | null {
  const thinnedRing = readRing(positions, SHAPE_TOLERANCE_DEG);
  const simplifiedRing =
    thinnedRing && simplifyLine(thinnedRing, SHAPE_TOLERANCE_DEG);
  // A ring that simplification collapses keeps every position.
  const ring =
    simplifiedRing && simplifiedRing.length < MIN_RING_LENGTH
      ? readRing(positions, 0)
      : simplifiedRing;
  return ring && ring.length >= MIN_RING_LENGTH ? ring : null;
}

function parsePolygon(rings: unknown[][]): Polygon | null {
  const polygon = rings.map(parseRing);
  return polygon.every(ring => ring !== null) ? polygon : null;
}

/** A null element stands for a malformed part. */
function listPolygons(value: unknown): (Polygon | null)[] {
  const geometry = geometrySchema.safeParse(value).data;
  switch (geometry?.type) {
    case undefined:
      return [null];
    case 'Polygon':
      return [parsePolygon(geometry.coordinates)];
    case 'MultiPolygon':
      return geometry.coordinates.map(parsePolygon);
    case 'GeometryCollection':
      return geometry.geometries.flatMap(listPolygons);
    default:
      return [];
  }
}

/**
 * Returns the simplified polygons of a GeoJSON geometry, or null if it is
 * absent, has no polygon or has a malformed part.
 */
export function parsePolygons(geometry: unknown): Polygon[] | null {
  const polygons = geometry ? listPolygons(geometry) : [];
  return polygons.length > 0 && polygons.every(polygon => polygon !== null)
    ? polygons
    : null;
}

/** A shape that overlaps two grid boxes is in the response for each. */
export function removeDuplicatePolygons(polygons: Polygon[]): Polygon[] {
  return uniqBy(polygons, polygon => JSON.stringify(polygon));
}
