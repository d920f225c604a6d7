import type { EpochMs } from '../../domain/time/units';
import type { Unsubscribe } from '../Unsubscribe';

export interface Clock {
  getTime(): EpochMs;
  /**
   * Calls `listener` about once a second. During a trip the ticks continue
   * while the phone is locked, when JavaScript timers do not run.
   */
  subscribeToTicks(listener: (now: EpochMs) => void): Unsubscribe;
}
