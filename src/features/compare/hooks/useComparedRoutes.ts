import { useCallback, useEffect, useMemo } from 'react';
import {
  findCalmestForecast,
  listDistinctRoadNames,
} from '../../../domain/departure/compareRoutes';
import { listDepartureNeeds } from '../../../domain/forecast/needs';
import {
  computeRouteForecast,
  type RouteForecast,
} from '../../../domain/forecast/routeForecast';
import { getTravelTimeS } from '../../../domain/route/schedule';
import type { SampledRoute } from '../../../domain/route/types';
import type { EpochMs } from '../../../domain/time/units';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useIsScreenActive } from '../../../shared/hooks/useIsScreenActive';
import { useNow } from '../../../shared/hooks/useNow';
import {
  useForecastDemand,
  useWeatherSources,
} from '../../../shared/hooks/useWeather';
import { selectRouteWeather } from '../../../store/routeWeather';
import { useAppStore } from '../../../store/StoresProvider';

export interface ComparedRoute {
  route: SampledRoute;
  forecast: RouteForecast;
  /** `roadName`, else "Route 2". */
  name: string;
  roadName: string | null;
  /** Including dwell. */
  durationS: number;
  /** Zero for the fastest route. */
  extraDurationS: number;
  isCalmest: boolean;
}

function useAlertWatches(routes: SampledRoute[]): void {
  const isActive = useIsScreenActive();
  const watchAlerts = useAppStore('alerts', state => state.watchAlerts);
  useEffect(() => {
    const watches = isActive ? routes.map(route => watchAlerts(route)) : [];
    return () => watches.forEach(unsubscribe => unsubscribe());
  }, [isActive, routes, watchAlerts]);
}

/** Loads and rates the weather of each route, for `departure` alone. */
export function useComparedRoutes(
  routes: SampledRoute[],
  departure: EpochMs,
): ComparedRoute[] {
  const { t } = useFormatter();
  const now = useNow();
  const vehicleType = useAppStore('settings', state => state.vehicleType);
  const sources = useWeatherSources();

  useAlertWatches(routes);
  useForecastDemand(
    useCallback(
      () =>
        routes.flatMap(({ points }) =>
          listDepartureNeeds(points, departure, 0),
        ),
      [routes, departure],
    ),
  );

  return useMemo(() => {
    const forecasts = routes.map(route => {
      const weather = selectRouteWeather(sources, route);
      return computeRouteForecast({ weather, departure, vehicleType, now });
    });
    const calmestForecast = findCalmestForecast(forecasts);
    const roadNames = listDistinctRoadNames(routes);
    const durationsS = routes.map(({ points }) => getTravelTimeS(points));
    return routes.map((route, index) => ({
      route,
      forecast: forecasts[index],
      name: roadNames[index] ?? t('compare.numbered', { number: index + 1 }),
      roadName: roadNames[index],
      durationS: durationsS[index],
      extraDurationS: durationsS[index] - Math.min(...durationsS),
      isCalmest: forecasts[index] === calmestForecast,
    }));
  }, [routes, sources, departure, vehicleType, now, t]);
}
