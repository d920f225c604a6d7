import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildForecast, buildRoute, NOW } from '../../../test/builders';
import { flushPromises, startApp } from '../../../test/renderApp';
import { listDepartureNeeds } from '../../domain/forecast/needs';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import { readWeatherSources, selectRouteWeather } from '../routeWeather';

async function setUp() {
  const { stores, services } = await startApp({
    services: createFakeServices(),
  });
  return {
    ...services,
    async addDemand(route, priority = 'screen') {
      const removeDemand = stores.forecasts.getState().addDemand({
        priority,
        listNeeds: () => listDepartureNeeds(route.points, NOW + 2 * HOUR_MS, 0),
      });
      await flushPromises();
      return removeDemand;
    },
    async advanceTime(durationMs) {
      services.clock.advanceTime(durationMs, durationMs);
      await flushPromises();
    },
    listBatchSizes: () =>
      services.forecastSource.requests.map(batch => batch.length),
    listDataStates(route) {
      const weather = selectRouteWeather(readWeatherSources(stores), route);
      return buildForecast(weather, { departure: NOW + 2 * HOUR_MS }).summary
        .dataStates;
    },
  };
}

const SHORT_ROUTE = buildRoute([0, 100]);
/** 601 points. */
const SLOW_ROUTE = buildRoute([0, 3000], { speedKmh: 20 });

test('coordinates are requested in batches of 50', async () => {
  const app = await setUp();
  await app.addDemand(buildRoute([0, 3000]));
  expect(app.listBatchSizes()).toEqual([50, 50, 21]);
});

test('coordinates are rounded to two decimals', async () => {
  const app = await setUp();
  await app.addDemand(SHORT_ROUTE);
  expect(app.forecastSource.requests[0].map(({ lat }) => lat)).toEqual([
    35, 35.22, 35.45, 35.67, 35.9,
  ]);
});

test('a second demand for the same points makes no request', async () => {
  const app = await setUp();
  await app.addDemand(SHORT_ROUTE);
  await app.addDemand(SHORT_ROUTE);
  expect(app.listBatchSizes()).toEqual([5]);
});

test('fewer than 500 coordinates are requested in a minute', async () => {
  const app = await setUp();
  await app.addDemand(SLOW_ROUTE);
  await app.advanceTime(59 * SECOND_MS);
  expect(app.listBatchSizes()).toHaveLength(9);
});

test('the rest of a long route loads in the next minute', async () => {
  const app = await setUp();
  await app.addDemand(SLOW_ROUTE);
  await app.advanceTime(65 * SECOND_MS);
  expect(app.listDataStates(SLOW_ROUTE)).toEqual(['ok']);
});

test('the trip is served before an earlier demand of a screen', async () => {
  const app = await setUp();
  app.network.setOnline(false);
  await app.addDemand(buildRoute([1000, 3000]));
  await app.addDemand(SHORT_ROUTE, 'trip');
  app.network.setOnline(true);
  expect(app.forecastSource.requests[0][0].lat).toBe(35);
});

test('a failed batch makes only its own bubbles unavailable', async () => {
  const app = await setUp();
  const route = buildRoute([0, 2000]);
  app.forecastSource.setFailure('server');
  const demand = app.addDemand(route);
  app.forecastSource.setFailure(null);
  await demand;
  expect(app.listDataStates(route)).toEqual(['unavailable', 'ok']);
});

test('a failed batch is retried by itself', async () => {
  const app = await setUp();
  app.forecastSource.setFailure('timeout');
  await app.addDemand(SHORT_ROUTE);
  app.forecastSource.setFailure(null);
  await app.advanceTime(5 * SECOND_MS);
  expect(app.listDataStates(SHORT_ROUTE)).toEqual(['ok']);
});

test('the retry delay doubles', async () => {
  const app = await setUp();
  app.forecastSource.setFailure('server');
  await app.addDemand(SHORT_ROUTE);
  await app.advanceTime(5 * SECOND_MS);
  await app.advanceTime(5 * SECOND_MS);
  expect(app.listBatchSizes()).toHaveLength(2);
});

test('no request is sent before Retry-After has passed', async () => {
  const app = await setUp();
  app.forecastSource.setFailure('rateLimited', 10 * MINUTE_MS);
  await app.addDemand(buildRoute([0, 2000]));
  await app.advanceTime(9 * MINUTE_MS);
  expect(app.listBatchSizes()).toEqual([50]);
});

test('bubbles held back by Retry-After are unavailable, not loading', async () => {
  const app = await setUp();
  const route = buildRoute([0, 2000]);
  app.forecastSource.setFailure('rateLimited', 10 * MINUTE_MS);
  await app.addDemand(route);
  expect(app.listDataStates(route)).toEqual(['unavailable']);
});

test('loading resumes when the network returns', async () => {
  const app = await setUp();
  app.network.setOnline(false);
  await app.addDemand(SHORT_ROUTE);
  app.network.setOnline(true);
  await flushPromises();
  expect(app.listDataStates(SHORT_ROUTE)).toEqual(['ok']);
});

test('a forecast in use is fetched again before it expires', async () => {
  const app = await setUp();
  await app.addDemand(SHORT_ROUTE);
  await app.advanceTime(56 * MINUTE_MS);
  expect(app.listBatchSizes()).toEqual([5, 5]);
});

test('a forecast over 60 minutes old is unavailable', async () => {
  const app = await setUp();
  await app.addDemand(SHORT_ROUTE);
  app.forecastSource.setFailure('server');
  await app.advanceTime(61 * MINUTE_MS);
  expect(app.listDataStates(SHORT_ROUTE)).toEqual(['unavailable']);
});

test('a removed demand is not refreshed', async () => {
  const app = await setUp();
  const removeDemand = await app.addDemand(SHORT_ROUTE);
  removeDemand();
  await app.advanceTime(2 * HOUR_MS);
  expect(app.listBatchSizes()).toEqual([5]);
});

test('a point outside the coverage has its own state', async () => {
  const app = await setUp();
  app.forecastSource.setWeather(() => 'outOfCoverage');
  await app.addDemand(SHORT_ROUTE);
  expect(app.listDataStates(SHORT_ROUTE)).toEqual(['outOfCoverage']);
});
