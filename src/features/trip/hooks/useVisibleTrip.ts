import { noop } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import type { ActiveTrip } from '../../../domain/trip/types';
import { useIsScreenActive } from '../../../shared/hooks/useIsScreenActive';
import { useStores } from '../../../store/StoresProvider';

const skipSubscription = () => noop;

/** The active trip. Its updates render nothing while the screen is covered or the phone is locked. */
export function useVisibleTrip(): ActiveTrip | null {
  const { trip } = useStores();
  const isActive = useIsScreenActive();
  return useSyncExternalStore(
    isActive ? trip.subscribe : skipSubscription,
    () => trip.getState().activeTrip,
  );
}
