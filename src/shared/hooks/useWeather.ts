import { useEffect, useMemo } from 'react';
import type { ForecastNeed } from '../../domain/forecast/needs';
import {
  computeRouteForecast,
  type RouteForecast,
} from '../../domain/forecast/routeForecast';
import type { RouteWeather } from '../../domain/forecast/routeWeather';
import type { SampledRoute } from '../../domain/route/types';
import type { EpochMs } from '../../domain/time/units';
import type { WeatherSources } from '../../store/routeWeather';
import { useAppStore } from '../../store/StoresProvider';
import { useIsScreenActive } from './useIsScreenActive';
import { useNow } from './useNow';

/** The input of `selectRouteWeather` and `selectPointForecast`. */
export function useWeatherSources(): WeatherSources {
  const forecasts = useAppStore('forecasts', state => state);
  const alerts = useAppStore('alerts', state => state);
  const device = useAppStore('device', state => state);
  return useMemo(
    () => ({ forecasts, alerts, device }),
    [forecasts, alerts, device],
  );
}

/** Keeps the needs loaded while the screen is visible. `listNeeds` must be memoized. */
export function useForecastDemand(
  listNeeds: (now: EpochMs) => ForecastNeed[],
): void {
  const isActive = useIsScreenActive();
  const addDemand = useAppStore('forecasts', state => state.addDemand);
  useEffect(
    () => (isActive ? addDemand({ priority: 'screen', listNeeds }) : undefined),
    [isActive, addDemand, listNeeds],
  );
}

/** Keeps the route's official alerts checked while the screen is visible. */
export function useAlertWatch(route: SampledRoute | null): void {
  const isActive = useIsScreenActive();
  const watchAlerts = useAppStore('alerts', state => state.watchAlerts);
  useEffect(
    () => (isActive && route ? watchAlerts(route) : undefined),
    [isActive, route, watchAlerts],
  );
}

/** Rates `weather` for the user's vehicle. */
export function useRouteForecast(
  weather: RouteWeather | null,
  departure: EpochMs,
): RouteForecast | null {
  const vehicleType = useAppStore('settings', state => state.vehicleType);
  const now = useNow();
  return useMemo(
    () =>
      weather && computeRouteForecast({ weather, departure, vehicleType, now }),
    [weather, departure, vehicleType, now],
  );
}
