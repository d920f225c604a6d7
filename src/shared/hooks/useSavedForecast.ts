import { useEffect } from 'react';
import { getNextDeparture } from '../../domain/departure/dial';
import type { RouteForecast } from '../../domain/forecast/routeForecast';
import { isSavedForecastExpired } from '../../domain/forecast/savedForecast';
import type { Route } from '../../domain/route/types';
import { useAppStore } from '../../store/StoresProvider';
import { useNow } from './useNow';
import { useRouteForecast } from './useWeather';

export interface SavedRouteForecast {
  /** For the route's next departure; once out of date, for the departure of its last refresh. */
  forecast: RouteForecast | null;
  isOutOfDate: boolean;
  /** True until storage has been read. */
  isReading: boolean;
}

/** Rates the stored forecast of `route`. `useRouteRefresh` keeps that forecast current. */
export function useSavedForecast(route: Route): SavedRouteForecast {
  const now = useNow();
  const saved = useAppStore('routes', state => state.savedForecasts[route.id]);
  const loadSavedForecast = useAppStore(
    'routes',
    state => state.loadSavedForecast,
  );
  useEffect(() => {
    loadSavedForecast(route);
  }, [loadSavedForecast, route]);

  const isOutOfDate = !!saved && isSavedForecastExpired(saved, now);
  const departure = isOutOfDate
    ? saved.departure
    : getNextDeparture(route, now);
  return {
    forecast: useRouteForecast(saved?.weather ?? null, departure),
    isOutOfDate,
    isReading: saved === undefined,
  };
}
