import { useMemo } from 'react';
import type { AlertSubject } from '../../domain/alert/alertsOnRoute';
import { selectRouteWeather } from '../../store/routeWeather';
import { useAppStore } from '../../store/StoresProvider';
import { type PlannedForecast, usePlannedForecast } from './usePlannedForecast';
import { useWeatherSources } from './useWeather';

/** The trip store loads this weather itself. */
function useTripForecast(): PlannedForecast {
  const route = useAppStore('trip', state => state.activeTrip?.route ?? null);
  const forecast = useAppStore(
    'trip',
    state => state.activeTrip?.forecast ?? null,
  );
  const sources = useWeatherSources();
  const weather = useMemo(
    () => route && selectRouteWeather(sources, route),
    [sources, route],
  );
  return { route, weather, forecast };
}

/** The route and forecast of Planner or of the active trip. */
export function useSubjectForecast(subject: AlertSubject): PlannedForecast {
  const planned = usePlannedForecast(subject === 'plan');
  const trip = useTripForecast();
  return subject === 'trip' ? trip : planned;
}
