import { range } from 'es-toolkit';
import { buildRoute, buildWaypoints } from '../../../../test/http/osrmFixtures';
import { ServiceError } from '../../ServiceError';
import { createFallbackRouter } from './fallbackRouter';
import { createPathsSchema } from './osrmResponse';

/** Its paths are straight, on roads named `${name} 0`, `${name} 1` and so on. */
function createFakeEngine(name, maxSpanDeg = Infinity) {
  return {
    async fetchPaths({ waypoints }, alternativeCount) {
      const longitudes = waypoints.map(waypoint => waypoint.lon);
      if (longitudes.at(-1) - longitudes[0] > maxSpanDeg) {
        throw new ServiceError('distanceExceeded', 'span exceeds maxSpanDeg');
      }
      const routeCount = waypoints.length === 2 ? 1 + alternativeCount : 1;
      const routes = range(routeCount).map(index =>
        buildRoute(longitudes, `${name} ${index}`),
      );
      return createPathsSchema(waypoints.length).parse({ routes });
    },
    fetchMatrix: async () => [
      [0, 900],
      [900, 0],
    ],
  };
}

function createFailingEngine(kind) {
  const rejectCall = () => Promise.reject(new ServiceError(kind, kind));
  return { fetchPaths: rejectCall, fetchMatrix: rejectCall };
}

function buildRequest(longitudes) {
  return { waypoints: buildWaypoints(longitudes), vehicleType: 'truck' };
}

function getRoadNames(path) {
  return path.roads.map(road => road.name);
}

const secondary = createFakeEngine('secondary');

describe('findPath', () => {
  test('uses the first engine', async () => {
    const router = createFallbackRouter([
      createFakeEngine('primary'),
      secondary,
    ]);

    const path = await router.findPath(buildRequest([0, 1]));

    expect(getRoadNames(path)).toEqual(['primary 0']);
  });

  test.each([
    'network',
    'timeout',
    'rateLimited',
    'server',
    'invalidResponse',
    'responseTooLarge',
    'distanceExceeded',
  ])('falls back after a %s error', async kind => {
    const router = createFallbackRouter([createFailingEngine(kind), secondary]);

    const path = await router.findPath(buildRequest([0, 1]));

    expect(getRoadNames(path)).toEqual(['secondary 0']);
  });

  test.each(['cancelled', 'noRoute', 'noRoad'])(
    'does not fall back after a %s error',
    async kind => {
      const router = createFallbackRouter([
        createFailingEngine(kind),
        secondary,
      ]);

      await expect(router.findPath(buildRequest([0, 1]))).rejects.toMatchObject(
        { kind },
      );
    },
  );

  test('rejects with the error of the last engine', async () => {
    const router = createFallbackRouter([
      createFailingEngine('distanceExceeded'),
      createFailingEngine('timeout'),
    ]);

    await expect(router.findPath(buildRequest([0, 1]))).rejects.toMatchObject({
      kind: 'timeout',
    });
  });

  test('requests each leg of a route over the distance limit', async () => {
    const router = createFallbackRouter([createFakeEngine('primary', 10)]);

    expect(await router.findPath(buildRequest([0, 8, 16]))).toMatchObject({
      geometry: buildWaypoints([0, 8, 16]),
      legEndIndexes: [1, 2],
    });
  });

  test('falls back only for the leg over the distance limit', async () => {
    const router = createFallbackRouter([
      createFakeEngine('primary', 10),
      secondary,
    ]);

    const path = await router.findPath(buildRequest([0, 8, 30]));

    expect(getRoadNames(path)).toEqual(['primary 0', 'secondary 0']);
  });

  test('rejects a leg over the distance limit of every engine', async () => {
    const router = createFallbackRouter([createFakeEngine('primary', 10)]);

    await expect(
      router.findPath(buildRequest([0, 8, 30])),
    ).rejects.toMatchObject({ kind: 'distanceExceeded' });
  });
});

describe('findAlternativePaths', () => {
  const router = createFallbackRouter([
    createFakeEngine('primary', 10),
    secondary,
  ]);

  test('resolves with three paths, the best first', async () => {
    const paths = await router.findAlternativePaths(buildRequest([0, 1]));

    expect(paths.map(getRoadNames)).toEqual([
      ['primary 0'],
      ['primary 1'],
      ['primary 2'],
    ]);
  });

  test('varies only the longest leg of a route with stops', async () => {
    const paths = await router.findAlternativePaths(
      buildRequest([0, 1, 2, 9, 10]),
    );

    expect(paths[1]).toMatchObject({
      legEndIndexes: [1, 2, 3, 4],
      roads: [
        { startIndex: 0, name: 'primary 0' },
        { startIndex: 2, name: 'primary 1' },
        { startIndex: 3, name: 'primary 0' },
      ],
    });
  });

  test('falls back over the distance limit', async () => {
    const paths = await router.findAlternativePaths(buildRequest([0, 30]));

    expect(paths.map(getRoadNames)).toEqual([
      ['secondary 0'],
      ['secondary 1'],
      ['secondary 2'],
    ]);
  });
});

test('fetchDistanceMatrix falls back over the distance limit', async () => {
  const router = createFallbackRouter([
    createFailingEngine('distanceExceeded'),
    secondary,
  ]);

  expect(await router.fetchDistanceMatrix(buildRequest([0, 1]))).toEqual([
    [0, 900],
    [900, 0],
  ]);
});
