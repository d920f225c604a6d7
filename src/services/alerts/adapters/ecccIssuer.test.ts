import {
  getAlertIds,
  respondWithFeatures,
  setUpAlertServer,
  TORONTO_ROUTE,
} from '../../../../test/alerts/alertServer';
import {
  createEcccFeature,
  createRectangle,
} from '../../../../test/alerts/responses';
import {
  respondWithJson,
  respondWithText,
} from '../../../../test/http/loopbackServer';

const { responders, createFeed, getRequests } = setUpAlertServer();

/** On the edge between two rows of the grid. */
const TWO_BOX_ROUTE = [{ lat: 44, lon: -79.5 }];

function fetchReport(...features) {
  responders.eccc = respondWithFeatures(...features);
  return createFeed().fetchAlerts(TORONTO_ROUTE);
}

describe('ECCC alerts', () => {
  it('takes the text, the credit and the times of the event', async () => {
    const { alerts } = await fetchReport(createEcccFeature());

    expect(alerts).toMatchObject([
      {
        id: '100_fea1-1',
        event: 'Snowfall warning',
        text: 'Snowfall of 20 cm.',
        credit: 'Data Source: Environment and Climate Change Canada',
        onset: Date.parse('2027-01-11T18:00Z'),
        ends: Date.parse('2027-01-11T23:00Z'),
      },
    ]);
  });

  it('takes the times of the message when the event has none', async () => {
    const { alerts } = await fetchReport(
      createEcccFeature({ validity_datetime: null, event_end_datetime: null }),
    );

    expect(alerts).toMatchObject([
      {
        onset: Date.parse('2027-01-11T10:00:00.573Z'),
        ends: Date.parse('2027-01-11T13:00:00.573Z'),
      },
    ]);
  });

  it.each([
    ['red', 'Extreme'],
    ['orange', 'Severe'],
    ['yellow', 'Moderate'],
    ['', 'Minor'],
    [null, 'Minor'],
    ['purple', 'Unknown'],
  ])(
    'maps the colour %p to the severity %s',
    async (color, expectedSeverity) => {
      const { alerts } = await fetchReport(
        createEcccFeature({ risk_colour_en: color }),
      );

      expect(alerts[0].severity).toBe(expectedSeverity);
    },
  );

  it('merges the areas of one alert', async () => {
    const { alerts } = await fetchReport(
      createEcccFeature(
        { feature_id: 'fea1-2' },
        createRectangle(-79, 43.5, -78, 44),
      ),
      createEcccFeature(),
    );

    expect(alerts.map(({ id, polygons }) => [id, polygons.length])).toEqual([
      ['100_fea1-1', 2],
    ]);
  });

  it('keeps areas of one alert separate when their colours differ', async () => {
    const { alerts } = await fetchReport(
      createEcccFeature(),
      createEcccFeature({ feature_id: 'fea1-2', risk_colour_en: 'red' }),
    );

    expect(alerts.map(({ severity }) => severity)).toEqual([
      'Severe',
      'Extreme',
    ]);
  });

  it('drops an area where the alert has ended', async () => {
    const report = await fetchReport(createEcccFeature({ status_en: 'ended' }));

    expect(report).toMatchObject({ alerts: [], isComplete: true });
  });

  it.each([
    ['null geometry', createEcccFeature({ feature_id: 'fea1-2' }, null)],
    ['no name', createEcccFeature({ feature_id: 'fea1-2', alert_name_en: '' })],
  ])(
    'keeps the other areas and is incomplete when one has %s',
    async (_, feature) => {
      const report = await fetchReport(feature, createEcccFeature());

      expect(report).toMatchObject({
        alerts: [{ id: '100_fea1-1' }],
        isComplete: false,
      });
    },
  );

  it('has no end when the event has none and the message expires before its onset', async () => {
    const { alerts } = await fetchReport(
      createEcccFeature({ event_end_datetime: null }),
    );

    expect(alerts).toMatchObject([{ ends: null }]);
  });

  it('sends the grid cell of the route instead of its coordinates', async () => {
    await fetchReport();

    expect(getRequests('eccc').map(({ query }) => query)).toEqual([
      { f: 'json', bbox: '-80,42,-78,44', limit: '1000', offset: '0' },
    ]);
  });

  it('keeps one copy of an area that is in two grid boxes', async () => {
    responders.eccc = respondWithFeatures(createEcccFeature());

    const { alerts } = await createFeed().fetchAlerts(TWO_BOX_ROUTE);

    expect(getRequests('eccc')).toHaveLength(2);
    expect(alerts[0].polygons).toHaveLength(1);
  });

  it('keeps the alerts of one grid box and is incomplete when another fails', async () => {
    const respondersByBox = {
      '-80,42,-78,44': respondWithFeatures(createEcccFeature()),
      '-80,44,-78,46': respondWithText('', 503),
    };
    responders.eccc = (response, request) =>
      respondersByBox[request.query.bbox](response, request);

    const report = await createFeed().fetchAlerts(TWO_BOX_ROUTE);

    expect(report).toMatchObject({
      alerts: [{ id: '100_fea1-1' }],
      isComplete: false,
    });
  });

  it('loads pages until it has every matched feature', async () => {
    responders.eccc = (response, request) => {
      const { offset } = request.query;
      const features = [
        createEcccFeature({ feature_id: offset, alert_text_en: offset }),
      ];
      respondWithJson({ numberMatched: 2, features })(response, request);
    };

    const report = await createFeed().fetchAlerts(TORONTO_ROUTE);

    expect(getAlertIds(report)).toEqual(['100_0', '100_1']);
  });

  it('is incomplete when the pages hold fewer features than were matched', async () => {
    responders.eccc = respondWithJson({ numberMatched: 2, features: [] });

    const report = await createFeed().fetchAlerts(TORONTO_ROUTE);

    expect(report.isComplete).toBe(false);
  });
});
