import { omit } from 'es-toolkit';
import uuid from 'react-native-uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { computeRouteForecast } from '../../domain/forecast/routeForecast';
import type { RouteWeather } from '../../domain/forecast/routeWeather';
import {
  createSavedForecast,
  type SavedForecast,
} from '../../domain/forecast/savedForecast';
import type { Route, SampledRoute, TripDay } from '../../domain/route/types';
import type { EpochMs } from '../../domain/time/units';
import type { SettingsStore } from '../settingsStore';
import { createWriteQueue } from '../storage/createWriteQueue';
import { reportFailedWrite, type StoreContext } from '../StoreContext';
import { createRouteRecords } from './routeRecords';

export interface RouteDraft {
  /** The route to replace, or null for a new one. */
  id: string | null;
  name: string;
  route: SampledRoute;
  weather: RouteWeather;
  departure: EpochMs;
  tripDays: TripDay[];
}

export interface RouteState {
  /** Most recently updated first. */
  routes: Route[];
  /** By route id. Undefined until read from storage; null when none is stored. */
  savedForecasts: Record<string, SavedForecast | null | undefined>;
  unreadableCount: number;
  loadRoutes(): Promise<void>;
  loadSavedForecast(route: Route): Promise<SavedForecast | null>;
  /** Rejects when the stored path cannot be read. */
  loadSampledRoute(route: Route): Promise<SampledRoute>;
  /** Resolves with the route's id, or with null after a failed write. */
  saveRoute(draft: RouteDraft): Promise<string | null>;
  /** Does nothing if `route` was deleted or saved again in the meantime. */
  saveForecast(route: Route, forecast: SavedForecast): Promise<void>;
  renameRoute(id: string, name: string): Promise<boolean>;
  deleteRoute(id: string): Promise<void>;
  /** Includes a route whose save is in flight. Rejects when a removal fails. */
  deleteAllRoutes(): Promise<void>;
}

export type RouteStore = StoreApi<RouteState>;

export function findRoute(
  { routes }: RouteState,
  id: string | null,
): Route | null {
  return routes.find(route => route.id === id) ?? null;
}

function sortRoutes(routes: Route[]): Route[] {
  return [...routes].sort(
    (first, second) => second.updatedAt - first.updatedAt,
  );
}

export function createRouteStore(
  context: StoreContext,
  settings: SettingsStore,
): RouteStore {
  const { services, notices, t } = context;
  const routeRecords = createRouteRecords(context.records);
  // One write at a time, so that none acts on a route that another is changing.
  const enqueueWrite = createWriteQueue();
  const getRoute = (id: string | null) => findRoute(store.getState(), id);

  function getWorstLevel(forecast: SavedForecast): Route['lastWorstLevel'] {
    const { vehicleType } = settings.getState();
    const now = services.clock.getTime();
    return computeRouteForecast({ ...forecast, vehicleType, now }).summary
      .worstLevel;
  }

  function putRoute(route: Route): void {
    store.setState(({ routes }) => ({
      routes: routes.some(({ id }) => id === route.id)
        ? sortRoutes(
            routes.map(other => (other.id === route.id ? route : other)),
          )
        : [route, ...routes],
    }));
  }

  function putForecast(id: string, forecast: SavedForecast | null): void {
    store.setState(({ savedForecasts }) => ({
      savedForecasts: { ...savedForecasts, [id]: forecast },
    }));
  }

  async function saveRoute(draft: RouteDraft): Promise<string | null> {
    const now = services.clock.getTime();
    const { itinerary, path } = draft.route;
    const forecast = createSavedForecast(draft.weather, draft.departure);
    const route: Route = {
      ...itinerary,
      id: draft.id ?? uuid.v4(),
      name: draft.name,
      createdAt: getRoute(draft.id)?.createdAt ?? now,
      updatedAt: now,
      revisionId: uuid.v4(),
      distanceM: path.distanceM,
      durationS: path.durationS,
      lastDeparture: draft.departure,
      lastWorstLevel: getWorstLevel(forecast),
      tripDays: draft.tripDays,
    };
    const write = routeRecords.writeRevision(route, path, forecast);
    if (!(await reportFailedWrite(context, write))) {
      return null;
    }
    putForecast(route.id, forecast);
    putRoute(route);
    return route.id;
  }

  async function saveForecast(
    { id, revisionId }: Route,
    forecast: SavedForecast,
  ): Promise<void> {
    const route = getRoute(id);
    if (route?.revisionId !== revisionId) {
      return;
    }
    putForecast(id, forecast);
    await routeRecords.writeForecast(route, forecast);
    const lastWorstLevel = getWorstLevel(forecast);
    if (lastWorstLevel !== route.lastWorstLevel) {
      await routeRecords.writeRoute({ ...route, lastWorstLevel });
      putRoute({ ...route, lastWorstLevel });
    }
  }

  async function renameRoute(id: string, name: string): Promise<void> {
    const route = getRoute(id);
    if (route) {
      const renamed = { ...route, name, updatedAt: services.clock.getTime() };
      await routeRecords.writeRoute(renamed);
      putRoute(renamed);
    }
  }

  async function deleteRoute(id: string): Promise<void> {
    await routeRecords.removeRoute(id);
    store.setState(({ routes, savedForecasts }) => ({
      routes: routes.filter(route => route.id !== id),
      savedForecasts: omit(savedForecasts, [id]),
    }));
  }

  const store = createStore<RouteState>((set, get) => ({
    routes: [],
    savedForecasts: {},
    unreadableCount: 0,

    async loadRoutes() {
      const { routes, unreadableCount } = await routeRecords.readRoutes();
      set({ routes: sortRoutes(routes), savedForecasts: {}, unreadableCount });
    },

    async loadSavedForecast(route) {
      if (get().savedForecasts[route.id] === undefined) {
        const stored = await routeRecords.readForecast(route);
        // During the read, the route can have been deleted or saved again.
        if (getRoute(route.id)) {
          putForecast(route.id, get().savedForecasts[route.id] ?? stored);
        }
      }
      return get().savedForecasts[route.id] ?? null;
    },

    loadSampledRoute: routeRecords.readSampledRoute,

    saveRoute: draft => enqueueWrite(() => saveRoute(draft)),

    async saveForecast(route, forecast) {
      const write = enqueueWrite(() => saveForecast(route, forecast));
      await reportFailedWrite(context, write);
    },

    renameRoute: (id, name) =>
      reportFailedWrite(
        context,
        enqueueWrite(() => renameRoute(id, name)),
      ),

    async deleteRoute(id) {
      try {
        await enqueueWrite(() => deleteRoute(id));
      } catch {
        notices.getState().showError(t('common.deleteFailed'));
      }
    },

    deleteAllRoutes: () =>
      enqueueWrite(async () => {
        await routeRecords.removeAllRoutes();
        set({ routes: [], savedForecasts: {}, unreadableCount: 0 });
      }),
  }));
  return store;
}
