/** WGS 84 degrees; `lon` is in [-180, 180]. */
export interface LatLng {
  lat: number;
  lon: number;
}

/** Degrees. `east` exceeds 180 when the box crosses the antimeridian. */
export type Bounds = [west: number, south: number, east: number, north: number];

/** Closed rings: the exterior ring, then its holes. */
export type Polygon = LatLng[][];

/** One reading of the device's location. */
export interface Position extends LatLng {
  /** Epoch milliseconds of the reading. */
  time: number;
  accuracyM: number;
  speedKmh: number | null;
  /** Clockwise from true north. */
  headingDeg: number | null;
}
