import { PLACES } from '../../../dev/fakes/places';
import { buildFormatter } from '../../../test/buildFormatter';
import { DAY_MS, HOUR_MS } from '../../domain/time/units';

/** Tuesday 08:00 in Chicago, 07:00 in Denver. */
const NOW = Date.parse('2027-01-12T14:00Z');
const format = buildFormatter();
const start = { ...PLACES.chicago, eta: NOW };

test.each(['America/Chicago', 'America/Denver', 'America/Los_Angeles'])(
  'an arrival reads in its own zone while the device is in %s',
  timeZone => {
    const arrival = { ...PLACES.seattle, eta: NOW + 30 * HOUR_MS };
    expect(buildFormatter({ timeZone }).formatEta(arrival, start)).toBe(
      'Wed 12:00 PST',
    );
  },
);

test('an arrival on the same day in the same zone is only a time', () => {
  expect(format.formatEta({ ...start, eta: NOW + HOUR_MS }, start)).toBe(
    '09:00',
  );
});

test('a zone without a name shows its offset', () => {
  expect(format.formatEta({ lat: 41, lon: 29, eta: NOW }, start)).toBe(
    '17:00 UTC+03',
  );
});

test('the 12-hour clock follows the device', () => {
  expect(buildFormatter({ uses24HourClock: false }).formatClockTime(NOW)).toBe(
    '7:00 AM',
  );
});

test.each([
  [-3, 'Jan 9, 07:00'],
  [-1, 'Yesterday 07:00'],
  [0, 'Today 07:00'],
  [1, 'Tomorrow 07:00'],
  [3, 'Fri 07:00'],
  [7, 'Jan 19, 07:00'],
])('a departure %d days from now reads %s', (dayCount, expected) => {
  expect(
    format.formatDayAndTime(NOW + dayCount * DAY_MS, PLACES.denver, NOW),
  ).toBe(expected);
});

test('a departure in another zone than the device names the zone', () => {
  expect(format.formatDayAndTime(NOW, PLACES.chicago, NOW)).toBe(
    'Today 08:00 CST',
  );
});

test('a recent time gains the weekday when it is not today', () => {
  expect(format.formatRecentTime(NOW - 13 * HOUR_MS, NOW)).toBe('Mon 18:00');
});
