import { round } from 'es-toolkit';
import type { ForecastNeed } from '../../domain/forecast/needs';
import { getCoordinateKey } from '../../domain/forecast/routeWeather';
import { type EpochMs, floorTime, HOUR_MS } from '../../domain/time/units';
import type { ForecastRequest } from '../../services/forecast/ForecastSource';
import { EMPTY_ENTRY, type ForecastCache, isNeedMet } from './forecastCache';

const MAX_BATCH_SIZE = 50;

/** Requests by coordinate key. */
export type Batch = Map<number, ForecastRequest>;

function createRequest(
  { point, range }: ForecastNeed,
  sameCoordinate: ForecastRequest | undefined,
): ForecastRequest {
  const start = floorTime(range.start, HOUR_MS);
  // One hour more than needed: a need moves forward with the clock while its record ages.
  const end = floorTime(range.end, HOUR_MS) + 2 * HOUR_MS;
  return {
    lat: round(point.lat, 2),
    lon: round(point.lon, 2),
    range: {
      start: Math.min(start, sameCoordinate?.range.start ?? start),
      end: Math.max(end, sameCoordinate?.range.end ?? end),
    },
  };
}

export function listUnmetNeeds(
  needs: ForecastNeed[],
  cache: ForecastCache,
  now: EpochMs,
): ForecastNeed[] {
  return needs.filter(
    need =>
      !isNeedMet(
        cache.get(getCoordinateKey(need.point)) ?? EMPTY_ENTRY,
        need,
        now,
      ),
  );
}

/** Requests the first of `needs` that are not waiting for a retry. */
export function selectBatch(
  needs: ForecastNeed[],
  cache: ForecastCache,
  now: EpochMs,
): Batch {
  const batch: Batch = new Map();
  for (const need of needs) {
    const key = getCoordinateKey(need.point);
    const entry = cache.get(key) ?? EMPTY_ENTRY;
    const hasRoom = batch.size < MAX_BATCH_SIZE || batch.has(key);
    if (hasRoom && entry.retryAt <= now) {
      batch.set(key, createRequest(need, batch.get(key)));
    }
  }
  return batch;
}
