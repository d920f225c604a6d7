import { isEqual, without } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getNextDeparture } from '../../domain/departure/dial';
import { listDepartureNeeds } from '../../domain/forecast/needs';
import {
  listMissingForecasts,
  type RouteWeather,
} from '../../domain/forecast/routeWeather';
import {
  createSavedForecast,
  SAVED_FORECAST_SPAN_MS,
  updateSavedForecast,
} from '../../domain/forecast/savedForecast';
import type { Route, SampledRoute } from '../../domain/route/types';
import type { EpochMs } from '../../domain/time/units';
import type { Unsubscribe } from '../../services/Unsubscribe';
import {
  readWeatherSources,
  selectRouteWeather,
  subscribeToWeather,
  type WeatherStores,
} from '../routeWeather';
import type { RouteStore } from './routeStore';

export interface RouteRefreshState {
  /** The routes whose forecast or alerts are loading. */
  refreshingIds: string[];
  /** Keeps the route's saved forecast current until the returned function is called. */
  watchRoute(route: Route): Unsubscribe;
}

export type RouteRefreshStore = StoreApi<RouteRefreshState>;

function isLoading(weather: RouteWeather, departure: EpochMs): boolean {
  return (
    weather.alerts.status === 'loading' ||
    listMissingForecasts(weather, departure).some(
      forecast => forecast.missingState === 'loading',
    )
  );
}

/** Equal for two loads that brought the same responses. */
function getLoadSignature({ forecasts, alerts }: RouteWeather): unknown[] {
  const fetchTimes = forecasts.map(({ records }) => records[0]?.fetchedAt);
  return [alerts.status, alerts.checkedAt, fetchTimes];
}

export function createRouteRefreshStore(
  stores: WeatherStores & { routes: RouteStore },
): RouteRefreshStore {
  const { routes, forecasts, alerts } = stores;

  function setRefreshing(id: string, isRefreshing: boolean): void {
    const { refreshingIds } = store.getState();
    if (refreshingIds.includes(id) !== isRefreshing) {
      store.setState({
        refreshingIds: isRefreshing
          ? [...refreshingIds, id]
          : without(refreshingIds, id),
      });
    }
  }

  function startRefresh(
    route: Route,
    sampledRoute: SampledRoute,
  ): Unsubscribe[] {
    let savedSignature: unknown[] = [];

    function saveWhenLoaded(): void {
      const sources = readWeatherSources(stores);
      const departure = getNextDeparture(route, sources.device.currentMinute);
      const weather = selectRouteWeather(sources, sampledRoute);
      const isRefreshing = isLoading(weather, departure);
      setRefreshing(route.id, isRefreshing);
      const signature = getLoadSignature(weather);
      if (
        isRefreshing ||
        !sources.device.isOnline ||
        isEqual(signature, savedSignature)
      ) {
        return;
      }
      savedSignature = signature;
      const saved = routes.getState().savedForecasts[route.id];
      routes
        .getState()
        .saveForecast(
          route,
          saved
            ? updateSavedForecast(saved, weather, departure)
            : createSavedForecast(weather, departure),
        );
    }

    saveWhenLoaded();
    return [
      subscribeToWeather(stores, saveWhenLoaded),
      alerts.getState().watchAlerts(sampledRoute),
      forecasts.getState().addDemand({
        priority: 'card',
        listNeeds: now =>
          listDepartureNeeds(
            sampledRoute.points,
            getNextDeparture(route, now),
            SAVED_FORECAST_SPAN_MS,
          ),
      }),
    ];
  }

  const store = createStore<RouteRefreshState>(() => ({
    refreshingIds: [],

    watchRoute(route) {
      let isWatched = true;
      let subscriptions: Unsubscribe[] = [];

      async function loadAndRefresh(): Promise<void> {
        const { loadSavedForecast, loadSampledRoute } = routes.getState();
        await loadSavedForecast(route);
        // Without a readable path the card keeps its last result. Planner routes it again.
        const sampledRoute = await loadSampledRoute(route).catch(() => null);
        if (sampledRoute && isWatched) {
          subscriptions = startRefresh(route, sampledRoute);
        }
      }

      loadAndRefresh();
      return () => {
        isWatched = false;
        subscriptions.forEach(unsubscribe => unsubscribe());
        setRefreshing(route.id, false);
      };
    },
  }));
  return store;
}
