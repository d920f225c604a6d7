import {
  respondWithJson,
  respondWithText,
} from '../../../../test/http/loopbackServer';
import {
  formatFrames,
  QUERY,
  setUpRadarServer,
} from '../../../../test/radar/radarServer';

const { server, createSource } = setUpRadarServer();

const SCAN_INDEX = {
  scans: [{ ts: '2027-01-11T13:25Z' }, { ts: '2027-01-11T13:30Z' }],
};
const FORECAST_INDEX = { model_init_utc: '2027-01-11T11:00:00Z' };

function fetchFrames({
  query = QUERY,
  scanIndex = SCAN_INDEX,
  forecastResponder = respondWithJson(FORECAST_INDEX),
} = {}) {
  server.setResponder((response, request) =>
    (request.path === '/iem/json/radar'
      ? respondWithJson(scanIndex)
      : forecastResponder)(response, request),
  );
  return createSource('iem').fetchFrames(query);
}

describe('the IEM source', () => {
  it('lists the scans, then the forecast for the next 75 minutes', async () => {
    expect(formatFrames(await fetchFrames())).toEqual([
      '13:25',
      '13:30',
      '13:45 nowcast',
      '14:00 nowcast',
      '14:15 nowcast',
      '14:30 nowcast',
      '14:45 nowcast',
    ]);
  });

  it('requests a listing that ends in the future', async () => {
    await fetchFrames();

    expect(
      server.requests.find(({ path }) => path === '/iem/json/radar').query,
    ).toEqual({
      operation: 'list',
      radar: 'USCOMP',
      product: 'N0Q',
      start: '2027-01-11T11:35Z',
      end: '2027-01-11T13:45Z',
    });
  });

  it('names the tiles of a scan by its time', async () => {
    expect((await fetchFrames())[1].tileUrlTemplate).toBe(
      `${server.url}/iem/c/tile.py/1.0.0/ridge::USCOMP-N0Q-202701111330/{z}/{x}/{y}.png`,
    );
  });

  it('names the tiles of a forecast by its model run and lead time', async () => {
    expect((await fetchFrames())[2].tileUrlTemplate).toBe(
      `${server.url}/iem/cache/tile.py/1.0.0/hrrr::REFD-F0165-202701111100/{z}/{x}/{y}.png`,
    );
  });

  it('lists no forecast in Alaska', async () => {
    const query = { ...QUERY, center: { lat: 61.22, lon: -149.9 } };

    expect(formatFrames(await fetchFrames({ query }))).toEqual([
      '13:25',
      '13:30',
    ]);
  });

  it.each([
    ['fails', respondWithText('', 503)],
    [
      'names a run that has ended',
      respondWithJson({ model_init_utc: '2027-01-10T11:00:00Z' }),
    ],
  ])(
    'lists the scans when the forecast index %s',
    async (_, forecastResponder) => {
      expect(formatFrames(await fetchFrames({ forecastResponder }))).toEqual([
        '13:25',
        '13:30',
      ]);
    },
  );

  it('lists no frame when the index has no scan', async () => {
    expect(await fetchFrames({ scanIndex: { scans: [] } })).toEqual([]);
  });
});
