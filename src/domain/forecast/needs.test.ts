import { buildRoute, NOW } from '../../../test/builders';
import { DAY_MS, HOUR_MS } from '../time/units';
import { listDialNeeds } from './needs';

/** 30 hours of driving. */
const { points } = buildRoute([0, 3000]);

test('the origin needs the hours from now', () => {
  expect(listDialNeeds(points, NOW, NOW)[0].range.start).toBe(NOW);
});

test('a point that is over a day away does not need the first day', () => {
  expect(listDialNeeds(points, NOW, NOW).at(-1).range.start).toBe(NOW + DAY_MS);
});

test('a departure in the past needs the past week', () => {
  expect(listDialNeeds(points, NOW - HOUR_MS, NOW)[0].range.start).toBe(
    NOW - 7 * DAY_MS,
  );
});
