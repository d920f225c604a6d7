import { windowed } from 'es-toolkit';
import fc from 'fast-check';
import { buildStraightPath } from '../../../dev/fakes/buildStraightPath';
import { offsetPoint } from '../../../dev/simulation/createDriveSimulator';
import { buildPlace, buildRoute } from '../../../test/builders';
import { sampleRoute } from '../route/sampleRoute';
import { indexRoute } from './matchPosition';
import { mergeBubblePoints } from './sharedRoad';

/** The new route starts beside km `leaveKm`, shares `sharedKm` of the old one and leaves it again. */
const detourArbitrary = fc.record({
  leaveKm: fc.integer({ min: 1, max: 60 }),
  lateralKm: fc.integer({ min: 1, max: 40 }),
  detourKm: fc.integer({ min: 2, max: 60 }),
  sharedKm: fc.integer({ min: 1, max: 120 }),
});

function mergeDetour({ leaveKm, lateralKm, detourKm, sharedKm }) {
  const oldRoute = buildRoute([0, 300]);
  const getPointBeside = km =>
    offsetPoint(buildPlace(km), 90, lateralKm * 1000);
  const origin = { ...getPointBeside(leaveKm), label: 'New route' };
  const rejoinKm = leaveKm + detourKm;
  const path = buildStraightPath([
    origin,
    buildPlace(rejoinKm),
    buildPlace(rejoinKm + sharedKm),
    getPointBeside(270),
    buildPlace(300),
  ]);
  const newRoute = sampleRoute(
    { ...oldRoute.itinerary, origin },
    { ...path, legEndIndexes: path.legEndIndexes.slice(-1) },
  );
  return mergeBubblePoints(
    indexRoute(oldRoute),
    leaveKm * 1000,
    indexRoute(newRoute),
  );
}

test('mergeBubblePoints keeps the points in order and at most 26 km apart', () => {
  const property = fc.property(detourArbitrary, detour => {
    for (const [first, second] of windowed(mergeDetour(detour), 2)) {
      const gapM = second.distanceFromStartM - first.distanceFromStartM;
      expect(gapM).toBeGreaterThan(0);
      expect(gapM).toBeLessThanOrEqual(26_000);
    }
  });
  fc.assert(property, { seed: 20270112, numRuns: 200 });
});
