import {
  buildForecast,
  buildRoute,
  buildWeather,
  NOW,
} from '../../../test/builders';
import { DAY_MS, HOUR_MS } from '../time/units';
import { createSavedForecast, updateSavedForecast } from './savedForecast';

const route = buildRoute([0, 100]);
const saved = createSavedForecast(
  buildWeather(route, (_, hourIndex) => ({ tempC: hourIndex })),
  NOW,
);
const getFirstBubble = departure =>
  buildForecast(saved.weather, { departure }).bubbles[0];

test('a saved forecast serves a departure 12 hours later', () => {
  expect(getFirstBubble(NOW + 12 * HOUR_MS).tempC).toBe(12);
});

test('a saved forecast has no value for a departure 13 hours later', () => {
  expect(getFirstBubble(NOW + 13 * HOUR_MS).dataState).toBe('unavailable');
});

test('a successful load moves the saved forecast to the new departure', () => {
  expect(
    updateSavedForecast(saved, buildWeather(route), NOW + DAY_MS).departure,
  ).toBe(NOW + DAY_MS);
});

test('a failed load keeps the last bubbles', () => {
  const updated = updateSavedForecast(
    saved,
    buildWeather(route, () => null),
    NOW + DAY_MS,
  );
  const { bubbles } = buildForecast(updated.weather, {
    departure: updated.departure,
  });
  expect(bubbles.map(bubble => bubble.tempC)).toEqual([0, 0, 0, 0, 1]);
});
