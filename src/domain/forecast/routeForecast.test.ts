import {
  buildForecast,
  buildRoute,
  buildWeather,
  NOW,
} from '../../../test/builders';
import { HOUR_MS, MINUTE_MS } from '../time/units';

const route = buildRoute([0, 100]);

test('a bubble reads the hour that contains its ETA', () => {
  const weather = buildWeather(route, (_, hourIndex) => ({ tempC: hourIndex }));
  const { bubbles } = buildForecast(weather, {
    departure: NOW + 20 * MINUTE_MS,
  });
  expect(bubbles.map(bubble => bubble.tempC)).toEqual([0, 0, 0, 1, 1]);
});

test('rain in the first hour is heavy at minute 20 and gone an hour later', () => {
  const weather = buildWeather(route, (_, hourIndex) => ({
    precipMmH: hourIndex === 0 ? 9 : 0,
  }));
  const { bubbles } = buildForecast(weather, {
    departure: NOW + 20 * MINUTE_MS,
  });
  expect([bubbles[0].level, bubbles[4].level]).toEqual(['caution', 'none']);
});

test('a complete forecast without a risk has no hazard', () => {
  expect(buildForecast(buildWeather(route)).summary).toMatchObject({
    displayLevel: 'none',
    isIncomplete: false,
  });
});

test('an hour beyond the series is out of range', () => {
  const weather = buildWeather(route);
  weather.forecasts[0].records[0].range.end = NOW + 200 * HOUR_MS;
  const [bubble] = buildForecast(weather, {
    departure: NOW + 100 * HOUR_MS,
  }).bubbles;
  expect(bubble).toMatchObject({
    dataState: 'outOfRange',
    tempC: null,
    displayLevel: 'unknown',
  });
});

test.each(['tempC', 'precipMmH', 'windKmh'])(
  'one bubble without %s makes the route unknown',
  variable => {
    const weather = buildWeather(route, km =>
      km === 50 ? { [variable]: null } : {},
    );
    expect(buildForecast(weather).summary).toMatchObject({
      displayLevel: 'unknown',
      isIncomplete: true,
    });
  },
);

test('an incomplete route keeps its worst known level', () => {
  const weather = buildWeather(route, km =>
    km === 50 ? null : { gustKmh: 55 },
  );
  expect(buildForecast(weather).summary).toMatchObject({
    displayLevel: 'caution',
    isIncomplete: true,
  });
});

test('the rules that have their input still run on an incomplete bubble', () => {
  const weather = buildWeather(route, () => ({ tempC: null, gustKmh: 75 }));
  expect(buildForecast(weather).bubbles[0].displayLevel).toBe('danger');
});
