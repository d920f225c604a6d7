import type { Position } from '../../domain/geo/types';
import { MINUTE_MS } from '../../domain/time/units';
import { useAppStore } from '../../store/StoresProvider';
import { useNow } from './useNow';

const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;

/** The latest reading while it is recent and `isEnabled`, else null. It does not start location. */
export function useRecentPosition(isEnabled = true): Position | null {
  const now = useNow();
  const position = useAppStore('location', state =>
    isEnabled ? state.position : null,
  );
  return position && now - position.time <= MAX_POSITION_AGE_MS
    ? position
    : null;
}
