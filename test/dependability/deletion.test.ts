import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createSavedForecast } from '../../src/domain/forecast/savedForecast';
import { deleteStoredData } from '../../src/store/storedData';
import { buildPlace, buildRoute, buildWeather, NOW } from '../builders';
import { flushPromises, startApp } from '../renderApp';
import { saveRoute } from '../saveRoute';
import { startSurfaceTrip, waitForWidgetRoutes } from '../surfaces';
import { createPausableStorage } from './createPausableStorage';

/** It changes the route's worst level, so saving it also writes the route record. */
const RAIN_FORECAST = createSavedForecast(
  buildWeather(buildRoute([0, 100]), () => ({ precipMmH: 20 })),
  NOW,
);

async function startWithRoute() {
  const storage = createPausableStorage();
  const app = await startApp({ services: createFakeServices({ storage }) });
  await saveRoute(app.stores);
  const [route] = app.stores.routes.getState().routes;
  return { ...app, storage, route };
}

const listKeys = storage => [...storage.items.keys()];

describe('deleting a route', () => {
  test('is not undone by a refresh that is queued behind it', async () => {
    const { stores, storage, route } = await startWithRoute();
    const { deleteRoute, saveForecast } = stores.routes.getState();

    await Promise.all([
      deleteRoute(route.id),
      saveForecast(route, RAIN_FORECAST),
    ]);

    expect(listKeys(storage)).toEqual(['settings']);
    expect(stores.routes.getState().routes).toEqual([]);
  });

  test('discards its forecast that is being read', async () => {
    const { stores, storage, route } = await startWithRoute();
    stores.routes.setState({ savedForecasts: {} });
    const resumeRead = storage.pauseNextCall('readItem');
    stores.routes.getState().loadSavedForecast(route);

    await stores.routes.getState().deleteRoute(route.id);
    resumeRead();
    await flushPromises();

    expect(stores.routes.getState().savedForecasts).toEqual({});
  });

  test('removes the backup of its corrupt forecast', async () => {
    const { stores, storage, route } = await startWithRoute();
    const key = `routeData/${route.id}/${route.revisionId}/forecast`;
    storage.items.set(key, '{"version":1,"da');
    stores.routes.setState({ savedForecasts: {} });
    await stores.routes.getState().loadSavedForecast(route);
    await stores.routes.getState().saveForecast(route, RAIN_FORECAST);

    await stores.routes.getState().deleteRoute(route.id);

    expect(listKeys(storage)).toEqual(['settings']);
  });
});

describe('Delete all data', () => {
  test.each([
    ['a new route', ({ stores }) => saveRoute(stores)],
    [
      'a refreshed forecast',
      ({ stores, route }) =>
        stores.routes.getState().saveForecast(route, RAIN_FORECAST),
    ],
    [
      'a recent place',
      ({ stores }) => stores.recentPlaces.getState().addPlace(buildPlace(5)),
    ],
    [
      'the settings',
      ({ stores }) =>
        stores.settings.getState().updateSettings({ haptics: false }),
    ],
  ])('is not undone by a write of %s in flight', async (_, startWrite) => {
    const app = await startWithRoute();
    const resumeWrite = app.storage.pauseNextCall('writeItem');
    const write = startWrite(app);
    await flushPromises();

    const deletion = deleteStoredData(app.stores);
    await flushPromises();
    resumeWrite();
    await Promise.all([write, deletion]);

    expect(listKeys(app.storage)).toEqual([]);
    expect(app.stores.routes.getState().routes).toEqual([]);
  });

  test('removes a trip in progress from storage and the live activity', async () => {
    const app = await startWithRoute();
    await startSurfaceTrip(app);

    await deleteStoredData(app.stores);
    await flushPromises();

    expect(listKeys(app.storage)).toEqual([]);
    expect(app.services.surfacePublisher.snapshot.trip).toBeNull();
  });

  test('removes the routes from the widgets', async () => {
    const { stores, services } = await startWithRoute();
    await waitForWidgetRoutes(services);

    await deleteStoredData(stores);

    expect(await waitForWidgetRoutes(services, 0)).toEqual([]);
  });

  test('leaves no place of a finished trip in memory', async () => {
    const app = await startWithRoute();
    const { trip, forecasts, alerts, location } = app.stores;
    await startSurfaceTrip(app);
    trip.setState({ arrivedTrip: trip.getState().activeTrip });

    await deleteStoredData(app.stores);

    expect({
      arrivedTrip: trip.getState().arrivedTrip,
      forecastCount: forecasts.getState().cache.size,
      alertRouteCount: alerts.getState().entries.size,
      position: location.getState().position,
    }).toEqual({
      arrivedTrip: null,
      forecastCount: 0,
      alertRouteCount: 0,
      position: null,
    });
  });

  test('says so when it fails, and keeps showing what is stored', async () => {
    const { stores, storage } = await startWithRoute();
    storage.failWrites();

    await deleteStoredData(stores);

    expect(stores.notices.getState().notice.text).toMatch(/^Couldn’t delete/);
    expect(stores.routes.getState().routes).toHaveLength(1);
    expect(stores.settings.getState().onboarded).toBe(true);
  });
});
