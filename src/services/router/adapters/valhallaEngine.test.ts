import { testFaultRecovery } from '../../../../test/http/adapterFaults';
import {
  respondWithJson,
  setUpLoopbackServer,
} from '../../../../test/http/loopbackServer';
import { buildRoute } from '../../../../test/http/osrmFixtures';
import { createHttpClient } from '../../http/adapters/httpClient';
import { createValhallaEngine } from './valhallaEngine';

const server = setUpLoopbackServer();
const routeBody = { code: 'Ok', routes: [buildRoute([0, 1])] };
const request = {
  waypoints: [
    { lat: 39.74, lon: -104.99, label: 'Home' },
    { lat: 40.76, lon: -111.89, label: 'Depot' },
  ],
  vehicleType: 'sedan',
};

function createEngine(httpClient = createHttpClient()) {
  return createValhallaEngine(httpClient, server.url);
}

function getRequestBodies() {
  return server.requests.map(({ body }) => JSON.parse(body));
}

beforeEach(() => server.setResponder(respondWithJson(routeBody)));

test('requests a route in OSRM format, without place labels', async () => {
  await createEngine().fetchPaths(request, 2);

  expect(server.requests[0].path).toBe('/route');
  expect(getRequestBodies()).toEqual([
    {
      locations: [
        { lat: 39.74, lon: -104.99, type: 'break' },
        { lat: 40.76, lon: -111.89, type: 'break' },
      ],
      costing: 'auto',
      alternates: 2,
      format: 'osrm',
      shape_format: 'polyline6',
      filters: { action: 'include', attributes: ['shape_attributes.time'] },
    },
  ]);
});

test('requests a matrix in OSRM format, without place labels', async () => {
  server.setResponder(
    respondWithJson({
      distances: [
        [0, 1],
        [1, 0],
      ],
    }),
  );
  const locations = [
    { lat: 39.74, lon: -104.99 },
    { lat: 40.76, lon: -111.89 },
  ];

  await createEngine().fetchMatrix(request);

  expect(server.requests[0].path).toBe('/sources_to_targets');
  expect(getRequestBodies()).toEqual([
    { sources: locations, targets: locations, costing: 'auto', format: 'osrm' },
  ]);
});

test.each([
  ['suv', { costing: 'auto' }],
  ['motorcycle', { costing: 'motorcycle' }],
  ['rv', { costing: 'auto', costing_options: { auto: { height: 4 } } }],
  ['truck', { costing: 'truck' }],
])('routes a %s with %j', async (vehicleType, costing) => {
  await createEngine().fetchPaths({ ...request, vehicleType }, 0);

  expect(getRequestBodies()).toMatchObject([costing]);
});

test.each([
  ['motorcycle', ['motorcycle', 'auto']],
  ['truck', ['truck']],
])(
  'over the distance limit, a %s tries the costings %j',
  async (vehicleType, costings) => {
    server.setResponder(respondWithJson({ code: 'DistanceExceeded' }, 400));

    await expect(
      createEngine().fetchPaths({ ...request, vehicleType }, 0),
    ).rejects.toMatchObject({ kind: 'distanceExceeded' });
    expect(getRequestBodies().map(body => body.costing)).toEqual(costings);
  },
);

test.each([
  [442, 'noRoute'],
  [170, 'noRoute'],
  [171, 'noRoad'],
  [154, 'distanceExceeded'],
  [100, 'server'],
])('maps the native error code %i to %s', async (errorCode, kind) => {
  server.setResponder(respondWithJson({ error_code: errorCode }, 400));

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
