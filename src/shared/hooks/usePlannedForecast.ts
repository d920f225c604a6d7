import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { listDialNeeds } from '../../domain/forecast/needs';
import type { RouteForecast } from '../../domain/forecast/routeForecast';
import type { RouteWeather } from '../../domain/forecast/routeWeather';
import type { SampledRoute } from '../../domain/route/types';
import type { EpochMs } from '../../domain/time/units';
import {
  selectPlannedRoute,
  selectSavedWeather,
  selectShownDeparture,
} from '../../store/planner/selectors';
import { selectRouteWeather } from '../../store/routeWeather';
import { useAppStore } from '../../store/StoresProvider';
import { useNow } from './useNow';
import {
  useAlertWatch,
  useForecastDemand,
  useRouteForecast,
  useWeatherSources,
} from './useWeather';

export interface PlannedForecast {
  route: SampledRoute | null;
  weather: RouteWeather | null;
  /** For the departure on the dial. */
  forecast: RouteForecast | null;
}

/** Loads and rates the weather of the route in Planner. Call it once per screen. */
export function usePlannedForecast(isEnabled = true): PlannedForecast {
  const now = useNow();
  const route = useAppStore('planner', plan =>
    isEnabled ? selectPlannedRoute(plan) : null,
  );
  const committedDeparture = useAppStore('planner', plan => plan.departure);
  // A screen below the top of the stack skips the dial's steps.
  const isFocused = useIsFocused();
  const departure = useAppStore('planner', plan =>
    isFocused ? selectShownDeparture(plan, now) : plan.departure ?? now,
  );
  const savedForecasts = useAppStore('routes', state => state.savedForecasts);
  const savedWeather = useAppStore('planner', plan =>
    selectSavedWeather(plan, savedForecasts),
  );

  useAlertWatch(route);
  useForecastDemand(
    useCallback(
      (time: EpochMs) =>
        route
          ? listDialNeeds(route.points, committedDeparture ?? time, time)
          : [],
      [route, committedDeparture],
    ),
  );

  const sources = useWeatherSources();
  const weather = useMemo(
    () => route && selectRouteWeather(sources, route, savedWeather),
    [sources, route, savedWeather],
  );
  return { route, weather, forecast: useRouteForecast(weather, departure) };
}
