import { getCountry } from 'react-native-localize';
import { createDeviceLocale } from './createDeviceLocale';

jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);

test.each([
  ['FR', 'km'],
  ['GB', 'mi'],
])('the metric country %s measures roads in %s', (country, expected) => {
  getCountry.mockReturnValue(country);

  expect(createDeviceLocale().getPreferences().distUnit).toBe(expected);
});
