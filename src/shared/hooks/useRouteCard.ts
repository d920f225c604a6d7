import { useEffect } from 'react';
import { getNextDeparture } from '../../domain/departure/dial';
import type { RouteForecast } from '../../domain/forecast/routeForecast';
import { isSavedForecastExpired } from '../../domain/forecast/savedForecast';
import type { Route } from '../../domain/route/types';
import { useAppStore } from '../../store/StoresProvider';
import {
  describeRouteCard,
  type RouteCardContent,
} from '../format/describeRouteCard';
import { useFormatter } from './useFormatter';
import { useNow } from './useNow';
import { useRouteForecast } from './useWeather';

interface RouteCardState extends RouteCardContent {
  /** For the route's next departure; once out of date, for the departure of its last refresh. */
  forecast: RouteForecast | null;
  isOutOfDate: boolean;
  /** True until storage has been read. */
  isReading: boolean;
}

/** Rates and describes the stored forecast of `route`. `useRouteRefresh` keeps that forecast current. */
export function useRouteCard(route: Route): RouteCardState {
  const format = useFormatter();
  const now = useNow();
  const isOnline = useAppStore('device', state => state.isOnline);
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
  const forecast = useRouteForecast(saved?.weather ?? null, departure);
  return {
    ...describeRouteCard(format, route, {
      forecast,
      isOutOfDate,
      isOnline,
      now,
    }),
    forecast,
    isOutOfDate,
    isReading: saved === undefined,
  };
}
