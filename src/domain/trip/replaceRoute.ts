import { findCrossings } from '../alert/findCrossings';
import type { RouteWeather } from '../forecast/routeWeather';
import type { SampledRoute } from '../route/types';
import type { TripEngineState } from './advanceTrip';
import { indexRoute } from './matchPosition';
import { transferNotifiedHazards } from './notifiedHazards';
import { INITIAL_PROGRESS } from './progress';

/** Continues the trip on `sampledRoute`, which starts at the driver's position. */
export function replaceRoute(
  state: TripEngineState,
  sampledRoute: SampledRoute,
): TripEngineState {
  const { tracking } = state;
  const route = indexRoute(sampledRoute);
  const matchedAt = tracking.position?.time ?? null;
  return {
    ...state,
    route,
    forecast: null,
    tracking: {
      ...tracking,
      progress: { ...INITIAL_PROGRESS, matchedAt },
      unmatchedSince: null,
    },
    notifiedHazards: transferNotifiedHazards(
      state.notifiedHazards,
      state.route,
      tracking.progress.distanceM,
      route,
    ),
  };
}

/** Measures the known alerts along `route`, so that they apply until it is checked. */
export function transferAlerts(
  weather: RouteWeather,
  route: SampledRoute,
): RouteWeather {
  const alerts = weather.alerts.crossings.map(({ alert }) => alert);
  return {
    ...weather,
    alerts: { ...weather.alerts, crossings: findCrossings(route, alerts) },
  };
}
