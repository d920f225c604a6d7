import { getPlaceName } from './itinerary';
import { parseCoordinates } from './parseCoordinates';

test.each([
  ['39.7392, -104.9903', 39.7392, -104.9903],
  ['  39.7392 -104.9903 ', 39.7392, -104.9903],
  ['(39.7392,−104.9903)', 39.7392, -104.9903],
  ['40.0, -105.0', 40, -105],
  ['39.7392° N, 104.9903° W', 39.7392, -104.9903],
  ['39°44\'21.1"N 104°59\'25.1"W', 39.7392, -104.9903],
  ['-33,8688; 151,2093', -33.8688, 151.2093],
  ['39.7 N 104.9 W', 39.7, -104.9],
  ['N39.7 W104.9', 39.7, -104.9],
  ['39.7°, -104.9°', 39.7, -104.9],
  ['39,7N 104,9W', 39.7, -104.9],
  ["39°44.4'N 104°59.4'W", 39.74, -104.99],
  ['39 44 24 N 104 59 24 W', 39.74, -104.99],
  ['33.8688°S 151.2093°E', -33.8688, 151.2093],
])('reads %s', (text, lat, lon) => {
  expect(parseCoordinates(text)).toMatchObject({
    lat: expect.closeTo(lat, 4),
    lon: expect.closeTo(lon, 4),
  });
});

test.each([
  'Denver',
  '80202',
  '80202-1234',
  '12 34',
  '400 S 200 E',
  '2100 S 1300 E',
  '80.1 W 25.7 N',
  'Exit 39.5, mile 104.2',
  '95.1, 10.5',
  '39.7, -190.5',
  '',
])('rejects "%s"', text => {
  expect(parseCoordinates(text)).toBeNull();
});

test('the place name holds both coordinates', () => {
  const { label } = parseCoordinates('39.7392, -104.9903');

  expect(getPlaceName(label)).toBe('39.7392°N 104.9903°W');
});
