import type { EpochMs } from '../../domain/time/units';
import { useAppStore } from '../../store/StoresProvider';

/** The current time, to the minute. */
export function useNow(): EpochMs {
  return useAppStore('device', state => state.currentMinute);
}
