import fc from 'fast-check';
import { interpolatePoint, wrapDegrees } from '../geo/measure';
import { findCrossings } from './findCrossings';

const createLine = (...pairs) =>
  pairs.map(([lon, lat]) => ({ lat, lon: wrapDegrees(lon) }));

const createRing = (...pairs) => createLine(...pairs, pairs[0]);

const createRectangle = (west, east, south = -1, north = 1) =>
  createRing([west, south], [east, south], [east, north], [west, north]);

/** Distances are planar, at 100 km per degree. */
function createRoute(...pairs) {
  const cumulativeDistancesM = new Float64Array(pairs.length);
  for (let index = 1; index < pairs.length; index++) {
    const [fromLon, fromLat] = pairs[index - 1];
    const [toLon, toLat] = pairs[index];
    cumulativeDistancesM[index] =
      cumulativeDistancesM[index - 1] +
      100_000 * Math.hypot(toLon - fromLon, toLat - fromLat);
  }
  return { path: { geometry: createLine(...pairs) }, cumulativeDistancesM };
}

function findRangesKm(route, ...polygons) {
  return findCrossings(route, [{ polygons }]).flatMap(({ ranges }) =>
    ranges.map(({ startM, endM }) => [
      Math.round(startM) / 1000,
      Math.round(endM) / 1000,
    ]),
  );
}

describe('findCrossings', () => {
  const route = createRoute([0, 0], [1, 0]);

  it('measures entry and exit on a segment with no vertex inside the polygon', () => {
    expect(findRangesKm(route, [createRectangle(0.3, 0.4)])).toEqual([
      [30, 40],
    ]);
  });

  it('omits an alert whose bounding box, but not its polygon, meets the route', () => {
    const triangle = createRing([0.5, 1], [3, 1], [3, -1]);

    expect(findCrossings(route, [{ polygons: [[triangle]] }])).toEqual([]);
  });

  it('omits an alert that touches the route at one vertex', () => {
    const triangle = createRing([0.5, 0], [0.6, 1], [0.4, 1]);

    expect(findRangesKm(route, [triangle])).toEqual([]);
  });

  it('enters and exits through vertices of the polygon', () => {
    const diamond = createRing([0.2, 0], [0.5, 1], [0.8, 0], [0.5, -1]);

    expect(findRangesKm(route, [diamond])).toEqual([[20, 80]]);
  });

  it('starts at 0 when the origin is inside', () => {
    expect(findRangesKm(route, [createRectangle(-1, 0.4)])).toEqual([[0, 40]]);
  });

  it('ends at the route length when the destination is inside', () => {
    expect(findRangesKm(route, [createRectangle(0.7, 2)])).toEqual([[70, 100]]);
  });

  it('covers a route that lies entirely inside', () => {
    expect(findRangesKm(route, [createRectangle(-1, 2)])).toEqual([[0, 100]]);
  });

  it('covers a zero-length route inside the polygon', () => {
    const stationaryRoute = createRoute([0, 0], [0, 0]);

    expect(findRangesKm(stationaryRoute, [createRectangle(-1, 1)])).toEqual([
      [0, 0],
    ]);
  });

  it('excludes a hole', () => {
    const hole = createRectangle(0.4, 0.6, -0.5, 0.5);

    expect(findRangesKm(route, [createRectangle(0.1, 0.9), hole])).toEqual([
      [10, 40],
      [60, 90],
    ]);
  });

  it('merges overlapping, nested and adjacent polygons', () => {
    expect(
      findRangesKm(
        route,
        [createRectangle(0.6, 0.8)],
        [createRectangle(0.1, 0.5)],
        [createRectangle(0.2, 0.3)],
        [createRectangle(0.4, 0.6)],
      ),
    ).toEqual([[10, 80]]);
  });

  it('closes a gap of 900 m and keeps a gap of 1,100 m', () => {
    expect(
      findRangesKm(
        route,
        [createRectangle(0.1, 0.2)],
        [createRectangle(0.209, 0.3)],
        [createRectangle(0.311, 0.4)],
      ),
    ).toEqual([
      [10, 30],
      [31.1, 40],
    ]);
  });

  it('covers a road on the boundary between two zones', () => {
    expect(
      findRangesKm(
        route,
        [createRectangle(0.2, 0.7, -1, 0)],
        [createRectangle(0.2, 0.7, 0, 1)],
      ),
    ).toEqual([[20, 70]]);
  });

  it('returns one range per pass of a round trip', () => {
    const roundTrip = createRoute([0, 0], [1, 0], [0, 0]);

    expect(findRangesKm(roundTrip, [createRectangle(0.3, 0.4)])).toEqual([
      [30, 40],
      [160, 170],
    ]);
  });

  it('crosses a polygon that spans the antimeridian', () => {
    const westboundRoute = createRoute([181, 0], [179, 0]);

    expect(
      findRangesKm(westboundRoute, [createRectangle(179.5, 180.2)]),
    ).toEqual([[80, 150]]);
  });

  it('omits a polygon at the prime meridian from a route across the antimeridian', () => {
    const eastboundRoute = createRoute([179, 0], [181, 0]);

    expect(findRangesKm(eastboundRoute, [createRectangle(-1, 1)])).toEqual([]);
  });

  it('orders alerts by their first entry', () => {
    const crossings = findCrossings(route, [
      { id: 'far', polygons: [[createRectangle(0.7, 0.8)]] },
      { id: 'near', polygons: [[createRectangle(0.1, 0.9)]] },
    ]);

    expect(crossings.map(({ alert }) => alert.id)).toEqual(['near', 'far']);
  });
});

describe('findCrossings on random geometry', () => {
  const SAMPLES_PER_SEGMENT = 7;
  const coordinate = fc.noBias(
    fc.integer({ min: -2e6, max: 2e6 }).map(value => value / 1e6),
  );
  const createPairsArbitrary = (minLength, maxLength) =>
    fc.array(fc.tuple(coordinate, coordinate), {
      minLength,
      maxLength,
      size: 'max',
    });
  const routeArbitrary = createPairsArbitrary(2, 80);
  const polygonsArbitrary = fc.array(
    fc.array(createPairsArbitrary(3, 80), { minLength: 1, maxLength: 2 }),
    { minLength: 1, maxLength: 3 },
  );

  function isInsideRingNaively(ring, { lat, lon }) {
    const crossedEdges = ring.filter(([fromLon, fromLat], index) => {
      const [toLon, toLat] = ring[(index + 1) % ring.length];
      const fraction = (lat - fromLat) / (toLat - fromLat);
      return (
        fromLat > lat !== toLat > lat &&
        lon < fromLon + (toLon - fromLon) * fraction
      );
    });
    return crossedEdges.length % 2 === 1;
  }

  /** The scale makes every gap longer than 1 km, so that none is closed. */
  function createScaledRoute(pairs) {
    const { path, cumulativeDistancesM } = createRoute(...pairs);
    return {
      path,
      cumulativeDistancesM: cumulativeDistancesM.map(value => value * 1e6),
    };
  }

  function sampleRoute(routePairs, polygons) {
    const { path, cumulativeDistancesM } = createScaledRoute(routePairs);
    return path.geometry.slice(1).flatMap((to, index) =>
      Array.from({ length: SAMPLES_PER_SEGMENT }, (_, sampleIndex) => {
        const fraction = (sampleIndex + 0.5) / SAMPLES_PER_SEGMENT;
        const point = interpolatePoint(path.geometry[index], to, fraction);
        const fromM = cumulativeDistancesM[index];
        const toM = cumulativeDistancesM[index + 1];
        return {
          distanceM: fromM + (toM - fromM) * fraction,
          isInside: polygons.some(
            ([exterior, ...holes]) =>
              isInsideRingNaively(exterior, point) &&
              !holes.some(hole => isInsideRingNaively(hole, point)),
          ),
        };
      }),
    );
  }

  function findShiftedRanges(routePairs, polygons, shiftDeg) {
    const shiftPairs = pairs =>
      pairs.map(([lon, lat]) => [lon + shiftDeg, lat]);
    const alert = {
      polygons: polygons.map(rings =>
        rings.map(ring => createRing(...shiftPairs(ring))),
      ),
    };
    const route = createScaledRoute(shiftPairs(routePairs));
    return findCrossings(route, [alert])[0]?.ranges ?? [];
  }

  it.each([0, 180])(
    'agrees with a naive point-in-polygon test around longitude %d',
    shiftDeg => {
      fc.assert(
        fc.property(routeArbitrary, polygonsArbitrary, (pairs, polygons) => {
          const ranges = findShiftedRanges(pairs, polygons, shiftDeg);

          const mismatches = sampleRoute(pairs, polygons).filter(
            ({ isInside, distanceM }) =>
              isInside !==
              ranges.some(
                ({ startM, endM }) => startM <= distanceM && distanceM <= endM,
              ),
          );

          expect(mismatches).toEqual([]);
        }),
        { seed: 20270111, numRuns: 100 },
      );
    },
  );
});
