import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** `json` is a `SurfaceSnapshot`. Updates the widgets, the live activity and the watch. */
  publishSnapshot(json: string): Promise<void>;
  /** `level` is "caution" or "danger". Resolves within 3 seconds. */
  playWatchHaptic(key: string, level: string): Promise<boolean>;
  readEndedTripId(): Promise<string | null>;
  /** Emits the id of the trip that the live activity or the watch ended. */
  readonly onEndTrip: CodegenTypes.EventEmitter<string>;
}

/** Null on Android, which has no such module. */
export default TurboModuleRegistry.get<Spec>('TripSurfaces');
