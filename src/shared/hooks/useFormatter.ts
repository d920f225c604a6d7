import { useAppStore } from '../../store/StoresProvider';
import type { Formatter } from '../format/createFormatter';

/** Re-renders the component when the units or the clock format change. */
export function useFormatter(): Formatter {
  return useAppStore('formatter', state => state.format);
}
