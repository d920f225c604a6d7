import fc from 'fast-check';
import { buildStraightPath } from '../../../dev/fakes/buildStraightPath';
import { buildPlace, buildRoute } from '../../../test/builders';
import { sampleRoute } from './sampleRoute';

const listKms = route =>
  route.points.map(point => Math.round(point.distanceFromStartM / 1000));
const listMinutes = route =>
  route.points.map(point => Math.round(point.offsetS / 60));

function samplePlaces(places, path = buildStraightPath(places)) {
  const stops = places.slice(1, -1).map(place => ({ ...place, dwellS: 600 }));
  return sampleRoute(
    {
      origin: places[0],
      destination: places.at(-1),
      stops,
      stopOrderManual: false,
    },
    path,
  );
}

test('a fast road gets a point every 25 km', () => {
  expect(listKms(buildRoute([0, 110], { speedKmh: 120 }))).toEqual([
    0, 25, 50, 75, 100, 110,
  ]);
});

test('a slow road gets a point every 15 minutes', () => {
  expect(listKms(buildRoute([0, 35], { speedKmh: 40 }))).toEqual([
    0, 10, 20, 30, 35,
  ]);
});

test('a short route has only its origin and destination', () => {
  expect(listKms(buildRoute([0, 12]))).toEqual([0, 12]);
});

test('spacing restarts at a stop', () => {
  expect(listKms(buildRoute([0, 30, 90]))).toEqual([0, 25, 30, 55, 80, 90]);
});

test('dwell delays the points after the stop, and not the stop', () => {
  expect(listMinutes(buildRoute([0, 25, 50]))).toEqual([0, 15, 40]);
});

test('a long stop gets a second point at the time of leaving', () => {
  expect(listMinutes(buildRoute([0, 25, 50], { dwellS: 36_000 }))).toEqual([
    0, 15, 615, 630,
  ]);
});

test('times follow the segment durations, not the average speed', () => {
  const places = [buildPlace(0), buildPlace(30)];
  const path = buildStraightPath(places);
  const segmentDurationsS = path.segmentDurationsS.map((_, index) =>
    index < 5 ? 180 : 30,
  );

  const route = samplePlaces(places, { ...path, segmentDurationsS });

  expect(listKms(route)).toEqual([0, 5, 30]);
});

test('the bearing at a stop comes from the leg that arrives there', () => {
  const route = buildRoute([0, 20, 0]);
  expect(route.points.map(point => Math.round(point.bearingDeg))).toEqual([
    0, 0, 180,
  ]);
});

test('a route across the antimeridian keeps an eastward bearing', () => {
  const route = samplePlaces([
    { label: 'West', lat: 0, lon: 179.7 },
    { label: 'East', lat: 0, lon: -179.7 },
  ]);
  expect(route.points.map(point => Math.round(point.bearingDeg))).toEqual([
    90, 90, 90, 90,
  ]);
});

describe('for any route', () => {
  const routeArbitrary = fc
    .record({
      kms: fc.array(fc.integer({ min: 0, max: 400 }), {
        minLength: 2,
        maxLength: 6,
      }),
      durationsS: fc.array(fc.integer({ min: 0, max: 2000 }), {
        minLength: 1,
        maxLength: 9,
      }),
    })
    .map(({ kms, durationsS }) => {
      const places = kms.map(km => buildPlace(km));
      const path = buildStraightPath(places);
      const segmentDurationsS = path.segmentDurationsS.map(
        (_, index) => durationsS[index % durationsS.length],
      );
      return {
        places,
        route: samplePlaces(places, { ...path, segmentDurationsS }),
      };
    });

  function checkEachGap(checkGap) {
    fc.assert(
      fc.property(routeArbitrary, ({ route: { points } }) => {
        points
          .slice(1)
          .forEach((point, index) => checkGap(points[index], point));
      }),
      { seed: 2, numRuns: 40 },
    );
  }

  test('consecutive points are at most 25 km apart', () => {
    checkEachGap((from, to) =>
      expect(
        to.distanceFromStartM - from.distanceFromStartM,
      ).toBeLessThanOrEqual(25_010),
    );
  });

  test('consecutive points are at most 15 minutes of driving apart', () => {
    // The last 10 m of a leg take up to 20 s here.
    checkEachGap((from, to) =>
      expect(to.offsetS - from.offsetS - from.dwellS).toBeLessThanOrEqual(921),
    );
  });

  test('every waypoint has a point, in driving order', () => {
    fc.assert(
      fc.property(routeArbitrary, ({ places, route }) => {
        expect(route.points.flatMap(point => point.placeLabel ?? [])).toEqual(
          places.map(place => place.label),
        );
      }),
      { seed: 3, numRuns: 40 },
    );
  });
});
