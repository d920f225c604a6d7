import { getNextDeparture, snapDeparture } from './dial';

const NOW = Date.parse('2027-01-12T15:07Z');

test.each([
  ['snaps to the nearest 15 minutes', '2027-01-13T10:08Z', '2027-01-13T10:15Z'],
  ['stops 7 days ahead', '2027-02-01T00:00Z', '2027-01-19T15:00Z'],
  ['stops 7 days back', '2027-01-01T00:00Z', '2027-01-05T15:15Z'],
])('the dial %s', (_, time, expected) => {
  expect(snapDeparture(Date.parse(time), NOW)).toBe(Date.parse(expected));
});

test('a saved departure in the past becomes now', () => {
  expect(getNextDeparture({ lastDeparture: NOW - 1 }, NOW)).toBe(NOW);
});
