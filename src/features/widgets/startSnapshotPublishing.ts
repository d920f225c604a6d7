import type { WidgetRoute } from '../../services/surfaces/SurfaceSnapshot';
import type { Stores } from '../../store/createStores';
import { buildSurfaceSnapshot } from './buildSurfaceSnapshot';
import { createSnapshotThrottle } from './createSnapshotThrottle';
import { watchWidgetRoutes } from './watchWidgetRoutes';

/** Keeps the widgets, the live activity and the watch current. Call it after storage has loaded. */
export function startSnapshotPublishing(stores: Stores): void {
  const { services, settings, formatter, trip } = stores;
  const offerSnapshot = createSnapshotThrottle(services);
  /** Null until every route is built: a widget shows a missing route as deleted. */
  let widgetRoutes: WidgetRoute[] | null = null;

  function offerCurrentSnapshot(options?: { isImmediate: boolean }): void {
    if (widgetRoutes) {
      const content = buildSurfaceSnapshot({
        format: formatter.getState().format,
        haptics: settings.getState().haptics,
        activeTrip: trip.getState().activeTrip,
        widgetRoutes,
      });
      offerSnapshot(content, options);
    }
  }

  watchWidgetRoutes(stores, latestRoutes => {
    widgetRoutes = latestRoutes;
    offerCurrentSnapshot();
  });
  // The formatter subscribed to the settings earlier, so it has the new units here.
  settings.subscribe(() => offerCurrentSnapshot({ isImmediate: true }));
  trip.subscribe(() => offerCurrentSnapshot());
  services.clock.subscribeToTicks(() => offerCurrentSnapshot());
}
