import { createStubHttpClient } from '../../../../test/http/mutations';
import { formatFrames, QUERY } from '../../../../test/radar/radarServer';
import { createRainViewerSource } from './rainViewerSource';

const LIBREWXR_URL = 'https://api.librewxr.net/public/weather-maps.json';
const RAINVIEWER_URL = 'https://api.rainviewer.com/public/weather-maps.json';
const SELF_HOSTED_URL = 'https://radar.example/public/weather-maps.json';

const createEntry = timeText => ({
  time: Date.parse(`2027-01-11T${timeText}Z`) / 1000,
  path: '/v2/radar/bc627c',
});

/** The client is in memory, so no request leaves the process. */
function createSource(indexUrl, radar = {}) {
  const body = JSON.stringify({ host: 'https://tiles.example', radar });
  return createRainViewerSource(createStubHttpClient(body), indexUrl, 'index1');
}

const fetchFrames = radar =>
  createSource(SELF_HOSTED_URL, radar).fetchFrames(QUERY);

describe('frames of a RainViewer v2 index', () => {
  it('builds the tile template from the host and path of the index', async () => {
    expect(await fetchFrames({ past: [createEntry('13:30')] })).toEqual([
      {
        time: Date.parse('2027-01-11T13:30Z'),
        source: 'index1',
        tileUrlTemplate:
          'https://tiles.example/v2/radar/bc627c/256/{z}/{x}/{y}/2/1_0.png',
        isNowcast: false,
      },
    ]);
  });

  it('orders observations and nowcast frames oldest first', async () => {
    const frames = await fetchFrames({
      past: ['13:30', '13:20'].map(createEntry),
      nowcast: [createEntry('13:40')],
    });

    expect(formatFrames(frames)).toEqual(['13:20', '13:30', '13:40 nowcast']);
  });

  it('drops an observation from before the requested history', async () => {
    const frames = await fetchFrames({
      past: ['11:30', '11:40'].map(createEntry),
    });

    expect(formatFrames(frames)).toEqual(['11:40']);
  });

  it('drops an observation from the future, which would hide a stale source', async () => {
    const frames = await fetchFrames({
      past: ['12:00', '18:00'].map(createEntry),
    });

    expect(formatFrames(frames)).toEqual(['12:00']);
  });

  it('lists no frame for an empty index', async () => {
    expect(await fetchFrames({ past: [], nowcast: [] })).toEqual([]);
  });
});

describe('the profile of a RainViewer v2 server', () => {
  it.each([
    [LIBREWXR_URL, 'LibreWXR', 'LibreWXR, CC BY 4.0', 12],
    [RAINVIEWER_URL, 'RainViewer', 'RainViewer', 7],
    [SELF_HOSTED_URL, 'radar.example', 'radar.example', 7],
  ])('names %s %s', (indexUrl, name, creditText, maxZoom) => {
    expect(createSource(indexUrl)).toMatchObject({
      name,
      credit: { text: creditText },
      maxZoom,
    });
  });

  it.each([
    ['Denver', 39.74, -104.99, false],
    ['Toronto', 43.65, -79.38, false],
    ['Paris', 48.86, 2.35, false],
    ['Tokyo', 35.68, 139.69, false],
    ['Yellowknife', 62.45, -114.37, true],
    ['Mexico City', 19.43, -99.13, true],
    ['Algiers', 36.75, 3.06, true],
    ['Tunis', 36.81, 10.18, true],
    ['Seoul', 37.57, 126.98, true],
    ['Sydney', -33.87, 151.21, true],
  ])(
    'tells whether LibreWXR draws an estimate in %s',
    (_, lat, lon, expected) => {
      expect(createSource(LIBREWXR_URL).isEstimatedAt({ lat, lon })).toBe(
        expected,
      );
    },
  );

  it('declares no estimates for RainViewer', () => {
    expect(createSource(RAINVIEWER_URL).isEstimatedAt).toBeUndefined();
  });
});
