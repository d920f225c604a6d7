import { buildRoute, buildWeather, NOW } from './builders';

/** Saves a route through the store, with weather as if it had just been fetched. */
export function saveRoute(
  stores,
  {
    id = null,
    name = 'Work run',
    route = buildRoute([0, 100]),
    weather = buildWeather(route),
    departure = NOW,
  } = {},
) {
  return stores.routes
    .getState()
    .saveRoute({ id, name, route, weather, departure, tripDays: [] });
}
