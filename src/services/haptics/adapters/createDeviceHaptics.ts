import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../Haptics';

const FEEDBACK_TYPES = {
  tick: 'selection',
  caution: 'notificationWarning',
  danger: 'notificationError',
} as const;

export function createDeviceHaptics(): Haptics {
  return { playHaptic: pattern => trigger(FEEDBACK_TYPES[pattern]) };
}
