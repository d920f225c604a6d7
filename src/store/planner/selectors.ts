import type { RouteWeather } from '../../domain/forecast/routeWeather';
import type { SampledRoute } from '../../domain/route/types';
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
