import { range } from 'es-toolkit';
import { buildPlace, NOW } from '../../../test/builders';
import { startApp } from '../../../test/renderApp';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/units';
import { selectHasUnsavedChanges, selectPlannedRoute } from './selectors';

const flushRequests = () => jest.advanceTimersByTimeAsync(0);

async function startPlan(destinationKm = 500, stopKms = []) {
  const { stores, services } = await startApp();
  const getPlan = stores.planner.getState;
  getPlan().setOrigin(buildPlace(0));
  getPlan().setDestination(buildPlace(destinationKm));

  async function addStop(km) {
    getPlan().addStop(buildPlace(km));
    await flushRequests();
  }

  await flushRequests();
  for (const km of stopKms) {
    await addStop(km);
  }
  const listStopLabels = () => getPlan().stops.map(stop => stop.label);
  return { stores, services, getPlan, addStop, listStopLabels };
}

describe('routing', () => {
  test('identical endpoints make no request', async () => {
    const { getPlan, services } = await startPlan(0);

    expect(getPlan().routing.status).toBe('identicalEndpoints');
    expect(services.router.requests).toEqual([]);
  });

  test('a failed route is requested again when the network returns', async () => {
    const { getPlan, services } = await startPlan();
    services.network.setOnline(false);
    getPlan().setDestination(buildPlace(100));
    await flushRequests();
    expect(getPlan().routing).toEqual({
      status: 'failed',
      errorKind: 'network',
    });

    services.network.setOnline(true);
    await flushRequests();

    expect(getPlan().routing.status).toBe('ready');
  });

  test('a new plan ignores the response for the previous one', async () => {
    const { getPlan, services } = await startPlan();
    services.router.setDelay(5000);
    getPlan().setDestination(buildPlace(100));

    getPlan().startNewPlan();
    await jest.advanceTimersByTimeAsync(5000);

    expect(getPlan().routing.status).toBe('missingEndpoint');
  });

  test('swapping the endpoints reverses the stops', async () => {
    const { getPlan, listStopLabels } = await startPlan(500, [100, 200]);

    getPlan().swapEndpoints();

    expect(getPlan().origin.label).toBe('Km 500');
    expect(listStopLabels()).toEqual(['Km 200', 'Km 100']);
  });
});

describe('stops', () => {
  test('on a round trip, a stop that ties goes to the later gap', async () => {
    const { listStopLabels } = await startPlan(0, [400, 100]);

    expect(listStopLabels()).toEqual(['Km 400', 'Km 100']);
  });

  test('road distances take precedence over great-circle distances', async () => {
    const { services, addStop, listStopLabels } = await startPlan(500, [200]);
    services.router.setRoadNetwork({
      getDistanceM: (from, to) =>
        from.label === 'Km 0' && to.label === 'Km 100' ? 900_000 : null,
    });

    await addStop(100);

    expect(listStopLabels()).toEqual(['Km 200', 'Km 100']);
  });

  test('great-circle distances place a stop when the matrix fails', async () => {
    const { services, addStop, listStopLabels } = await startPlan(500, [200]);
    services.router.setFailure('server');

    await addStop(100);

    expect(listStopLabels()).toEqual(['Km 100', 'Km 200']);
  });

  test('after a manual reorder a new stop goes last', async () => {
    const { getPlan, addStop, listStopLabels } = await startPlan(
      500,
      [200, 300],
    );
    getPlan().moveStop(1, 0);

    await addStop(100);

    expect(listStopLabels()).toEqual(['Km 300', 'Km 200', 'Km 100']);
  });

  test('an eleventh stop is refused', async () => {
    const { getPlan } = await startPlan(500, range(10, 120, 10));

    expect(getPlan().stops).toHaveLength(10);
  });

  test('a longer dwell delays the arrival without a request', async () => {
    const { getPlan, services } = await startPlan(200, [100]);
    const requestCount = services.router.requests.length;

    getPlan().setStopDwell(0, 3600);

    expect(selectPlannedRoute(getPlan()).points.at(-1).offsetS).toBe(10_800);
    expect(services.router.requests).toHaveLength(requestCount);
  });
});

describe('the dial', () => {
  test('a release commits the nearest 15-minute value after 300 ms', async () => {
    const { getPlan } = await startPlan();

    getPlan().releaseDial(NOW + 20 * MINUTE_MS);
    jest.advanceTimersByTime(299);
    expect(getPlan().departure).toBeNull();
    jest.advanceTimersByTime(1);

    expect(getPlan().departure).toBe(NOW + 15 * MINUTE_MS);
  });

  test('a move cancels the commit of the previous release', async () => {
    const { getPlan } = await startPlan();
    getPlan().releaseDial(NOW + HOUR_MS);

    getPlan().moveDial(NOW + 2 * HOUR_MS);
    jest.advanceTimersByTime(300);

    expect(getPlan().departure).toBeNull();
  });

  test('the value is clamped to 7 days', async () => {
    const { getPlan } = await startPlan();

    getPlan().moveDial(NOW + 9 * DAY_MS);

    expect(getPlan().dialDeparture).toBe(NOW + 7 * DAY_MS);
  });
});

describe('a saved route', () => {
  async function reopenSavedPlan(departure = null) {
    const app = await startPlan(500, [100]);
    app.getPlan().setDeparture(departure);
    await app.getPlan().savePlan('Work run');
    const [route] = app.stores.routes.getState().routes;
    app.getPlan().startNewPlan();
    app.services.router.requests.length = 0;
    await app.getPlan().openSavedRoute(route);
    return { ...app, route };
  }

  test('opens without a routing request', async () => {
    const { getPlan, services } = await reopenSavedPlan();

    expect(getPlan().routing.status).toBe('ready');
    expect(services.router.requests).toEqual([]);
  });

  test('opens at its future departure', async () => {
    const { getPlan } = await reopenSavedPlan(NOW + DAY_MS);

    expect(getPlan().departure).toBe(NOW + DAY_MS);
  });

  test('is routed again when its stored path is unreadable', async () => {
    const { getPlan, services, route } = await reopenSavedPlan();
    services.storage.items.clear();

    await getPlan().openSavedRoute(route);

    expect(getPlan().routing.status).toBe('ready');
    expect(services.router.requests).toHaveLength(1);
  });

  test('is replaced, not copied, by a second save', async () => {
    const { getPlan, stores } = await reopenSavedPlan();

    await getPlan().savePlan('Long run');

    expect(stores.routes.getState().routes).toMatchObject([
      { name: 'Long run' },
    ]);
  });

  test('has unsaved changes after a dwell change', async () => {
    const { getPlan, route } = await reopenSavedPlan();

    getPlan().setStopDwell(0, 3600);

    expect(selectHasUnsavedChanges(getPlan(), route)).toBe(true);
  });

  test('has no unsaved changes after a dial move', async () => {
    const { getPlan, route } = await reopenSavedPlan();

    getPlan().setDeparture(NOW + HOUR_MS);

    expect(selectHasUnsavedChanges(getPlan(), route)).toBe(false);
  });
});
