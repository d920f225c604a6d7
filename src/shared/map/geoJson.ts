import type {
  Feature,
  FeatureCollection,
  GeoJsonProperties,
  Geometry,
  Position,
} from 'geojson';
import { unwrapLongitude } from '../../domain/geo/measure';
import type { LatLng } from '../../domain/geo/types';
import type { MapSource } from '../../services/map/MapRenderer';

/** Longitudes continue past ±180°, so that a line across the antimeridian is drawn the short way. */
export function toCoordinates(line: LatLng[]): Position[] {
  let lon = line[0].lon;
  return line.map(vertex => {
    lon = unwrapLongitude(vertex.lon, lon);
    return [lon, vertex.lat];
  });
}

export function createFeature(
  geometry: Geometry,
  properties: GeoJsonProperties,
): Feature {
  return { type: 'Feature', geometry, properties };
}

export function createPointFeature(
  { lat, lon }: LatLng,
  properties: GeoJsonProperties,
): Feature {
  return createFeature({ type: 'Point', coordinates: [lon, lat] }, properties);
}

export function createLineFeature(
  line: LatLng[],
  properties: GeoJsonProperties,
): Feature {
  return createFeature(
    { type: 'LineString', coordinates: toCoordinates(line) },
    properties,
  );
}

export function createGeoJsonSource(features: Feature[]): MapSource {
  const data: FeatureCollection = { type: 'FeatureCollection', features };
  return { type: 'geojson', data };
}

/** Builds once per `key` object, so that a renderer uploads the result once. */
export function memoizeByObject<Key extends object, Value>(
  buildValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return key => {
    const value = values.get(key) ?? buildValue(key);
    values.set(key, value);
    return value;
  };
}
