import fc from 'fast-check';
import { buildPlace } from '../../../test/builders';
import { getDistanceM } from '../geo/measure';
import { createMatrixLookup, insertStop, orderStops } from './stopOrder';

const buildStop = km => ({ ...buildPlace(km), dwellS: 600 });
const listLabels = stops => stops.map(stop => stop.label);

function buildItinerary(originKm, stopKms, destinationKm) {
  return {
    origin: buildPlace(originKm),
    destination: buildPlace(destinationKm),
    stops: stopKms.map(buildStop),
    stopOrderManual: false,
  };
}

test('a stop goes into the gap that it lies in', () => {
  const stops = insertStop(buildItinerary(0, [100, 300], 400), buildStop(200));
  expect(listLabels(stops)).toEqual(['Km 100', 'Km 200', 'Km 300']);
});

test('on a round trip, a stop on the same road goes on the way back', () => {
  const stops = insertStop(buildItinerary(0, [400], 0), buildStop(100));
  expect(listLabels(stops)).toEqual(['Km 400', 'Km 100']);
});

test('road distances win over great-circle distances', () => {
  const itinerary = buildItinerary(0, [200], 400);
  const stop = buildStop(100);
  const waypoints = [
    itinerary.origin,
    itinerary.stops[0],
    stop,
    itinerary.destination,
  ];
  const matrixKm = [
    [0, 200, 900, 400],
    [200, 0, 10, 200],
    [900, 10, 0, 200],
    [400, 200, 200, 0],
  ];
  const matrix = matrixKm.map(row => row.map(km => km * 1000));

  const stops = insertStop(
    itinerary,
    stop,
    createMatrixLookup(waypoints, matrix),
  );

  expect(listLabels(stops)).toEqual(['Km 200', 'Km 100']);
});

test('a pair without a matrix entry uses its great-circle distance', () => {
  const waypoints = [buildPlace(0), buildPlace(30)];
  const getTravelDistanceM = createMatrixLookup(waypoints, [[0, null]]);
  expect(getTravelDistanceM(waypoints[0], waypoints[1])).toBeCloseTo(30_000, 0);
});

test('ordering undoes a manual order', () => {
  const stops = orderStops(buildItinerary(0, [300, 100, 200], 400));
  expect(listLabels(stops)).toEqual(['Km 100', 'Km 200', 'Km 300']);
});

test('no other gap gives a route that is over 100 m shorter', () => {
  const placeArbitrary = fc.record({
    lat: fc.double({ min: 30, max: 45, noNaN: true }),
    lon: fc.double({ min: -120, max: -80, noNaN: true }),
  });
  const getLengthM = line =>
    line
      .slice(1)
      .reduce((sum, place, index) => sum + getDistanceM(line[index], place), 0);

  fc.assert(
    fc.property(
      fc.array(placeArbitrary, { minLength: 3, maxLength: 12 }),
      ([origin, destination, stop, ...stops]) => {
        const result = insertStop({ origin, destination, stops }, stop);
        const lengthsM = result.map((_, gap) =>
          getLengthM([
            origin,
            ...stops.slice(0, gap),
            stop,
            ...stops.slice(gap),
            destination,
          ]),
        );
        expect(
          getLengthM([origin, ...result, destination]),
        ).toBeLessThanOrEqual(Math.min(...lengthsM) + 101);
      },
    ),
    { seed: 4 },
  );
});
