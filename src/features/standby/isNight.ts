import { getLocalTime } from '../../domain/time/timeZone';
import type { EpochMs } from '../../domain/time/units';
import type { LocalWeather } from './hooks/useLocalWeather';

const NIGHT_START_HOUR = 20;
const NIGHT_END_HOUR = 6;

/** Follows the forecast's daylight flag, and the clock where that is missing. */
export function isNight(
  weather: LocalWeather,
  now: EpochMs,
  timeZone: string,
): boolean {
  const isDay =
    weather.status === 'located' ? weather.conditions.measurements.isDay : null;
  if (isDay !== null) {
    return isDay === 0;
  }
  const hour = getLocalTime(now, timeZone).hour();
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}
