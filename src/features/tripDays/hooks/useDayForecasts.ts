import { useCallback, useMemo } from 'react';
import { listAlertsAtDistance } from '../../../domain/alert/effect';
import {
  type ForecastNeed,
  listDepartureNeeds,
} from '../../../domain/forecast/needs';
import {
  computeRouteForecast,
  type RouteForecast,
} from '../../../domain/forecast/routeForecast';
import type { SampledRoute } from '../../../domain/route/types';
import { type EpochMs, floorTime, HOUR_MS } from '../../../domain/time/units';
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
import { isDayPast, isNightPast } from '../dayProgress';
import { findNightHazard, type NightHazard } from '../findNightHazard';

export interface DayForecast {
  day: ScheduledDay;
  /** For leaving now, once the scheduled departure has passed. Null for a past day. */
  forecast: RouteForecast | null;
  /** Null on the last day and for a past night. */
  nightWeather: NightWeather | null;
  nightHazard: NightHazard | null;
}

/** A day that is due also needs the hours for leaving now, and one ahead so that they never run out. */
function listCurrentNeeds(day: ScheduledDay, now: EpochMs): ForecastNeed[] {
  if (isNightPast(day, now)) {
    return [];
  }
  const isDue = day.departure <= now && !isDayPast(day, now);
  return [
    ...listDayNeeds(day),
    ...(isDue
      ? listDepartureNeeds(
          day.route.points,
          floorTime(now, HOUR_MS),
          2 * HOUR_MS,
        )
      : []),
  ];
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
  useForecastDemand(
    useCallback(
      (time: EpochMs) => days.flatMap(day => listCurrentNeeds(day, time)),
      [days],
    ),
  );

  return useMemo(() => {
    const { alerts } = selectRouteWeather(sources, route, savedWeather);
    return days.map(day => {
      const weather = {
        ...selectRouteWeather(sources, day.route, savedWeather),
        alerts: sliceAlerts(alerts, day),
      };
      const departure = Math.max(day.departure, now);
      const stopForecast = weather.forecasts[weather.forecasts.length - 1];
      const stopAlerts = listAlertsAtDistance(alerts.crossings, day.endM);
      const night = isNightPast(day, now) ? null : day.night;
      return {
        day,
        forecast: isDayPast(day, now)
          ? null
          : computeRouteForecast({ weather, departure, vehicleType, now }),
        nightWeather: night && summarizeNight(stopForecast, night, vehicleType),
        nightHazard:
          night &&
          findNightHazard(stopForecast, stopAlerts, night, vehicleType),
      };
    });
  }, [sources, route, savedWeather, days, vehicleType, now]);
}
