import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { mergeRouteWeather } from '../../src/domain/forecast/routeWeather';
import { isSavedForecastExpired } from '../../src/domain/forecast/savedForecast';
import { HOUR_MS, SECOND_MS } from '../../src/domain/time/units';
import {
  buildAlert,
  buildForecast,
  buildRecord,
  buildRoute,
  buildWeather,
  NOW,
} from '../builders';
import { startApp } from '../renderApp';

const ROUTE = buildRoute([0, 100]);

test.each([
  ['an incomplete check keeps', 'incomplete', 'danger'],
  ['a complete check removes', 'checked', 'none'],
])('%s a saved warning that it does not list', (_, status, expectedLevel) => {
  const crossings = [
    { alert: buildAlert(), ranges: [{ startM: 40_000, endM: 90_000 }] },
  ];
  const weather = mergeRouteWeather(
    buildWeather(ROUTE, undefined, { status }),
    buildWeather(ROUTE, undefined, { crossings }),
  );
  expect(buildForecast(weather).summary.worstLevel).toBe(expectedLevel);
});

test('a saved forecast is out of date when only other hours were refreshed', () => {
  const weather = buildWeather(ROUTE);
  const laterHours = {
    ...buildRecord(),
    range: { start: NOW + 10 * HOUR_MS, end: NOW + 12 * HOUR_MS },
    fetchedAt: NOW + 3 * HOUR_MS,
  };
  weather.forecasts.forEach(({ records }) => records.unshift(laterHours));

  const saved = { departure: NOW + 4 * HOUR_MS, weather };

  expect(isSavedForecastExpired(saved, NOW + 3 * HOUR_MS)).toBe(true);
});

test('a slow position request does not replace a newer position', async () => {
  const services = createFakeServices();
  services.location.setPermission('granted');
  const { stores } = await startApp({ services });

  const request = stores.location.getState().findPosition();
  services.clock.advanceTime(5 * SECOND_MS);
  services.location.emitPosition({ lat: 41 });
  await request;

  expect(stores.location.getState().position.lat).toBe(41);
});
