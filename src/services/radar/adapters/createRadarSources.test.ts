import { FAULTS } from '../../../../test/http/faults';
import { respondWithText } from '../../../../test/http/loopbackServer';
import {
  assertValidOrServiceError,
  mutateJson,
  mutateText,
} from '../../../../test/http/mutations';
import {
  createCapabilities,
  formatFrames,
  QUERY,
  setUpRadarServer,
} from '../../../../test/radar/radarServer';
import { createHttpClient } from '../../http/adapters/httpClient';

const { server, createSources, createSource } = setUpRadarServer();

const createJsonIndex = document => ({
  body: JSON.stringify(document),
  mutatedBodies: mutateJson(document),
});
const createXmlIndex = xml => ({ body: xml, mutatedBodies: mutateText(xml) });

/** One body answers every request of a source. The newest observation is at 13:30. */
const INDEXES = {
  iem: createJsonIndex({
    scans: [{ ts: '2027-01-11T13:30Z' }],
    model_init_utc: '2027-01-11T11:00:00Z',
  }),
  nowcoast: createXmlIndex(
    createCapabilities(
      'conus_base_reflectivity_mosaic',
      '2027-01-11T13:30:00.000Z',
    ),
  ),
  eccc: createXmlIndex(
    createCapabilities(
      'RADAR_1KM_RRAI',
      '2027-01-11T13:24:00Z/2027-01-11T13:30:00Z/PT6M',
    ),
  ),
  index1: createJsonIndex({
    host: 'https://tiles.example',
    radar: {
      past: [{ time: 1799674200, path: '/v2/radar/a' }],
      nowcast: [{ time: 1799674800, path: '/v2/radar/b' }],
    },
  }),
};

describe('the order of radar sources', () => {
  it.each([
    ['Toronto', 43.65, -79.38, ['eccc', 'iem', 'nowcoast', 'index1']],
    ['Vancouver', 49.28, -123.12, ['eccc', 'iem', 'nowcoast', 'index1']],
    ['Edmonton', 53.55, -113.49, ['eccc', 'index1']],
    ['Seattle', 47.61, -122.33, ['iem', 'nowcoast', 'index1']],
    ['Detroit', 42.3314, -83.0458, ['iem', 'nowcoast', 'index1']],
    ['Anchorage', 61.22, -149.9, ['iem', 'nowcoast', 'index1']],
    ['Tijuana', 32.52, -117.04, ['iem', 'nowcoast', 'index1']],
    ['Whitehorse', 60.72, -135.06, ['index1']],
    ['Mexico City', 19.43, -99.13, ['index1']],
    ['Paris', 48.86, 2.35, ['index1']],
  ])('in %s', (_, lat, lon, expectedIds) => {
    const sources = createSources().filter(source =>
      source.coversPoint({ lat, lon }),
    );

    expect(sources.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe.each(Object.entries(INDEXES))(
  'the %s source',
  (sourceId, { body, mutatedBodies }) => {
    it.each(FAULTS)(
      'rejects on $name, and recovers on the next call',
      async ({ responder, clientOptions, expectedError }) => {
        const source = createSource(sourceId, createHttpClient(clientOptions));
        server.setResponder(responder);
        await expect(source.fetchFrames(QUERY)).rejects.toMatchObject(
          expectedError,
        );
        server.setResponder(respondWithText(body));

        const frames = await source.fetchFrames(QUERY);

        expect(formatFrames(frames)[0]).toBe('13:30');
      },
    );

    it('rejects an XML exception with status 200', async () => {
      server.setResponder(
        respondWithText(
          '<ServiceExceptionReport><ServiceException code="NoMatch"/></ServiceExceptionReport>',
        ),
      );

      await expect(
        createSource(sourceId).fetchFrames(QUERY),
      ).rejects.toMatchObject({ kind: 'invalidResponse' });
    });

    it('gives valid frames or a ServiceError for a mutated index', async () => {
      await assertValidOrServiceError(
        mutatedBodies,
        httpClient => createSource(sourceId, httpClient).fetchFrames(QUERY),
        frames =>
          frames.forEach(({ time, source, tileUrlTemplate }, index) => {
            expect(time).toBeGreaterThan(frames[index - 1]?.time ?? 0);
            expect(source).toBe(sourceId);
            expect(tileUrlTemplate).toMatch(
              /^https?:\/\/\S+(\{z\}\/\{x\}\/\{y\}|\{bbox-epsg-3857\})/,
            );
          }),
      );
    });
  },
);
