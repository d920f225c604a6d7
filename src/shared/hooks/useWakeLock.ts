import { useEffect } from 'react';
import { useServices } from '../../store/StoresProvider';
import { useIsScreenActive } from './useIsScreenActive';

/** Keeps the display on while the screen is visible. */
export function useWakeLock(): void {
  const { wakeLock } = useServices();
  const isActive = useIsScreenActive();
  useEffect(
    () => (isActive ? wakeLock.acquireLock() : undefined),
    [isActive, wakeLock],
  );
}
