import { buildFormatter } from '../../../test/buildFormatter';

const metric = buildFormatter();
const imperial = buildFormatter({ tempUnit: 'F', distUnit: 'mi' });

test.each([
  ['formatTemperature', -0.4, '0°', '31°'],
  ['formatTemperatureWithUnit', -20, '−20°C', '−4°F'],
  ['formatTemperatureRange', { minC: -1, maxC: 8 }, '−1 to 8°C', '30–46°F'],
  ['formatTemperatureRange', { minC: 10, maxC: 10.1 }, '10°C', '50°F'],
  ['formatDistance', 4_500_000, '4,500 km', '2,796 mi'],
  ['formatDistance', 6_750, '6.8 km', '4.2 mi'],
  [
    'formatMarkerRange',
    { startM: 180_000, endM: 351_000 },
    'km 180 to 351',
    'mile 112 to 218',
  ],
  ['formatSpeed', 66, '66 km/h', '41 mph'],
  ['formatPrecipitation', 4.5, '4.5 mm/h', '0.18 in/h'],
  ['formatPrecipitation', 0.04, '<0.1 mm/h', '<0.01 in/h'],
  ['formatVisibility', 400, '400 m', '0.2 mi'],
])('%s(%j) is %s or %s', (method, value, expectedMetric, expectedImperial) => {
  expect([metric[method](value), imperial[method](value)]).toEqual([
    expectedMetric,
    expectedImperial,
  ]);
});

test.each([
  [540, '9 min'],
  [3590, '1 h'],
  [28_560, '7 h 56 min'],
])('%d seconds read %s', (durationS, expected) => {
  expect(metric.formatDuration(durationS)).toBe(expected);
});
