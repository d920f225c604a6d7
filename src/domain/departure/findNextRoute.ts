import { maxBy, minBy } from 'es-toolkit';
import type { Route } from '../route/types';
import type { EpochMs } from '../time/units';

/** The route with the earliest future departure, else the last used. */
export function findNextRoute(routes: Route[], now: EpochMs): Route | null {
  const upcomingRoutes = routes.filter(route => route.lastDeparture > now);
  return (
    minBy(upcomingRoutes, route => route.lastDeparture) ??
    maxBy(routes, route => route.updatedAt) ??
    null
  );
}
