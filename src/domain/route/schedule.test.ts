import { buildRoute } from '../../../test/builders';
import { getDistanceAtOffset, getOffsetAtDistance } from './schedule';

const { points } = buildRoute([0, 50, 100]);

test('the offset between two points is interpolated', () => {
  expect(getOffsetAtDistance(points, 10_000)).toBeCloseTo(360, 0);
});

test('the offset after a stop includes its dwell', () => {
  expect(getOffsetAtDistance(points, 60_000)).toBeCloseTo(2760, 0);
});

test('the distance during a dwell is that of the stop', () => {
  expect(getDistanceAtOffset(points, 2100)).toBeCloseTo(50_000, 0);
});

test('the distance after arrival is the length of the route', () => {
  expect(getDistanceAtOffset(points, 99_000)).toBeCloseTo(100_000, 0);
});
