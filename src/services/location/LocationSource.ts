import type { Position } from '../../domain/geo/types';
import type { Unsubscribe } from '../Unsubscribe';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

/** `trip` continues while the app is in the background; `screen` does not. */
export type LocationMode = 'off' | 'screen' | 'trip';

export interface LocationSource {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when no position arrives within 10 seconds. */
  getCurrentPosition(): Promise<Position>;
  setMode(mode: LocationMode): void;
  subscribeToPositions(listener: (position: Position) => void): Unsubscribe;
}
