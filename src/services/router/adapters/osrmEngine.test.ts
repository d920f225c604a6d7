import { testFaultRecovery } from '../../../../test/http/adapterFaults';
import {
  respondWithJson,
  setUpLoopbackServer,
} from '../../../../test/http/loopbackServer';
import { buildRoute } from '../../../../test/http/osrmFixtures';
import { createHttpClient } from '../../http/adapters/httpClient';
import { createOsrmEngine } from './osrmEngine';

const server = setUpLoopbackServer();
const routeBody = { code: 'Ok', routes: [buildRoute([0, 1])] };
const request = {
  waypoints: [
    { lat: 39.74, lon: -104.99 },
    { lat: 40.76, lon: -111.89 },
  ],
  vehicleType: 'sedan',
};

function createEngine(httpClient = createHttpClient()) {
  return createOsrmEngine(httpClient, server.url);
}

beforeEach(() => server.setResponder(respondWithJson(routeBody)));

test('requests a route with coordinates in longitude, latitude order', async () => {
  await createEngine().fetchPaths(request, 2);

  expect(server.requests).toMatchObject([
    {
      path: '/route/v1/driving/-104.990000,39.740000;-111.890000,40.760000',
      query: {
        steps: 'true',
        geometries: 'polyline6',
        annotations: 'duration',
        alternatives: '2',
        radiuses: '35000;35000',
      },
    },
  ]);
});

test.each([
  ['sedan', false],
  ['suv', false],
  ['motorcycle', false],
  ['rv', true],
  ['truck', true],
])('for a %s, ignoresVehicleLimits is %s', async (vehicleType, expected) => {
  const [path] = await createEngine().fetchPaths(
    { ...request, vehicleType },
    0,
  );

  expect(path.ignoresVehicleLimits).toBe(expected);
});

test('fetches distances from the table service', async () => {
  const distances = [
    [0, 830_000],
    [null, 0],
  ];
  server.setResponder(respondWithJson({ code: 'Ok', distances }));

  expect(await createEngine().fetchMatrix(request)).toEqual(distances);
  expect(server.requests).toMatchObject([
    {
      path: '/table/v1/driving/-104.990000,39.740000;-111.890000,40.760000',
      query: { annotations: 'distance' },
    },
  ]);
});

test.each([
  ['NoRoute', 'noRoute'],
  ['NoSegment', 'noRoad'],
  ['InvalidQuery', 'server'],
])('maps the error code %s to %s', async (code, kind) => {
  server.setResponder(respondWithJson({ code }, 400));

  await expect(createEngine().fetchPaths(request, 0)).rejects.toMatchObject({
    kind,
  });
});

testFaultRecovery({
  server,
  createCall(httpClient) {
    const engine = createEngine(httpClient);
    return () => engine.fetchPaths(request, 0);
  },
  validBody: routeBody,
  expectedResult: [{ durationS: 60 }],
});
