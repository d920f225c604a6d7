import {
  mergeRouteWeather,
  type RouteWeather,
  trimRouteWeather,
} from '../../domain/forecast/routeWeather';
import type { SampledRoute } from '../../domain/route/types';
import { type EpochMs, HOUR_MS } from '../../domain/time/units';
import {
  readWeatherSources,
  selectRouteWeather,
  type WeatherStores,
} from '../routeWeather';

/** The hours kept around each ETA serve a driver who is early or late while offline. */
const KEPT_BEFORE_ETA_MS = HOUR_MS;
const KEPT_SPAN_MS = 7 * HOUR_MS;

export interface TripWeather {
  /** The live values of `route`, plus the last known ones of any age. */
  current: RouteWeather;
  /** The part of `current` to keep and store. Its size does not grow with time. */
  retained: RouteWeather;
}

export function readTripWeather(
  stores: WeatherStores,
  route: SampledRoute,
  departure: EpochMs,
  retained: RouteWeather | null,
): TripWeather {
  const live = selectRouteWeather(readWeatherSources(stores), route);
  const current = retained ? mergeRouteWeather(live, retained) : live;
  return {
    current,
    retained: trimRouteWeather(
      current,
      departure - KEPT_BEFORE_ETA_MS,
      KEPT_SPAN_MS,
    ),
  };
}
