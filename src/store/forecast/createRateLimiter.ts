import { sumBy } from 'es-toolkit';
import { type EpochMs, MINUTE_MS } from '../../domain/time/units';

const COORDINATE_LIMIT_PER_MINUTE = 500;

export interface RateLimiter {
  /** Counts the request and returns true if the last minute stays under the limit with it. */
  tryAcquire(coordinateCount: number, now: EpochMs): boolean;
}

export function createRateLimiter(): RateLimiter {
  let requests: { time: EpochMs; coordinateCount: number }[] = [];
  return {
    tryAcquire(coordinateCount, now) {
      requests = requests.filter(
        ({ time }) => Math.abs(now - time) <= MINUTE_MS,
      );
      const recentCount = sumBy(requests, request => request.coordinateCount);
      if (recentCount + coordinateCount >= COORDINATE_LIMIT_PER_MINUTE) {
        return false;
      }
      requests.push({ time: now, coordinateCount });
      return true;
    },
  };
}
