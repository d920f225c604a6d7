import { compact, uniq } from 'es-toolkit';
import { shallow } from 'zustand/vanilla/shallow';
import { findNextRoute } from '../../domain/departure/findNextRoute';
import type { Route } from '../../domain/route/types';
import type { Clock } from '../../services/clock/Clock';
import type { WidgetRoute } from '../../services/surfaces/SurfaceSnapshot';
import type { CoreStores } from '../../store/createCoreStores';
import { buildWidgetRoute, type WidgetInput } from './buildWidgetRoute';

interface CacheEntry {
  input: WidgetInput;
  widgetRoute: WidgetRoute;
}

/** Lets pending input and rendering run. A tick resumes it while timers are suspended. */
function yieldToEventLoop(clock: Clock): Promise<void> {
  return new Promise(resolve => {
    const timeoutId = setTimeout(resumeWork, 0);
    const unsubscribe = clock.subscribeToTicks(resumeWork);

    function resumeWork(): void {
      clearTimeout(timeoutId);
      unsubscribe();
      resolve();
    }
  });
}

/**
 * Calls `listener` with the widget content of all saved routes, the next route
 * first, and again when it can have changed. It builds one route per task, and
 * only the routes whose inputs changed.
 */
export function watchWidgetRoutes(
  { routes, settings, formatter, device, services: { clock } }: CoreStores,
  listener: (widgetRoutes: WidgetRoute[]) => void,
): void {
  const cache = new WeakMap<Route, CacheEntry>();
  let isUpdating = false;
  let isUpdateRequested = false;

  async function getWidgetRoute(route: Route): Promise<WidgetRoute> {
    // After a failed read the widget asks to open the app. The next update reads again.
    const saved = await routes
      .getState()
      .loadSavedForecast(route)
      .catch(() => null);
    const input = {
      route,
      weather: saved?.weather ?? null,
      vehicleType: settings.getState().vehicleType,
      format: formatter.getState().format,
    };
    const cached = cache.get(route);
    if (cached && shallow(cached.input, input)) {
      return cached.widgetRoute;
    }
    await yieldToEventLoop(clock);
    const widgetRoute = buildWidgetRoute(input, clock.getTime());
    cache.set(route, { input, widgetRoute });
    return widgetRoute;
  }

  async function listWidgetRoutes(): Promise<WidgetRoute[]> {
    const savedRoutes = routes.getState().routes;
    const nextRoute = findNextRoute(savedRoutes, clock.getTime());
    const widgetRoutes = [];
    for (const route of uniq(compact([nextRoute, ...savedRoutes]))) {
      widgetRoutes.push(await getWidgetRoute(route));
    }
    return widgetRoutes;
  }

  async function requestUpdate(): Promise<void> {
    isUpdateRequested = true;
    if (isUpdating) {
      return;
    }
    isUpdating = true;
    try {
      while (isUpdateRequested) {
        isUpdateRequested = false;
        listener(await listWidgetRoutes());
      }
    } finally {
      isUpdating = false;
    }
  }

  for (const store of [routes, settings, formatter, device]) {
    store.subscribe(requestUpdate);
  }
  requestUpdate();
}
