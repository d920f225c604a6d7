import fc from 'fast-check';
import {
  containsPoint,
  getBearingDeg,
  getBounds,
  getDistanceM,
  interpolatePoint,
} from './measure';

const pointArbitrary = fc.record({
  lat: fc.double({ min: -80, max: 80, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});
const OPTIONS = { seed: 1 };
const WEST_OF_ANTIMERIDIAN = { lat: 0, lon: 179.5 };
const EAST_OF_ANTIMERIDIAN = { lat: 0, lon: -179.5 };

test('one degree of latitude measures 111,195 m', () => {
  expect(getDistanceM({ lat: 40, lon: 0 }, { lat: 41, lon: 0 })).toBeCloseTo(
    111_195,
    0,
  );
});

test('distance is symmetric', () => {
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, (first, second) => {
      expect(getDistanceM(first, second)).toBeCloseTo(
        getDistanceM(second, first),
        0,
      );
    }),
    OPTIONS,
  );
});

test('a detour is never shorter than the direct distance', () => {
  fc.assert(
    fc.property(
      pointArbitrary,
      pointArbitrary,
      pointArbitrary,
      (from, via, to) => {
        const detourM = getDistanceM(from, via) + getDistanceM(via, to);
        expect(detourM + 1).toBeGreaterThanOrEqual(getDistanceM(from, to));
      },
    ),
    OPTIONS,
  );
});

test('an interpolated longitude stays within ±180°', () => {
  const fractionArbitrary = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(
      pointArbitrary,
      pointArbitrary,
      fractionArbitrary,
      (from, to, fraction) => {
        expect(
          Math.abs(interpolatePoint(from, to, fraction).lon),
        ).toBeLessThanOrEqual(180);
      },
    ),
    OPTIONS,
  );
});

describe('across the antimeridian', () => {
  test('the bearing points the short way', () => {
    expect(getBearingDeg(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN)).toBe(90);
  });

  test('interpolation takes the short way', () => {
    expect(
      interpolatePoint(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN, 0.75).lon,
    ).toBe(-179.75);
  });

  test('the bounds continue past 180°', () => {
    expect(getBounds([EAST_OF_ANTIMERIDIAN, WEST_OF_ANTIMERIDIAN])).toEqual([
      179.5, 0, 180.5, 0,
    ]);
  });

  test('the bounds contain a point with a negative longitude', () => {
    expect(containsPoint([179, -1, 181, 1], EAST_OF_ANTIMERIDIAN)).toBe(true);
  });
});
