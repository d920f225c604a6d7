import { isEqual } from 'es-toolkit';
import type { RouteWeather } from '../../domain/forecast/routeWeather';
import type { Route, SampledRoute } from '../../domain/route/types';
import type { EpochMs } from '../../domain/time/units';
import type { RouteState } from '../routes/routeStore';
import type { Plan } from './types';

export function selectPlannedRoute({ routing }: Plan): SampledRoute | null {
  return routing.status === 'ready' ? routing.route : null;
}

/** The departure that every screen shows. */
export function selectShownDeparture(plan: Plan, now: EpochMs): EpochMs {
  return plan.dialDeparture ?? plan.departure ?? now;
}

/** The stored weather of the plan, while its path is still the saved one. */
export function selectSavedWeather(
  plan: Plan,
  savedForecasts: RouteState['savedForecasts'],
): RouteWeather | null {
  const { routeId, savedRoute } = plan;
  const isSavedPath = savedRoute?.pathKey === selectPlannedRoute(plan)?.pathKey;
  return routeId !== null && savedRoute && isSavedPath
    ? savedForecasts[routeId]?.weather ?? null
    : null;
}

const SAVED_FIELDS = [
  'origin',
  'destination',
  'stops',
  'stopOrderManual',
  'tripDays',
] as const;

/** The departure does not count: moving the dial explores a route without editing it. */
export function selectHasUnsavedChanges(plan: Plan, stored: Route): boolean {
  const route = selectPlannedRoute(plan);
  const hasOtherPath =
    route !== null &&
    plan.savedRoute !== null &&
    route.pathKey !== plan.savedRoute.pathKey;
  return (
    hasOtherPath ||
    SAVED_FIELDS.some(field => !isEqual(plan[field], stored[field]))
  );
}
