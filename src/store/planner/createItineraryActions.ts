import { clamp } from 'es-toolkit';
import {
  MAX_DWELL_S,
  MAX_STOP_COUNT,
  MIN_DWELL_S,
} from '../../domain/route/itinerary';
import { sampleRoute } from '../../domain/route/sampleRoute';
import { insertStop, orderStops } from '../../domain/route/stopOrder';
import { getItinerary, type RoutePlanner } from './createRoutePlanner';
import type { ItineraryActions, PlannerStore } from './types';

export function createItineraryActions(
  { getState, setState }: Pick<PlannerStore, 'getState' | 'setState'>,
  { planRoute }: RoutePlanner,
): ItineraryActions {
  return {
    setOrigin: origin => planRoute({ origin }),
    setDestination: destination => planRoute({ destination }),
    retryRouting: () => planRoute({}),

    swapEndpoints() {
      const { origin, destination, stops } = getState();
      planRoute({
        origin: destination,
        destination: origin,
        stops: [...stops].reverse(),
      });
    },

    addStop({ label, lat, lon }) {
      const { stops, stopOrderManual } = getState();
      if (stops.length >= MAX_STOP_COUNT) {
        return;
      }
      const stop = { label, lat, lon, dwellS: MIN_DWELL_S };
      const itinerary = getItinerary(getState());
      if (stopOrderManual || !itinerary) {
        planRoute({ stops: [...stops, stop] });
        return;
      }
      // The stop shows at once by great-circle distance; road distances can then move it.
      planRoute({ stops: insertStop(itinerary, stop) }, getRoadDistanceM =>
        insertStop(itinerary, stop, getRoadDistanceM),
      );
    },

    removeStop(removedIndex) {
      const stops = getState().stops.filter(
        (_, index) => index !== removedIndex,
      );
      planRoute({
        stops,
        stopOrderManual: getState().stopOrderManual && stops.length > 0,
      });
    },

    moveStop(fromIndex, toIndex) {
      const stops = [...getState().stops];
      stops.splice(toIndex, 0, ...stops.splice(fromIndex, 1));
      planRoute({ stops, stopOrderManual: true });
    },

    orderStopsAutomatically() {
      const itinerary = getItinerary(getState());
      if (!itinerary) {
        setState({ stopOrderManual: false });
        return;
      }
      planRoute(
        { stops: orderStops(itinerary), stopOrderManual: false },
        getRoadDistanceM => orderStops(itinerary, getRoadDistanceM),
      );
    },

    setStopDwell(changedIndex, dwellS) {
      const stops = getState().stops.map((stop, index) =>
        index === changedIndex
          ? { ...stop, dwellS: clamp(dwellS, MIN_DWELL_S, MAX_DWELL_S) }
          : stop,
      );
      const { routing } = getState();
      if (routing.status !== 'ready') {
        planRoute({ stops });
        return;
      }
      const { itinerary, path } = routing.route;
      const route = sampleRoute({ ...itinerary, stops }, path);
      setState({ stops, routing: { status: 'ready', route }, tripDays: [] });
    },
  };
}
