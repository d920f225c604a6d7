import type { DistUnit, TempUnit } from '../../domain/settings/types';

export interface LocalePreferences {
  tempUnit: TempUnit;
  distUnit: DistUnit;
  uses24HourClock: boolean;
  /** IANA name of the device's time zone. */
  timeZone: string;
}

export interface DeviceLocale {
  getPreferences(): LocalePreferences;
}
