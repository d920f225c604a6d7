import { range, sum, sumBy } from 'es-toolkit';
import {
  getDepartureWindow,
  rankDepartures,
} from '../../src/domain/departure/rankDepartures';
import { listDialNeeds } from '../../src/domain/forecast/needs';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import {
  readWeatherSources,
  selectRouteWeather,
} from '../../src/store/routeWeather';
import { buildRoute, getKm, NOW } from '../builders';
import {
  createTripServices,
  HEAVY_RAIN,
  launchStores,
  launchTrip,
  waitForPromises,
} from './tripHarness';

/** Half the refresh interval, so a forecast that expires between two refreshes is seen. */
const REFRESH_TICK_MS = 5 * MINUTE_MS;
/** Just under the GPS timeout. */
const GPS_TICK_MS = 110_000;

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
  const route = buildRoute([0, 4500]);

  /** Loads the route as Planner does, moves the dial 20 times and ranks 48 hours of departures. */
  async function planDeparture() {
    const services = createTripServices();
    const batches = recordBatches(services);
    const app = await launchStores(services);
    const { planner, forecasts } = app.stores;
    planner.getState().openUnsavedRoute(route, null);
    const removeDemand = forecasts.getState().addDemand({
      priority: 'screen',
      listNeeds: now =>
        listDialNeeds(route.points, planner.getState().departure ?? now, now),
    });
    await waitForPromises();
    for (const moveIndex of range(1, 21)) {
      planner.getState().setDeparture(NOW + moveIndex * 6 * HOUR_MS);
      await app.advanceMinutes(0.1);
    }
    const candidates = rankDepartures(
      selectRouteWeather(readWeatherSources(app.stores), route),
      getDepartureWindow(
        planner.getState().departure,
        48 * HOUR_MS,
        services.clock.getTime(),
      ),
      'truck',
    );
    await app.advanceMinutes(1);
    removeDemand();
    return { app, batches, candidates };
  }

  it('serves the dial and Best departure from its first four requests', async () => {
    const { batches, candidates } = await planDeparture();

    expect(batches.map(({ time }) => time)).toEqual([NOW, NOW, NOW, NOW]);
    expect(
      candidates.filter(candidate => candidate.incompleteBubbleCount === 0),
    ).toHaveLength(193);
  });

  it('stays within the provider limits through planning and 24 hours of driving', async () => {
    const { app, batches } = await planDeparture();
    await app.startTrip(route);
    const dataStates = new Set();
    app.stores.trip.subscribe(({ activeTrip }) =>
      activeTrip.forecast.summary.dataStates.forEach(state =>
        dataStates.add(state),
      ),
    );

    await app.driveMinutes(24 * 60, REFRESH_TICK_MS);

    const minuteCounts = batches.map(({ time }) =>
      countCoordinates(
        batches.filter(other => Math.abs(other.time - time) <= MINUTE_MS),
      ),
    );
    expect(app.getTexts().remainingDistanceText).toBe('2,100 km');
    expect(Math.max(...minuteCounts)).toBeLessThan(600);
    expect(countCoordinates(batches)).toBeLessThan(10_000);
    expect([...dataStates]).toEqual(['ok']);
  });
});

describe('a 14-hour drive', () => {
  it('stores no more at its end than after two hours', async () => {
    const areas = range(50, 1500, 100).map(km => [km, km, HEAVY_RAIN]);
    const app = await launchTrip({ route: buildRoute([0, 1500]), areas });
    const getStoredSize = () =>
      sum([...app.services.storage.items.values()].map(text => text.length));
    await app.driveMinutes(2 * 60, GPS_TICK_MS);
    const earlySize = getStoredSize();

    await app.driveMinutes(12 * 60, GPS_TICK_MS);

    expect(app.listTitles()).toHaveLength(14);
    expect(getStoredSize()).toBeLessThan(earlySize * 1.1);
  });
});
