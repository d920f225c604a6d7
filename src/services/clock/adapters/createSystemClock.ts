import { SECOND_MS } from '../../../domain/time/units';
import type { Spec as TripLocationModule } from '../../location/adapters/NativeTripLocation';
import type { Clock } from '../Clock';

/** While the timer and the native module both tick, this drops one of each pair. */
const MIN_TICK_INTERVAL_MS = 750;

export function createSystemClock(tripLocation: TripLocationModule): Clock {
  return {
    getTime: () => Date.now(),

    subscribeToTicks(listener) {
      let lastTickTime = 0;

      function handleTick() {
        const now = Date.now();
        // The difference is negative after the device's clock is set back.
        if (Math.abs(now - lastTickTime) >= MIN_TICK_INTERVAL_MS) {
          lastTickTime = now;
          listener(now);
        }
      }

      const intervalId = setInterval(handleTick, SECOND_MS);
      const nativeSubscription = tripLocation.onTick(handleTick);
      return () => {
        clearInterval(intervalId);
        nativeSubscription.remove();
      };
    },
  };
}
