import type { RouteAlerts } from '../domain/alert/types';
import {
  dropExpiredRecords,
  getCoordinateKey,
  mergeRouteWeather,
  type RouteWeather,
} from '../domain/forecast/routeWeather';
import { isExpired } from '../domain/forecast/series';
import type { PointForecast } from '../domain/forecast/types';
import type { LatLng } from '../domain/geo/types';
import type { SampledRoute } from '../domain/route/types';
import {
  type AlertState,
  type AlertStore,
  UNCHECKED_ALERTS,
} from './alertStore';
import type { DeviceState, DeviceStore } from './deviceStore';
import { EMPTY_ENTRY } from './forecast/forecastCache';
import type { ForecastState, ForecastStore } from './forecast/forecastStore';

/** The state of the three stores from which weather is derived. */
export interface WeatherSources {
  forecasts: ForecastState;
  alerts: AlertState;
  device: DeviceState;
}

export interface WeatherStores {
  forecasts: ForecastStore;
  alerts: AlertStore;
  device: DeviceStore;
}

export function readWeatherSources(stores: WeatherStores): WeatherSources {
  return {
    forecasts: stores.forecasts.getState(),
    alerts: stores.alerts.getState(),
    device: stores.device.getState(),
  };
}

/** Calls `listener` whenever derived weather can have changed. */
export function subscribeToWeather(
  { forecasts, alerts, device }: WeatherStores,
  listener: () => void,
): () => void {
  const subscriptions = [forecasts, alerts, device].map(store =>
    store.subscribe(listener),
  );
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

/** The unexpired forecast for `point`. */
export function selectPointForecast(
  { forecasts, device }: WeatherSources,
  point: LatLng,
): PointForecast {
  const entry = forecasts.cache.get(getCoordinateKey(point)) ?? EMPTY_ENTRY;
  const records = entry.records.filter(
    record => !isExpired(record.fetchedAt, device.currentMinute),
  );
  if (entry.outOfCoverageAt !== null) {
    return { records, missingState: 'outOfCoverage' };
  }
  const canLoad =
    device.isOnline &&
    entry.failureCount === 0 &&
    forecasts.blockedUntil === null;
  return { records, missingState: canLoad ? 'loading' : 'unavailable' };
}

function selectRouteAlerts(
  { alerts: { entries }, device }: WeatherSources,
  { pathKey }: SampledRoute,
): RouteAlerts {
  const alerts = entries.get(pathKey)?.alerts ?? UNCHECKED_ALERTS;
  return alerts.status === 'loading' && !device.isOnline
    ? { ...alerts, status: 'failed' }
    : alerts;
}

/**
 * The live weather of `route`. Where given, `savedWeather` fills the gaps:
 * while online only with unexpired values, while offline with values of any
 * age, which the caller must label with their time.
 */
export function selectRouteWeather(
  sources: WeatherSources,
  route: SampledRoute,
  savedWeather: RouteWeather | null = null,
): RouteWeather {
  const liveWeather = {
    points: route.points,
    forecasts: route.points.map(point => selectPointForecast(sources, point)),
    alerts: selectRouteAlerts(sources, route),
  };
  if (!savedWeather) {
    return liveWeather;
  }
  const weather = mergeRouteWeather(liveWeather, savedWeather);
  const { isOnline, currentMinute } = sources.device;
  return isOnline ? dropExpiredRecords(weather, currentMinute) : weather;
}
