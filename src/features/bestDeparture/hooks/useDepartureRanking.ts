import { useMemo } from 'react';
import {
  type DepartureCandidate,
  getDepartureWindow,
  rankDepartures,
  selectBestPerHour,
} from '../../../domain/departure/rankDepartures';
import {
  listMissingForecasts,
  type RouteWeather,
} from '../../../domain/forecast/routeWeather';
import { getLocalTime, getTimeZone } from '../../../domain/time/timeZone';
import { type EpochMs, HOUR_MS, MINUTE_MS } from '../../../domain/time/units';
import { useNow } from '../../../shared/hooks/useNow';
import { useStableWeather } from '../../../shared/hooks/useStableWeather';
import { useAppStore } from '../../../store/StoresProvider';

interface DepartureRanking {
  /** `noData`: no departure of the window has a single complete bubble. */
  status: 'loading' | 'noData' | 'ready';
  /** The best departure of each hour, best first. Never empty. */
  candidates: DepartureCandidate[];
}

/** The window starts at `dialDeparture`, or now if that is later. It makes no request. */
export function useDepartureRanking(
  weather: RouteWeather,
  dialDeparture: EpochMs,
  windowHours: number,
): DepartureRanking {
  const vehicleType = useAppStore('settings', state => state.vehicleType);
  const now = useNow();
  const ratedWeather = useStableWeather(weather) ?? weather;
  const { first, last } = getDepartureWindow(
    dialDeparture,
    windowHours * HOUR_MS,
    now,
  );

  const candidates = useMemo(() => {
    const originZone = getTimeZone(ratedWeather.points[0]);
    return selectBestPerHour(
      rankDepartures(ratedWeather, { first, last }, vehicleType),
      getLocalTime(first, originZone).utcOffset() * MINUTE_MS,
    );
  }, [ratedWeather, first, last, vehicleType]);

  const isLoading = listMissingForecasts(weather, last).some(
    ({ missingState }) => missingState === 'loading',
  );
  if (isLoading) {
    return { status: 'loading', candidates };
  }
  const hasData = candidates[0].incompleteBubbleCount < weather.points.length;
  return { status: hasData ? 'ready' : 'noData', candidates };
}
