import { unionBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { findCrossings } from '../domain/alert/findCrossings';
import type { RouteAlerts } from '../domain/alert/types';
import type { SampledRoute } from '../domain/route/types';
import { type EpochMs, MINUTE_MS } from '../domain/time/units';
import { ServiceError } from '../services/ServiceError';
import type { Unsubscribe } from '../services/Unsubscribe';
import { subscribeToClockSetBack, subscribeToFlag } from './deviceStore';
import type { StoreContext } from './StoreContext';

const DEFAULT_INTERVAL_MS = 5 * MINUTE_MS;
const RETRY_DELAY_MS = MINUTE_MS;
/** Routes that nothing watches are dropped above this count. */
const MAX_ROUTE_COUNT = 30;

export const UNCHECKED_ALERTS: RouteAlerts = {
  status: 'loading',
  coverage: 'full',
  checkedAt: null,
  crossings: [],
};

interface AlertWatch {
  route: SampledRoute;
  intervalMs: number;
}

interface AlertEntry {
  alerts: RouteAlerts;
  /** Set after a failed or incomplete check. */
  retryAt: EpochMs | null;
}

export interface AlertState {
  /** By `pathKey`, least recently checked first. */
  entries: ReadonlyMap<string, AlertEntry>;
  /** Checks the route's alerts each `intervalMs` until the returned function is called. */
  watchAlerts(route: SampledRoute, intervalMs?: number): Unsubscribe;
  /** Repeats every failed or incomplete check now. */
  retryAlerts(): void;
}

export type AlertStore = StoreApi<AlertState>;

export function createAlertStore({
  services: { alertFeed, clock },
  device,
}: StoreContext): AlertStore {
  const watches = new Set<AlertWatch>();
  const pendingKeys = new Set<string>();
  const getEntry = (route: SampledRoute) =>
    store.getState().entries.get(route.pathKey);

  function writeEntry({ pathKey }: SampledRoute, entry: AlertEntry): void {
    const watchedKeys = new Set([...watches].map(({ route }) => route.pathKey));
    const others = [...store.getState().entries].filter(
      ([key], index, { length }) =>
        key !== pathKey &&
        (watchedKeys.has(key) || length - index < MAX_ROUTE_COUNT),
    );
    store.setState({ entries: new Map([...others, [pathKey, entry]]) });
  }

  async function fetchEntry(route: SampledRoute): Promise<AlertEntry> {
    const earlier = getEntry(route)?.alerts ?? UNCHECKED_ALERTS;
    try {
      const { alerts, coverage, isComplete } = await alertFeed.fetchAlerts(
        route.points,
      );
      const checkedAt = clock.getTime();
      const crossings = findCrossings(route, alerts);
      if (isComplete) {
        return {
          alerts: { status: 'checked', coverage, checkedAt, crossings },
          retryAt: null,
        };
      }
      // An alert that an incomplete report lacks may still be active.
      const known = unionBy(
        crossings,
        earlier.crossings,
        ({ alert }) => alert.id,
      );
      return {
        alerts: { status: 'incomplete', coverage, checkedAt, crossings: known },
        retryAt: checkedAt + 2 * RETRY_DELAY_MS,
      };
    } catch (error) {
      const retryAfterMs =
        error instanceof ServiceError ? error.retryAfterMs : null;
      return {
        alerts: { ...earlier, status: 'failed' },
        retryAt: clock.getTime() + (retryAfterMs ?? RETRY_DELAY_MS),
      };
    }
  }

  async function checkRoute(route: SampledRoute): Promise<void> {
    if (pendingKeys.has(route.pathKey) || !device.getState().isOnline) {
      return;
    }
    pendingKeys.add(route.pathKey);
    const entry = await fetchEntry(route);
    pendingKeys.delete(route.pathKey);
    writeEntry(route, entry);
  }

  function checkIfDue({ route, intervalMs }: AlertWatch): void {
    const entry = getEntry(route);
    const dueAt = entry?.retryAt ?? (entry?.alerts.checkedAt ?? 0) + intervalMs;
    if (clock.getTime() >= dueAt) {
      checkRoute(route);
    }
  }

  const store = createStore<AlertState>(() => ({
    entries: new Map(),

    watchAlerts(route, intervalMs = DEFAULT_INTERVAL_MS) {
      const watch = { route, intervalMs };
      watches.add(watch);
      checkIfDue(watch);
      return () => watches.delete(watch);
    },

    retryAlerts() {
      for (const { route } of watches) {
        const alerts = getEntry(route)?.alerts ?? UNCHECKED_ALERTS;
        if (alerts.status !== 'checked' && device.getState().isOnline) {
          writeEntry(route, {
            alerts: { ...alerts, status: 'loading' },
            retryAt: 0,
          });
          checkRoute(route);
        }
      }
    },
  }));

  clock.subscribeToTicks(() => watches.forEach(checkIfDue));
  subscribeToClockSetBack(device, () => {
    const dueEntries = [...store.getState().entries].map(
      ([key, entry]): [string, AlertEntry] => [key, { ...entry, retryAt: 0 }],
    );
    store.setState({ entries: new Map(dueEntries) });
  });
  subscribeToFlag(device, 'isOnline', store.getState().retryAlerts);
  return store;
}
