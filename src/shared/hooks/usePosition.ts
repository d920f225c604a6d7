import { useEffect } from 'react';
import type { Position } from '../../domain/geo/types';
import { MINUTE_MS } from '../../domain/time/units';
import { useAppStore } from '../../store/StoresProvider';
import { useIsScreenActive } from './useIsScreenActive';
import { useNow } from './useNow';

const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;

/** Runs location while the screen is visible. Null without the permission or a recent fix. */
export function usePosition(): Position | null {
  const isActive = useIsScreenActive();
  const now = useNow();
  const position = useAppStore('location', state => state.position);
  const trackPosition = useAppStore('location', state => state.trackPosition);
  useEffect(
    () => (isActive ? trackPosition('screen') : undefined),
    [isActive, trackPosition],
  );
  return position && now - position.time <= MAX_POSITION_AGE_MS
    ? position
    : null;
}
