import { useEffect } from 'react';
import type { Position } from '../../domain/geo/types';
import { useAppStore } from '../../store/StoresProvider';
import { useIsScreenActive } from './useIsScreenActive';
import { useRecentPosition } from './useRecentPosition';

/**
 * Runs location while the screen is visible. Null without the permission or a
 * recent fix, and on a hidden screen, which a trip's positions must not re-render.
 */
export function usePosition(): Position | null {
  const isActive = useIsScreenActive();
  const trackPosition = useAppStore('location', state => state.trackPosition);
  useEffect(
    () => (isActive ? trackPosition('screen') : undefined),
    [isActive, trackPosition],
  );
  return useRecentPosition(isActive);
}
