import { clamp } from 'es-toolkit';
import { RADIANS_PER_DEGREE, wrapDegrees } from '../../../domain/geo/measure';
import type { LatLng } from '../../../domain/geo/types';
import type { RadarFrame } from '../../../domain/radar/types';
import type { HttpClient } from '../../http/adapters/httpClient';
import { ServiceError } from '../../ServiceError';

/** Every source serves this zoom, and a tile over 500 km wide locates no one. */
const ZOOM = 5;
const TILE_COUNT = 2 ** ZOOM;

/** The extent of EPSG:3857. */
const WORLD_SIZE_M = 2 * Math.PI * 6_378_137;
const MAX_LAT_DEG = 85;

function getTileUrl(tileUrlTemplate: string, { lat, lon }: LatLng): string {
  const latRad = clamp(lat, -MAX_LAT_DEG, MAX_LAT_DEG) * RADIANS_PER_DEGREE;
  const mercatorY = Math.asinh(Math.tan(latRad)) / (2 * Math.PI);
  const x = Math.floor((0.5 + wrapDegrees(lon) / 360) * TILE_COUNT);
  const y = Math.floor((0.5 - mercatorY) * TILE_COUNT);
  const boundsM = [
    x / TILE_COUNT - 0.5,
    0.5 - (y + 1) / TILE_COUNT,
    (x + 1) / TILE_COUNT - 0.5,
    0.5 - y / TILE_COUNT,
  ].map(fraction => (fraction * WORLD_SIZE_M).toFixed(2));
  return tileUrlTemplate
    .replace('{z}/{x}/{y}', `${ZOOM}/${x}/${y}`)
    .replace('{bbox-epsg-3857}', boundsM.join(','));
}

/** Rejects unless the tile of `frame` that contains `point` is a radar image. */
export async function checkTileImage(
  httpClient: HttpClient,
  frame: RadarFrame,
  point: LatLng,
): Promise<void> {
  const url = getTileUrl(frame.tileUrlTemplate, point);
  const headers = await httpClient.getHeaders({ url });
  const contentType = headers['content-type'];
  // A WMS server reports an error as XML with status 200.
  if (!contentType?.startsWith('image/')) {
    throw new ServiceError(
      'invalidResponse',
      `${frame.source} tile has Content-Type ${contentType}, expected an image`,
    );
  }
  // IEM reports an error as an image of the message, with status 200.
  if (headers['x-iem-error'] !== undefined) {
    throw new ServiceError(
      'invalidResponse',
      `${frame.source} tile has X-IEM-Error: ${headers['x-iem-error']}`,
    );
  }
}
