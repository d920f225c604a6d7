import {
  getAlertIds,
  respondWithFeatures,
  setUpAlertServer,
  WYOMING_ROUTE,
} from '../../../../test/alerts/alertServer';
import {
  createNwsFeature,
  createRectangle,
  createWwaRow,
  WYOMING_POLYGON,
} from '../../../../test/alerts/responses';
import { FAULTS } from '../../../../test/http/faults';
import { respondWithJson } from '../../../../test/http/loopbackServer';
import { createHttpClient } from '../../http/adapters/httpClient';

const { responders, createFeed, createZoneFeature, getRequests } =
  setUpAlertServer();

const EAST_POLYGON = createRectangle(-105, 41, -104, 42);

const getPolygonWests = ({ alerts }) =>
  alerts[0].polygons.map(([exterior]) => exterior[0].lon);

describe('shapes from the WWA map service', () => {
  beforeEach(() => {
    responders.nws = respondWithFeatures(createZoneFeature(['WYZ110']));
  });

  it('joins rows to an alert by its id or its URL, and requests no zone', async () => {
    responders.wwa = respondWithFeatures(
      createWwaRow('urn:oid:A'),
      createWwaRow('https://nws.invalid/alerts/urn:oid:A', EAST_POLYGON),
      createWwaRow('urn:oid:other', createRectangle(-106.5, 40, -105, 41)),
    );

    const report = await createFeed().fetchAlerts(WYOMING_ROUTE);

    expect(getPolygonWests(report)).toEqual([-106, -105]);
    expect(getRequests('zone')).toEqual([]);
  });

  it('sends the grid cell of the route instead of its coordinates', async () => {
    await createFeed().fetchAlerts(WYOMING_ROUTE);

    expect(getRequests('wwa').map(({ query }) => query.geometry)).toEqual([
      '-106,40,-104,42',
    ]);
  });

  it('is not requested when every alert near the route has a polygon', async () => {
    responders.nws = respondWithFeatures(
      createNwsFeature(),
      createZoneFeature(['FLZ050'], { id: 'B' }),
    );

    await createFeed().fetchAlerts(WYOMING_ROUTE);

    expect(getRequests('wwa')).toEqual([]);
  });

  it('keeps one copy of a shape that is in two grid boxes', async () => {
    responders.wwa = respondWithFeatures(createWwaRow('urn:oid:A'));

    const report = await createFeed().fetchAlerts([{ lat: 42, lon: -105.5 }]);

    expect(getRequests('wwa')).toHaveLength(2);
    expect(getPolygonWests(report)).toEqual([-106]);
  });

  it.each([
    ['at the top level', { exceededTransferLimit: true }],
    ['in properties', { properties: { exceededTransferLimit: true } }],
  ])(
    'loads the next page when the transfer limit is reported %s',
    async (_, limit) => {
      const pagesByOffset = {
        0: { ...limit, features: [createWwaRow('urn:oid:A')] },
        1: { features: [createWwaRow('urn:oid:A', EAST_POLYGON)] },
      };
      responders.wwa = (response, request) =>
        respondWithJson(pagesByOffset[request.query.resultOffset])(
          response,
          request,
        );

      const report = await createFeed().fetchAlerts(WYOMING_ROUTE);

      expect(getPolygonWests(report)).toEqual([-106, -105]);
    },
  );

  describe.each([
    ...FAULTS,
    {
      name: 'an error object with status 200',
      responder: respondWithJson({ error: { code: 500 } }),
    },
    {
      name: 'a row with null geometry',
      responder: respondWithFeatures(
        createWwaRow('urn:oid:A'),
        createWwaRow('urn:oid:A', null),
      ),
    },
    {
      name: 'pages without end',
      responder: respondWithJson({
        exceededTransferLimit: true,
        features: [createWwaRow('urn:oid:A')],
      }),
    },
  ])('after $name', ({ responder, clientOptions }) => {
    it('takes the shape from the zones', async () => {
      responders.wwa = responder;
      responders.zone = respondWithJson({ geometry: EAST_POLYGON });

      const report = await createFeed(
        createHttpClient(clientOptions),
      ).fetchAlerts(WYOMING_ROUTE);

      expect(getPolygonWests(report)).toEqual([-105]);
      expect(report.isComplete).toBe(true);
    });
  });

  it.each(FAULTS)(
    'is requested again on the call after $name',
    async ({ responder, clientOptions }) => {
      const feed = createFeed(createHttpClient(clientOptions));
      responders.wwa = responder;
      await feed.fetchAlerts(WYOMING_ROUTE);
      responders.wwa = respondWithFeatures(
        createWwaRow('urn:oid:A', WYOMING_POLYGON),
      );

      const report = await feed.fetchAlerts(WYOMING_ROUTE);

      expect(getAlertIds(report)).toEqual(['urn:oid:A']);
    },
  );
});
