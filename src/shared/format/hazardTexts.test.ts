import {
  buildForecast,
  buildRoute,
  buildWeather,
} from '../../../test/builders';
import { buildFormatter } from '../../../test/buildFormatter';
import { describeBubble, describeWindSide } from './hazardTexts';

const format = buildFormatter();

function buildBubble(changes, vehicleType = 'truck') {
  return buildForecast(
    buildWeather(buildRoute([0, 10]), () => changes),
    { vehicleType },
  ).bubbles[0];
}

test.each([
  [{}, 'Clear · wind 5 km/h'],
  [{ precipMmH: 2 }, 'Rain 2 mm/h'],
  [{ precipMmH: 9 }, 'Heavy rain 9 mm/h'],
  [{ tempC: -8, precipMmH: 4, weatherCode: 75 }, 'Heavy snow'],
  [{ tempC: null }, 'Incomplete forecast · Clear · wind 5 km/h'],
  [null, 'Live weather is briefly unavailable'],
])('a bubble with %j reads "%s"', (changes, expected) => {
  expect(describeBubble(format, buildBubble(changes))).toBe(expected);
});

test('an east wind comes from the right on a northbound road', () => {
  expect(describeWindSide(format, buildBubble({ windDirDeg: 30 }))).toBe(
    'from the right',
  );
});
