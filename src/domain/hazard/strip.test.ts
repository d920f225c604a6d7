import {
  buildAlert,
  buildForecast,
  buildRoute,
  buildWeather,
} from '../../../test/builders';
import { resampleStrip } from './strip';

function listSegments(getChanges) {
  const { strip } = buildForecast(
    buildWeather(buildRoute([0, 100]), getChanges),
  );
  return strip.map(({ level, startM, endM }) => [
    level,
    Math.round(startM / 1000),
    Math.round(endM / 1000),
  ]);
}

test('a bubble colours the road up to the next bubble', () => {
  expect(listSegments(km => (km === 25 ? { gustKmh: 55 } : {}))).toEqual([
    ['none', 0, 25],
    ['caution', 25, 50],
    ['none', 50, 100],
  ]);
});

test('a hazard at the destination colours the last stretch', () => {
  expect(
    listSegments(km => (km === 100 ? { gustKmh: 75 } : {})).at(-1),
  ).toEqual(['danger', 75, 100]);
});

test('a bubble without data is drawn as unknown', () => {
  expect(listSegments(km => (km === 50 ? null : {}))[1]).toEqual([
    'unknown',
    50,
    75,
  ]);
});

test('resampling widens a short hazard to one cell', () => {
  const strip = [
    { level: 'none', startM: 0, endM: 500 },
    { level: 'danger', startM: 500, endM: 501 },
    { level: 'none', startM: 501, endM: 1000 },
  ];
  expect(resampleStrip(strip, 10)[1]).toEqual({
    level: 'danger',
    startM: 500,
    endM: 600,
  });
});

test('a warning that starts between two bubbles colours that stretch too', () => {
  const ranges = [{ startM: 30_000, endM: 60_000 }];
  const crossings = [{ alert: buildAlert(), ranges }];
  const weather = buildWeather(buildRoute([0, 100]), undefined, { crossings });
  expect(buildForecast(weather).stretchLevels).toEqual([
    'none',
    'danger',
    'danger',
    'none',
  ]);
});
