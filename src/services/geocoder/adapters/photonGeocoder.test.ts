import { testFaultRecovery } from '../../../../test/http/adapterFaults';
import {
  respondWithJson,
  setUpLoopbackServer,
} from '../../../../test/http/loopbackServer';
import {
  assertValidOrServiceError,
  mutateJson,
} from '../../../../test/http/mutations';
import { createHttpClient } from '../../http/adapters/httpClient';
import { createPhotonGeocoder } from './photonGeocoder';

const server = setUpLoopbackServer();
const query = { text: 'Denver', bias: null };
const denver = { name: 'Denver', state: 'Colorado', country: 'United States' };
const denverPlace = {
  label: 'Denver, Colorado, United States',
  lat: 39.74,
  lon: -104.99,
};

function createGeocoder(httpClient = createHttpClient()) {
  return createPhotonGeocoder(httpClient, server.url);
}

function buildCollection(...propertiesList) {
  return {
    type: 'FeatureCollection',
    features: propertiesList.map(properties => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [-104.99, 39.74] },
      properties,
    })),
  };
}

beforeEach(() => server.setResponder(respondWithJson(buildCollection(denver))));

describe('searchPlaces', () => {
  test.each([
    [
      { name: 'Union Station', street: 'Wynkoop Street', city: 'Denver' },
      'Union Station, Denver',
    ],
    [
      { housenumber: '4', street: 'Main Street', city: 'Vail' },
      '4 Main Street, Vail',
    ],
    [{ name: 'Berlin', city: 'Berlin', country: 'Germany' }, 'Berlin, Germany'],
    [{ name: null, state: 'Utah' }, 'Utah'],
  ])('labels %j as "%s"', async (properties, label) => {
    server.setResponder(respondWithJson(buildCollection(properties)));

    expect(await createGeocoder().searchPlaces(query)).toMatchObject([
      { label },
    ]);
  });

  test('omits a result whose label repeats an earlier one', async () => {
    server.setResponder(respondWithJson(buildCollection(denver, denver)));

    expect(await createGeocoder().searchPlaces(query)).toEqual([denverPlace]);
  });

  test('adds the address to two branches of a chain in one city', async () => {
    const branch = { name: 'Pilot', city: 'Denver' };
    server.setResponder(
      respondWithJson(
        buildCollection(
          { ...branch, housenumber: '4640', street: 'Steele Street' },
          { ...branch, street: 'Tower Road' },
        ),
      ),
    );

    expect(await createGeocoder().searchPlaces(query)).toMatchObject([
      { label: 'Pilot, 4640 Steele Street, Denver' },
      { label: 'Pilot, Tower Road, Denver' },
    ]);
  });

  test('adds the county to two towns with one name in one state', async () => {
    const town = { name: 'Springfield', state: 'Pennsylvania' };
    server.setResponder(
      respondWithJson(
        buildCollection(
          { ...town, county: 'Bucks County' },
          { ...town, county: 'Erie County' },
        ),
      ),
    );

    expect(await createGeocoder().searchPlaces(query)).toMatchObject([
      { label: 'Springfield, Bucks County, Pennsylvania' },
      { label: 'Springfield, Erie County, Pennsylvania' },
    ]);
  });

  test('omits a result without a label', async () => {
    server.setResponder(respondWithJson(buildCollection({}, denver)));

    expect(await createGeocoder().searchPlaces(query)).toEqual([denverPlace]);
  });

  test('sends only the trimmed text and the limit without a bias', async () => {
    await createGeocoder().searchPlaces({ text: ' Denver ', bias: null });

    expect(server.requests[0].path).toBe('/api');
    expect(server.requests[0].query).toEqual({ q: 'Denver', limit: '8' });
  });

  test('rounds the bias to 1 decimal', async () => {
    await createGeocoder().searchPlaces({
      ...query,
      bias: { lat: 39.7392, lon: -104.8765 },
    });

    expect(server.requests[0].query).toMatchObject({
      lat: '39.7',
      lon: '-104.9',
    });
  });

  test.each([
    'Montréal',
    '東京駅',
    'القاهرة',
    'Camp ⛺🚚',
    `"Joe's" diner`,
    'A&W limit=1',
    'Exit #12?',
    '{{x}}',
    '100% + 1/2',
  ])('sends the text %s unchanged', async text => {
    await createGeocoder().searchPlaces({ text, bias: null });

    expect(server.requests[0].query).toEqual({ q: text, limit: '8' });
  });

  test('rejects when its signal aborts', async () => {
    await expect(
      createGeocoder().searchPlaces({ ...query, signal: AbortSignal.abort() }),
    ).rejects.toMatchObject({ kind: 'cancelled' });
  });

  testFaultRecovery({
    server,
    createCall(httpClient) {
      const geocoder = createGeocoder(httpClient);
      return () => geocoder.searchPlaces(query);
    },
    validBody: buildCollection(denver),
    expectedResult: [denverPlace],
  });

  test('a mutated response yields valid places or a ServiceError', () =>
    assertValidOrServiceError(
      mutateJson(buildCollection(denver, { street: 'Main Street' })),
      httpClient => createGeocoder(httpClient).searchPlaces(query),
      places => {
        for (const { label, lat, lon } of places) {
          expect(label).toMatch(/\S/);
          expect(Math.abs(lat)).toBeLessThanOrEqual(90);
          expect(Math.abs(lon)).toBeLessThanOrEqual(180);
        }
      },
    ));
});

describe('findNearestTown', () => {
  const point = { lat: 39.73924, lon: -104.98765 };

  test('requests the nearest city to the rounded point', async () => {
    await createGeocoder().findNearestTown(point);

    expect(server.requests).toMatchObject([
      {
        path: '/reverse',
        query: { lat: '39.74', lon: '-104.99', layer: 'city', radius: '50' },
      },
    ]);
  });

  test('resolves with the town', async () => {
    expect(await createGeocoder().findNearestTown(point)).toEqual(denverPlace);
  });

  test('resolves with null when no town is within the radius', async () => {
    server.setResponder(respondWithJson(buildCollection()));

    expect(await createGeocoder().findNearestTown(point)).toBeNull();
  });
});
