import { joinPaths } from './joinPaths';

function buildPath(longitudes, fields = {}) {
  return {
    geometry: longitudes.map(lon => ({ lat: 0, lon })),
    segmentDurationsS: longitudes.slice(1).map(() => 60),
    legEndIndexes: [longitudes.length - 1],
    roads: [{ startIndex: 0, name: 'I 80' }],
    distanceM: 1000,
    durationS: 60 * (longitudes.length - 1),
    ignoresVehicleLimits: false,
    ...fields,
  };
}

test('shares the boundary vertex', () => {
  const path = joinPaths([buildPath([0, 1, 2]), buildPath([2, 3, 4])]);

  expect(path.geometry.map(vertex => vertex.lon)).toEqual([0, 1, 2, 3, 4]);
});

test('offsets the leg ends of a later path', () => {
  const path = joinPaths([
    buildPath([0, 1, 2]),
    buildPath([2, 3, 4], { legEndIndexes: [1, 2] }),
  ]);

  expect(path.legEndIndexes).toEqual([2, 3, 4]);
});

test('concatenates segment durations and sums the totals', () => {
  const path = joinPaths([
    buildPath([0, 1]),
    buildPath([1, 2], { segmentDurationsS: [90], durationS: 90 }),
  ]);

  expect(path).toMatchObject({
    segmentDurationsS: [60, 90],
    durationS: 150,
    distanceM: 2000,
  });
});

test('merges a road that continues across the boundary', () => {
  const roads = [
    { startIndex: 0, name: 'I 80' },
    { startIndex: 1, name: 'I 15' },
  ];

  const path = joinPaths([
    buildPath([0, 1, 2]),
    buildPath([2, 3, 4], { roads }),
  ]);

  expect(path.roads).toEqual([
    { startIndex: 0, name: 'I 80' },
    { startIndex: 3, name: 'I 15' },
  ]);
});

test('ignores vehicle limits when any path does', () => {
  const path = joinPaths([
    buildPath([0, 1]),
    buildPath([1, 2], { ignoresVehicleLimits: true }),
  ]);

  expect(path.ignoresVehicleLimits).toBe(true);
});
