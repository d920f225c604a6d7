import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { buildRoute } from '../../../test/builders';
import { getDistanceM } from '../geo/measure';
import { getRouteLengthM } from '../route/measurePath';
import { sampleRoute } from '../route/sampleRoute';
import { HOUR_S } from '../time/units';
import { splitRoute } from './splitRoute';

const listEndKms = sections =>
  sections.map(({ endM }) => Math.round(endM / 1000));

describe('splitRoute', () => {
  it('ends each day at the driving limit', () => {
    expect(listEndKms(splitRoute(buildRoute([0, 1000]), 4))).toEqual([
      400, 800, 1000,
    ]);
  });

  it('needs one day for a drive of exactly the limit', () => {
    expect(listEndKms(splitRoute(buildRoute([0, 400]), 4))).toEqual([400]);
  });

  it('keeps a stop and its dwell, which does not count as driving', () => {
    const route = buildRoute([0, 500, 1000], { dwellS: 2 * HOUR_S });
    const { itinerary, points } = splitRoute(route, 4)[1].route;
    expect(itinerary.stops).toMatchObject([{ label: 'Km 500', dwellS: 7200 }]);
    expect(points.at(-1).offsetS).toBe(6 * HOUR_S);
  });

  it('ends a day at a stop just before the limit', () => {
    const [first] = splitRoute(buildRoute([0, 390, 700]), 4);
    expect(first.route.itinerary.destination.label).toBe('Km 390');
  });

  it('ends a day at a stop of 12 hours', () => {
    const route = buildRoute([0, 100, 300], { dwellS: 12 * HOUR_S });
    expect(listEndKms(splitRoute(route, 8))).toEqual([100, 300]);
  });

  it('rests for the whole dwell of a stop that ends the day', () => {
    const route = buildRoute([0, 100, 300], { dwellS: 12 * HOUR_S });
    expect(splitRoute(route, 8)[0].minRestS).toBe(12 * HOUR_S);
  });

  it('reuses the coordinates of the whole route inside a day', () => {
    const route = buildRoute([0, 200], { speedKmh: 110 });
    const { points } = splitRoute(route, 1)[1].route;
    expect(points.map(point => Math.round(point.distanceFromStartM))).toEqual([
      expect.closeTo(0),
      ...[15_000, 40_000, 65_000, 90_000].map(m => expect.closeTo(m, -2)),
    ]);
    expect(points[1].lat).toBe(route.points[5].lat);
  });

  it('names the roads of a day that starts in the middle of one', () => {
    const { itinerary, path } = buildRoute([0, 300]);
    const roads = [
      { startIndex: 0, name: 'I-25' },
      { startIndex: 50, name: 'I-70' },
      { startIndex: 150, name: 'US-6' },
      { startIndex: 250, name: 'I-15' },
    ];
    const route = sampleRoute(itinerary, { ...path, roads });
    expect(splitRoute(route, 1)[1].route.path.roads).toEqual([
      { startIndex: 0, name: 'I-70' },
      { startIndex: 50, name: 'US-6' },
    ]);
  });

  it('covers any route exactly, with no day over the limit', () => {
    const inputs = fc.record({
      kms: fc
        .array(fc.nat(300), { minLength: 2, maxLength: 6 })
        .filter(kms => new Set(kms).size > 1),
      speedKmh: fc.integer({ min: 30, max: 130 }),
      dwellS: fc.integer({ min: 600, max: 12 * HOUR_S }),
      hours: fc.integer({ min: 1, max: 14 }),
    });

    fc.assert(
      fc.property(inputs, ({ kms, speedKmh, dwellS, hours }) => {
        const route = buildRoute(kms, { speedKmh, dwellS });
        const sections = splitRoute(route, hours);
        const days = sections.map(section => section.route);
        const boundariesM = [0, ...sections.map(({ endM }) => endM)];

        expect(sections.map(({ startM }) => startM)).toEqual(
          boundariesM.slice(0, -1),
        );
        expect(boundariesM.at(-1)).toBe(getRouteLengthM(route));
        expect(sumBy(days, getRouteLengthM)).toBeCloseTo(
          getRouteLengthM(route),
          0,
        );
        expect(sumBy(days, day => day.cumulativeDurationsS.at(-1))).toBeCloseTo(
          route.cumulativeDurationsS.at(-1),
          0,
        );
        days.forEach(({ path, itinerary, points }, index) => {
          const previousEnd =
            days[index - 1]?.path.geometry.at(-1) ?? route.path.geometry[0];
          const offsetsS = points.map(point => point.offsetS);
          expect(getDistanceM(previousEnd, path.geometry[0])).toBe(0);
          expect(path.durationS).toBeLessThanOrEqual(hours * HOUR_S);
          expect(path.legEndIndexes).toHaveLength(itinerary.stops.length + 1);
          expect(offsetsS).toEqual([...offsetsS].sort((a, b) => a - b));
        });
        const visitedLabels = days
          .flatMap(({ itinerary }) => [
            ...itinerary.stops,
            itinerary.destination,
          ])
          .map(place => place.label)
          .filter(label => label !== '');
        const { stops, destination } = route.itinerary;
        expect(visitedLabels).toEqual(
          [...stops, destination].map(place => place.label),
        );
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});
