import { SECOND_MS, type EpochMs } from '../../src/domain/time/units';
import { createEmitter } from './createEmitter';

/** Tuesday, 8:00 AM in Denver. */
export const DEFAULT_START_TIME = Date.parse('2027-01-12T15:00Z');

export type FakeClock = ReturnType<typeof createFakeClock>;

export function createFakeClock(startTime: EpochMs = DEFAULT_START_TIME) {
  const ticks = createEmitter<EpochMs>();
  let now = startTime;
  return {
    getTime: () => now,
    subscribeToTicks: ticks.subscribe,
    /** Synchronously emits a tick after each `stepMs`, and one at the end. */
    advanceTime(durationMs: number, stepMs = SECOND_MS) {
      const endTime = now + durationMs;
      while (now < endTime) {
        now = Math.min(now + stepMs, endTime);
        ticks.emitEvent(now);
      }
    },
  };
}
