import { range } from 'es-toolkit';
import {
  createRoutePoints,
  getAlertIds,
  respondWithFeatures,
  setUpAlertServer,
  WYOMING_ROUTE,
} from '../../../../test/alerts/alertServer';
import {
  createRectangle,
  WYOMING_POLYGON,
} from '../../../../test/alerts/responses';
import { FAULTS } from '../../../../test/http/faults';
import {
  respondWithJson,
  respondWithText,
  setUpLoopbackServer,
} from '../../../../test/http/loopbackServer';
import { findCrossings } from '../../../domain/alert/findCrossings';
import { HOUR_MS } from '../../../domain/time/units';
import { createHttpClient } from '../../http/adapters/httpClient';

const { responders, clock, createFeed, createZoneFeature, getRequests } =
  setUpAlertServer();
const otherServer = setUpLoopbackServer();

const respondWithZone = respondWithJson({ geometry: WYOMING_POLYGON });

const createZoneCodes = count =>
  range(100, 100 + count).map(number => `WYZ${number}`);

const getZonePaths = () => getRequests('zone').map(({ path }) => path);

describe('shapes from NWS zones', () => {
  beforeEach(() => {
    responders.nws = respondWithFeatures(createZoneFeature(['WYZ110']));
    responders.zone = respondWithZone;
  });

  it('gives a warning with null geometry the range of the route inside its zone', async () => {
    responders.zone = respondWithJson({
      geometry: createRectangle(-106, 41.5, -105, 42.125),
    });
    const geometry = createRoutePoints([41, -105.5], [42.25, -105.5]);
    const route = {
      path: { geometry },
      cumulativeDistancesM: Float64Array.of(0, 100_000),
    };

    const { alerts } = await createFeed().fetchAlerts(geometry);

    expect(findCrossings(route, alerts)).toMatchObject([
      {
        alert: { severity: 'Severe' },
        ranges: [{ startM: 40_000, endM: 90_000 }],
      },
    ]);
  });

  it('requests only the zones of states near the route', async () => {
    responders.nws = respondWithFeatures(
      createZoneFeature(['WYZ110', 'MTZ001']),
      createZoneFeature(['PKZ011'], { id: 'B' }),
    );

    const report = await createFeed().fetchAlerts(WYOMING_ROUTE);

    expect(getZonePaths()).toEqual(['/zones/forecast/WYZ110']);
    expect(report.isComplete).toBe(true);
  });

  it('requests a zone once for two alerts and a later call', async () => {
    responders.nws = respondWithFeatures(
      createZoneFeature(['WYZ110']),
      createZoneFeature(['WYZ110'], { id: 'B' }),
    );
    const feed = createFeed();
    await feed.fetchAlerts(WYOMING_ROUTE);
    clock.time += HOUR_MS;

    const report = await feed.fetchAlerts(WYOMING_ROUTE);

    expect(getAlertIds(report)).toEqual(['urn:oid:A', 'B']);
    expect(getZonePaths()).toEqual(['/zones/forecast/WYZ110']);
  });

  it('does not request a zone URL on another server, and is incomplete', async () => {
    const affectedZones = [`${otherServer.url}/zones/forecast/WYZ110`];
    responders.nws = respondWithFeatures(
      createZoneFeature(['WYZ110'], { affectedZones }),
    );

    const report = await createFeed().fetchAlerts(WYOMING_ROUTE);

    expect(otherServer.requests).toEqual([]);
    expect(report.isComplete).toBe(false);
  });

  it('has at most 4 requests in flight', async () => {
    responders.nws = respondWithFeatures(
      createZoneFeature(createZoneCodes(12)),
    );
    const httpClient = createHttpClient();
    let activeCount = 0;
    let maxActiveCount = 0;
    function getJson(request, schema) {
      maxActiveCount = Math.max(maxActiveCount, ++activeCount);
      return httpClient.getJson(request, schema).finally(() => activeCount--);
    }

    await createFeed({ ...httpClient, getJson }).fetchAlerts(WYOMING_ROUTE);

    expect(maxActiveCount).toBe(4);
  });

  it('stops requesting zones once it is rate limited', async () => {
    responders.nws = respondWithFeatures(
      createZoneFeature(createZoneCodes(12)),
    );
    responders.zone = respondWithText('', 429);

    await createFeed().fetchAlerts(WYOMING_ROUTE);

    expect(getZonePaths()).toHaveLength(4);
  });

  it('loads 300 zones in one call and the rest in the next', async () => {
    responders.nws = respondWithFeatures(
      createZoneFeature(createZoneCodes(310)),
    );
    const feed = createFeed();

    const reports = [
      await feed.fetchAlerts(WYOMING_ROUTE),
      await feed.fetchAlerts(WYOMING_ROUTE),
    ];

    expect(
      reports.map(({ alerts, isComplete }) => [
        alerts[0].polygons.length,
        isComplete,
      ]),
    ).toEqual([
      [300, false],
      [310, true],
    ]);
  });

  it('loads the zones of the most severe alert first', async () => {
    responders.nws = respondWithFeatures(
      createZoneFeature(createZoneCodes(12), { severity: 'Minor' }),
      createZoneFeature(['WYZ900'], { id: 'B', severity: 'Extreme' }),
    );
    responders.zone = respondWithText('', 429);

    await createFeed().fetchAlerts(WYOMING_ROUTE);

    expect(getZonePaths()).toContain('/zones/forecast/WYZ900');
  });

  it.each([
    ['is retired', respondWithText('', 404)],
    ['has null geometry', respondWithJson({ geometry: null })],
  ])(
    'keeps the other zones and is incomplete when one zone %s',
    async (_, responder) => {
      responders.nws = respondWithFeatures(
        createZoneFeature(createZoneCodes(8)),
      );
      responders.zone = (response, request) =>
        (request.path.endsWith('WYZ100') ? responder : respondWithZone)(
          response,
          request,
        );

      const { alerts, isComplete } = await createFeed().fetchAlerts(
        WYOMING_ROUTE,
      );

      expect(alerts[0].polygons).toHaveLength(7);
      expect(isComplete).toBe(false);
    },
  );

  it.each(FAULTS)(
    'is incomplete on $name, and complete on the next call',
    async ({ responder, clientOptions }) => {
      const feed = createFeed(createHttpClient(clientOptions));
      responders.zone = responder;
      const failedReport = await feed.fetchAlerts(WYOMING_ROUTE);
      responders.zone = respondWithZone;

      const nextReport = await feed.fetchAlerts(WYOMING_ROUTE);

      expect(failedReport).toMatchObject({ alerts: [], isComplete: false });
      expect(nextReport).toMatchObject({
        alerts: [{ id: 'urn:oid:A' }],
        isComplete: true,
      });
    },
  );
});
