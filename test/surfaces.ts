import { act, waitFor } from '@testing-library/react-native';
import { buildPlace, buildRoute, getKm } from './builders';
import { flushPromises } from './renderApp';

/** A sedan meets a crosswind of level caution from km 50 to km 75. */
export function setCrosswindAtKm50({ forecastSource }) {
  forecastSource.setWeather(point =>
    Math.abs(getKm(point) - 50) < 5 ? { gustKmh: 60, windDirDeg: 270 } : {},
  );
}

/** Starts a trip of 100 km due north, and waits for the snapshot that has it. */
export async function startSurfaceTrip({ services, stores }) {
  const { lat, lon } = buildPlace(0);
  services.location.setPermission('granted');
  await act(async () => {
    services.location.emitPosition({ lat, lon, speedKmh: 0, headingDeg: 0 });
    await stores.trip
      .getState()
      .startTrip({ route: buildRoute([0, 100]), routeId: null, weather: null });
  });
  await flushPromises();
  await waitFor(() =>
    expect(services.surfacePublisher.snapshot.trip).not.toBeNull(),
  );
}

/** Resolves with the snapshot's routes once there are `routeCount` of them. */
export function waitForWidgetRoutes({ surfacePublisher }, routeCount = 1) {
  return waitFor(() => {
    expect(surfacePublisher.snapshot.routes).toHaveLength(routeCount);
    return surfacePublisher.snapshot.routes;
  });
}
