import { buildRecord, NOW } from '../../../test/builders';
import { getConditions } from '../forecast/conditions';

/** The risks on a northbound road, where the default west wind is straight across. */
function listRisks(vehicleType, changes) {
  const forecast = {
    records: [buildRecord(() => changes, 1)],
    missingState: 'unavailable',
  };
  return getConditions(forecast, NOW, 0, vehicleType).risks.map(
    ({ kind, level }) => `${kind} ${level}`,
  );
}

describe.each([
  ['sedan', 37.5, 50, 70, 8],
  ['suv', 33.8, 45, 65, 8],
  ['truck', 30, 40, 55, 8],
  ['rv', 26.3, 35, 50, 6],
  ['motorcycle', 22.5, 30, 45, 4],
])('%s', (vehicleType, advisoryKmh, cautionKmh, dangerKmh, heavyRainMmH) => {
  test.each([
    [advisoryKmh - 0.1, []],
    [advisoryKmh, ['crosswind advisory']],
    [cautionKmh - 0.1, ['crosswind advisory']],
    [cautionKmh, ['crosswind caution']],
    [dangerKmh - 0.1, ['crosswind caution']],
    [dangerKmh, ['crosswind danger']],
  ])('a crosswind of %d km/h gives %j', (gustKmh, expected) => {
    expect(listRisks(vehicleType, { gustKmh })).toEqual(expected);
  });

  test.each([
    [0.9, []],
    [1, ['rain advisory']],
    [heavyRainMmH, ['rain caution']],
    [heavyRainMmH * 2, ['rain danger']],
  ])('rain of %d mm/h gives %j', (precipMmH, expected) => {
    expect(listRisks(vehicleType, { precipMmH })).toEqual(expected);
  });
});

test.each([
  ['sedan', { tempC: 1, precipProb: 30 }, ['ice caution']],
  ['motorcycle', { tempC: 1, precipProb: 30 }, ['ice danger']],
  ['sedan', { tempC: 1.1, precipProb: 90 }, []],
  ['sedan', { tempC: -5, precipProb: 29 }, []],
  ['sedan', { tempC: -5, precipProb: null, precipMmH: 0.1 }, ['ice caution']],
  ['sedan', { tempC: -5, precipProb: null, precipMmH: 0 }, []],
  ['sedan', { tempC: null, precipProb: 90 }, []],
  ['sedan', { weatherCode: 56 }, ['freezingRain danger']],
  ['sedan', { weatherCode: 71, precipMmH: 0.1 }, ['snow advisory']],
  ['sedan', { weatherCode: 71, precipMmH: null }, ['snow advisory']],
  ['sedan', { weatherCode: 73, precipMmH: 1 }, ['snow caution']],
  ['truck', { weatherCode: 75, precipMmH: 4, tempC: -8 }, ['snow danger']],
  ['sedan', { visibilityM: 1001 }, []],
  ['sedan', { visibilityM: 1000 }, ['fog advisory']],
  ['sedan', { visibilityM: 400 }, ['fog caution']],
  ['sedan', { visibilityM: null, weatherCode: 45 }, ['fog advisory']],
  ['sedan', { weatherCode: 95 }, ['thunderstorm caution']],
  ['motorcycle', { weatherCode: 95 }, ['thunderstorm danger']],
  ['sedan', { gustKmh: 90, windDirDeg: 0 }, ['highWind caution']],
  ['motorcycle', { gustKmh: 60, windDirDeg: 30 }, ['crosswind caution']],
  [
    'truck',
    { tempC: -2, precipMmH: 1.5, precipProb: null, gustKmh: null, windKmh: 60 },
    ['ice caution', 'crosswind danger', 'rain advisory'],
  ],
])('a %s in %j meets %j', (vehicleType, changes, expected) => {
  expect(listRisks(vehicleType, changes)).toEqual(expected);
});
