import { range } from 'es-toolkit';
import { useDeferredValue, useMemo } from 'react';
import { DIAL_RANGE_MS } from '../../domain/departure/dial';
import { rateDepartures } from '../../domain/departure/rateDepartures';
import type { RouteWeather } from '../../domain/forecast/routeWeather';
import type { DisplayLevel } from '../../domain/hazard/types';
import { type EpochMs, floorTime, HOUR_MS } from '../../domain/time/units';
import { useAppStore } from '../../store/StoresProvider';
import { useStableWeather } from './useStableWeather';

export interface DepartureLevel {
  /** The start of an hour. */
  departure: EpochMs;
  /** The worst level of the route. `unknown` for hours that are not loaded. */
  level: DisplayLevel;
}

/**
 * One entry for each hour of the dial's range, in ascending order. Null
 * without Pro or `weather`. A dial step returns the same array.
 */
export function useDepartureLevels(
  weather: RouteWeather | null,
): DepartureLevel[] | null {
  const isPro = useAppStore('settings', state => state.isPro);
  const vehicleType = useAppStore('settings', state => state.vehicleType);
  const currentHour = useAppStore('device', state =>
    floorTime(state.currentMinute, HOUR_MS),
  );
  // Deferred, so that newly loaded bubbles are drawn first.
  const ratedWeather = useDeferredValue(
    useStableWeather(isPro ? weather : null),
    null,
  );

  const levels = useMemo(() => {
    if (!ratedWeather) {
      return null;
    }
    const departures = range(
      currentHour - DIAL_RANGE_MS,
      currentHour + DIAL_RANGE_MS + HOUR_MS,
      HOUR_MS,
    );
    return rateDepartures(ratedWeather, departures, vehicleType).map(
      ({ departure, displayLevel }) => ({ departure, level: displayLevel }),
    );
  }, [ratedWeather, currentHour, vehicleType]);

  return isPro && ratedWeather?.points === weather?.points ? levels : null;
}
