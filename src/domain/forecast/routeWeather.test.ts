import { buildRoute, buildWeather, NOW } from '../../../test/builders';
import { HOUR_S } from '../time/units';
import {
  listMissingForecasts,
  mergeRouteWeather,
  trimRouteWeather,
} from './routeWeather';

test.each([
  ['an out-and-back route', buildRoute([0, 200, 0])],
  ['an overnight stop', buildRoute([0, 50, 100], { dwellS: 10 * HOUR_S })],
])('merging keeps the stored hours of both passes of %s', (_, route) => {
  const storedWeather = trimRouteWeather(buildWeather(route), NOW, 0);
  const emptyWeather = buildWeather(route, () => null);

  const weather = mergeRouteWeather(emptyWeather, storedWeather);

  expect(listMissingForecasts(weather, NOW)).toEqual([]);
});
