import { sum } from 'es-toolkit';
import {
  assertValidOrServiceError,
  mutateJson,
} from '../../../../test/http/mutations';
import {
  buildLeg,
  buildRoute,
  buildStep,
  buildWaypoints,
} from '../../../../test/http/osrmFixtures';
import { createMatrixSchema, createPathsSchema } from './osrmResponse';

function parseLegs(...legs) {
  return createPathsSchema(legs.length + 1).parse({ routes: [{ legs }] })[0];
}

test('joins steps and legs without repeating a vertex', () => {
  const path = parseLegs(
    buildLeg([buildStep([0, 1]), buildStep([1, 2, 3])]),
    buildLeg([buildStep([3, 4])]),
  );

  expect(path).toMatchObject({
    geometry: buildWaypoints([0, 1, 2, 3, 4]),
    legEndIndexes: [3, 4],
    distanceM: 2000,
    durationS: 180,
  });
});

test('reads a GeoJSON geometry in longitude, latitude order', () => {
  const leg = buildLeg([buildStep([0, 1])]);
  leg.steps[0].geometry = {
    coordinates: [
      [-105, 40],
      [-106, 41],
    ],
  };

  expect(parseLegs(leg).geometry).toEqual([
    { lat: 40, lon: -105 },
    { lat: 41, lon: -106 },
  ]);
});

test('scales annotated durations to the duration of the leg', () => {
  const annotation = { duration: [30, 10] };

  const path = parseLegs(buildLeg([buildStep([0, 1, 2])], { annotation }));

  expect(path.segmentDurationsS).toEqual([45, 15]);
});

test.each([
  ['absent', undefined],
  ['too short', { duration: [30] }],
  ['invalid', { duration: [30, null, 10] }],
])(
  'divides each step by distance when the annotation is %s',
  (_name, annotation) => {
    const steps = [buildStep([0, 1, 4]), buildStep([4, 5], { duration: 600 })];

    const path = parseLegs(buildLeg(steps, { annotation }));

    expect(path.segmentDurationsS).toEqual([
      expect.closeTo(15),
      expect.closeTo(45),
      expect.closeTo(600),
    ]);
  },
);

test.each([[[2, 2]], [[2]]])(
  'gives a zero-length leg through %j one segment',
  longitudes => {
    const path = parseLegs(buildLeg([buildStep(longitudes, { duration: 0 })]));

    expect(path).toMatchObject({ segmentDurationsS: [0], legEndIndexes: [1] });
  },
);

test('names a road by its first number, else by its street', () => {
  const path = parseLegs(
    buildLeg([
      buildStep([0, 1], { name: 'Main Street' }),
      buildStep([1, 2], { name: 'Lincoln Highway', ref: 'I 80; US 30' }),
    ]),
  );

  expect(path.roads).toEqual([
    { startIndex: 0, name: 'Main Street' },
    { startIndex: 1, name: 'I 80' },
  ]);
});

test('merges consecutive steps on one road', () => {
  const path = parseLegs(
    buildLeg([
      buildStep([0, 1], { ref: 'I 80' }),
      buildStep([1, 2], { ref: 'I 80' }),
    ]),
  );

  expect(path.roads).toEqual([{ startIndex: 0, name: 'I 80' }]);
});

test.each([
  ['no routes', []],
  ['more legs than requested', [buildRoute([0, 1, 2])]],
  [
    'a leg without steps',
    [{ legs: [{ distance: 1, duration: 1, steps: [] }] }],
  ],
  ['a longitude above 180', [buildRoute([0, 181])]],
])('rejects a response with %s', (_name, routes) => {
  expect(createPathsSchema(2).safeParse({ routes }).success).toBe(false);
});

test('a mutated route response yields valid paths or a ServiceError', () => {
  const legs = [
    buildLeg([buildStep([0, 1, 2], { ref: 'I 80' })], {
      annotation: { duration: [30, 10] },
    }),
    buildLeg([buildStep([2, 3]), buildStep([3, 4], { name: 'Main Street' })]),
  ];

  return assertValidOrServiceError(
    mutateJson({ routes: [{ legs }] }),
    httpClient => httpClient.getJson({ url: '/route' }, createPathsSchema(3)),
    ([path]) => {
      const segmentCount = path.geometry.length - 1;
      expect(path.segmentDurationsS).toHaveLength(segmentCount);
      expect(Math.min(...path.segmentDurationsS)).toBeGreaterThanOrEqual(0);
      expect(sum(path.segmentDurationsS)).toBeCloseTo(path.durationS);
      expect(path.legEndIndexes).toEqual([expect.any(Number), segmentCount]);
      expect(path.roads[0].startIndex).toBe(0);
      for (const { lat, lon } of path.geometry) {
        expect(Math.abs(lat)).toBeLessThanOrEqual(90);
        expect(Math.abs(lon)).toBeLessThanOrEqual(180);
      }
    },
  );
});

test('a mutated table response yields a square matrix or a ServiceError', () =>
  assertValidOrServiceError(
    mutateJson({
      distances: [
        [0, 900],
        [null, 0],
      ],
    }),
    httpClient => httpClient.getJson({ url: '/table' }, createMatrixSchema(2)),
    matrix => {
      expect(matrix.map(row => row.length)).toEqual([2, 2]);
      for (const distanceM of matrix.flat()) {
        expect(distanceM ?? 0).toBeGreaterThanOrEqual(0);
      }
    },
  ));
