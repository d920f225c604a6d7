import type { LocalePreferences } from '../../src/services/locale/DeviceLocale';

export function createFakeLocale() {
  let preferences: LocalePreferences = {
    tempUnit: 'C',
    distUnit: 'km',
    uses24HourClock: true,
    timeZone: 'America/Denver',
  };
  return {
    getPreferences: () => preferences,
    setPreferences(changes: Partial<LocalePreferences>) {
      preferences = { ...preferences, ...changes };
    },
  };
}
