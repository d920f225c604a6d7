import { parseConfiguration } from './parseConfiguration';

const environment = {
  FORECAST_URL: 'https://forecast.example',
  BASEMAP_URL: 'https://tiles.example',
  OSRM_URL: 'http://127.0.0.1:5000/car',
  GEOCODER_URL: 'https://search.example',
};

test('accepts the required variables with one router', () => {
  expect(parseConfiguration(environment)).toEqual({
    forecastUrl: 'https://forecast.example',
    basemapUrl: 'https://tiles.example',
    osrmUrl: 'http://127.0.0.1:5000/car',
    geocoderUrl: 'https://search.example',
    radarIndexUrls: [],
  });
});

test('removes whitespace and a trailing slash from a base URL', () => {
  const { valhallaUrl } = parseConfiguration({
    ...environment,
    VALHALLA_URL: ' https://valhalla.example/ ',
  });

  expect(valhallaUrl).toBe('https://valhalla.example');
});

test('treats a blank variable as unset', () => {
  const { forecastApiKey } = parseConfiguration({
    ...environment,
    FORECAST_API_KEY: ' ',
  });

  expect(forecastApiKey).toBeUndefined();
});

test('splits RADAR_INDEX_URLS at commas', () => {
  const { radarIndexUrls } = parseConfiguration({
    ...environment,
    RADAR_INDEX_URLS: 'https://a.example/maps.json, https://b.example/?v=2,',
  });

  expect(radarIndexUrls).toEqual([
    'https://a.example/maps.json',
    'https://b.example/?v=2',
  ]);
});

test('reads USER_AGENT_CONTACT', () => {
  const { userAgentContact } = parseConfiguration({
    ...environment,
    USER_AGENT_CONTACT: 'support@example.com',
  });

  expect(userAgentContact).toBe('support@example.com');
});

test.each([
  [
    'USER_AGENT_CONTACT',
    'é@example.com',
    'USER_AGENT_CONTACT must be an ASCII',
  ],
  ['FORECAST_URL', undefined, 'FORECAST_URL is not set'],
  ['OSRM_URL', '', 'VALHALLA_URL or OSRM_URL must be set'],
  ['BASEMAP_URL', 'tiles.example', 'BASEMAP_URL must be an http'],
  ['GEOCODER_URL', 'https://', 'GEOCODER_URL must be an http'],
  ['GEOCODER_URL', 'https://a.example/?q=1', 'GEOCODER_URL must be a base URL'],
  [
    'RADAR_INDEX_URLS',
    'https://a.example,b',
    'RADAR_INDEX_URLS must be an http',
  ],
])('rejects %s=%s', (name, value, message) => {
  expect(() => parseConfiguration({ ...environment, [name]: value })).toThrow(
    message,
  );
});

test('names every missing variable in one error', () => {
  expect(() => parseConfiguration({})).toThrow(
    'Invalid .env configuration: FORECAST_URL is not set; BASEMAP_URL is not set; ' +
      'GEOCODER_URL is not set; VALHALLA_URL or OSRM_URL must be set. See .env.example.',
  );
});
