export type HapticPattern = 'tick' | 'caution' | 'danger';

export interface Haptics {
  playHaptic(pattern: HapticPattern): void;
}
