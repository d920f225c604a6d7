import QuickLRU from 'quick-lru';
import { MINUTE_MS, type EpochMs } from '../../../domain/time/units';
import type { Clock } from '../../clock/Clock';

/** How long the routes that refresh together share one response of a feed. */
export const FEED_MAX_AGE_MS = 1.5 * MINUTE_MS;

export type TimeSource = Pick<Clock, 'getTime'>;

/** Shares a request by key, also while it is in flight. A rejection is not kept. */
export interface RequestCache<T> {
  hasResponse(key: string): boolean;
  getResponse(key: string, sendRequest: () => Promise<T>): Promise<T>;
}

export function createRequestCache<T>(
  clock: TimeSource,
  { maxAgeMs, maxSize }: { maxAgeMs: number; maxSize: number },
): RequestCache<T> {
  const entries = new QuickLRU<
    string,
    { requestedAt: EpochMs; response: Promise<T> }
  >({ maxSize });

  function findResponse(key: string): Promise<T> | null {
    const entry = entries.get(key);
    // The difference is negative after the device's clock is set back.
    return entry && Math.abs(clock.getTime() - entry.requestedAt) < maxAgeMs
      ? entry.response
      : null;
  }

  return {
    hasResponse: key => findResponse(key) !== null,
    getResponse(key, sendRequest) {
      const cachedResponse = findResponse(key);
      if (cachedResponse) {
        return cachedResponse;
      }
      const response = sendRequest();
      entries.set(key, { requestedAt: clock.getTime(), response });
      response.catch(() => entries.delete(key));
      return response;
    },
  };
}
