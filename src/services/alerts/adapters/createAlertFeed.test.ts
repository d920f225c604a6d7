import {
  createRoutePoints,
  getAlertIds,
  respondWithFeatures,
  setUpAlertServer,
  TORONTO_ROUTE,
  WYOMING_ROUTE,
} from '../../../../test/alerts/alertServer';
import {
  createEcccFeature,
  createNwsFeature,
  createWwaRow,
  WYOMING_POLYGON,
} from '../../../../test/alerts/responses';
import { FAULTS } from '../../../../test/http/faults';
import { respondWithText } from '../../../../test/http/loopbackServer';
import {
  assertValidOrServiceError,
  createStubHttpClient,
  mutateJson,
} from '../../../../test/http/mutations';
import { SEVERITIES } from '../../../domain/alert/types';
import { createHttpClient } from '../../http/adapters/httpClient';

const { responders, requests, createFeed, createZoneFeature, getRequests } =
  setUpAlertServer();

const CROSS_BORDER_ROUTE = [...WYOMING_ROUTE, ...TORONTO_ROUTE];
const respondWithOutage = respondWithText('', 503);

describe('alert coverage', () => {
  it.each([
    ['Monterrey', 25.69, -100.32],
    ['Tijuana', 32.52, -117.04],
    ['Havana', 23.11, -82.37],
    ['Paris', 48.86, 2.35],
  ])('is none in %s, without a request', async (_, lat, lon) => {
    const report = await createFeed().fetchAlerts([{ lat, lon }]);

    expect(report).toEqual({ alerts: [], coverage: 'none', isComplete: true });
    expect(requests).toEqual([]);
  });

  it('is partial from San Diego to Ensenada', async () => {
    const report = await createFeed().fetchAlerts(
      createRoutePoints([32.72, -117.16], [32.52, -117.04], [31.87, -116.6]),
    );

    expect(report).toEqual({
      alerts: [],
      coverage: 'partial',
      isComplete: true,
    });
  });

  it('is full and complete from Chicago to Seattle while ECCC is down', async () => {
    responders.eccc = respondWithOutage;

    const report = await createFeed().fetchAlerts(
      createRoutePoints(
        [41.88, -87.63],
        [46.88, -96.79],
        [47.66, -117.43],
        [47.61, -122.33],
      ),
    );

    expect(report).toEqual({ alerts: [], coverage: 'full', isComplete: true });
  });

  it('does not request the NWS list for a route in Canada', async () => {
    await createFeed().fetchAlerts(TORONTO_ROUTE);

    expect(getRequests('nws')).toEqual([]);
  });

  it('requests both feeds for a point next to the border', async () => {
    await createFeed().fetchAlerts([{ lat: 42.33, lon: -83.05 }]);

    expect(requests.map(({ path }) => path).sort()).toEqual([
      '/alerts/active',
      '/eccc',
    ]);
  });
});

describe('alerts on a cross-border route', () => {
  beforeEach(() => {
    responders.nws = respondWithFeatures(createNwsFeature());
    responders.eccc = respondWithFeatures(createEcccFeature());
  });

  it('lists the alerts of both countries', async () => {
    const report = await createFeed().fetchAlerts(CROSS_BORDER_ROUTE);

    expect(report).toMatchObject({
      alerts: [{ id: 'urn:oid:A' }, { id: '100_fea1-1' }],
      coverage: 'full',
      isComplete: true,
    });
  });

  it('sends ECCC only the Canadian part', async () => {
    await createFeed().fetchAlerts(CROSS_BORDER_ROUTE);

    expect(getRequests('eccc').map(({ query }) => query.bbox)).toEqual([
      '-80,42,-78,44',
    ]);
  });

  it.each([
    ['nws', '100_fea1-1'],
    ['eccc', 'urn:oid:A'],
  ])(
    'keeps the other feed and is incomplete when %s fails',
    async (feedName, expectedId) => {
      responders[feedName] = respondWithOutage;

      const report = await createFeed().fetchAlerts(CROSS_BORDER_ROUTE);

      expect(report).toMatchObject({
        alerts: [{ id: expectedId }],
        isComplete: false,
      });
    },
  );

  it('rejects when both feeds fail', async () => {
    responders.nws = respondWithOutage;
    responders.eccc = respondWithOutage;

    await expect(
      createFeed().fetchAlerts(CROSS_BORDER_ROUTE),
    ).rejects.toMatchObject({ kind: 'server' });
  });
});

describe.each([
  ['nws', WYOMING_ROUTE, createNwsFeature(), 'urn:oid:A'],
  ['eccc', TORONTO_ROUTE, createEcccFeature(), '100_fea1-1'],
])('the %s feed', (feedName, routePoints, feature, expectedId) => {
  it.each(FAULTS)(
    'rejects on $name, and recovers on the next call',
    async ({ responder, clientOptions, expectedError }) => {
      const feed = createFeed(createHttpClient(clientOptions));
      responders[feedName] = responder;
      await expect(feed.fetchAlerts(routePoints)).rejects.toMatchObject(
        expectedError,
      );
      responders[feedName] = respondWithFeatures(feature);

      const report = await feed.fetchAlerts(routePoints);

      expect(getAlertIds(report)).toEqual([expectedId]);
    },
  );

  it('rejects a JSON response without features', async () => {
    responders[feedName] = respondWithText('{"title":"Unexpected Problem"}');

    await expect(createFeed().fetchAlerts(routePoints)).rejects.toMatchObject({
      kind: 'invalidResponse',
    });
  });

  it('gives valid alerts or a ServiceError for a mutated response', async () => {
    await assertValidOrServiceError(
      mutateJson({ numberMatched: 1, features: [feature] }),
      httpClient => createFeed(httpClient).fetchAlerts(routePoints),
      assertValidAlerts,
    );
  });
});

describe.each([
  [
    '/wwa',
    { exceededTransferLimit: false, features: [createWwaRow('urn:oid:A')] },
  ],
  [
    '/WYZ110',
    { geometry: { type: 'GeometryCollection', geometries: [WYOMING_POLYGON] } },
  ],
])('a mutated shape response from %s', (pathSuffix, document) => {
  it('gives valid alerts or a ServiceError', async () => {
    const listClient = createStubHttpClient(
      JSON.stringify({ features: [createZoneFeature(['WYZ110'])] }),
    );

    await assertValidOrServiceError(
      mutateJson(document),
      mutatedClient =>
        createFeed({
          getJson: (request, schema) =>
            (request.url.endsWith(pathSuffix)
              ? mutatedClient
              : listClient
            ).getJson(request, schema),
        }).fetchAlerts(WYOMING_ROUTE),
      assertValidAlerts,
    );
  });
});

function assertValidAlerts({ alerts }) {
  for (const { id, event, severity, text, onset, ends, polygons } of alerts) {
    expect([id, event, text].map(value => typeof value)).toEqual([
      'string',
      'string',
      'string',
    ]);
    expect(SEVERITIES).toContain(severity);
    expect([onset, ends ?? 0].every(Number.isFinite)).toBe(true);
    expect(polygons).not.toHaveLength(0);
    polygons.flat().forEach(assertValidRing);
  }
}

function assertValidRing(ring) {
  expect(ring.length).toBeGreaterThanOrEqual(4);
  expect(ring.at(-1)).toEqual(ring[0]);
  expect(
    ring.filter(
      ({ lat, lon }) => !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180),
    ),
  ).toEqual([]);
}
