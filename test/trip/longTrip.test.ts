import { range, sum, sumBy } from 'es-toolkit';
import { listDialNeeds } from '../../src/domain/forecast/needs';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { buildRoute, getKm, NOW } from '../builders';
import {
  createTripServices,
  HEAVY_RAIN,
  launchStores,
  launchTrip,
  waitForPromises,
} from './tripHarness';

const TICK_MS = MINUTE_MS;

/** Returns the log of every forecast batch with its time. */
function recordBatches({ forecastSource, clock }) {
  const batches = [];
  const { fetchForecasts } = forecastSource;
  forecastSource.fetchForecasts = requests => {
    batches.push({ time: clock.getTime(), coordinateCount: requests.length });
    return fetchForecasts(requests);
  };
  return batches;
}

const countCoordinates = batches =>
  sumBy(batches, batch => batch.coordinateCount);

describe('refresh', () => {
  it('fetches only the next three hours of road after 10 minutes', async () => {
    const app = await launchTrip({ route: buildRoute([0, 1000]) });

    await app.advanceMinutes(10);

    const [, refresh, ...laterBatches] = app.services.forecastSource.requests;
    expect(Math.round(getKm(refresh.at(-1)))).toBe(300);
    expect(laterBatches).toEqual([]);
    expect(app.services.alertFeed.requests).toHaveLength(2);
  });

  it('keeps one forecast object between positions of one minute', async () => {
    const app = await launchTrip();
    const { forecast } = app.getTrip();

    await app.driveMinutes(0.9, 1000);

    expect(app.getTrip().forecast).toBe(forecast);
  });
});

describe('a 4,500 km route', () => {
  it('stays within the provider limits through planning and 24 hours of driving', async () => {
    const services = createTripServices();
    const batches = recordBatches(services);
    const app = await launchStores(services);
    const { planner, forecasts } = app.stores;
    const route = buildRoute([0, 4500]);
    planner.getState().openUnsavedRoute(route, null);
    const leavePlanner = forecasts.getState().addDemand({
      priority: 'screen',
      listNeeds: now =>
        listDialNeeds(route.points, planner.getState().departure ?? now, now),
    });
    await waitForPromises();
    const planBatchCount = batches.length;
    for (const moveIndex of range(1, 21)) {
      planner.getState().setDeparture(NOW + moveIndex * 8 * HOUR_MS);
      await app.advanceMinutes(0.1);
    }
    const dialBatchCount = batches.length - planBatchCount;
    leavePlanner();

    await app.startTrip(route);
    const dataStates = new Set();
    app.stores.trip.subscribe(({ activeTrip }) =>
      activeTrip.forecast.summary.dataStates.forEach(state =>
        dataStates.add(state),
      ),
    );
    await app.driveMinutes(24 * 60, TICK_MS);

    const minuteCounts = batches.map(({ time }) =>
      countCoordinates(
        batches.filter(other => Math.abs(other.time - time) <= MINUTE_MS),
      ),
    );
    expect(dialBatchCount).toBe(0);
    expect(Math.max(...minuteCounts)).toBeLessThan(600);
    expect(countCoordinates(batches)).toBeLessThan(10_000);
    expect([...dataStates]).toEqual(['ok']);
  }, 120_000);
});

describe('a 14-hour drive', () => {
  it('stores no more at its end than after two hours', async () => {
    const areas = range(50, 1500, 100).map(km => [km, km, HEAVY_RAIN]);
    const app = await launchTrip({ route: buildRoute([0, 1500]), areas });
    const getStoredSize = () =>
      sum([...app.services.storage.items.values()].map(text => text.length));
    await app.driveMinutes(2 * 60, TICK_MS);
    const earlySize = getStoredSize();

    await app.driveMinutes(12 * 60, TICK_MS);

    expect(app.listTitles()).toHaveLength(14);
    expect(getStoredSize()).toBeLessThan(earlySize * 1.1);
  });
});
