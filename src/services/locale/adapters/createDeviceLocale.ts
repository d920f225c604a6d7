import {
  getCountry,
  getTemperatureUnit,
  getTimeZone,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type { DeviceLocale } from '../DeviceLocale';

/** The United Kingdom reports the metric system, but its road signs use miles. */
function usesKilometers(): boolean {
  return usesMetricSystem() && getCountry() !== 'GB';
}

export function createDeviceLocale(): DeviceLocale {
  return {
    getPreferences: () => ({
      tempUnit: getTemperatureUnit() === 'celsius' ? 'C' : 'F',
      distUnit: usesKilometers() ? 'km' : 'mi',
      uses24HourClock: uses24HourClock(),
      timeZone: getTimeZone(),
    }),
  };
}
