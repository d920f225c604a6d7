import {
  arePlacesIdentical,
  listWaypoints,
} from '../../domain/route/itinerary';
import { sampleRoute } from '../../domain/route/sampleRoute';
import {
  createMatrixLookup,
  type GetTravelDistanceM,
} from '../../domain/route/stopOrder';
import type { Itinerary, Stop } from '../../domain/route/types';
import type { Router } from '../../services/router/Router';
import { getErrorKind } from '../../services/ServiceError';
import type { SettingsStore } from '../settingsStore';
import type { Plan, PlannerStore } from './types';

/** Returns the plan's stops in their best order under a measure of distance. */
type OrderStops = (getTravelDistanceM: GetTravelDistanceM) => Stop[];

export interface RoutePlanner {
  /** Applies `changes` and routes the result. `orderStops` runs first, on road distances. */
  planRoute(changes: Partial<Plan>, orderStops?: OrderStops): Promise<void>;
  /** Abandons the request in flight, and returns the signal for the next one. */
  restartRequest(): AbortSignal;
}

export function getItinerary(plan: Plan): Itinerary | null {
  const { origin, destination, stops, stopOrderManual } = plan;
  return origin && destination
    ? { origin, destination, stops, stopOrderManual }
    : null;
}

export function createRoutePlanner(
  { getState, setState }: Pick<PlannerStore, 'getState' | 'setState'>,
  router: Router,
  settings: SettingsStore,
): RoutePlanner {
  let controller = new AbortController();

  function restartRequest(): AbortSignal {
    controller.abort();
    controller = new AbortController();
    return controller.signal;
  }

  function createRequest(itinerary: Itinerary, signal: AbortSignal) {
    const { vehicleType } = settings.getState();
    return { waypoints: listWaypoints(itinerary), vehicleType, signal };
  }

  /** An empty matrix makes every pair use its great-circle distance. */
  async function fetchRoadDistances(itinerary: Itinerary, signal: AbortSignal) {
    const request = createRequest(itinerary, signal);
    const matrix = await router.fetchDistanceMatrix(request).catch(() => []);
    return createMatrixLookup(request.waypoints, matrix);
  }

  async function planRoute(
    changes: Partial<Plan>,
    orderStops?: OrderStops,
  ): Promise<void> {
    const signal = restartRequest();
    const itinerary = getItinerary({ ...getState(), ...changes });
    const setStatus = (
      status: 'missingEndpoint' | 'identicalEndpoints' | 'routing',
    ) => setState({ ...changes, routing: { status }, tripDays: [] });
    if (!itinerary) {
      return setStatus('missingEndpoint');
    }
    if (
      listWaypoints(itinerary).every(place =>
        arePlacesIdentical(place, itinerary.origin),
      )
    ) {
      return setStatus('identicalEndpoints');
    }
    setStatus('routing');

    if (orderStops && itinerary.stops.length > 1) {
      const getRoadDistanceM = await fetchRoadDistances(itinerary, signal);
      return signal.aborted
        ? undefined
        : planRoute({ stops: orderStops(getRoadDistanceM) });
    }
    try {
      const path = await router.findPath(createRequest(itinerary, signal));
      if (!signal.aborted) {
        const route = sampleRoute(itinerary, path);
        setState({ routing: { status: 'ready', route } });
      }
    } catch (error) {
      if (!signal.aborted) {
        setState({
          routing: { status: 'failed', errorKind: getErrorKind(error) },
        });
      }
    }
  }

  return { planRoute, restartRequest };
}
