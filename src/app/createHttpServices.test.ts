import { createHttpServices } from './createHttpServices';
import { parseConfiguration } from '../services/configuration/parseConfiguration';
import {
  respondWithJson,
  respondWithText,
  setUpLoopbackServer,
} from '../../test/http/loopbackServer';
import { respondWithLatitudes } from '../../test/http/openMeteoFixtures';
import { buildRoute, buildWaypoints } from '../../test/http/osrmFixtures';

const server = setUpLoopbackServer();
const now = Date.parse('2027-01-11T14:00Z');
const routeRequest = {
  waypoints: buildWaypoints([0, 1]),
  vehicleType: 'truck',
};
const respondWithRoute = respondWithJson({ routes: [buildRoute([0, 1])] });

function createServices(variables = {}) {
  const configuration = parseConfiguration({
    FORECAST_URL: `${server.url}/forecast`,
    BASEMAP_URL: `${server.url}/basemap`,
    VALHALLA_URL: `${server.url}/valhalla`,
    OSRM_URL: `${server.url}/osrm`,
    GEOCODER_URL: `${server.url}/photon`,
    ...variables,
  });
  return createHttpServices(configuration, {
    userAgent: 'Milecast/1.0',
    clock: { getTime: () => now },
  });
}

function getRequestedProviders() {
  return server.requests.map(({ path }) => path.split('/')[1]);
}

test('the forecast source uses FORECAST_URL and FORECAST_API_KEY', async () => {
  server.setResponder(respondWithLatitudes());
  const { forecastSource } = createServices({ FORECAST_API_KEY: 'key' });

  await forecastSource.fetchForecasts([
    { lat: 40, lon: -105, range: { start: now, end: now + 3_600_000 } },
  ]);

  expect(server.requests).toMatchObject([
    { path: '/forecast/v1/forecast', query: { apikey: 'key' } },
  ]);
});

test('the geocoder uses GEOCODER_URL and the User-Agent', async () => {
  server.setResponder(respondWithJson({ features: [] }));

  await createServices().geocoder.searchPlaces({ text: 'Vail', bias: null });

  expect(server.requests).toMatchObject([
    { path: '/photon/api', headers: { 'user-agent': 'Milecast/1.0' } },
  ]);
});

test.each([
  ['both routers', 'valhalla', {}],
  ['only VALHALLA_URL', 'valhalla', { OSRM_URL: '' }],
  ['only OSRM_URL', 'osrm', { VALHALLA_URL: '' }],
])('with %s, a route comes from %s', async (_name, provider, variables) => {
  server.setResponder(respondWithRoute);

  await createServices(variables).router.findPath(routeRequest);

  expect(getRequestedProviders()).toEqual([provider]);
});

test('when Valhalla fails, a truck gets an OSRM route that ignores its limits', async () => {
  server.setResponder((response, request) => {
    const responder = request.path.startsWith('/valhalla')
      ? respondWithText('', 503)
      : respondWithRoute;
    responder(response, request);
  });

  const path = await createServices().router.findPath(routeRequest);

  expect(getRequestedProviders()).toEqual(['valhalla', 'osrm']);
  expect(path.ignoresVehicleLimits).toBe(true);
});

test('the last radar source uses RADAR_INDEX_URLS', async () => {
  server.setResponder(
    respondWithJson({ host: server.url, radar: { past: [] } }),
  );
  const { radarSources } = createServices({
    RADAR_INDEX_URLS: `${server.url}/radar/weather-maps.json`,
  });

  await radarSources
    .at(-1)
    .fetchFrames({ center: { lat: 48, lon: 2 }, now, historyMs: 3_600_000 });

  expect(getRequestedProviders()).toEqual(['radar']);
});
