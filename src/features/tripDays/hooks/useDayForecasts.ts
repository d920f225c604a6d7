import { useCallback, useMemo } from 'react';
import {
  computeRouteForecast,
  type RouteForecast,
} from '../../../domain/forecast/routeForecast';
import type { SampledRoute } from '../../../domain/route/types';
import {
  listDayNeeds,
  type NightWeather,
  sliceAlerts,
  summarizeNight,
} from '../../../domain/tripDays/dayWeather';
import type { ScheduledDay } from '../../../domain/tripDays/scheduleDays';
import { useNow } from '../../../shared/hooks/useNow';
import {
  useAlertWatch,
  useForecastDemand,
  useWeatherSources,
} from '../../../shared/hooks/useWeather';
import { selectSavedWeather } from '../../../store/planner/selectors';
import type { Plan } from '../../../store/planner/types';
import { selectRouteWeather } from '../../../store/routeWeather';
import { useAppStore } from '../../../store/StoresProvider';

export interface DayForecast {
  day: ScheduledDay;
  forecast: RouteForecast;
  /** Null on the last day. */
  nightWeather: NightWeather | null;
}

/** Loads and rates the weather of each day. One alert check of `route` serves them all. */
export function useDayForecasts(
  plan: Plan,
  route: SampledRoute,
  days: ScheduledDay[],
): DayForecast[] {
  const now = useNow();
  const vehicleType = useAppStore('settings', state => state.vehicleType);
  const savedWeather = useAppStore('routes', state =>
    selectSavedWeather(plan, state.savedForecasts),
  );
  const sources = useWeatherSources();

  useAlertWatch(route);
  useForecastDemand(useCallback(() => days.flatMap(listDayNeeds), [days]));

  return useMemo(() => {
    const { alerts } = selectRouteWeather(sources, route, savedWeather);
    return days.map(day => {
      const { departure, night } = day;
      const weather = {
        ...selectRouteWeather(sources, day.route, savedWeather),
        alerts: sliceAlerts(alerts, day),
      };
      const endForecast = weather.forecasts[weather.forecasts.length - 1];
      return {
        day,
        forecast: computeRouteForecast({
          weather,
          departure,
          vehicleType,
          now,
        }),
        nightWeather: night && summarizeNight(endForecast, night, vehicleType),
      };
    });
  }, [sources, route, savedWeather, days, vehicleType, now]);
}
