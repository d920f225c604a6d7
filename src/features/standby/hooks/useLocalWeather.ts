import { useCallback } from 'react';
import {
  type Conditions,
  getConditions,
} from '../../../domain/forecast/conditions';
import { listRangeNeeds } from '../../../domain/forecast/needs';
import { type EpochMs, HOUR_MS } from '../../../domain/time/units';
import { useNow } from '../../../shared/hooks/useNow';
import {
  useForecastDemand,
  useWeatherSources,
} from '../../../shared/hooks/useWeather';
import { selectPointForecast } from '../../../store/routeWeather';
import { useAppStore } from '../../../store/StoresProvider';
import { type MissingPointReason, useLocalPoint } from './useLocalPoint';
import { useTownName } from './useTownName';

export type LocalWeather =
  | { status: MissingPointReason }
  | { status: 'located'; townName: string | null; conditions: Conditions };

/** The current hour's weather at the device's position. */
export function useLocalWeather(): LocalWeather {
  const now = useNow();
  const vehicleType = useAppStore('settings', state => state.vehicleType);
  const sources = useWeatherSources();
  const localPoint = useLocalPoint();
  const point = typeof localPoint === 'string' ? null : localPoint;
  const townName = useTownName(point);
  useForecastDemand(
    useCallback(
      (start: EpochMs) =>
        listRangeNeeds(point ? [point] : [], { start, end: start + HOUR_MS }),
      [point],
    ),
  );

  if (typeof localPoint === 'string') {
    return { status: localPoint };
  }
  const forecast = selectPointForecast(sources, localPoint);
  const conditions = getConditions(forecast, now, 0, vehicleType);
  // Without a road there is no bearing, and so no crosswind.
  const risks = conditions.risks.filter(risk => risk.kind !== 'crosswind');
  return { status: 'located', townName, conditions: { ...conditions, risks } };
}
