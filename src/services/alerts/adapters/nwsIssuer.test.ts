import {
  getAlertIds,
  respondWithFeatures,
  setUpAlertServer,
  WYOMING_ROUTE,
} from '../../../../test/alerts/alertServer';
import {
  createNwsFeature,
  createRectangle,
} from '../../../../test/alerts/responses';
import { SECOND_MS } from '../../../domain/time/units';

const { responders, clock, createFeed, getRequests } = setUpAlertServer();

function fetchReport(...features) {
  responders.nws = respondWithFeatures(...features);
  return createFeed().fetchAlerts(WYOMING_ROUTE);
}

const createUpdate = (properties = {}) =>
  createNwsFeature({
    id: 'urn:oid:B',
    messageType: 'Update',
    references: [{ identifier: 'urn:oid:A' }],
    ...properties,
  });

describe('NWS alert fields', () => {
  it('keeps the texts and the polygon of the issuer', async () => {
    const { alerts } = await fetchReport(createNwsFeature());

    expect(alerts).toMatchObject([
      {
        id: 'urn:oid:A',
        event: 'High Wind Warning',
        severity: 'Severe',
        headline: 'High Wind Warning until 4 PM MST',
        text: '* WHAT...West winds\nwith gusts to 70 mph.\n\nUse caution if you must drive.',
        credit: 'National Weather Service',
        polygons: [
          [
            [
              { lat: 41, lon: -106 },
              { lat: 41, lon: -105 },
              { lat: 42, lon: -105 },
              { lat: 42, lon: -106 },
              { lat: 41, lon: -106 },
            ],
          ],
        ],
      },
    ]);
  });

  it('takes the times of the event, although the message expires before its onset', async () => {
    const { alerts } = await fetchReport(createNwsFeature());

    expect(alerts).toMatchObject([
      {
        onset: Date.parse('2027-01-11T18:00Z'),
        ends: Date.parse('2027-01-11T23:00Z'),
      },
    ]);
  });

  it('takes the times of the message when the event has none', async () => {
    const { alerts } = await fetchReport(
      createNwsFeature({ onset: null, ends: undefined }),
    );

    expect(alerts).toMatchObject([
      {
        onset: Date.parse('2027-01-11T12:00Z'),
        ends: Date.parse('2027-01-11T13:00Z'),
      },
    ]);
  });

  it('has no end when the event has none and the message expires before its onset', async () => {
    const { alerts } = await fetchReport(createNwsFeature({ ends: null }));

    expect(alerts).toMatchObject([{ ends: null }]);
  });

  it('maps an unrecognised severity to Unknown', async () => {
    const { alerts } = await fetchReport(
      createNwsFeature({ severity: 'Dire' }),
    );

    expect(alerts[0].severity).toBe('Unknown');
  });

  it('uses the event as the headline when the headline is null', async () => {
    const { alerts } = await fetchReport(createNwsFeature({ headline: null }));

    expect(alerts[0].headline).toBe('High Wind Warning');
  });
});

describe('NWS message types', () => {
  it.each(['Test', 'Exercise', 'System', 'Draft'])(
    'drops a message with status %s',
    async status => {
      const report = await fetchReport(createNwsFeature({ status }));

      expect(report).toMatchObject({ alerts: [], isComplete: true });
    },
  );

  it('lists only the update while the alert that it replaces is still in the feed', async () => {
    const report = await fetchReport(createNwsFeature(), createUpdate());

    expect(getAlertIds(report)).toEqual(['urn:oid:B']);
  });

  it('lists no alert after the update leaves the feed', async () => {
    const feed = createFeed();
    responders.nws = respondWithFeatures(createUpdate());
    const earlierReport = await feed.fetchAlerts(WYOMING_ROUTE);
    responders.nws = respondWithFeatures();
    clock.time += 600 * SECOND_MS;

    const laterReport = await feed.fetchAlerts(WYOMING_ROUTE);

    expect([earlierReport, laterReport].map(getAlertIds)).toEqual([
      ['urn:oid:B'],
      [],
    ]);
  });

  it('drops a cancellation and the alert that it cancels', async () => {
    const report = await fetchReport(
      createNwsFeature(),
      createUpdate({ messageType: 'Cancel' }),
    );

    expect(report).toMatchObject({ alerts: [], isComplete: true });
  });

  it('keeps an alert that is cancelled in only one of its zones', async () => {
    const report = await fetchReport(
      createNwsFeature({ geocode: { UGC: ['WYZ110', 'WYZ116'] } }),
      createUpdate({ messageType: 'Cancel' }),
    );

    expect(getAlertIds(report)).toEqual(['urn:oid:A']);
  });

  it('keeps an alert whose update is malformed', async () => {
    const report = await fetchReport(
      createNwsFeature(),
      createUpdate({ event: null }),
    );

    expect(getAlertIds(report)).toEqual(['urn:oid:A']);
  });

  it('lists a repeated message once', async () => {
    const report = await fetchReport(createNwsFeature(), createNwsFeature());

    expect(getAlertIds(report)).toEqual(['urn:oid:A']);
  });
});

describe('NWS alerts by location', () => {
  const FLORIDA_POLYGON = createRectangle(-82, 27, -81, 28);

  it('omits an alert far from the route', async () => {
    const report = await fetchReport(createNwsFeature({}, FLORIDA_POLYGON));

    expect(report).toMatchObject({ alerts: [], isComplete: true });
  });

  it.each([
    ['a malformed time', createNwsFeature({ id: 'B', ends: 'tomorrow' })],
    ['no event', createNwsFeature({ id: 'B', event: undefined })],
    ['no geometry and no zone', createNwsFeature({ id: 'B' }, null)],
    ['no properties', { geometry: null }],
    ['a null value', null],
  ])(
    'keeps the other alerts and is incomplete when an entry has %s',
    async (_, feature) => {
      const report = await fetchReport(feature, createNwsFeature());

      expect(report).toMatchObject({
        alerts: [{ id: 'urn:oid:A' }],
        isComplete: false,
      });
    },
  );

  it('is complete when a malformed alert is in a state far from the route', async () => {
    const report = await fetchReport(
      createNwsFeature({ event: null, geocode: { UGC: ['FLZ050'] } }, null),
    );

    expect(report.isComplete).toBe(true);
  });
});

describe('the nationwide NWS list', () => {
  it('is requested with no location', async () => {
    await fetchReport();

    expect(getRequests('nws').map(({ query }) => query)).toEqual([
      { status: 'actual', region_type: 'land' },
    ]);
  });

  it('is shared by concurrent calls', async () => {
    const feed = createFeed();

    await Promise.all([
      feed.fetchAlerts(WYOMING_ROUTE),
      feed.fetchAlerts([{ lat: 41.88, lon: -87.63 }]),
    ]);

    expect(getRequests('nws')).toHaveLength(1);
  });

  it.each([
    [89, 1],
    [90, 2],
    [-3600, 2],
  ])(
    'after %d s has been requested %d times',
    async (elapsedS, expectedCount) => {
      const feed = createFeed();
      await feed.fetchAlerts(WYOMING_ROUTE);
      clock.time += elapsedS * SECOND_MS;

      await feed.fetchAlerts(WYOMING_ROUTE);

      expect(getRequests('nws')).toHaveLength(expectedCount);
    },
  );
});
