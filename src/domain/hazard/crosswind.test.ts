import { buildMeasurements } from '../../../test/builders';
import { getCrosswindKmh, getWindAngleDeg } from './crosswind';

test.each([
  ['a 60 km/h gust 30° off the road', { gustKmh: 60, windDirDeg: 120 }, 30],
  ['a headwind', { gustKmh: 60, windDirDeg: 90 }, 0],
  [
    'sustained wind above the gust',
    { gustKmh: 20, windKmh: 35, windDirDeg: 0 },
    35,
  ],
  [
    'sustained wind without a gust',
    { gustKmh: null, windKmh: 60, windDirDeg: 0 },
    60,
  ],
  ['wind without a direction', { gustKmh: 45, windDirDeg: null }, 45],
  ['no wind data', { gustKmh: null, windKmh: null }, null],
])(
  'on an eastbound road, %s (%j) gives a crosswind of %s',
  (_, changes, expected) => {
    expect(getCrosswindKmh(buildMeasurements(changes), 90)).toBe(expected);
  },
);

test('wind from the right has a positive angle', () => {
  expect(getWindAngleDeg(120, 90)).toBe(30);
});

test('wind from the left has a negative angle, also across north', () => {
  expect(getWindAngleDeg(300, 20)).toBe(-80);
});
