import type { ForecastNeed } from '../../domain/forecast/needs';
import { mergeRecords } from '../../domain/forecast/routeWeather';
import {
  containsRange,
  getAgeMs,
  isExpired,
} from '../../domain/forecast/series';
import type { ForecastRecord } from '../../domain/forecast/types';
import { type EpochMs, MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import type {
  ForecastRequest,
  ForecastResult,
} from '../../services/forecast/ForecastSource';

/** About 25 MB of full-range series. Coordinates in use are kept beyond it. */
const MAX_ENTRY_COUNT = 1500;
const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;

export interface CacheEntry {
  records: ForecastRecord[];
  /** When the provider last reported the coordinate as outside its coverage. */
  outOfCoverageAt: EpochMs | null;
  /** Consecutive failed requests. */
  failureCount: number;
  retryAt: EpochMs;
}

/** By coordinate key, least recently written first. */
export type ForecastCache = ReadonlyMap<number, CacheEntry>;

export const EMPTY_ENTRY: CacheEntry = {
  records: [],
  outOfCoverageAt: null,
  failureCount: 0,
  retryAt: 0,
};

export function isNeedMet(
  { records, outOfCoverageAt }: CacheEntry,
  need: ForecastNeed,
  now: EpochMs,
): boolean {
  if (outOfCoverageAt !== null && !isExpired(outOfCoverageAt, now)) {
    return true;
  }
  return records.some(
    ({ range, fetchedAt }) =>
      getAgeMs(fetchedAt, now) < need.maxAgeMs &&
      containsRange(range, need.range),
  );
}

export function addResult(
  entry: CacheEntry,
  { range }: ForecastRequest,
  result: ForecastResult,
  now: EpochMs,
): CacheEntry {
  if (result === 'outOfCoverage') {
    return { ...EMPTY_ENTRY, outOfCoverageAt: now };
  }
  const records = mergeRecords([
    { range, series: result, fetchedAt: now },
    ...entry.records.filter(record => !isExpired(record.fetchedAt, now)),
  ]);
  return { ...EMPTY_ENTRY, records };
}

export function addFailure(entry: CacheEntry, now: EpochMs): CacheEntry {
  const delayMs = FIRST_RETRY_DELAY_MS * 2 ** entry.failureCount;
  return {
    ...entry,
    failureCount: entry.failureCount + 1,
    retryAt: now + Math.min(delayMs, MAX_RETRY_DELAY_MS),
  };
}

export function clearFailures(cache: ForecastCache): ForecastCache {
  return new Map(
    [...cache].map(([key, entry]) => [
      key,
      { ...entry, failureCount: 0, retryAt: 0 },
    ]),
  );
}

/** Returns a cache with `updates`, without the oldest unused entries above the size bound. */
export function writeEntries(
  cache: ForecastCache,
  updates: [key: number, entry: CacheEntry][],
  listKeysInUse: () => Set<number>,
): ForecastCache {
  const updatedCache = new Map(cache);
  for (const [key, entry] of updates) {
    updatedCache.delete(key);
    updatedCache.set(key, entry);
  }
  const excessCount = updatedCache.size - MAX_ENTRY_COUNT;
  if (excessCount > 0) {
    const keysInUse = listKeysInUse();
    [...updatedCache.keys()]
      .filter(key => !keysInUse.has(key))
      .slice(0, excessCount)
      .forEach(key => updatedCache.delete(key));
  }
  return updatedCache;
}
