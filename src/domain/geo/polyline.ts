import polyline from '@mapbox/polyline';
import type { LatLng } from './types';

/** About 0.1 m: the "polyline6" format of the routers. */
const DEFAULT_DECIMAL_COUNT = 6;

export function encodeLine(line: LatLng[]): string {
  return polyline.encode(
    line.map(({ lat, lon }) => [lat, lon]),
    DEFAULT_DECIMAL_COUNT,
  );
}

export function decodeLine(
  text: string,
  decimalCount = DEFAULT_DECIMAL_COUNT,
): LatLng[] {
  return polyline
    .decode(text, decimalCount)
    .map(pair => ({ lat: pair[0], lon: pair[1] }));
}
