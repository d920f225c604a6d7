import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { isSavedForecastExpired } from '../../src/domain/forecast/savedForecast';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import {
  readWeatherSources,
  selectRouteWeather,
} from '../../src/store/routeWeather';
import { buildAlert, buildForecast, buildRoute, NOW } from '../builders';
import { flushPromises, startApp } from '../renderApp';
import { saveRoute } from '../saveRoute';

const ROUTE = buildRoute([0, 100]);
const DEPARTURE = NOW + 2 * HOUR_MS;

/** A fake clock that `changeTime` moves in either direction. */
function createAdjustableClock() {
  const clock = createFakeClock();
  let offsetMs = 0;
  return {
    ...clock,
    getTime: () => clock.getTime() + offsetMs,
    subscribeToTicks: listener =>
      clock.subscribeToTicks(now => listener(now + offsetMs)),
    async changeTime(changeMs) {
      offsetMs += changeMs;
      clock.advanceTime(MINUTE_MS, MINUTE_MS);
      await flushPromises();
    },
  };
}

/** Saves a route with fair weather, and refreshes it as a visible card does. */
async function watchSavedRoute(prepareServices = _services => {}) {
  const services = createFakeServices({ clock: createAdjustableClock() });
  prepareServices(services);
  const { stores } = await startApp({ services });
  const id = await saveRoute(stores, { route: ROUTE, departure: DEPARTURE });
  const [route] = stores.routes.getState().routes;
  stores.routeRefresh.getState().watchRoute(route);
  await flushPromises();
  const getSummary = weather =>
    buildForecast(weather, {
      departure: DEPARTURE,
      now: services.clock.getTime(),
    }).summary;
  const getSavedForecast = () => stores.routes.getState().savedForecasts[id];
  return {
    ...services,
    getSavedForecast,
    getSavedSummary: () => getSummary(getSavedForecast().weather),
    getLiveSummary: () =>
      getSummary(selectRouteWeather(readWeatherSources(stores), ROUTE)),
  };
}

describe.each([
  ['back a day', -DAY_MS],
  ['forward 90 minutes', 90 * MINUTE_MS],
])('after the clock is set %s', (_, changeMs) => {
  test('the earlier forecast is not live', async () => {
    const app = await watchSavedRoute();
    app.forecastSource.setFailure('server');
    await app.clock.changeTime(changeMs);
    expect(app.getLiveSummary().dataStates).toEqual(['unavailable']);
  });

  test('the saved forecast is out of date', async () => {
    const app = await watchSavedRoute();
    app.forecastSource.setFailure('server');
    await app.clock.changeTime(changeMs);
    expect(
      isSavedForecastExpired(app.getSavedForecast(), app.clock.getTime()),
    ).toBe(true);
  });

  test('a new forecast replaces the saved one', async () => {
    const app = await watchSavedRoute();
    app.forecastSource.setWeather(() => ({ precipMmH: 20 }));
    await app.clock.changeTime(changeMs);
    expect(app.getSavedSummary().worstLevel).toBe('danger');
  });

  test('the earlier alert check does not count', async () => {
    const app = await watchSavedRoute();
    app.alertFeed.setDelay(Infinity);
    await app.clock.changeTime(changeMs);
    expect(app.getLiveSummary().alertCheckState).toBe('notChecked');
  });

  test('alerts are checked again', async () => {
    const app = await watchSavedRoute();
    app.alertFeed.setAlerts([buildAlert()]);
    await app.clock.changeTime(changeMs);
    expect(app.getLiveSummary().worstLevel).toBe('danger');
  });

  test('an earlier backoff does not delay the retry', async () => {
    const app = await watchSavedRoute(({ forecastSource }) =>
      forecastSource.setFailure('rateLimited'),
    );
    app.forecastSource.setFailure(null);
    await app.clock.changeTime(changeMs);
    expect(app.getLiveSummary().dataStates).toEqual(['ok']);
  });
});
