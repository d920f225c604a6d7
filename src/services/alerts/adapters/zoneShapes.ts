import { Semaphore } from 'es-toolkit';
import { z } from 'zod';
import type { Polygon } from '../../../domain/geo/types';
import { DAY_MS } from '../../../domain/time/units';
import { getErrorKind, type ServiceErrorKind } from '../../ServiceError';
import type { IssuerOptions } from './AlertIssuer';
import { parsePolygons } from './parsePolygons';
import { createRequestCache } from './requestCache';

const MAX_CONCURRENT_REQUESTS = 4;

/** The NWS blocks large bursts. The next call continues from the cache. */
const MAX_REQUESTS_PER_CALL = 300;

const MAX_CACHED_ZONE_COUNT = 1000;
const ZONE_MAX_AGE_MS = 30 * DAY_MS;

/** After one of these errors the queued requests would fail too, up to 10 s each. */
const OUTAGE_KINDS: ServiceErrorKind[] = ['timeout', 'network', 'rateLimited'];

const ZONE_PATH_PATTERN = /^\/zones\/[a-z]+\/[A-Z0-9]+$/;

const zoneSchema = z
  .object({ geometry: z.unknown() })
  .transform(({ geometry }) => parsePolygons(geometry))
  .pipe(z.custom<Polygon[]>(Array.isArray, 'geometry has no valid polygon'));

/**
 * Returns a function that loads NWS zone shapes by URL, in the given order. A
 * zone that fails, or whose URL is not a zone of the NWS API, is omitted.
 */
export function createZoneShapeLoader({
  httpClient,
  clock,
  endpoints: { nwsUrl },
}: IssuerOptions) {
  const semaphore = new Semaphore(MAX_CONCURRENT_REQUESTS);
  const cache = createRequestCache<Polygon[]>(clock, {
    maxAgeMs: ZONE_MAX_AGE_MS,
    maxSize: MAX_CACHED_ZONE_COUNT,
  });

  const isZoneUrl = (url: string) =>
    url.startsWith(nwsUrl) && ZONE_PATH_PATTERN.test(url.slice(nwsUrl.length));

  return async function loadShapes(
    zoneUrls: string[],
  ): Promise<Map<string, Polygon[]>> {
    const polygonsByUrl = new Map<string, Polygon[]>();
    let requestCount = 0;
    let isOutage = false;

    async function loadShape(url: string): Promise<void> {
      await semaphore.acquire();
      try {
        const canRequest = !isOutage && requestCount < MAX_REQUESTS_PER_CALL;
        if (canRequest || cache.hasResponse(url)) {
          const polygons = await cache.getResponse(url, () => {
            requestCount++;
            return httpClient.getJson({ url }, zoneSchema);
          });
          polygonsByUrl.set(url, polygons);
        }
      } catch (error) {
        isOutage ||= OUTAGE_KINDS.includes(getErrorKind(error));
      } finally {
        semaphore.release();
      }
    }

    await Promise.all([...new Set(zoneUrls)].filter(isZoneUrl).map(loadShape));
    return polygonsByUrl;
  };
}
