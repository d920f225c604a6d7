import {
  buildForecast,
  buildRoute,
  buildWeather,
} from '../../../test/builders';
import { listHazardRows } from './hazards';

const route = buildRoute([0, 200]);

function listHazards(changesByKm) {
  return buildForecast(buildWeather(route, km => changesByKm[km] ?? {}))
    .hazards;
}

const toKm = distanceM => Math.round(distanceM / 1000);

test('a run lasts from its first bubble to the first bubble without the risk', () => {
  const hazards = listHazards({ 50: { gustKmh: 55 }, 75: { gustKmh: 55 } });
  expect(hazards.map(({ startM, endM }) => [toKm(startM), toKm(endM)])).toEqual(
    [[50, 100]],
  );
});

test('a clear bubble separates two hazards of one kind', () => {
  expect(
    listHazards({ 50: { gustKmh: 55 }, 100: { gustKmh: 55 } }),
  ).toHaveLength(2);
});

test('a run has its worst level and peak value', () => {
  const [hazard] = listHazards({
    50: { gustKmh: 40 },
    75: { gustKmh: 75 },
    100: { gustKmh: 55 },
  });
  expect(hazard).toMatchObject({ level: 'danger', peakValue: 75 });
});

test('the peak of low visibility is its lowest value', () => {
  const [hazard] = listHazards({
    50: { visibilityM: 900 },
    75: { visibilityM: 200 },
  });
  expect(hazard).toMatchObject({ level: 'caution', peakValue: 200 });
});

test('the onsets are the first caution bubble and the first danger bubble', () => {
  const [{ cautionOnset, dangerOnset }] = listHazards({
    50: { gustKmh: 40 },
    75: { gustKmh: 55 },
    100: { gustKmh: 75 },
  });
  expect([toKm(cautionOnset.distanceM), toKm(dangerOnset.distanceM)]).toEqual([
    75, 100,
  ]);
});

test('hazards are in driving order', () => {
  const hazards = listHazards({ 25: { precipMmH: 2 }, 150: { gustKmh: 75 } });
  expect(hazards.map(hazard => hazard.kind)).toEqual(['rain', 'crosswind']);
});

test('hazards on the same stretch form one row, named by the worst', () => {
  const rows = listHazardRows(
    listHazards({ 50: { precipMmH: 20, gustKmh: 55 } }),
  );
  expect(rows).toMatchObject([
    { hazard: { kind: 'rain' }, otherHazards: [{ kind: 'crosswind' }] },
  ]);
});
