import { waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildPlace, NOW } from '../../../test/builders';
import { flushPromises, startApp } from '../../../test/renderApp';
import { saveRoute } from '../../../test/saveRoute';
import {
  setCrosswindAtKm50,
  startSurfaceTrip,
  waitForWidgetRoutes,
} from '../../../test/surfaces';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time/units';

const listNames = routes => routes.map(route => route.name);

async function startWithRoutes(...names) {
  const app = await startApp();
  for (const name of names) {
    await saveRoute(app.stores, { name });
  }
  const routes = await waitForWidgetRoutes(app.services, names.length);
  return { ...app, routes };
}

describe('widgets', () => {
  test('the first snapshot after a relaunch already has every route', async () => {
    const { services } = await startWithRoutes('A', 'B', 'C');
    const relaunched = createFakeServices({ storage: services.storage });

    await startApp({ services: relaunched });
    await waitForWidgetRoutes(relaunched, 3);

    expect(relaunched.surfacePublisher.publishCount).toBe(1);
  });

  test('routes are built by clock ticks while timers are suspended', async () => {
    const { services, stores } = await startApp();
    const setTimeoutSpy = jest.spyOn(global, 'setTimeout').mockReturnValue(0);

    await saveRoute(stores);
    await flushPromises();
    services.clock.advanceTime(SECOND_MS);
    await flushPromises();
    setTimeoutSpy.mockRestore();

    expect(services.surfacePublisher.snapshot.routes).toHaveLength(1);
  });

  test('the passing of time alone publishes nothing', async () => {
    const { services } = await startWithRoutes('Work run');
    const { publishCount } = services.surfacePublisher;

    services.clock.advanceTime(2 * HOUR_MS, MINUTE_MS);
    await flushPromises();

    expect(services.surfacePublisher.publishCount).toBe(publishCount);
  });

  test('saving a route does not rebuild the others', async () => {
    const { services, stores, routes } = await startWithRoutes('A');

    await saveRoute(stores, { name: 'B' });

    expect(await waitForWidgetRoutes(services, 2)).toContain(routes[0]);
  });

  test('the route with the next departure is the default', async () => {
    const { services, stores } = await startApp();

    await saveRoute(stores, { name: 'Planned', departure: NOW + HOUR_MS });
    await saveRoute(stores, { name: 'Last used' });

    expect(listNames(await waitForWidgetRoutes(services, 2))).toEqual([
      'Planned',
      'Last used',
    ]);
  });

  test('a deleted route leaves the snapshot', async () => {
    const { services, stores, routes } = await startWithRoutes('A', 'B');

    await stores.routes.getState().deleteRoute(routes[0].id);

    expect(listNames(await waitForWidgetRoutes(services))).toEqual(['A']);
  });

  test('the snapshot holds no place label', async () => {
    const { services } = await startWithRoutes('Work run');

    expect(JSON.stringify(services.surfacePublisher.snapshot)).not.toMatch(
      /Km (0|100)/,
    );
  });

  test.each([
    'Québec → Trois-Rivières',
    '東京から大阪 · Київ · القاهرة',
    'Ski trip ⛷️🏔️',
    `"Mom's" & Dad's #1`,
    '{{x}} $t(common.back) <b>',
  ])('the route name %s stays text', async name => {
    const { routes } = await startWithRoutes(name);

    expect(routes[0]).toMatchObject({
      name,
      url: expect.stringMatching(/^milecast:\/\/route\/[\da-f-]{36}$/),
    });
  });
});

describe('live activity and watch', () => {
  async function startTripApp() {
    const app = await startApp();
    setCrosswindAtKm50(app.services);
    await startSurfaceTrip(app);
    return app;
  }

  test('they show the next hazard, its distance and the arrival', async () => {
    const { services } = await startTripApp();

    expect(services.surfacePublisher.snapshot.trip).toMatchObject({
      level: 'caution',
      headline: 'Crosswind in 50 km',
      hazardAt: NOW + 30 * MINUTE_MS,
      arrivalText: '09:00',
    });
  });

  test('a minute of driving gives four publications', async () => {
    const { clock, location, surfacePublisher } = (await startTripApp())
      .services;
    const initialCount = surfacePublisher.publishCount;

    for (let elapsedS = 1; elapsedS <= 60; elapsedS++) {
      clock.advanceTime(SECOND_MS);
      location.emitPosition({ ...buildPlace(elapsedS / 30), speedKmh: 120 });
    }

    expect(surfacePublisher.publishCount - initialCount).toBe(4);
  });

  test('the trip does not become stale during 90 minutes at a standstill', async () => {
    const { clock, location, surfacePublisher } = (await startTripApp())
      .services;
    const staleMinutes = [];

    for (let minute = 1; minute <= 90; minute++) {
      if (surfacePublisher.snapshot.trip.staleAt <= NOW + minute * MINUTE_MS) {
        staleMinutes.push(minute);
      }
      clock.advanceTime(MINUTE_MS, 20 * SECOND_MS);
      location.emitPosition();
      await flushPromises();
    }

    expect(staleMinutes).toEqual([]);
  });

  test('an expired forecast reads "Weather unavailable", which is not stale', async () => {
    const app = await startApp();
    const { clock, forecastSource, surfacePublisher } = app.services;
    await startSurfaceTrip(app);

    forecastSource.setFailure('server');
    clock.advanceTime(62 * MINUTE_MS, MINUTE_MS);
    await flushPromises();

    const { title, staleAt } = surfacePublisher.snapshot.trip;
    expect([title, staleAt > clock.getTime()]).toEqual([
      'Weather unavailable',
      true,
    ]);
  });

  test('switching haptics off reaches the watch', async () => {
    const { services, stores } = await startTripApp();

    await stores.settings.getState().updateSettings({ haptics: false });

    await waitFor(() =>
      expect(services.surfacePublisher.snapshot.haptics).toBe(false),
    );
  });
});
