import type { HapticPattern } from '../../src/services/haptics/Haptics';

export function createFakeHaptics() {
  const playedPatterns: HapticPattern[] = [];
  return {
    playedPatterns,
    playHaptic(pattern: HapticPattern) {
      playedPatterns.push(pattern);
    },
  };
}
