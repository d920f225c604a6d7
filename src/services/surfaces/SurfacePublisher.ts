import type { Unsubscribe } from '../Unsubscribe';
import type { SurfaceSnapshot } from './SurfaceSnapshot';

export interface WatchHaptic {
  /** The watch plays each key once. */
  key: string;
  level: 'caution' | 'danger';
}

export interface SurfacePublisher {
  publishSnapshot(snapshot: SurfaceSnapshot): Promise<void>;
  /** Resolves with true when an active watch app played the haptic. */
  playWatchHaptic(haptic: WatchHaptic): Promise<boolean>;
  /** The last trip that a surface ended, possibly while JavaScript was not running. */
  readEndedTripId(): Promise<string | null>;
  subscribeToEndTrip(listener: (tripId: string) => void): Unsubscribe;
}
