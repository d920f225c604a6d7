import { debounce } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { snapDeparture } from '../../domain/departure/dial';
import type { Route, SampledRoute } from '../../domain/route/types';
import type { EpochMs } from '../../domain/time/units';
import { subscribeToFlag } from '../deviceStore';
import type { RouteStore } from '../routes/routeStore';
import {
  readWeatherSources,
  selectRouteWeather,
  type WeatherStores,
} from '../routeWeather';
import type { SettingsStore } from '../settingsStore';
import type { StoreContext } from '../StoreContext';
import { createItineraryActions } from './createItineraryActions';
import { createRoutePlanner } from './createRoutePlanner';
import {
  selectPlannedRoute,
  selectSavedWeather,
  selectShownDeparture,
} from './selectors';
import type {
  DepartureActions,
  Plan,
  PlannerState,
  PlannerStore,
} from './types';

const COMMIT_DELAY_MS = 300;

const EMPTY_PLAN: Plan = {
  routeId: null,
  origin: null,
  destination: null,
  stops: [],
  stopOrderManual: false,
  routing: { status: 'missingEndpoint' },
  savedRoute: null,
  departure: null,
  dialDeparture: null,
  isDialMoving: false,
  tripDays: [],
};

function createDepartureActions(
  setState: PlannerStore['setState'],
  getNow: () => EpochMs,
): DepartureActions {
  const commitDeparture = (departure: EpochMs | null) =>
    setState({ departure, dialDeparture: null, isDialMoving: false });
  const commitAfterDelay = debounce(commitDeparture, COMMIT_DELAY_MS);
  return {
    moveDial(time) {
      commitAfterDelay.cancel();
      setState({
        dialDeparture: snapDeparture(time, getNow()),
        isDialMoving: true,
      });
    },
    releaseDial(time) {
      const dialDeparture = snapDeparture(time, getNow());
      setState({ dialDeparture, isDialMoving: false });
      commitAfterDelay(dialDeparture);
    },
    setDeparture(time) {
      commitAfterDelay.cancel();
      commitDeparture(time);
    },
  };
}

export function createPlannerStore(
  { services }: StoreContext,
  stores: WeatherStores & { settings: SettingsStore; routes: RouteStore },
): PlannerStore {
  const { device, settings, routes } = stores;
  const getNow = () => device.getState().currentMinute;

  const store = createStore<PlannerState>((set, get, api) => {
    const routePlanner = createRoutePlanner(api, services.router, settings);

    function replacePlan(plan: Partial<Plan>): AbortSignal {
      get().setDeparture(null);
      set({ ...EMPTY_PLAN, ...plan });
      return routePlanner.restartRequest();
    }

    async function openSavedRoute(route: Route): Promise<void> {
      const { id, origin, destination, stops, stopOrderManual, tripDays } =
        route;
      const signal = replacePlan({
        routeId: id,
        origin,
        destination,
        stops,
        stopOrderManual,
        tripDays,
        departure: route.lastDeparture > getNow() ? route.lastDeparture : null,
        routing: { status: 'routing' },
      });
      const [savedRoute, savedForecast] = await Promise.all([
        routes
          .getState()
          .loadSampledRoute(route)
          .catch(() => null),
        routes.getState().loadSavedForecast(route),
      ]);
      if (signal.aborted) {
        return;
      }
      if (!savedRoute) {
        // The stored path is unreadable, and the itinerary is enough to route again.
        return routePlanner.planRoute({});
      }
      const showsLastBubbles = savedForecast && !device.getState().isOnline;
      set({
        savedRoute,
        routing: { status: 'ready', route: savedRoute },
        departure: showsLastBubbles ? savedForecast.departure : get().departure,
      });
    }

    async function savePlan(name: string): Promise<boolean> {
      const plan = get();
      const route = selectPlannedRoute(plan);
      if (!route) {
        return false;
      }
      const savedWeather = selectSavedWeather(
        plan,
        routes.getState().savedForecasts,
      );
      const routeId = await routes.getState().saveRoute({
        id: plan.routeId,
        name,
        route,
        weather: selectRouteWeather(
          readWeatherSources(stores),
          route,
          savedWeather,
        ),
        departure: selectShownDeparture(plan, getNow()),
        tripDays: plan.tripDays,
      });
      if (routeId !== null && get().origin === plan.origin) {
        set({ routeId, savedRoute: route });
      }
      return routeId !== null;
    }

    const getReadyPlan = (route: SampledRoute): Partial<Plan> => ({
      ...route.itinerary,
      routing: { status: 'ready', route },
      tripDays: [],
    });

    return {
      ...EMPTY_PLAN,
      ...createItineraryActions(api, routePlanner),
      ...createDepartureActions(set, getNow),
      openSavedRoute,
      savePlan,
      startNewPlan: () => replacePlan({}),
      restorePlan: replacePlan,
      selectRoute: route => set(getReadyPlan(route)),
      openUnsavedRoute: (route, departure) =>
        replacePlan({ ...getReadyPlan(route), departure }),
      setTripDays: tripDays => set({ tripDays }),
    };
  });

  subscribeToFlag(device, 'isOnline', () => {
    const { routing, retryRouting } = store.getState();
    if (routing.status === 'failed') {
      retryRouting();
    }
  });
  return store;
}
