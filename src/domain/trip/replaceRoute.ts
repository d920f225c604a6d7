import type { SampledRoute } from '../route/types';
import type { TripEngineState } from './advanceTrip';
import { indexRoute } from './matchPosition';
import { transferNotifiedHazards } from './notifiedHazards';
import { INITIAL_PROGRESS } from './progress';
import { mergeBubblePoints } from './sharedRoad';

/** Continues the trip on `sampledRoute`, which starts at the driver's position. */
export function replaceRoute(
  state: TripEngineState,
  sampledRoute: SampledRoute,
): TripEngineState {
  const { tracking } = state;
  const progressM = tracking.progress.distanceM;
  const indexedRoute = indexRoute(sampledRoute);
  const route = {
    ...indexedRoute,
    points: mergeBubblePoints(state.route, progressM, indexedRoute),
  };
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
      progressM,
      route,
    ),
  };
}
