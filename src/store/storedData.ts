import type { Stores } from './createStores';

/** Reads storage into the stores. One subject that fails does not hold back the others. */
export async function loadStoredData(stores: Stores): Promise<void> {
  const { settings, routes, recentPlaces, location, trip, billing } = stores;
  const results = await Promise.allSettled([
    settings.getState().loadSettings(),
    routes.getState().loadRoutes(),
    recentPlaces.getState().loadPlaces(),
    location.getState().loadPermission(),
  ]);
  // A resumed trip needs the settings and the location permission.
  results.push(...(await Promise.allSettled([trip.getState().loadTrip()])));
  if (results.some(result => result.status === 'rejected')) {
    stores.notices.getState().showError(stores.t('common.loadFailed'));
  }
  // The app store can be slow, so the first screen does not wait for it.
  billing.getState().loadEntitlement();
}

/** Empties the stores that hold settings, places or coordinates, other than routes. */
function clearMemory(stores: Stores): void {
  stores.planner.getState().startNewPlan();
  stores.trip.getState().dismissArrival();
  stores.settings.getState().resetSettings();
  stores.recentPlaces.setState({ places: [] });
  stores.location.setState({ position: null });
  stores.forecasts.setState({ cache: new Map() });
  stores.alerts.setState({ entries: new Map() });
}

/** Ends the trip, removes every record and returns to onboarding. */
export async function deleteStoredData(stores: Stores): Promise<void> {
  const { records, settings, routes, recentPlaces, trip } = stores;
  try {
    await trip.getState().endActiveTrip();
    await routes.getState().deleteAllRoutes();
    // Before the records, so that no later write can store the old values again.
    clearMemory(stores);
    await records.removeAllRecords();
  } catch {
    stores.notices.getState().showError(stores.t('common.deleteFailed'));
    await Promise.allSettled([
      settings.getState().loadSettings(),
      routes.getState().loadRoutes(),
      recentPlaces.getState().loadPlaces(),
    ]);
  }
}
