import { useEffect, useEffectEvent } from 'react';
import type { Route } from '../../domain/route/types';
import { useAppStore } from '../../store/StoresProvider';
import { useIsScreenActive } from './useIsScreenActive';

/** Keeps the saved forecast of `route` current while the screen is visible. */
export function useRouteRefresh(route: Route | null): void {
  const isActive = useIsScreenActive();
  const watchRoute = useAppStore('routeRefresh', state => state.watchRoute);
  const startWatch = useEffectEvent(() =>
    route ? watchRoute(route) : undefined,
  );
  // A refresh changes `route` itself, so only a new revision restarts the watch.
  const revisionId = route?.revisionId;
  useEffect(
    () => (isActive ? startWatch() : undefined),
    [isActive, revisionId],
  );
}
