import { buildLocation } from '../../../../test/http/openMeteoFixtures';
import { createForecastSchema } from './openMeteoResponse';

const START_HOUR = '2027-01-11T14:00';

function parseColumns(rowCount, columns) {
  const location = buildLocation(START_HOUR, rowCount, columns);
  return createForecastSchema(1).parse(location)[0];
}

test('assigns the precipitation of the 15:00 row to the 14:00 hour', () => {
  expect(parseColumns(3, { precipitation: [0, 9, 0] })).toMatchObject({
    startTime: Date.parse('2027-01-11T14:00Z'),
    precipMmH: [9, 0],
  });
});

test('reads instantaneous values from their own row and the others from the next', () => {
  const series = parseColumns(2, {
    temperature_2m: [-2, 5],
    precipitation: [0, 1.5],
    precipitation_probability: [10, 80],
    wind_speed_10m: [20, 35],
    wind_gusts_10m: [30, 60],
    wind_direction_10m: [270, 300],
    weather_code: [3, 71],
    visibility: [9000, 400],
    is_day: [1, 0],
  });

  expect(series).toEqual({
    startTime: Date.parse('2027-01-11T14:00Z'),
    tempC: [-2],
    precipMmH: [1.5],
    precipProb: [80],
    windKmh: [20],
    gustKmh: [60],
    windDirDeg: [270],
    weatherCode: [71],
    visibilityM: [9000],
    isDay: [1],
  });
});

test.each([
  ['a null', [0, null, 2], [null, 2]],
  ['the end of a short array', [0, 1], [1, null]],
  ['a string', [0, '1', 2], [null, 2]],
  ['a value outside its limits', [0, -999, 2], [null, 2]],
])('reads %s as a missing value', (_name, precipitation, expected) => {
  expect(parseColumns(3, { precipitation }).precipMmH).toEqual(expected);
});

test('reads an absent variable as missing in every hour', () => {
  expect(parseColumns(3, {}).gustKmh).toEqual([null, null]);
});

test('converts local ISO times to UTC', () => {
  const [series] = createForecastSchema(1).parse({
    utc_offset_seconds: -25_200,
    hourly: { time: ['2027-01-11T07:00', '2027-01-11T08:00'] },
  });

  expect(series.startTime).toBe(Date.parse('2027-01-11T14:00Z'));
});

test.each([
  ['no rows', []],
  ['a gap', [0, 7200]],
  ['times off the whole hour', [1800, 5400]],
  ['a null time', [null, 3600]],
])('rejects hourly.time with %s', (_name, time) => {
  expect(() => createForecastSchema(1).parse({ hourly: { time } })).toThrow(
    'hourly.time must list consecutive whole hours',
  );
});
