import { useIsFocused } from '@react-navigation/native';
import { useAppStore } from '../../store/StoresProvider';

/** True while the user can see the screen. Loading and animation stop otherwise. */
export function useIsScreenActive(): boolean {
  const isForeground = useAppStore('device', state => state.isForeground);
  return useIsFocused() && isForeground;
}
