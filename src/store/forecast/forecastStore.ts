import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ForecastNeed } from '../../domain/forecast/needs';
import { getCoordinateKey } from '../../domain/forecast/routeWeather';
import { type EpochMs, MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import { ServiceError } from '../../services/ServiceError';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { subscribeToClockSetBack, subscribeToFlag } from '../deviceStore';
import type { StoreContext } from '../StoreContext';
import { createRateLimiter } from './createRateLimiter';
import {
  addFailure,
  addResult,
  type CacheEntry,
  clearFailures,
  EMPTY_ENTRY,
  type ForecastCache,
  writeEntries,
} from './forecastCache';
import { type Batch, listUnmetNeeds, selectBatch } from './selectBatch';

/** In the order in which the queue serves them. */
const PRIORITIES = ['trip', 'screen', 'card'] as const;
/** How often the queue runs while a need waits for a retry or for the rate limit. */
const BUSY_POLL_INTERVAL_MS = 5 * SECOND_MS;
/** How often the queue looks for records that have aged. */
const IDLE_POLL_INTERVAL_MS = 30 * SECOND_MS;

export interface ForecastDemand {
  priority: (typeof PRIORITIES)[number];
  /** Called before each batch, so the needs can follow the clock. */
  listNeeds(now: EpochMs): ForecastNeed[];
}

export interface ForecastState {
  cache: ForecastCache;
  /** Set while the provider's `Retry-After` or a 429 holds back every request. */
  blockedUntil: EpochMs | null;
  /** Keeps the demand's needs loaded and fresh until the returned function is called. */
  addDemand(demand: ForecastDemand): Unsubscribe;
  /** Retries every failed coordinate without waiting for its backoff. */
  retryForecasts(): void;
}

export type ForecastStore = StoreApi<ForecastState>;

function getBlockDurationMs(error: unknown): number | null {
  if (!(error instanceof ServiceError)) {
    return null;
  }
  return (
    error.retryAfterMs ?? (error.kind === 'rateLimited' ? MINUTE_MS : null)
  );
}

/**
 * The one queue for forecast requests. Responses go into a cache by
 * coordinate, so a late one can never replace another route's values.
 */
export function createForecastStore({
  services: { clock, forecastSource },
  device,
}: StoreContext): ForecastStore {
  const demands = new Set<ForecastDemand>();
  const rateLimiter = createRateLimiter();
  let isFetching = false;
  let polledAt = 0;
  let pollIntervalMs = BUSY_POLL_INTERVAL_MS;

  function listAllNeeds(): ForecastNeed[] {
    return PRIORITIES.flatMap(priority =>
      [...demands].filter(demand => demand.priority === priority),
    ).flatMap(demand => demand.listNeeds(clock.getTime()));
  }

  function updateEntries(
    batch: Batch,
    updateEntry: (entry: CacheEntry, index: number) => CacheEntry,
  ): ForecastCache {
    const { cache } = store.getState();
    return writeEntries(
      cache,
      [...batch.keys()].map((key, index) => [
        key,
        updateEntry(cache.get(key) ?? EMPTY_ENTRY, index),
      ]),
      () => new Set(listAllNeeds().map(need => getCoordinateKey(need.point))),
    );
  }

  async function fetchBatch(batch: Batch): Promise<Partial<ForecastState>> {
    const requests = [...batch.values()];
    try {
      const results = await forecastSource.fetchForecasts(requests);
      const now = clock.getTime();
      return {
        cache: updateEntries(batch, (entry, index) =>
          addResult(entry, requests[index], results[index], now),
        ),
      };
    } catch (error) {
      const now = clock.getTime();
      const blockDurationMs = getBlockDurationMs(error);
      return {
        cache: updateEntries(batch, entry => addFailure(entry, now)),
        blockedUntil: blockDurationMs === null ? null : now + blockDurationMs,
      };
    }
  }

  async function processQueue(): Promise<void> {
    const now = clock.getTime();
    polledAt = now;
    const { blockedUntil, cache } = store.getState();
    if (
      isFetching ||
      !device.getState().isOnline ||
      now < (blockedUntil ?? now)
    ) {
      return;
    }
    const unmetNeeds = listUnmetNeeds(listAllNeeds(), cache, now);
    pollIntervalMs =
      unmetNeeds.length > 0 ? BUSY_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
    const batch = selectBatch(unmetNeeds, cache, now);
    if (batch.size === 0 || !rateLimiter.tryAcquire(batch.size, now)) {
      return;
    }
    isFetching = true;
    const changes = await fetchBatch(batch);
    isFetching = false;
    store.setState({ blockedUntil: null, ...changes });
    processQueue();
  }

  const store = createStore<ForecastState>(set => ({
    cache: new Map(),
    blockedUntil: null,

    addDemand(demand) {
      demands.add(demand);
      processQueue();
      return () => demands.delete(demand);
    },

    retryForecasts() {
      set(({ cache }) => ({ cache: clearFailures(cache) }));
      processQueue();
    },
  }));

  clock.subscribeToTicks(now => {
    if (Math.abs(now - polledAt) >= pollIntervalMs) {
      processQueue();
    }
  });
  subscribeToClockSetBack(device, () => {
    store.setState({ blockedUntil: null });
    store.getState().retryForecasts();
  });
  subscribeToFlag(device, 'isOnline', store.getState().retryForecasts);
  return store;
}
