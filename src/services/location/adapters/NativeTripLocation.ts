import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type NativePosition = {
  lat: number;
  lon: number;
  /** Epoch milliseconds. */
  time: number;
  accuracyM: number;
  /** Metres per second; negative when unknown. */
  speedMps: number;
  /** Clockwise from true north; negative when unknown. */
  headingDeg: number;
};

export interface Spec extends TurboModule {
  /** Resolves with "granted", "denied" or "undetermined". */
  getPermission(): Promise<string>;
  requestPermission(): Promise<string>;
  /** Rejects when no position arrives within 10 seconds. */
  getCurrentPosition(): Promise<NativePosition>;
  /** `mode` is "off", "screen" or "trip". Only "trip" runs in the background. */
  setMode(mode: string): void;
  readonly onPosition: CodegenTypes.EventEmitter<NativePosition>;
  /** Emits epoch milliseconds once a second while the mode is "trip". */
  readonly onTick: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TripLocation');
