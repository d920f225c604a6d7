import { range } from 'es-toolkit';
import { testFaultRecovery } from '../../../../test/http/adapterFaults';
import {
  respondWithJson,
  setUpLoopbackServer,
} from '../../../../test/http/loopbackServer';
import {
  assertValidOrServiceError,
  mutateJson,
} from '../../../../test/http/mutations';
import {
  buildLocation,
  respondWithLatitudes,
} from '../../../../test/http/openMeteoFixtures';
import { FORECAST_VARIABLES } from '../../../domain/forecast/types';
import { createHttpClient } from '../../http/adapters/httpClient';
import { createOpenMeteoSource } from './openMeteoSource';

const server = setUpLoopbackServer();

const location = buildLocation('2027-01-11T14:00', 3, {
  temperature_2m: [4, 5, 6],
  precipitation: [0, 9, 0],
});

function createSource(options = {}) {
  return createOpenMeteoSource({
    httpClient: createHttpClient(),
    baseUrl: server.url,
    clock: { getTime: () => Date.parse('2027-01-11T12:30Z') },
    ...options,
  });
}

function buildRequest(
  lat,
  start = '2027-01-11T14:00',
  end = '2027-01-11T16:00',
) {
  return {
    lat,
    lon: -105,
    range: { start: Date.parse(`${start}Z`), end: Date.parse(`${end}Z`) },
  };
}

beforeEach(() => server.setResponder(respondWithLatitudes()));

test('requests each location with its own hours in one call', async () => {
  await createSource().fetchForecasts([
    buildRequest(40),
    buildRequest(41, '2027-01-12T00:00', '2027-01-12T03:00'),
  ]);

  expect(server.requests.map(request => request.path)).toEqual([
    '/v1/forecast',
  ]);
  expect(server.requests[0].query).toEqual({
    latitude: '40,41',
    longitude: '-105,-105',
    start_hour: '2027-01-11T14:00,2027-01-12T00:00',
    end_hour: '2027-01-11T16:00,2027-01-12T03:00',
    hourly:
      'temperature_2m,precipitation,precipitation_probability,wind_speed_10m,' +
      'wind_gusts_10m,wind_direction_10m,weather_code,visibility,is_day',
    timeformat: 'unixtime',
    timezone: 'GMT',
  });
});

test('rounds coordinates to 2 decimals', async () => {
  await createSource().fetchForecasts([
    { ...buildRequest(39.73924), lon: -104.98765 },
  ]);

  expect(server.requests[0].query).toMatchObject({
    latitude: '39.74',
    longitude: '-104.99',
  });
});

test('sends the API key', async () => {
  await createSource({ apiKey: 'k&y' }).fetchForecasts([buildRequest(40)]);

  expect(server.requests[0].query.apikey).toBe('k&y');
});

test('clamps the hours to the range that the provider accepts', async () => {
  await createSource().fetchForecasts([
    buildRequest(40, '2026-01-01T00:00', '2027-03-01T00:00'),
  ]);

  expect(server.requests[0].query).toMatchObject({
    start_hour: '2026-10-11T12:00',
    end_hour: '2027-01-26T09:00',
  });
});

test('resolves with an empty series for a location beyond the horizon', async () => {
  const results = await createSource().fetchForecasts([
    buildRequest(40),
    buildRequest(41, '2027-02-01T00:00', '2027-02-02T00:00'),
    buildRequest(42),
  ]);

  expect(results).toMatchObject([
    { tempC: [40] },
    { tempC: [] },
    { tempC: [42] },
  ]);
});

test('sends no request when no hour is in range', async () => {
  await createSource().fetchForecasts([
    buildRequest(40, '2027-02-01T00:00', '2027-02-02T00:00'),
  ]);

  expect(server.requests).toEqual([]);
});

test('marks only the uncovered locations as out of coverage', async () => {
  server.setResponder(respondWithLatitudes([41, 44]));

  const results = await createSource().fetchForecasts(
    [40, 41, 42, 43, 44].map(lat => buildRequest(lat)),
  );

  expect(results).toMatchObject([
    { tempC: [40] },
    'outOfCoverage',
    { tempC: [42] },
    { tempC: [43] },
    'outOfCoverage',
  ]);
});

test('isolates one uncovered location of 50 in 13 requests', async () => {
  server.setResponder(respondWithLatitudes([0]));

  await createSource().fetchForecasts(range(50).map(lat => buildRequest(lat)));

  expect(server.requests).toHaveLength(13);
});

test('rejects on an HTTP 400 with any other reason', async () => {
  server.setResponder(
    respondWithJson({ error: true, reason: 'Invalid API key' }, 400),
  );

  await expect(
    createSource().fetchForecasts([buildRequest(40)]),
  ).rejects.toMatchObject({ kind: 'server' });
});

test('rejects a response with fewer locations than requested', async () => {
  server.setResponder(respondWithJson([location]));

  await expect(
    createSource().fetchForecasts([buildRequest(40), buildRequest(41)]),
  ).rejects.toMatchObject({ kind: 'invalidResponse' });
});

testFaultRecovery({
  server,
  createCall(httpClient) {
    const source = createSource({ httpClient });
    return () => source.fetchForecasts([buildRequest(40)]);
  },
  validBody: location,
  expectedResult: [{ tempC: [4, 5], precipMmH: [9, 0] }],
});

test('a mutated response yields valid series or a ServiceError', () =>
  assertValidOrServiceError(
    mutateJson([location, structuredClone(location)]),
    httpClient =>
      createSource({ httpClient }).fetchForecasts([
        buildRequest(40),
        buildRequest(41),
      ]),
    results => {
      expect(results).toHaveLength(2);
      for (const series of results) {
        expect(Math.abs(series.startTime % 3_600_000)).toBe(0);
        for (const variable of FORECAST_VARIABLES) {
          const validValues = series[variable].filter(
            value => value === null || Number.isFinite(value),
          );
          expect(validValues).toHaveLength(series.tempC.length);
        }
      }
    },
  ));
